import { AlarmType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { DAY_MS } from '../../../src/utils/time';
import { setReminderOn } from '../support/actions';
import { suspendApp } from '../support/deviceEvents';
import { device } from '../support/nativeModules';
import { openScreen } from '../support/navigation';
import {
  expectText,
  killAndRelaunch,
  pressButton,
  renderHome,
} from '../support/renderApp';

const HOUR_MS = DAY_MS / 24;

const listPendingTimes = () =>
  device.pendingNotifications.map(({ trigger }) => trigger.timestamp);

beforeEach(async () => {
  await renderHome();
  await openScreen('Settings');
});

test('permission is requested only when the reminder is turned on', async () => {
  expect(device.promptCount).toBe(0);

  await setReminderOn(true);

  expect(device.promptCount).toBe(1);
});

describe('with permission', () => {
  beforeEach(() => setReminderOn(true));

  test('the first reminder is an alarm at 18:00 that can fire in Doze', () => {
    expect(device.pendingNotifications[0].trigger).toMatchObject({
      timestamp: new Date().setHours(18, 0, 0, 0),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('turning the reminder off cancels every one', async () => {
    await setReminderOn(false);

    expect(device.pendingNotifications).toEqual([]);
  });

  test('a relaunch adds no duplicates', async () => {
    const expectedTimes = listPendingTimes();

    await killAndRelaunch();

    expect(listPendingTimes()).toEqual(expectedTimes);
  });

  test.each([
    ['returning to the app', suspendApp],
    ['a launch', killAndRelaunch],
  ])('%s clears an ignored reminder', async (_, reopenAfter) => {
    device.displayedNotifications.push(device.pendingNotifications.shift());

    await reopenAfter(DAY_MS / 1000);

    expect(device.displayedNotifications).toEqual([]);
  });

  test('revoking it in system settings shows on return', async () => {
    device.allowsNotifications = false;

    await suspendApp();

    expectText('Enable in system settings');
  });

  if (Platform.OS === 'ios') {
    test('a reminder does not interrupt the open app', () => {
      const [{ notification }] = device.pendingNotifications;

      expect(
        Object.values(notification.ios.foregroundPresentationOptions),
      ).not.toContain(true);
    });
  }

  if (Platform.OS === 'android') {
    test('an ignored reminder times out before the next, even if an hour late on a 23-hour day', () => {
      const [{ notification }] = device.pendingNotifications;

      expect(notification.android.timeoutAfter).toBeLessThan(22 * HOUR_MS);
    });

    test('a blocked channel leads to that channel’s settings', async () => {
      device.isChannelBlocked = true;
      await suspendApp();

      await pressButton('Enable in system settings');

      expect(device.openedSettingsPages).toEqual(['daily-reminder']);
    });
  }
});

describe('without permission', () => {
  beforeEach(() => {
    device.allowsNotifications = false;
    return setReminderOn(true);
  });

  test('nothing is scheduled', () => {
    expect(device.pendingNotifications).toEqual([]);
  });

  test('a button opens the system settings', async () => {
    Linking.openSettings.mockImplementation(async () =>
      device.openedSettingsPages.push('app'),
    );

    await pressButton('Enable in system settings');

    expect(device.openedSettingsPages).toEqual([
      Platform.select({ ios: 'app', android: 'notifications' }),
    ]);
  });

  test('granting it in system settings schedules the reminders on return', async () => {
    device.allowsNotifications = true;

    await suspendApp();

    expect(device.pendingNotifications).not.toEqual([]);
  });
});
