import { isPremiumAt } from './entitlement';

const SUBSCRIPTION = {
  premium: true,
  plan: 'monthly',
  expiresAt: '2027-03-10T12:00:00.000Z',
  checkedAt: '2027-03-01T12:00:00.000Z',
};
const CHECKED_MS = Date.parse(SUBSCRIPTION.checkedAt);

test('a user with no cached entitlement is not premium', () => {
  expect(isPremiumAt(null, CHECKED_MS)).toBe(false);
});

describe.each(['monthly', 'block3'])(
  'a cached %s plan that expires at noon on 10 March',
  plan => {
    test.each([
      ['2027-03-10T11:59:59.999Z', true],
      ['2027-03-10T12:00:00.001Z', true],
      ['2027-03-13T12:00:00.000Z', true],
      ['2027-03-13T12:00:00.001Z', false],
    ])('at %s, premium is %s', (now, expected) => {
      expect(isPremiumAt({ ...SUBSCRIPTION, plan }, Date.parse(now))).toBe(
        expected,
      );
    });
  },
);

test('lifetime never expires', () => {
  const cache = { ...SUBSCRIPTION, plan: 'lifetime', expiresAt: null };
  expect(isPremiumAt(cache, Date.parse('2127-01-01T00:00:00.000Z'))).toBe(true);
});

test.each(['monthly', 'lifetime', 'none'])(
  'an answer of "not premium" with the plan %s has no grace',
  plan => {
    expect(
      isPremiumAt({ ...SUBSCRIPTION, premium: false, plan }, CHECKED_MS),
    ).toBe(false);
  },
);

test('a subscription with no expiry date is not treated as lifetime', () => {
  expect(isPremiumAt({ ...SUBSCRIPTION, expiresAt: null }, CHECKED_MS)).toBe(
    false,
  );
});
