import { tapButton, tapModalButton } from '../../journeys/support/app';
import { backgroundApp, HOUR_SECONDS } from '../../journeys/support/clock';
import { startTaster, submitAnswers } from '../../journeys/support/drill';
import { leavePlayer } from '../../journeys/support/player';
import { defineFlow } from '../defineFlow';

defineFlow('unfinished', 'free', async (page, inspectState) => {
  await startTaster(page, 'QR');
  await submitAnswers(page, 1);
  await leavePlayer(page);
  await backgroundApp(page, 25 * HOUR_SECONDS);
  await startTaster(page, 'VR');
  await leavePlayer(page);
  await tapButton(page, 'Start sprint mock');
  await tapButton(page, 'Start');
  await tapModalButton(page, 'End it now');
  await leavePlayer(page);

  await tapButton(page, 'Progress');
  await inspectState('history', 'Ended early', 6);
  await tapButton(page, 'Back');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Reset all progress');
  await inspectState('reset', 'which is in progress', 3);
});
