import { expect } from '@playwright/test';
import { setForeground, skipSeconds } from './clock';
import { waitForWrites } from './storage';

// `scope` is a page or a locator. A string name must match in full.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(scope, name) {
  return scope.getByRole('heading', { name, exact: true });
}

export function getImage(scope, name) {
  return scope.getByRole('img', { name, exact: true });
}

export function getRadio(scope, name) {
  return scope.getByRole('radio', { name, exact: true });
}

/** Matches a substring, and excludes the screens under the current one, which stay mounted. */
export function getText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function getModal(page) {
  return page.getByRole('dialog').and(page.locator('[aria-modal]'));
}

export function tapControl(control) {
  return control.click();
}

export function tapButton(scope, name) {
  return tapControl(getButton(scope, name));
}

/**
 * Presses `control` without a pointer, as a screen reader does, for a third of a tap's CPU. It does
 * not check that a finger can reach the control, so it is only for repeated set-up steps.
 */
export function activateControl(control) {
  const enabledElements = control.page().locator(':not([aria-disabled=true])');
  return control.and(enabledElements).dispatchEvent('click');
}

/** Also waits for the modal to close, which is when its action runs. */
export async function tapModalButton(page, name) {
  await tapButton(getModal(page), name);
  await expect(getModal(page)).toBeHidden();
}

function waitForFirstScreen(page) {
  return page.getByRole('main').getByRole('heading').first().waitFor();
}

/** `scenario` is "new", "free", "premium" or "veteran". */
export async function openApp(page, scenario) {
  await page.goto(`/?scenario=${scenario}`);
  await waitForFirstScreen(page);
}

/** Performs a cold start, after the pending writes have completed. The app does not run for `awaySeconds`. */
export async function restartApp(page, awaySeconds = 0) {
  if (awaySeconds > 0) {
    await setForeground(page, false);
    await skipSeconds(page, awaySeconds);
  }
  await waitForWrites(page);
  await page.reload();
  await waitForFirstScreen(page);
}

/** Clears the app's data and keeps the store account. */
export async function reinstallApp(page) {
  await waitForWrites(page);
  await page.evaluate(() => window.pacemarkDev.appStorage.clear());
  await restartApp(page);
}

export async function skipOnboarding(page) {
  await tapButton(page, 'Skip');
  await tapButton(page, 'Start practising');
}
