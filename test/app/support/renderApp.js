/* eslint-env jest */
// Renders the app on its device adapters. A test fails if it logs an error or a warning that it does not take.
import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter } from 'react-native';
import { App } from '../../../App';
import { generateRecords } from '../../../dev/scenarios/generateRecords';
import { deviceServices } from '../../../src/services/device';
import { DATABASE_NAME } from '../../../src/services/storage/keys';
import * as storeModule from '../../../src/store';
import { DAY_MS } from '../../../src/utils/time';
import { createServices, installFakeTimers } from '../../support/testApp';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
export const [registeredName, getRootComponent] =
  registerComponent.mock.lastCall;

/** react-native-modal causes it, in debug builds only. */
const MODAL_WARNING = /^InteractionManager has been deprecated/;

const createStoresSpy = jest.spyOn(storeModule, 'createStores');
const logEntries = [];
let appElement;

/** Returns the arguments of each console error and warning since the last call. */
export function takeLogEntries() {
  return logEntries
    .splice(0)
    .filter(([message]) => !MODAL_WARNING.test(message));
}

export function setFontScale(fontScale) {
  const metrics = { width: 390, height: 844, scale: 3, fontScale };
  act(() =>
    DeviceEventEmitter.emit('didUpdateDimensions', {
      window: metrics,
      screen: metrics,
    }),
  );
}

for (const method of ['error', 'warn']) {
  jest
    .spyOn(console, method)
    .mockImplementation((...entry) => logEntries.push(entry));
}

beforeEach(() => {
  installFakeTimers();
  clearAllMockStorages();
  setFontScale(1);
  DeviceEventEmitter.emit('appStateDidChange', { app_state: 'active' });
});

afterEach(() => expect(takeLogEntries()).toEqual([]));

export function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceSeconds(0);
}

/** Waits for the dialog to open, and then to close, which is when its action runs. */
export async function pressDialogButton(name) {
  await advanceSeconds(1);
  await pressButton(name);
  await advanceSeconds(1);
}

export function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

/** The in-memory database that the app opens. Each test has a new one. */
export function getAppStorage() {
  return createAsyncStorage(DATABASE_NAME);
}

export async function readRecords() {
  const storage = getAppStorage();
  return storage.getMany(await storage.getAllKeys());
}

/** The stores of the running app. */
export function getStores() {
  return createStoresSpy.mock.results.at(-1).value;
}

async function renderElement(element) {
  appElement = element;
  render(element);
  await advanceSeconds(0);
}

export function renderReleaseApp() {
  const RootComponent = getRootComponent();
  return renderElement(<RootComponent />);
}

export function renderAppWithBilling(billing) {
  return renderElement(<App services={{ ...deviceServices, billing }} />);
}

/**
 * Launches past onboarding, with the local store, whose account owns `planId`. `simulate` plays a
 * history that starts a day ago, as in `generateRecords`. Resolves to the store.
 */
export async function renderHome(planId = null, simulate) {
  const services = await createServices(planId);
  const { billing } = services;
  await getAppStorage().setMany(
    await generateRecords(services, Date.now() - DAY_MS, simulate),
  );
  await renderAppWithBilling(billing);
  return billing;
}

/** Ends the process, so that nothing it does while unmounting is stored. Launches again after `seconds`. */
export async function killAndRelaunch(seconds = 0) {
  const records = await readRecords();
  await screen.unmountAsync();
  jest.useFakeTimers({ now: Date.now() + seconds * 1000 });
  clearAllMockStorages();
  await getAppStorage().setMany(records);
  await renderElement(appElement);
}
