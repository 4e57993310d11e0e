import { SECTION_IDS } from '../../src/content/sections';
import type { Question, SectionId } from '../../src/content/types';
import {
  type Interval,
  type RandomGenerator,
  sampleItem,
  sampleUniform,
} from './random';
import type { SimulatedApp } from './simulatedApp';

const MAX_ACCURACY = 0.95;

/** Plays one day. `day` counts from 1. */
export type Strategy = (
  app: SimulatedApp,
  candidate: Candidate,
  day: number,
) => void;

/** Each interval is sampled uniformly for each candidate. */
export interface CandidateKind {
  label: string;
  dayCount: number;
  playDay: Strategy;
  /** The sections from which the weakest is drawn. */
  weakestSectionIds: readonly SectionId[];
  weakestAccuracy: Interval;
  /** How far each other section is above the weakest. */
  accuracyGap: Interval;
  /** Returns what is added to the section's accuracy for one question. */
  getAccuracyOffset(
    candidate: Candidate,
    question: Question,
    orderInSession: number,
  ): number;
  timeFactor: Interval;
  effort: Interval;
  /** Defers time sinks, and guesses the remainder just before a deadline. */
  managesTime: boolean;
  deferral: {
    /** "slow" for this candidate, or "long" by their target. */
    questions: 'slow' | 'long';
    /** The time spent before deferring, as a multiple of the target. */
    timeFactor: number;
    taps: readonly ('guess' | 'flag')[];
  };
  /** The probability of recalling the key of a question from an earlier session. */
  recallProbability: number;
  /** In a drill with no time limit, finishes each question with the app in the background. */
  worksInBackground: boolean;
}

export interface Candidate {
  kind: CandidateKind;
  /** The position among the candidates of its kind, counting from 0. */
  index: number;
  rng: RandomGenerator;
  weakestSectionId: SectionId;
  /** The expected credit on unseen questions, given all the time that they need. */
  accuracies: Record<SectionId, number>;
  /** The mean time that a question needs, as a multiple of its target. */
  timeFactor: number;
  /** The share of the needed time that the candidate is willing to spend. */
  effort: number;
  reviewedIds: Set<string>;
}

export function createCandidate(
  kind: CandidateKind,
  index: number,
  rng: RandomGenerator,
): Candidate {
  const weakestSectionId = sampleItem(rng, kind.weakestSectionIds);
  const weakestAccuracy = sampleUniform(rng, kind.weakestAccuracy);
  const accuracyEntries = SECTION_IDS.map(sectionId => {
    const gap =
      sectionId === weakestSectionId ? 0 : sampleUniform(rng, kind.accuracyGap);
    return [sectionId, Math.min(MAX_ACCURACY, weakestAccuracy + gap)];
  });
  return {
    kind,
    index,
    rng,
    weakestSectionId,
    accuracies: Object.fromEntries(accuracyEntries),
    timeFactor: sampleUniform(rng, kind.timeFactor),
    effort: sampleUniform(rng, kind.effort),
    reviewedIds: new Set(),
  };
}
