import { getCurrentPlan } from './entitlement';

const SUBSCRIPTION = {
  premium: true,
  plan: 'monthly',
  expiresAt: '2027-03-10T12:00:00.000Z',
  checkedAt: '2027-03-01T12:00:00.000Z',
};
const CHECKED_MS = Date.parse(SUBSCRIPTION.checkedAt);

test('a user with no cached entitlement has no plan', () => {
  expect(getCurrentPlan(null, CHECKED_MS)).toBeNull();
});

describe.each(['monthly', 'block3'])(
  'a cached %s plan that expires at noon on 10 March',
  planId => {
    const getPlanAt = now =>
      getCurrentPlan({ ...SUBSCRIPTION, plan: planId }, Date.parse(now));

    test.each([
      ['2027-03-10T12:00:00.000Z', false],
      ['2027-03-10T12:00:00.001Z', true],
      ['2027-03-13T12:00:00.000Z', true],
    ])('is current at %s, with isInGrace %s', (now, isInGrace) => {
      expect(getPlanAt(now)).toEqual({
        planId,
        expiresAt: SUBSCRIPTION.expiresAt,
        isInGrace,
      });
    });

    test('ends 3 days after its expiry', () => {
      expect(getPlanAt('2027-03-13T12:00:00.001Z')).toBeNull();
    });
  },
);

test('lifetime never expires', () => {
  const cache = { ...SUBSCRIPTION, plan: 'lifetime', expiresAt: null };
  expect(getCurrentPlan(cache, Date.parse('2127-01-01T00:00:00.000Z'))).toEqual(
    { planId: 'lifetime', expiresAt: null, isInGrace: false },
  );
});

test.each(['monthly', 'lifetime', 'none'])(
  'an answer of "not premium" with the plan %s has no grace',
  plan => {
    expect(
      getCurrentPlan({ ...SUBSCRIPTION, premium: false, plan }, CHECKED_MS),
    ).toBeNull();
  },
);

test('a subscription with no expiry date is not treated as lifetime', () => {
  expect(
    getCurrentPlan({ ...SUBSCRIPTION, expiresAt: null }, CHECKED_MS),
  ).toBeNull();
});
