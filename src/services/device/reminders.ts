import notifee, {
  AlarmType,
  type AndroidChannel,
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { Reminders } from '../types';

/** Android 8, which added channels and the notification settings pages. */
const CHANNEL_API_LEVEL = 26;

/** Android 8 and later remove an ignored reminder after this long, which is before the next is due. */
const DISPLAY_TIMEOUT_MS = 20 * 60 * 60 * 1000;

const CHANNEL: AndroidChannel = {
  id: 'daily-reminder',
  name: 'Daily reminder',
  sound: 'default',
};

const NOTIFICATION: Notification = {
  title: 'Time for today’s practice',
  body: 'See what is left in today’s plan.',
  android: {
    channelId: CHANNEL.id,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
    sound: 'default',
    timeoutAfter: DISPLAY_TIMEOUT_MS,
  },
  ios: {
    sound: 'default',
    // notifee's default is a banner over the open app, where it would cover a player's clock.
    foregroundPresentationOptions: {
      alert: false,
      badge: false,
      banner: false,
      list: false,
      sound: false,
    },
  },
};

// notifee expects this handler to be registered outside React. A reminder only opens the app.
notifee.onBackgroundEvent(() => Promise.resolve());

function isAuthorised({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function canShowReminders(
  settings: NotificationSettings,
): Promise<boolean> {
  return (
    isAuthorised(settings) && !(await notifee.isChannelBlocked(CHANNEL.id))
  );
}

async function openSystemSettings(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < CHANNEL_API_LEVEL) {
    return Linking.openSettings();
  }
  // The channel's switch is disabled while the app's notifications are off.
  const isOnlyChannelBlocked =
    isAuthorised(await notifee.getNotificationSettings()) &&
    (await notifee.isChannelBlocked(CHANNEL.id));
  return isOnlyChannelBlocked
    ? notifee.openNotificationSettings(CHANNEL.id)
    : notifee.openNotificationSettings();
}

async function cancelPendingReminders(): Promise<void> {
  // Without ids, notifee on Android resolves before it clears its table, and can delete a newer trigger.
  const pendingIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(pendingIds);
}

async function replaceSchedule(epochTimesMs: readonly number[]): Promise<void> {
  await cancelPendingReminders();
  await notifee.cancelDisplayedNotifications();
  if (epochTimesMs.some(isInFuture)) {
    await notifee.createChannel(CHANNEL);
  }
  for (const timestamp of epochTimesMs) {
    // notifee throws on a past timestamp, and one can pass during an earlier `await`.
    if (isInFuture(timestamp)) {
      await notifee.createTriggerNotification(NOTIFICATION, {
        type: TriggerType.TIMESTAMP,
        timestamp,
        // Doze defers WorkManager, the default. This inexact alarm fires in Doze, and needs no permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    }
  }
}

function isInFuture(epochMs: number): boolean {
  return epochMs > Date.now();
}

export const deviceReminders: Reminders = {
  hasPermission: async () =>
    canShowReminders(await notifee.getNotificationSettings()),
  requestPermission: async () =>
    canShowReminders(await notifee.requestPermission()),
  replaceSchedule,
  openSystemSettings,
};
