import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { finishMock, startMock } from '../support/actions';
import { setAppState, suspendApp } from '../support/deviceEvents';
import { openScreen } from '../support/navigation';
import {
  advanceSeconds,
  expectText,
  killAndRelaunch,
  pressButton,
  pressDialogButton,
  renderHome,
  takeLogEntries,
} from '../support/renderApp';

let mockPublisher;
jest.mock('../../../src/config/publisher', () => ({
  get PUBLISHER() {
    return mockPublisher;
  },
}));

const DAY_SECONDS = 24 * 3600;

/** The payment sheet is another activity on Android, and a system overlay on iOS. */
const PAYMENT_SHEET_STATE = Platform.select({
  ios: 'inactive',
  android: 'background',
});

let billing;

/** `planId` is what the store account owns. */
async function renderSettings(planId = null) {
  billing = await renderHome(planId);
  await openScreen('Settings');
}

async function selectPlan(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceSeconds(0);
}

async function startTrial(outcome) {
  billing.setOutcome(outcome, ['purchase']);
  await pressButton(/Free plan/);
  await pressButton('Start 7-day free trial');
}

async function changeToLifetime(outcome) {
  billing.setOutcome(outcome, ['purchase']);
  await pressButton(/Change Premium plan|Extend Premium/);
  await selectPlan(/Lifetime/);
  await pressButton(/^Buy Lifetime/);
}

beforeEach(() => {
  mockPublisher = null;
  Linking.openURL.mockReset().mockResolvedValue();
});

describe('a free user', () => {
  beforeEach(() => renderSettings());

  test('buys nothing by selecting a plan', async () => {
    await pressButton(/Free plan/);

    await selectPlan(/Lifetime/);

    expectText('Buy Lifetime for £39.99');
    expect(billing.store.getState().purchases).toEqual([]);
  });

  test('sees the offline banner at 15 s, and Premium at 18 s', async () => {
    await startTrial('lateSuccess');

    await advanceSeconds(15);
    expectText(/You seem to be offline/);
    await advanceSeconds(3);

    expectText('Premium is unlocked');
    expect(screen.queryByText(/offline/)).toBeNull();
  });

  test.each(['lateSuccess', 'lostAnswer'])(
    'is unlocked after 20 s on the payment sheet, with outcome %s',
    async outcome => {
      await startTrial(outcome);

      await setAppState(PAYMENT_SHEET_STATE);
      await advanceSeconds(20);
      await setAppState('active');

      expectText('Premium is unlocked');
    },
  );

  test('is unlocked within 10 s of an approval', async () => {
    await startTrial('pending');

    billing.approvePendingPurchase();
    await advanceSeconds(10);

    expectText('Premium is unlocked');
  });

  test('is still waiting for an approval after a kill', async () => {
    await startTrial('pending');

    await killAndRelaunch();
    await openScreen('Paywall', {});

    expectText('My request was declined');
  });

  test('is unlocked at launch by an approval that came while the app was closed', async () => {
    await startTrial('pending');
    billing.approvePendingPurchase();

    await killAndRelaunch();
    await openScreen('Settings');

    expectText('Premium: Monthly');
  });

  test('cannot start a second purchase after Back', async () => {
    await startTrial('noAnswer');
    await advanceSeconds(16);

    await pressButton('Back');
    await pressButton(/Free plan/);

    expect(
      screen.getByRole('button', { name: 'Waiting for the store' }),
    ).toBeDisabled();
  });

  test('is told of a late purchase on the screen that is open', async () => {
    await startTrial('lateSuccess');
    await pressButton('Back');
    await pressButton('Back');

    await advanceSeconds(18);

    expectText(/Your purchase went through/);
  });

  test('is told on the report of a purchase that was granted during a mock', async () => {
    await startTrial('lateSuccess');
    await startMock();
    await advanceSeconds(18);

    await finishMock();

    expectText(/Your purchase went through/);
  });

  test('sees no banner over the confirmation', async () => {
    await startTrial('success');

    expectText('Premium is unlocked');
    expect(screen.queryByText(/Your purchase went through/)).toBeNull();
  });

  test('is not told of a purchase again on the next screen', async () => {
    await startTrial('success');

    await pressButton('Continue');

    expect(screen.queryByText(/Your purchase went through/)).toBeNull();
  });

  test('can buy again after saying that an approval was declined', async () => {
    await startTrial('pending');

    await pressButton('My request was declined');
    await pressDialogButton('Stop waiting');

    expect(
      screen.getByRole('button', { name: 'Start 7-day free trial' }),
    ).toBeEnabled();
  });

  test('who bought on another device is unlocked when the Paywall opens', async () => {
    billing.setAccountPlan('lifetime');

    await pressButton(/Free plan/);

    expectText('Premium is unlocked');
  });

  test('who restores nothing and then buys sees only the new plan', async () => {
    await pressButton('Restore purchases');
    expectText(/no active Premium purchase/);

    await startTrial('success');
    await pressButton('Continue');

    expectText('Premium: Monthly');
    expect(screen.queryByText(/no active Premium purchase/)).toBeNull();
  });

  test('sees one banner when the prices and a restore both fail', async () => {
    billing.setOutcome('offline');
    await pressButton(/Free plan/);

    await pressButton('Restore purchases');

    expect(screen.getAllByText(/offline/)).toHaveLength(1);
    takeLogEntries();
  });
});

describe('a monthly subscriber', () => {
  beforeEach(() => renderSettings('monthly'));

  test('can open the subscriptions page of the platform’s store', async () => {
    const expectedUrl = Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    });

    await pressButton(/Manage or cancel/);

    expect(Linking.openURL.mock.calls).toEqual([[expectedUrl]]);
  });

  test('is shown the address if the store page cannot open', async () => {
    Linking.openURL.mockRejectedValue(new Error('No activity found'));

    await pressButton(/Manage or cancel/);

    expectText(/couldn’t open https:/);
    expect(takeLogEntries()).toHaveLength(1);
  });

  test('is warned against paying twice before changing plan', async () => {
    await pressButton(/Change Premium plan/);

    expectText(/Don’t pay twice/);
  });

  test('is led to cancel Monthly after buying Lifetime', async () => {
    await changeToLifetime('success');

    expectText('Cancel Monthly');
  });

  test.each([
    ['on another screen', () => advanceSeconds(10)],
    ['at the next launch', killAndRelaunch],
  ])(
    'is told to cancel Monthly when Lifetime is granted %s',
    async (_, waitForGrant) => {
      await changeToLifetime('pending');
      await pressButton('Back');

      billing.approvePendingPurchase();
      await waitForGrant();

      expectText(/went through.*Monthly keeps renewing/);
    },
  );

  test.each(['pending', 'noAnswer'])(
    'is promised a change of plan, not an unlock, with outcome %s',
    async outcome => {
      await changeToLifetime(outcome);

      await advanceSeconds(15);

      expectText(/your plan changes/i);
    },
  );

  test('whose plan ends as the Paywall opens then buys as a free user', async () => {
    billing.setAccountPlan(null);

    await changeToLifetime('success');

    expectText('Premium is unlocked');
    expect(screen.queryByText('Cancel Monthly')).toBeNull();
  });

  test('in grace is told when Premium locks', async () => {
    billing.setOutcome('offline');

    await suspendApp(8 * DAY_SECONDS);

    expectText(/has not confirmed your plan.*Premium locks on/);
    takeLogEntries();
  });

  test('who is refunded returns to the free plan', async () => {
    billing.setAccountPlan(null);

    await suspendApp(1);

    expectText('Free plan');
  });
});

test('a second 3-month block extends the first', async () => {
  await renderSettings('block3');
  await pressButton(/Extend Premium/);

  await pressButton(/^Add 3 months/);

  expectText('Your plan is updated');
  expectText(/Ends on 1 September 2027/);
});

test('a locked report says what each panel would tell', async () => {
  await renderHome();
  await startMock();

  await finishMock();

  for (const titleAndDescription of [
    /Where your marks went\s*How many marks/,
    /Time on each question\s*Which questions/,
    /Guess discipline\s*Whether you guessed/,
    /Stamina: your fatigue line\s*Whether your accuracy/,
    /Your next action\s*The habit/,
  ]) {
    expect(screen.getByTestId('locked-coaching')).toHaveTextContent(
      titleAndDescription,
    );
  }
});

describe('the publisher', () => {
  beforeEach(() => renderSettings());

  test.each([/Terms of use/, /Privacy/])(
    'is named in %s once it is set',
    async title => {
      mockPublisher = {
        name: 'Example Ltd',
        contactEmail: 'help@example.test',
        privacyPolicyUrl: 'https://example.test/privacy',
      };

      await pressButton(title);

      expectText('Example Ltd');
    },
  );

  test('is left out until it is set', async () => {
    await pressButton(/Privacy/);

    expect(screen.queryByText('Publisher')).toBeNull();
  });
});
