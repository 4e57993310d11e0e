// Every question has a 60 s target and one mark, and every section 10 minutes. With ten questions,
// the ideal line allows 54 s for each, and the final 10% starts at 540 s.
import { createQuestions } from '../support/questionFixtures';
import {
  applySteps,
  combineSteps,
  completeMock,
  goToNext,
  repeatAttempt,
  selectAnswer,
  startMock,
  waitSeconds,
} from '../support/sessionFixtures';

export const RIGHT = { seconds: 50 };
export const WRONG = { seconds: 50, outcome: 'wrong' };
export const RUSHED = { seconds: 15, outcome: 'wrong' };
export const PARKED = { seconds: 5, outcome: 'wrong', firstAction: 'flag' };
export const SKIPPED = { seconds: 5, outcome: 'blank' };

/** Returns `attempts`, followed by as many of `remainder` as make ten. */
export function fillSection(attempts = [], remainder = RIGHT) {
  return [...attempts, ...repeatAttempt(10 - attempts.length, remainder)];
}

/** The clock runs out on question 8. */
export const SLOW_SECTION = fillSection([], { seconds: 80 });

export function completePaper(attemptsBySection, options) {
  return completeMock(attemptsBySection, { durationSeconds: 600, ...options });
}

export function answerAfter(seconds, outcome = 'correct') {
  return combineSteps(waitSeconds(seconds), selectAnswer(outcome), goToNext());
}

/** Applies `steps` to a paper of ten VR questions. They must end it. */
export function playVerbalPaper(steps, options) {
  const questions = createQuestions('vr', 10, { sectionId: 'VR' });
  return applySteps(
    startMock([{ questions, durationSeconds: 600 }], options),
    steps,
  );
}
