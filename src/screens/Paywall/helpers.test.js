import { describePlan, getComparisonRows } from './helpers';

test('the trial wording uses the price string unchanged', () => {
  expect(
    describePlan({ id: 'monthly', price: 'NZ$19,99', trialDays: 7 }),
  ).toMatch('7 days free, then NZ$19,99 a month. Renews until you cancel.');
});

test('no trial is promised to a user who is not eligible', () => {
  expect(
    describePlan({ id: 'monthly', price: '£9.99', trialDays: 0 }),
  ).not.toMatch(/free|trial/);
});

test('the comparison counts the bank', () => {
  expect(getComparisonRows()).toEqual([
    ['Questions', String(4 * 12 + 47), '1,108'],
    ['Packs, with tasters', '4', '20'],
    ['Sprint papers', '1', '4'],
    ['Full papers', '0', '3'],
    ['Coaching report', 'Basic', 'Full'],
  ]);
});
