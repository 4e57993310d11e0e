// Writes the README's screenshots, of the veteran scenario.
import {
  getHeading,
  getRadio,
  openApp,
  tapButton,
} from '../../test/journeys/support/app';
import { skipSeconds } from '../../test/journeys/support/clock';
import { expect, test } from '../../test/journeys/support/fixtures';
import {
  goToQuestion,
  skipToSection,
  startMock,
} from '../../test/journeys/support/mock';

test('README screenshots', async ({ page }) => {
  async function saveScreenshot(name, landmark) {
    await expect(landmark).toBeVisible();
    await page.screenshot({ path: `docs/images/${name}.png` });
  }

  await openApp(page, 'veteran');
  await saveScreenshot('home', getHeading(page, 'Readiness'));

  await tapButton(page, 'Progress');
  await saveScreenshot('progress', getHeading(page, 'Behaviours'));
  await tapButton(page, 'Back');

  await tapButton(page, /^Full mock 2/);
  await saveScreenshot('report', getRadio(page, 'All'));
  await tapButton(page, 'Home');

  await startMock(page, 'sprint');
  await skipToSection(page, 'QR');
  await skipSeconds(page, 48);
  await goToQuestion(page, 2);
  await tapButton(page, 'Calculator');
  await saveScreenshot('mock', page.getByTestId('calculator'));
});
