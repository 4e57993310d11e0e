import {
  buildCatalogue,
  buildLoaderSource,
} from '../../scripts/content/catalogue';
import { getSectionMinutes } from '../../scripts/content/sets';
import { getSection } from '../../src/content/sections';
import { getIds } from '../support/questionFixtures';
import { createSizedSet } from './fixtures';

test('a section paper is a mock of one section, with the id of its set', () => {
  const set = createSizedSet('section-2-vr', 'VR', Array(11).fill(4));
  expect(buildCatalogue([set])).toEqual({
    packs: [],
    mocks: [
      {
        id: 'section-2-vr',
        kind: 'section',
        sections: [
          {
            sectionId: 'VR',
            questionIds: getIds(set.questions),
            minutes: 22,
          },
        ],
      },
    ],
  });
});

test('a pack lists its question types and set sizes in file order', () => {
  const set = createSizedSet('qr-mixed', 'QR', [2, 1], { type: 'rate' });
  set.questions[2].type = 'units';
  set.questions.reverse();
  expect(buildCatalogue([set]).packs[0]).toMatchObject({
    questionIds: ['qr-mixed-3', 'qr-mixed-2', 'qr-mixed-1'],
    questionTypes: ['units', 'rate', 'rate'],
    setSizes: [1, 2],
  });
});

test('a full paper that lacks a section is rejected', () => {
  expect(() =>
    buildCatalogue([createSizedSet('full-1-vr', 'VR', [4])]),
  ).toThrow('Paper "full-1" has no set "full-1-dm"');
});

test('a retired set has a loader in RETIRED_SET_LOADERS', () => {
  expect(buildLoaderSource([], [{ id: 'vr-old' }])).toContain(
    "RETIRED_SET_LOADERS: SetLoaders = {\n'vr-old': () => import('../retired/vr-old.json'),",
  );
});

describe('getSectionMinutes is proportional, rounded up to a whole minute', () => {
  test.each([
    ['VR', 12, 6],
    ['DM', 9, 10],
    ['QR', 9, 7],
    ['SJ', 17, 7],
    ['SJ', 69, 26],
  ])(
    '%s with %d questions has %d minutes',
    (sectionId, questionCount, expected) => {
      expect(getSectionMinutes(getSection(sectionId), questionCount)).toBe(
        expected,
      );
    },
  );
});
