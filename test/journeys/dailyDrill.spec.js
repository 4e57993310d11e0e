import {
  getButton,
  getHeading,
  getImage,
  openApp,
  restartApp,
  tapButton,
} from './support/app';
import { getQuestions } from './support/bank';
import { backgroundApp, HOUR_SECONDS, skipSeconds } from './support/clock';
import { startTaster, submitAnswers } from './support/drill';
import { expect, test } from './support/fixtures';
import { SECTION_IDS } from './support/mock';
import { getPosition } from './support/player';

const getDailyDrillCard = page => page.getByTestId('daily-drill');

async function completeDailyDrill(page) {
  await tapButton(page, 'Start today’s drill');
  await submitAnswers(page, 10);
  await tapButton(page, 'Home');
}

test.beforeEach(({ page }) => openApp(page, 'free'));

test('a free user’s first daily drill is 10 taster questions of an unrated section', async ({
  page,
}) => {
  await expect(getDailyDrillCard(page)).toContainText(
    'too few answers to be rated',
  );

  await tapButton(page, 'Start today’s drill');
  const questions = await submitAnswers(page, 10);

  await expect(getImage(page, '10 of 10 marks')).toBeVisible();
  expect(getQuestions('vr-taster')).toEqual(expect.arrayContaining(questions));
});

test('a finished daily drill shows as done for the rest of the day', async ({
  page,
}) => {
  await completeDailyDrill(page);
  await expect(getDailyDrillCard(page)).toContainText('Done for today');

  await skipSeconds(page, 13 * HOUR_SECONDS);
  await restartApp(page);

  await expect(getDailyDrillCard(page)).toContainText('Done for today');
  await expect(getButton(page, 'Start today’s drill')).toBeHidden();
});

test('a new daily drill is picked after midnight', async ({ page }) => {
  await completeDailyDrill(page);

  await backgroundApp(page, 14 * HOUR_SECONDS);
  await tapButton(page, 'Start today’s drill');

  await expect(getPosition(page)).toHaveText('DM · 1 of 10');
});

test('a free user who has seen every taster question gets a review of the wrong answers', async ({
  page,
}) => {
  const wrongQuestions = [];
  for (const sectionId of SECTION_IDS) {
    await startTaster(page, sectionId);
    wrongQuestions.push(...(await submitAnswers(page, 1, { result: 'wrong' })));
    await submitAnswers(page, 11);
    await tapButton(page, 'Home');
  }
  await expect(getDailyDrillCard(page)).toContainText(
    'Review your wrong answers',
  );

  await tapButton(page, 'Start today’s drill');

  expect(await submitAnswers(page, 4)).toEqual(wrongQuestions);
  await expect(getHeading(page, 'Drill summary')).toBeVisible();
});
