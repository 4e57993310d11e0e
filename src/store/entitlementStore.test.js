import {
  endSections,
  FULL_MOCK,
  openSession,
} from '../../test/support/appActions';
import {
  advanceSeconds,
  createServices,
  flushPromises,
  installFakeTimers,
  launchApp,
  restartApp,
  suspendApp,
} from '../../test/support/testApp';

const DAY_SECONDS = 24 * 3600;
const NOT_PREMIUM = { premium: false, plan: 'none', expiresAt: null };
const LIFETIME = { premium: true, plan: 'lifetime', expiresAt: null };

let app;
let billing;

const isUnlocked = () => app.launcher.getLaunchDecision(FULL_MOCK) === 'start';

/** Leaves the next call of `method` pending. Returns the function that resolves it. */
function deferAnswer(method) {
  let resolveAnswer;
  const answer = new Promise(resolve => (resolveAnswer = resolve));
  jest.spyOn(billing, method).mockReturnValueOnce(answer);
  return entitlement => {
    resolveAnswer(entitlement);
    return flushPromises();
  };
}

beforeEach(async () => {
  installFakeTimers();
  app = await launchApp();
  billing = app.services.billing;
});

describe('a purchase', () => {
  test.each(['monthly', 'block3', 'lifetime'])(
    'of %s unlocks full mocks',
    async planId => {
      expect(await app.entitlement.purchasePlan(planId)).toBe('success');
      expect(isUnlocked()).toBe(true);
    },
  );

  test.each(['cancelled', 'offline', 'refused'])(
    'that is %s returns the reason and changes nothing',
    async outcome => {
      const stateBefore = app.entitlement.getState();
      billing.setOutcome(outcome);
      expect(await app.entitlement.purchasePlan('monthly')).toBe(outcome);
      expect(app.entitlement.getState()).toEqual(stateBefore);
    },
  );

  test('that the store has not granted is pending', async () => {
    jest.spyOn(billing, 'purchase').mockResolvedValue(NOT_PREMIUM);
    expect(await app.entitlement.purchasePlan('monthly')).toBe('pending');
  });

  test('times out as offline after exactly 15 s', async () => {
    const onOutcome = jest.fn();
    billing.setOutcome('noAnswer');
    app.entitlement.purchasePlan('monthly').then(onOutcome);
    await advanceSeconds(14.999);
    expect(onOutcome).not.toHaveBeenCalled();
    await advanceSeconds(0.001);
    expect(onOutcome).toHaveBeenCalledWith('offline');
  });

  test('that succeeds after the timeout unlocks at the next check', async () => {
    billing.setOutcome('lateSuccess', ['purchase']);
    const outcome = app.entitlement.purchasePlan('lifetime');
    await advanceSeconds(15);
    expect([await outcome, isUnlocked()]).toEqual(['offline', false]);
    await suspendApp(app);
    expect(isUnlocked()).toBe(true);
  });
});

test('loading the plans times out as offline', async () => {
  billing.setOutcome('noAnswer');
  const result = app.entitlement.fetchPlans();
  await advanceSeconds(15);
  expect(await result).toEqual({ value: null, failure: 'offline' });
});

test('a restore with no purchase says so', async () => {
  expect(await app.entitlement.restorePurchases()).toBe('nothingToRestore');
});

describe('a restored lifetime plan', () => {
  beforeEach(async () => {
    billing.setAccountPlan('lifetime');
    await app.entitlement.restorePurchases();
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

test('with no billing adapter, every call is unavailable', async () => {
  const { entitlement } = await launchApp({
    services: { ...(await createServices()), billing: null },
  });
  expect([
    (await entitlement.fetchPlans()).failure,
    await entitlement.purchasePlan('lifetime'),
    await entitlement.restorePurchases(),
  ]).toEqual(Array(3).fill('unavailable'));
});

describe('a subscription', () => {
  function getSecondsToExpiry() {
    const { expiresAt } = app.entitlement.getState().cache;
    return (Date.parse(expiresAt) - app.services.clock.getEpochMs()) / 1000;
  }

  beforeEach(() => app.entitlement.purchasePlan('block3'));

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
    expect((await app.progress.loadReport(mockId)).status).toBe('completed');
  });
});

describe('when calls overlap', () => {
  test.each([
    ['getEntitlement', 'refreshEntitlement'],
    ['restore', 'restorePurchases'],
  ])('a stale %s answer does not undo a purchase', async (method, action) => {
    const resolveStaleCall = deferAnswer(method);
    app.entitlement[action]();
    await app.entitlement.purchasePlan('lifetime');
    await resolveStaleCall(NOT_PREMIUM);
    expect(isUnlocked()).toBe(true);
  });

  test('a check that starts during a purchase does not undo it', async () => {
    const resolvePurchase = deferAnswer('purchase');
    const resolveCheck = deferAnswer('getEntitlement');
    app.entitlement.purchasePlan('lifetime');
    await suspendApp(app);
    await resolvePurchase(LIFETIME);
    await resolveCheck(NOT_PREMIUM);
    expect(isUnlocked()).toBe(true);
  });

  test.each(['first', 'last'])(
    'the later of two checks applies if it finishes %s',
    async position => {
      const resolveEarlierCheck = deferAnswer('getEntitlement');
      await suspendApp(app);
      const resolveLaterCheck = deferAnswer('getEntitlement');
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
