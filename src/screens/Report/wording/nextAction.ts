import { compact, upperFirst } from 'es-toolkit';
import { joinSentences } from '../../../config/findingPhrases';
import { getTypePlural } from '../../../config/questionTypePhrases';
import { isTimingCause } from '../../../modules/exam/grading';
import {
  isBlank,
  listUnplannedLosses,
} from '../../../modules/findings/questionGroups';
import type { Finding } from '../../../modules/findings/types';
import type { SessionOutcome } from '../../../modules/history/sessionOutcome';
import type { NextAction } from '../../../modules/reports/nextAction';
import { getPlannedLoss } from '../../../modules/reports/score';
import { formatMarkCount, formatMarks } from '../../../utils/format';
import { nameSection } from './sectionNames';

function describeAdvice({
  cause,
  questionType,
  typeMarksLost,
  sectionMarksLost,
}: NextAction): string {
  const typePlural = getTypePlural(questionType);
  // A figure stays true when several types tie.
  const share =
    typeMarksLost < sectionMarksLost
      ? `, which cost ${formatMarkCount(typeMarksLost)}`
      : '';
  return {
    time: 'Practise the habit that reaches every question: guess, flag, move on.',
    rushing: 'Practise giving each question the time that it needs.',
    accuracy: `Start with ${typePlural}${share}: read the method, then drill them.`,
    parked: `Practise ${typePlural}, and you will need to park fewer.`,
  }[cause];
}

/** The whole advice for a paper whose losses say nothing about the user's habits. */
const ADVICE_BY_FINDING: Partial<Record<Finding['kind'], string>> = {
  nothingAnswered:
    'Start with something shorter: one drill, with an answer for every question.',
  expiredWhileAway:
    'Until you have time for a whole paper, practise reaching every question in a short drill.',
  stoppedEarly: 'If you are short of time today, a drill takes a few minutes.',
  fewLosses: 'There is little to fix. A short drill will keep you sharp.',
};

function nameLosses({ results }: SessionOutcome, { cause }: NextAction) {
  const timeLosses = listUnplannedLosses(results, 'time');
  return {
    time: compact([
      timeLosses.some(isBlank) && 'blanks',
      !timeLosses.every(isBlank) && 'last-minute answers',
    ]).join(' and '),
    rushing: 'rushing',
    accuracy: 'questions that you worked through',
    parked: 'parked questions',
  }[cause];
}

/** Accuracy is chosen by one section's losses, so its cost to the whole paper is left out. */
function describeCost({ report }: SessionOutcome, action: NextAction): string {
  const { cause, paperMarksLost, sectionMarksLost } = action;
  const name = nameSection(action);
  if (report.pacing.length === 1) {
    return formatMarkCount(sectionMarksLost);
  }
  const isPaperWide = cause !== 'accuracy' && paperMarksLost > sectionMarksLost;
  return isPaperWide
    ? `${formatMarkCount(paperMarksLost)}, ${formatMarks(sectionMarksLost)} of them in ${name}`
    : `${formatMarkCount(sectionMarksLost)} in ${name}`;
}

export function describeNextAction(
  outcome: SessionOutcome,
  finding: Finding,
): string {
  const { report } = outcome;
  const action = report.nextAction;
  if (action === null) {
    return 'You lost no marks. Keep your rhythm with today’s drill.';
  }
  const advice = ADVICE_BY_FINDING[finding.kind];
  if (advice) {
    return advice;
  }
  const hasPlannedLoss =
    action.cause !== 'parked' && getPlannedLoss(report, action.cause) > 0;
  const reason = `${hasPlannedLoss ? 'planned losses aside, ' : ''}${nameLosses(outcome, action)} cost you ${describeCost(outcome, action)}.`;
  const isAboutTiming = isTimingCause(action.cause);
  return joinSentences(
    upperFirst(reason),
    isAboutTiming &&
      report.marksLostAccuracy > action.paperMarksLost &&
      'Accuracy cost more in all, but these are quicker to win back.',
    describeAdvice(action),
  );
}
