import { openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { startMock } from './support/mock';
import { leavePlayer } from './support/player';
import { resetProgress } from './support/progress';

test('readiness says that it needs Premium only once free practice cannot give a band', async ({
  page,
}) => {
  const readiness = page.getByTestId('readiness');
  await openApp(page, 'free');
  await expect(readiness).not.toContainText('Premium');
  await startMock(page, 'sprint');
  await leavePlayer(page);
  await expect(readiness).not.toContainText('Premium');

  await resetProgress(page);

  await expect(readiness).toContainText('so it needs Premium');
});
