import { countDaysUntil } from '../../src/modules/schedule/testDate';
import { filterByKind } from '../../src/modules/studyPlan/papers';
import { findItem, isRequired } from '../../src/modules/studyPlan/planItems';
import { updateTodayList } from '../../src/modules/studyPlan/todayList';
import {
  canToggleRestDay,
  toggleMockDay,
  toggleRestDay,
} from '../../src/modules/studyPlan/weekdays';
import { addDays } from '../../src/utils/time';
import { createPlan, listIds, MONDAY } from './fixtures';

const SATURDAY = addDays(MONDAY, 5);
const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];
const WEAK_QR = { 'QR.accuracy': { value: 40 } };

const listKinds = ({ items }) =>
  items.filter(isRequired).map(({ kind }) => kind);

/** Lists how many days before the test each planned full mock is. */
function listFullMockOffsets(options) {
  const { papers, inputs } = createPlan(options);
  return filterByKind(papers, 'full').map(({ date }) =>
    countDaysUntil(inputs.context.settings.testDate, date),
  );
}

describe('full mocks', () => {
  test.each([
    [300, [32, 18, 4]],
    [42, [32, 18, 4]],
    [20, [20, 12, 4]],
    [8, [7, 4]],
    [3, [3]],
    [1, []],
    [0, []],
  ])(
    'with %d days to go and any day free, fall %j days before the test',
    (daysToTest, expected) => {
      expect(
        listFullMockOffsets({
          daysToTest,
          settings: { mockWeekdays: EVERY_WEEKDAY },
        }),
      ).toEqual(expected);
    },
  );

  test.each([42, 43, 44, 45, 46, 47, 48])(
    'at weekends, with %d days to go, end in the final week',
    daysToTest => {
      const offsets = listFullMockOffsets({ daysToTest });
      expect(offsets).toHaveLength(3);
      expect(offsets[2]).toBeLessThanOrEqual(7);
    },
  );

  test('a missed one moves to the next free day', () => {
    expect(listFullMockOffsets({ today: SATURDAY, daysToTest: 32 })).toEqual([
      32, 18, 4,
    ]);
    expect(
      listFullMockOffsets({ today: addDays(SATURDAY, 1), daysToTest: 31 })[0],
    ).toBe(31);
  });

  test('none is scheduled without a free day', () => {
    expect(
      listFullMockOffsets({ daysToTest: 42, settings: { mockWeekdays: [] } }),
    ).toEqual([]);
  });

  test('none is a newcomer’s first session', () => {
    const { list } = createPlan({
      today: SATURDAY,
      daysToTest: 4,
      summary: { completedSessionCount: 0 },
    });
    expect(listKinds(list)[0]).toBe('dailyDrill');
  });

  test('one dated a year ahead by a wrong clock does not hold up the others', () => {
    const completions = {
      full: { date: addDays(MONDAY, 365), sequenceNumber: 0 },
    };
    expect(
      listFullMockOffsets({ daysToTest: 42, summary: { completions } }),
    ).toHaveLength(3);
  });
});

describe.each([
  ['no test date', null],
  ['a test date that has passed', -3],
])('with %s', (_, daysToTest) => {
  test('seven days are planned', () => {
    expect(
      createPlan({ daysToTest }).week.filter(day => listKinds(day).length > 0),
    ).toHaveLength(7);
  });

  test('the week has one short paper and one full mock', () => {
    expect(
      createPlan({ daysToTest }).week.flatMap(
        ({ items }) => findItem(items, 'paper')?.request.kind ?? [],
      ),
    ).toEqual(['sprint', 'full']);
  });

  test('the last unseen full mock is kept back', () => {
    expect(
      filterByKind(
        createPlan({ daysToTest, seenIds: listIds(/^full-[12]/) }).papers,
        'full',
      ),
    ).toEqual([]);
  });
});

test('with the test tomorrow, the plan is one light day', () => {
  expect(
    createPlan({ daysToTest: 1, dueCount: 30 }).week.map(listKinds),
  ).toEqual([['dailyDrill', 'testDayPlan'], []]);
});

describe('with the test ten months away', () => {
  test('only a first sprint comes before the final eleven weeks', () => {
    const { papers } = createPlan({
      daysToTest: 300,
      summary: { hasReadinessMock: false },
    });
    expect(
      papers
        .filter(({ date }) => date < addDays(MONDAY, 300 - 77))
        .map(({ reason }) => reason),
    ).toEqual(['firstMock']);
  });

  test('every paper has a date', () => {
    const { papers, inputs } = createPlan({ daysToTest: 300 });
    expect(papers).toHaveLength(inputs.context.catalogue.mocks.length);
  });

  test('the week has two drills', () => {
    const kinds = createPlan({ daysToTest: 300 }).week.flatMap(listKinds);
    expect(kinds.filter(kind => kind !== 'trainer')).toEqual([
      'dailyDrill',
      'dailyDrill',
    ]);
  });
});

test('a section that is down to its reserve gives its drill to another', () => {
  const { items } = createPlan({
    daysToTest: 100,
    skills: WEAK_QR,
    seenIds: listIds(/^qr-pack[1-5]/),
  }).list;
  expect(findItem(items, 'dailyDrill').optionalReason).toBe('savingQuestions');
  expect(findItem(items, 'drill').target.sectionId).not.toBe('QR');
});

describe('with the bank used up', () => {
  const options = { daysToTest: 30, dueCount: 6, seenIds: listIds(/./) };

  test('the day is the due mistakes, once, and trainers', () => {
    expect(createPlan(options).list.items).toMatchObject([
      { isReview: true, minutes: 6 },
      { kind: 'trainer' },
      { kind: 'trainer' },
    ]);
  });

  test('the only paper is one last repeat', () => {
    expect(createPlan(options).papers).toMatchObject([
      { reason: 'repeat', unseenCount: 0 },
    ]);
  });
});

test('the first section paper is of the weakest section', () => {
  const [paper] = filterByKind(
    createPlan({ daysToTest: 42, skills: WEAK_QR }).papers,
    'section',
  );
  expect(paper).toMatchObject({
    request: { sectionId: 'QR' },
    reason: 'weakSection',
  });
});

test('the first trainer is that of the weakest section', () => {
  const { list } = createPlan({
    daysToTest: 300,
    skills: { 'VR.accuracy': { value: 40 } },
  });
  expect(findItem(list.items, 'trainer')).toMatchObject({
    trainerId: 'scanning',
    weakSectionId: 'VR',
  });
});

test('a backlog of mistakes adds at most ten to a day', () => {
  const { week } = createPlan({ daysToTest: 300, dueCount: 200 });
  expect(
    week.map(({ items }) => findItem(items, 'redo').questionCount),
  ).toEqual(Array(7).fill(10));
});

test.each([
  [1, 118],
  [1.25, 146],
  [1.5, 173],
])(
  'at %d times the standard time, a full mock with its instructions takes %d minutes',
  (timeMultiplier, expected) => {
    const { papers } = createPlan({
      daysToTest: 42,
      settings: { timeMultiplier },
    });
    expect(filterByKind(papers, 'full')[0].minutes).toBe(expected);
  },
);

test('extra time lengthens the daily drill', () => {
  const getMinutes = timeMultiplier =>
    findItem(
      createPlan({ settings: { timeMultiplier } }).list.items,
      'dailyDrill',
    ).minutes;
  expect(getMinutes(1.5)).toBeGreaterThan(getMinutes(1));
});

describe('weekdays', () => {
  const weekdays = { restWeekdays: [5], mockWeekdays: [6] };

  test('a new rest day stops being a mock day', () => {
    expect(toggleRestDay(weekdays, 6)).toEqual({
      restWeekdays: [5, 6],
      mockWeekdays: [],
    });
  });

  test('a new mock day stops being a rest day', () => {
    expect(toggleMockDay(weekdays, 5)).toEqual({
      restWeekdays: [],
      mockWeekdays: [6, 5],
    });
  });

  test('the last study day cannot become a rest day', () => {
    expect(canToggleRestDay({ restWeekdays: [0, 1, 2, 3, 4, 5] }, 6)).toBe(
      false,
    );
  });
});

test('an unstarted drill’s stored minutes are recomputed', () => {
  const { inputs, list } = createPlan();
  const items = list.items.map(item =>
    item.kind === 'dailyDrill' ? { ...item, minutes: 1 } : item,
  );
  expect(updateTodayList({ ...list, items }, inputs)).toEqual(list);
});
