import { compact } from 'es-toolkit';
import { joinSentences } from '../../../config/findingPhrases';
import {
  isBlank,
  listUnplannedLosses,
} from '../../../modules/findings/questionGroups';
import type {
  SessionOutcome,
  SkillChange,
} from '../../../modules/history/sessionOutcome';
import { gradeNewQuestions } from '../../../modules/skills/evidence';
import {
  getDisplayValue,
  isRated,
  type SkillScore,
} from '../../../modules/skills/skills';
import { formatCount, formatList, formatMarks } from '../../../utils/format';

/** Returns null for a skill that has no value to compare yet. */
export function describeSkillChange({
  before,
  after,
}: SkillChange): string | null {
  if (!isRated(before)) {
    return isRated(after) ? 'now rated' : null;
  }
  const change = getDisplayValue(after) - getDisplayValue(before);
  return change === 0
    ? 'no change'
    : `${change > 0 ? 'up' : 'down'} ${Math.abs(change)}`;
}

function countTimingLosses({ session, results }: SessionOutcome): number {
  const responses = results.map(result => result.response);
  const newResults = gradeNewQuestions({ session, responses });
  return (
    listUnplannedLosses(newResults, 'time').length +
    listUnplannedLosses(newResults, 'rushing').length
  );
}

/** Returns the clause that accounts for counted questions with no answer in time, or an empty string. */
function describeBlanks({ results }: SessionOutcome): string {
  const counted = results.filter(
    ({ isSeen, response }) => isSeen && response.isFirstSight,
  );
  const blankCount = counted.filter(isBlank).length;
  const lateCount = counted.filter(result => result.isOverBudget).length;
  const phrases = compact([
    blankCount > 0 && `${blankCount} left blank`,
    lateCount > 0 &&
      `${formatCount(lateCount, 'late answer')} counted as blank`,
  ]);
  return phrases.length > 0 ? `, with ${formatList(phrases)}` : '';
}

/** Says what the drill measured. `skill` is its value after the drill. */
function describeEvidence(outcome: SessionOutcome, skill: SkillScore): string {
  const { rawValue, count } = skill.recentResults.at(-1)!;
  const successes = formatMarks(Math.round((2 * rawValue * count) / 100) / 2);
  const noun = outcome.report.repeatCount > 0 ? 'new question' : 'question';
  const questions = formatCount(count, noun);
  switch (skill.skillKey) {
    case 'pace': {
      const lossCount = countTimingLosses(outcome);
      return lossCount === 0
        ? `No ${noun} was late, blank or rushed.`
        : `${lossCount} of ${questions} ${lossCount === 1 ? 'was' : 'were'} late, blank or rushed.`;
    }
    case 'triage':
      return `You solved or parked ${successes} of ${questions} without getting stuck.`;
    case 'guess':
      return `You planned ${successes} of ${formatCount(count, 'guess', 'guesses')}.`;
    case 'fatigue':
      return `Your accuracy ${rawValue === 100 ? 'did not fall' : `fell ${Math.round(100 - rawValue)} points`} from the first quarter to the last.`;
    default:
      return `You got ${successes} of ${questions} right${describeBlanks(outcome)}.`;
  }
}

/** A fall, and a rise after a flawed drill, are explained by where the skill stood. */
function explainMove({ before, after }: SkillChange): string | null {
  const result = Math.round(after.recentResults.at(-1)!.rawValue);
  const oldValue = getDisplayValue(before);
  const change = getDisplayValue(after) - oldValue;
  if (
    !isRated(before) ||
    result === oldValue ||
    (change > 0 && result === 100)
  ) {
    return null;
  }
  if (change === 0) {
    return 'That was not enough to move the skill a whole point.';
  }
  return `That rates ${result}, ${change > 0 ? 'above' : 'below'} your earlier ${oldValue}.`;
}

export function explainSkillChange(
  outcome: SessionOutcome,
  change: SkillChange,
): string {
  return joinSentences(
    describeEvidence(outcome, change.after),
    explainMove(change),
  );
}
