import { restartApp, tapButton } from '../../journeys/support/app';
import { finishMock, startMock } from '../../journeys/support/mock';
import { failWrites } from '../../journeys/support/storage';
import { defineFlow } from '../defineFlow';

defineFlow('errors', 'premium', async (page, inspectState) => {
  await startMock(page, 'sprint');
  const restoreWrites = await failWrites(page);
  await tapButton(page, 'Next');
  await inspectState('write', 'Couldn’t save');
  await restoreWrites();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await finishMock(page);
  // Until a restart, the latest report is held in memory.
  await restartApp(page);

  const failAppReads = () => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (this.transaction.db.name === 'pacemark') {
        throw new DOMException('Injected read failure', 'UnknownError');
      }
      return get.call(this, key);
    };
  };
  await page.evaluate(failAppReads);
  await tapButton(page, /^Sprint mock 1/);
  await inspectState('session', 'couldn’t be opened');
  await page.addInitScript(failAppReads);
  await page.reload();
  await inspectState('launch', 'couldn’t be read', 2);
});
