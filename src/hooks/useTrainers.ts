import { useStore } from 'zustand';
import { useStores } from '../context/StoresContext';
import { getTrainerRecord } from '../modules/trainers/progress';
import type { TrainerRecord } from '../modules/trainers/record';
import type { RoundResult } from '../modules/trainers/result';
import type { Round } from '../modules/trainers/round';
import type { TrainerId } from '../modules/trainers/trainers';
import { useAccess } from './usePractice';

export function useTrainerRecord(trainerId: TrainerId): TrainerRecord {
  return useStore(useStores().trainers, progress =>
    getTrainerRecord(progress, trainerId),
  );
}

export function useIsTrainerLocked(trainerId: TrainerId): boolean {
  return !useAccess().unlockedTrainerIds.includes(trainerId);
}

/** The round changes at every clock tick, so `selector` must return a stable value. */
export function useRound<Value>(selector: (round: Round) => Value): Value {
  return useStore(useStores().round, ({ current }) => {
    if (!current) {
      throw new Error('useRound was called with no current round');
    }
    return selector(current);
  });
}

export function useRoundResult(): RoundResult {
  const result = useStore(useStores().round, state => state.result);
  if (!result) {
    throw new Error('useRoundResult was called before any round ended');
  }
  return result;
}
