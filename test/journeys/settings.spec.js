import {
  getButton,
  getHeading,
  getModal,
  getRadio,
  getText,
  openApp,
  restartApp,
  tapButton,
  tapModalButton,
} from './support/app';
import { getQuestions } from './support/bank';
import { backgroundApp, DAY_SECONDS } from './support/clock';
import { startTaster } from './support/drill';
import { expect, test } from './support/fixtures';
import { skipToSection, startMock } from './support/mock';
import { leavePlayer } from './support/player';
import { resetProgress } from './support/progress';

async function pickJulyTestDate(page, day) {
  await tapButton(page, /^Test date/);
  await tapButton(getModal(page), String(day));
  await tapModalButton(page, 'Save date');
}

test('the region and test date chosen in onboarding are kept', async ({
  page,
}) => {
  await openApp(page, 'new');
  await tapButton(page, 'Skip');
  await expect(getText(page, 'not affiliated with')).toBeVisible();

  await getRadio(page, /^ANZ/).click();
  await pickJulyTestDate(page, 20);
  await tapButton(page, 'Start practising');
  await restartApp(page);

  await tapButton(page, 'Settings');
  await expect(getRadio(page, /^ANZ/)).toBeChecked();
  await expect(getButton(page, 'Test date 20 July 2027')).toBeVisible();
});

test('the region picks the consortium in the non-affiliation notice', async ({
  page,
}) => {
  await openApp(page, 'free');
  await tapButton(page, 'Settings');
  await expect(getText(page, 'endorsed by the UCAT Consortium.')).toBeVisible();

  await getRadio(page, /^ANZ/).click();

  await expect(
    getText(page, 'endorsed by the UCAT ANZ Consortium.'),
  ).toBeVisible();
});

test('each information page opens inside the app', async ({ page }) => {
  await openApp(page, 'free');
  await tapButton(page, 'Settings');

  for (const title of [
    'How this is measured',
    'How the questions were made',
    'Terms of use',
    'Privacy',
  ]) {
    await tapButton(page, title);
    await expect(getHeading(page, title)).toBeVisible();
    await tapButton(page, 'Back');
  }
});

test.describe('a test date of 15 July, picked at 08:00 in Auckland', () => {
  // In UTC it is still 28 February, and daylight saving ends before July.
  test.use({
    timezoneId: 'Pacific/Auckland',
    startTime: '2027-03-01T08:00:00+13:00',
  });

  test.beforeEach(async ({ page }) => {
    await openApp(page, 'free');
    await tapButton(page, 'Settings');
    await pickJulyTestDate(page, 15);
  });

  test('stays 15 July, 136 days away', async ({ page }) => {
    await restartApp(page);

    await expect(getButton(page, '136 days to your test')).toBeVisible();
    await tapButton(page, 'Settings');
    await expect(getButton(page, 'Test date 15 July 2027')).toBeVisible();
  });

  test('counts down to the day, and never below zero', async ({ page }) => {
    await tapButton(page, 'Back');

    await backgroundApp(page, 135 * DAY_SECONDS);
    await expect(getButton(page, '1 day to your test')).toBeVisible();
    await backgroundApp(page, DAY_SECONDS);
    await expect(getButton(page, 'Your test is today')).toBeVisible();
    await backgroundApp(page, DAY_SECONDS);
    await expect(getButton(page, 'Test date has passed')).toBeVisible();
  });

  test('can be changed', async ({ page }) => {
    await pickJulyTestDate(page, 22);

    await expect(getButton(page, 'Test date 22 July 2027')).toBeVisible();
  });

  test('can be cleared', async ({ page }) => {
    await tapButton(page, 'Clear test date');

    await tapButton(page, 'Back');
    await expect(getButton(page, 'Set your test date')).toBeVisible();
  });
});

test.describe('25% extra time', () => {
  async function setExtraTime(page, name) {
    await tapButton(page, 'Settings');
    await getRadio(page, name).click();
    await tapButton(page, 'Back');
  }

  test.beforeEach(async ({ page }) => {
    await openApp(page, 'free');
    await setExtraTime(page, '+25%');
  });

  test('scales the section time', async ({ page }) => {
    await startMock(page, 'sprint');

    await expect(page.getByRole('timer')).toHaveText('7:30');
  });

  test('scales the target time', async ({ page }) => {
    const [{ targetSeconds }] = getQuestions('qr-taster');

    await startTaster(page, 'QR');

    await expect(
      getText(page, `0 s of ${Math.round(1.25 * targetSeconds)} s target`),
    ).toBeVisible();
  });

  test('stays with a mock that started with it', async ({ page }) => {
    await startMock(page, 'sprint');
    await leavePlayer(page);

    await setExtraTime(page, 'Standard');
    await tapButton(page, 'Resume');
    await skipToSection(page, 'DM');

    await expect(page.getByRole('timer')).toHaveText('12:30');
  });
});

test.describe('"Reset all progress"', () => {
  test('stays disabled until the whole word is typed', async ({ page }) => {
    await openApp(page, 'free');
    await tapButton(page, 'Settings');
    await tapButton(page, 'Reset all progress');

    await page.getByRole('textbox').fill('RESE');
    await expect(getButton(page, 'Reset')).toBeDisabled();

    await page.getByRole('textbox').fill('RESET');
    await expect(getButton(page, 'Reset')).toBeEnabled();
  });

  test('confirmed with " reset ", clears the progress and keeps the settings', async ({
    page,
  }) => {
    await openApp(page, 'veteran');

    await resetProgress(page, ' reset ');

    await expect(getText(page, 'Not enough data')).toBeVisible();
    await restartApp(page);
    await expect(getButton(page, '24 days to your test')).toBeVisible();
    await tapButton(page, 'Progress');
    await expect(getText(page, 'No sessions yet.')).toBeVisible();
    await expect(getButton(page, /Unrated · 0 of 20$/)).toHaveCount(8);
  });
});
