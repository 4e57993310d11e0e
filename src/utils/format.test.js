/** @jest-environment ./test/support/timeZoneEnvironment.js */
/* global setTimeZone */
import {
  formatClock,
  formatCount,
  formatDate,
  formatDateTime,
  formatDuration,
  formatList,
  formatMarkCount,
  formatMarks,
  formatNumber,
  formatPercent,
  formatScore,
} from './format';

test.each([
  [999, '999'],
  [1108, '1,108'],
  [1234567.1234, '1,234,567.1234'],
])('formatNumber(%d) is "%s"', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test.each([
  [[0, 'question'], '0 questions'],
  [[1, 'question'], '1 question'],
  [[1108, 'question'], '1,108 questions'],
  [[2, 'guess', 'guesses'], '2 guesses'],
])('formatCount of %j is "%s"', (parameters, expected) => {
  expect(formatCount(...parameters)).toBe(expected);
});

test.each([
  [0, '0'],
  [0.5, '½'],
  [12, '12'],
  [12.5, '12½'],
])('formatMarks(%d) is "%s"', (marks, expected) => {
  expect(formatMarks(marks)).toBe(expected);
});

test.each([
  [0, '0 marks'],
  [0.5, '½ mark'],
  [1, '1 mark'],
  [1.5, '1½ marks'],
])('formatMarkCount(%d) is "%s"', (marks, expected) => {
  expect(formatMarkCount(marks)).toBe(expected);
});

test('formatScore gives raw marks out of those available', () => {
  expect(formatScore({ marks: 11.5, marksAvailable: 17 })).toBe('11½ of 17');
});

test.each([
  { fraction: 0, expected: '0%' },
  { fraction: 0.666, expected: '67%' },
  { fraction: 1, expected: '100%' },
])('formatPercent($fraction) is $expected', ({ fraction, expected }) => {
  expect(formatPercent(fraction)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [59, '0:59'],
  [65, '1:05'],
  [3330, '55:30'],
])('formatClock(%d) is "%s"', (seconds, expected) => {
  expect(formatClock(seconds)).toBe(expected);
});

test.each([
  [0, '0\u00a0s'],
  [45.4, '45\u00a0s'],
  [59.6, '1\u00a0min'],
  [120, '2\u00a0min'],
  [125, '2\u00a0min 5\u00a0s'],
])('formatDuration(%d) is "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [[], ''],
  [['VR'], 'VR'],
  [['VR', 'DM'], 'VR and DM'],
  [['VR', 'DM', 'QR'], 'VR, DM and QR'],
])('formatList(%j) is "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

describe('20:05 UTC on 4 July, in Pacific/Auckland', () => {
  const timestamp = '2027-07-04T20:05:00.000Z';

  beforeEach(() => setTimeZone('Pacific/Auckland'));

  test('formatDate gives the local date', () => {
    expect(formatDate(timestamp)).toBe('5 July 2027');
  });

  test('formatDateTime gives the local weekday and time', () => {
    expect(formatDateTime(timestamp)).toBe('Mon 5 Jul, 08:05');
  });
});
