import { BLIND_METHOD } from '../../scripts/content/solving/methods';
import { formatKey } from '../../scripts/content/solving/notation';
import { QUESTION_TYPES_BY_SECTION } from '../../src/content/questionTypes';
import {
  createQuestionRecord,
  createQuestionSet,
  createStimulus,
} from '../support/questionFixtures';

/** The fields of a valid choose-the-diagram question. */
export const DIAGRAM_FIELDS = {
  type: 'venn',
  options: ['Diagram A', 'Diagram B', 'Diagram C', 'Diagram D'],
  optionFigures: {
    sets: ['Chess', 'Choir'],
    diagrams: [
      { regions: { A: '4', B: '6' } },
      { regions: { A: '4', B: '6', AB: '2' }, outside: '1' },
      { regions: { A: '4', AB: '2' } },
      { regions: { B: '4', AB: '2' } },
    ],
  },
};

export function replaceFirstDiagram(diagram) {
  const { sets, diagrams } = DIAGRAM_FIELDS.optionFigures;
  return {
    ...DIAGRAM_FIELDS,
    optionFigures: { sets, diagrams: [diagram, ...diagrams.slice(1)] },
  };
}

/** Builds a set in which stimulus `index` has `setSizes[index]` questions. */
export function createSizedSet(id, sectionId, setSizes, questionFields) {
  const stimuli = setSizes.map((_, index) =>
    createStimulus(`${id}-s${index + 1}`),
  );
  const questions = stimuli
    .flatMap((stimulus, index) => Array(setSizes[index]).fill(stimulus.id))
    .map((stimulusId, index) =>
      createQuestionRecord({
        id: `${id}-${index + 1}`,
        stimulusId,
        type: QUESTION_TYPES_BY_SECTION[sectionId][0],
        ...questionFields,
      }),
    );
  return createQuestionSet({ id, sectionId, stimuli, questions });
}

/** Builds a log of agreed blind solves. `estimates` repeats if the set has more questions. */
export function createBlindSolveLog(set, estimates) {
  return Object.fromEntries(
    set.questions.map((question, index) => {
      const seconds = String(estimates[index % estimates.length]);
      return [
        question.id,
        [
          BLIND_METHOD.parseSolve(set, question, [
            formatKey(question),
            seconds,
            question.type,
          ]),
        ],
      ];
    }),
  );
}
