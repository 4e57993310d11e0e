import { getRadio, tapButton } from './app';

/** On the Paywall, selects the plan whose name starts with `planName`, and presses the button that buys. */
export async function startPurchase(page, planName) {
  await getRadio(page, new RegExp(`^${planName}`)).click();
  await tapButton(page.getByTestId('footer'), /free trial$|£/);
}

/** Also leaves the confirmation. */
export async function buyPlan(page, planName) {
  await startPurchase(page, planName);
  await tapButton(page, 'Continue');
}
