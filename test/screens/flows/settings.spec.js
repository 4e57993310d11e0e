import { tapButton, tapModalButton } from '../../journeys/support/app';
import { setNotificationsAllowed } from '../../journeys/support/services';
import { defineFlow } from '../defineFlow';

defineFlow('settings', 'free', async (page, inspectState) => {
  await tapButton(page, 'Settings');
  await inspectState('free', 'Your test', 5);
  await setNotificationsAllowed(page, false);
  await page.getByRole('switch').click();
  await inspectState('blocked', 'Enable in system settings');
  await tapButton(page, /^Reminder time/);
  await inspectState('time', 'Remind me at');
  await tapModalButton(page, 'Cancel');
  await tapButton(page, 'Reset all progress');
  await inspectState('reset', 'Type RESET', 2);
  await tapModalButton(page, 'Cancel');
  for (const title of [
    'How this is measured',
    'How the questions were made',
    'Terms of use',
    'Privacy',
  ]) {
    await tapButton(page, title);
    await inspectState(title.replaceAll(' ', '-').toLowerCase(), title);
    await tapButton(page, 'Back');
  }
});
