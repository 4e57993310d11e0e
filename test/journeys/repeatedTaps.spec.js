import {
  getButton,
  getModal,
  getText,
  openApp,
  tapButton,
} from './support/app';
import { advanceTimers, pauseTimers, skipSeconds } from './support/clock';
import { expect, test } from './support/fixtures';
import { doubleTapAcrossTransition } from './support/gestures';
import { getSectionReview, startMock } from './support/mock';
import { getPosition, leavePlayer } from './support/player';

async function expectFirstQuestionUnflagged(page) {
  await tapButton(page, 'Navigator');
  await expect(getButton(page, /^Question 1,/)).toHaveAccessibleName(
    'Question 1, Incomplete, Current',
  );
}

test.beforeEach(({ page }) => openApp(page, 'premium'));

test('a double tap on Start starts one mock', async ({ page }) => {
  await tapButton(page, 'Start sprint mock');

  await getButton(page, 'Start').dblclick();

  await expect(getPosition(page)).toHaveText('VR · 1 of 12');
  await leavePlayer(page);
  await expect(getText(page, 'Sprint mock 1')).toBeVisible();
  await tapButton(page, 'Progress');
  await expect(getText(page, 'No sessions yet.')).toBeVisible();
});

test('a double tap on Start does not flag the first question', async ({
  page,
}) => {
  await tapButton(page, 'Start sprint mock');
  await pauseTimers(page);

  await doubleTapAcrossTransition(getButton(page, 'Start'));
  await page.clock.resume();

  await expectFirstQuestionUnflagged(page);
});

test('a double tap on "End now" closes one section', async ({ page }) => {
  await startMock(page, 'sprint');
  await tapButton(page, 'End section');
  await tapButton(getSectionReview(page), 'End section');
  await expect(getModal(page)).toBeVisible();

  // Paused timers keep both taps inside the dialog's fade-out on a slow machine.
  await pauseTimers(page);
  await getButton(page, 'End now').dblclick();
  await page.clock.resume();

  await expect(getModal(page)).toBeHidden();
  await expect(getPosition(page)).toHaveText('DM · 1 of 9');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('a double tap on Continue does not flag the next section’s first question', async ({
  page,
}) => {
  await startMock(page, 'sprint');
  await pauseTimers(page);
  await skipSeconds(page, 6 * 60);
  await advanceTimers(page, 2);

  await doubleTapAcrossTransition(getButton(page, 'Continue'));
  await page.clock.resume();

  await expect(getPosition(page)).toHaveText('DM · 1 of 9');
  await expectFirstQuestionUnflagged(page);
});

test('every quick tap on Next counts', async ({ page }) => {
  await startMock(page, 'sprint');

  await getButton(page, 'Next').click({ clickCount: 5 });

  await expect(getPosition(page)).toHaveText('VR · 6 of 12');
});
