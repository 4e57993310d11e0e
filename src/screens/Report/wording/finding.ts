import { sumBy, upperFirst } from 'es-toolkit';
import {
  describeDuration,
  describeEarnings,
  describeMeanTime,
  describePart,
  QUESTION_TYPE_NOUNS,
  type Sentences,
  spellCount,
} from '../../../config/findingPhrases';
import type {
  AccuracyFinding,
  Finding,
  RushingFinding,
  TimeShortage,
} from '../../../modules/findings/types';
import {
  formatCount,
  formatList,
  formatMarkCount,
  formatScore,
} from '../../../utils/format';
import { nameSection, nameSections } from './sectionNames';

type FindingOf<Kind> = Extract<Finding, { kind: Kind }>;

const ALWAYS_GUESS =
  'A wrong answer costs no more than a blank, so give every question an answer, even a guess.';

function describeShortage({ pace, lateLosses, otherSectionIds }: TimeShortage) {
  const blanks = `${formatCount(pace.blankCount, 'question')} blank`;
  const otherNames = formatList(otherSectionIds);
  if (pace.kind === 'ranOutOfTime') {
    return `The clock ran out with ${blanks}${otherNames && `, and it ran out in ${otherNames} too`}.`;
  }
  return pace.blankCount > lateLosses.count
    ? `You reached the last moments with ${blanks}.`
    : `You lost ${formatMarkCount(lateLosses.marksLost)} on ${lateLosses.count === 1 ? 'an answer' : 'answers'} given as the clock ran down.`;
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

function describeGoodTriage({
  plannedMarksLost,
  marksLost,
  spareTimePace,
}: FindingOf<'goodTriage'>): Sentences {
  const losses =
    plannedMarksLost === marksLost
      ? 'you lost marks only'
      : `${describePart(plannedMarksLost, marksLost)} marks that you lost went`;
  return [
    `Good triage: you left nothing blank, and ${losses} on questions that you chose to park.`,
    spareTimePace
      ? `You ended ${nameSection(spareTimePace)} with ${describeDuration(spareTimePace.secondsLeft)} left, so next time go back to them.`
      : 'A quicker method would buy you more time for them.',
  ];
}

function describeRushing(finding: RushingFinding): Sentences {
  const { pace, rushed } = finding;
  const name = nameSection(pace);
  const answers = spellCount(rushed.count, 'rushed answer');
  const cost = `cost you ${formatMarkCount(rushed.marksLost)}`;
  switch (finding.kind) {
    case 'overParked':
      return [
        `You flagged or skipped ${describePart(finding.deferredCount, pace.questionCount)} ${name} questions, which is more than there is time to go back to.`,
        'Keep that for the slowest quarter, and work through the rest.',
      ];
    case 'rushedToCatchUp':
      return [
        `You fell ${describeDuration(finding.lagSeconds)} behind in ${name}, and hurried to catch up.`,
        `${answers} there ${cost}.`,
      ];
    case 'rushedWithTimeLeft':
      return [
        `${answers} in ${name} ${cost}.`,
        `You had time to slow down: you ended that section with ${describeDuration(pace.secondsLeft)} left.`,
      ];
    case 'rushed':
      return [
        `${answers} in ${name} ${cost}.`,
        `There you took ${describeMeanTime(rushed)}.`,
      ];
  }
}

function describeErrors(finding: AccuracyFinding): Sentences {
  const { score, errors, isLowestSection } = finding;
  const name = nameSection(score);
  const marksLost = score.marksAvailable - score.marks;
  const lead = isLowestSection
    ? `${name} was your lowest section, at ${formatScore(score)}.`
    : `You scored ${formatScore(score)} in ${name}.`;
  const describeLosses = (marks: number) =>
    marksLost > 1
      ? `${describePart(marks, marksLost)} marks that you lost`
      : `the ${formatMarkCount(marks)} that you lost`;
  switch (finding.kind) {
    case 'costlyType':
      return [
        lead,
        `${upperFirst(QUESTION_TYPE_NOUNS[finding.questionType])}s that you worked through cost ${describeLosses(finding.typeMarksLost)}, so start with their method.`,
      ];
    case 'nearMisses':
      return [
        lead,
        `You were often close: ${finding.halfCount} answers that you worked through earned half marks.`,
      ];
    case 'scatteredErrors':
      return [
        lead,
        errors.marksLost > marksLost / 2
          ? `That was method more than timing: ${describeLosses(errors.marksLost)} went on ${errors.count === 1 ? 'a question' : 'questions'} that you worked through.`
          : `Questions that you worked through cost ${describeLosses(errors.marksLost)}.`,
      ];
  }
}

function describeCurve({ pace, sectionIds }: FindingOf<'curve'>): string {
  const names = nameSections(sectionIds);
  const blanks = formatCount(pace.blankCount, 'question');
  switch (pace.kind) {
    case 'ranOutOfTime':
      return `You ran out of time in ${names}, with ${blanks} blank${sectionIds.length > 1 ? ` in ${pace.sectionId} alone` : ''}.`;
    case 'behind':
      return `You fell ${describeDuration(pace.lag!.seconds)} behind in ${nameSection(pace)}, but still answered every question there.`;
    case 'finishedEarly':
      return `You finished ${names} with plenty of time to spare.`;
    default:
      return `You kept up with the clock in ${names}.`;
  }
}

export function describeFinding(finding: Finding): Sentences {
  switch (finding.kind) {
    case 'nothingAnswered':
      return [
        'You gave no answers, so this score says nothing about what you can do.',
        ALWAYS_GUESS,
      ];
    case 'stoppedEarly':
      return [
        `You stopped after ${formatCount(finding.answeredCount, 'answer')}, too soon to show what to work on.`,
        'Sit a paper to the end to see where your marks go.',
      ];
    case 'fullMarks':
      return [
        'Full marks, and inside the time.',
        'There is nothing to fix in this paper.',
      ];
    case 'fewLosses':
      return [
        `You answered everything and dropped only ${formatMarkCount(finding.marksLost)}.`,
        'That is too little to show a pattern, so read the explanation and carry on as you are.',
      ];
    case 'goodTriage':
      return describeGoodTriage(finding);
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
    case 'timeSinks': {
      const { count, questionType, secondsSpent, marks } = finding.sinks;
      const noun = questionType
        ? QUESTION_TYPE_NOUNS[questionType]
        : 'question';
      return [
        `${spellCount(count, noun)} in ${nameSection(finding.shortage.pace)} took ${describeDuration(secondsSpent)} and ${describeEarnings(marks)}.`,
        describeShortage(finding.shortage),
      ];
    }
    case 'skippedWithoutGuess':
      return [
        `You skipped ${formatCount(finding.skippedCount, `${nameSection(finding)} question`)} without a guess, and had no time left to answer ${finding.skippedCount === 1 ? 'it' : 'them'}.`,
        'Guess first, then flag and move on: a wrong answer costs no more than a blank.',
      ];
    case 'shortOfTime':
      return [
        `You ran short of time in ${nameSection(finding.shortage.pace)}, with no one question to blame.`,
        describeShortage(finding.shortage),
      ];
    case 'overParked':
    case 'rushedToCatchUp':
    case 'rushedWithTimeLeft':
    case 'rushed':
      return describeRushing(finding);
    case 'costlyType':
    case 'nearMisses':
    case 'scatteredErrors':
      return describeErrors(finding);
    case 'curve':
      return [
        describeCurve(finding),
        finding.lowestScore
          ? `Your lowest section was ${nameSection(finding.lowestScore)}, at ${formatScore(finding.lowestScore)}.`
          : undefined,
      ];
    case 'unusedTime':
      return [
        `You scored ${formatScore(finding.score)} in ${nameSection(finding.pace)}, and ended it with ${describeDuration(finding.pace.secondsLeft)} left.`,
        'Finishing early earns nothing, so spend that time on the questions that you were unsure of.',
      ];
  }
}
