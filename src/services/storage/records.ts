import * as v from 'valibot';
import { entitlementCacheSchema } from '../../modules/access/entitlement';
import { openPurchaseSchema } from '../../modules/access/purchase';
import {
  responseSchema,
  sessionHeaderSchema,
  sessionSectionsSchema,
} from '../../modules/exam/records';
import { historyPageSchema } from '../../modules/history/historyPages';
import { progressSummarySchema } from '../../modules/history/progressSummary';
import { sectionLogSchema } from '../../modules/history/questionLog';
import { questionNotesSchema } from '../../modules/mistakes/notes';
import { pacerPaperSchema, pacerRunSchema } from '../../modules/pacer/records';
import { dailyDrillSchema } from '../../modules/planning/dailyDrill';
import { reportSchema } from '../../modules/reports/report';
import { settingsSchema } from '../../modules/settings/settings';
import { redoDaysSchema } from '../../modules/studyPlan/practiceLog';
import { todayListSchema } from '../../modules/studyPlan/todayList';
import { trainerProgressSchema } from '../../modules/trainers/progress';
import { countSchema } from '../../utils/schemas';
import type { RecordTable } from './recordAccess';

/** Every stored record, by the first part of its key. */
export const RECORDS = {
  formatVersion: {
    role: 'original',
    keptOnReset: 'always',
    schema: countSchema,
  },
  /** Stored while a reset is unfinished. True if the reset is for a new user. */
  pendingReset: {
    role: 'original',
    keptOnReset: 'always',
    schema: v.boolean(),
  },
  settings: { role: 'original', keptOnReset: 'always', schema: settingsSchema },
  entitlement: {
    role: 'cache',
    keptOnReset: 'always',
    schema: entitlementCacheSchema,
  },
  pendingPurchase: {
    role: 'cache',
    keptOnReset: 'always',
    schema: v.nullable(openPurchaseSchema),
  },
  seenQuestions: {
    role: 'original',
    keptOnReset: 'forSameUser',
    schema: v.array(
      v.object({ seenMs: v.number(), questionIds: v.array(v.string()) }),
    ),
  },
  pacerRun: { role: 'original', schema: pacerRunSchema },
  pacerPapers: { role: 'original', schema: v.array(pacerPaperSchema) },
  questionNotes: { role: 'original', schema: questionNotesSchema },
  redoDays: { role: 'original', schema: redoDaysSchema },
  trainers: { role: 'original', schema: trainerProgressSchema },

  // The session in progress is split up, so that an answer writes two small values.
  activeSession: { role: 'original', hasId: true, schema: sessionHeaderSchema },
  activeSections: {
    role: 'original',
    hasId: true,
    schema: sessionSectionsSchema,
  },
  activeResponse: { role: 'original', hasId: true, schema: responseSchema },
  endedSession: {
    role: 'original',
    hasId: true,
    schema: v.object({
      header: sessionHeaderSchema,
      sections: sessionSectionsSchema,
      /** An invalid response reads as null, so that the others survive it. */
      responses: v.array(v.fallback(v.nullable(responseSchema), null)),
    }),
  },

  /**
   * The commit record of every change that spans several keys. While such a change is unfinished,
   * it is missing, or `activeSessionId` names no active session. Launch then rebuilds the derived records.
   */
  overview: {
    role: 'derived',
    schema: v.object({
      activeSessionId: v.nullable(v.string()),
      nextSequenceNumber: countSchema,
      historyPageCount: countSchema,
      summary: progressSummarySchema,
    }),
  },
  history: { role: 'derived', hasId: true, schema: historyPageSchema },
  report: { role: 'derived', hasId: true, schema: reportSchema },
  attempts: { role: 'derived', hasId: true, schema: sectionLogSchema },
  dailyDrills: { role: 'cache', schema: v.array(dailyDrillSchema) },
  todayLists: { role: 'cache', schema: v.array(todayListSchema) },
} as const satisfies RecordTable;

export type RecordName = keyof typeof RECORDS;
export type RecordData<Name extends RecordName> = v.InferOutput<
  (typeof RECORDS)[Name]['schema']
>;

/** The records that are not collections. */
export type SingleRecordName = {
  [Name in RecordName]: (typeof RECORDS)[Name] extends { hasId: true }
    ? never
    : Name;
}[RecordName];
