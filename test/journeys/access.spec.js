import {
  getButton,
  getHeading,
  getImage,
  getText,
  openApp,
  restartApp,
  tapButton,
} from './support/app';
import { getThemedPacks } from './support/bank';
import { backgroundApp, DAY_SECONDS, skipSeconds } from './support/clock';
import { openPractice } from './support/drill';
import { expect, test } from './support/fixtures';
import {
  createCorrectSteps,
  finishMock,
  playQuestions,
  SECTION_IDS,
  startMock,
} from './support/mock';
import { resetProgress } from './support/progress';
import { buyPlan } from './support/purchases';
import { setAccountPlan, setBillingOutcome } from './support/services';

test('a free user has one free taster in each section, and its other packs are locked', async ({
  page,
}) => {
  await openApp(page, 'free');

  for (const sectionId of SECTION_IDS) {
    await openPractice(page, sectionId);
    await expect(
      getButton(page, /taster (\d+) questions · \1 new Free$/),
    ).toHaveCount(1);
    await expect(
      getButton(page, / (\d+) questions · \1 new Locked$/),
    ).toHaveCount(getThemedPacks(sectionId).length);
    await tapButton(page, 'Back');
  }
});

test.describe('after the free sprint', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, 'free');
    await startMock(page, 'sprint');
    await playQuestions(page, 'sprint-1-vr', [{ result: 'wrong', seconds: 2 }]);
    await finishMock(page);
  });

  test('the report’s locked panels hold no real figures', async ({ page }) => {
    await expect(getText(page, /^Locked$/)).toHaveCount(5);

    // The text includes hidden elements, and the ARIA snapshot includes labels.
    const main = page.getByRole('main');
    for (const content of [
      await main.textContent(),
      await main.ariaSnapshot(),
    ]) {
      const [, lockedContent] = content.split('Unlock the full report');
      expect(lockedContent).toContain('Your next action');
      expect(lockedContent).not.toMatch(/[\d½%]/);
      expect(content).not.toMatch(/(Time|Rushing|Accuracy): /);
    }
  });

  test('Question review does not reveal the locked cause of a lost mark', async ({
    page,
  }) => {
    await tapButton(page, 'Review questions');

    await expect(getText(page, /^Wrong · /)).toBeVisible();
    await expect(page.getByText('Lost to rushing')).toHaveCount(0);
  });

  test('the locked chart in Progress holds no real figures', async ({
    page,
  }) => {
    await tapButton(page, 'Home');
    await tapButton(page, 'Progress');

    await expect(getButton(page, 'Unlock with Premium')).toBeVisible();
    await expect(page.getByRole('main')).not.toContainText('%');
    await expect(getImage(page, /marks lost/)).toHaveCount(0);
  });
});

test('a full mock can be finished after premium lapses during it', async ({
  page,
}) => {
  await openApp(page, 'premium');
  await startMock(page, 'full');

  await setAccountPlan(page, null);
  await backgroundApp(page, 1);
  await playQuestions(page, 'full-1-vr', createCorrectSteps(2));
  await restartApp(page);
  await expect(getButton(page, 'Start full mock, locked')).toBeVisible();
  await tapButton(page, 'Resume');
  await finishMock(page);

  await expect(getImage(page, /^2 of \d+ marks$/)).toBeVisible();
  await expect(getButton(page, 'Unlock the full report')).toBeVisible();
});

test('offline, premium lasts until 3 days after its expiry', async ({
  page,
}) => {
  await openApp(page, 'free');
  await tapButton(page, 'Start full mock, locked');
  await buyPlan(page, 'Monthly');
  await expect(getHeading(page, 'Full mock 1')).toBeVisible();
  await setBillingOutcome(page, 'offline');

  // The cached entitlement expires with the 7-day trial.
  await skipSeconds(page, (7 + 3) * DAY_SECONDS - 60);
  await restartApp(page);
  await expect(getButton(page, 'Start full mock')).toBeVisible();

  await backgroundApp(page, 120);
  await expect(getButton(page, 'Start full mock, locked')).toBeVisible();
});

test('a restored lifetime plan survives an offline restart and a reset', async ({
  page,
}) => {
  await openApp(page, 'free');
  await tapButton(page, 'Settings');
  await setAccountPlan(page, 'lifetime');
  await expect(getButton(page, /^Free plan/)).toBeVisible();

  await tapButton(page, 'Restore purchases');
  await expect(getText(page, 'Premium: Lifetime')).toBeVisible();

  await setBillingOutcome(page, 'offline');
  await restartApp(page);
  await expect(getButton(page, 'Start full mock')).toBeVisible();

  await resetProgress(page);
  await restartApp(page);
  await expect(getButton(page, 'Start full mock')).toBeVisible();
});
