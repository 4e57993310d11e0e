import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  Appearance,
  NativeModules,
  Platform,
  StyleSheet,
} from 'react-native';
import { MAX_FIXED_FONT_SCALE, spacing, typography } from '../../../src/theme';
import { blockCall } from '../../support/testStorage';
import {
  finishMock,
  getSession,
  setReminderOn,
  startDrill,
  startMock,
} from '../support/actions';
import { getNativeScreenProps, openScreen } from '../support/navigation';
import {
  advanceSeconds,
  getAppStorage,
  getStores,
  pressButton,
  pressDialogButton,
  renderHome,
  setFontScale,
} from '../support/renderApp';

let mockIsMotionReduced;
// Reanimated reads the system setting once, when it is imported.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => mockIsMotionReduced,
}));

beforeEach(() => {
  mockIsMotionReduced = false;
});

describe('a mock’s clock', () => {
  const announceSpy = AccessibilityInfo.announceForAccessibilityWithOptions;
  const getDigits = () => within(screen.getByRole('timer')).getByText(/\d:\d/);

  beforeEach(async () => {
    announceSpy.mockClear();
    await renderHome();
    await startMock();
  });

  test('announces nothing after the question’s position', async () => {
    expect(announceSpy).toHaveBeenCalledWith(
      expect.stringMatching(/^Verbal Reasoning, question 1 of/),
      { queue: true },
    );
    announceSpy.mockClear();

    await advanceSeconds(10);

    expect(announceSpy).not.toHaveBeenCalled();
  });

  test('is labelled in whole minutes', async () => {
    await advanceSeconds(5);

    expect(screen.getByRole('timer')).toHaveAccessibleName(
      /^Up to \d+ minutes left$/,
    );
  });

  test('is scaled by the system below its limit', () => {
    setFontScale(1.15);

    expect(getDigits()).toHaveProp('allowFontScaling', true);
    expect(getDigits()).toHaveStyle(typography.digits);
  });

  test('is scaled to its limit by the app on Android only, line height included', () => {
    const isAndroid = Platform.OS === 'android';
    const expectedScale = isAndroid ? MAX_FIXED_FONT_SCALE : 1;

    setFontScale(2);

    expect(getDigits()).toHaveProp('allowFontScaling', !isAndroid);
    expect(getDigits()).toHaveStyle({
      fontSize: expectedScale * typography.digits.fontSize,
      lineHeight: expectedScale * typography.digits.lineHeight,
    });
  });
});

test('the calculator’s readout is larger than the clock', async () => {
  await renderHome();
  await startDrill();

  await pressButton('Calculator');

  const readout = screen.getByTestId('calculator-display');
  expect(StyleSheet.flatten(readout.props.style).fontSize).toBeGreaterThan(
    typography.digits.fontSize,
  );
});

test('an option’s label in a review is inset from its border', async () => {
  await renderHome();
  await startMock();
  await finishMock();

  await openScreen('QuestionReview', { sessionId: getSession().id });

  expect(screen.getByRole('radio', { name: /Correct answer/ })).toHaveStyle({
    padding: spacing.sm,
  });
});

test('a spinner has a native label', async () => {
  await renderHome();
  getAppStorage().getMany = blockCall;

  await openScreen('Report', { sessionId: 'unread' });
  await advanceSeconds(1);

  expect(screen.UNSAFE_getByType('ActivityIndicator').props).toMatchObject({
    accessible: true,
    accessibilityLabel: expect.stringMatching(/\w/),
  });
});

test('the spinner of the Today card has a native label', async () => {
  await renderHome();

  act(() => getStores().studyPlan.setState({ tasks: [] }));

  expect(screen.UNSAFE_getByType('ActivityIndicator').props).toMatchObject({
    accessible: true,
    accessibilityLabel: 'Planning today',
  });
});

describe.each([true, false])(
  'with reduced motion set to %s',
  isMotionReduced => {
    beforeEach(async () => {
      mockIsMotionReduced = isMotionReduced;
      await renderHome();
      await openScreen('Settings');
    });

    test('screens animate accordingly', () => {
      expect(getNativeScreenProps().stackAnimation).toBe(
        isMotionReduced ? 'none' : 'default',
      );
    });

    test('a dialog fades accordingly', async () => {
      const { startAnimatingNode } = NativeModules.NativeAnimatedModule;
      startAnimatingNode.mockClear();

      await pressButton('Reset all progress');
      await pressDialogButton('Cancel');

      // An animation that jumps has only its first and last frames.
      const jumps = startAnimatingNode.mock.calls.map(
        ([, , { frames }]) => frames.length <= 2,
      );
      expect(jumps).toEqual([isMotionReduced, isMotionReduced]);
    });
  },
);

describe('in Settings', () => {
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
});
