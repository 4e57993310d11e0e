/** @jest-environment ./test/support/timeZoneEnvironment.js */
/* global setTimeZone */
import * as v from 'valibot';
import {
  localDateSchema,
  timestampSchema,
  toLocalDate,
  toTimestamp,
} from './time';

const EPOCH_MS = Date.UTC(2027, 6, 14, 13, 30);

test('toTimestamp is in UTC whatever the time zone', () => {
  setTimeZone('Pacific/Auckland');
  expect(toTimestamp(EPOCH_MS)).toBe('2027-07-14T13:30:00.000Z');
});

test.each([
  ['Europe/London', '2027-07-14'],
  ['Australia/Sydney', '2027-07-14'],
  ['Pacific/Auckland', '2027-07-15'],
])(
  'toLocalDate of 13:30 UTC on 14 July, in %s, is %s',
  (timeZone, expected) => {
    setTimeZone(timeZone);
    expect(toLocalDate(EPOCH_MS)).toBe(expected);
  },
);

test.each([
  ['2027-07-15', true],
  ['2027-13-01', false],
  ['2027-07-15T00:00:00.000Z', false],
])('localDateSchema accepts "%s": %s', (value, expected) => {
  expect(v.is(localDateSchema, value)).toBe(expected);
});

test.each([
  ['2027-07-15T00:00:00.000Z', true],
  ['2027-07-15T00:00:00', false],
  ['2027-07-15', false],
])('timestampSchema accepts "%s": %s', (value, expected) => {
  expect(v.is(timestampSchema, value)).toBe(expected);
});
