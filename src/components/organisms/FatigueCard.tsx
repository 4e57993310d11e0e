import { useLayout } from '../../hooks/useLayout';
import type { Report } from '../../modules/reports/report';
import { formatList, formatPercent } from '../../utils/format';
import { Card } from '../atoms/Card';
import { Text } from '../atoms/Text';
import { LinePlot } from './figures/LinePlot';

const QUARTER_NAMES = ['1st', '2nd', '3rd', '4th'];

export function FatigueCard({
  title,
  report,
}: {
  title: string;
  report: Report;
}) {
  const { cardContentWidth } = useLayout();
  const { fatigueQuarters, quarterSectionIds } = report;
  const hasSeveralSections = report.pacing.length > 1;
  if (fatigueQuarters.length === 0) {
    return null;
  }
  const descriptions = fatigueQuarters.map(
    (accuracy, index) =>
      `${QUARTER_NAMES[index]} quarter, ${formatList(quarterSectionIds[index])}: ${formatPercent(accuracy)}`,
  );
  return (
    <Card title={title}>
      <Text>
        {`Your accuracy was ${formatPercent(fatigueQuarters[0])} in the first quarter and ${formatPercent(fatigueQuarters[3])} in the last.`}
        {hasSeveralSections &&
          ' The quarters hold different sections, so a dip can also be a section that you find harder.'}
      </Text>
      <LinePlot
        width={cardContentWidth}
        description={`Accuracy by quarter. ${descriptions.join('; ')}.`}
        xLabel={
          hasSeveralSections ? 'Quarters 1 to 4, by their sections' : 'Quarter'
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
