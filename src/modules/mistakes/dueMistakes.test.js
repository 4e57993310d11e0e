import { range } from 'es-toolkit';
import { addDays } from '../../utils/time';
import {
  countDueOn,
  findNextDueDate,
  getDailyRedoStatus,
  listDueMistakes,
} from './dueMistakes';

const TODAY = '2027-03-25';

function createMistakes(count, dueInDays, fields) {
  return range(count).map(index => ({
    questionId: `due-${dueInDays}-${index}`,
    dueDate: addDays(TODAY, dueInDays),
    rightCount: 0,
    isSaved: false,
    wasRedone: false,
    ...fields,
  }));
}

const createList = (mistakes, redoneTodayCount = 0) => ({
  today: TODAY,
  mistakes,
  redoneTodayCount,
});

test.each([
  [0, 10],
  [4, 6],
  [12, 0],
])(
  'of 70 mistakes, with %d redone today, %d are due',
  (redoneCount, expected) => {
    expect(
      listDueMistakes(createList(createMistakes(70, 0), redoneCount)),
    ).toHaveLength(expected);
  },
);

test.each([{ isSaved: true }, { wasRedone: true }, { rightCount: 1 }])(
  'an old question with %j comes before newer mistakes',
  fields => {
    const [started] = createMistakes(1, -9, fields);
    expect(
      listDueMistakes(createList([...createMistakes(70, 0), started]))[0],
    ).toBe(started);
  },
);

test('yesterday’s mistake comes before a backlog', () => {
  const [latest] = createMistakes(1, 0);
  expect(
    listDueMistakes(createList([...createMistakes(70, -9), latest]))[0],
  ).toBe(latest);
});

test.each([0, 4, 12])(
  'countDueOn agrees with today’s list after %d redos',
  redoneCount => {
    const list = createList(
      [
        ...createMistakes(5, -2),
        ...createMistakes(3, 0, { rightCount: 1 }),
        ...createMistakes(4, 1),
      ],
      redoneCount,
    );
    expect(countDueOn(list, TODAY)).toBe(listDueMistakes(list).length);
  },
);

test('countDueOn spreads a backlog over the next days, and brings each question back once', () => {
  const list = createList(createMistakes(23, 0));
  expect(
    range(-1, 16).map(dayCount => countDueOn(list, addDays(TODAY, dayCount))),
  ).toEqual([0, 10, 10, 3, 0, 0, 0, 0, 10, 10, 3, 0, 0, 0, 0, 0, 0]);
});

test.each([
  ['an empty list', createList([]), null],
  [
    'a backlog beyond the limit',
    createList(createMistakes(1, -3), 10),
    '2027-03-26',
  ],
  [
    'a question that is right once',
    createList(createMistakes(1, 7)),
    '2027-04-01',
  ],
])('findNextDueDate of %s', (_, list, expected) => {
  expect(findNextDueDate(list)).toBe(expected);
});

test.each([
  ['open', 'with 4 of 10 answered', createList(createMistakes(70, 0), 4)],
  ['done', 'with 5 of 10 answered', createList(createMistakes(70, 0), 5)],
  ['open', 'on the day of a mistake', createList(createMistakes(1, 1))],
  ['none', 'while every question waits', createList(createMistakes(1, 2))],
])('the daily redo status is %s %s', (expected, _, list) => {
  expect(getDailyRedoStatus(list)).toBe(expected);
});
