import { sum } from 'es-toolkit';
import { Card } from '../../../components/atoms/Card';
import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { LabelledMeter } from '../../../components/molecules/LabelledMeter';
import { hasGuesses } from '../../../modules/findings/measurability';
import type { Report } from '../../../modules/reports/report';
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

export function GuessCard({ report }: { report: Report }) {
  const { guessCounts } = report;
  const totalCount = sum(Object.values(guessCounts));
  return (
    <Card testID="guesses" title="Guess discipline">
      <Text>{describeGuesses(report)}</Text>
      {hasGuesses(report) && (
        <>
          <Text variant="label">
            {formatCount(totalCount, 'very quick or late answer')}
          </Text>
          {GUESS_KINDS.map(({ kind, label, color, definition }) => (
            <Column key={kind} accessible gap="xs">
              <LabelledMeter
                label={label}
                valueText={`${guessCounts[kind]} (${formatPercent(guessCounts[kind] / totalCount)})`}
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
