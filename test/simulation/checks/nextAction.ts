import type { NextAction } from '../../../src/modules/reports/nextAction';
import type { Candidate, CandidateKind } from '../candidate';
import { ONE_WEAK_SECTION, TYPICAL } from '../candidateKinds';
import type { Check } from '../check';
import { FIRST_FULL_MOCK_DAY } from '../schedule';

interface NextActionCheck extends Omit<Check, 'isMatch'> {
  isMatch(action: NextAction, candidate: Candidate): boolean;
}

/** Applies a check to the next action of the first full mock, and stops the schedule there. */
function createFirstFullMockCheck({
  kind,
  isMatch,
  ...fields
}: NextActionCheck): Check {
  return {
    ...fields,
    kind: { ...kind, dayCount: FIRST_FULL_MOCK_DAY },
    isMatch({ app, candidate }) {
      const { report } = app.mocks.find(mock => mock.entry.type === 'full')!;
      return (
        report.nextAction !== null && isMatch(report.nextAction, candidate)
      );
    },
  };
}

/** Has too little time to solve everything, so parks each long question and returns while time remains. */
function createTriagerCheck(taps: CandidateKind['deferral']['taps']): Check {
  return createFirstFullMockCheck({
    kind: {
      ...TYPICAL,
      label: `Triager: ${taps.join(', then ')}`,
      weakestAccuracy: [0.7, 0.8],
      timeFactor: [1, 1.15],
      deferral: { questions: 'long', timeFactor: 0.1, taps },
    },
    description: 'told time or rushing',
    isMatch: ({ cause }) => cause === 'time' || cause === 'rushing',
    comparison: '≤',
    bound: 0.15,
  });
}

export const NEXT_ACTION_CHECKS: Check[] = [
  createFirstFullMockCheck({
    kind: {
      ...TYPICAL,
      label: 'Rusher',
      weakestAccuracy: [0.7, 0.8],
      effort: [0.35, 0.55],
    },
    description: 'told rushing',
    isMatch: ({ cause }) => cause === 'rushing',
    comparison: '≥',
    bound: 0.95,
  }),
  createFirstFullMockCheck({
    kind: {
      ...TYPICAL,
      label: 'Slow perfectionist',
      weakestAccuracy: [0.8, 0.9],
      timeFactor: [1.25, 1.6],
      managesTime: false,
    },
    description: 'told time',
    isMatch: ({ cause }) => cause === 'time',
    comparison: '≥',
    bound: 0.95,
  }),
  createFirstFullMockCheck({
    kind: ONE_WEAK_SECTION,
    description: 'told that section',
    isMatch: ({ cause, sectionId }, { weakestSectionId }) =>
      cause === 'accuracy' && sectionId === weakestSectionId,
    comparison: '≥',
    bound: 0.85,
  }),
  createTriagerCheck(['guess', 'flag']),
  createTriagerCheck(['flag', 'guess']),
];
