import {
  createTypeAttempts,
  createTypeRecords,
} from '../../../test/support/typeFixtures';
import { QUESTION_TYPES_BY_SECTION } from '../../content/questionTypes';
import { getOrderOfAttack } from './orderOfAttack';

function getOrder(...attemptLists) {
  return getOrderOfAttack(
    createTypeRecords(...attemptLists),
    attemptLists[0][0].sectionId,
  );
}

const getTypes = assessments =>
  assessments.map(({ questionType }) => questionType);

describe('with 1.2, 1, 0.5 and 0.2 marks a minute', () => {
  const order = getOrder(
    createTypeAttempts('syllogism', 10, 20, { kind: 'yesno' }),
    createTypeAttempts('argument', 16, 20, { seconds: 40 }),
    createTypeAttempts('venn', 10, 20),
    createTypeAttempts('puzzle', 6, 20, { seconds: 90 }),
  );

  test('the types that earn most come first, best first', () => {
    expect(getTypes(order.first)).toEqual(['argument', 'syllogism']);
  });

  test('the middling and the unmeasured types come next', () => {
    expect(getTypes(order.next)).toEqual([
      'venn',
      'interpreting',
      'probability',
    ]);
  });

  test('the type that earns least comes last', () => {
    expect(order.last.questionType).toBe('puzzle');
  });
});

test('of two poor types, only the poorer is left until last', () => {
  const order = getOrder(
    createTypeAttempts('ratio', 56, 60),
    createTypeAttempts('tariff', 2, 20),
    createTypeAttempts('geometry', 4, 20),
  );
  expect(order.last.questionType).toBe('tariff');
  expect(getTypes(order.first)).toEqual(['ratio']);
});

test('a type that is always right comes last if it takes three times as long', () => {
  const order = getOrder(
    createTypeAttempts('venn', 32, 40),
    createTypeAttempts('puzzle', 20, 20, { seconds: 180 }),
  );
  expect(order.last.questionType).toBe('puzzle');
});

test('5 of 10 against 28 of 40 is too early for an order', () => {
  expect(
    getOrder(
      createTypeAttempts('puzzle', 5, 10),
      createTypeAttempts('venn', 28, 40),
    ),
  ).toEqual({ kind: 'tooEarly' });
});

test('types that all earn about the same have no order', () => {
  const attemptLists = QUESTION_TYPES_BY_SECTION.VR.map((type, index) =>
    createTypeAttempts(type, 7 + (index % 2), 10),
  );
  expect(getOrder(...attemptLists)).toEqual({ kind: 'evenYield' });
});

test('Situational Judgement is done in order, whatever its types earn', () => {
  expect(
    getOrder(
      createTypeAttempts('importance', 0, 30),
      createTypeAttempts('appropriateness', 30, 30),
    ),
  ).toEqual({ kind: 'paperOrder' });
});
