import { union } from 'es-toolkit';
import * as v from 'valibot';
import { upsertDay } from '../../utils/dayLog';
import { localDateSchema, toLocalDate } from '../../utils/time';
import {
  INITIAL_TRAINER_RECORD,
  isRecordable,
  type TrainerRecord,
  trainerRecordSchema,
} from './record';
import { finishRound, type RoundResult } from './result';
import type { Round } from './round';
import { TRAINER_IDS, type TrainerId } from './trainers';

export const MAX_STORED_DAYS = 366;

const trainerIdSchema = v.picklist(TRAINER_IDS);

/** All that is stored for the trainers. */
export const trainerProgressSchema = v.object({
  records: v.record(trainerIdSchema, trainerRecordSchema),
  /** The local dates with a recorded round, least recently played first. */
  days: v.pipe(
    v.array(
      v.object({ date: localDateSchema, trainerIds: v.array(trainerIdSchema) }),
    ),
    v.maxLength(MAX_STORED_DAYS),
  ),
});

export type TrainerProgress = v.InferOutput<typeof trainerProgressSchema>;

export const INITIAL_TRAINER_PROGRESS: TrainerProgress = {
  records: {},
  days: [],
};

export function getTrainerRecord(
  { records }: TrainerProgress,
  trainerId: TrainerId,
): TrainerRecord {
  return records[trainerId] ?? INITIAL_TRAINER_RECORD;
}

/** Lists the trainers with a recorded round on the local date `date`. */
export function listPlayedTrainerIds(
  { days }: TrainerProgress,
  date: string,
): TrainerId[] {
  return days.find(day => day.date === date)?.trainerIds ?? [];
}

function addPlayedDay(
  progress: TrainerProgress,
  trainerId: TrainerId,
  date: string,
): TrainerProgress['days'] {
  const trainerIds = union(listPlayedTrainerIds(progress, date), [trainerId]);
  return upsertDay(progress.days, { date, trainerIds }, MAX_STORED_DAYS);
}

/** Returns the progress to store and the result to show. `round` need not have ended. */
export function recordRound(
  previous: TrainerProgress,
  round: Round,
  endedEpochMs: number,
): { progress: TrainerProgress; result: RoundResult } {
  const { trainerId } = round;
  const { record, result } = finishRound(
    getTrainerRecord(previous, trainerId),
    round,
    endedEpochMs,
  );
  return {
    progress: {
      records: { ...previous.records, [trainerId]: record },
      days: isRecordable(result)
        ? addPlayedDay(previous, trainerId, toLocalDate(endedEpochMs))
        : previous.days,
    },
    result,
  };
}
