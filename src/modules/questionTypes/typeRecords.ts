import { mapValues, round, sumBy } from 'es-toolkit';
import * as v from 'valibot';
import { QUESTION_TYPES, type QuestionType } from '../../content/questionTypes';
import { questionTypeSchema } from '../../content/schema';
import { getSessionKind, type SessionFormat } from '../exam/sessionKinds';
import { type Tally, tallySchema, type TypeTallies } from './tallies';

/** An answer's weight halves with every this many later answers of its type. */
export const HALF_LIFE_ANSWER_COUNT = 30;

/** Every sum but `answerCount` is weighted. */
const weightedTallySchema = v.object({
  ...tallySchema.entries,
  weight: v.number(),
  squaredWeight: v.number(),
});

/** Holds the types that have an attempt. */
export const typeRecordsSchema = v.record(
  questionTypeSchema,
  v.object({
    tally: weightedTallySchema,
    /** The previous `tally`, if the latest attempts came from a drill of this type alone. */
    tallyBeforeDrill: v.nullable(weightedTallySchema),
  }),
);

export type WeightedTally = v.InferOutput<typeof weightedTallySchema>;
export type TypeRecords = v.InferOutput<typeof typeRecordsSchema>;

function sumTallies(tallies: readonly WeightedTally[]): WeightedTally {
  return mapValues(weightedTallySchema.entries, (_, field) =>
    round(
      sumBy(tallies, tally => tally[field]),
      4,
    ),
  );
}

function decayTally(tally: WeightedTally, factor: number): WeightedTally {
  return {
    ...mapValues(tally, sum => sum * factor),
    answerCount: tally.answerCount,
    squaredWeight: tally.squaredWeight * factor ** 2,
  };
}

function addSessionTally(previous: WeightedTally | null, tally: Tally) {
  const { answerCount } = tally;
  const latest = { ...tally, weight: answerCount, squaredWeight: answerCount };
  const factor = 0.5 ** (answerCount / HALF_LIFE_ANSWER_COUNT);
  return previous ? sumTallies([decayTally(previous, factor), latest]) : latest;
}

export function applyTypeTallies(
  records: TypeRecords,
  format: SessionFormat,
  tallies: TypeTallies,
): TypeRecords {
  const updatedRecords = { ...records };
  for (const questionType of QUESTION_TYPES) {
    const tally = tallies[questionType];
    if (tally) {
      const previous = records[questionType]?.tally ?? null;
      updatedRecords[questionType] = {
        tally: addSessionTally(previous, tally),
        tallyBeforeDrill: getSessionKind(format) === 'type' ? previous : null,
      };
    }
  }
  return updatedRecords;
}

/** Every sum is 0 if none of `questionTypes` has an attempt. */
export function sumTypeRecords(
  records: TypeRecords,
  questionTypes: readonly QuestionType[],
): WeightedTally {
  return sumTallies(questionTypes.flatMap(type => records[type]?.tally ?? []));
}
