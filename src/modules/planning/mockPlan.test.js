import { CATALOGUE } from '../../content';
import { getQuestionIds } from '../exam/selectors';
import { EMPTY_QUESTION_LOG } from '../history/questionLog';
import { listSeenPaperIds, planMock } from './mockPlan';

const { mocks } = CATALOGUE;
const findPaper = paperId => mocks.find(mock => mock.id === paperId);

describe('planMock', () => {
  test.each([
    ['sprint', [], 'sprint-1'],
    ['sprint', ['sprint-1', 'sprint-3'], 'sprint-2'],
    ['sprint', ['sprint-3', 'sprint-1', 'sprint-4', 'sprint-2'], 'sprint-3'],
    ['full', ['sprint-1'], 'full-1'],
    ['full', ['sprint-1', 'full-2', 'full-3', 'full-1'], 'full-2'],
  ])('a %s mock after %j takes %s', (kind, startedPaperIds, expected) => {
    expect(planMock(kind, mocks, startedPaperIds, 1)).toMatchObject({
      type: kind,
      templateOrPackId: expected,
    });
  });

  test('keeps the questions in paper order', () => {
    expect(getQuestionIds(planMock('full', mocks, [], 1))).toEqual(
      getQuestionIds(findPaper('full-1')),
    );
  });

  test.each([
    ['full', 1, [22, 37, 26, 26]],
    ['full', 1.25, [27.5, 46.25, 32.5, 32.5]],
    ['full', 1.5, [33, 55.5, 39, 39]],
    ['sprint', 1, [6, 10, 7, 7]],
    ['sprint', 1.25, [7.5, 12.5, 8.75, 8.75]],
  ])(
    'a %s mock at ×%d has sections of %j minutes',
    (kind, timeMultiplier, expected) => {
      const { sections } = planMock(kind, mocks, [], timeMultiplier);
      expect(sections.map(section => section.durationSeconds / 60)).toEqual(
        expected,
      );
    },
  );

  test('stores the time multiplier, so that the session keeps it', () => {
    expect(planMock('sprint', mocks, [], 1.25).timeMultiplier).toBe(1.25);
  });
});

describe('listSeenPaperIds', () => {
  const createLog = seenIds => ({
    ...EMPTY_QUESTION_LOG,
    seenIds: new Set(seenIds),
  });

  test('ignores the questions of packs', () => {
    expect(
      listSeenPaperIds(mocks, createLog(CATALOGUE.packs[0].questionIds)),
    ).toEqual([]);
  });

  test('lists the least recently seen paper first', () => {
    const paperIds = ['sprint-3', 'full-2', 'sprint-1'];
    const log = createLog(paperIds.map(findPaper).flatMap(getQuestionIds));
    expect(listSeenPaperIds(mocks, log)).toEqual(paperIds);
  });

  test('includes a paper of which only the first section was seen', () => {
    const log = createLog(findPaper('full-1').sections[0].questionIds);
    expect(listSeenPaperIds(mocks, log)).toEqual(['full-1']);
  });
});
