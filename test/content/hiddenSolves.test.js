import {
  checkHiddenCoverage,
  checkHiddenScores,
  measureHiddenScore,
} from '../../scripts/content/checks/hiddenSolves';
import { hashStemAndOptions } from '../../scripts/content/hashes';
import { createSizedSet } from './fixtures';

function createLog(set, getAnswer) {
  return Object.fromEntries(
    set.questions.map((question, index) => [
      question.id,
      { hash: hashStemAndOptions(question), answer: getAnswer(index) },
    ]),
  );
}

describe('checkHiddenScores', () => {
  /** The key of each of the 100 four-option questions is B. */
  function checkRightCount(rightCount, type) {
    const set = createSizedSet('sample', 'DM', [100], { type });
    return checkHiddenScores(
      [set],
      createLog(set, index => (index < rightCount ? 'B' : 'A')),
    );
  }

  test('passes exactly 15 points over chance', () => {
    expect(checkRightCount(40, 'puzzle')).toEqual([]);
  });

  test('reports 16 points over chance', () => {
    expect(checkRightCount(41, 'puzzle')).toEqual([
      'DM: hidden-stimulus score is 41.0% on 100 questions, chance 25.0%, expected at most chance + 15 points',
    ]);
  });

  test('exempts strongest-argument questions', () => {
    expect(checkRightCount(100, 'argument')).toEqual([]);
  });
});

test('the 32 possible answers to five statements score exactly chance', () => {
  const set = createSizedSet('sample', 'DM', [32], { kind: 'yesno' });
  const log = createLog(set, index =>
    index
      .toString(2)
      .padStart(5, '0')
      .replace(/./g, digit => 'NY'[digit]),
  );
  const { percent, chancePercent } = measureHiddenScore(set.questions, log);
  expect(percent).toBeCloseTo(chancePercent);
});

describe('checkHiddenCoverage', () => {
  const set = createSizedSet('sample', 'VR', [1]);
  const log = createLog(set, () => 'A');
  const expectedErrors = [
    'sample-1: current wording has no hidden-stimulus solve',
  ];

  test('passes a solved question', () => {
    expect(checkHiddenCoverage([set], log)).toEqual([]);
  });

  test('passes an unsolved SJ question', () => {
    expect(checkHiddenCoverage([{ ...set, sectionId: 'SJ' }], {})).toEqual([]);
  });

  test('reports an unsolved question', () => {
    expect(checkHiddenCoverage([set], {})).toEqual(expectedErrors);
  });

  test('reports an edit to the stem after the solve', () => {
    expect(
      checkHiddenCoverage(
        [createSizedSet('sample', 'VR', [1], { stem: 'New?' })],
        log,
      ),
    ).toEqual(expectedErrors);
  });
});
