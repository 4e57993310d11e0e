import { isResetConfirmed } from './helpers';

test.each([
  ['RESET', true],
  [' reset ', true],
  ['Reset', true],
  ['', false],
  ['rese', false],
  ['do not reset', false],
])('typing %j confirms the reset: %s', (typedText, expected) => {
  expect(isResetConfirmed(typedText)).toBe(expected);
});
