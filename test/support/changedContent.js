import { bundledContent } from '../../src/content';
import { QUESTION_TYPES_BY_SECTION } from '../../src/content/questionTypes';

function changeKey(question) {
  const { kind, options, correct } = question;
  const valueCount = kind === 'yesno' ? 2 : options.length;
  return {
    ...question,
    correct:
      kind === 'rating'
        ? options[(options.indexOf(correct) + 2) % valueCount]
        : correct.map(value => (value + 1) % valueCount),
  };
}

function changeType(question) {
  const types = QUESTION_TYPES_BY_SECTION[question.sectionId];
  return { ...question, type: types.find(type => type !== question.type) };
}

/** What a later bank can do to a question, as `[name, changeQuestion]` pairs. */
export const BANK_CHANGES = [
  ['retired', question => ({ ...question, availability: 'retired' })],
  ['re-keyed', changeKey],
  [
    're-targeted',
    question => ({
      ...question,
      targetSeconds: 10 * question.targetSeconds,
      workSeconds: 10 * question.workSeconds,
    }),
  ],
  ['re-typed', changeType],
  ['lost', () => []],
];

/** Creates the bundled content with `changeQuestion` applied to each question that `isChanged` selects. */
export function createChangedContent(changeQuestion, isChanged = () => true) {
  return {
    ...bundledContent,
    async loadQuestions(questionIds) {
      const questions = await bundledContent.loadQuestions(questionIds);
      return questions.flatMap(question =>
        isChanged(question) ? changeQuestion(question) : question,
      );
    },
  };
}
