import { checkCounts } from '../../scripts/content/checks/counts';
import {
  createQuestionRecord,
  createQuestionSet,
} from '../support/questionFixtures';

const DM_MIX = {
  syllogism: 6,
  interpreting: 6,
  puzzle: 6,
  argument: 4,
  venn: 8,
  probability: 5,
};

function createSet(id, sectionId, countsByType) {
  const questions = Object.entries(countsByType).flatMap(([type, count]) =>
    Array.from({ length: count }, () => createQuestionRecord({ type })),
  );
  return createQuestionSet({ id, sectionId, questions });
}

test.each([
  ['qr-taster', 'QR', { rate: 12 }],
  ['qr-rates', 'QR', { rate: 20 }],
  ['sprint-1-dm', 'DM', { venn: 9 }],
  ['sprint-1-sj', 'SJ', { importance: 17 }],
  ['full-1-vr', 'VR', { 'true-false': 12, inference: 32 }],
  ['full-1-dm', 'DM', DM_MIX],
  ['section-1-dm', 'DM', DM_MIX],
  ['full-1-qr', 'QR', { rate: 36 }],
  ['full-1-sj', 'SJ', { importance: 66, 'most-least': 3 }],
])('passes a valid %s', (id, sectionId, countsByType) => {
  expect(checkCounts(createSet(id, sectionId, countsByType))).toEqual([]);
});

test.each([
  ['qr-taster', 11, 12],
  ['qr-rates', 21, 20],
  ['sprint-2-qr', 10, 9],
  ['full-2-qr', 35, 36],
  ['section-2-qr', 20, 36],
])(
  'reports %s with %d questions in place of %d',
  (id, count, expectedCount) => {
    expect(checkCounts(createSet(id, 'QR', { rate: count }))).toContain(
      `${id}: has ${count} questions, expected ${expectedCount}`,
    );
  },
);

describe('a missing title', () => {
  test('is reported for a pack', () => {
    const set = {
      ...createSet('qr-rates', 'QR', { rate: 20 }),
      title: undefined,
    };
    expect(checkCounts(set)).toEqual(['qr-rates: a pack needs a title']);
  });

  test('passes for a section of a paper', () => {
    const set = {
      ...createSet('sprint-1-qr', 'QR', { rate: 9 }),
      title: undefined,
    };
    expect(checkCounts(set)).toEqual([]);
  });
});

describe('the type mix of a full paper', () => {
  test('reports too many True / False questions', () => {
    expect(
      checkCounts(
        createSet('full-1-vr', 'VR', { 'true-false': 16, inference: 28 }),
      ),
    ).toEqual(['full-1-vr: has 16 "true-false" questions, expected 12']);
  });

  test('applies to a section paper', () => {
    expect(
      checkCounts(createSet('section-1-vr', 'VR', { inference: 44 })),
    ).toEqual(['section-1-vr: has 0 "true-false" questions, expected 12']);
  });

  test('reports too few most/least questions', () => {
    expect(
      checkCounts(createSet('full-1-sj', 'SJ', { importance: 69 })),
    ).toEqual(['full-1-sj: has 0 "most-least" questions, expected 3']);
  });

  test.each(Object.entries(DM_MIX))(
    'reports one missing %s question',
    (type, expectedCount) => {
      const set = createSet('full-1-dm', 'DM', {
        ...DM_MIX,
        [type]: expectedCount - 1,
        other: 1,
      });
      expect(checkCounts(set)).toEqual([
        `full-1-dm: has ${expectedCount - 1} "${type}" questions, expected ${expectedCount}`,
      ]);
    },
  );
});
