import {
  getButton,
  getModal,
  getText,
  openApp,
  restartApp,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  createCorrectSteps,
  finishMock,
  getHeadlineScore,
  playQuestions,
  startMock,
} from './support/mock';
import { resetProgress } from './support/progress';
import {
  failWrites,
  readVersion1Records,
  replaceRecords,
  waitForWrites,
} from './support/storage';

test.beforeEach(({ page }) => openApp(page, 'premium'));

test.describe('when storage is full', () => {
  test('the user is told, and the mock goes on to its report', async ({
    page,
  }) => {
    await startMock(page, 'sprint');
    await failWrites(page);

    await playQuestions(page, 'sprint-1-vr', createCorrectSteps(2));

    await expect(page.getByRole('alert')).toContainText('Couldn’t save.');
    await finishMock(page);
    await expect(getHeadlineScore(page, 'sprint-1', 2)).toBeVisible();
  });

  test('the failed writes are retried once there is space', async ({
    page,
  }) => {
    await startMock(page, 'sprint');
    const restoreWrites = await failWrites(page);
    await playQuestions(page, 'sprint-1-vr', createCorrectSteps(2));
    await expect(page.getByRole('alert')).toBeVisible();

    await restoreWrites();

    await expect(page.getByRole('alert')).toBeHidden();
    await restartApp(page);
    await tapButton(page, 'Resume');
    await tapButton(page, 'Navigator');
    await expect(getButton(page, /^Question \d+, Answered/)).toHaveText([
      '1',
      '2',
    ]);
  });

  test('the Leave dialog does not say that the answers are saved', async ({
    page,
  }) => {
    await startMock(page, 'sprint');
    await failWrites(page);
    await tapButton(page, 'Next');

    await tapButton(page, 'Leave');

    await expect(getModal(page)).toContainText('not stored yet');
    await expect(getModal(page)).not.toContainText('saved');
  });

  test('a reset goes ahead, and holds after a restart', async ({ page }) => {
    await replaceRecords(page, readVersion1Records());
    await page.reload();
    await getButton(page, 'Resume').waitFor();
    await waitForWrites(page);
    await failWrites(page);

    await resetProgress(page);
    await page.reload();

    await tapButton(page, 'Progress');
    await expect(getText(page, 'No sessions yet.')).toBeVisible();
  });
});
