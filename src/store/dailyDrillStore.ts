import { createStore } from 'zustand/vanilla';
import { RETAINED_DATE_COUNT } from '../modules/history/progressSummary';
import {
  chooseDailyDrill,
  type DailyDrill,
  isDailyDrillOutdated,
} from '../modules/planning/dailyDrill';
import type { Database } from '../services/storage/database';
import { upsertDay } from '../utils/dayLog';
import type { PracticeStore } from './practiceStore';
import type { ProgressStore } from './progressStore';
import { createRecordStore } from './recordStore';

export type DailyDrillStore = ReturnType<typeof createDailyDrillStore>;

/** True while a session has ended but is not yet recorded. A choice made then would lack its evidence. */
export function isHistoryBehind(
  practice: PracticeStore,
  progress: ProgressStore,
): boolean {
  return (
    progress.getState().activeSessionId !== null &&
    !practice.getState().activeSession
  );
}

/** Holds today's drill. The latest days' drills are stored, because a date can come round twice. */
export function createDailyDrillStore(
  database: Database,
  practice: PracticeStore,
  progress: ProgressStore,
) {
  const savedDrills = createRecordStore(database, 'dailyDrills', []);
  const store = createStore<DailyDrill>(() => ({
    date: practice.getState().today,
    pick: null,
  }));
  let isLoaded = false;

  function refreshDailyDrill(): void {
    const context = practice.getState();
    if (!isLoaded || isHistoryBehind(practice, progress)) {
      return;
    }
    const drills = savedDrills.getState();
    let drill = drills.find(({ date }) => date === context.today);
    if (!drill || isDailyDrillOutdated(drill, context)) {
      drill = chooseDailyDrill(context);
      savedDrills.saveRecord(upsertDay(drills, drill, RETAINED_DATE_COUNT));
    }
    store.setState(drill, true);
  }

  /** Call once the practice context is complete. */
  async function loadDailyDrill(): Promise<void> {
    await savedDrills.loadRecord();
    isLoaded = true;
    refreshDailyDrill();
  }

  practice.subscribe(refreshDailyDrill);
  progress.subscribe(refreshDailyDrill);
  return { ...store, loadDailyDrill };
}
