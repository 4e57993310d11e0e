import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { FatigueCard } from '../../../components/organisms/FatigueCard';
import { hasFatigueChart } from '../../../modules/findings/measurability';
import type { SessionOutcome } from '../../../modules/history/sessionOutcome';
import { getFadeVerdict } from '../../../modules/skills/fade';
import { describeFade } from '../wording/losses';

export function PaperFatigueCard({ outcome }: { outcome: SessionOutcome }) {
  const { report, summaryAfter } = outcome;
  return hasFatigueChart(outcome) ? (
    <FatigueCard
      title="Fatigue"
      report={report}
      verdict={describeFade(getFadeVerdict(summaryAfter.fadeEvidence))}
    />
  ) : (
    <Card testID="fatigue" title="Fatigue">
      <Text>
        Too much of this paper went unanswered to show how your accuracy holds
        up.
      </Text>
    </Card>
  );
}
