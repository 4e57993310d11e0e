import { tapButton } from '../../journeys/support/app';
import { defineFlow } from '../defineFlow';

defineFlow('history', 'veteran', async (page, inspect) => {
  await inspect('home', 'Latest report', 4);
  await tapButton(page, 'Progress');
  await inspect('progress', 'History', 6);
  await tapButton(page, 'Edit');
  await inspect('edit', 'Done', 2);
  await page
    .getByRole('button', { name: /^Delete/ })
    .first()
    .click();
  await inspect('delete', 'Delete this session?');
});
