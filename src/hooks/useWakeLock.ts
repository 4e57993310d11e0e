import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { SessionState } from '../modules/exam/records';
import { getCurrentResponse } from '../modules/exam/selectors';
import { getRemainingMs } from '../modules/exam/timing';
import { isRoundActive } from '../modules/trainers/round';
import type { WakeLock } from '../services/types';
import type { Stores } from '../store';
import type { SessionStoreState } from '../store/sessionStore';

/** This many target times on one question, in a drill that is over its budget, mean that nobody is there. */
const UNATTENDED_THRESHOLD = 3;

function isUnattended(state: SessionState): boolean {
  const { secondsSpent, targetSeconds } = getCurrentResponse(state);
  return (
    secondsSpent >= UNATTENDED_THRESHOLD * targetSeconds &&
    getRemainingMs(state) < 0
  );
}

function isWorkingAgainstClock({ current }: SessionStoreState): boolean {
  return (
    current?.session.status === 'inProgress' &&
    current.visibility !== 'hidden' &&
    !isUnattended(current)
  );
}

/** Reading one question can outlast the auto-lock timeout, and the pacer gets no taps at all. */
export function useWakeLock(
  { session, round, pacer }: Stores,
  wakeLock: WakeLock,
): void {
  const isInSession = useStore(session, isWorkingAgainstClock);
  const isInRound = useStore(
    round,
    ({ current }) => current !== null && isRoundActive(current),
  );
  const isPacerOpen = useStore(pacer, state => state.isScreenOpen);
  const isNeeded = isInSession || isInRound || isPacerOpen;
  useEffect(() => {
    if (isNeeded) {
      wakeLock.acquire();
      return () => wakeLock.release();
    }
  }, [isNeeded, wakeLock]);
}
