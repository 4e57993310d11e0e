import { screen, within } from '@testing-library/react-native';
import { device } from './support/nativeModules';
import { getNativeScreenProps, openScreen } from './support/navigation';
import {
  pressButton,
  registeredName,
  renderReleaseApp,
} from './support/renderApp';

test('registers the component that the native projects start', () => {
  expect(registeredName).toBe('Pacemark');
});

test('opens on onboarding and hides the splash', async () => {
  await renderReleaseApp();

  expect(screen.getByText('Solve, flag or skip')).toBeOnTheScreen();
  expect(device.isSplashVisible).toBe(false);
});

test('onboarding has a light status bar over its navy backdrop', async () => {
  await renderReleaseApp();

  expect(getNativeScreenProps().statusBarStyle).toBe('light');
});

test('each of the three onboarding cards shows a labelled sample', async () => {
  await renderReleaseApp();

  for (const text of [
    /Question 2 looked slow/,
    '3 min 15 s',
    /Two logic puzzles/,
  ]) {
    const sample = within(screen.getByTestId('sample'));
    expect(sample.getByText('Sample')).toBeOnTheScreen();
    expect(sample.getByText(text)).toBeOnTheScreen();
    await pressButton('Next');
  }
});

describe('with no store adapter', () => {
  const NO_ADAPTER_TEXT = /Premium cannot be bought or restored/;

  beforeEach(async () => {
    await renderReleaseApp();
    await pressButton('Skip');
    await pressButton('Start practising');
  });

  test('the Paywall says that Premium cannot be bought', async () => {
    await openScreen('Paywall', {});

    expect(screen.getByText(NO_ADAPTER_TEXT)).toBeOnTheScreen();
  });

  test('the Paywall offers no purchase and no retry', async () => {
    await openScreen('Paywall', {});

    expect(screen.queryAllByText(/again|Lifetime|Restore purchases/)).toEqual(
      [],
    );
  });

  test('a restore in Settings says so, and unlocks nothing', async () => {
    await openScreen('Settings');

    await pressButton('Restore purchases');

    expect(screen.getByText(NO_ADAPTER_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });
});
