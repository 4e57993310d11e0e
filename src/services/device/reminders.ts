import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import type { Reminders } from '../types';

const CHANNEL = { id: 'daily-reminder', name: 'Daily reminder' };

const NOTIFICATION = {
  title: 'Time for today’s drill',
  body: 'A few minutes on the skill that needs it most.',
  android: {
    channelId: CHANNEL.id,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  },
};

function isAuthorised({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export const deviceReminders: Reminders = {
  hasPermission: async () =>
    isAuthorised(await notifee.getNotificationSettings()),
  requestPermission: async () =>
    isAuthorised(await notifee.requestPermission()),
  openSystemSettings: () => Linking.openSettings(),

  async replaceSchedule(epochTimesMs) {
    await notifee.cancelTriggerNotifications();
    // notifee rejects a timestamp that is not in the future.
    for (const timestamp of epochTimesMs.filter(
      timeMs => timeMs > Date.now(),
    )) {
      await notifee.createChannel(CHANNEL);
      // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
      await notifee.createTriggerNotification(NOTIFICATION, {
        type: TriggerType.TIMESTAMP,
        timestamp,
      });
    }
  },
};
