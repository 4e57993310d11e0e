import { tapButton, tapModalButton } from '../../journeys/support/app';
import { defineFlow } from '../defineFlow';

defineFlow('onboarding', 'new', async (page, inspectState) => {
  for (const [stateName, text] of [
    ['triage', 'flag or skip'],
    ['timing', 'where time goes'],
    ['reporting', 'honest report'],
  ]) {
    await inspectState(stateName, text);
    await tapButton(page, 'Next');
  }
  await inspectState('details', 'not affiliated', 3);
  await tapButton(page, /^Test date/);
  await tapButton(page, '15');
  await inspectState('date', '15 July');
  await tapModalButton(page, 'Save date');
  await tapButton(page, 'Start practising');
  await inspectState('home', 'No practice yet', 6);
  await tapButton(page, 'Progress');
  await inspectState('progress', 'No sessions yet', 4);
});
