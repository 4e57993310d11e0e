import { keyBy, sumBy } from 'es-toolkit';
import { CATALOGUE } from '../../src/content';
import { countDaysUntil } from '../../src/modules/schedule/testDate';
import {
  findItem,
  getItemId,
  sumMinutes,
} from '../../src/modules/studyPlan/planItems';
import { addDays, getWeekday } from '../../src/utils/time';
import { getSeenIds } from '../support/appActions';
import {
  advanceDays,
  completeDay,
  getItems,
  getStudyPlan,
} from '../support/planActions';
import { installFakeTimers, launchApp } from '../support/testApp';

// A candidate does exactly what Home asks, through the real stores, launcher and bank.

const DAY_COUNT = 42;
const FULL_PAPER_IDS = CATALOGUE.mocks
  .filter(({ kind }) => kind === 'full')
  .map(({ id }) => id);

/** Practice can revise a later drill's minutes, so each of `items` counts as in `morningItems` if it was there. */
function sumPlannedMinutes(items, morningItems) {
  const morningItemsById = keyBy(morningItems, getItemId);
  return sumMinutes(
    items.map(item => morningItemsById[getItemId(item)] ?? item),
  );
}

/** Resolves to what happened on each day before the test, and to the papers sat. */
async function followPlan({
  planId = 'lifetime',
  dayCount = DAY_COUNT,
  settings,
  isMissed = () => false,
} = {}) {
  installFakeTimers();
  const app = await launchApp({ planId });
  const testDate = addDays(app.today.getState(), dayCount);
  app.settings.updateSettings({ testDate, ...settings });
  const firstPlan = getStudyPlan(app);
  const days = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const seenCount = getSeenIds(app).size;
    const morningItems = getItems(app);
    if (!isMissed(dayIndex)) {
      await completeDay(app, { seed: dayIndex, accuracy: 0.65 });
    }
    days.push({
      date: app.today.getState(),
      items: getItems(app),
      plannedMinutes: sumPlannedMinutes(getItems(app), morningItems),
      newCount: getSeenIds(app).size - seenCount,
      redoneCount: app.mistakes.getState().redoneTodayCount,
    });
    await advanceDays(app);
  }
  const entries = await app.progress.loadHistory();
  app.stopSync();
  const papers = entries
    .filter(({ type }) => type !== 'drill')
    .map(({ templateOrPackId, type, endedOn }) => ({
      id: templateOrPackId,
      type,
      date: endedOn,
      daysLeft: countDaysUntil(testDate, endedOn),
    }));
  return {
    app,
    days,
    firstPlan,
    papers,
    fullMocks: papers.filter(({ type }) => type === 'full'),
  };
}

const listIdleDates = days =>
  days
    .filter(({ newCount, redoneCount }) => newCount + redoneCount === 0)
    .map(({ date }) => date);

describe('a premium candidate with the default settings', () => {
  let result;

  beforeAll(async () => {
    result = await followPlan();
  });

  test('has new questions or due mistakes on every day', () => {
    expect(listIdleDates(result.days)).toEqual([]);
  });

  test('meets the last unseen full paper in the final week', () => {
    expect(result.fullMocks.map(({ id }) => id)).toEqual(FULL_PAPER_IDS);
    expect(result.fullMocks.at(-1).daysLeft).toBeLessThanOrEqual(7);
  });

  test('sits every paper once', () => {
    expect(result.papers.map(({ id }) => id).sort()).toEqual(
      CATALOGUE.mocks.map(({ id }) => id).sort(),
    );
  });

  test('sits each paper on a date that the first day’s plan gave', () => {
    expect(result.papers.map(({ date }) => date)).toEqual(
      result.firstPlan.papers.map(({ date }) => date),
    );
  });

  test('exceeds 45 minutes only on the days of the full mocks', () => {
    expect(
      result.days
        .filter(({ plannedMinutes }) => plannedMinutes > 45)
        .map(({ date }) => date),
    ).toEqual(result.fullMocks.map(({ date }) => date));
  });

  test('has a last day of at most 15 minutes', () => {
    expect(sumMinutes(result.days.at(-1).items)).toBeLessThanOrEqual(15);
  });

  test('logs no error', () => {
    expect(result.app.services.logger.errors).toEqual([]);
  });
});

describe('a candidate with 20 minutes, extra time and a rest day, who misses every third day', () => {
  const settings = {
    minutesPerDay: 20,
    timeMultiplier: 1.25,
    restWeekdays: [5],
    mockWeekdays: [3, 6, 0],
  };
  let result;

  beforeAll(async () => {
    result = await followPlan({
      settings,
      isMissed: dayIndex => dayIndex % 3 === 2,
    });
  });

  test('exceeds 20 minutes only for a paper on a mock day', () => {
    const longDays = result.days.filter(
      ({ plannedMinutes }) => plannedMinutes > 20,
    );
    expect(
      longDays.filter(
        ({ date, items }) =>
          !findItem(items, 'paper') ||
          !settings.mockWeekdays.includes(getWeekday(date)),
      ),
    ).toEqual([]);
  });

  test('still meets the last unseen full paper in the final week', () => {
    expect(result.fullMocks.map(({ id }) => id)).toEqual(FULL_PAPER_IDS);
    expect(result.fullMocks.at(-1).daysLeft).toBeLessThanOrEqual(7);
  });
});

test('a free candidate is led through every taster question and the free sprint, and has work on every day', async () => {
  const { days, papers } = await followPlan({ planId: null });
  const freeSets = [
    ...CATALOGUE.packs.filter(({ isTaster }) => isTaster),
    ...CATALOGUE.mocks.find(({ id }) => id === papers[0].id).sections,
  ];

  expect(papers.map(({ type }) => type)).toEqual(['sprint']);
  expect(sumBy(days, day => day.newCount)).toBe(
    sumBy(freeSets, set => set.questionIds.length),
  );
  expect(days.filter(({ items }) => sumMinutes(items) === 0)).toEqual([]);
});

test('a candidate who starts 100 days ahead still has new questions on each of the last 28', async () => {
  const { days } = await followPlan({ dayCount: 100 });
  expect(days.slice(-28).filter(({ newCount }) => newCount === 0)).toEqual([]);
});
