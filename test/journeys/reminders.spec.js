import {
  getButton,
  getHeading,
  openApp,
  restartApp,
  tapButton,
  tapModalButton,
} from './support/app';
import { backgroundApp } from './support/clock';
import { startDailyDrill, submitAnswers } from './support/drill';
import { expect, test } from './support/fixtures';
import { getReminderState, setNotificationsAllowed } from './support/services';

const WHEEL_OPTION_HEIGHT = 48;

const getReminderSwitch = page =>
  page.getByRole('switch', { name: 'Daily reminder' });

async function turnWheel(page, name, optionCount) {
  await page.getByRole('slider', { name }).hover();
  await page.mouse.wheel(0, optionCount * WHEEL_OPTION_HEIGHT);
}

async function getScheduledDates(page) {
  const { scheduledTimesMs } = await getReminderState(page);
  return scheduledTimesMs.map(timeMs => new Date(timeMs));
}

async function getNextScheduledDate(page) {
  return (await getScheduledDates(page))[0];
}

test.beforeEach(async ({ page }) => {
  await openApp(page, 'free');
  await tapButton(page, 'Settings');
});

test('permission is requested only when the reminder is turned on', async ({
  page,
}) => {
  expect(await getReminderState(page)).toMatchObject({
    permissionRequestCount: 0,
  });

  await getReminderSwitch(page).check();

  await expect
    .poll(() => getReminderState(page))
    .toMatchObject({ permissionRequestCount: 1 });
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

test('turning the reminder off cancels the schedule', async ({ page }) => {
  await getReminderSwitch(page).check();
  await expect.poll(() => getScheduledDates(page)).not.toEqual([]);

  await getReminderSwitch(page).uncheck();

  await expect.poll(() => getScheduledDates(page)).toEqual([]);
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

test.describe('with permission denied', () => {
  test.beforeEach(async ({ page }) => {
    await setNotificationsAllowed(page, false);
    await getReminderSwitch(page).click();
  });

  test('"Enable in system settings" opens them, and nothing is scheduled', async ({
    page,
  }) => {
    await tapButton(page, 'Enable in system settings');

    expect(await getReminderState(page)).toMatchObject({
      settingsOpenCount: 1,
      scheduledTimesMs: [],
    });
  });

  test('the reminder is scheduled on return, once permission is granted', async ({
    page,
  }) => {
    await tapButton(page, 'Enable in system settings');

    await setNotificationsAllowed(page, true);
    await backgroundApp(page, 20);

    await expect(getButton(page, 'Enable in system settings')).toBeHidden();
    await expect
      .poll(() => getNextScheduledDate(page))
      .toEqual(new Date('2027-03-01T18:00:00Z'));
  });
});
