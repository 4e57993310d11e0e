import { useState } from 'react';
import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { PillGroup } from '../../../components/molecules/PillGroup';
import { LinePlot } from '../../../components/organisms/figures/LinePlot';
import { useLayout } from '../../../hooks/useLayout';
import type { Report } from '../../../modules/coaching/report';
import { sectionRoles } from '../../../theme';
import {
  describePacing,
  getScopedPacePoints,
  getSectionSpans,
  type PacingScope,
} from '../helpers';

const MAX_TICK_COUNT = 6;

export function PacingCard({ report }: { report: Report }) {
  const { cardContentWidth } = useLayout();
  const [scope, setScope] = useState<PacingScope>('All');
  const scopes: PacingScope[] = [
    'All',
    ...report.sectionScores.map(score => score.sectionId),
  ];
  const points = getScopedPacePoints(report.pacePoints, scope);
  const spans = getSectionSpans(points);
  const sentence = describePacing(points);
  const tickInterval = Math.ceil(points.length / MAX_TICK_COUNT);
  const xTicks =
    scope === 'All'
      ? spans.map(({ sectionId, firstIndex, lastIndex }) => ({
          index: (firstIndex + lastIndex) / 2,
          label: sectionId,
        }))
      : points
          .filter(({ index }) => index % tickInterval === 0)
          .map(({ index }) => ({ index, label: String(index + 1) }));
  return (
    <Card testID="pacing" title="Pacing curve">
      <PillGroup
        label="Part of the paper"
        options={scopes.map(value => ({ value, label: value }))}
        value={scope}
        onChange={setScope}
      />
      <Text>
        {sentence}
        {report.blankCount > 0 &&
          ' Questions that you skipped or never reached add little time, so they make the line look better.'}
      </Text>
      <LinePlot
        width={cardContentWidth}
        description={`Pacing curve: time used against question number, with the ideal line. ${sentence}`}
        xLabel={`Questions 1 to ${points.length}`}
        yLabel="Minutes used"
        xTicks={xTicks}
        series={[
          { name: 'You', values: points.map(point => point.cumSeconds / 60) },
          {
            name: 'Ideal pace',
            values: points.map(point => point.idealSeconds / 60),
          },
        ]}
        bands={spans.map(span => ({
          ...span,
          color: sectionRoles[span.sectionId].fill,
        }))}
        points="hidden"
      />
    </Card>
  );
}
