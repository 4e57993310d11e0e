import { Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../types';

export const deviceHaptics: Haptics = {
  playTap: () => trigger('impactLight'),
  // Without the option, the library plays nothing while Android's ringer is silent.
  playWarning: () =>
    trigger('notificationWarning', { ignoreAndroidSystemSettings: true }),
  playLongWarning: () => Vibration.vibrate(),
};
