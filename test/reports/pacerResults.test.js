import { range } from 'es-toolkit';
import {
  listWidestGaps,
  traceSections,
} from '../../src/components/organisms/paceChart/paceTraces';
import {
  MAX_PACER_PAPER_COUNT,
  upsertPaper,
} from '../../src/modules/pacer/records';
import {
  getPaperScore,
  judgePacerSection,
} from '../../src/modules/pacer/results';
import { listPacerTrends } from '../../src/modules/pacer/trend';
import { toChartSection } from '../../src/screens/PacerResult/chartSection';
import {
  describePacerSection,
  describeTrend,
} from '../../src/screens/PacerResult/wording';
import {
  getItemId,
  mergeNewestFirst,
} from '../../src/screens/Progress/historyItems';
import { createVerbalSection } from '../support/pacerFixtures';

const toPapers = sections => sections.map(section => ({ sections: [section] }));

test('a checkpoint is met once its question is finished, and unjudged without an entry', () => {
  const results = judgePacerSection(createVerbalSection([13, 24]));
  expect(results.map(result => result.isMet)).toEqual([
    true,
    false,
    null,
    null,
  ]);
});

test.each([
  [
    [],
    null,
    'Enter your question at each checkpoint to see how your pace held.',
  ],
  [
    [14, 25],
    0,
    'You were on time or ahead at every checkpoint that you entered. You left no blanks.',
  ],
  [[12], null, 'Your entries put you one question behind at most.'],
  [
    [10, 23, 37],
    null,
    'You were 3 questions behind with 16:00 left, and had caught up by 6:00.',
  ],
  [
    [13, 21],
    null,
    'You were 4 questions behind with 11:00 left. Next time, guess and flag a long question as soon as you slip.',
  ],
  [[], 3, 'You left 3 blanks. Next time, guess every blank at the sweep.'],
])('entries %j with %s blanks read "%s"', (numbers, blankCount, expected) => {
  const section = createVerbalSection(numbers, { blankCount });
  expect(describePacerSection(section)[1]).toBe(expected);
});

describe('the curve', () => {
  const traces = traceSections([toChartSection(createVerbalSection([13, 21]))]);

  test('turns four questions behind into their ideal time', () => {
    expect(listWidestGaps(traces)).toMatchObject([
      { side: 'behind', seconds: 100 },
    ]);
  });

  test('does not read the questions after the last entry as unreached', () => {
    expect(traces[0].reachedPosition).toBe(44);
  });
});

describe('the trend', () => {
  const [first, second, third] = [5, 2, 0].map(blankCount =>
    createVerbalSection([], { blankCount }),
  );

  test('has only the measures that were entered', () => {
    const trends = listPacerTrends(toPapers([first, second, third]), third);
    expect(trends.map(describeTrend)).toEqual([
      'You left 0 blanks, against 5 and 2 before.',
    ]);
  });

  test('leaves out later papers', () => {
    const [trend] = listPacerTrends(toPapers([first, second, third]), second);
    expect(trend.values).toEqual([5, 2]);
  });

  test.each([{ sectionId: 'QR' }, { durationSeconds: 1650 }])(
    'leaves out a paper with %j',
    fields => {
      const papers = toPapers([{ ...first, ...fields }, second]);
      expect(listPacerTrends(papers, second)).toEqual([]);
    },
  );
});

test('a whole test’s total leaves out SJ', () => {
  const sections = ['VR', 'QR', 'SJ'].map(sectionId => ({
    sectionId,
    score: { marks: 20, marksAvailable: 40 },
  }));
  expect(getPaperScore({ sections })).toEqual({
    marks: 40,
    marksAvailable: 80,
  });
});

test('a paper beyond the limit replaces the oldest', () => {
  const papers = range(MAX_PACER_PAPER_COUNT + 1).map(id => ({ id }));
  expect(papers.reduce(upsertPaper, [])).toEqual(papers.slice(1));
});

test('the history lists papers among sessions by date', () => {
  const entries = ['2', '4'].map(id => ({ sessionId: id, endedAt: id }));
  const papers = ['1', '3', '5'].map(id => ({ id, startedAt: id }));
  expect(mergeNewestFirst(entries, papers).map(getItemId).join('')).toBe(
    '54321',
  );
});
