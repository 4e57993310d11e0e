import { FORMAT_VERSION } from '../../../src/services/storage/formatVersion';
import { tapButton } from '../../journeys/support/app';
import {
  failWritesAfterReload,
  readVersion1Records,
  replaceRecords,
} from '../../journeys/support/storage';
import { defineFlow } from '../defineFlow';

defineFlow('startup', 'free', async (page, inspectState) => {
  await tapButton(page, 'Settings');
  const version = FORMAT_VERSION + 1;
  await replaceRecords(page, {
    formatVersion: JSON.stringify({ version, data: version }),
  });
  await page.reload();
  await inspectState('update', 'Update Pacemark');

  await replaceRecords(page, readVersion1Records());
  await failWritesAfterReload(page);
  await page.reload();
  await inspectState('upgrade', 'Free some space', 2);
});
