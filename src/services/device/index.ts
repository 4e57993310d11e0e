import type { Services } from '../types';
import { deviceClock } from './clock';
import { deviceHaptics } from './haptics';
import { deviceLogger } from './logger';
import { deviceReminders } from './reminders';
import { deviceWakeLock } from './wakeLock';

export const deviceServices: Omit<Services, 'billing'> = {
  reminders: deviceReminders,
  haptics: deviceHaptics,
  wakeLock: deviceWakeLock,
  logger: deviceLogger,
  clock: deviceClock,
};
