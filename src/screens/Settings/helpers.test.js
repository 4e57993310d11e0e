import { describeCurrentPlan, isResetConfirmed } from './helpers';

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

const EXPIRES_AT = new Date(2027, 3, 8, 12).toISOString();

test.each([
  [
    'monthly',
    EXPIRES_AT,
    'Renewal date: 8 April 2027. Cancel in your app store.',
  ],
  ['block3', EXPIRES_AT, 'End date: 8 April 2027'],
  ['lifetime', null, 'Never expires'],
])('describes the end of the %s plan', (plan, expiresAt, expected) => {
  expect(
    describeCurrentPlan({ isPremium: true, cache: { plan, expiresAt } })
      .subtitle,
  ).toBe(expected);
});

test('describes a lapsed plan as free', () => {
  expect(
    describeCurrentPlan({
      isPremium: false,
      cache: { plan: 'monthly', expiresAt: EXPIRES_AT },
    }).title,
  ).toBe('Free plan');
});
