import { range, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { getQuestionIds } from '../../src/modules/exam/selectors';
import { decideLaunch } from '../../src/modules/planning/launch';
import { planMock } from '../../src/modules/planning/mockPlan';
import { countDaysUntil } from '../../src/modules/schedule/testDate';
import { DAILY_MINUTE_OPTIONS } from '../../src/modules/settings/settings';
import { SKILL_KEYS } from '../../src/modules/skills/skills';
import {
  findItem,
  getItemId,
  sumMinutes,
} from '../../src/modules/studyPlan/planItems';
import { createTask } from '../../src/modules/studyPlan/tasks';
import { updateTodayList } from '../../src/modules/studyPlan/todayList';
import { addDays, getWeekday } from '../../src/utils/time';
import { createPlan, listIds, MONDAY, SYNTHETIC_CATALOGUE } from './fixtures';

const PLAN_COUNT = 400;
const { mocks } = SYNTHETIC_CATALOGUE;

const createDateArbitrary = (min, max) =>
  fc.integer({ min, max }).map(offset => addDays(MONDAY, offset));
const completionArbitrary = fc.record({
  date: createDateArbitrary(-20, -1),
  sequenceNumber: fc.nat(3),
});

/** Each paper, and each section's packs, is unseen, opened, mostly seen or seen. */
const seenIdsArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.constantFrom([], listIds(/./)) },
  {
    weight: 4,
    arbitrary: fc
      .tuple(
        ...[
          ...mocks.map(getQuestionIds),
          ...[/^vr/, /^dm/, /^qr/, /^sj/].map(listIds),
        ].map(ids =>
          fc
            .constantFrom(0, 0, 0.05, 0.7, 1)
            .map(share => ids.slice(0, Math.ceil(share * ids.length))),
        ),
      )
      .map(groups => groups.flat()),
  },
);

const latestMockArbitrary = fc.record({
  endedOn: createDateArbitrary(-5, 0),
  sequenceNumber: fc.nat(3),
  nextAction: fc.constantFrom(
    { skillKey: 'triage', sectionId: 'DM' },
    { skillKey: 'pace', sectionId: 'VR' },
    { skillKey: 'QR.accuracy', sectionId: 'QR', questionType: 'ratio' },
  ),
});

const optionsArbitrary = fc.record({
  today: createDateArbitrary(0, 6),
  daysToTest: fc.oneof(
    fc.constant(null),
    fc.integer({ min: -2, max: 9 }),
    fc.integer({ min: 10, max: 60 }),
    fc.integer({ min: 61, max: 320 }),
  ),
  isPremium: fc.constantFrom(true, true, false),
  dueCount: fc.nat(40),
  seenIds: seenIdsArbitrary,
  settings: fc.record({
    minutesPerDay: fc.constantFrom(...DAILY_MINUTE_OPTIONS),
    timeMultiplier: fc.constantFrom(1, 1.25, 1.5),
    restWeekdays: fc.oneof(
      fc.subarray(range(7), { maxLength: 1 }),
      fc.subarray(range(7), { maxLength: 6 }),
    ),
    mockWeekdays: fc.subarray(range(7)),
    freeSprintUsed: fc.boolean(),
  }),
  skills: fc.record(
    Object.fromEntries(
      SKILL_KEYS.map(key => [
        key,
        fc.record({
          value: fc.nat(100),
          evidenceCount: fc.integer({ min: 10, max: 200 }),
        }),
      ]),
    ),
  ),
  summary: fc.record({
    hasReadinessMock: fc.boolean(),
    completedSessionCount: fc.nat(4),
    latestMock: fc.option(latestMockArbitrary),
    completions: fc.dictionary(
      fc.constantFrom('full', 'sprint', 'section:QR', 'drill:triage:DM'),
      completionArbitrary,
    ),
  }),
});

// One seeded sample serves every property.
const PLANS = fc
  .sample(optionsArbitrary, { numRuns: PLAN_COUNT, seed: 15 })
  .map(createPlan);
const DAYS = PLANS.flatMap(({ week, inputs }) =>
  week.map(day => ({
    ...day,
    minutes: sumMinutes(day.items),
    settings: inputs.context.settings,
  })),
);

const isMockWeekday = ({ date, settings }) =>
  settings.mockWeekdays.includes(getWeekday(date));

/** Opens each planned paper as the launcher would. Returns it with the questions seen by then. */
function openPapers({ papers, inputs: { context } }) {
  let { seenIds } = context;
  return papers.map(planned => {
    const opened = planMock(planned.request, { ...context, seenIds });
    const step = { planned, opened, seenIds };
    seenIds = new Set([...seenIds, ...getQuestionIds(opened)]);
    return step;
  });
}

test('the sample holds every kind of item and of paper', () => {
  const items = DAYS.flatMap(day => day.items);
  expect(uniq(items.map(item => item.kind))).toHaveLength(7);
  expect(
    uniq(PLANS.flatMap(({ papers }) => papers.map(paper => paper.reason))),
  ).toHaveLength(5);
});

test('a day exceeds its minutes only for a longer paper, on a day with two free hours', () => {
  const isMockDay = day =>
    isMockWeekday(day) &&
    findItem(day.items, 'paper')?.minutes > day.settings.minutesPerDay;
  expect(
    DAYS.filter(
      day => day.minutes > day.settings.minutesPerDay && !isMockDay(day),
    ),
  ).toEqual([]);
});

test('a paper beyond this week also fits its day', () => {
  const papers = PLANS.flatMap(plan =>
    plan.papers.map(paper => ({
      ...paper,
      settings: plan.inputs.context.settings,
    })),
  );
  expect(
    papers.filter(
      paper =>
        paper.minutes > paper.settings.minutesPerDay && !isMockWeekday(paper),
    ),
  ).toEqual([]);
});

test('nothing locked is scheduled', () => {
  const lockedItems = PLANS.flatMap(({ week, papers, inputs }) => {
    const { context } = inputs;
    const tasks = week
      .flatMap(day => day.items)
      .map(item => createTask(item, inputs));
    return [...tasks, ...papers].filter(({ request, item }) =>
      item?.kind === 'trainer'
        ? !context.access.unlockedTrainerIds.includes(item.trainerId)
        : request && decideLaunch(request, context) !== 'start',
    );
  });
  expect(lockedItems).toEqual([]);
});

test('a free plan never reveals the locked next action', () => {
  const freeDays = PLANS.filter(
    ({ inputs }) => !inputs.context.access.isPremium,
  ).flatMap(({ week }) => week);
  expect(freeDays.filter(({ items }) => findItem(items, 'nextAction'))).toEqual(
    [],
  );
});

test('no seen paper is scheduled while an unseen one of its kind remains', () => {
  const faults = PLANS.flatMap(plan =>
    openPapers(plan).filter(({ opened, seenIds }) => {
      const isUnseen = paper =>
        getQuestionIds(paper).every(id => !seenIds.has(id));
      return (
        !isUnseen(opened) &&
        plan.inputs.context.access.unlockedMocks.some(
          mock => mock.kind === opened.type && isUnseen(mock),
        )
      );
    }),
  );
  expect(faults.map(({ planned }) => planned)).toEqual([]);
});

test('each planned paper is the one that its request opens', () => {
  const faults = PLANS.flatMap(openPapers).filter(
    ({ planned, opened }) => planned.id !== opened.templateOrPackId,
  );
  expect(faults.map(({ planned }) => planned)).toEqual([]);
});

test('no two papers fall on the same or on consecutive days', () => {
  const gaps = PLANS.flatMap(({ papers }) =>
    papers
      .slice(1)
      .map(({ date }, index) => countDaysUntil(date, papers[index].date)),
  );
  expect(Math.min(...gaps)).toBe(2);
});

test('no paper falls on a rest day, or later than two days before the test', () => {
  const faults = PLANS.flatMap(({ papers, inputs: { context } }) => {
    const { restWeekdays, testDate } = context.settings;
    return papers.filter(
      ({ date }) =>
        restWeekdays.includes(getWeekday(date)) ||
        (testDate >= context.today && countDaysUntil(testDate, date) < 2),
    );
  });
  expect(faults).toEqual([]);
});

test('a rest day and the test day ask for nothing', () => {
  const daysOff = DAYS.filter(
    ({ date, settings }) =>
      date === settings.testDate ||
      settings.restWeekdays.includes(getWeekday(date)),
  );
  expect(uniq(daysOff.map(day => day.minutes))).toEqual([0]);
});

test('the day before the test has at most 15 minutes, plus extra time', () => {
  const lastDays = DAYS.filter(
    ({ date, settings }) => addDays(date, 1) === settings.testDate,
  );
  expect(
    lastDays.filter(day => day.minutes > 15 * day.settings.timeMultiplier),
  ).toEqual([]);
});

test('each day has the daily drill and at most two other, distinct items', () => {
  const idLists = DAYS.map(({ items }) => items.map(getItemId));
  expect(
    idLists.filter(
      ids =>
        !ids.includes('dailyDrill') ||
        ids.length > 3 ||
        uniq(ids).length < ids.length,
    ),
  ).toEqual([]);
});

test('updating a list with the same inputs changes nothing', () => {
  expect(
    PLANS.map(({ list, inputs }) => updateTodayList(list, inputs)),
  ).toEqual(PLANS.map(({ list }) => list));
});
