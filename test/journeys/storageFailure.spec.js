import { getButton, openApp, restartApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import {
  createCorrectSteps,
  finishMock,
  getHeadlineScore,
  playQuestions,
  startMock,
} from './support/mock';
import { failWrites } from './support/storage';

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
});
