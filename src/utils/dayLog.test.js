import { upsertDay } from './dayLog';

const FIRST = { date: '2027-03-01', count: 1 };
const SECOND = { date: '2027-03-02', count: 2 };

test('upsertDay replaces the entry of the same date, and moves it last', () => {
  const updated = { ...FIRST, count: 5 };
  expect(upsertDay([FIRST, SECOND], updated, 3)).toEqual([SECOND, updated]);
});

test('upsertDay drops the least recently updated entry beyond maxLength', () => {
  const earlier = { date: '2027-02-28', count: 3 };
  expect(upsertDay([FIRST, SECOND], earlier, 2)).toEqual([SECOND, earlier]);
});
