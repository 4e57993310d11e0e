import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { FatigueCard } from '../../../components/organisms/FatigueCard';
import { FATIGUE_PANEL_TITLE } from '../../../config/labels';
import { hasFatigueChart } from '../../../modules/findings/measurability';
import type { SessionOutcome } from '../../../modules/history/sessionOutcome';
import { getFadeVerdict } from '../../../modules/skills/fade';
import { describeFade } from '../wording/losses';

export function PaperFatigueCard({ outcome }: { outcome: SessionOutcome }) {
  const { report, summaryAfter } = outcome;
  return hasFatigueChart(outcome) ? (
    <FatigueCard
      title={FATIGUE_PANEL_TITLE}
      report={report}
      verdict={describeFade(getFadeVerdict(summaryAfter.fadeEvidence))}
    />
  ) : (
    <Card testID="fatigue" title={FATIGUE_PANEL_TITLE}>
      <Text>
        Too much of this paper went unanswered to show how your accuracy holds
        up.
      </Text>
    </Card>
  );
}
