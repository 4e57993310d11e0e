import * as v from 'valibot';
import { sectionIdSchema } from '../../../../content/schema';
import { countSchema, secondsSchema } from '../../../../utils/schemas';
import { localDateSchema, timestampSchema } from '../../../../utils/time';
import type { RecordTable } from '../../recordAccess';

// These describe data that is already on devices, so they never change.

const sessionSchema = v.object({
  id: v.string(),
  type: v.picklist(['drill', 'sprint', 'full']),
  templateOrPackId: v.string(),
  drillMode: v.nullable(
    v.picklist(['pack', 'review', 'pace', 'triage', 'guess', 'stamina']),
  ),
  isFreeSprint: v.boolean(),
  sequenceNumber: countSchema,
  status: v.picklist(['inProgress', 'completed', 'abandoned']),
  dailyDrillDate: v.nullable(localDateSchema),
  timeMultiplier: v.picklist([1, 1.25, 1.5]),
  startedAt: timestampSchema,
  reopenedAt: v.nullable(timestampSchema),
  endedAt: v.nullable(timestampSchema),
  currentSectionIndex: countSchema,
  sectionStatus: v.picklist(['open', 'ended', 'expired', 'expiredWhileAway']),
  sectionDeadlines: v.array(timestampSchema),
  lastTickMs: v.number(),
  currentIndex: countSchema,
  /** How many of the session's questions, from the first, counted as seen. */
  seenCount: countSchema,
  deferredIndexes: v.array(countSchema),
  isSecondPass: v.boolean(),
});

const sectionsSchema = v.array(
  v.object({
    sectionId: sectionIdSchema,
    questionIds: v.pipe(v.array(v.string()), v.nonEmpty()),
    durationSeconds: secondsSchema,
  }),
);

const responseSchema = v.object({
  sessionId: v.string(),
  questionId: v.string(),
  sectionId: sectionIdSchema,
  orderInSession: countSchema,
  answer: v.nullable(v.array(v.nullable(countSchema))),
  isCorrect: v.nullable(v.boolean()),
  secondsSpent: secondsSchema,
  firstAction: v.nullable(v.picklist(['answer', 'flag', 'skip'])),
  firstActionSeconds: v.nullable(secondsSchema),
  flagged: v.boolean(),
  changedCount: countSchema,
  answeredAtRemainingSec: v.nullable(v.number()),
  wasDeferredBeforeAnswer: v.boolean(),
  wasDisplayed: v.boolean(),
  isFirstSight: v.boolean(),
});

/** The records of version 1 that version 2 converts. Its settings and entitlement open unchanged. */
export const VERSION_1_RECORDS = {
  session: { role: 'original', hasId: true, schema: sessionSchema },
  sections: { role: 'original', hasId: true, schema: sectionsSchema },
  response: { role: 'original', hasId: true, schema: responseSchema },
  questionLog: {
    role: 'original',
    keptOnReset: 'forSameUser',
    /** From the least to the most recently seen. */
    schema: v.object({ seenIds: v.array(v.string()) }),
  },
} as const satisfies RecordTable;

export type Version1Session = v.InferOutput<typeof sessionSchema> & {
  sections: v.InferOutput<typeof sectionsSchema>;
};
export type Version1Response = v.InferOutput<typeof responseSchema>;
