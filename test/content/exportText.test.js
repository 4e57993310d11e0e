import {
  hashOptionsAndKey,
  hashStemAndOptions,
  hashWording,
} from '../../scripts/content/hashes';
import {
  formatBlindExport,
  formatHiddenExport,
} from '../../scripts/content/solving/exportText';
import {
  createQuestionRecord,
  createQuestionSet,
} from '../support/questionFixtures';
import {
  createSizedSet,
  DIAGRAM_FIELDS,
  replaceFirstDiagram,
} from './fixtures';

function createSelection(questionFields) {
  const set = createSizedSet('sample', 'DM', [2], questionFields);
  return { set, questions: set.questions };
}

describe.each([
  ['blind', formatBlindExport],
  ['hidden-stimulus', formatHiddenExport],
])('the %s export', (_, formatExport) => {
  test('does not depend on the key, explanation, verdicts, target or type', () => {
    const privateFields = {
      correct: [0, 0, 0, 0, 1],
      explanation: 'Secret.',
      verdicts: [...'abcde'],
      targetSeconds: 77,
      type: 'syllogism',
    };
    expect(
      formatExport(createSelection({ kind: 'yesno', ...privateFields })),
    ).toBe(formatExport(createSelection({ kind: 'yesno' })));
  });

  test('describes option diagrams', () => {
    expect(formatExport(createSelection(DIAGRAM_FIELDS))).toContain(
      'C. Diagram C. It has these regions and no others. Chess only: 4. Chess and Choir only: 2.',
    );
  });
});

test('only the blind export shows the stimulus', () => {
  expect(formatBlindExport(createSelection())).toContain('Text of sample-s1');
  expect(formatHiddenExport(createSelection())).not.toContain(
    'Text of sample-s1',
  );
});

test('the blind export renders a table as rows of text', () => {
  const selection = createSelection();
  selection.set.stimuli[0].blocks = [
    {
      type: 'table',
      title: 'Fares',
      columns: ['Route', 'Fare'],
      rows: [['Coast', '£4']],
    },
  ];
  expect(formatBlindExport(selection)).toContain(
    'Table: Fares\n| Route | Fare |\n| Coast | £4 |',
  );
});

test.each([
  [0, 'sample-1 [carries the reading]'],
  [1, 'sample-2 [stimulus already read]'],
])(
  'a blind export of the question at index %d alone marks it "%s"',
  (index, expected) => {
    const { set } = createSelection();
    expect(
      formatBlindExport({ set, questions: [set.questions[index]] }),
    ).toContain(expected);
  },
);

test.each([
  ['wording', question => hashWording(createQuestionSet(), question)],
  ['hidden-stimulus', hashStemAndOptions],
  ['lock', hashOptionsAndKey],
])('an edit to an option diagram changes the %s hash', (_, hashQuestion) => {
  const editedFields = replaceFirstDiagram({ regions: { A: '5', B: '6' } });
  expect(hashQuestion(createQuestionRecord(editedFields))).not.toBe(
    hashQuestion(createQuestionRecord(DIAGRAM_FIELDS)),
  );
});
