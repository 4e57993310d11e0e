import { sum } from 'es-toolkit';
import { Card } from '../../../components/atoms/Card';
import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { LabelledMeter } from '../../../components/molecules/LabelledMeter';
import { hasGuesses } from '../../../modules/findings/measurability';
import type { SessionOutcome } from '../../../modules/history/sessionOutcome';
import { formatCount, formatPercent } from '../../../utils/format';
import { describeGuesses } from '../wording/losses';

const GUESS_KINDS = [
  {
    kind: 'planned',
    label: 'Planned',
    color: 'parked',
    definition: 'On a question that you flagged or skipped',
  },
  {
    kind: 'workedLate',
    label: 'Worked late',
    color: 'blank',
    definition: 'Not a guess: worked in a section’s last tenth',
  },
  {
    kind: 'unplanned',
    label: 'Unplanned',
    color: 'half',
    definition: 'Instant, or hurried at the end, with no flag',
  },
] as const;

export function GuessCard({ outcome }: { outcome: SessionOutcome }) {
  const { guessCounts } = outcome.report;
  const totalCount = sum(Object.values(guessCounts));
  const shownKinds = GUESS_KINDS.filter(({ kind }) => guessCounts[kind] > 0);
  return (
    <Card testID="guesses" title="Guess discipline">
      <Text>{describeGuesses(outcome)}</Text>
      {hasGuesses(outcome.report) && (
        <>
          <Text variant="label">
            {`${formatCount(totalCount, 'very quick or late answer')}, ${formatPercent(guessCounts.planned / totalCount)} planned`}
          </Text>
          {shownKinds.map(({ kind, label, color, definition }) => (
            <Column key={kind} accessible gap="xs">
              <LabelledMeter
                label={label}
                valueText={String(guessCounts[kind])}
                fraction={guessCounts[kind] / totalCount}
                color={color}
              />
              <Text variant="caption">{definition}</Text>
            </Column>
          ))}
        </>
      )}
    </Card>
  );
}
