import { tapButton, tapModalButton } from '../../journeys/support/app';
import { defineFlow } from '../defineFlow';

defineFlow('onboarding', 'new', async (page, inspect) => {
  for (const [stateName, text] of [
    ['triage', 'flag or skip'],
    ['timing', 'where time goes'],
    ['reporting', 'honest report'],
  ]) {
    await inspect(stateName, text);
    await tapButton(page, 'Next');
  }
  await inspect('details', 'not affiliated', 3);
  await tapButton(page, /^Test date/);
  await tapButton(page, '15');
  await inspect('date', '15 July');
  await tapModalButton(page, 'Save date');
  await tapButton(page, 'Start practising');
  await inspect('home', 'No practice yet', 6);
  await tapButton(page, 'Progress');
  await inspect('progress', 'No sessions yet', 4);
});
