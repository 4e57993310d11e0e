/* eslint-env jest */
// Replaces only the native side of each device library.
import { NativeModules, Platform } from 'react-native';

jest.unmock('react-native/Libraries/AppState/AppState');

const DENIED = 0;
const AUTHORIZED = 1;
/** Android reports a permission that has not been requested as denied. */
const NOT_REQUESTED = Platform.select({ ios: -1, android: DENIED });

const ANDROID_API_LEVEL = 36;

/** The state of the native side. Each test starts with a new device. */
export const device = {};

beforeEach(() => {
  Object.assign(device, {
    isSplashVisible: true,
    isScreenKeptOn: false,
    hasExited: false,
    haptics: [],
    /** The user's answer to the permission prompt. */
    allowsNotifications: true,
    promptCount: 0,
    isChannelBlocked: false,
    openedSettingsPages: [],
    pendingNotifications: [],
    displayedNotifications: [],
  });
});

async function getNotificationSettings() {
  const answer = device.allowsNotifications ? AUTHORIZED : DENIED;
  return {
    authorizationStatus: device.promptCount > 0 ? answer : NOT_REQUESTED,
  };
}

async function cancelPendingNotifications(ids) {
  device.pendingNotifications = device.pendingNotifications.filter(
    ({ notification }) => !ids.includes(notification.id),
  );
}

const eventEmitter = { addListener() {}, removeListeners() {} };

const notifeeModule = {
  ...eventEmitter,
  getNotificationSettings,
  requestPermission() {
    device.promptCount += 1;
    return getNotificationSettings();
  },
  async createTriggerNotification(notification, trigger) {
    device.pendingNotifications.push({ notification, trigger });
  },
  getTriggerNotificationIds: async () =>
    device.pendingNotifications.map(({ notification }) => notification.id),
  async cancelDisplayedNotifications() {
    device.displayedNotifications = [];
  },
  ...Platform.select({
    ios: { cancelTriggerNotificationsWithIds: cancelPendingNotifications },
    android: {
      ANDROID_API_LEVEL,
      cancelAllNotificationsWithIds: cancelPendingNotifications,
      async createChannel() {},
      isChannelBlocked: async () => device.isChannelBlocked,
      async openNotificationSettings(channelId) {
        device.openedSettingsPages.push(channelId ?? 'notifications');
      },
    },
  }),
};

const platformConstants = NativeModules.PlatformConstants.getConstants();

Object.assign(NativeModules, {
  PlatformConstants: {
    getConstants: () => ({
      ...platformConstants,
      Version: ANDROID_API_LEVEL,
      osVersion: '26.0',
    }),
  },
  AppState: {
    ...eventEmitter,
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState() {},
  },
  DeviceEventManager: {
    invokeDefaultBackPressHandler: () => (device.hasExited = true),
  },
  NotifeeApiModule: notifeeModule,
  ReactNativeKCKeepAwake: {
    activate: () => (device.isScreenKeptOn = true),
    deactivate: () => (device.isScreenKeptOn = false),
  },
  RNBootSplash: { hide: async () => (device.isSplashVisible = false) },
  RNHapticFeedback: {
    trigger: (type, { ignoreAndroidSystemSettings }) =>
      device.haptics.push({ type, ignoreAndroidSystemSettings }),
  },
});
