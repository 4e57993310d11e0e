import { useStore } from 'zustand';
import { useStores } from '../context/StoresContext';
import type { SessionState } from '../modules/exam/records';
import type { Progress } from '../services/storage/progressRecords';
import { getActiveSession } from '../store/sessionStore';
import type { Settings } from '../store/settingsStore';

export function useSettings<Value>(
  selector: (settings: Settings) => Value,
): Value {
  return useStore(useStores().settings, selector);
}

export function useProgress<Value>(
  selector: (progress: Progress) => Value,
): Value {
  return useStore(useStores().progress, selector);
}

export function useIsPremium(): boolean {
  return useStore(
    useStores().entitlement,
    entitlement => entitlement.isPremium,
  );
}

export function useIsFreeSprintRunning(): boolean {
  return useStore(
    useStores().session,
    state => getActiveSession(state)?.isFreeSprint ?? false,
  );
}

/** The local date, refreshed when Home is focused and when the app returns to the foreground. */
export function useToday(): string {
  return useStore(useStores().dailyDrill, dailyDrill => dailyDrill.date);
}

/** The session state changes at every clock tick, so `selector` must return a stable value. */
export function useSessionState<Value>(
  selector: (state: SessionState) => Value,
): Value {
  return useStore(useStores().session, ({ current }) => {
    if (!current) {
      throw new Error('useSessionState was called with no current session');
    }
    return selector(current);
  });
}
