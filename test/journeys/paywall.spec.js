import {
  getButton,
  getHeading,
  getText,
  openApp,
  tapButton,
} from './support/app';
import { ALL_QUESTIONS, getThemedPacks } from './support/bank';
import { advanceTimers, backgroundApp, pauseTimers } from './support/clock';
import { enterDrill, getPackButton, openPractice } from './support/drill';
import { expect, test } from './support/fixtures';
import { finishMock, startMock } from './support/mock';
import { findDisplayedQuestion } from './support/player';
import { setBillingOutcome } from './support/services';

const openPaywall = page => tapButton(page, 'Start full mock, locked');

test.beforeEach(({ page }) => openApp(page, 'free'));

test.describe('the Paywall', () => {
  test('shows three plans with the store’s prices, and the monthly trial', async ({
    page,
  }) => {
    await openPaywall(page);

    await expect(
      getButton(page, /^Monthly £9\.99 7 days free, then £9\.99 a month/),
    ).toBeEnabled();
    await expect(getButton(page, /^3 months £22\.99/)).toBeEnabled();
    await expect(getButton(page, /^Lifetime £39\.99/)).toBeEnabled();
  });

  test('gives true question counts', async ({ page }) => {
    const freeCount = 4 * 12 + 47;
    const premiumCount = ALL_QUESTIONS.length.toLocaleString('en-GB');

    await openPaywall(page);

    await expect(
      page.getByRole('row', { name: 'Questions' }).getByRole('cell'),
    ).toHaveText(['Questions', String(freeCount), premiumCount]);
  });

  test('disables the plans while their prices load', async ({ page }) => {
    await setBillingOutcome(page, 'noAnswer');
    await pauseTimers(page);

    await openPaywall(page);

    await expect(
      page.getByRole('button', { name: 'Loading the price', disabled: true }),
    ).toHaveCount(3);
  });

  test('opened offline, loads the prices on a retry', async ({ page }) => {
    await setBillingOutcome(page, 'offline');
    await openPaywall(page);
    await expect(page.getByRole('alert')).toContainText('offline');

    await setBillingOutcome(page, 'success');
    await tapButton(page, /^Monthly No price from the store/);

    await expect(getButton(page, /^Monthly £9\.99/)).toBeEnabled();
    await expect(page.getByRole('alert')).toBeHidden();
  });

  for (const outcome of ['cancelled', 'refused']) {
    test(`gives the reason for a ${outcome} purchase, and unlocks nothing`, async ({
      page,
    }) => {
      await setBillingOutcome(page, outcome, ['purchase']);
      await openPaywall(page);

      await tapButton(page, /^Lifetime/);

      await expect(page.getByRole('alert')).toContainText(outcome);
      await tapButton(page, 'Back');
      await expect(getButton(page, 'Start full mock, locked')).toBeVisible();
    });
  }

  test('says when there is no purchase to restore', async ({ page }) => {
    await openPaywall(page);

    await tapButton(page, 'Restore purchases');

    await expect(page.getByRole('alert')).toContainText(
      'no active Premium purchase to restore',
    );
  });
});

test.describe('a purchase', () => {
  test('goes on to the full mock that was tapped', async ({ page }) => {
    await openPaywall(page);

    await tapButton(page, /^Monthly/);

    await expect(getHeading(page, 'Full mock 1')).toBeVisible();
    await tapButton(page, 'Back');
    await expect(getButton(page, 'Start full mock')).toBeVisible();
  });

  test('goes on to the pack that was tapped', async ({ page }) => {
    const [pack] = getThemedPacks('DM');
    await openPractice(page, 'DM');
    await getPackButton(page, pack).click();

    await tapButton(page, /^3 months/);

    await enterDrill(page);
    expect(pack.questions).toContain(await findDisplayedQuestion(page));
  });

  test('returns to the report that was tapped, now unlocked', async ({
    page,
  }) => {
    await startMock(page, 'sprint');
    await finishMock(page);
    await tapButton(page, 'Unlock the full report');

    await tapButton(page, /^Lifetime/);

    await expect(getButton(page, /^Time: \d+ marks/)).toBeVisible();
    await expect(getText(page, /^Locked$/)).toHaveCount(0);
  });

  test('that succeeds after the 15 s timeout unlocks at the next entitlement check', async ({
    page,
  }) => {
    await setBillingOutcome(page, 'lateSuccess', ['purchase']);
    await openPaywall(page);
    await expect(getButton(page, /^Lifetime/)).toBeEnabled();
    await pauseTimers(page);

    await tapButton(page, /^Lifetime/);
    await advanceTimers(page, 14);
    await expect(getButton(page, /^Lifetime/)).toBeDisabled();
    await advanceTimers(page, 1);
    await expect(page.getByRole('alert')).toContainText('offline');

    await backgroundApp(page, 1);
    await expect(getHeading(page, 'Full mock 1')).toBeVisible();
  });
});
