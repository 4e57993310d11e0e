import { tapButton } from '../../journeys/support/app';
import { getThemedPacks } from '../../journeys/support/bank';
import { getPackButton, openPractice } from '../../journeys/support/drill';
import { setBillingOutcome } from '../../journeys/support/services';
import { defineFlow } from '../defineFlow';

defineFlow('paywall', 'free', async (page, inspect) => {
  await openPractice(page, 'SJ');
  await inspect('packs', 'Locked', 4);
  for (const [outcome, text] of [
    ['success', '£9.99'],
    ['offline', 'offline'],
    ['noAnswer', 'Loading'],
  ]) {
    await setBillingOutcome(page, outcome);
    await getPackButton(page, getThemedPacks('SJ')[0]).click();
    await inspect(outcome, text, outcome === 'success' ? 5 : 1);
    await tapButton(page, 'Back');
  }
});
