import { createStore } from 'zustand/vanilla';
import { compensateClockChange } from '../modules/exam/clock';
import { applyEvent, type SessionEvent } from '../modules/exam/engine';
import type {
  Session,
  SessionState,
  Visibility,
} from '../modules/exam/records';
import { getRemainingMs } from '../modules/exam/timing';
import type { Database } from '../services/storage/database';
import {
  archiveSession,
  writeActiveSession,
} from '../services/storage/sessionRecords';
import type { Services } from '../services/types';
import type { StatusStore } from './statusStore';

const TICK_INTERVAL_MS = 1000;
/** Bounds the question time that a crash can lose. */
const SAVE_INTERVAL_MS = 5000;
/** A smaller difference between the wall clock and the monotonic clock is jitter. */
const MIN_CLOCK_CHANGE_MS = 1000;

export interface SessionStoreState {
  /** The session in progress, or the one that ended last. */
  current: SessionState | null;
  /** True from the user's return after a section expired unseen, until dismissed or the user moves on. */
  hasExpiryNotice: boolean;
  /** True after the clock ended the session without its results being shown, until dismissed. */
  hasEndNotice: boolean;
}

const NO_NOTICES = { hasExpiryNotice: false, hasEndNotice: false };

export type SessionStore = ReturnType<typeof createSessionStore>;

export function getActiveSession({
  current,
}: SessionStoreState): Session | null {
  return current?.session.status === 'inProgress' ? current.session : null;
}

/** Ticks when the displayed second changes, so the last tick falls on the deadline. */
function getTickDelayMs(state: SessionState): number {
  const untilNextSecondMs = getRemainingMs(state) % TICK_INTERVAL_MS;
  return state.visibility !== 'hidden' && untilNextSecondMs >= 1
    ? untilNextSecondMs
    : TICK_INTERVAL_MS;
}

function hasJustExpiredOnScreen(session: Session, previous: Session): boolean {
  return (
    session.sectionEndings[previous.sectionEndings.length]?.reason === 'expired'
  );
}

/** Runs one session: feeds events and clock ticks to the engine, and writes each result through. */
export function createSessionStore(
  database: Database,
  status: StatusStore,
  { clock, haptics, logger }: Services,
  onSessionEnd: (state: SessionState) => void,
) {
  const store = createStore<SessionStoreState>(() => ({
    current: null,
    ...NO_NOTICES,
  }));
  let savedState: SessionState | null = null;
  let screenVisibility: Visibility = 'hidden';
  let epochLessUptimeMs = 0;
  let tickTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns how far the wall clock has moved against the monotonic clock since the last call. */
  function measureClockChange(epochMs: number): number {
    const previousDifferenceMs = epochLessUptimeMs;
    epochLessUptimeMs = epochMs - clock.getUptimeMs();
    return Math.round(epochLessUptimeMs - previousDifferenceMs);
  }

  function stopTicking(): void {
    clearTimeout(tickTimer);
  }

  function scheduleTick(state: SessionState): void {
    stopTicking();
    if (
      state.session.status === 'inProgress' &&
      status.getState().isForeground
    ) {
      tickTimer = setTimeout(
        () => dispatchEvent({ type: 'tick' }),
        getTickDelayMs(state),
      );
    }
  }

  function isSaveDue({ session }: SessionState): boolean {
    const saved = savedState!.session;
    return (
      session.phase !== saved.phase ||
      session.clockOffsetMs !== saved.clockOffsetMs ||
      (session.lastTickMs - saved.lastTickMs >= SAVE_INTERVAL_MS &&
        database.isIdle())
    );
  }

  function dispatchEvent(event: SessionEvent): void {
    const { current: previous, hasExpiryNotice } = store.getState();
    if (previous?.session.status !== 'inProgress') {
      return;
    }
    const epochMs = clock.getEpochMs();
    const clockChangeMs = measureClockChange(epochMs);
    const next = applyEvent(
      Math.abs(clockChangeMs) >= MIN_CLOCK_CHANGE_MS
        ? compensateClockChange(previous, clockChangeMs)
        : previous,
      event,
      epochMs,
    );
    const { session } = next;
    const hasEnded = session.status !== 'inProgress';

    scheduleTick(next);
    if (hasEnded) {
      archiveSession(database, next);
      onSessionEnd(next);
    } else if (event.type !== 'tick' || isSaveDue(next)) {
      writeActiveSession(database, next, savedState);
      savedState = next;
    }
    // Subscribers run after the save, so that an event which they dispatch is stored after this one.
    store.setState({
      current: next,
      hasExpiryNotice:
        session.currentSectionIndex === previous.session.currentSectionIndex
          ? hasExpiryNotice &&
            session.currentIndex === previous.session.currentIndex &&
            session.phase === previous.session.phase
          : session.sectionEndings.at(-1)?.reason === 'expiredWhileAway',
      hasEndNotice:
        hasEnded &&
        (screenVisibility === 'hidden' || session.status === 'abandoned') &&
        (event.type === 'tick' || event.type === 'setVisibility'),
    });
    if (hasJustExpiredOnScreen(session, previous.session)) {
      haptics.playWarning();
    } else if (event.type === 'triage' || event.type === 'toggleFlag') {
      haptics.playTap();
    }
  }

  /** `state` must already be stored. */
  function runSession(state: SessionState): void {
    savedState = state;
    measureClockChange(clock.getEpochMs());
    store.setState({ current: state, ...NO_NOTICES });
    syncVisibility();
  }

  /** Abandons the session, which logs its questions as seen. A session that crashes the engine is dropped. */
  function discardSession(): void {
    try {
      dispatchEvent({ type: 'abandon' });
    } catch (error) {
      logger.logError('Abandoning the session failed', error);
    }
    stopTicking();
    store.setState({ current: null, ...NO_NOTICES });
  }

  function syncVisibility(): void {
    dispatchEvent({
      type: 'setVisibility',
      visibility: status.getState().isForeground ? screenVisibility : 'hidden',
    });
  }

  function setScreenVisibility(visibility: Visibility): void {
    screenVisibility = visibility;
    syncVisibility();
  }

  return {
    ...store,
    runSession,
    discardSession,
    dispatchEvent,
    setScreenVisibility,
    syncVisibility,
    stopTicking,
    dismissNotices: () => store.setState(NO_NOTICES),
  };
}
