import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';
import {
  type PacerPaper,
  type PacerRun,
  upsertPaper,
} from '../modules/pacer/records';
import {
  advanceRun,
  applyPacerEvent,
  hasPassedAlert,
  type PacerEvent,
} from '../modules/pacer/run';
import { type PacerSetup, startPacerRun } from '../modules/pacer/setup';
import type { Database } from '../services/storage/database';
import type { Services } from '../services/types';
import type { StatusStore } from './statusStore';

const TICK_INTERVAL_MS = 1000;
/** Bounds how long a change of the device clock stays unsaved. */
const SAVE_INTERVAL_MS = 5000;

export interface PacerState {
  run: PacerRun | null;
  /** Oldest first. */
  papers: PacerPaper[];
  isScreenOpen: boolean;
}

/** Runs the pacer's clock and holds its papers. It shares nothing with sessions, so both can run at once. */
export function createPacerStore(
  database: Database,
  status: StatusStore,
  { clock, haptics }: Services,
) {
  const store = createStore<PacerState>(() => ({
    run: null,
    papers: [],
    isScreenOpen: false,
  }));
  /** The monotonic clock at the last tick. Null unless the app has been in the foreground since. */
  let lastUptimeMs: number | null = null;
  let savedTickMs = 0;
  let tickTimer: ReturnType<typeof setTimeout> | undefined;

  function stopTicking(): void {
    clearTimeout(tickTimer);
    lastUptimeMs = null;
  }

  function saveRun(run: PacerRun): void {
    database.writeRecord('pacerRun', run);
    savedTickMs = run.lastTickMs;
  }

  function isSaveDue({ lastTickMs }: PacerRun): boolean {
    return (
      Math.abs(lastTickMs - savedTickMs) >= SAVE_INTERVAL_MS &&
      database.isIdle()
    );
  }

  function dispatchEvent(event: PacerEvent): void {
    const { run: previous, isScreenOpen } = store.getState();
    if (!previous) {
      return;
    }
    const epochMs = Math.round(clock.getEpochMs());
    const uptimeMs = Math.round(clock.getUptimeMs());
    const wasForeground = lastUptimeMs !== null;
    // The monotonic clock ignores a change of the device's time, but may pause while the device sleeps.
    const passedMs =
      lastUptimeMs === null
        ? Math.max(0, epochMs - previous.lastTickMs)
        : uptimeMs - lastUptimeMs;
    const advanced = advanceRun({ ...previous, lastTickMs: epochMs }, passedMs);
    const run = applyPacerEvent(advanced, event);

    stopTicking();
    if (run.phase !== 'finished' && status.getState().isForeground) {
      lastUptimeMs = uptimeMs;
      tickTimer = setTimeout(
        sendTick,
        TICK_INTERVAL_MS - (run.elapsedMs % TICK_INTERVAL_MS),
      );
    }
    if (
      event.type !== 'tick' ||
      run.phase !== previous.phase ||
      isSaveDue(run)
    ) {
      saveRun(run);
    }
    store.setState({ run });
    if (isScreenOpen && wasForeground && hasPassedAlert(previous, advanced)) {
      haptics.playLongWarning();
    }
  }

  function sendTick(): void {
    dispatchEvent({ type: 'tick' });
  }

  /** Does nothing while there is another run. */
  function startRun(setup: PacerSetup): void {
    if (!store.getState().run) {
      const nowMs = Math.round(clock.getEpochMs());
      const run = startPacerRun(setup, uuid.v4(), nowMs);
      saveRun(run);
      store.setState({ run });
      sendTick();
    }
  }

  function discardRun(): void {
    if (store.getState().run) {
      stopTicking();
      database.removeKeys([database.getKey('pacerRun')]);
      store.setState({ run: null });
    }
  }

  /** A run is removed after its paper is stored, so that a kill between the two writes loses nothing. */
  function discardSavedRun(): void {
    const { run, papers } = store.getState();
    if (papers.some(({ id }) => id === run?.paper.id)) {
      discardRun();
    }
  }

  function savePapers(papers: PacerPaper[]): void {
    database.writeRecord('pacerPapers', papers);
    store.setState({ papers });
  }

  function savePaper(paper: PacerPaper): void {
    savePapers(upsertPaper(store.getState().papers, paper));
    discardSavedRun();
  }

  function deletePaper(paperId: string): void {
    savePapers(store.getState().papers.filter(({ id }) => id !== paperId));
  }

  async function loadPacer(): Promise<void> {
    const [run, papers] = await Promise.all([
      database.readRecord('pacerRun'),
      database.readRecord('pacerPapers'),
    ]);
    stopTicking();
    store.setState({ run, papers: papers ?? [] });
    discardSavedRun();
    sendTick();
  }

  return {
    ...store,
    loadPacer,
    startRun,
    dispatchEvent,
    discardRun,
    savePaper,
    deletePaper,
    /** Call when the app enters or leaves the foreground. */
    syncClock: sendTick,
    stopTicking,
    setScreenOpen: (isScreenOpen: boolean) => store.setState({ isScreenOpen }),
  };
}
