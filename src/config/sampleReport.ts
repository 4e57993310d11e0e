// The made-up section that Onboarding and the Paywall show. A test plays it through the engine.
import type { QuestionType } from '../content/questionTypes';
import type { LossCause, Outcome } from '../modules/exam/grading';

interface SampleQuestion {
  type: QuestionType;
  seconds: number;
  targetSeconds: number;
  outcome: Outcome;
  isParked?: boolean;
}

/** The Decision Making section of a sprint, in order. */
// prettier-ignore
export const SAMPLE_QUESTIONS: readonly SampleQuestion[] = [
  { type: 'argument', seconds: 42, targetSeconds: 45, outcome: 'right' },
  { type: 'venn', seconds: 12, targetSeconds: 75, outcome: 'wrong', isParked: true },
  { type: 'probability', seconds: 58, targetSeconds: 60, outcome: 'right' },
  { type: 'venn', seconds: 65, targetSeconds: 70, outcome: 'right' },
  { type: 'puzzle', seconds: 195, targetSeconds: 80, outcome: 'wrong' },
  { type: 'puzzle', seconds: 165, targetSeconds: 80, outcome: 'wrong' },
  { type: 'venn', seconds: 63, targetSeconds: 70, outcome: 'blank' },
  { type: 'probability', seconds: 0, targetSeconds: 60, outcome: 'blank' },
  { type: 'argument', seconds: 0, targetSeconds: 45, outcome: 'blank' },
];

export const SAMPLE_FINDING = {
  lead: 'Two logic puzzles took 6\u00a0minutes and earned nothing.',
  detail: 'The clock ran out with 3 Decision Making questions blank.',
};

export const SAMPLE_MARKS_LOST: Record<LossCause, number> = {
  time: 3,
  rushing: 1,
  accuracy: 2,
};

export const SAMPLE_ADVICE =
  'Practise the habit that reaches every question: guess, flag, move on.';
