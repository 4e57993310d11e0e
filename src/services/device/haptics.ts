import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../types';

export const deviceHaptics: Haptics = {
  playTap: () => trigger('impactLight'),
  playWarning: () => trigger('notificationWarning'),
};
