import {
  getButton,
  getHeading,
  getModal,
  getText,
  openApp,
  restartApp,
  tapButton,
  tapModalButton,
} from './support/app';
import { getQuestions } from './support/bank';
import {
  advanceTimers,
  backgroundApp,
  HOUR_SECONDS,
  pauseTimers,
  shiftWallClock,
  skipSeconds,
} from './support/clock';
import { expect, test } from './support/fixtures';
import {
  finishMock,
  getHeadlineScore,
  skipToSection,
  startMock,
} from './support/mock';
import { answerQuestion, getPosition, leavePlayer } from './support/player';
import { getHapticCounts } from './support/services';

const VR_QUESTIONS = getQuestions('sprint-1-vr');

test.beforeEach(async ({ page }) => {
  await openApp(page, 'premium');
  await startMock(page, 'sprint');
});

test('time in the background counts against the section but not the question', async ({
  page,
}) => {
  await skipSeconds(page, 10);
  await backgroundApp(page, 60);
  await skipSeconds(page, 5);

  await expect(page.getByRole('timer')).toHaveText('4:45');
  await finishMock(page);
  await tapButton(page, 'Review questions');
  await expect(getText(page, /^15\ss against a target/)).toBeVisible();
});

test('time in the navigator and the section review does not count against the question', async ({
  page,
}) => {
  await skipSeconds(page, 10);
  for (const buttonName of ['Navigator', 'End section']) {
    await tapButton(page, buttonName);
    await skipSeconds(page, 30);
    await tapButton(page, 'Back to question');
  }

  await expect(page.getByRole('timer')).toHaveText('4:50');
  await finishMock(page);
  await tapButton(page, 'Review questions');
  await expect(getText(page, /^10\ss against a target/)).toBeVisible();
});

test('setting the device clock back gains no time', async ({ page }) => {
  await skipSeconds(page, 20);
  await shiftWallClock(page, -HOUR_SECONDS);
  await skipSeconds(page, 10);

  await expect(page.getByRole('timer')).toHaveText('5:30');
  await finishMock(page);
  await tapButton(page, 'Review questions');
  await expect(getText(page, /^30\ss against a target/)).toBeVisible();
});

test('setting the device clock back does not reopen an expired section', async ({
  page,
}) => {
  await backgroundApp(page, 7 * 60);
  await expect(getPosition(page)).toHaveText('DM · 1 of 9');

  await shiftWallClock(page, -HOUR_SECONDS);
  await restartApp(page);
  await tapButton(page, 'Resume');

  await expect(getPosition(page)).toHaveText('DM · 1 of 9');
  await expect(page.getByRole('timer')).toHaveText('10:00');
});

test('an answer after the deadline is refused', async ({ page }) => {
  // With the tick paused, the question is still on screen after its deadline.
  await pauseTimers(page);
  await answerQuestion(page, VR_QUESTIONS[0], { seconds: 6 * 60 + 0.1 });
  await advanceTimers(page, 1);
  await tapButton(page, 'Continue');
  await page.clock.resume();

  await finishMock(page);
  await expect(getHeadlineScore(page, 'sprint-1', 0)).toBeVisible();
});

test('expiry of the last section in the background opens the report with a notice', async ({
  page,
}) => {
  await skipToSection(page, 'SJ');

  await backgroundApp(page, 8 * 60);

  await expect(getHeading(page, 'Report')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText(
    'The last section ran out of time while you were away.',
  );
});

test('Leave in the last section’s closing review opens the report', async ({
  page,
}) => {
  await skipToSection(page, 'SJ');
  await skipSeconds(page, 7 * 60);
  await expect(page.getByRole('alert')).toContainText('Your report opens');

  await tapButton(page, 'Leave');

  await expect(getHeading(page, 'Report')).toBeVisible();
});

test.describe('expiry in the foreground', () => {
  test.beforeEach(async ({ page }) => {
    await pauseTimers(page);
    await skipSeconds(page, 6 * 60 - 1);
    await advanceTimers(page, 1);
    await expect(page.getByRole('alert')).toHaveText(
      'Time’s up. Decision Making starts in a few seconds.',
    );
  });

  test('plays one warning haptic', async ({ page }) => {
    await advanceTimers(page, 3);

    expect(await getHapticCounts(page)).toEqual({
      tapCount: 0,
      warningCount: 1,
    });
  });

  test('shows a read-only section review', async ({ page }) => {
    await advanceTimers(page, 3);

    await expect(getButton(page, /^Question 1 /)).toBeDisabled();
    await expect(getButton(page, 'Back to question')).toBeHidden();
  });

  test('Continue opens the next section with its full time', async ({
    page,
  }) => {
    await advanceTimers(page, 3);

    await tapButton(page, 'Continue');

    await expect(getPosition(page)).toHaveText('DM · 1 of 9');
    await expect(page.getByRole('timer')).toHaveText('10:00');
  });
});

test.describe('Leave', () => {
  test('asks first, and says that the clock keeps running', async ({
    page,
  }) => {
    await tapButton(page, 'Leave');

    await expect(getModal(page)).toContainText('The clock keeps running');
    await tapModalButton(page, 'Stay');
    await expect(getPosition(page)).toHaveText('VR · 1 of 12');
  });

  test('keeps the clock running on Home', async ({ page }) => {
    await leavePlayer(page);

    await skipSeconds(page, 100);

    await expect(getButton(page, 'Resume')).toBeVisible();
    await expect(page.getByRole('timer')).toHaveText('4:20');
  });

  test('has its dialog closed by expiry', async ({ page }) => {
    await tapButton(page, 'Leave');
    await expect(getModal(page)).toContainText('Leave this mock?');

    await pauseTimers(page);
    await skipSeconds(page, 6 * 60 - 1);
    await advanceTimers(page, 1);

    await expect(getModal(page)).toBeHidden();
    await advanceTimers(page, 1);
    await tapButton(page, 'Continue');
    await expect(getPosition(page)).toHaveText('DM · 1 of 9');
  });
});

test.describe('on the device clock', () => {
  test.use({ isClockFrozen: false });

  test('the countdown runs without input', async ({ page }) => {
    await expect(page.getByRole('timer')).toHaveText(/^5:\d\d$/);
  });
});
