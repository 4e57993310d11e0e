import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getRemainingMs } from '../modules/exam/timing';
import type { WakeLock } from '../services/types';
import type { SessionStore, SessionStoreState } from '../store/sessionStore';

function isWorkingAgainstClock({ current }: SessionStoreState): boolean {
  return (
    current?.session.status === 'inProgress' &&
    current.visibility !== 'hidden' &&
    getRemainingMs(current) > 0
  );
}

/** Reading one question can outlast the auto-lock timeout, and the deadline would keep running. */
export function useWakeLock(session: SessionStore, wakeLock: WakeLock): void {
  const isNeeded = useStore(session, isWorkingAgainstClock);
  useEffect(() => {
    if (isNeeded) {
      wakeLock.acquire();
      return () => wakeLock.release();
    }
  }, [isNeeded, wakeLock]);
}
