import { meanBy, range } from 'es-toolkit';
import { getMeanTargetSeconds, getSection } from '../../src/content/sections';
import type { Question } from '../../src/content/types';
import { getCredit, getKey } from '../../src/modules/exam/marking';
import type { Candidate } from './candidate';
import {
  type RandomGenerator,
  sampleBoolean,
  sampleItem,
  sampleLogNormal,
} from './random';

const DURATION_SIGMA = 0.3;
/** A question is slow if it needs more than this multiple of the candidate's usual time. */
const SLOW_THRESHOLD = 1.4;
/** A question is long if its target is more than this multiple of the section's mean. */
const LONG_THRESHOLD = 1.25;
/** The accuracy lost per multiple of the section's mean target by which a target exceeds that mean. */
const DIFFICULTY_SLOPE = 0.25;
/** The time given to a recalled answer, as a multiple of the target. */
const RECALL_TIME_FACTOR = 0.6;

/** A candidate's work on one question in one session. */
export interface Attempt {
  accuracy: number;
  neededSeconds: number;
  plannedSeconds: number;
  workedSeconds: number;
  shouldDefer: boolean;
}

function listPossibleAnswers({ kind, options }: Question): number[][] {
  const indexes = range(0, options.length);
  switch (kind) {
    case 'yesno':
      return indexes.reduce<number[][]>(
        prefixes =>
          prefixes.flatMap(prefix => [0, 1].map(value => [...prefix, value])),
        [[]],
      );
    case 'multi':
      return indexes.flatMap(most =>
        indexes.filter(least => least !== most).map(least => [most, least]),
      );
    default:
      return indexes.map(index => [index]);
  }
}

const answerSpaceCache = new WeakMap<
  Question,
  { answers: number[][]; chanceCredit: number }
>();

function getAnswerSpace(question: Question) {
  let answerSpace = answerSpaceCache.get(question);
  if (!answerSpace) {
    const answers = listPossibleAnswers(question);
    const chanceCredit = meanBy(answers, answer =>
      getCredit(question.kind, getKey(question), answer),
    );
    answerSpace = { answers, chanceCredit };
    answerSpaceCache.set(question, answerSpace);
  }
  return answerSpace;
}

export function createAttempt(
  candidate: Candidate,
  question: Question,
  accuracyOffset: number,
): Attempt {
  const { rng, kind, accuracies, reviewedIds } = candidate;
  const { id, sectionId, targetSeconds } = question;
  const isRecalled =
    reviewedIds.has(id) && sampleBoolean(rng, kind.recallProbability);
  const relativeTarget =
    targetSeconds / getMeanTargetSeconds(getSection(sectionId));
  const unseenAccuracy =
    accuracies[sectionId] +
    accuracyOffset -
    DIFFICULTY_SLOPE * (relativeTarget - 1);
  const durationNoise = sampleLogNormal(rng, DURATION_SIGMA);
  const neededSeconds =
    targetSeconds *
    (isRecalled ? RECALL_TIME_FACTOR : candidate.timeFactor * durationNoise);
  const isTimeSink =
    kind.deferral.questions === 'slow'
      ? durationNoise > SLOW_THRESHOLD
      : relativeTarget > LONG_THRESHOLD;
  return {
    accuracy: isRecalled ? 1 : unseenAccuracy,
    neededSeconds,
    plannedSeconds: neededSeconds * candidate.effort,
    workedSeconds: 0,
    shouldDefer: kind.managesTime && !isRecalled && isTimeSink,
  };
}

/**
 * Solves the question or else guesses uniformly. The expected credit rises linearly from chance,
 * with no work, to `attempt.accuracy` at `attempt.neededSeconds`.
 */
export function chooseAnswer(
  rng: RandomGenerator,
  question: Question,
  attempt: Attempt,
) {
  const { answers, chanceCredit } = getAnswerSpace(question);
  const progress = Math.min(1, attempt.workedSeconds / attempt.neededSeconds);
  const solveProbability =
    (progress * (Math.min(1, attempt.accuracy) - chanceCredit)) /
    (1 - chanceCredit);
  return sampleBoolean(rng, solveProbability)
    ? { answer: getKey(question), estimatedCredit: 1 }
    : { answer: sampleItem(rng, answers), estimatedCredit: chanceCredit };
}
