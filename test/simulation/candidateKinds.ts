import { SECTION_IDS } from '../../src/content/sections';
import type { CandidateKind } from './candidate';
import { followSchedule } from './schedule';

// The kinds that several checks build on. Each file in checks/ defines its own variants.

export const TYPICAL: CandidateKind = {
  label: 'Typical',
  dayCount: 24,
  playDay: followSchedule,
  weakestSectionIds: SECTION_IDS,
  weakestAccuracy: [0.6, 0.8],
  accuracyGap: [0, 0.15],
  getAccuracyOffset: () => 0,
  timeFactor: [0.8, 0.95],
  effort: [1, 1],
  managesTime: true,
  deferral: { questions: 'slow', timeFactor: 0.3, taps: ['flag'] },
  recallProbability: 0.5,
  worksInBackground: false,
};

export const BORDERLINE: CandidateKind = {
  ...TYPICAL,
  label: 'Borderline',
  weakestAccuracy: [0.63, 0.67],
};

export const ONE_WEAK_SECTION: CandidateKind = {
  ...TYPICAL,
  label: 'One weak section',
  weakestAccuracy: [0.45, 0.55],
  accuracyGap: [0.25, 0.35],
};
