import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { DAY_MS } from '../../utils/time';
import { deviceReminders } from './reminders';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOW_MS = Date.parse('2027-05-01T08:00:00Z');
const TOMORROW_MS = NOW_MS + DAY_MS;
const NEXT_WEEK_MS = NOW_MS + 7 * DAY_MS;

function mockPermission({ status, isChannelBlocked }) {
  const settings = { authorizationStatus: AuthorizationStatus[status] };
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
  notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);
}

function mockPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function getCreatedTriggers() {
  return notifee.createTriggerNotification.mock.calls.map(
    ([, trigger]) => trigger,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
});

describe.each(['hasPermission', 'requestPermission'])('%s', methodName => {
  test.each([
    { status: 'AUTHORIZED', isChannelBlocked: false, expected: true },
    { status: 'PROVISIONAL', isChannelBlocked: false, expected: true },
    { status: 'AUTHORIZED', isChannelBlocked: true, expected: false },
    { status: 'DENIED', isChannelBlocked: false, expected: false },
    { status: 'NOT_DETERMINED', isChannelBlocked: false, expected: false },
  ])(
    'resolves to $expected for status $status and isChannelBlocked $isChannelBlocked',
    async ({ expected, ...permission }) => {
      mockPermission(permission);

      expect(await deviceReminders[methodName]()).toBe(expected);
    },
  );
});

describe('the system prompt', () => {
  test('is shown by requestPermission', async () => {
    await deviceReminders.requestPermission();

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('is not shown by hasPermission', async () => {
    await deviceReminders.hasPermission();

    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });
});

describe('replaceSchedule', () => {
  test('creates one inexact alarm for each time, with no repeat', async () => {
    const alarm = {
      type: TriggerType.TIMESTAMP,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    };

    await deviceReminders.replaceSchedule([TOMORROW_MS, NEXT_WEEK_MS]);

    expect(getCreatedTriggers()).toEqual([
      { ...alarm, timestamp: TOMORROW_MS },
      { ...alarm, timestamp: NEXT_WEEK_MS },
    ]);
  });

  test('cancels the pending triggers by id', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValueOnce(['a', 'b']);

    await deviceReminders.replaceSchedule([]);

    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith(['a', 'b']);
  });

  test('creates the channel of its notifications once', async () => {
    await deviceReminders.replaceSchedule([TOMORROW_MS, NEXT_WEEK_MS]);

    const [notification] = notifee.createTriggerNotification.mock.lastCall;
    expect(notifee.createChannel.mock.calls).toMatchObject([
      [{ id: notification.android.channelId }],
    ]);
  });

  test('creates no channel when no time is in the future', async () => {
    await deviceReminders.replaceSchedule([NOW_MS]);

    expect(notifee.createChannel).not.toHaveBeenCalled();
  });

  test('skips past and present times', async () => {
    await deviceReminders.replaceSchedule([NOW_MS - 1, NOW_MS, TOMORROW_MS]);

    expect(getCreatedTriggers()).toMatchObject([{ timestamp: TOMORROW_MS }]);
  });

  test('skips a time that passes while the channel is created', async () => {
    notifee.createChannel.mockImplementationOnce(async () =>
      jest.advanceTimersByTime(100),
    );

    await deviceReminders.replaceSchedule([NOW_MS + 50, TOMORROW_MS]);

    expect(getCreatedTriggers()).toMatchObject([{ timestamp: TOMORROW_MS }]);
  });

  test('cancels the old triggers before it creates a new one', async () => {
    await deviceReminders.replaceSchedule([TOMORROW_MS]);

    const [cancelOrder] =
      notifee.cancelTriggerNotifications.mock.invocationCallOrder;
    const [createOrder] =
      notifee.createTriggerNotification.mock.invocationCallOrder;
    expect(cancelOrder).toBeLessThan(createOrder);
  });

  test('rejects when notifee rejects', async () => {
    notifee.createTriggerNotification.mockRejectedValueOnce(
      new Error('Native failure'),
    );

    await expect(
      deviceReminders.replaceSchedule([TOMORROW_MS]),
    ).rejects.toThrow('Native failure');
  });
});

describe('openSystemSettings', () => {
  test.each([
    ['ios', '18.0'],
    ['android', 25],
  ])('opens the app settings on %s %s', async (os, version) => {
    mockPlatform(os, version);

    await deviceReminders.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('opens the notification settings on Android when the app is blocked', async () => {
    mockPlatform('android', 26);
    mockPermission({ status: 'DENIED', isChannelBlocked: true });

    await deviceReminders.openSystemSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalledWith();
  });

  test('opens the channel settings on Android when only the channel is blocked', async () => {
    mockPlatform('android', 26);
    mockPermission({ status: 'AUTHORIZED', isChannelBlocked: true });

    await deviceReminders.openSystemSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalledWith(
      'daily-reminder',
    );
  });
});
