import {
  getButton,
  getRadio,
  getText,
  openApp,
  restartApp,
  tapButton,
} from './support/app';
import { getQuestions } from './support/bank';
import { backgroundApp, DAY_SECONDS } from './support/clock';
import { startTaster, submitAnswers } from './support/drill';
import { expect, test } from './support/fixtures';
import { answerRedo, redoDueQuestions } from './support/mistakes';

// Each test starts on the summary of a free user's taster, whose first answer alone was wrong.
test.beforeEach(async ({ page }) => {
  await openApp(page, 'free');
  await startTaster(page, 'QR');
  await submitAnswers(page, 1, { result: 'wrong' });
  await submitAnswers(page, getQuestions('qr-taster').length - 1);
});

test('a mistake is cleared by two right redos in a row, a week apart', async ({
  page,
}) => {
  const todayCard = page.getByTestId('mistakes-today');
  await tapButton(page, 'Home');
  await expect(getButton(page, 'Mistakes 1 due tomorrow')).toBeVisible();

  await restartApp(page, DAY_SECONDS);
  await tapButton(page, /^Mistakes 1 due.* today$/);
  await redoDueQuestions(page, ['wrong']);
  await expect(todayCard).toContainText('1 due tomorrow');

  await backgroundApp(page, DAY_SECONDS);
  await redoDueQuestions(page, ['correct']);
  await expect(todayCard).toContainText('1 due in 7 days');

  await restartApp(page, 7 * DAY_SECONDS);
  await tapButton(page, /^Mistakes 1 due.* today$/);
  await redoDueQuestions(page, ['correct']);
  await expect(getText(page, 'Nothing to redo')).toBeVisible();
});

test('a saved question and its reason reach the list, where it can be practised early', async ({
  page,
}) => {
  await tapButton(page, 'Review questions');
  await getRadio(page, 'Slip').click();
  await page.getByRole('checkbox', { name: 'Save to Mistakes' }).click();
  await restartApp(page);

  await tapButton(page, /^Mistakes/);
  await tapButton(page, /, 1 question$/);
  await tapButton(page, /Due tomorrow · Saved · Slip$/);
  const question = await answerRedo(page, 'correct');

  await expect(getText(page, question.explanation)).toBeVisible();
  await expect(getText(page, 'this was extra practice')).toBeVisible();
});
