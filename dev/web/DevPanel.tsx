import { useStore } from 'zustand';
import { DAY_MS } from '../../src/utils/time';
import { SCENARIO_NAMES } from '../scenarios';
import type { DevServices } from '../services';
import {
  BILLING_CALLS,
  BILLING_OUTCOMES,
  type BillingOutcome,
} from '../services/localBilling';

const SKIP_SECONDS = {
  '10 s': 10,
  '1 min': 60,
  '5 min': 300,
  '40 min': 2400,
};

interface Props {
  services: DevServices;
  onRestartAs(scenario: string): void;
  onReinstall(): void;
}

export function DevPanel({
  services: { clock, billing, reminders, haptics, wakeLock },
  onRestartAs,
  onReinstall,
}: Props) {
  const { isForeground } = useStore(clock.foreground);
  const { purchases, pendingPlanId, outcomes } = useStore(billing.store);
  const { isAllowed, scheduledTimesMs } = useStore(reminders.store);
  const { tapCount, warningCount } = useStore(haptics.store);
  const { isHeld } = useStore(wakeLock.store);

  function skipDayInBackground() {
    clock.setForeground(false);
    clock.skipSeconds(DAY_MS / 1000);
    clock.setForeground(true);
  }

  return (
    <>
      <h2>Dev panel</h2>
      <fieldset>
        <legend>Time</legend>
        {Object.entries(SKIP_SECONDS).map(([label, seconds]) => (
          <button key={label} onClick={() => clock.skipSeconds(seconds)}>
            +{label}
          </button>
        ))}
        <button onClick={skipDayInBackground}>+1 day away</button>
        <button onClick={() => clock.shiftWallClock(-3600)}>
          Set the clock 1 h earlier
        </button>
        <button onClick={() => clock.setForeground(!isForeground)}>
          {isForeground ? 'Send to background' : 'Bring to foreground'}
        </button>
      </fieldset>
      <fieldset>
        <legend>Start again as</legend>
        {SCENARIO_NAMES.map(name => (
          <button key={name} onClick={() => onRestartAs(name)}>
            {name}
          </button>
        ))}
        <button onClick={onReinstall}>
          Reinstall, keeping the store account
        </button>
      </fieldset>
      <fieldset>
        <legend>
          Store account:{' '}
          {purchases.map(({ planId }) => planId).join(', ') || 'no purchase'}
        </legend>
        {BILLING_CALLS.map(call => (
          <label key={call}>
            {call}
            <select
              value={outcomes[call] ?? 'success'}
              onChange={event =>
                billing.setOutcome(event.target.value as BillingOutcome, [call])
              }
            >
              {BILLING_OUTCOMES.map(outcome => (
                <option key={outcome}>{outcome}</option>
              ))}
            </select>
          </label>
        ))}
        <button
          disabled={!pendingPlanId}
          onClick={billing.approvePendingPurchase}
        >
          Approve the pending purchase
        </button>
        <button onClick={() => billing.setAccountPlan(null)}>
          Remove the purchase
        </button>
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        <label>
          Allow notifications
          <input
            type="checkbox"
            checked={isAllowed}
            onChange={event =>
              reminders.store.setState({ isAllowed: event.target.checked })
            }
          />
        </label>
        <div>
          Next reminder:{' '}
          {scheduledTimesMs.length > 0
            ? new Date(scheduledTimesMs[0]).toLocaleString('en-GB')
            : 'none'}
        </div>
        <div>
          Haptics: {tapCount} taps, {warningCount} warnings
        </div>
        <div>Screen: {isHeld ? 'kept on' : 'may lock'}</div>
      </fieldset>
    </>
  );
}
