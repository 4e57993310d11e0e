import { summariseSessions } from '../../../test/support/sessionFixtures';
import {
  completeTypeDrill,
  completeTypeMock,
  createTypeAttempts,
} from '../../../test/support/typeFixtures';
import { buildHistoryEntry } from '../history/historyEntry';
import { summariseHistory } from '../history/progressSummary';
import { assessType } from './typeAssessment';
import { createCreditSample } from './typeFigures';

const completePuzzles = (...parameters) =>
  completeTypeMock(createTypeAttempts('puzzle', ...parameters));
const assessPuzzles = records =>
  assessType(summariseSessions(records).typeRecords, 'puzzle');

test('one session gives plain means', () => {
  expect(
    assessPuzzles([completePuzzles(3, 4, { seconds: 90 })]).figures,
  ).toEqual({
    answerCount: 4,
    accuracy: 0.75,
    seconds: 90,
    targetSeconds: 60,
    timeRatio: 1.5,
    marksPerMinute: 0.5,
  });
});

describe('30 wrong answers, and then 30 right', () => {
  const records = [completePuzzles(0, 30), completePuzzles(30, 30)];

  test('give the earlier ones half the weight', () => {
    expect(assessPuzzles(records).figures.accuracy).toBeCloseTo(30 / 45);
  });

  test('are all counted', () => {
    expect(assessPuzzles(records).figures.answerCount).toBe(60);
  });

  test('have an effective sample size of 45² / 37.5', () => {
    const { tally } = summariseSessions(records).typeRecords.puzzle;
    expect(createCreditSample(tally).count).toBeCloseTo(54);
  });
});

test('after 1,000 drills at 40%, a perfect one closes a fifth of the gap', () => {
  const { typeRecords } = summariseHistory([
    ...Array(1000).fill(buildHistoryEntry(completeTypeDrill('puzzle', 4, 10))),
    buildHistoryEntry(completeTypeDrill('puzzle', 10, 10)),
  ]);
  expect(assessType(typeRecords, 'puzzle').figures.accuracy).toBeCloseTo(
    0.524,
    3,
  );
});

describe('figuresBeforeDrill', () => {
  const mock = completePuzzles(2, 8);
  const drill = completeTypeDrill('puzzle', 10, 10);

  test('are the figures before a type drill', () => {
    expect(assessPuzzles([mock, drill]).figuresBeforeDrill.accuracy).toBe(0.25);
  });

  test('outlast a session of another type', () => {
    const records = [mock, drill, completeTypeDrill('venn', 5, 10)];
    expect(assessPuzzles(records).figuresBeforeDrill.accuracy).toBe(0.25);
  });

  test.each([
    ['a drill of the first answers', [drill]],
    ['a later mock with that type', [mock, drill, mock]],
  ])('are null after %s', (_, records) => {
    expect(assessPuzzles(records).figuresBeforeDrill).toBeNull();
  });
});
