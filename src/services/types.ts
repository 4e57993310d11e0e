import type { Billing } from './billing';

export interface Clock {
  /** The device's wall clock, which the user can change. */
  getEpochMs(): number;
  /** A monotonic clock. It may pause while the device sleeps. */
  getUptimeMs(): number;
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
}

export interface Haptics {
  playTap(): void;
  playWarning(): void;
  /** Long enough to notice while the phone is on a desk. */
  playLongWarning(): void;
}

/** Keeps the screen on while it is held. */
export interface WakeLock {
  acquire(): void;
  release(): void;
}

export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system allows it. Resolves to true if permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Removes all pending and displayed reminders, then schedules one at each of `epochTimesMs`. */
  replaceSchedule(epochTimesMs: readonly number[]): Promise<void>;
  openSystemSettings(): Promise<void>;
}

/** Writes to a log that stays on the device. */
export interface Logger {
  logError(message: string, cause: unknown): void;
}

/** What an entry point passes to `App`. */
export interface Services {
  /** Null if the build has no store adapter. Nothing can then be unlocked. */
  billing: Billing | null;
  reminders: Reminders;
  haptics: Haptics;
  wakeLock: WakeLock;
  clock: Clock;
  logger: Logger;
}
