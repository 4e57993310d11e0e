import { useStore } from 'zustand';
import { useStores } from '../context/StoresContext';
import type { CurrentPlan } from '../modules/access/entitlement';
import type { SessionState } from '../modules/exam/records';
import type { Settings } from '../modules/settings/settings';
import type { PacerState } from '../store/pacerStore';
import type { Progress } from '../store/progressStore';
import type { Status } from '../store/statusStore';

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

export function useStatus<Value>(selector: (status: Status) => Value): Value {
  return useStore(useStores().status, selector);
}

export function usePacer<Value>(selector: (pacer: PacerState) => Value): Value {
  return useStore(useStores().pacer, selector);
}

export function useCurrentPlan(): CurrentPlan | null {
  return useStore(
    useStores().entitlement,
    entitlement => entitlement.currentPlan,
  );
}

/** The local date, which turns over at midnight. */
export function useToday(): string {
  return useStore(useStores().today);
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
