import {
  QUESTION_TYPES,
  type QuestionType,
} from '../../../src/content/questionTypes';
import { assessType } from '../../../src/modules/questionTypes/typeAssessment';
import type { Candidate } from '../candidate';
import { TYPICAL } from '../candidateKinds';
import type { Check } from '../check';
import type { SimulatedApp } from '../simulatedApp';

/** Each type takes its turn as the weak one. */
function getWeakType({ index }: Candidate): QuestionType {
  return QUESTION_TYPES[index % QUESTION_TYPES.length];
}

function assessOnLastDay(app: SimulatedApp, questionType: QuestionType) {
  return assessType(app.getContext().summary.typeRecords, questionType);
}

function isCalledWeak(app: SimulatedApp, questionType: QuestionType): boolean {
  return assessOnLastDay(app, questionType).weakness === 'confirmed';
}

export const QUESTION_TYPE_CHECKS: Check[] = [
  {
    kind: TYPICAL,
    description: 'ends told a type is weak',
    isMatch: ({ app }) => QUESTION_TYPES.some(type => isCalledWeak(app, type)),
    comparison: '≤',
    bound: 0.1,
  },
  {
    kind: {
      ...TYPICAL,
      label: 'One type 30 points weaker',
      getAccuracyOffset: (candidate, question) =>
        question.type === getWeakType(candidate) ? -0.3 : 0,
    },
    description: 'ends told so',
    isEligible({ app, candidate }) {
      const { figures } = assessOnLastDay(app, getWeakType(candidate));
      return figures !== null && figures.answerCount >= 25;
    },
    isMatch: ({ app, candidate }) => isCalledWeak(app, getWeakType(candidate)),
    comparison: '≥',
    bound: 0.7,
  },
];
