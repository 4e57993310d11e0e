import { getRadio, openApp, restartApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { startMock } from './support/mock';
import { setSystemScheme, waitForTheme } from './support/theme';

test.beforeEach(({ page }) => openApp(page, 'free'));

test('the theme follows the system by default', async ({ page }) => {
  await waitForTheme(page, 'light');

  await setSystemScheme(page, 'dark');

  await waitForTheme(page, 'dark');
});

test('Light overrides a dark system until System is chosen again', async ({
  page,
}) => {
  await setSystemScheme(page, 'dark');
  await tapButton(page, 'Settings');

  await getRadio(page, 'Light').click();
  await waitForTheme(page, 'light');

  await getRadio(page, 'System').click();
  await waitForTheme(page, 'dark');
});

test('Dark is kept after a restart', async ({ page }) => {
  await tapButton(page, 'Settings');
  await getRadio(page, 'Dark').click();

  await restartApp(page);

  await waitForTheme(page, 'dark');
});

test('a change of theme keeps the question and its answer on screen', async ({
  page,
}) => {
  await startMock(page, 'sprint');
  await page.getByRole('radio').nth(1).click();

  await setSystemScheme(page, 'dark');

  await waitForTheme(page, 'dark');
  await expect(page.getByRole('radio').nth(1)).toBeChecked();
});
