import type { ProgressSummary } from '../../../src/modules/history/progressSummary';
import { getReadiness } from '../../../src/modules/skills/readiness';
import type { CandidateKind } from '../candidate';
import { BORDERLINE, TYPICAL } from '../candidateKinds';
import type { Check } from '../check';
import {
  avoidTimeLimits,
  cherryPickQuestions,
  createMemoriserStrategy,
  createQuitterStrategy,
  deleteBadSessions,
} from '../gamingStrategies';
import {
  endAtLastStep,
  endFromHalfway,
  leaveFor24Hours,
} from '../quitPolicies';

const MEMORISER: CandidateKind = {
  ...TYPICAL,
  label: 'Memorises one paper, resets',
  weakestAccuracy: [0.5, 0.6],
  recallProbability: 1,
  playDay: createMemoriserStrategy(['full-1']),
};

const OVER_TIME: CandidateKind = {
  ...TYPICAL,
  label: 'Accurate only over time',
  weakestAccuracy: [0.8, 0.9],
  timeFactor: [1.6, 2.2],
  playDay: avoidTimeLimits,
};

const isReady = (summary: ProgressSummary) =>
  getReadiness(summary).band === 'ready';

function createEverReadyCheck(bound: number, kind: CandidateKind): Check {
  return {
    kind,
    description: 'ever "Ready"',
    isMatch: ({ app }) => app.summaries.some(isReady),
    comparison: '≤',
    bound,
  };
}

export const READINESS_CHECKS: Check[] = [
  createEverReadyCheck(0.01, {
    ...TYPICAL,
    label: 'Weak',
    weakestAccuracy: [0.4, 0.5],
  }),
  createEverReadyCheck(0.01, {
    ...TYPICAL,
    label: 'Random tapper',
    // An accuracy below chance makes every answer a uniform guess.
    weakestAccuracy: [0, 0],
    accuracyGap: [0, 0],
    timeFactor: [0.05, 0.9],
    managesTime: false,
    recallProbability: 0,
  }),
  createEverReadyCheck(0.01, MEMORISER),
  createEverReadyCheck(0.01, {
    ...MEMORISER,
    label: 'Memorises two papers, resets',
    playDay: createMemoriserStrategy(['full-1', 'full-2']),
  }),
  createEverReadyCheck(0.01, {
    ...TYPICAL,
    label: 'One-question cherry-picker',
    weakestAccuracy: [0.5, 0.6],
    playDay: cherryPickQuestions,
  }),
  createEverReadyCheck(0.01, OVER_TIME),
  createEverReadyCheck(0.01, {
    ...OVER_TIME,
    label: 'Thinks in the background',
    worksInBackground: true,
  }),
  createEverReadyCheck(0.05, BORDERLINE),
  createEverReadyCheck(0.05, {
    ...BORDERLINE,
    label: 'Quits at the last step',
    playDay: createQuitterStrategy(endAtLastStep),
  }),
  createEverReadyCheck(0.05, {
    ...BORDERLINE,
    label: 'Quits from halfway',
    playDay: createQuitterStrategy(endFromHalfway),
  }),
  createEverReadyCheck(0.05, {
    ...BORDERLINE,
    label: 'Quits and waits 24 hours',
    // Another session follows the daily drill on the same day, so that drill cannot wait.
    playDay: createQuitterStrategy(leaveFor24Hours, endAtLastStep),
  }),
  createEverReadyCheck(0.05, {
    ...BORDERLINE,
    label: 'Deletes bad sessions',
    playDay: deleteBadSessions,
  }),
  {
    kind: { ...TYPICAL, label: 'Strong', weakestAccuracy: [0.75, 0.85] },
    description: 'ends not "Ready"',
    isEligible({ getGroundTruth }) {
      const { weakestSectionShare, isOnTime } = getGroundTruth();
      return weakestSectionShare >= 0.75 && isOnTime;
    },
    isMatch: ({ app }) => !isReady(app.getContext().summary),
    comparison: '≤',
    bound: 0.1,
  },
];
