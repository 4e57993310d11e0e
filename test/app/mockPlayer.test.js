import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import * as questionBodyModule from '../../src/components/organisms/question/QuestionBody';
import {
  advanceSeconds,
  leaveMock,
  mockHardwareBack,
  pressButton,
  renderSprint,
} from './renderApp';

// An import would load these before `renderApp` has mocked them.
const { activateKeepAwake, deactivateKeepAwake } = jest.requireMock(
  '@sayem314/react-native-keep-awake',
);
const { trigger } = jest.requireMock('react-native-haptic-feedback');

const SPRINT_VR_SECONDS = 6 * 60;

describe('leaving', () => {
  test('Android Back asks first and says that the clock keeps running', async () => {
    const pressBack = mockHardwareBack();
    await renderSprint();

    await pressBack();

    expect(screen.getByText(/The clock keeps running/)).toBeOnTheScreen();
    expect(screen.getByTestId('position')).toHaveTextContent('VR · 1 of 12');
  });

  test('expiry closes the leave dialog', async () => {
    const pressBack = mockHardwareBack();
    await renderSprint();
    await pressBack();

    await advanceSeconds(SPRINT_VR_SECONDS);

    expect(screen.queryByText('Leave this mock?')).not.toBeOnTheScreen();
    expect(screen.getByText(/Time’s up/)).toBeOnTheScreen();
  });

  test('the iOS back swipe is off', async () => {
    await renderSprint();

    expect(
      screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.gestureEnabled,
    ).toBe(false);
  });
});

describe('the clock', () => {
  test('ticks without rendering the question', async () => {
    const renderSpy = jest.spyOn(questionBodyModule, 'QuestionBody');
    await renderSprint();
    expect(renderSpy).toHaveBeenCalled();
    renderSpy.mockClear();

    await advanceSeconds(10);

    expect(screen.getByRole('timer')).toHaveTextContent('5:50');
    expect(renderSpy).not.toHaveBeenCalled();
  });

  test('does not speak every second', async () => {
    await renderSprint();
    // Jest runs as iOS, where announcements are queued.
    const announceSpy = AccessibilityInfo.announceForAccessibilityWithOptions;
    expect(announceSpy).toHaveBeenCalledWith(
      'Verbal Reasoning, question 1 of 12',
      { queue: true },
    );
    announceSpy.mockClear();
    AccessibilityInfo.announceForAccessibility.mockClear();

    await advanceSeconds(30);

    expect(screen.getByRole('timer')).toHaveAccessibleName(
      'Up to 6 minutes left',
    );
    expect(announceSpy).not.toHaveBeenCalled();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  test('keeps the screen on from one section into the next', async () => {
    jest.clearAllMocks();
    await renderSprint();

    await advanceSeconds(SPRINT_VR_SECONDS + 10);

    expect(activateKeepAwake).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });

  test('lets the screen sleep once the mock is left', async () => {
    await renderSprint();
    deactivateKeepAwake.mockClear();

    await leaveMock();

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  test('plays one warning haptic at expiry', async () => {
    await renderSprint();
    trigger.mockClear();

    await advanceSeconds(SPRINT_VR_SECONDS + 2);

    expect(trigger.mock.calls).toEqual([['notificationWarning']]);
  });
});

test('a crashed screen leads back to the running mock, with its answer and its clock', async () => {
  const renderSpy = jest.spyOn(questionBodyModule, 'QuestionBody');
  const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderSprint();
  renderSpy.mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  fireEvent.press(screen.getAllByRole('radio')[1]);
  renderSpy.mockRestore();
  errorSpy.mockRestore();

  await advanceSeconds(20);
  await pressButton('Back to Home');
  await pressButton('Resume');

  expect(screen.getAllByRole('radio')[1]).toBeChecked();
  expect(screen.getByRole('timer')).toHaveTextContent('5:40');
});
