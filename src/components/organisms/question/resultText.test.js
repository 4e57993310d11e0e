import { describeStatements, getOutcomeChip } from './resultText';

const KEY = [1, 0, 1, 0, 1];

describe('three right statements and two blank', () => {
  const answer = [1, null, 1, 0, null];

  test('are incomplete, not wrong', () => {
    expect(getOutcomeChip({ answer, credit: 0 }).label).toBe('Incomplete');
  });

  test('have their blanks named', () => {
    expect(describeStatements(answer, KEY)).toBe(
      'You had 3 of the 5 statements right. You left the second and fifth blank. Four right earn one mark, and five earn two.',
    );
  });
});

test.each([
  ['five right statements', KEY, KEY],
  ['a blank question', null, null],
  ['a single choice', [0], [1]],
])('%s needs no account of its statements', (_, answer, key) => {
  expect(describeStatements(answer, key)).toBeNull();
});
