import { useState } from 'react';
import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { PillGroup } from '../../../components/molecules/PillGroup';
import { LinePlot } from '../../../components/organisms/figures/LinePlot';
import { useLayout } from '../../../hooks/useLayout';
import type { Report } from '../../../modules/reports/report';
import { describePacing } from '../helpers';

const MAX_TICK_COUNT = 6;

export function PacingCard({ report }: { report: Report }) {
  const { cardContentWidth } = useLayout();
  const [sectionIndex, setSectionIndex] = useState(0);
  const pacing = report.pacing[sectionIndex];
  const points = pacing.pacePoints;
  const sentence = describePacing(pacing);
  const tickInterval = Math.ceil(points.length / MAX_TICK_COUNT);
  return (
    <Card testID="pacing" title="Pacing curve">
      <PillGroup
        label="Part of the paper"
        options={report.pacing.map(({ sectionId }, value) => ({
          value,
          label: sectionId,
        }))}
        value={sectionIndex}
        onChange={setSectionIndex}
      />
      <Text>{sentence}</Text>
      <LinePlot
        width={cardContentWidth}
        description={`Pacing curve: time used against question number, with the ideal line. ${sentence}`}
        xLabel={`Questions 1 to ${points.length}`}
        yLabel="Minutes used"
        xTicks={points
          .map((_, index) => ({ index, label: String(index + 1) }))
          .filter(({ index }) => index % tickInterval === 0)}
        series={[
          {
            name: 'You',
            values: points.map(
              point => (point.cumSeconds ?? pacing.usedSeconds) / 60,
            ),
          },
          {
            name: 'Ideal pace',
            values: points.map(point => point.idealSeconds / 60),
          },
        ]}
        points="hidden"
      />
    </Card>
  );
}
