import { measureEvidence } from '../../src/modules/skills/evidence';
import { createQuestions } from './questionFixtures';
import { completeMock, startMock } from './sessionFixtures';
import { applySteps } from './sessionSteps';

export const CORRECT = { outcome: 'correct' };
export const WRONG = { outcome: 'wrong' };
export const BLANK = { outcome: 'blank' };

export function findEvidence(state, skillKey) {
  return measureEvidence(state).find(
    evidence => evidence.skillKey === skillKey,
  );
}

export function measureMock(skillKey, attempts) {
  return findEvidence(completeMock({ DM: attempts }), skillKey);
}

export function playTenQuestionMock(steps) {
  return applySteps(
    startMock([{ questions: createQuestions('dm', 10), durationSeconds: 600 }]),
    steps,
  );
}
