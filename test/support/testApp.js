/* eslint-env jest */
import { loadDevServices } from '../../dev/services';
import { bundledContent } from '../../src/content';
import { createStores } from '../../src/store';
import { blockCall, createTestStorage, listKillStates } from './testStorage';

// An app is one process: the real stores, with the `storage`, `services` and `content` that they use.
// A test file must call `installFakeTimers` before each test.

/** 09:00 local time on 1 March 2027. */
export const LAUNCH_MS = new Date(2027, 2, 1, 9).getTime();

const DISCARDING_STORAGE = {
  getItem: () => null,
  setItem() {},
  removeItem() {},
};

const FAKE_TIMER_CLOCK = {
  getEpochMs: () => Date.now(),
  getUptimeMs: () => Date.now(),
  subscribeToForeground: () => () => {},
};

export function installFakeTimers() {
  jest.useFakeTimers({ now: LAUNCH_MS });
}

/** Runs the timers that fall due, and every promise callback. */
export function advanceSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(Math.round(seconds * 1000));
}

export function flushPromises() {
  return advanceSeconds(0);
}

/** Creates the stand-in services. `planId` is what the store account owns. */
export async function createServices(planId = null) {
  const services = await loadDevServices(DISCARDING_STORAGE, FAKE_TIMER_CLOCK);
  services.billing.setAccountPlan(planId);
  return services;
}

/** Creates the stores without loading them. */
export async function createApp({
  planId,
  services,
  records,
  storage = createTestStorage(records),
  content = bundledContent,
} = {}) {
  const appServices = services ?? (await createServices(planId));
  return {
    ...createStores(appServices, storage, content),
    services: appServices,
    storage,
    content,
  };
}

/** Starts an app as `useStartup` does. Takes the options of `createApp`. */
export async function launchApp(options) {
  const app = await createApp(options);
  app.services.clock.setForeground(true);
  await app.loadStores();
  const stopSync = app.startSync();
  await flushPromises();
  return { ...app, stopSync };
}

export function launchPremiumApp(options) {
  return launchApp({ planId: 'lifetime', ...options });
}

/** Launches a premium app on a `Fixture`, with fake timers set to the time at which it was saved. */
export function launchOnFixture({ savedAt, records }, options) {
  jest.useFakeTimers({ now: Date.parse(savedAt) });
  return launchPremiumApp({ records: Object.entries(records), ...options });
}

/** Ends the process, and discards its queued writes. Returns what storage holds. */
export function killApp(app) {
  app.storage.beforeWrite = blockCall;
  app.stopSync();
  return new Map(app.storage.records);
}

/** Kills `app`, then launches another on the same device. */
export function restartApp(app, options) {
  const { services, content } = app;
  return launchApp({ services, content, records: killApp(app), ...options });
}

async function restartOnKillStates(app, initialRecords) {
  const killStates = listKillStates(initialRecords, app.storage.writtenBatches);
  const restartedApps = [];
  for (const records of killStates) {
    restartedApps.push(await restartApp(app, { records }));
  }
  return restartedApps;
}

/** Runs `action`, then launches one app for each point at which a kill could have interrupted its writes. */
export async function restartAtEachKillPoint(app, action) {
  await flushPromises();
  const initialRecords = new Map(app.storage.records);
  app.storage.writtenBatches = [];
  await action();
  await flushPromises();
  return restartOnKillStates(app, initialRecords);
}

/** Launches on `records`, then launches one app for each point at which a kill could have interrupted that launch. */
export async function relaunchAtEachKillPoint(records, options) {
  return restartOnKillStates(await launchApp({ records, ...options }), records);
}

/** Returns the distinct results of `getOutcome`, in the order of their first appearance. */
export async function listOutcomes(apps, getOutcome) {
  const outcomes = await Promise.all(apps.map(getOutcome));
  return [
    ...new Map(outcomes.map(item => [JSON.stringify(item), item])).values(),
  ];
}

/** Suspends the app in the background for `seconds`. */
export async function suspendApp({ services: { clock } }, seconds = 0) {
  clock.setForeground(false);
  clock.skipSeconds(seconds);
  clock.setForeground(true);
  await flushPromises();
}
