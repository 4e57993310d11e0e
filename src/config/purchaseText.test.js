import { describePlanEnd } from './purchaseText';

const expiresAt = new Date(2027, 3, 8, 12).toISOString();

test.each([
  [
    'monthly',
    'Runs until 8 April 2027. You then pay each month, unless you have cancelled at least 24 hours before.',
  ],
  ['block3', 'Ends on 8 April 2027, and does not renew.'],
])('describes the end of an active %s plan', (planId, expected) => {
  expect(describePlanEnd({ planId, expiresAt, isInGrace: false })).toBe(
    expected,
  );
});

test.each([
  [
    'monthly',
    'The store has not confirmed your plan past 8 April 2027. Go online to check it, or Premium locks on 11 April 2027.',
  ],
  [
    'block3',
    'Ended on 8 April 2027. Premium locks once the store is reached, or on 11 April 2027 at the latest.',
  ],
])('describes the grace of the %s plan', (planId, expected) => {
  expect(describePlanEnd({ planId, expiresAt, isInGrace: true })).toBe(
    expected,
  );
});

test('gives the lifetime plan no date', () => {
  expect(describePlanEnd({ planId: 'lifetime', expiresAt: null })).toBe(
    'Never expires.',
  );
});
