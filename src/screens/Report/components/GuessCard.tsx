import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { LabelledMeter } from '../../../components/molecules/LabelledMeter';
import { describeGuesses } from '../../../config/labels';
import type { Report } from '../../../modules/reports/report';
import { formatPercent } from '../../../utils/format';

export function GuessCard({ report }: { report: Report }) {
  const { guessRate } = report;
  return (
    <Card testID="guesses" title="Guess discipline">
      {guessRate !== null && (
        <LabelledMeter
          label="Planned guesses"
          valueText={formatPercent(guessRate)}
          fraction={guessRate}
        />
      )}
      <Text>{describeGuesses(report)}</Text>
      <Text variant="caption">
        A guess is an answer given in under 15% of its target time, or in a
        section’s last 10%. It is planned if you had flagged or skipped the
        question first.
      </Text>
    </Card>
  );
}
