import { countBy } from 'es-toolkit';
import type { RedoOutcome } from '../../modules/mistakes/mistake';

export const OUTCOME_TEXTS: Record<RedoOutcome, string> = {
  cleared: 'That is two right in a row, so it leaves your list.',
  advanced: 'It returns in a week. Get it right then, and it is cleared.',
  restarted:
    'It returns tomorrow. Read the explanation, and find the step that you missed.',
  early:
    'It was not due yet, so this was extra practice and its date stays the same.',
};

const SUMMARY_LABELS = [
  ['cleared', 'Cleared'],
  ['advanced', 'Back in a week'],
  ['restarted', 'Back tomorrow'],
] as const;

/** Lists the outcomes that occurred, with their counts. */
export function summariseOutcomes(outcomes: readonly RedoOutcome[]) {
  const counts = countBy(outcomes, outcome => outcome);
  return SUMMARY_LABELS.filter(([outcome]) => outcome in counts).map(
    ([outcome, label]) => ({ label, questionCount: counts[outcome] }),
  );
}
