import { createStore } from 'zustand/vanilla';
import { compensateClockRollback } from '../modules/exam/clock';
import { applyEvent, type SessionEvent } from '../modules/exam/engine';
import type {
  Session,
  SessionState,
  Visibility,
} from '../modules/exam/records';
import { getRemainingMs } from '../modules/exam/selectors';
import type { Database } from '../services/storage/database';
import { writeSessionState } from '../services/storage/sessionRecords';
import type { Services } from '../services/types';
import type { StatusStore } from './statusStore';

const TICK_INTERVAL_MS = 1000;
/** Bounds the question time that a crash can lose. */
const CHECKPOINT_INTERVAL_MS = 5000;
/** A smaller difference between the wall clock and the monotonic clock is jitter. */
const MIN_ROLLBACK_MS = 1000;

export interface SessionStoreState {
  /** The session in progress, or the one that ended last. */
  current: SessionState | null;
  /** True from the user's return after a section expired unseen, until dismissed or the question changes. */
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

/** Runs one session: feeds events and clock ticks to the engine, and writes each result through. */
export function createSessionStore(
  database: Database,
  status: StatusStore,
  { clock, haptics }: Services,
  onSessionEnd: (state: SessionState) => void,
) {
  const store = createStore<SessionStoreState>(() => ({
    current: null,
    ...NO_NOTICES,
  }));
  let savedState: SessionState | null = null;
  let screenVisibility: Visibility = 'hidden';
  let clockOffsetMs = 0;
  let tickTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns how far the wall clock has fallen behind the monotonic clock since the last call. */
  function measureClockRollback(): number {
    const previousOffsetMs = clockOffsetMs;
    clockOffsetMs = clock.getEpochMs() - clock.getUptimeMs();
    return Math.round(previousOffsetMs - clockOffsetMs);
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

  function saveState(state: SessionState): void {
    writeSessionState(database, state, savedState);
    savedState = state;
  }

  function isCheckpointDue({ session }: SessionState): boolean {
    const unsavedMs = Math.abs(
      session.lastTickMs - (savedState?.session.lastTickMs ?? 0),
    );
    return unsavedMs >= CHECKPOINT_INTERVAL_MS && database.isIdle();
  }

  function dispatchEvent(event: SessionEvent): void {
    const { current: previous, hasExpiryNotice } = store.getState();
    if (previous?.session.status !== 'inProgress') {
      return;
    }
    const rollbackMs = measureClockRollback();
    const isRollback = rollbackMs >= MIN_ROLLBACK_MS;
    const next = applyEvent(
      isRollback ? compensateClockRollback(previous, rollbackMs) : previous,
      event,
      clock.getEpochMs(),
    );
    const hasEnded = next.session.status !== 'inProgress';
    const hasSectionStatusChanged =
      next.session.sectionStatus !== previous.session.sectionStatus;
    const hasQuestionChanged =
      next.session.currentIndex !== previous.session.currentIndex;

    scheduleTick(next);
    if (
      event.type !== 'tick' ||
      hasEnded ||
      hasSectionStatusChanged ||
      isRollback ||
      isCheckpointDue(next)
    ) {
      saveState(next);
    }
    if (hasEnded) {
      onSessionEnd(next);
    }
    // Subscribers run after the save, so that an event which they dispatch is stored after this one.
    store.setState({
      current: next,
      hasExpiryNotice: hasQuestionChanged
        ? event.type === 'setVisibility'
        : hasExpiryNotice,
      hasEndNotice:
        next.session.status === 'abandoned'
          ? event.type !== 'abandon'
          : hasEnded && screenVisibility === 'hidden',
    });
    if (hasSectionStatusChanged && next.session.sectionStatus === 'expired') {
      haptics.playWarning();
    } else if (event.type === 'triage' || event.type === 'toggleFlag') {
      haptics.playTap();
    }
  }

  /** `state` must already be stored. */
  function runSession(state: SessionState): void {
    savedState = state;
    measureClockRollback();
    store.setState({ current: state, ...NO_NOTICES });
    syncVisibility();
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
    dispatchEvent,
    setScreenVisibility,
    syncVisibility,
    stopTicking,
    dismissNotices: () => store.setState(NO_NOTICES),
  };
}
