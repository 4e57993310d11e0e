import {
  getButton,
  getHeading,
  getRadio,
  getText,
  openApp,
  tapButton,
} from './support/app';
import { getThemedPacks } from './support/bank';
import { DAY_SECONDS, skipSeconds } from './support/clock';
import { enterDrill, getPackButton, openPractice } from './support/drill';
import { expect, test } from './support/fixtures';
import { finishMock, startMock } from './support/mock';
import { findDisplayedQuestion } from './support/player';
import { buyPlan, startPurchase } from './support/purchases';
import { setBillingOutcome } from './support/services';

const openPaywall = page => tapButton(page, 'Start full mock, locked');

test.beforeEach(({ page }) => openApp(page, 'free'));

test.describe('the Paywall', () => {
  test('opens on a labelled sample of the coaching, with the trial in reach', async ({
    page,
  }) => {
    await openPaywall(page);

    await expect(page.getByTestId('sample')).toContainText(/^Sample/);
    await expect(page.getByTestId('sample')).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Start 7-day free trial')).toBeInViewport();
  });

  test('shows three plans with the store’s prices', async ({ page }) => {
    await openPaywall(page);

    await expect(page.getByRole('radio')).toHaveText([
      /^Monthly.*£9\.99/,
      /^3 months.*£22\.99/,
      /^Lifetime.*£39\.99/,
    ]);
  });

  test('shows that there is a choice of plans on a small phone', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });

    await openPaywall(page);

    await expect(getRadio(page, /^3 months.*£/)).toBeInViewport({ ratio: 0.5 });
  });

  test('opened offline, loads the prices on a retry', async ({ page }) => {
    await setBillingOutcome(page, 'offline');
    await openPaywall(page);
    await expect(page.getByRole('alert')).toContainText('offline');

    await setBillingOutcome(page, 'success');
    await tapButton(page, 'Load prices again');

    await expect(getButton(page, 'Start 7-day free trial')).toBeEnabled();
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('gives the reason for a refused purchase, and unlocks nothing', async ({
    page,
  }) => {
    await setBillingOutcome(page, 'refused', ['purchase']);
    await openPaywall(page);

    await startPurchase(page, 'Lifetime');

    await expect(page.getByRole('alert')).toContainText('refused');
    await tapButton(page, 'Back');
    await expect(getButton(page, 'Start full mock, locked')).toBeVisible();
  });
});

test('the result of a restore in Settings is in view on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await tapButton(page, 'Settings');

  await tapButton(page, 'Restore purchases');

  await expect(getText(page, 'no active Premium purchase')).toBeInViewport({
    ratio: 1,
  });
});

test.describe('a purchase', () => {
  test('goes on to the full mock that was tapped', async ({ page }) => {
    await openPaywall(page);

    await buyPlan(page, 'Monthly');

    await expect(getHeading(page, 'Full mock 1')).toBeVisible();
    await tapButton(page, 'Back');
    await expect(getButton(page, 'Start full mock')).toBeVisible();
  });

  test('goes on to the pack that was tapped', async ({ page }) => {
    const [pack] = getThemedPacks('DM');
    await openPractice(page, 'DM');
    await getPackButton(page, pack).click();

    await buyPlan(page, '3 months');

    await enterDrill(page);
    expect(pack.questions).toContain(await findDisplayedQuestion(page));
  });

  test('returns to the report that was tapped, now unlocked', async ({
    page,
  }) => {
    await startMock(page, 'sprint');
    await finishMock(page);
    await tapButton(page, 'Unlock the full report');

    await buyPlan(page, 'Lifetime');

    await expect(getButton(page, /^Time: \d+ marks/)).toBeVisible();
    await expect(getText(page, /^Locked$/)).toHaveCount(0);
  });

  test('starts no mock from an intro left open past the end of grace', async ({
    page,
  }) => {
    await openPaywall(page);
    await buyPlan(page, 'Monthly');
    await setBillingOutcome(page, 'offline');
    await skipSeconds(page, (7 + 3) * DAY_SECONDS + 1);

    await tapButton(page, 'Start');

    await expect(getHeading(page, 'See where every mark goes')).toBeVisible();
  });
});
