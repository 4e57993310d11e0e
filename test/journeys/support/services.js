/** `calls` lists the `Billing` methods to affect, and defaults to all of them. */
export function setBillingOutcome(page, outcome, calls) {
  return page.evaluate(
    args => window.pacemarkDev.billing.setOutcome(...args),
    [outcome, calls],
  );
}

/** Changes the store account without telling the app. A `planId` of null removes the purchase. */
export function setAccountPlan(page, planId) {
  return page.evaluate(
    value => window.pacemarkDev.billing.setAccountPlan(value),
    planId,
  );
}

export function setNotificationsAllowed(page, isAllowed) {
  return page.evaluate(
    state => window.pacemarkDev.reminders.store.setState(state),
    { isAllowed },
  );
}

export function getReminderState(page) {
  return page.evaluate(() => window.pacemarkDev.reminders.store.getState());
}

export function getHapticCounts(page) {
  return page.evaluate(() => window.pacemarkDev.haptics.store.getState());
}
