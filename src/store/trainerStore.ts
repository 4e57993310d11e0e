import {
  INITIAL_TRAINER_PROGRESS,
  recordRound,
} from '../modules/trainers/progress';
import type { RoundResult } from '../modules/trainers/result';
import type { Round } from '../modules/trainers/round';
import type { Database } from '../services/storage/database';
import type { Clock } from '../services/types';
import { createRecordStore } from './recordStore';

export type TrainerStore = ReturnType<typeof createTrainerStore>;

/** Holds each trainer's level and scores, and the days on which it was played. */
export function createTrainerStore(database: Database, clock: Clock) {
  const { loadRecord, saveRecord, ...store } = createRecordStore(
    database,
    'trainers',
    INITIAL_TRAINER_PROGRESS,
  );

  function saveRound(round: Round): RoundResult {
    const { progress, result } = recordRound(
      store.getState(),
      round,
      clock.getEpochMs(),
    );
    saveRecord(progress);
    return result;
  }

  return { ...store, loadTrainers: loadRecord, saveRound };
}
