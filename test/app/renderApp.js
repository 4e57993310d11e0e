/* eslint-env jest */
// Renders the app with the native renderer, on the Jest mocks that its native libraries publish.
import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import '@shopify/flash-list/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, BackHandler } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { App } from '../../App';
import { DATABASE_NAME } from '../../src/services/storage/keys';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

// The first test also pays for compiling every screen.
jest.setTimeout(120_000);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
export const [registeredName, getRootComponent] =
  registerComponent.mock.lastCall;

beforeEach(() => {
  jest.useFakeTimers();
  clearAllMockStorages();
});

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

/** Returns a function that calls the subscribed handlers as Android does: newest first, until one returns true. */
export function mockHardwareBack() {
  const handlers = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  return () =>
    act(async () => [...handlers].reverse().some(handler => handler()));
}

/** The in-memory database that the app opens. Each test has a new one. */
export function getAppStorage() {
  return createAsyncStorage(DATABASE_NAME);
}

export async function renderReleaseApp() {
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await advanceSeconds(0);
}

async function skipOnboarding() {
  await pressButton('Skip');
  await pressButton('Start practising');
}

export async function renderHome() {
  await renderReleaseApp();
  await skipOnboarding();
}

/** Passes `services` to the app, as a dev entry does. */
export async function renderAppWithServices(services) {
  render(<App services={services} />);
  await advanceSeconds(0);
}

export async function renderHomeWithServices(services) {
  await renderAppWithServices(services);
  await skipOnboarding();
}

export async function renderSprint() {
  await renderHome();
  await pressButton('Start sprint mock');
  await pressButton('Start');
}

export async function leaveMock() {
  await pressButton('Leave');
  await pressDialogButton('Leave mock');
}

export async function resetProgress({ isForNewUser = false } = {}) {
  await pressButton('Reset all progress');
  if (isForNewUser) {
    fireEvent.press(
      screen.getByRole('checkbox', { name: 'Someone else will use this app' }),
    );
  }
  fireEvent.changeText(screen.getByLabelText('Type RESET to confirm'), 'RESET');
  await pressDialogButton('Reset');
}
