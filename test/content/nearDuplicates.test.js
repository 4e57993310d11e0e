import { checkNearDuplicates } from '../../scripts/content/checks/nearDuplicates';
import {
  createQuestionRecord,
  createQuestionSet,
  createStimulus,
} from '../support/questionFixtures';

const FERRY_TEXT =
  'Amara sails 12 km from Oban with 340 passengers, while Tom sails 18 km from Mull with 1,200 crates and Ines waits 5 hours in Tiree.';
const RENAMED_FERRY_TEXT =
  'Kenji sails 7.5 km from Picton with 95 passengers, while Priya sails 40 km from Nelson with 60 crates and Sam waits 2 hours in Bluff.';
const BAKERY_TEXT =
  'A bakery sells rye loaves in the morning and discounts whatever remains after lunch.';

const SPEED_STEM =
  'If the journey takes 45 minutes against the current, what is the average speed over the whole route?';
const COST_STEM = 'How much cheaper is a dozen bought late?';
const LOAD_STEM = 'Which load is heavier?';

function createSet(id, stimulusText, stems) {
  const stimulusId = `${id}-s1`;
  return createQuestionSet({
    id,
    stimuli: [createStimulus(stimulusId, stimulusText)],
    questions: stems.map((stem, index) =>
      createQuestionRecord({ id: `${id}-${index + 1}`, stimulusId, stem }),
    ),
  });
}

describe('passes', () => {
  test('unrelated stimuli and questions', () => {
    expect(
      checkNearDuplicates([
        createSet('first', FERRY_TEXT, [SPEED_STEM]),
        createSet('second', BAKERY_TEXT, [COST_STEM]),
      ]),
    ).toEqual([]);
  });

  test('different questions on one stimulus', () => {
    expect(
      checkNearDuplicates([
        createSet('first', FERRY_TEXT, [LOAD_STEM, 'Which load is lighter?']),
      ]),
    ).toEqual([]);
  });

  test('one stem with different options on one stimulus', () => {
    const set = createSet('first', FERRY_TEXT, [LOAD_STEM, LOAD_STEM]);
    set.questions[1].options = [
      'the crates',
      'the cars',
      'the mail',
      'the fuel',
    ];
    expect(checkNearDuplicates([set])).toEqual([]);
  });

  test('a standard stem on unrelated stimuli', () => {
    expect(
      checkNearDuplicates([
        createSet('first', FERRY_TEXT, [LOAD_STEM]),
        createSet('second', BAKERY_TEXT, [LOAD_STEM]),
      ]),
    ).toEqual([]);
  });
});

describe('reports', () => {
  test.each([
    ['copied exactly', FERRY_TEXT],
    ['with new numbers and names', RENAMED_FERRY_TEXT],
    ['with one word changed', FERRY_TEXT.replace('crates', 'barrels')],
  ])('a stimulus %s', (_, text) => {
    expect(
      checkNearDuplicates([
        createSet('first', FERRY_TEXT, [SPEED_STEM]),
        createSet('second', text, [COST_STEM]),
      ]),
    ).toContain('first-s1: near-duplicate of second-s1');
  });

  test('a table with new numbers and names', () => {
    const createTableSet = (id, row) => {
      const table = {
        type: 'table',
        title: 'Fares by route and time of day',
        columns: ['Route', 'Peak fare'],
        rows: [row],
      };
      return createQuestionSet({
        id,
        stimuli: [{ id: `${id}-s1`, blocks: [table] }],
        questions: [],
      });
    };
    expect(
      checkNearDuplicates([
        createTableSet('first', ['Coast', '£4']),
        createTableSet('second', ['Valley', '£7.50']),
      ]),
    ).toEqual(['first-s1: near-duplicate of second-s1']);
  });

  test('a copied question whose short stimulus was rewritten', () => {
    expect(
      checkNearDuplicates([
        createSet('first', 'A ferry sails upstream.', [SPEED_STEM]),
        createSet('second', 'Two rowers leave early.', [
          SPEED_STEM.replace('45', '80'),
        ]),
      ]),
    ).toEqual(['first-1: near-duplicate of second-1']);
  });

  test.each([
    ['exactly', SPEED_STEM],
    ['with a new number', SPEED_STEM.replace('45', '80')],
  ])('a question repeated %s on the same stimulus', (_, stem) => {
    expect(
      checkNearDuplicates([createSet('first', FERRY_TEXT, [SPEED_STEM, stem])]),
    ).toEqual(['first-1: near-duplicate of first-2']);
  });
});
