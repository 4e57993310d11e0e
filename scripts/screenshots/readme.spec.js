// Writes the README's screenshots, of the veteran scenario.
import {
  getButton,
  getHeading,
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
import { getSkillBar } from '../../test/journeys/support/progress';

test('README screenshots', async ({ page }) => {
  async function saveScreenshot(name, landmark) {
    await expect(landmark).toBeVisible();
    await page.screenshot({ path: `docs/images/${name}.png` });
  }

  await openApp(page, 'veteran');
  await saveScreenshot('home', getButton(page, /^Daily drill/));

  await tapButton(page, 'Progress');
  await getSkillBar(page, 'Decision Making').tap();
  await saveScreenshot('types', getHeading(page, 'Question types'));
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');

  await tapButton(page, /^Full mock 2: /);
  await saveScreenshot('report', getButton(page, 'Home'));
  await tapButton(page, 'Home');

  await startMock(page, 'sprint');
  await skipToSection(page, 'QR');
  await skipSeconds(page, 48);
  await goToQuestion(page, 2);
  await tapButton(page, 'Calculator');
  await saveScreenshot('mock', page.getByTestId('calculator'));
});
