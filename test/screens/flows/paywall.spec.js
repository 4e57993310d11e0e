import { tapButton, tapModalButton } from '../../journeys/support/app';
import { getThemedPacks } from '../../journeys/support/bank';
import { getPackButton, openPractice } from '../../journeys/support/drill';
import { startPurchase } from '../../journeys/support/purchases';
import { setBillingOutcome } from '../../journeys/support/services';
import { defineFlow } from '../defineFlow';

defineFlow('paywall', 'free', async (page, inspectState) => {
  await openPractice(page, 'SJ');
  await inspectState('packs', 'Locked', 4);
  await setBillingOutcome(page, 'offline');
  await getPackButton(page, getThemedPacks('SJ')[0]).click();
  await inspectState('offline', 'offline', 2);
  await setBillingOutcome(page, 'pending');
  await tapButton(page, 'Load prices again');
  await inspectState('plans', '£9.99', 8);
  await startPurchase(page, 'Monthly');
  await inspectState('pending', 'My request was declined');
  await tapButton(page, 'My request was declined');
  await tapModalButton(page, 'Stop waiting');

  await setBillingOutcome(page, 'success');
  await startPurchase(page, 'Monthly');
  await inspectState('unlocked', 'Premium is unlocked');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Restore purchases');
  await inspectState('subscriber', 'Premium is restored');
  await tapButton(page, /^Change Premium plan/);
  await inspectState('change', 'pay twice');
  await startPurchase(page, 'Lifetime');
  await inspectState('changed', 'Cancel Monthly');
});
