import { describeOffer } from './offerText';

const MONTHLY = { id: 'monthly', price: 'NZ$19,99', trialDays: 7 };
const BLOCK = { id: 'block3', price: '£22.99', trialDays: 0 };

test('the button names the trial', () => {
  expect(describeOffer(MONTHLY, null).buttonLabel).toBe(
    'Start 7-day free trial',
  );
});

test('the terms of the trial use the price string unchanged', () => {
  expect(describeOffer(MONTHLY, null).terms).toMatch(
    '7 days free, then NZ$19,99 a month until you cancel.',
  );
});

test('no trial is promised to a user who is not eligible', () => {
  const offer = describeOffer({ ...MONTHLY, trialDays: 0 }, null);
  expect(Object.values(offer).join()).not.toMatch(/free|trial/);
});

test.each([
  [null, 'Buy 3 months for £22.99'],
  [{ planId: 'block3', isInGrace: false }, 'Add 3 months for £22.99'],
  [{ planId: 'block3', isInGrace: true }, 'Buy 3 months for £22.99'],
])('with the current plan %j, the button is "%s"', (currentPlan, expected) => {
  expect(describeOffer(BLOCK, currentPlan).buttonLabel).toBe(expected);
});

test('a subscriber is not told that nothing renews', () => {
  expect(describeOffer(BLOCK, { planId: 'monthly' }).terms).toBe(
    'One payment. Monthly keeps renewing until you cancel it.',
  );
});
