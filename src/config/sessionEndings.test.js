import { createQuestions, getIds } from '../../test/support/questionFixtures';
import {
  abandonSession,
  applySteps,
  endSection,
  goToNext,
  sendTriage,
  setVisibility,
  startDrill,
  startMock,
  waitSeconds,
} from '../../test/support/sessionFixtures';
import {
  describeEndingNow,
  describeLeaving,
  describeResumeDeadline,
  describeResumePoint,
  describeUnattendedEnd,
} from './sessionEndings';

const TODAY = '2027-03-01';
const startMs = new Date(`${TODAY}T18:30`).getTime();
const QUESTIONS = createQuestions('dm', 5);
const SECTIONS = ['VR', 'DM'].map(sectionId => ({
  questions: createQuestions(sectionId, 3, { sectionId }),
  durationSeconds: 180,
}));

const playDrill = (drillMode, steps = [], options = {}) =>
  applySteps(startDrill(drillMode, QUESTIONS, { startMs, ...options }), steps);
const playMock = (steps = [], options = {}) =>
  applySteps(startMock(SECTIONS, { startMs, ...options }), steps);

describe('describeResumeDeadline', () => {
  test.each([
    [TODAY, 'Resume by 18:30 tomorrow, or it is abandoned'],
    ['2027-03-02', 'Resume by 18:30 today, or it is abandoned'],
  ])('on %s says "%s"', (today, expected) => {
    expect(describeResumeDeadline(playDrill('pack').session, today)).toContain(
      expected,
    );
  });

  test.each([
    [
      'the free sprint',
      playMock([], { isFreeSprint: true }),
      'or it is set aside',
    ],
    ['a running clock', playMock(), 'Finish by 18:30 tomorrow'],
    ['a timed drill', playDrill('triage'), 'before the clock runs out'],
    [
      'a mock’s last section',
      playMock([endSection(0)]),
      'before the clock runs out',
    ],
    [
      'a drill past its 24th hour',
      playDrill('pack', [waitSeconds(25 * 3600)]),
      'if you leave it is abandoned',
    ],
  ])('is true of %s', (_, { session }, expected) => {
    expect(describeResumeDeadline(session, TODAY)).toContain(expected);
  });
});

describe('describeLeaving', () => {
  test.each([
    ['a pack drill', playDrill('pack'), 'time away comes out of its budget'],
    ['a timed drill', playDrill('stamina'), 'The clock keeps running'],
    ['an open section', playMock(), 'The clock keeps running'],
    ['the instructions', playMock([], { type: 'full' }), 'The clock waits'],
  ])('says what the clock does in %s', (_, { session }, expected) => {
    expect(describeLeaving(session, TODAY, false)[0]).toContain(expected);
  });

  test.each([false, true])(
    'says "saved" only if writes succeed (isWriteFailing: %s)',
    isWriteFailing => {
      const lines = describeLeaving(playMock().session, TODAY, isWriteFailing);

      expect(lines.join(' ').includes('saved')).toBe(!isWriteFailing);
    },
  );
});

test.each([
  ['Paused at question 2 of 5', playDrill('pack', [sendTriage('skip')])],
  [
    'Paused, with 4 parked questions left',
    playDrill('pack', Array(6).fill(sendTriage('skip'))),
  ],
  ['Verbal Reasoning: the clock is running', playMock()],
  [
    'Verbal Reasoning is next. The clock waits for you.',
    playMock([], { type: 'full' }),
  ],
  [
    'Verbal Reasoning ran out of time. Decision Making waits for you.',
    playMock([setVisibility('hidden'), waitSeconds(200)]),
  ],
])('describeResumePoint says "%s"', (expected, { session }) => {
  expect(describeResumePoint(session)).toBe(expected);
});

describe('describeEndingNow', () => {
  test('counts the questions that are marked and left out', () => {
    expect(describeEndingNow(playDrill('pack', [sendTriage('skip')]))).toBe(
      'Ending it marks the 2 questions that you have reached, blanks included. That counts towards your skills. The other 3 are left out.',
    );
  });

  test('says that a mock will not count as finished', () => {
    expect(describeEndingNow(playMock([goToNext()]))).toContain(
      'not be the finished mock that readiness needs',
    );
  });

  test('does not promise that repeats count', () => {
    const state = playDrill('pack', [], { seenIds: getIds(QUESTIONS) });

    expect(describeEndingNow(state)).toContain('Repeats do not count');
  });

  test('marks nothing during the first instructions', () => {
    expect(describeEndingNow(playMock([], { type: 'full' }))).toContain(
      'marks nothing',
    );
  });
});

test('describeUnattendedEnd promises no review if no question was seen', () => {
  const state = playMock([abandonSession()], { type: 'full' });

  expect(describeUnattendedEnd(state)).toContain(
    'You had not seen any of its questions',
  );
});
