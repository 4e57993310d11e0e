import {
  getButton,
  getHeading,
  getImage,
  getRadio,
  openApp,
  restartApp,
  tapButton,
} from './support/app';
import { backgroundApp, DAY_SECONDS } from './support/clock';
import { startDailyDrill, submitAnswers } from './support/drill';
import { expect, test } from './support/fixtures';
import { enterSection, finishMock, startMock } from './support/mock';
import {
  getDailyTask,
  getTasks,
  getTodayCard,
  toggleWeekday,
} from './support/plan';
import { leavePlayer } from './support/player';

test('one button leads a newcomer through the day, and then to the report’s next action', async ({
  page,
}) => {
  await openApp(page, 'premium');

  await startDailyDrill(page);
  await submitAnswers(page, 10);
  await tapButton(page, 'Home');
  await tapButton(page, 'Start today’s mock');
  await tapButton(page, 'Start');
  await enterSection(page, 'VR');
  await finishMock(page);
  await tapButton(page, 'Home');

  await expect(getTasks(page)).toHaveText([
    /^Daily drill.*Done$/,
    /^Sprint mockDone$/,
    /Your report’s next action/,
  ]);
  await tapButton(page, 'Take your next action');
  await expect(getHeading(page, 'Triage drill')).toBeVisible();
});

test('Resume is in view after leaving a mock that was started from the end of Home', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, 'premium');
  await startMock(page, 'sprint');

  await leavePlayer(page);

  await expect(getButton(page, 'Resume')).toBeInViewport();
});

test('a trainer on the list opens its intro', async ({ page }) => {
  await openApp(page, 'free');
  await tapButton(page, 'Settings');
  await tapButton(page, /^Study plan/);
  await getRadio(page, '20 minutes').click();
  await restartApp(page);

  await tapButton(page, /^Calculator trainer/);

  await expect(getHeading(page, 'Calculator')).toBeVisible();
});

// The veteran has practised daily for three weeks, and has the test on Thursday 25 March.
test.describe('the veteran’s plan', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, 'veteran');
    await tapButton(page, 'Plan');
  });

  test('moves the last full mock to the day that has two free hours', async ({
    page,
  }) => {
    await expect(page.getByTestId('plan-lead')).toContainText(
      'on Sun 21 Mar, 4 days before',
    );

    await tapButton(page, 'Adjust plan');
    await toggleWeekday(page, 'Days with two free hours', 'Sunday');
    await tapButton(page, 'Done');
    await tapButton(page, /^Show all/);

    await expect(
      page.getByTestId('planned-paper').filter({ hasText: 'Full mock' }),
    ).toContainText('Sat20 Mar');
  });

  test('keeps a rest day, on which the daily drill is optional', async ({
    page,
  }) => {
    await tapButton(page, 'Adjust plan');
    await toggleWeekday(page, 'Rest days', 'Monday');
    await restartApp(page);

    await expect(getTodayCard(page)).toContainText('Rest day');
    await expect(getDailyTask(page)).toContainText('Optional today');
    await expect(getButton(page, 'Start today’s drill')).toBeHidden();
  });

  test('marks the days practised, and leaves a missed day blank', async ({
    page,
  }) => {
    await backgroundApp(page, DAY_SECONDS);

    await expect(getImage(page, '28 February, Practised')).toBeVisible();
    await expect(getImage(page, '1 March')).toBeVisible();
    await expect(page.getByTestId('last-week')).toContainText(
      'You practised on 6 of the 7 days.',
    );
  });

  test('leads to the test-day plan', async ({ page }) => {
    await tapButton(page, /^My test-day plan/);

    await expect(getHeading(page, 'My test-day plan')).toBeVisible();
  });
});
