import { useLayout } from '../../hooks/useLayout';
import type { Report } from '../../modules/reports/report';
import { formatList, formatPercent } from '../../utils/format';
import { Card } from '../atoms/Card';
import { Text } from '../atoms/Text';
import { LinePlot } from './figures/LinePlot';

const QUARTER_NAMES = ['1st', '2nd', '3rd', '4th'];

interface Props {
  title: string;
  report: Report;
  verdict?: string;
}

/** Accuracy by quarter, in paper order. The session must satisfy `hasFatigueChart`. */
export function FatigueCard({ title, report, verdict }: Props) {
  const { cardContentWidth } = useLayout();
  const { fatigueQuarters, quarterSectionIds } = report;
  const hasSeveralSections = report.pacing.length > 1;
  const descriptions = fatigueQuarters.map(
    (accuracy, index) =>
      `${QUARTER_NAMES[index]} quarter, ${formatList(quarterSectionIds[index])}: ${formatPercent(accuracy)}`,
  );
  return (
    <Card testID="fatigue" title={title}>
      {verdict && <Text>{verdict}</Text>}
      <LinePlot
        width={cardContentWidth}
        description={`Accuracy by quarter. ${descriptions.join('; ')}.`}
        xLabel={
          hasSeveralSections ? 'This paper’s quarters, in order' : 'Quarter'
        }
        yLabel="Accuracy (%)"
        xTicks={quarterSectionIds.map((sectionIds, index) => ({
          index,
          label: hasSeveralSections
            ? sectionIds.join('/')
            : QUARTER_NAMES[index],
        }))}
        series={[
          {
            name: 'Accuracy',
            values: fatigueQuarters.map(accuracy => Math.round(100 * accuracy)),
          },
        ]}
        minAxisMax={100}
        points="labelled"
      />
    </Card>
  );
}
