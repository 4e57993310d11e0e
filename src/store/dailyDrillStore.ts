import { createStore } from 'zustand/vanilla';
import {
  chooseDailyDrill,
  type DailyDrill,
  dailyDrillSchema,
} from '../modules/coaching/dailyDrill';
import type { PracticeContext } from '../modules/coaching/requests';
import type { Session } from '../modules/exam/records';
import type { Database } from '../services/storage/database';
import { DAILY_DRILL_KEY } from '../services/storage/keys';
import type { Clock } from '../services/types';
import { toLocalDate } from '../utils/time';

/** Holds today's drill, which is fixed for the local day. */
export function createDailyDrillStore(
  database: Database,
  clock: Clock,
  getPracticeContext: () => PracticeContext,
) {
  const getToday = () => toLocalDate(clock.getEpochMs());
  const chooseDrill = () => chooseDailyDrill(getToday(), getPracticeContext());
  const store = createStore<DailyDrill>(chooseDrill);

  function saveDailyDrill(dailyDrill: DailyDrill): void {
    store.setState(dailyDrill);
    database.writeRecord(DAILY_DRILL_KEY, dailyDrill);
  }

  function resetDailyDrill(): void {
    saveDailyDrill(chooseDrill());
  }

  /** Keeps `dailyDrill` if it is today's, and otherwise chooses a new one. */
  function restoreDailyDrill(dailyDrill: DailyDrill | null): void {
    if (dailyDrill?.date === getToday()) {
      store.setState(dailyDrill);
    } else {
      resetDailyDrill();
    }
  }

  function recordEndedSession({ status, dailyDrillDate }: Session): void {
    if (status === 'completed' && dailyDrillDate === store.getState().date) {
      saveDailyDrill({ ...store.getState(), isDone: true });
    }
  }

  return {
    ...store,
    loadDailyDrill: async () =>
      restoreDailyDrill(
        await database.readRecord(DAILY_DRILL_KEY, dailyDrillSchema),
      ),
    refreshDailyDrill: () => restoreDailyDrill(store.getState()),
    resetDailyDrill,
    recordEndedSession,
  };
}
