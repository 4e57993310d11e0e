import {
  createPacerPaper,
  WHOLE_TEST,
} from '../../../../test/support/pacerFixtures';
import { createQuestions } from '../../../../test/support/questionFixtures';
import {
  abandonSession,
  applySteps,
  createPracticeContext,
  selectAnswer,
  sendTriage,
  startDrill,
  startMock,
} from '../../../../test/support/sessionFixtures';
import { hasPractised } from './today';

const questions = createQuestions('vr-taster', 4);
const drill = startDrill('pack', questions);
const freeSprint = startMock([{ questions, durationSeconds: 60 }], {
  isFreeSprint: true,
});
const abandonAfter = (state, steps) => ({
  records: [applySteps(state, [...steps, abandonSession()])],
});

test.each([
  [
    'a set-aside free sprint with an answer',
    true,
    abandonAfter(freeSprint, [selectAnswer('correct')]),
  ],
  [
    'an abandoned drill with an answer',
    true,
    abandonAfter(drill, [selectAnswer('correct'), sendTriage('answer')]),
  ],
  ['an abandoned drill with no answer', false, abandonAfter(drill, [])],
  ['a trainer round', true, { trainerDays: [{ date: '2027-03-01' }] }],
  ['a pacer paper', true, { pacerPapers: [createPacerPaper(WHOLE_TEST)] }],
])(
  'after only %s, hasPractised is %s',
  (_, expected, { records, ...logFields }) => {
    const context = createPracticeContext({ records });
    const log = {
      practiceDays: context.summary.practiceDays,
      redoDays: [],
      trainerDays: [],
      pacerPapers: [],
      ...logFields,
    };
    expect(hasPractised(context, log)).toBe(expected);
  },
);
