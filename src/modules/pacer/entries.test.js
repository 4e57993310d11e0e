import { mapKeys } from 'es-toolkit';
import {
  createPacerPaper,
  createSectionSetup,
  WHOLE_TEST,
} from '../../../test/support/pacerFixtures';
import {
  formatPaperEntries,
  getFieldName,
  listEntryCheckpoints,
  parsePaperEntries,
} from './entries';
import { parseCustomLength } from './setup';

const toFields = texts => mapKeys(texts, (_, field) => getFieldName(0, field));
const parseSection = (sectionId, texts) =>
  parsePaperEntries(
    createPacerPaper(createSectionSetup(sectionId)),
    toFields(texts),
  );
const getSection = (sectionId, texts) =>
  parseSection(sectionId, texts).value.sections[0];

test.each([
  ['VR', ' 30 ', 30, 44],
  ['VR', '0', 0, 44],
  ['VR', '30/44', 30, 44],
  ['VR', '30 / 44', 30, 44],
  ['VR', '30 Out of 44 marks', 30, 44],
  ['SJ', '31,5', 31.5, 69],
  ['SJ', '31.5/69', 31.5, 69],
  ['SJ', '31½', 31.5, 69],
  ['SJ', '31 1/2', 31.5, 69],
  ['DM', '38 of 47', 38, 47],
  ['DM', '24.5/35', 24.5, 35],
])('in %s, "%s" is %d of %d', (sectionId, text, marks, marksAvailable) => {
  expect(getSection(sectionId, { marks: text }).score).toEqual({
    marks,
    marksAvailable,
  });
});

test.each(['17', ' 17 ', 'Q17', 'question 17', '17/44', '17 of 44'])(
  '"%s" is question 17',
  text => {
    expect(getSection('VR', { 960: text }).positions).toEqual([
      { secondsLeft: 960, questionNumber: 17 },
    ]);
  },
);

test.each([
  ['0', 0],
  ['None', 0],
  ['14 blanks', 14],
  [' ', null],
])('with 30 marks in VR, "%s" is %s blanks', (text, expected) => {
  expect(getSection('VR', { marks: '30', blankCount: text }).blankCount).toBe(
    expected,
  );
});

test.each([
  ['VR', { marks: '45' }, 'marks', 'Marks can’t be more than 44.'],
  ['VR', { marks: '680' }, 'marks', 'That looks like a scaled score.'],
  ['VR', { marks: '30.5' }, 'marks', 'Enter whole marks.'],
  ['SJ', { marks: '30.25' }, 'marks', 'Enter whole or half marks.'],
  ['VR', { marks: '30/40' }, 'marks', 'This section is out of 44.'],
  ['VR', { marks: '-3' }, 'marks', 'as a number'],
  ['VR', { marks: '3 0' }, 'marks', 'as a number'],
  ['VR', { marks: '40%' }, 'marks', 'as a number'],
  ['VR', { marks: '1e1' }, 'marks', 'as a number'],
  ['VR', { marks: '2,000' }, 'marks', 'as a number'],
  ['DM', { marks: '30' }, 'marksAvailable', '35 if each question counts once'],
  ['DM', { marks: '36', marksAvailable: '35' }, 'marks', 'more than 35'],
  ['VR', { blankCount: '45' }, 'blankCount', 'from 0 to 44'],
  [
    'VR',
    { marks: '40', blankCount: '5' },
    'blankCount',
    'With 40 marks, at most 4 questions can be blank.',
  ],
  [
    'SJ',
    { marks: '68.5', blankCount: '1' },
    'blankCount',
    'no question can be blank',
  ],
  ['VR', { 960: '0' }, 960, 'from 1 to 44'],
  ['VR', { 960: '45' }, 960, 'from 1 to 44'],
  [
    'VR',
    { 960: '14', 360: '13' },
    360,
    'You were on question 14 with 16:00 left.',
  ],
])('in %s, %j is refused at %s', (sectionId, texts, field, expected) => {
  expect(parseSection(sectionId, texts)).toEqual({
    errors: toFields({ [field]: expect.stringContaining(expected) }),
  });
});

test('an empty form is valid', () => {
  const paper = createPacerPaper(WHOLE_TEST);
  expect(parsePaperEntries(paper, formatPaperEntries(paper))).toEqual({
    value: paper,
  });
});

test('a saved paper’s form saves it unchanged', () => {
  const { value: paper } = parseSection('DM', {
    marks: '30,5/47',
    blankCount: '2',
    1080: '19',
  });
  expect(parsePaperEntries(paper, formatPaperEntries(paper))).toEqual({
    value: paper,
  });
});

test('a section that ended early has no entry for a later checkpoint', () => {
  const section = { ...getSection('VR', {}), usedSeconds: 400 };
  expect(listEntryCheckpoints(section)).toHaveLength(1);
});

describe('a custom length', () => {
  test.each([
    [' 20 ', '10', 20, 10],
    ['20 questions', '12,5', 20, 12.5],
    ['44', '27:30', 44, 27.5],
    ['44', '22 mins', 44, 22],
  ])(
    'accepts "%s" in "%s"',
    (countText, minutesText, questionCount, minutes) => {
      expect(
        parseCustomLength({ questionCount: countText, minutes: minutesText }),
      ).toEqual({ value: { questionCount, minutes } });
    },
  );

  test.each([
    ['', '', ['questionCount', 'minutes']],
    ['0', '10', ['questionCount']],
    ['10.5', '10', ['questionCount']],
    ['20', '181', ['minutes']],
    ['200', '5', ['minutes']],
  ])('refuses "%s" in "%s"', (questionCount, minutes, expected) => {
    expect(
      Object.keys(parseCustomLength({ questionCount, minutes }).errors),
    ).toEqual(expected);
  });
});
