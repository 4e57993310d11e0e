import { createQuestions } from '../../../test/support/questionFixtures';
import {
  applySteps,
  endSection,
  endSessionNow,
  goToNext,
  selectAnswer,
  selectOption,
  sendTriage,
  setVisibility,
  startDrill,
  startMock,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import {
  getQuestionNumber,
  getResponseStatus,
  getSectionResponses,
  getSeenResponses,
} from './selectors';

function playMock(steps) {
  const state = startMock([
    {
      questions: createQuestions('dm', 2, { kind: 'yesno' }),
      durationSeconds: 600,
    },
    {
      questions: createQuestions('qr', 2, { sectionId: 'QR' }),
      durationSeconds: 600,
    },
  ]);
  return applySteps(state, steps);
}

test.each([
  ['never displayed', 'unseen', []],
  ['displayed and blank', 'incomplete', [goToNext()]],
  ['partly filled', 'incomplete', [goToNext(), selectOption(0, 1)]],
  ['fully filled', 'answered', [goToNext(), selectAnswer('wrong')]],
])('a question that is %s has the status %s', (_, expected, steps) => {
  expect(getResponseStatus(playMock(steps).responses[1])).toBe(expected);
});

test('getQuestionNumber counts from 1 in each section', () => {
  const { session } = playMock([endSection(0)]);
  expect([2, 3].map(index => getQuestionNumber(session, index))).toEqual([
    1, 2,
  ]);
});

test('getSectionResponses returns only the current section', () => {
  const responses = getSectionResponses(playMock([endSection(0)]));
  expect(responses.map(response => response.questionId)).toEqual([
    'qr-1',
    'qr-2',
  ]);
});

describe('getSeenResponses', () => {
  const getSeenIds = state =>
    getSeenResponses(state).map(response => response.questionId);

  test.each([
    ['an open section has seen only what it displayed', [], ['dm-1']],
    ['ending the session adds nothing', [endSessionNow()], ['dm-1']],
    [
      'a section that expires is all seen',
      [waitSeconds(600)],
      ['dm-1', 'dm-2'],
    ],
    [
      'a section that expires while away is all seen',
      [setVisibility('hidden'), waitSeconds(600)],
      ['dm-1', 'dm-2'],
    ],
    [
      'a section that is ended is all seen',
      [endSection(0)],
      ['dm-1', 'dm-2', 'qr-1'],
    ],
  ])('in a mock, %s', (_, steps, expected) => {
    expect(getSeenIds(playMock(steps))).toEqual(expected);
  });

  test('a drill whose clock runs out has seen only what it displayed', () => {
    const state = applySteps(startDrill('triage', createQuestions('dm', 5)), [
      sendTriage('skip'),
      waitSeconds(300),
    ]);
    expect(getSeenIds(state)).toEqual(['dm-1', 'dm-2']);
  });
});
