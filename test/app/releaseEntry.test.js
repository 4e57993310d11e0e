import { screen, within } from '@testing-library/react-native';
import {
  pressButton,
  registeredName,
  renderHome,
  renderReleaseApp,
} from './renderApp';

// An import would load it before `renderApp` has mocked it.
const BootSplash = jest.requireMock('react-native-bootsplash');

test('registers the component that the native projects start', () => {
  expect(registeredName).toBe('Pacemark');
});

test('opens on onboarding and hides the splash', async () => {
  await renderReleaseApp();

  expect(screen.getByText('Solve, flag or skip')).toBeOnTheScreen();
  expect(BootSplash.hide).toHaveBeenCalled();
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

  beforeEach(renderHome);

  test('the Paywall says that Premium cannot be bought', async () => {
    await pressButton('Start full mock, locked');

    expect(screen.getByText(NO_ADAPTER_TEXT)).toBeOnTheScreen();
  });

  test('the Paywall offers no purchase and no retry', async () => {
    await pressButton('Start full mock, locked');

    expect(screen.queryAllByText(/again|Lifetime|Restore purchases/)).toEqual(
      [],
    );
  });

  test('a restore in Settings says so, and unlocks nothing', async () => {
    await pressButton('Settings');

    await pressButton('Restore purchases');

    expect(screen.getByText(NO_ADAPTER_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });
});
