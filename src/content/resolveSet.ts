import { groupBy } from 'es-toolkit';
import { estimateReadingSeconds } from './readingTime';
import type { Question, QuestionSet } from './types';

/** Joins each question of `set` to its stimulus, in the order of the set. */
export function resolveSet(
  set: QuestionSet,
  availability: Question['availability'],
): Question[] {
  const groups = groupBy(set.questions, question => question.stimulusId);
  return Object.entries(groups).flatMap(([stimulusId, questions]) => {
    const stimulus = set.stimuli.find(({ id }) => id === stimulusId)!;
    const readingSeconds = estimateReadingSeconds(stimulus, questions);
    return questions.map((question, index) => ({
      ...question,
      sectionId: set.sectionId,
      stimulus,
      readingSeconds,
      workSeconds: question.targetSeconds - (index === 0 ? readingSeconds : 0),
      availability,
    }));
  });
}
