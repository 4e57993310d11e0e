import {
  endSections,
  FULL_MOCK,
  openSession,
} from '../../test/support/appActions';
import {
  deferAnswer,
  LIFETIME,
  NOT_PREMIUM,
} from '../../test/support/billingAnswers';
import {
  advanceSeconds,
  installFakeTimers,
  launchApp,
  restartApp,
  suspendApp,
} from '../../test/support/testApp';

const DAY_SECONDS = 24 * 3600;

let app;
let billing;

const isUnlocked = () => app.launcher.getLaunchDecision(FULL_MOCK) === 'start';

beforeEach(async () => {
  installFakeTimers();
  app = await launchApp();
  billing = app.services.billing;
});

describe('a restored lifetime plan', () => {
  beforeEach(async () => {
    billing.setAccountPlan('lifetime');
    await app.purchase.restorePurchases();
    await app.waitForWrites();
    billing.setOutcome('offline');
  });

  test('unlocks at once', () => {
    expect(isUnlocked()).toBe(true);
  });

  test('survives an offline restart ten years later', async () => {
    app.services.clock.skipSeconds(3650 * DAY_SECONDS);
    app = await restartApp(app);
    expect(isUnlocked()).toBe(true);
  });

  test('survives a reset between two offline restarts', async () => {
    app = await restartApp(app);
    await app.resetAllProgress();
    await app.waitForWrites();
    app = await restartApp(app);
    expect(isUnlocked()).toBe(true);
  });

  test('applies at launch without waiting for the store', async () => {
    billing.setOutcome('noAnswer');
    app = await restartApp(app);
    expect(isUnlocked()).toBe(true);
  });

  test('unlocks nothing in a build with no billing adapter', async () => {
    app = await restartApp(app, {
      services: { ...app.services, billing: null },
    });
    expect(isUnlocked()).toBe(false);
  });
});

describe('a subscription', () => {
  function getSecondsToExpiry() {
    const { expiresAt } = app.entitlement.getState().cache;
    return (Date.parse(expiresAt) - app.services.clock.getEpochMs()) / 1000;
  }

  beforeEach(() => app.purchase.purchasePlan('block3'));

  test.each(['offline', 'noAnswer'])(
    'holds for exactly 3 days past its expiry while the store gives %s',
    async outcome => {
      billing.setOutcome(outcome);
      await suspendApp(app, getSecondsToExpiry() + 3 * DAY_SECONDS);
      expect(isUnlocked()).toBe(true);
      await suspendApp(app, 1);
      expect(isUnlocked()).toBe(false);
    },
  );

  test('gets no grace from a store that answers "not premium"', async () => {
    await suspendApp(app, getSecondsToExpiry() + 1);
    expect(isUnlocked()).toBe(false);
  });

  describe('with the app in the foreground', () => {
    const isPremium = () => app.practice.getState().access.isPremium;

    test('locks at its expiry if the store is reachable', async () => {
      await suspendApp(app, getSecondsToExpiry() - 90);
      await advanceSeconds(90);
      expect(isPremium()).toBe(true);
      await advanceSeconds(0.001);
      expect(isPremium()).toBe(false);
    });

    test('locks at the end of its grace', async () => {
      billing.setOutcome('offline');
      await suspendApp(app, getSecondsToExpiry() + 3 * DAY_SECONDS - 90);
      await advanceSeconds(90);
      expect(isPremium()).toBe(true);
      await advanceSeconds(0.001);
      expect(isPremium()).toBe(false);
    });

    test('starts no session after its grace, before any timer has fired', async () => {
      billing.setOutcome('offline');
      app.services.clock.skipSeconds(
        getSecondsToExpiry() + 3 * DAY_SECONDS + 1,
      );
      await expect(app.launcher.launchSession(FULL_MOCK)).rejects.toThrow(
        'needs premium',
      );
    });

    test('unlocks within a minute once the store confirms a new period', async () => {
      billing.setOutcome('offline');
      await suspendApp(app, getSecondsToExpiry() + 4 * DAY_SECONDS);
      billing.setAccountPlan('block3');
      billing.setOutcome('success');
      await advanceSeconds(60);
      expect(isPremium()).toBe(true);
    });

    test('is not polled before its expiry', async () => {
      const getEntitlement = jest.spyOn(billing, 'getEntitlement');
      await advanceSeconds(600);
      expect(getEntitlement).not.toHaveBeenCalled();
    });
  });

  test('that has lapsed stays locked after an offline restart', async () => {
    billing.setAccountPlan(null);
    await suspendApp(app);
    billing.setOutcome('offline');
    app = await restartApp(app);
    expect(isUnlocked()).toBe(false);
  });

  test('that lapses during a full mock lets it finish', async () => {
    const mockId = await openSession(app, FULL_MOCK);
    await app.waitForWrites();
    billing.setAccountPlan(null);
    app = await restartApp(app);
    endSections(app, 4);
    const { session } = await app.progress.loadOutcome(mockId);
    expect(session.status).toBe('completed');
  });
});

test('a check that is answered after 15 s still applies', async () => {
  billing.setAccountPlan('lifetime');
  billing.setOutcome('lateSuccess');
  await suspendApp(app);
  await advanceSeconds(18);
  expect(isUnlocked()).toBe(true);
});

describe('when calls overlap', () => {
  test.each([
    ['getEntitlement', () => app.entitlement.refreshEntitlement()],
    ['restore', () => app.purchase.restorePurchases()],
  ])(
    'a stale %s answer does not undo a purchase',
    async (method, startCall) => {
      const resolveStaleCall = deferAnswer(billing, method);
      startCall();
      await advanceSeconds(15);
      await app.purchase.purchasePlan('lifetime');
      await resolveStaleCall(NOT_PREMIUM);
      expect(isUnlocked()).toBe(true);
    },
  );

  test('a check that starts during a purchase does not undo it', async () => {
    const resolvePurchase = deferAnswer(billing, 'purchase');
    const resolveCheck = deferAnswer(billing, 'getEntitlement');
    app.purchase.purchasePlan('lifetime');
    await suspendApp(app);
    await resolvePurchase(LIFETIME);
    await resolveCheck(NOT_PREMIUM);
    expect(isUnlocked()).toBe(true);
  });

  test.each(['first', 'last'])(
    'the later of two checks applies if it finishes %s',
    async position => {
      const resolveEarlierCheck = deferAnswer(billing, 'getEntitlement');
      await suspendApp(app);
      const resolveLaterCheck = deferAnswer(billing, 'getEntitlement');
      await suspendApp(app);
      const steps = [
        () => resolveLaterCheck(LIFETIME),
        () => resolveEarlierCheck(NOT_PREMIUM),
      ];
      for (const step of position === 'first' ? steps : steps.reverse()) {
        await step();
      }
      expect(isUnlocked()).toBe(true);
    },
  );
});
