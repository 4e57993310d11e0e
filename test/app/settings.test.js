import { fireEvent, screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { setReminderOn } from './support/actions';
import { getNativeScreenProps, openScreen } from './support/navigation';
import { advanceSeconds, pressButton, renderHome } from './support/renderApp';

beforeEach(async () => {
  await renderHome();
  await openScreen('Settings');
});

describe('appearance', () => {
  const chooseAppearance = name =>
    fireEvent.press(screen.getByRole('radio', { name }));

  test('each choice is passed to the native views', () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    ['Dark', 'Light', 'System'].forEach(chooseAppearance);

    expect(setColorScheme.mock.calls).toEqual([
      ['dark'],
      ['light'],
      ['unspecified'],
    ]);
  });

  test.each([
    ['Light', 'dark'],
    ['Dark', 'light'],
  ])('%s sets the status bar to %s', (name, expectedStyle) => {
    chooseAppearance(name);

    expect(getNativeScreenProps().statusBarStyle).toBe(expectedStyle);
  });
});

test('a screen reader can set the reminder time', async () => {
  const adjustWheel = (label, actionName) =>
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  await setReminderOn(true);
  await pressButton(/Reminder time/);

  adjustWheel('Hour', 'decrement');
  adjustWheel('Minutes', 'increment');
  await advanceSeconds(1);

  expect(screen.getByText('Remind me at 17:05')).toBeOnTheScreen();
});
