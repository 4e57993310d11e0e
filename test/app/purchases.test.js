import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { createServices } from '../support/testApp';
import {
  advanceSeconds,
  pressButton,
  renderHomeWithServices,
} from './renderApp';

let mockPublisher;
jest.mock('../../src/config/publisher', () => ({
  get PUBLISHER() {
    return mockPublisher;
  },
}));

const DAY_SECONDS = 24 * 3600;

let services;

/** `planId` is what the store account owns. */
async function renderSettings(planId = null) {
  services = await createServices(planId);
  await renderHomeWithServices(services);
  await pressButton('Settings');
}

async function selectPlan(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceSeconds(0);
}

async function backgroundApp(seconds) {
  act(() => {
    services.clock.setForeground(false);
    services.clock.skipSeconds(seconds);
    services.clock.setForeground(true);
  });
  await advanceSeconds(0);
}

async function startTrial(outcome) {
  services.billing.setOutcome(outcome, ['purchase']);
  await pressButton(/Free plan/);
  await pressButton('Start 7-day free trial');
}

const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();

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
    expect(services.billing.store.getState().purchases).toEqual([]);
  });

  test('sees the offline banner at 15 s, and Premium at 18 s', async () => {
    await startTrial('lateSuccess');

    await advanceSeconds(15);
    expectText(/You seem to be offline/);
    await advanceSeconds(3);

    expectText('Premium is unlocked');
    expect(screen.queryByText(/offline/)).toBeNull();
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

  test('can buy again after saying that an approval was declined', async () => {
    await startTrial('pending');

    await pressButton('My request was declined');
    await advanceSeconds(1);
    await pressButton('Stop waiting');
    await advanceSeconds(1);

    expect(
      screen.getByRole('button', { name: 'Start 7-day free trial' }),
    ).toBeEnabled();
  });

  test('who bought on another device is unlocked when the Paywall opens', async () => {
    services.billing.setAccountPlan('lifetime');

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
    services.billing.setOutcome('offline');
    await pressButton(/Free plan/);

    await pressButton('Restore purchases');

    expect(screen.getAllByText(/offline/)).toHaveLength(1);
  });
});

describe('a monthly subscriber', () => {
  beforeEach(() => renderSettings('monthly'));

  test.each([
    ['ios', 'https://apps.apple.com/account/subscriptions'],
    ['android', 'https://play.google.com/store/account/subscriptions'],
  ])('on %s can open %s', async (platform, expectedUrl) => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
    await pressButton('Back');
    await pressButton('Settings');

    await pressButton(/Manage or cancel/);
    replacedPlatform.restore();

    expect(Linking.openURL.mock.calls).toEqual([[expectedUrl]]);
  });

  test('is shown the address if the store page cannot open', async () => {
    Linking.openURL.mockRejectedValue(new Error('No activity found'));

    await pressButton(/Manage or cancel/);

    expectText(/couldn’t open https:/);
  });

  test('is warned against paying twice before changing plan', async () => {
    await pressButton(/Change plan/);

    expectText(/Don’t pay twice/);
  });

  test('is led to cancel Monthly after buying Lifetime', async () => {
    await pressButton(/Change plan/);
    await selectPlan(/Lifetime/);

    await pressButton(/^Buy Lifetime/);

    expectText('Cancel Monthly');
  });

  test('in grace is told when Premium locks', async () => {
    services.billing.setOutcome('offline');

    await backgroundApp(8 * DAY_SECONDS);

    expectText(/has not confirmed your plan.*Premium locks on/);
  });

  test('who is refunded returns to the free plan', async () => {
    services.billing.setAccountPlan(null);

    await backgroundApp(1);

    expectText('Free plan');
  });
});

test('a second 3-month block extends the first', async () => {
  jest.setSystemTime(new Date(2027, 2, 1, 9));
  await renderSettings('block3');
  await pressButton(/Extend Premium/);

  await pressButton(/^Add 3 months/);

  expectText('Your plan is updated');
  expectText(/Ends on 1 September 2027/);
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
