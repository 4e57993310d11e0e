import { useState } from 'react';
import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { PillGroup } from '../../../components/molecules/PillGroup';
import { LinePlot } from '../../../components/organisms/figures/LinePlot';
import { useLayout } from '../../../hooks/useLayout';
import { usePacer } from '../../../hooks/useStoreState';
import type { PacerSection } from '../../../modules/pacer/records';
import {
  listPacerTrends,
  type TrendMeasure,
} from '../../../modules/pacer/trend';
import { describeTrend, TREND_LABELS } from '../wording';

export const TREND_TITLE = 'From paper to paper';

export function PacerTrendCard({ section }: { section: PacerSection }) {
  const { cardContentWidth } = useLayout();
  const [chosenMeasure, setChosenMeasure] = useState<TrendMeasure>('lag');
  const trends = listPacerTrends(
    usePacer(pacer => pacer.papers),
    section,
  );
  const trend =
    trends.find(item => item.measure === chosenMeasure) ?? trends.at(0);
  if (!trend) {
    return (
      <Card testID="pacer-trend" title={TREND_TITLE}>
        <Text>
          A trend needs the same entries here and in an earlier paper of this
          length and time.
        </Text>
      </Card>
    );
  }
  const { measure, values } = trend;
  const { axis } = TREND_LABELS[measure];
  return (
    <Card testID="pacer-trend" title={TREND_TITLE}>
      {trends.length > 1 && (
        <PillGroup
          label="Measure"
          options={trends.map(item => ({
            value: item.measure,
            label: TREND_LABELS[item.measure].name,
          }))}
          value={measure}
          onChange={setChosenMeasure}
        />
      )}
      <Text>{describeTrend(trend)}</Text>
      <LinePlot
        width={cardContentWidth}
        description={`${axis} in each paper, oldest first: ${values.join(', ')}.`}
        xLabel="Papers, ending with this one"
        yLabel={axis}
        xTicks={values.map((_, index) => ({ index, label: String(index + 1) }))}
        series={[{ name: axis, values }]}
        minAxisMax={measure === 'marks' ? 100 : 4}
        points="labelled"
      />
      <Text variant="caption">
        Papers differ in difficulty, so a small change means little.
      </Text>
    </Card>
  );
}
