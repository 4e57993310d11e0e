import { restartApp, tapButton } from '../../journeys/support/app';
import {
  backgroundApp,
  DAY_SECONDS,
  HOUR_SECONDS,
  skipSeconds,
} from '../../journeys/support/clock';
import { startBehaviourDrill } from '../../journeys/support/drill';
import { startMock } from '../../journeys/support/mock';
import { defineFlow } from '../defineFlow';

defineFlow('notices', 'free', async (page, inspect) => {
  await startBehaviourDrill(page, 'Stamina drill', 'SJ');
  await skipSeconds(page, HOUR_SECONDS);
  await inspect('unreached', 'not reached', 3);
  await tapButton(page, 'Home');
  await startMock(page, 'sprint');
  await backgroundApp(page, DAY_SECONDS + 1);
  await page
    .getByRole('alert')
    .filter({ hasText: 'abandoned' })
    .scrollIntoViewIfNeeded();
  await inspect('abandoned', 'has been abandoned');
  await restartApp(page);
  await page.evaluate(() =>
    window.pacemarkDev.appStorage.setItem('overview', '{'),
  );
  await restartApp(page);
  await inspect('damaged', 'has been set aside');
});
