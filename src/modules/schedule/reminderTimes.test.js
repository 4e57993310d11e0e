/** @jest-environment ./test/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { getReminderTimes, SCHEDULED_DAY_COUNT } from './reminderTimes';

const HOUR_MS = 60 * 60 * 1000;

const listTimes = (reminderTime, testDate, nowMs) =>
  getReminderTimes({ reminderTime, testDate, restWeekdays: [] }, null, nowMs);

/** 09:00 local time on the days before and after each clock change of 2027, and the hours between. */
const CLOCK_CHANGES = [
  ['Europe/London', '2027-03-27T09:00+00:00', '2027-03-28T09:00+01:00', 23],
  ['Europe/London', '2027-10-30T09:00+01:00', '2027-10-31T09:00+00:00', 25],
  ['Australia/Sydney', '2027-04-03T09:00+11:00', '2027-04-04T09:00+10:00', 25],
  ['Australia/Sydney', '2027-10-02T09:00+10:00', '2027-10-03T09:00+11:00', 23],
  ['Pacific/Auckland', '2027-04-03T09:00+13:00', '2027-04-04T09:00+12:00', 25],
  ['Pacific/Auckland', '2027-09-25T09:00+12:00', '2027-09-26T09:00+13:00', 23],
];

describe.each(CLOCK_CHANGES)(
  'a 09:00 reminder in %s, from %s',
  (timeZone, before, after, intervalHours) => {
    const getTimes = () =>
      listTimes('09:00', null, Date.parse(before) - HOUR_MS);

    beforeEach(() => setTimeZone(timeZone));

    test('the time zone is in force', () => {
      expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
      expect([before, after].map(time => new Date(time).getHours())).toEqual([
        9, 9,
      ]);
    });

    test('is at 09:00 local time on both sides of the clock change', () => {
      expect(getTimes().slice(0, 2)).toEqual([before, after].map(Date.parse));
    });

    test('occurs once a day', () => {
      const times = getTimes();
      const intervals = times
        .slice(1)
        .map((timeMs, index) => (timeMs - times[index]) / HOUR_MS);
      expect(intervals).toEqual([
        intervalHours,
        ...Array(SCHEDULED_DAY_COUNT - 2).fill(24),
      ]);
    });

    test('starts tomorrow when 09:00 has passed', () => {
      expect(listTimes('09:00', null, Date.parse(before) + 1)[0]).toBe(
        Date.parse(after),
      );
    });

    test('ends on the day before the local test date', () => {
      const testDate = after.slice(0, 10);
      expect(
        listTimes('09:00', testDate, Date.parse(before) - HOUR_MS),
      ).toEqual([Date.parse(before)]);
    });
  },
);

describe('in Europe/London', () => {
  beforeEach(() => setTimeZone('Europe/London'));

  test('a time that the clock change skips occurs once, an hour later', () => {
    expect(
      listTimes('01:30', '2027-03-30', Date.parse('2027-03-27T12:00Z')),
    ).toEqual(
      ['2027-03-28T02:30+01:00', '2027-03-29T01:30+01:00'].map(Date.parse),
    );
  });

  test('a time that the clock change repeats occurs once', () => {
    expect(
      listTimes('01:30', '2027-11-02', Date.parse('2027-10-30T12:00Z')),
    ).toEqual(
      ['2027-10-31T01:30+01:00', '2027-11-01T01:30+00:00'].map(Date.parse),
    );
  });

  test('a reminder set for the current moment starts tomorrow, across a year end', () => {
    expect(listTimes('18:45', null, Date.parse('2027-12-31T18:45Z'))[0]).toBe(
      Date.parse('2028-01-01T18:45Z'),
    );
  });

  test('none is scheduled once the test date has passed', () => {
    expect(
      listTimes('09:00', '2027-07-15', Date.parse('2027-07-16T06:00Z')),
    ).toEqual([]);
  });

  test('the schedule fits the limit of 50 pending notifications', () => {
    expect(
      listTimes('09:00', null, Date.parse('2027-01-01T00:00Z')).length,
    ).toBeLessThanOrEqual(50);
  });
});

test('a rest day is a local weekday, whatever the date in UTC', () => {
  setTimeZone('Pacific/Auckland');
  const settings = {
    reminderTime: '09:00',
    testDate: '2027-03-04',
    restWeekdays: [2],
  };
  expect(
    getReminderTimes(settings, null, Date.parse('2027-03-01T08:00+13:00')),
  ).toEqual(
    ['2027-03-01T09:00+13:00', '2027-03-03T09:00+13:00'].map(Date.parse),
  );
});
