import { checkAnswerPatterns } from '../../scripts/content/checks/answerPatterns';
import {
  createQuestionRecord,
  createQuestionSet,
} from '../support/questionFixtures';

// Options of equal length keep the length strategies at chance.
const FOUR_OPTIONS = ['Ann', 'Raj', 'Mei', 'Tom'];
const FIVE_NUMBERS = ['10', '20', '30', '40', '50'];
const TRUE_FALSE_FIELDS = {
  type: 'true-false',
  options: ['True', 'False', "Can't tell"],
};

/** `keyCounts[index]` questions are keyed to the option at `index`. */
function createKeyedQuestions(keyCounts, fields) {
  const question = createQuestionRecord(fields);
  return keyCounts.flatMap((count, index) =>
    Array(count).fill({
      ...question,
      correct: question.kind === 'rating' ? question.options[index] : [index],
    }),
  );
}

/** Builds one question for each position of `key`, so that no position is favoured. */
function createRotatedQuestions(key, distractors) {
  return [key, ...distractors].map((_, index) =>
    createQuestionRecord({
      options: [
        ...distractors.slice(0, index),
        key,
        ...distractors.slice(index),
      ],
      correct: [index],
    }),
  );
}

/** Builds 100 statements, of which `yesCount` are keyed Yes. */
function createStatementQuestions(yesCount) {
  return Array.from({ length: 20 }, (_, index) =>
    createQuestionRecord({
      kind: 'yesno',
      correct: [0, 1, 2, 3, 4].map(slot => Number(index * 5 + slot < yesCount)),
    }),
  );
}

function checkSection(sectionId, questions) {
  return checkAnswerPatterns([createQuestionSet({ sectionId, questions })]);
}

test('passes a bank with balanced keys', () => {
  const questionsBySection = {
    VR: createKeyedQuestions([4, 4, 4], TRUE_FALSE_FIELDS),
    DM: [
      ...createKeyedQuestions([3, 3, 3, 3]),
      ...createStatementQuestions(50),
    ],
    QR: createKeyedQuestions([2, 2, 2, 2, 2], { options: FIVE_NUMBERS }),
    SJ: createKeyedQuestions([3, 3, 3, 3], { kind: 'rating' }),
  };
  const sets = Object.entries(questionsBySection).map(
    ([sectionId, questions]) => createQuestionSet({ sectionId, questions }),
  );
  expect(checkAnswerPatterns(sets)).toEqual([]);
});

describe('key position', () => {
  const createSet = (sectionId, keyCounts) =>
    createQuestionSet({
      sectionId,
      questions: createKeyedQuestions(keyCounts, { options: FOUR_OPTIONS }),
    });

  test('passes at exactly 8 points over chance', () => {
    expect(checkAnswerPatterns([createSet('DM', [33, 23, 22, 22])])).toEqual(
      [],
    );
  });

  test.each([
    [1, [34, 22, 22, 22]],
    [2, [22, 34, 22, 22]],
    [3, [22, 22, 34, 22]],
    [4, [22, 22, 22, 34]],
  ])(
    'reports position %d of four at 9 points over chance',
    (position, keyCounts) => {
      expect(checkAnswerPatterns([createSet('DM', keyCounts)])).toEqual([
        `DM always position ${position}: 34.0%, bounds 0% to 33.0%`,
      ]);
    },
  );

  test('reports position 5 of five at 9 points over chance', () => {
    const questions = createKeyedQuestions([17, 18, 18, 18, 29], {
      options: FIVE_NUMBERS,
    });
    expect(checkSection('QR', questions)).toEqual([
      'QR always position 5: 29.0%, bounds 0% to 28.0%',
    ]);
  });

  test('reports a most appropriate action that is always first', () => {
    const question = createQuestionRecord({
      kind: 'multi',
      options: ['Tell', 'Wait', 'Hide'],
      correct: [0, 2],
    });
    expect(checkSection('SJ', [question])).toEqual([
      'SJ always position 1: 100.0%, bounds 0% to 41.3%',
    ]);
  });

  test('is measured over all sets of a section', () => {
    expect(
      checkAnswerPatterns([
        createSet('DM', [1, 1, 0, 0]),
        createSet('DM', [0, 0, 1, 1]),
      ]),
    ).toEqual([]);
  });

  test('is not diluted by another section', () => {
    expect(
      checkAnswerPatterns([
        createSet('VR', [2, 1, 1, 1]),
        createSet('DM', [25, 25, 25, 25]),
      ]),
    ).toEqual(['VR always position 1: 40.0%, bounds 0% to 33.0%']);
  });
});

describe('option content', () => {
  test.each([
    ['longest', 'Annabel'],
    ['shortest', 'Jo'],
  ])('reports a key that is always the %s option', (adjective, key) => {
    expect(
      checkSection('VR', createRotatedQuestions(key, ['Raj', 'Mei', 'Tom'])),
    ).toEqual([`VR the ${adjective} option: 100.0%, bounds 0% to 33.0%`]);
  });

  test('reports a QR key that is always the middle number', () => {
    expect(
      checkSection(
        'QR',
        createRotatedQuestions('100', ['9.5', '970', '8.5', '230']),
      ),
    ).toEqual(['QR the middle number: 100.0%, bounds 0% to 28.0%']);
  });

  test.each([
    ['simple ratios', '240', ['168', '540', '830', '910']],
    ['shared digits', '284', ['184', '294', '711', '937']],
    ['nearness to the mean', '53', ['23', '29', '38', '99']],
  ])(
    'reports a QR key that the other options surround by %s',
    (_, key, distractors) => {
      expect(
        checkSection('QR', createRotatedQuestions(key, distractors)),
      ).toEqual(['QR the surrounded option: 100.0%, bounds 0% to 28.0%']);
    },
  );
});

describe("True, False and Can't tell", () => {
  const checkKeyCounts = keyCounts =>
    checkSection('VR', createKeyedQuestions(keyCounts, TRUE_FALSE_FIELDS));

  test('passes a share at the lower bound', () => {
    expect(checkKeyCounts([25, 38, 37])).toEqual([]);
  });

  test.each([
    { keyCounts: [24, 38, 38], expected: 'VR True: 24.0%' },
    { keyCounts: [29, 43, 28], expected: 'VR False: 43.0%' },
    { keyCounts: [38, 38, 24], expected: "VR Can't tell: 24.0%" },
  ])('reports $expected', ({ keyCounts, expected }) => {
    expect(checkKeyCounts(keyCounts)).toContain(
      `${expected}, bounds 25% to 42.0%`,
    );
  });
});

describe('Yes among 100 statements', () => {
  test.each([40, 60])('passes %d', yesCount => {
    expect(checkSection('DM', createStatementQuestions(yesCount))).toEqual([]);
  });

  test.each([39, 61])('reports %d', yesCount => {
    expect(checkSection('DM', createStatementQuestions(yesCount))).toEqual([
      `DM Yes: ${yesCount}.0%, bounds 40% to 60.0%`,
    ]);
  });
});

describe('SJ ratings', () => {
  const checkKeyCounts = keyCounts =>
    checkSection('SJ', createKeyedQuestions(keyCounts, { kind: 'rating' }));

  test('passes a share at the lower bound', () => {
    expect(checkKeyCounts([29, 15, 28, 28])).toEqual([]);
  });

  test.each([
    { keyCounts: [36, 22, 21, 21], expected: 'SJ rating 1: 36.0%' },
    { keyCounts: [29, 14, 29, 28], expected: 'SJ rating 2: 14.0%' },
    { keyCounts: [29, 29, 14, 28], expected: 'SJ rating 3: 14.0%' },
    { keyCounts: [22, 21, 21, 36], expected: 'SJ rating 4: 36.0%' },
  ])('reports $expected', ({ keyCounts, expected }) => {
    expect(checkKeyCounts(keyCounts)).toContain(
      `${expected}, bounds 15% to 35.0%`,
    );
  });
});
