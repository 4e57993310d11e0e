import { compact } from 'es-toolkit';
import type { ChipProps } from '../../components/atoms/Chip';
import { joinSentences } from '../../config/findingPhrases';
import {
  ClockIcon,
  DicesIcon,
  FlagIcon,
  HourglassIcon,
} from '../../config/icons';
import type { Question } from '../../content/types';
import { hasKeyChanged } from '../../modules/exam/bankChanges';
import {
  type GradedResponse,
  isShownAsParked,
  wasGuessed,
} from '../../modules/exam/grading';
import {
  areRepeatsCounted,
  type SessionRules,
} from '../../modules/exam/sessionKinds';
import {
  type ReviewFilter,
  wasFlagged,
} from '../../modules/mistakes/reviewFilters';
import { computeScore } from '../../modules/reports/score';
import { isTimeSink } from '../../modules/reports/timeSinks';
import {
  formatCount,
  formatDuration,
  formatMarkCount,
} from '../../utils/format';

export const REVIEW_TITLE = 'Question review';

export const FILTER_NAMES: Record<ReviewFilter, string> = {
  all: 'All',
  lost: 'Lost marks',
  flagged: 'Flagged',
  guessed: 'Guessed',
  slow: 'Slow',
  saved: 'Saved',
  time: 'Lost to time',
  rushing: 'Lost to rushing',
  accuracy: 'Lost to accuracy',
};

const FIRST_ACTION_TEXTS = {
  answer: 'Your first move was to answer.',
  flag: 'Your first move was to flag it.',
  skip: 'Your first move was to skip it.',
};

/** Leaves out the cause of a lost mark and the kind of a guess where the report locks them. */
export function listBehaviourChips(
  result: GradedResponse,
  rules: SessionRules,
  isPremium: boolean,
): ChipProps[] {
  const hasCoaching = isPremium || rules.player === 'drill';
  const { lossCause, guessKind, isOverBudget, response } = result;
  const guessLabel =
    hasCoaching && guessKind === 'planned' ? 'Planned guess' : 'Guess';
  return compact([
    isOverBudget && {
      label: 'Late',
      icon: ClockIcon,
      tone: 'warning' as const,
    },
    wasFlagged(result) && { label: 'Flagged', icon: FlagIcon },
    wasGuessed(result) && { label: guessLabel, icon: DicesIcon },
    isTimeSink(result) && { label: 'Slow', icon: HourglassIcon },
    hasCoaching &&
      lossCause && {
        label:
          isShownAsParked(result, rules) && lossCause !== 'accuracy'
            ? 'Parked: a planned loss'
            : FILTER_NAMES[lossCause],
      },
    !response.isFirstSight && {
      label: areRepeatsCounted(rules) ? 'Repeat' : 'Repeat: not counted',
    },
  ]);
}

export function describeTiming({
  response,
  targetSeconds,
  isOverBudget,
  marks,
}: GradedResponse): string {
  const { firstAction, changedCount, secondsSpent } = response;
  if (!response.wasDisplayed) {
    return `You did not reach it. Its target was ${formatDuration(targetSeconds)}.`;
  }
  return joinSentences(
    `${formatDuration(secondsSpent)} against a target of ${formatDuration(targetSeconds)}.`,
    firstAction
      ? FIRST_ACTION_TEXTS[firstAction]
      : 'You saw it but did not answer, flag or skip.',
    changedCount > 0 &&
      `You changed your answer ${changedCount === 1 ? 'once' : `${changedCount} times`}.`,
    isOverBudget && 'You answered after the drill’s budget had run out.',
    isOverBudget &&
      marks > 0 &&
      response.isFirstSight &&
      'It keeps its marks, but counts as blank for your skills.',
  );
}

/** Says what an update has done to the question since the session, if anything. */
export function describeBankChange(
  { response }: GradedResponse,
  question: Question,
): string | null {
  if (question.availability === 'missing') {
    return 'An update removed this question, so it cannot be shown. Your marks stay as they were.';
  }
  if (hasKeyChanged(response, question)) {
    return 'This question’s answer has been corrected since you sat it. The corrected answer is shown, and your marks stay as they were.';
  }
  return question.availability === 'retired'
    ? 'This question has been retired, so it will not come up again. Your marks stay as they were.'
    : null;
}

/** Gives both the marks and the questions, since a filter's count is of questions. */
export function describeSelection(results: readonly GradedResponse[]): string {
  const { marks, marksAvailable } = computeScore(results);
  const lostMarks = marksAvailable - marks;
  if (results.length === 0) {
    return 'No questions match this filter.';
  }
  const selection =
    results.length === 1
      ? 'this question'
      : `these ${results.length} questions`;
  const lossCount = results.filter(result => result.lossCause !== null).length;
  if (lossCount === 0) {
    return `You lost no marks on ${selection}.`;
  }
  return `You lost ${formatMarkCount(lostMarks)} on ${lossCount < results.length ? `${lossCount} of ` : ''}${selection}.`;
}

/** Accounts for the difference between the review and the summary of a drill whose clock ran out. */
export function describeUnseen(
  results: readonly GradedResponse[],
): string | null {
  const unseenResults = results.filter(result => !result.isSeen);
  return unseenResults.length === 0
    ? null
    : `Not shown: ${formatCount(unseenResults.length, 'question')} that you did not reach, worth ${formatMarkCount(computeScore(unseenResults).marksAvailable)}.`;
}
