import {
  getButton,
  getHeading,
  openApp,
  restartApp,
  tapButton,
  tapModalButton,
} from './support/app';
import { startDailyDrill, submitAnswers } from './support/drill';
import { expect, test } from './support/fixtures';
import { getReminderState } from './support/services';

const WHEEL_OPTION_HEIGHT = 48;

const getReminderSwitch = page =>
  page.getByRole('switch', { name: 'Daily reminder' });

async function turnWheel(page, name, optionCount) {
  await page.getByRole('slider', { name }).hover();
  await page.mouse.wheel(0, optionCount * WHEEL_OPTION_HEIGHT);
}

async function getNextScheduledDate(page) {
  const { scheduledTimesMs } = await getReminderState(page);
  return new Date(scheduledTimesMs[0]);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, 'free');
  await tapButton(page, 'Settings');
});

test('a reminder time that has passed today starts tomorrow', async ({
  page,
}) => {
  await getReminderSwitch(page).check();

  await tapButton(page, /^Reminder time/);
  await turnWheel(page, 'Hour', -9);
  await turnWheel(page, 'Minutes', 6);
  await expect(getHeading(page, 'Remind me at 09:30')).toBeVisible();
  await tapModalButton(page, 'Save time');

  await expect(getButton(page, 'Reminder time 09:30')).toBeVisible();
  await expect
    .poll(() => getNextScheduledDate(page))
    .toEqual(new Date('2027-03-02T09:30:00Z'));
});

test('a tap on the hour above the current one selects it', async ({ page }) => {
  await getReminderSwitch(page).check();
  await tapButton(page, /^Reminder time/);

  await page.getByRole('slider', { name: 'Hour' }).getByText('17').click();

  await expect(getHeading(page, 'Remind me at 17:00')).toBeVisible();
});

test('a tap on the row’s label turns the reminder on', async ({ page }) => {
  await page.getByText('Daily reminder').click();

  await expect(getReminderSwitch(page)).toBeChecked();
});

test('the reminder is offered after the first drill, once', async ({
  page,
}) => {
  await tapButton(page, 'Back');
  await startDailyDrill(page);
  await submitAnswers(page, 10);
  await tapButton(page, 'Home');

  await tapButton(page, 'Remind me');

  await expect
    .poll(() => getNextScheduledDate(page))
    .toEqual(new Date('2027-03-01T18:00:00Z'));
  await restartApp(page);
  await expect(page.getByTestId('reminder-offer')).toBeHidden();
});
