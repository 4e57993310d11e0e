import { createQuestions } from '../../../test/support/questionFixtures';
import {
  applySteps,
  endSection,
  goToNext,
  selectAnswer,
  selectOption,
  startMock,
} from '../../../test/support/sessionFixtures';
import {
  arrangeQuestions,
  hasKeyChanged,
  withdrawMissingQuestions,
} from './bankChanges';
import { gradeSession } from './grading';

const VR_QUESTIONS = createQuestions('vr', 2, { sectionId: 'VR' });
const DM_QUESTIONS = createQuestions('dm', 2);
const QUESTIONS = [...VR_QUESTIONS, ...DM_QUESTIONS];

/** VR has closed and DM is open. In each, the first answer is right and the second is blank. */
const running = applySteps(
  startMock([
    { questions: VR_QUESTIONS, durationSeconds: 600 },
    { questions: DM_QUESTIONS, durationSeconds: 600 },
  ]),
  [selectAnswer('correct'), endSection(0), selectAnswer('correct')],
);

function reloadSession(bankQuestions) {
  const questions = arrangeQuestions(running.session, bankQuestions);
  return withdrawMissingQuestions({ ...running, questions });
}

const removeQuestion = questionId =>
  QUESTIONS.filter(({ id }) => id !== questionId);

function finishAndMark(state) {
  return Object.fromEntries(
    gradeSession(applySteps(state, [endSection(1)])).map(result => [
      result.response.questionId,
      result.marks,
    ]),
  );
}

describe('arrangeQuestions', () => {
  test('restores the order of the session', () => {
    expect(arrangeQuestions(running.session, [...QUESTIONS].reverse())).toEqual(
      QUESTIONS,
    );
  });

  test('puts a placeholder at the index of a missing question', () => {
    expect(
      arrangeQuestions(running.session, removeQuestion('dm-1'))[2],
    ).toMatchObject({
      id: 'dm-1',
      sectionId: 'DM',
      availability: 'missing',
    });
  });
});

describe('a session in progress', () => {
  const ORIGINAL_MARKS = { 'vr-1': 1, 'vr-2': 0, 'dm-1': 1, 'dm-2': 0 };

  test.each([
    ['an answered question is gone', removeQuestion('dm-1')],
    ['a blank question of a closed section is gone', removeQuestion('vr-2')],
    [
      'every key has changed',
      QUESTIONS.map(question => ({ ...question, correct: [3] })),
    ],
  ])('keeps its marks when %s', (_, bankQuestions) => {
    expect(finishAndMark(reloadSession(bankQuestions))).toEqual(ORIGINAL_MARKS);
  });

  test('does not mark a question that went before it could be answered', () => {
    expect(finishAndMark(reloadSession(removeQuestion('dm-2')))).toEqual({
      'vr-1': 1,
      'vr-2': 0,
      'dm-1': 1,
    });
  });

  test('accepts no answer to a missing question', () => {
    const { responses } = applySteps(reloadSession(removeQuestion('dm-2')), [
      goToNext(),
      selectOption(0, 1),
    ]);
    expect(responses[3].answer).toBeNull();
  });

  test('keeps its targets when the bank changes them', () => {
    const retimed = QUESTIONS.map(question => ({
      ...question,
      targetSeconds: 5,
      workSeconds: 5,
    }));
    const { responses } = applySteps(reloadSession(retimed), [goToNext()]);
    expect(responses.map(response => response.targetSeconds)).toEqual([
      60, 60, 60, 60,
    ]);
  });
});

test.each([
  ['an unchanged key', false, 0, {}],
  ['a changed key', true, 0, { correct: [3] }],
  ['a changed key and a blank answer', false, 1, { correct: [3] }],
  ['a missing question', false, 0, { correct: [], availability: 'missing' }],
])('with %s, hasKeyChanged is %s', (_, expected, index, changes) => {
  expect(
    hasKeyChanged(running.responses[index], {
      ...QUESTIONS[index],
      ...changes,
    }),
  ).toBe(expected);
});
