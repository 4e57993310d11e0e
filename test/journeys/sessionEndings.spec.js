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
  backgroundApp,
  DAY_SECONDS,
  HOUR_SECONDS,
  skipSeconds,
} from './support/clock';
import { openTaster, startTaster, submitAnswers } from './support/drill';
import { expect, test } from './support/fixtures';
import { skipToSection, startMock } from './support/mock';
import { getPosition, getStem, leavePlayer } from './support/player';
import { getSkillBar } from './support/progress';
import { failWrites } from './support/storage';

test.beforeEach(({ page }) => openApp(page, 'premium'));

test.describe('starting a drill while a mock is in progress', () => {
  test.beforeEach(async ({ page }) => {
    await startMock(page, 'sprint');
    await tapButton(page, 'Next');
    await leavePlayer(page);
    await openTaster(page, 'QR');
    await tapButton(page, 'Start');
  });

  test('"Resume it" returns to the mock', async ({ page }) => {
    await tapModalButton(page, 'Resume it');

    await expect(getPosition(page)).toHaveText('VR · 2 of 12');
  });

  test('"End it now" starts the drill, and counts the questions displayed', async ({
    page,
  }) => {
    await expect(getModal(page)).toContainText('marks the 2 questions');

    await tapModalButton(page, 'End it now');

    await expect(getPosition(page)).toContainText('QR · 1 of');
    await leavePlayer(page);
    await tapButton(page, 'Progress');
    await expect(getSkillBar(page, 'Verbal Reasoning')).toContainText(
      'Unrated · 2 of 20',
    );
  });

  test('"Cancel" leaves the mock in progress', async ({ page }) => {
    await tapModalButton(page, 'Cancel');

    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
    await expect(page.getByTestId('resume')).toContainText('Sprint mock 1');
  });
});

test.describe('an unfinished taster', () => {
  test.beforeEach(async ({ page }) => {
    await startTaster(page, 'VR');
    await submitAnswers(page, 2);
  });

  test('has its deadline in the Leave dialog and on the Resume card', async ({
    page,
  }) => {
    const deadlineText = 'Resume by 10:00 tomorrow';

    await tapButton(page, 'Leave');

    await expect(getModal(page)).toContainText(deadlineText);
    await tapModalButton(page, 'Leave drill');
    await expect(page.getByTestId('resume')).toContainText(deadlineText);
  });

  test('is not called saved while writes are failing', async ({ page }) => {
    await failWrites(page);
    await submitAnswers(page, 1);

    await tapButton(page, 'Leave');

    await expect(getModal(page)).toContainText('keep the app open');
    await expect(getModal(page)).not.toContainText('saved');
  });

  for (const [description, returnToApp] of Object.entries({
    'from the background': page => backgroundApp(page, 25 * HOUR_SECONDS),
    'by a cold start': page => restartApp(page, 25 * HOUR_SECONDS),
  })) {
    test(`has its marks and review on a return ${description} after 25 hours`, async ({
      page,
    }) => {
      await returnToApp(page);

      await expect(page.getByTestId('end-notice')).toContainText('abandoned');
      await tapButton(page, 'See results');
      await expect(
        page.getByRole('img', { name: '2 of 3 marks' }),
      ).toBeVisible();
      await expect(getButton(page, 'Review questions')).toBeEnabled();
    });
  }

  test('can be played through its 24th hour', async ({ page }) => {
    await backgroundApp(page, DAY_SECONDS - HOUR_SECONDS);

    await submitAnswers(page, 1, { seconds: 2 * HOUR_SECONDS });

    await expect(getStem(page, getQuestions('vr-taster')[3])).toBeVisible();
  });
});

test('Home opens the report of a mock whose last section ran out of time', async ({
  page,
}) => {
  await startMock(page, 'sprint');
  await skipToSection(page, 'SJ');
  await leavePlayer(page);

  await skipSeconds(page, HOUR_SECONDS);

  await expect(getText(page, '“Sprint mock 1” ran out of time')).toBeVisible();
  await tapButton(page, 'See results');
  await expect(getHeading(page, 'Report')).toBeVisible();
});
