import { screen } from '@testing-library/react-native';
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

  expect(screen.getByText('Solve it, flag it or skip it')).toBeOnTheScreen();
  expect(BootSplash.hide).toHaveBeenCalled();
});

test('says that the store is unavailable', async () => {
  await renderHome();

  await pressButton('Start full mock, locked');

  expect(screen.getByText(/The store is unavailable/)).toBeOnTheScreen();
});

test.each([/Lifetime/, 'Restore purchases'])(
  'unlocks nothing through %s',
  async buttonName => {
    await renderHome();
    await pressButton('Start full mock, locked');

    await pressButton(buttonName);
    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: 'Start full mock, locked' }),
    ).toBeOnTheScreen();
  },
);
