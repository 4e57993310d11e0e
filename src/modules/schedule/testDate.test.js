/** @jest-environment ./test/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { formatDate } from '../../utils/format';
import { toLocalDate } from '../../utils/time';
import { countDaysUntil, getOpeningMonth } from './testDate';

describe.each([
  ['Europe/London', '+01:00'],
  ['Australia/Sydney', '+10:00'],
  ['Pacific/Auckland', '+12:00'],
  ['America/Los_Angeles', '-07:00'],
])('in %s', (timeZone, julyOffset) => {
  const createLocalTime = dateTime => new Date(`${dateTime}${julyOffset}`);

  beforeEach(() => setTimeZone(timeZone));

  test('the time zone is in force', () => {
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
    expect(createLocalTime('2027-07-15T08:00').getHours()).toBe(8);
  });

  test.each(['00:00', '08:00', '23:59'])(
    '15 July picked at %s is stored as 15 July',
    time => {
      expect(toLocalDate(createLocalTime(`2027-07-15T${time}`))).toBe(
        '2027-07-15',
      );
    },
  );

  test('a stored 15 July is displayed as 15 July', () => {
    expect(formatDate('2027-07-15')).toBe('15 July 2027');
  });

  test.each([
    ['2027-07-01T08:00', 14],
    ['2027-07-14T23:59', 1],
    ['2027-07-15T00:00', 0],
    ['2027-07-15T23:59', 0],
  ])('at %s, 15 July is %d days away', (now, expected) => {
    expect(
      countDaysUntil('2027-07-15', toLocalDate(createLocalTime(now))),
    ).toBe(expected);
  });

  test.each([
    ['2027-03-01', '2027-07-15', 136],
    ['2027-09-01', '2027-12-01', 91],
  ])(
    'from %s to %s, across a clock change, is %d days',
    (today, testDate, expected) => {
      expect(countDaysUntil(testDate, today)).toBe(expected);
    },
  );
});

test('countDaysUntil distinguishes a date that has passed from today', () => {
  expect(countDaysUntil('2027-07-15', '2027-07-16')).toBe(-1);
});

test.each([
  ['2027-01-08', '2027-07', '2027-07'],
  ['2027-06-30', '2027-07', '2027-07'],
  ['2027-07-01', '2027-07', '2027-07'],
  ['2027-07-31', '2027-07', '2027-07'],
  ['2027-08-01', '2027-08', '2027-08'],
  ['2027-08-10', '2027-08', '2027-08'],
  ['2027-08-11', '2027-08', '2028-07'],
  ['2027-09-30', '2027-09', '2028-07'],
  ['2027-10-01', '2028-07', '2028-07'],
  ['2027-12-31', '2028-07', '2028-07'],
])(
  'on %s, the date picker opens on %s in the UK and on %s in ANZ',
  (today, expectedUk, expectedAnz) => {
    expect(getOpeningMonth('UK', today)).toBe(expectedUk);
    expect(getOpeningMonth('ANZ', today)).toBe(expectedAnz);
  },
);
