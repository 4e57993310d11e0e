import { act } from '@testing-library/react-native';
import { Platform, Vibration } from 'react-native';
import {
  getTestSectionSize,
  listCheckpoints,
} from '../../../src/modules/checkpoints/checkpoints';
import {
  finishMock,
  getSecondsLeft,
  getSession,
  startDrill,
  startMock,
  startPacer,
  startRound,
} from '../support/actions';
import { suspendApp } from '../support/deviceEvents';
import { device } from '../support/nativeModules';
import { getNativeScreenProps, getNavigation } from '../support/navigation';
import { PLAYERS } from '../support/players';
import {
  advanceSeconds,
  pressButton,
  pressDialogButton,
  renderHome,
} from '../support/renderApp';

const TAP = { type: 'impactLight', ignoreAndroidSystemSettings: false };
const WARNING = {
  type: 'notificationWarning',
  ignoreAndroidSystemSettings: true,
};

beforeEach(() => renderHome('lifetime'));

async function expireSection() {
  await suspendApp(getSecondsLeft() - 1);
  await advanceSeconds(2);
}

describe('the screen', () => {
  test.each(PLAYERS)(
    'is kept on until $name is left',
    async ({ startPlayer, leaveLabel }) => {
      await startPlayer();
      expect(device.isScreenKeptOn).toBe(true);

      act(() => getNavigation().goBack());
      await pressDialogButton(leaveLabel);

      expect(device.isScreenKeptOn).toBe(false);
    },
  );

  test('is kept on between two sections', async () => {
    await startMock();

    await expireSection();

    expect(getSession().phase).toBe('closingReview');
    expect(device.isScreenKeptOn).toBe(true);
  });

  test('can lock on a report', async () => {
    await startMock();

    await finishMock();

    expect(device.isScreenKeptOn).toBe(false);
  });

  test('can lock once the pacer is stopped', async () => {
    await startPacer();

    await pressButton('Back');
    await pressDialogButton('Stop it');

    expect(device.isScreenKeptOn).toBe(false);
  });

  test('can lock while a round is paused', async () => {
    await startRound();

    await suspendApp();

    expect(device.isScreenKeptOn).toBe(false);
  });
});

describe('haptics', () => {
  test('a triage button plays a tap, unless the ringer is silent', async () => {
    await startDrill();

    await pressButton('Skip');

    expect(device.haptics).toEqual([TAP]);
  });

  test('an expiry plays one warning, even if the ringer is silent', async () => {
    await startMock();

    await expireSection();

    expect(device.haptics).toEqual([WARNING]);
  });

  test('a miss in a round plays a warning', async () => {
    await startRound();
    await advanceSeconds(1);

    await pressButton('Pass');

    expect(device.haptics).toEqual([WARNING]);
  });

  test('the pacer vibrates once at a checkpoint', async () => {
    const size = getTestSectionSize('VR', 1);
    const [{ secondsLeft }] = listCheckpoints(size);
    await startPacer();
    await suspendApp(size.durationSeconds - secondsLeft - 1);
    Vibration.vibrate.mockClear();

    await advanceSeconds(3);

    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });
});

if (Platform.OS === 'ios') {
  test.each(PLAYERS)(
    'the back swipe is off in $name',
    async ({ startPlayer }) => {
      await startPlayer();

      expect(getNativeScreenProps().gestureEnabled).toBe(false);
    },
  );
}
