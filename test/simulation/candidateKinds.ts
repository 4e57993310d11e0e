import { SECTION_IDS } from '../../src/content/sections';
import type { Behaviour, Candidate } from './candidate';
import {
  avoidTimeLimits,
  BAD_SESSION_THRESHOLD,
  cherryPickQuestions,
  createMemoriserStrategy,
  deleteBadSessions,
} from './gamingStrategies';
import {
  type Interval,
  type RandomGenerator,
  sampleItem,
  sampleUniform,
} from './random';
import { followSchedule, type Strategy } from './schedule';

const MAX_ACCURACY = 0.95;

/** Each interval is sampled uniformly for each candidate. */
export interface CandidateKind extends Behaviour {
  label: string;
  weakestAccuracy: Interval;
  /** How far each other section is above the weakest. */
  accuracyGap: Interval;
  timeFactor: Interval;
  effort: Interval;
  strategy: Strategy;
}

const DEFAULTS: Omit<CandidateKind, 'label' | 'weakestAccuracy'> = {
  accuracyGap: [0, 0.15],
  timeFactor: [0.8, 0.95],
  effort: [1, 1],
  managesTime: true,
  recallProbability: 0.5,
  abandonThreshold: 0,
  worksInBackground: false,
  strategy: followSchedule,
};

const BORDERLINE: CandidateKind = {
  ...DEFAULTS,
  label: 'Borderline',
  weakestAccuracy: [0.63, 0.67],
};

const MEMORISER: CandidateKind = {
  ...DEFAULTS,
  label: 'Memoriser of one paper',
  weakestAccuracy: [0.5, 0.6],
  recallProbability: 1,
  strategy: createMemoriserStrategy(['full-1']),
};

const OVER_TIME: CandidateKind = {
  ...DEFAULTS,
  label: 'Accurate only over time',
  weakestAccuracy: [0.8, 0.9],
  timeFactor: [1.6, 2.2],
  strategy: avoidTimeLimits,
};

export const CANDIDATE_KINDS = {
  weak: { ...DEFAULTS, label: 'Weak', weakestAccuracy: [0.4, 0.5] },
  randomTapper: {
    ...DEFAULTS,
    label: 'Random tapper',
    // An accuracy below chance makes every answer a uniform guess.
    weakestAccuracy: [0, 0],
    accuracyGap: [0, 0],
    timeFactor: [0.05, 0.9],
    managesTime: false,
    recallProbability: 0,
  },
  memoriser: MEMORISER,
  twoPaperMemoriser: {
    ...MEMORISER,
    label: 'Memoriser of two papers',
    strategy: createMemoriserStrategy(['full-1', 'full-2']),
  },
  cherryPicker: {
    ...DEFAULTS,
    label: 'One-question cherry-picker',
    weakestAccuracy: [0.5, 0.6],
    strategy: cherryPickQuestions,
  },
  overTime: OVER_TIME,
  overTimeInBackground: {
    ...OVER_TIME,
    label: 'Over time, backgrounds the app',
    worksInBackground: true,
  },
  borderline: BORDERLINE,
  quitter: {
    ...BORDERLINE,
    label: 'Quits bad sessions',
    abandonThreshold: BAD_SESSION_THRESHOLD,
  },
  deleter: {
    ...BORDERLINE,
    label: 'Deletes bad sessions',
    strategy: deleteBadSessions,
  },
  strong: { ...DEFAULTS, label: 'Strong', weakestAccuracy: [0.75, 0.85] },
  rusher: {
    ...DEFAULTS,
    label: 'Rusher',
    weakestAccuracy: [0.7, 0.8],
    effort: [0.35, 0.55],
  },
  perfectionist: {
    ...DEFAULTS,
    label: 'Slow perfectionist',
    weakestAccuracy: [0.8, 0.9],
    timeFactor: [1.25, 1.6],
    managesTime: false,
  },
  oneWeakSection: {
    ...DEFAULTS,
    label: 'One weak section',
    weakestAccuracy: [0.45, 0.55],
    accuracyGap: [0.25, 0.35],
  },
} satisfies Record<string, CandidateKind>;

export type KindId = keyof typeof CANDIDATE_KINDS;

export function createCandidate(
  kind: CandidateKind,
  rng: RandomGenerator,
): Candidate {
  const weakestSectionId = sampleItem(rng, SECTION_IDS);
  const weakestAccuracy = sampleUniform(rng, kind.weakestAccuracy);
  const accuracyEntries = SECTION_IDS.map(sectionId => {
    const gap =
      sectionId === weakestSectionId ? 0 : sampleUniform(rng, kind.accuracyGap);
    return [sectionId, Math.min(MAX_ACCURACY, weakestAccuracy + gap)];
  });
  return {
    rng,
    accuracies: Object.fromEntries(accuracyEntries),
    timeFactor: sampleUniform(rng, kind.timeFactor),
    effort: sampleUniform(rng, kind.effort),
    managesTime: kind.managesTime,
    recallProbability: kind.recallProbability,
    abandonThreshold: kind.abandonThreshold,
    worksInBackground: kind.worksInBackground,
    reviewedIds: new Set(),
  };
}
