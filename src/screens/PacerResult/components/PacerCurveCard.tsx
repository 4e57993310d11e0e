import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { PaceChart } from '../../../components/organisms/paceChart/PaceChart';
import { useLayout } from '../../../hooks/useLayout';
import type { PacerSection } from '../../../modules/pacer/records';
import { formatClock, formatList } from '../../../utils/format';
import { toChartSection } from '../chartSection';

export function PacerCurveCard({ section }: { section: PacerSection }) {
  const { cardContentWidth } = useLayout();
  const entries = section.positions.map(
    ({ questionNumber, secondsLeft }) =>
      `question ${questionNumber} with ${formatClock(secondsLeft)} left`,
  );
  return (
    <Card testID="pacer-curve" title="Pacing curve">
      {entries.length === 0 ? (
        <Text>It needs your question at one checkpoint or more.</Text>
      ) : (
        <PaceChart
          width={cardContentWidth}
          description={`Pacing curve, with the ideal line. You were on ${formatList(entries)}.`}
          sections={[toChartSection(section)]}
        />
      )}
    </Card>
  );
}
