import * as v from 'valibot';
import { createQuestions } from '../../../test/support/questionFixtures';
import {
  abandonSession,
  applySteps,
  completeDrill,
  completeMock,
  endSection,
  repeatAttempt,
  START_MS,
  startMock,
} from '../../../test/support/sessionFixtures';
import { reopenSession } from '../exam/lifecycle';
import { getReadiness } from '../skills/readiness';
import { INITIAL_SKILLS } from '../skills/skills';
import { buildHistoryEntry } from './historyEntry';
import { progressSummarySchema, summariseHistory } from './progressSummary';

/** The mock has 30 questions in each section, so it has full weight in every accuracy skill. */
function createMockEntry(attempt, options) {
  const attempts = repeatAttempt(30, attempt);
  return buildHistoryEntry(
    completeMock(
      { VR: attempts, DM: attempts, QR: attempts, SJ: attempts },
      options,
    ),
  );
}

const abandonedState = applySteps(
  startMock([{ questions: createQuestions('dm', 4), durationSeconds: 600 }], {
    id: 'free-sprint',
    isFreeSprint: true,
  }),
  [abandonSession()],
);

const correctMock = createMockEntry({ outcome: 'correct' });
const wrongMock = createMockEntry({ outcome: 'wrong' });
const repeatedMock = createMockEntry({ isRepeat: true });
const drill = buildHistoryEntry(completeDrill('pack', repeatAttempt(10)));
const abandonedSprint = buildHistoryEntry(abandonedState);
const reopenedSprint = buildHistoryEntry(
  applySteps(reopenSession(abandonedState, 1, START_MS), [endSection(0)]),
);

describe('skills', () => {
  test.each([
    ['correct, then wrong', 45.5, [correctMock, wrongMock]],
    ['wrong, then correct', 54.5, [wrongMock, correctMock]],
  ])('are folded in order: %s gives %d', (_, value, entries) => {
    expect(summariseHistory(entries).skills['QR.accuracy']).toMatchObject({
      value,
      evidenceCount: 60,
    });
  });

  test.each([
    ['an abandoned sprint', abandonedSprint],
    ['a reopened sprint', reopenedSprint],
    ['a repeated paper', repeatedMock],
  ])('are unchanged by %s', (_, entry) => {
    expect(summariseHistory([entry]).skills).toEqual(INITIAL_SKILLS);
  });
});

describe('readiness', () => {
  test.each([
    ['a completed mock', true, [correctMock]],
    ['a mock and then a drill', true, [correctMock, drill]],
    ['a full mock', true, [createMockEntry({}, { type: 'full' })]],
    ['a drill', false, [drill]],
    [
      'a section paper',
      false,
      [buildHistoryEntry(completeMock({ QR: [{}] }, { type: 'section' }))],
    ],
    [
      'a mock that was ended early',
      false,
      [{ ...correctMock, wasEndedEarly: true }],
    ],
    ['an abandoned sprint', false, [abandonedSprint]],
    ['a reopened sprint', false, [reopenedSprint]],
  ])('after %s, hasReadinessMock is %s', (_, expected, entries) => {
    expect(summariseHistory(entries).hasReadinessMock).toBe(expected);
  });

  test.each([
    ['one perfect paper', 'close', [correctMock]],
    [
      'one perfect paper and five repeats',
      'close',
      [correctMock, ...Array(5).fill(repeatedMock)],
    ],
    ['two perfect papers', 'ready', [correctMock, correctMock]],
  ])('%s is %s', (_, expected, entries) => {
    expect(getReadiness(summariseHistory(entries)).band).toBe(expected);
  });

  test('the trend starts from the value three counted sessions ago', () => {
    const { readinessValues } = summariseHistory([
      correctMock,
      correctMock,
      repeatedMock,
      wrongMock,
      abandonedSprint,
      correctMock,
    ]);
    expect(readinessValues).toEqual(
      [65, 75.5, 52.85, 66.995].map(value => expect.closeTo(value, 10)),
    );
  });
});

test('completedSessionCount excludes abandoned sessions', () => {
  expect(
    summariseHistory([correctMock, abandonedSprint, drill])
      .completedSessionCount,
  ).toBe(2);
});

describe('latestMock', () => {
  test('ignores later drills and abandoned mocks', () => {
    expect(
      summariseHistory([correctMock, wrongMock, drill, abandonedSprint])
        .latestMock,
    ).toBe(wrongMock);
  });

  test('can be a reopened sprint', () => {
    expect(summariseHistory([reopenedSprint]).latestMock).toBe(reopenedSprint);
  });
});

test.each([
  [
    'an abandoned free sprint and a drill',
    'free-sprint',
    [abandonedSprint, drill],
  ],
  ['a completed free sprint', null, [reopenedSprint]],
  [
    'an abandoned premium sprint',
    null,
    [{ ...abandonedSprint, isFreeSprint: false }],
  ],
])('after %s, abandonedFreeSprintId is %s', (_, expected, entries) => {
  expect(summariseHistory(entries).abandonedFreeSprintId).toBe(expected);
});

describe('dailyDrillDates', () => {
  const listDates = days =>
    summariseHistory(
      days.map(day => ({
        ...drill,
        completesDailyDrill: true,
        endedOn: `2027-03-0${day}`,
      })),
    ).dailyDrillDates;

  test('holds a date once', () => {
    expect(listDates([2, 1, 2])).toEqual(['2027-03-02', '2027-03-01']);
  });

  test('holds the last seven dates', () => {
    expect(listDates([1, 2, 3, 4, 5, 6, 7, 8])).toEqual(
      listDates([2, 3, 4, 5, 6, 7, 8]),
    );
  });
});

describe('isGuessDrillIneffective', () => {
  const solved = buildHistoryEntry(
    completeDrill('guess', repeatAttempt(10, { seconds: 30 })),
  );
  const guessed = buildHistoryEntry(completeDrill('pack', [{ seconds: 3 }]));

  test.each([
    ['a guess drill that needed no guess', true, [solved]],
    ['that, and a drill without a guess', true, [solved, drill]],
    ['that, and a guess in any session', false, [solved, guessed]],
    [
      'a guess drill that was ended before any guess',
      false,
      [{ ...solved, wasEndedEarly: true }],
    ],
    ['another drill without a guess', false, [drill]],
  ])('after %s, is %s', (_, expected, entries) => {
    expect(summariseHistory(entries).isGuessDrillIneffective).toBe(expected);
  });
});

test('a summary is unchanged by serialisation and validation', () => {
  const summary = summariseHistory([correctMock, drill, abandonedSprint]);
  expect(
    v.parse(progressSummarySchema, JSON.parse(JSON.stringify(summary))),
  ).toEqual(summary);
});
