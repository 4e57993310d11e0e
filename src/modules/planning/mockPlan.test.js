import {
  createPaper,
  listQuestionIds,
} from '../../../test/support/questionFixtures';
import { createPracticeContext } from '../../../test/support/sessionFixtures';
import { CATALOGUE } from '../../content';
import { getQuestionIds } from '../exam/selectors';
import { measurePlan, planMock } from './mockPlan';

const listPaperIds = (...paperIds) =>
  paperIds.flatMap(paperId => getQuestionIds(createPaper(paperId)));
const planRequest = (request, inputs) =>
  planMock({ type: 'mock', ...request }, createPracticeContext(inputs));

describe('the paper', () => {
  test.each([
    ['is the first, while all are unseen', 'sprint-1', []],
    ['is an unseen one', 'sprint-2', listPaperIds('sprint-1', 'sprint-3')],
    [
      'is the one with the most unseen questions, however recent',
      'sprint-3',
      [
        ...listPaperIds('sprint-1'),
        'sprint-2-vr-1',
        'sprint-2-vr-2',
        'sprint-3-vr-1',
      ],
    ],
    [
      'is the one sat longest ago, once all are seen',
      'sprint-3',
      listPaperIds('sprint-3', 'sprint-1', 'sprint-2'),
    ],
  ])('%s', (_, expected, seenIds) => {
    expect(planRequest({ kind: 'sprint' }, { seenIds }).templateOrPackId).toBe(
      expected,
    );
  });

  test('of a section request has that section alone', () => {
    expect(planRequest({ kind: 'section', sectionId: 'QR' })).toMatchObject({
      type: 'section',
      templateOrPackId: 'section-2',
      sections: [{ sectionId: 'QR' }],
    });
  });

  test('of a locked request is the one that Premium would open', () => {
    const inputs = { isPremium: false, seenIds: listPaperIds('full-1') };
    expect(planRequest({ kind: 'full' }, inputs).templateOrPackId).toBe(
      'full-2',
    );
  });

  test('keeps its questions in order', () => {
    expect(getQuestionIds(planRequest({ kind: 'full' }))).toEqual(
      listPaperIds('full-1'),
    );
  });
});

test.each([
  ['full', 1, [22, 37, 26, 26]],
  ['full', 1.25, [27.5, 46.25, 32.5, 32.5]],
  ['full', 1.5, [33, 55.5, 39, 39]],
  ['sprint', 1, [6, 10, 7, 7]],
  ['sprint', 1.25, [7.5, 12.5, 8.75, 8.75]],
])(
  'a bundled %s mock at ×%d has sections of %j minutes',
  (kind, timeMultiplier, minutes) => {
    expect(
      planRequest(
        { kind },
        { catalogue: CATALOGUE, settings: { timeMultiplier } },
      ),
    ).toMatchObject({
      timeMultiplier,
      sections: minutes.map(minuteCount => ({
        durationSeconds: minuteCount * 60,
      })),
    });
  },
);

test('measurePlan gives the true count of unseen questions', () => {
  const context = createPracticeContext({
    seenIds: [...listPaperIds('full-1'), ...listQuestionIds('full-2-vr', 1, 3)],
  });
  expect(
    measurePlan(planMock({ type: 'mock', kind: 'full' }, context), context),
  ).toMatchObject({ questionCount: 16, unseenCount: 13, durationSeconds: 960 });
});
