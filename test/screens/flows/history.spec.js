import { tapButton } from '../../journeys/support/app';
import { defineFlow } from '../defineFlow';

defineFlow('history', 'veteran', async (page, inspectState) => {
  await inspectState('home', 'Latest report', 4);
  await tapButton(page, 'Progress');
  await inspectState('progress', 'History', 6);
  await tapButton(page, 'Edit');
  await inspectState('edit', 'Done', 2);
  await page
    .getByRole('button', { name: /^Delete/ })
    .first()
    .click();
  await inspectState('delete', 'Delete this session?');
});
