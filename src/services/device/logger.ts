import type { Logger } from '../types';

/** React Native sends console output to Logcat on Android and to the unified log on iOS. */
export const deviceLogger: Logger = {
  logError: (message, cause) => console.error(message, cause),
};
