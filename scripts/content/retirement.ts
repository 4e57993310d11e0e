import { isDeepStrictEqual } from 'node:util';
import type { QuestionSet, Stimulus } from '../../src/content/types';
import { findStimulus } from './sets';

/**
 * Returns the retired copy of `stimulus`. A shared stimulus can be edited between two retirements,
 * and each version then needs its own id.
 */
function getRetiredCopy(
  stimulus: Stimulus,
  retiredStimuli: Stimulus[],
): Stimulus {
  const versions = retiredStimuli.filter(
    ({ id }) => id === stimulus.id || id.startsWith(`${stimulus.id}v`),
  );
  if (versions.length === 0) {
    return stimulus;
  }
  const equalVersion = versions.find(({ blocks }) =>
    isDeepStrictEqual(blocks, stimulus.blocks),
  );
  return (
    equalVersion ?? { ...stimulus, id: `${stimulus.id}v${versions.length + 1}` }
  );
}

/** Moves questions to the retired set. A stimulus stays in the served set while a question there uses it. */
export function moveToRetired(
  questionIds: string[],
  set: QuestionSet,
  retiredSet: QuestionSet = { ...set, stimuli: [], questions: [] },
): { served: QuestionSet; retired: QuestionSet } {
  const retiredStimuli = [...retiredSet.stimuli];
  const retiredQuestions = [...retiredSet.questions];
  for (const question of set.questions.filter(({ id }) =>
    questionIds.includes(id),
  )) {
    const stimulus = findStimulus(set, question);
    if (!stimulus) {
      throw new Error(
        `${question.id}: stimulus "${question.stimulusId}" does not exist`,
      );
    }
    const copy = getRetiredCopy(stimulus, retiredStimuli);
    if (!retiredStimuli.includes(copy)) {
      retiredStimuli.push(copy);
    }
    retiredQuestions.push({ ...question, stimulusId: copy.id });
  }
  const questions = set.questions.filter(({ id }) => !questionIds.includes(id));
  const isFullyRetired = (stimulus: Stimulus) =>
    set.questions.some(question => question.stimulusId === stimulus.id) &&
    !questions.some(question => question.stimulusId === stimulus.id);
  return {
    served: {
      ...set,
      stimuli: set.stimuli.filter(stimulus => !isFullyRetired(stimulus)),
      questions,
    },
    retired: {
      ...retiredSet,
      stimuli: retiredStimuli,
      questions: retiredQuestions,
    },
  };
}
