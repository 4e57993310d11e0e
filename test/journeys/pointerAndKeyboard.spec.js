import {
  getButton,
  getHeading,
  getModal,
  openApp,
  tapButton,
  tapModalButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { startMock } from './support/mock';
import { getHistoryRows } from './support/progress';

test.use({ hasTouch: false });

test('a keyboard cannot answer the question under the navigator', async ({
  page,
}) => {
  await openApp(page, 'free');
  await startMock(page, 'sprint');
  await tapButton(page, 'Navigator');

  await page.getByRole('radio', { includeHidden: true }).first().press('Enter');

  await expect(getButton(page, /^Question 1,/)).toHaveAccessibleName(
    'Question 1, Incomplete, Current',
  );
});

test('a mouse swipe asks to delete a session without opening it', async ({
  page,
}) => {
  await openApp(page, 'veteran');
  await tapButton(page, 'Progress');
  const row = getHistoryRows(page).filter({ hasText: 'Full mock 2' });
  await row.hover();
  const { y, height } = await row.boundingBox();

  await page.mouse.down();
  await page.mouse.move(60, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(getModal(page)).toContainText('Delete this session?');
  await tapModalButton(page, 'Cancel');
  await expect(getHeading(page, 'Progress')).toBeVisible();
});
