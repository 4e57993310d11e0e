import {
  getButton,
  getHeading,
  openApp,
  restartApp,
  tapButton,
} from './support/app';
import { getQuestions } from './support/bank';
import {
  backgroundApp,
  DAY_SECONDS,
  HOUR_SECONDS,
  skipSeconds,
} from './support/clock';
import {
  enterDrill,
  startDailyDrill,
  startTaster,
  submitAnswers,
} from './support/drill';
import { expect, test } from './support/fixtures';
import { redoDueQuestions } from './support/mistakes';
import { SECTION_IDS } from './support/mock';
import { getDailyTask } from './support/plan';
import { getPosition } from './support/player';

async function completeDailyDrill(page) {
  await startDailyDrill(page);
  await submitAnswers(page, 10);
  await tapButton(page, 'Home');
}

test.beforeEach(({ page }) => openApp(page, 'free'));

test('a free user’s first daily drill is 10 taster questions of an unrated section', async ({
  page,
}) => {
  await expect(getDailyTask(page)).toContainText(
    '10 new taster questions. This section has no rating yet.',
  );

  await startDailyDrill(page);
  const questions = await submitAnswers(page, 10);

  await expect(getHeading(page, 'Drill summary')).toBeVisible();
  expect(getQuestions('vr-taster')).toEqual(expect.arrayContaining(questions));
});

test('a finished daily drill shows as done for the rest of the day', async ({
  page,
}) => {
  await completeDailyDrill(page);
  await expect(getDailyTask(page)).toContainText('Done');

  await skipSeconds(page, 13 * HOUR_SECONDS);
  await restartApp(page);

  await expect(getDailyTask(page)).toContainText('Done');
  await expect(getButton(page, 'Start today’s drill')).toBeHidden();
});

test('a new daily drill is picked after midnight', async ({ page }) => {
  await completeDailyDrill(page);

  await backgroundApp(page, 14 * HOUR_SECONDS);
  await startDailyDrill(page);

  await expect(getPosition(page)).toHaveText('DM · 1 of 10');
});

test('an intro left open over midnight starts the new day’s drill', async ({
  page,
}) => {
  await skipSeconds(page, 14 * HOUR_SECONDS - 120);
  await tapButton(page, 'Start today’s drill');
  await skipSeconds(page, 180);

  await enterDrill(page);
  await submitAnswers(page, 10);
  await tapButton(page, 'Home');

  await expect(getDailyTask(page)).toContainText('Done');
});

test('a free user who has seen every taster question gets a review of the wrong answers', async ({
  page,
}) => {
  const wrongQuestions = [];
  for (const sectionId of SECTION_IDS) {
    await startTaster(page, sectionId);
    wrongQuestions.push(...(await submitAnswers(page, 1, { result: 'wrong' })));
    await submitAnswers(
      page,
      getQuestions(`${sectionId.toLowerCase()}-taster`).length - 1,
    );
    await tapButton(page, 'Home');
  }
  await expect(getDailyTask(page)).toContainText('Review your wrong answers');

  await backgroundApp(page, DAY_SECONDS);
  await tapButton(page, 'Open Mistakes');
  const redoneQuestions = await redoDueQuestions(
    page,
    Array(4).fill('correct'),
  );
  await tapButton(page, 'Back');

  expect(new Set(redoneQuestions)).toEqual(new Set(wrongQuestions));
  await expect(getDailyTask(page)).toContainText('Done');
});
