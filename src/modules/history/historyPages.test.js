import fc from 'fast-check';
import {
  completeDrill,
  repeatAttempt,
} from '../../../test/support/sessionFixtures';
import { buildHistoryEntry } from './historyEntry';
import { extendHistory, paginateHistory } from './historyPages';
import { EMPTY_SUMMARY, summariseHistory } from './progressSummary';

const DRILL_ENTRIES = ['correct', 'wrong', 'blank'].map(outcome =>
  buildHistoryEntry(completeDrill('pack', repeatAttempt(10, { outcome }))),
);

function createEntries(sequenceNumbers) {
  return sequenceNumbers.map(sequenceNumber => ({
    ...DRILL_ENTRIES[sequenceNumber % DRILL_ENTRIES.length],
    sequenceNumber,
  }));
}

test.each([
  [[], 0, []],
  [[0, 19, 20], 0, [[0, 19], [20]]],
  [[3, 45], 0, [[3], [], [45]]],
  [[45, 60], 2, [[45], [60]]],
])(
  'the sessions %j, from page %d, fill the pages %j',
  (sequenceNumbers, firstPageIndex, expected) => {
    const { pages } = paginateHistory(
      createEntries(sequenceNumbers),
      firstPageIndex,
      EMPTY_SUMMARY,
    );
    expect(
      pages.map(page => page.entries.map(entry => entry.sequenceNumber)),
    ).toEqual(expected);
  },
);

test('whichever sessions remain, the last page alone gives the summary of them all', () => {
  const sequenceNumbersArbitrary = fc
    .uniqueArray(fc.nat(99), { minLength: 1 })
    .map(numbers => numbers.sort((a, b) => a - b));
  fc.assert(
    fc.property(sequenceNumbersArbitrary, sequenceNumbers => {
      const entries = createEntries(sequenceNumbers);
      const { pages, summary } = paginateHistory(entries, 0, EMPTY_SUMMARY);
      const lastPage = pages.at(-1);
      expect(summary).toEqual(summariseHistory(entries));
      expect(
        summariseHistory(lastPage.entries, lastPage.openingSummary),
      ).toEqual(summary);
    }),
    { seed: 20270301, numRuns: 50 },
  );
});

test.each([5, 20, 45])(
  'extending a history with session %d equals paginating all of it',
  sequenceNumber => {
    const entries = createEntries([0, 4, sequenceNumber]);
    const { pages, summary } = paginateHistory(
      entries.slice(0, -1),
      0,
      EMPTY_SUMMARY,
    );
    expect(extendHistory(pages[0], 0, summary, entries.at(-1))).toEqual(
      paginateHistory(entries, 0, EMPTY_SUMMARY),
    );
  },
);
