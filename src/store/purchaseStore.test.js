import { FULL_MOCK } from '../../test/support/appActions';
import {
  deferAnswer,
  LIFETIME,
  NOT_PREMIUM,
} from '../../test/support/billingAnswers';
import {
  advanceSeconds,
  createServices,
  installFakeTimers,
  launchApp,
  restartApp,
  suspendApp,
} from '../../test/support/testApp';
import { BillingError } from '../services/billing';
import { canPurchase } from './purchaseStore';

const DAY_SECONDS = 24 * 3600;

let app;
let billing;

const isUnlocked = () => app.launcher.getLaunchDecision(FULL_MOCK) === 'start';
const getOutcome = () => app.purchase.getState().outcome;
const isBuyingAllowed = () => canPurchase(app.purchase.getState());
const listPaidPlanIds = () =>
  billing.store.getState().purchases.map(({ planId }) => planId);

/** Starts a purchase that the store answers with `outcome`, then lets `seconds` pass. */
async function startPurchase(planId, outcome, seconds = 0) {
  billing.setOutcome(outcome, ['purchase']);
  app.purchase.purchasePlan(planId);
  await advanceSeconds(seconds);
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
      await app.purchase.purchasePlan(planId);
      expect([getOutcome(), isUnlocked()]).toEqual(['purchased', true]);
    },
  );

  test.each(['cancelled', 'offline', 'refused'])(
    'that is %s gives the reason and changes nothing',
    async outcome => {
      const entitlementBefore = app.entitlement.getState();
      await startPurchase('monthly', outcome);
      expect(getOutcome()).toBe(outcome);
      expect(app.entitlement.getState()).toEqual(entitlementBefore);
    },
  );

  test('that failed can be repeated', async () => {
    await startPurchase('monthly', 'refused');
    await startPurchase('monthly', 'success');
    expect(isUnlocked()).toBe(true);
  });

  test('that throws an unexpected error has the outcome "unknown"', async () => {
    jest.spyOn(billing, 'purchase').mockRejectedValue(new TypeError());
    await app.purchase.purchasePlan('monthly');
    expect(getOutcome()).toBe('unknown');
  });
});

describe('a purchase that the store confirms after 18 s', () => {
  test('times out after exactly 15 s, still locked', async () => {
    await startPurchase('lifetime', 'lateSuccess', 14.999);
    expect(getOutcome()).toBeNull();
    await advanceSeconds(0.001);
    expect([getOutcome(), isUnlocked()]).toEqual(['timedOut', false]);
  });

  test('unlocks with the answer, without an entitlement check', async () => {
    billing.setOutcome('offline', ['getEntitlement']);
    await startPurchase('lifetime', 'lateSuccess', 18);
    expect([getOutcome(), isUnlocked()]).toEqual(['purchased', true]);
  });

  test.each([0, 16])('blocks a second purchase at %i s', async seconds => {
    await startPurchase('lifetime', 'lateSuccess', seconds);
    await startPurchase('block3', 'success', 20);
    expect(listPaidPlanIds()).toEqual(['lifetime']);
  });
});

test('the check after a timeout finds a purchase whose answer was lost', async () => {
  // The grant falls between the polls at 10 s and 20 s.
  await startPurchase('lifetime', 'noAnswer', 12);
  billing.setAccountPlan('lifetime');
  await advanceSeconds(3);
  expect([getOutcome(), isUnlocked()]).toEqual(['purchased', true]);
});

describe('a purchase that has timed out', () => {
  let answerPurchase;

  beforeEach(async () => {
    answerPurchase = deferAnswer(billing, 'purchase');
    app.purchase.purchasePlan('lifetime');
    await advanceSeconds(15);
  });

  test('gives the reason for a late failure, and allows buying again', async () => {
    await answerPurchase(new BillingError('cancelled'));
    expect([getOutcome(), isBuyingAllowed()]).toEqual(['cancelled', true]);
  });

  test('becomes pending if the late answer grants nothing', async () => {
    await answerPurchase(NOT_PREMIUM);
    expect(getOutcome()).toBe('pending');
  });

  test('stays purchased if its call fails after a check found it', async () => {
    billing.setAccountPlan('lifetime');
    await advanceSeconds(10);
    await answerPurchase(new BillingError('offline'));
    expect(getOutcome()).toBe('purchased');
  });

  test('blocks buying for 5 minutes from its start', async () => {
    await advanceSeconds(284);
    expect(isBuyingAllowed()).toBe(false);
    await advanceSeconds(10);
    expect(isBuyingAllowed()).toBe(true);
  });

  test('still unlocks if it is granted after those 5 minutes', async () => {
    await advanceSeconds(600);
    await answerPurchase(LIFETIME);
    expect([getOutcome(), isUnlocked()]).toEqual(['purchased', true]);
  });

  test('does not end a newer purchase when it fails', async () => {
    await advanceSeconds(600);
    await startPurchase('block3', 'noAnswer');
    await answerPurchase(new BillingError('offline'));
    expect([getOutcome(), isBuyingAllowed()]).toEqual([null, false]);
  });
});

describe('a pending purchase', () => {
  beforeEach(() => startPurchase('monthly', 'pending'));

  test('unlocks nothing', () => {
    expect([getOutcome(), isUnlocked()]).toEqual(['pending', false]);
  });

  test('unlocks within 10 s of its approval', async () => {
    await advanceSeconds(600);
    billing.approvePendingPurchase();
    await advanceSeconds(10);
    expect([getOutcome(), isUnlocked()]).toEqual(['purchased', true]);
  });

  test('blocks a second purchase, also after a reset and a restart', async () => {
    await app.resetAllProgress();
    await app.waitForWrites();
    app = await restartApp(app);
    await startPurchase('lifetime', 'success');
    expect(listPaidPlanIds()).toEqual([]);
  });

  test('is discarded after 3 days', async () => {
    await suspendApp(app, 3 * DAY_SECONDS);
    expect(isBuyingAllowed()).toBe(true);
  });

  test('that the user discards stays discarded after a restart', async () => {
    app.purchase.discardOpenPurchase();
    await app.waitForWrites();
    app = await restartApp(app);
    expect(isBuyingAllowed()).toBe(true);
  });

  test('is not polled in the background', async () => {
    const getEntitlement = jest.spyOn(billing, 'getEntitlement');
    app.services.clock.setForeground(false);
    await advanceSeconds(60);
    expect(getEntitlement).not.toHaveBeenCalled();
  });
});

describe.each([
  ['monthly', 'block3'],
  ['monthly', 'lifetime'],
  ['block3', 'block3'],
  ['block3', 'lifetime'],
])('on the %s plan, a purchase of %s', (currentPlanId, planId) => {
  beforeEach(() => app.purchase.purchasePlan(currentPlanId));

  test('succeeds when it is granted', async () => {
    await startPurchase(planId, 'success');
    expect([
      getOutcome(),
      app.entitlement.getState().currentPlan.planId,
    ]).toEqual(['purchased', planId]);
  });

  test('is pending while the store returns the old plan', async () => {
    await startPurchase(planId, 'pending', 30);
    expect(getOutcome()).toBe('pending');
  });
});

test('a monthly renewal does not grant a pending lifetime purchase', async () => {
  await app.purchase.purchasePlan('monthly');
  await suspendApp(app, 6 * DAY_SECONDS);
  await startPurchase('lifetime', 'pending');
  await suspendApp(app, 2 * DAY_SECONDS);
  expect(getOutcome()).toBe('pending');
});

describe('a restore', () => {
  test('with no purchase says so', async () => {
    await app.purchase.restorePurchases();
    expect(getOutcome()).toBe('nothingToRestore');
  });

  test('that is answered after 18 s is offline first, then restored', async () => {
    billing.setAccountPlan('lifetime');
    billing.setOutcome('lateSuccess', ['restore']);
    app.purchase.restorePurchases();
    await advanceSeconds(15);
    expect(getOutcome()).toBe('offline');
    await advanceSeconds(3);
    expect([getOutcome(), isUnlocked()]).toEqual(['restored', true]);
  });

  test.each([
    [null, 'lifetime'],
    ['lifetime', null],
  ])(
    'has no outcome once the account changes from %s to %s',
    async (planIdBefore, planIdAfter) => {
      billing.setAccountPlan(planIdBefore);
      await app.purchase.restorePurchases();
      billing.setAccountPlan(planIdAfter);
      await suspendApp(app);
      expect(getOutcome()).toBeNull();
    },
  );

  test('that is answered late does not replace the outcome of a newer purchase', async () => {
    const answerRestore = deferAnswer(billing, 'restore');
    app.purchase.restorePurchases();
    await advanceSeconds(15);
    await startPurchase('lifetime', 'pending');
    await answerRestore(NOT_PREMIUM);
    expect(getOutcome()).toBe('pending');
  });
});

test('loading the plans times out as offline', async () => {
  billing.setOutcome('noAnswer');
  const result = app.purchase.fetchPlans();
  await advanceSeconds(15);
  expect(await result).toEqual({ value: null, failure: 'offline' });
});

test('with no billing adapter, a purchase has the outcome "noAdapter"', async () => {
  app = await launchApp({
    services: { ...(await createServices()), billing: null },
  });
  await app.purchase.purchasePlan('lifetime');
  expect(getOutcome()).toBe('noAdapter');
});
