import { range } from 'es-toolkit';
import {
  completeDrill,
  completeMock,
} from '../../../test/support/sessionFixtures';
import { gradeSession } from '../exam/grading';
import { countGuesses, splitIntoQuarters } from './metrics';

test('countGuesses counts a guess as planned only after a flag or a skip', () => {
  const state = completeMock({
    DM: [
      { seconds: 3, firstAction: 'flag' },
      { seconds: 3, firstAction: 'skip' },
      { seconds: 3, firstAction: 'answer' },
      { seconds: 40, firstAction: 'flag' },
      { seconds: 3, firstAction: 'flag', outcome: 'blank' },
    ],
  });
  expect(countGuesses(gradeSession(state))).toEqual({
    planned: 2,
    workedLate: 0,
    unplanned: 1,
  });
});

describe('splitIntoQuarters', () => {
  const splitMock = count => splitIntoQuarters({ type: 'full' }, range(count));

  test.each([4, 5, 10, 47, 184])('keeps %d results in order', count => {
    expect(splitMock(count).flat()).toEqual(range(count));
  });

  test.each([
    [3, []],
    [4, [1, 1, 1, 1]],
    [10, [3, 2, 3, 2]],
    [47, [12, 12, 11, 12]],
    [184, [46, 46, 46, 46]],
  ])('splits %d results into %j', (count, expectedSizes) => {
    expect(splitMock(count).map(quarter => quarter.length)).toEqual(
      expectedSizes,
    );
  });

  test('in a drill, keeps a skipped question but not the one that the clock cut off', () => {
    const state = completeDrill('stamina', [
      {},
      { outcome: 'blank' },
      {},
      {},
      { seconds: 600 },
      {},
    ]);
    const quarters = splitIntoQuarters(state.session, gradeSession(state));
    expect(quarters.flat().map(result => result.number)).toEqual([1, 2, 3, 4]);
  });
});
