import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import {
  assemblePassages,
  mergePassages,
} from '../../scripts/content/drafts/assemble';
import { parseDraft } from '../../scripts/content/drafts/draft';
import { completeDraft } from '../../scripts/content/drafts/draw';
import { getIds } from '../support/questionFixtures';
import { createSizedSet } from './fixtures';

const CHOICE = {
  type: 'detail',
  stem: 'Which way?',
  options: ['North', 'South', 'East', 'West'],
};
const STATEMENT = { type: 'true-false', stem: 'The tide turned.' };

const createDraft = (passageCount, questions) =>
  parseDraft({
    setId: 'vr-sample',
    passages: Array(passageCount).fill({ questions }),
  });

function drawDraft(draft, { seed = 1, usedIds = [] } = {}) {
  const generator = xoroshiro128plus(seed);
  completeDraft(draft, usedIds, limit => uniformInt(generator, 0, limit - 1));
  return draft;
}

const getKeys = draft =>
  draft.passages.flatMap(({ questions }) => questions.map(({ key }) => key));

test('parseDraft rejects a four-option type without options', () => {
  expect(() => createDraft(1, [{ ...STATEMENT, type: 'detail' }])).toThrow(
    'given for every other type',
  );
});

describe('completeDraft', () => {
  test.each([
    ['four options', CHOICE, '000111222333'],
    ["True, False and Can't tell", STATEMENT, '000011112222'],
  ])('balances the keys over %s', (_, question, expected) => {
    expect(
      getKeys(drawDraft(createDraft(12, [question])))
        .sort()
        .join(''),
    ).toBe(expected);
  });

  test('takes the keys from the random source', () => {
    const [first, second] = [1, 2].map(seed =>
      getKeys(drawDraft(createDraft(12, [CHOICE]), { seed })),
    );
    expect(first).not.toEqual(second);
  });

  test('changes nothing in a draft that is already drawn', () => {
    const draft = drawDraft(createDraft(4, [CHOICE, STATEMENT]));
    expect(drawDraft(parseDraft(draft), { seed: 2 })).toEqual(draft);
  });

  test('gives four passages a length in each quarter of the range', () => {
    const { passages } = drawDraft(createDraft(4, [CHOICE]));
    expect(
      passages.map(({ wordCount }) => wordCount - (wordCount % 50)).sort(),
    ).toEqual([200, 250, 300, 350]);
  });

  test.each([
    [['vr-sample-s5', 'vr-sample-20'], 101, 101],
    [['vr-sample-s102', 'vr-sample-108'], 103, 109],
  ])(
    'after the ids %j, numbers the passage %d and the question %d',
    (usedIds, passageNumber, questionNumber) => {
      expect(
        drawDraft(createDraft(1, [CHOICE]), { usedIds }).passages,
      ).toMatchObject([
        { number: passageNumber, questions: [{ number: questionNumber }] },
      ]);
    },
  );
});

describe('assemblePassages', () => {
  const draft = {
    setId: 'vr-sample',
    passages: [
      { number: 101, questions: [{ ...CHOICE, number: 105, key: 2 }] },
    ],
  };

  test('joins the drawn question with its passage, target, explanation and quotations', () => {
    const text =
      '# s101\nIt ran\neast.\n\nThen it dried.\n\n## 105 45\nSee "ran east".\n';
    expect(assemblePassages(draft, text)).toEqual([
      {
        stimulus: {
          id: 'vr-sample-s101',
          blocks: [
            { type: 'paragraph', text: 'It ran east.' },
            { type: 'paragraph', text: 'Then it dried.' },
          ],
        },
        questions: [
          {
            ...CHOICE,
            id: 'vr-sample-105',
            stimulusId: 'vr-sample-s101',
            kind: 'single',
            correct: [2],
            targetSeconds: 45,
            explanation: 'See "ran east".',
            quotes: ['ran east'],
          },
        ],
      },
    ]);
  });

  test.each([
    ['# s102\nText.', 'Heading "s102" names no drawn passage'],
    ['# s101\nText.', 'explains questions [], expected [105]'],
    ['# s101\nText.\n## 105\nReason.', 'Invalid section "## 105"'],
  ])('rejects %j', (text, expected) => {
    expect(() => assemblePassages(draft, text)).toThrow(expected);
  });
});

describe('mergePassages', () => {
  const set = createSizedSet('sample', 'VR', [1, 1]);
  const mergePassage = stimulusId =>
    mergePassages(set, [
      {
        stimulus: { id: stimulusId },
        questions: [{ id: 'sample-101', stimulusId }],
      },
    ]);

  test('appends a new passage', () => {
    expect(getIds(mergePassage('sample-s101').questions)).toEqual([
      'sample-1',
      'sample-2',
      'sample-101',
    ]);
  });

  test('replaces an existing passage at its position', () => {
    expect(getIds(mergePassage('sample-s1').questions)).toEqual([
      'sample-101',
      'sample-2',
    ]);
  });
});
