import {
  checkPassageSpread,
  checkTypeCoverage,
} from '../../scripts/content/checks/coverage';
import { checkForms } from '../../scripts/content/checks/forms';
import { QUESTION_TYPES } from '../../src/content/questionTypes';
import { createQuestionSet, createStimulus } from '../support/questionFixtures';
import { createSizedSet, DIAGRAM_FIELDS } from './fixtures';

describe('a question', () => {
  const checkQuestion = fields =>
    checkForms(createSizedSet('sample', 'DM', [1], fields));
  const statementFields = { kind: 'yesno', type: 'syllogism' };

  test('of five statements passes with verdicts', () => {
    expect(
      checkQuestion({ ...statementFields, verdicts: [...'abcde'] }),
    ).toEqual([]);
  });

  test('of five statements is reported without verdicts', () => {
    expect(checkQuestion(statementFields)).toEqual([
      'sample-1: five-statement question has no verdicts',
    ]);
  });

  test("with another section's type is reported", () => {
    expect(checkQuestion({ type: 'rate' })).toEqual([
      'sample-1: type "rate" does not belong to DM',
    ]);
  });
});

test('a VR passage without four questions is reported', () => {
  expect(checkForms(createSizedSet('sample', 'VR', [4, 3]))).toEqual([
    'sample-s2: passage has 3 questions, expected 4',
  ]);
});

describe.each(['full-1-dm', 'section-1-dm'])('%s', id => {
  function createPaper(layout, questionFields) {
    const set = createSizedSet(id, 'DM', [1], questionFields);
    set.stimuli[0].blocks = [{ type: 'venn', layout }];
    return set;
  }

  test('passes with both Venn forms', () => {
    expect(checkForms(createPaper('five-hub', DIAGRAM_FIELDS))).toEqual([]);
  });

  test('is reported without a mixed-shape diagram', () => {
    expect(checkForms(createPaper(undefined, DIAGRAM_FIELDS))).toEqual([
      `${id}: has no mixed-shape Venn question`,
    ]);
  });

  test('is reported without a choose-the-diagram question', () => {
    expect(checkForms(createPaper('five-hub', { type: 'venn' }))).toEqual([
      `${id}: has no choose-the-diagram Venn question`,
    ]);
  });
});

describe.each(['full-1-qr', 'section-1-qr'])('%s', id => {
  const validSizes = [...Array(8).fill(4), 1, 1, 1, 1];
  const createTable = (rowCount, columnCount) => ({
    type: 'table',
    rows: Array(rowCount).fill(Array(columnCount).fill('1')),
  });

  /** The first two data sets are large. */
  function createPaper(setSizes, thirdSetBlocks) {
    const set = createSizedSet(id, 'QR', setSizes, { type: 'rate' });
    set.stimuli[0].blocks = [{ type: 'bar' }, { type: 'pie' }];
    set.stimuli[1].blocks = [createTable(9, 3)];
    set.stimuli[2].blocks = thirdSetBlocks;
    return set;
  }

  test('passes with three large data sets', () => {
    expect(checkForms(createPaper(validSizes, [createTable(5, 5)]))).toEqual(
      [],
    );
  });

  test('is reported with two large data sets', () => {
    expect(
      checkForms(
        createPaper(validSizes, [createTable(6, 4), { type: 'list' }]),
      ),
    ).toEqual([
      `${id}: 2 sets have two figures or a table of 25 cells, expected at least 3`,
    ]);
  });

  test('is reported without singles', () => {
    expect(
      checkForms(createPaper(Array(9).fill(4), [createTable(5, 5)])),
    ).toEqual([`${id}: has 9 sets of 4 and 0 singles, expected 8 and 4`]);
  });
});

describe('checkTypeCoverage', () => {
  const otherPacks = QUESTION_TYPES.filter(type => type !== 'units').map(type =>
    createSizedSet('pack', 'QR', [12], { type }),
  );
  const createUnitsSet = (id, count) =>
    createSizedSet(id, 'QR', [count], { type: 'units' });

  test('passes 12 questions of every type', () => {
    expect(
      checkTypeCoverage([...otherPacks, createUnitsSet('qr-units', 12)]),
    ).toEqual([]);
  });

  test('reports 11 questions of a type, whatever the papers and tasters hold', () => {
    expect(
      checkTypeCoverage([
        ...otherPacks,
        createUnitsSet('qr-units', 11),
        createUnitsSet('qr-taster', 12),
        createUnitsSet('full-1-qr', 12),
      ]),
    ).toEqual(['units: themed packs hold 11 questions, expected at least 12']);
  });
});

describe('checkPassageSpread', () => {
  function checkLengths(wordCounts) {
    const stimuli = wordCounts.map(count =>
      createStimulus('sample-s1', Array(count).fill('word').join(' ')),
    );
    return checkPassageSpread([
      createQuestionSet({ sectionId: 'VR', stimuli }),
    ]);
  }

  test('passes lengths in every quarter of the range', () => {
    expect(checkLengths([200, 250, 349, 400])).toEqual([]);
  });

  test('reports lengths that cluster in the middle', () => {
    expect(checkLengths([290, 300, 320, 340])).toEqual([
      'VR: 0 of 4 passages have 200 to 249 words, expected at least 1',
      'VR: 0 of 4 passages have 350 to 400 words, expected at least 1',
    ]);
  });
});
