import { sumBy, upperFirst } from 'es-toolkit';
import {
  describeDuration,
  describePart,
  type Sentences,
} from '../../../config/findingPhrases';
import { getTypePlural } from '../../../config/questionTypePhrases';
import type { AccuracyFinding, Finding } from '../../../modules/findings/types';
import {
  formatCount,
  formatMarkCount,
  formatScore,
} from '../../../utils/format';
import { nameSection, nameSections } from './sectionNames';
import {
  ALWAYS_GUESS,
  describeRushing,
  describeTimeLosses,
} from './timingFindings';

type FindingOf<Kind> = Extract<Finding, { kind: Kind }>;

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
      ? `You ended ${nameSection(spareTimePace)} with ${describeDuration(spareTimePace.secondsLeft)} left, so next time use that to go back.`
      : 'A quicker method would buy you more time for them.',
  ];
}

function describeErrors(finding: AccuracyFinding): Sentences {
  const { score, errors, isLowestSection, pace } = finding;
  const name = nameSection(score);
  const marksLost = score.marksAvailable - score.marks;
  const expiry =
    pace.kind === 'ranOutOfTime'
      ? `, and ran out of time with ${formatCount(pace.blankCount, 'question')} blank`
      : '';
  const lead = isLowestSection
    ? `${name} was your lowest section, at ${formatScore(score)}${expiry}.`
    : `You scored ${formatScore(score)} in ${name}${pace.kind === 'unfinished' ? ' before you stopped' : expiry}.`;
  const describeLosses = (marks: number) =>
    marksLost > 1
      ? `${describePart(marks, marksLost)} marks that you lost there`
      : `the ${formatMarkCount(marks)} that you lost there`;
  switch (finding.kind) {
    case 'costlyType':
      return [
        lead,
        `${upperFirst(getTypePlural(finding.questionType))} that you worked through cost ${describeLosses(finding.typeMarksLost)}, so start with their method.`,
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
          ? `Method cost more than timing: ${describeLosses(errors.marksLost)} went on ${errors.count === 1 ? 'a question' : 'questions'} that you worked through.`
          : `Questions that you worked through cost ${describeLosses(errors.marksLost)}.`,
      ];
  }
}

function describeCurve({ pace, verdicts }: FindingOf<'curve'>): string {
  const names = nameSections(verdicts.map(({ sectionId }) => sectionId));
  const blankCount = sumBy(verdicts, verdict => verdict.blankCount);
  switch (pace.kind) {
    case 'ranOutOfTime':
      return `You ran out of time in ${names}, with ${formatCount(blankCount, 'question')} blank.`;
    case 'behind':
      return `You fell ${describeDuration(pace.lag!.seconds)} behind in ${nameSection(pace)}, but still answered every question there.`;
    case 'finishedEarly':
      return `You finished ${names} with plenty of time to spare.`;
    default:
      return `You finished ${names} in time.`;
  }
}

function describeLowestScore({
  lowestScore,
  verdicts,
}: FindingOf<'curve'>): string | undefined {
  if (!lowestScore) {
    return undefined;
  }
  return verdicts.every(pace => pace.sectionId === lowestScore.sectionId)
    ? `It was your lowest section, at ${formatScore(lowestScore)}.`
    : `Your lowest section was ${nameSection(lowestScore)}, at ${formatScore(lowestScore)}.`;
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
        `You stopped after ${formatCount(finding.answeredCount, 'answer')}.`,
        'Sit a paper to the end to see where your time and marks go.',
      ];
    case 'highScoreOnRepeats':
      return [
        'A high score, but on questions that you had seen before.',
        'Memory helps with marks and with speed, so only new questions can show where you stand.',
      ];
    case 'fullMarks':
      return [
        'Full marks, and inside the time.',
        'There is nothing to fix in this paper.',
      ];
    case 'fewLosses':
      return [
        `A very strong paper: you dropped only ${formatMarkCount(finding.marksLost)}.`,
        finding.blankCount > 0
          ? `You left ${formatCount(finding.blankCount, 'question')} blank, so keep a few seconds at the end for a guess.`
          : 'That is too little to show a pattern, so check what you missed and carry on as you are.',
      ];
    case 'goodTriage':
      return describeGoodTriage(finding);
    case 'expiredWhileAway':
    case 'endedWithBlanks':
    case 'slowThroughout':
    case 'timeSinks':
    case 'skippedWithoutGuess':
    case 'shortOfTime':
      return describeTimeLosses(finding);
    case 'overParked':
    case 'rushedToCatchUp':
    case 'rushedAndExpired':
    case 'rushedWithTimeLeft':
    case 'rushed':
      return describeRushing(finding);
    case 'costlyType':
    case 'nearMisses':
    case 'scatteredErrors':
      return describeErrors(finding);
    case 'curve':
      return [describeCurve(finding), describeLowestScore(finding)];
    case 'unusedTime':
      return [
        `You scored ${formatScore(finding.score)} in ${nameSection(finding.pace)}, and ended it with ${describeDuration(finding.pace.secondsLeft)} left.`,
        'Finishing early earns nothing, so spend that time on the questions that you were unsure of.',
      ];
  }
}
