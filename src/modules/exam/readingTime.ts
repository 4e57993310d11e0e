import type { Question } from '../../content/types';

/**
 * The first question on a stimulus carries its reading time. A drill can start part of the way
 * through a stimulus, so the first question that it serves there gets that time too.
 */
export function addReadingTime(questions: readonly Question[]): Question[] {
  return questions.map((question, index) =>
    question.readingSeconds &&
    question.stimulusId !== questions[index - 1]?.stimulusId
      ? {
          ...question,
          targetSeconds: question.targetSeconds + question.readingSeconds,
        }
      : question,
  );
}
