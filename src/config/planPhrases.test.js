import { describeTestDate } from './planPhrases';

test.each([
  [null, 'Set your test date'],
  ['2027-07-15', '14 days to your test'],
  ['2027-07-02', '1 day to your test'],
  ['2027-07-01', 'Your test is today'],
  ['2027-06-30', 'Test date has passed'],
])('describes the test date %s on 1 July', (testDate, expected) => {
  expect(describeTestDate(testDate, '2027-07-01')).toBe(expected);
});
