import { range, meanBy } from 'es-toolkit';
import { getMeanTargetSeconds, getSection } from '../../src/content/sections';
import type { Question, SectionId } from '../../src/content/types';
import { getCredit, getKey } from '../../src/modules/exam/marking';
import {
  type RandomGenerator,
  sampleBoolean,
  sampleItem,
  sampleLogNormal,
} from './random';

const DURATION_SIGMA = 0.3;
/** A question is deferred if it needs more than this multiple of the candidate's usual time. */
const DEFERRAL_THRESHOLD = 1.4;
/** The accuracy lost per multiple of the section's mean target by which a target exceeds that mean. */
const DIFFICULTY_SLOPE = 0.25;
/** The time given to a recalled answer, as a multiple of the target. */
const RECALL_TIME_FACTOR = 0.6;

export interface Behaviour {
  /** Defers slow questions, and guesses the remainder just before a deadline. */
  managesTime: boolean;
  /** The probability of recalling the key of a question from an earlier completed session. */
  recallProbability: number;
  /** Abandons a session at its last step if the self-estimated mean credit is below this. */
  abandonThreshold: number;
  /** In a drill with no time limit, finishes each question with the app in the background. */
  worksInBackground: boolean;
}

export interface Candidate extends Behaviour {
  rng: RandomGenerator;
  /** The expected credit on unseen questions, given all the time that they need. */
  accuracies: Record<SectionId, number>;
  /** The mean time that a question needs, as a multiple of its target. */
  timeFactor: number;
  /** The share of the needed time that the candidate is willing to spend. */
  effort: number;
  reviewedIds: Set<string>;
}

/** A candidate's work on one question in one session. */
export interface Attempt {
  accuracy: number;
  neededSeconds: number;
  plannedSeconds: number;
  workedSeconds: number;
  shouldDefer: boolean;
  /** 1 if solved, the chance credit if guessed, 0 while blank. */
  estimatedCredit: number;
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
    const chanceCredit = meanBy(answers, answer => getCredit(question, answer));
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
  const { rng, accuracies, reviewedIds } = candidate;
  const { id, sectionId, targetSeconds } = question;
  const isRecalled =
    reviewedIds.has(id) && sampleBoolean(rng, candidate.recallProbability);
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
  return {
    accuracy: isRecalled ? 1 : unseenAccuracy,
    neededSeconds,
    plannedSeconds: neededSeconds * candidate.effort,
    workedSeconds: 0,
    shouldDefer:
      candidate.managesTime &&
      !isRecalled &&
      durationNoise > DEFERRAL_THRESHOLD,
    estimatedCredit: 0,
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
