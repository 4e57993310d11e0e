import { sumBy } from 'es-toolkit';
import {
  describeDuration,
  describeEarnings,
  describeMeanTime,
  describePart,
  describeRushedTime,
  QUESTION_TYPE_NOUNS,
  type Sentences,
  spellCount,
} from '../../../config/findingPhrases';
import type { PaceVerdict } from '../../../modules/findings/paceVerdict';
import type {
  RushingFinding,
  TimeFinding,
  TimeShortage,
} from '../../../modules/findings/types';
import {
  formatCount,
  formatList,
  formatMarkCount,
} from '../../../utils/format';
import { nameSection, nameSections } from './sectionNames';

type FindingOf<Kind> = Extract<TimeFinding, { kind: Kind }>;

export const ALWAYS_GUESS =
  'A wrong answer costs no more than a blank, so give every question an answer, even a guess.';

function describeShortage(
  { pace, lateLosses, otherSectionIds }: TimeShortage,
  noun = 'question',
) {
  const blanks = `${formatCount(pace.blankCount, noun)} blank`;
  const otherNames = formatList(otherSectionIds);
  if (lateLosses.count > pace.blankCount) {
    return `You lost ${formatMarkCount(lateLosses.marksLost)} on ${lateLosses.count === 1 ? 'an answer' : 'answers'} given as the clock ran down${pace.blankCount > 0 ? `, and left ${blanks}` : ''}.`;
  }
  return pace.kind === 'ranOutOfTime'
    ? `The clock ran out with ${blanks}${otherNames && `, and it ran out in ${otherNames} too`}.`
    : `You reached the last moments with ${blanks}.`;
}

function describeEndedWithBlanks({
  verdicts,
}: FindingOf<'endedWithBlanks'>): Sentences {
  const names = nameSections(verdicts.map(pace => pace.sectionId));
  const blankCount = sumBy(verdicts, pace => pace.blankCount);
  const time =
    verdicts.length === 1 ? describeDuration(verdicts[0].secondsLeft) : 'time';
  return [
    `You ended ${names} with ${time} left and ${formatCount(blankCount, 'question')} blank.`,
    ALWAYS_GUESS,
  ];
}

/** Sinks that earned most of their marks are told by their overrun, since the time was not wasted outright. */
function describeTimeSinks({
  sinks,
  shortage,
}: FindingOf<'timeSinks'>): Sentences {
  const { count, numbers, questionType, secondsSpent, targetSeconds } = sinks;
  const sectionNoun = `${nameSection(shortage.pace)} question`;
  const cost =
    sinks.marks > sinks.marksLost
      ? `ran ${describeDuration(secondsSpent - targetSeconds)} over target`
      : `took ${describeDuration(secondsSpent)} and ${describeEarnings(sinks.marks)}`;
  if (count > 1 && questionType) {
    return [
      `${spellCount(count, QUESTION_TYPE_NOUNS[questionType])} ${cost}.`,
      describeShortage(shortage, sectionNoun),
    ];
  }
  const subject =
    count === 1
      ? `${sectionNoun} ${numbers[0]}`
      : spellCount(count, sectionNoun);
  return [`${subject} ${cost}.`, describeShortage(shortage)];
}

export function describeTimeLosses(finding: TimeFinding): Sentences {
  switch (finding.kind) {
    case 'expiredWhileAway':
      return [
        `${nameSection(finding.pace)} ran out of time while you were away, with ${formatCount(finding.pace.blankCount, 'question')} blank.`,
        'The clock never pauses, so sit your next paper where you will not be interrupted.',
      ];
    case 'endedWithBlanks':
      return describeEndedWithBlanks(finding);
    case 'slowThroughout':
      return [
        `In ${nameSection(finding.shortage.pace)} you took ${describeMeanTime(finding.answers)}.`,
        describeShortage(finding.shortage),
      ];
    case 'timeSinks':
      return describeTimeSinks(finding);
    case 'skippedWithoutGuess':
      return [
        `You skipped ${formatCount(finding.skippedCount, `${nameSection(finding)} question`)} without a guess, and never answered ${finding.skippedCount === 1 ? 'it' : 'them'}.`,
        'Guess first, then flag and move on: a wrong answer costs no more than a blank.',
      ];
    case 'shortOfTime':
      return [
        `You ran short of time in ${nameSection(finding.shortage.pace)}.`,
        describeShortage(finding.shortage),
      ];
  }
}

function describeTimeToSlowDown(verdicts: readonly PaceVerdict[]): string {
  const names = nameSections(verdicts.map(pace => pace.sectionId));
  const time = describeDuration(sumBy(verdicts, pace => pace.secondsLeft));
  return `You had time to slow down: you ended ${names} early, with ${time} unused${verdicts.length > 1 ? ' in all' : ''}.`;
}

export function describeRushing(finding: RushingFinding): Sentences {
  const { pace, rushed } = finding;
  const name = nameSection(pace);
  const cost = `${spellCount(rushed.count, 'rushed answer')} cost you ${formatMarkCount(rushed.marksLost)}`;
  switch (finding.kind) {
    case 'overParked':
      return [
        `You flagged or skipped ${describePart(finding.deferredCount, pace.questionCount)} ${name} questions.`,
        'Guessing so many gives away marks that you could win, so park only the slowest quarter.',
      ];
    case 'rushedToCatchUp':
      return [
        `You fell ${describeDuration(finding.lagSeconds)} behind in ${name}, and hurried to catch up.`,
        `${cost} in this paper.`,
      ];
    case 'rushedAndExpired':
      return [
        `${cost}.`,
        `The clock still ran out in ${name}, so save time by parking the long questions, not by hurrying the rest.`,
      ];
    case 'rushedWithTimeLeft':
      return [`${cost}.`, describeTimeToSlowDown(finding.verdicts)];
    case 'rushed':
      return [`${cost}.`, describeRushedTime(rushed)];
  }
}
