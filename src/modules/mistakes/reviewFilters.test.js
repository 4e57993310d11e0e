import { sumBy } from 'es-toolkit';
import {
  completeMock,
  createOutcome,
} from '../../../test/support/sessionFixtures';
import { LOSS_CAUSES } from '../exam/grading';
import { getMarksLost } from '../reports/score';
import { filterResults, findOpeningIndex } from './reviewFilters';

const SAVED_IDS = new Set(['dm-1']);
const { results, report } = createOutcome(
  completeMock({
    DM: [
      {},
      { seconds: 100 },
      { outcome: 'wrong' },
      { outcome: 'wrong', seconds: 3, firstAction: 'flag' },
      { seconds: 3 },
      { kind: 'yesno', outcome: 'blank' },
    ],
  }),
);

test.each([
  ['all', [1, 2, 3, 4, 5, 6]],
  ['lost', [3, 4, 6]],
  ['flagged', [4]],
  ['guessed', [4, 5]],
  ['slow', [2]],
  ['saved', [1]],
])('the filter "%s" selects the questions %j', (filter, expected) => {
  expect(
    filterResults(results, filter, SAVED_IDS).map(result => result.number),
  ).toEqual(expected);
});

test.each(LOSS_CAUSES)(
  'the marks lost under the filter "%s" are the report’s',
  cause => {
    expect(
      sumBy(
        filterResults(results, cause, SAVED_IDS),
        result => result.marksAvailable - result.marks,
      ),
    ).toBe(getMarksLost(report, cause));
  },
);

test('a question that a drill never reached is not selected', () => {
  expect(
    filterResults([{ ...results[5], isSeen: false }], 'lost', SAVED_IDS),
  ).toEqual([]);
});

test.each([
  ['the first lost mark', results, undefined, 2],
  ['the requested question', results, 0, 0],
  ['the first question of a perfect paper', results.slice(0, 2), undefined, 0],
])('the review opens on %s', (_, reviewedResults, orderInSession, expected) => {
  expect(findOpeningIndex(reviewedResults, orderInSession)).toBe(expected);
});
