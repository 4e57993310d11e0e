/** @jest-environment ./test/support/timeZoneEnvironment.js */
/* global setTimeZone */
import {
  createPack,
  createQuestions,
} from '../../../test/support/questionFixtures';
import {
  abandonSession,
  applySteps,
  completeMock,
  goToNext,
  repeatAttempt,
  START_MS,
  startMock,
} from '../../../test/support/sessionFixtures';
import { DAY_MS } from '../../utils/time';
import {
  countUnseen,
  EMPTY_SEEN_LOG,
  getSeenIds,
  logSeenQuestions,
} from './seenLog';

const earlierMock = completeMock({ DM: repeatAttempt(2, { seconds: 0 }) });
const laterMock = completeMock(
  { DM: [{ seconds: 0 }] },
  { startMs: START_MS + DAY_MS },
);
const logSessions = records =>
  Object.fromEntries(logSeenQuestions(EMPTY_SEEN_LOG, records));

describe('logSeenQuestions', () => {
  test('adds the displayed questions of an abandoned mock', () => {
    const state = applySteps(
      startMock([
        { questions: createQuestions('dm', 3), durationSeconds: 120 },
      ]),
      [goToNext(), abandonSession()],
    );
    expect(Object.keys(logSessions([state]))).toEqual(['dm-1', 'dm-2']);
  });

  test.each([
    ['in order', [earlierMock, laterMock]],
    ['in reverse', [laterMock, earlierMock]],
    ['twice', [earlierMock, laterMock, earlierMock, laterMock]],
  ])(
    'keeps the latest sight of each question when sessions are logged %s',
    (_, records) => {
      expect(logSessions(records)).toEqual({
        'dm-1': START_MS + DAY_MS,
        'dm-2': START_MS,
      });
    },
  );

  test('does not mutate the previous log', () => {
    const log = new Map();
    logSeenQuestions(log, [earlierMock]);
    expect(log.size).toBe(0);
  });
});

describe.each(['Europe/London', 'Pacific/Auckland'])(
  'in %s, across a clock change',
  timeZone => {
    // 120 days after 1 March is 29 June.
    test.each([
      ['00:00', '2027-06-28', true],
      ['23:59', '2027-06-28', true],
      ['00:00', '2027-06-29', false],
      ['23:59', '2027-06-29', false],
    ])(
      'a question seen on 1 March at %s is seen on %s: %s',
      (time, today, expected) => {
        setTimeZone(timeZone);
        const log = new Map([['dm-1', Date.parse(`2027-03-01T${time}`)]]);
        expect(getSeenIds(log, today).has('dm-1')).toBe(expected);
      },
    );
  },
);

test('countUnseen counts across packs and ignores other questions', () => {
  const seenIds = new Set(['vr-taster-1', 'vr-themed-5', 'sj-taster-1']);
  expect(
    countUnseen([createPack('vr-taster'), createPack('vr-themed')], seenIds),
  ).toBe(11 + 19);
});
