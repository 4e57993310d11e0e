import * as v from 'valibot';
import { questionTypeSchema, sectionIdSchema } from '../../content/schema';
import type { Question } from '../../content/types';
import { countSchema, secondsSchema } from '../../utils/schemas';
import { localDateSchema, timestampSchema } from '../../utils/time';
import { extendFormatSchema } from './sessionKinds';

export const timeMultiplierSchema = v.picklist([1, 1.25, 1.5]);
const creditSchema = v.picklist([0, 0.5, 1]);

/** A drill has one section. */
export const sessionSectionsSchema = v.pipe(
  v.array(
    v.object({
      sectionId: sectionIdSchema,
      questionIds: v.pipe(v.array(v.string()), v.nonEmpty()),
      /** The time limit, or a paused drill's budget. Includes extra time. */
      durationSeconds: secondsSchema,
    }),
  ),
  v.nonEmpty(),
);

/** The fields that identify a session in the history list, besides its format. */
export const sessionIdentityFields = {
  /** A paper's or pack's id, a type drill's question type, or any other drill's mode. */
  templateOrPackId: v.string(),
  isFreeSprint: v.boolean(),
  /** Orders sessions independently of the device clock. */
  sequenceNumber: countSchema,
  status: v.picklist(['inProgress', 'completed', 'abandoned']),
  /** True if the user completed the session with "end it now". */
  wasEndedEarly: v.boolean(),
};

/** Everything about a session but its sections, which never change and are stored separately. */
export const sessionHeaderSchema = extendFormatSchema({
  id: v.string(),
  ...sessionIdentityFields,
  isDailyDrill: v.boolean(),
  timeMultiplier: timeMultiplierSchema,
  startedAt: timestampSchema,
  /** Set when an abandoned free sprint is resumed, which excludes it from skills. */
  reopenedAt: v.nullable(timestampSchema),
  endedAt: v.nullable(timestampSchema),
  /** The local date of `endedAt`, in the time zone where the session ended. */
  endedOn: v.nullable(localDateSchema),
  currentSectionIndex: countSchema,
  /** "closed" waits for the user's return, which begins the next section. */
  phase: v.picklist(['instructions', 'questions', 'closingReview', 'closed']),
  /** The end of the instructions or the closing review. Time away postpones it. */
  phaseDeadline: v.nullable(timestampSchema),
  /** One per section whose questions have begun. Empty in a drill that has a budget. */
  sectionDeadlines: v.array(timestampSchema),
  /** One per closed section. */
  sectionEndings: v.array(
    v.object({
      reason: v.picklist(['ended', 'expired', 'expiredWhileAway']),
      elapsedSeconds: secondsSchema,
    }),
  ),
  /** The latest reading of the session's clock, on which all of its timestamps lie. */
  lastTickMs: v.number(),
  /** The device clock less the session's clock. It absorbs changes of the device clock. */
  clockOffsetMs: v.number(),
  /** The `orderInSession` of the current question. */
  currentIndex: countSchema,
  /** True if the current question's answer was given or changed during the current visit. */
  wasAnsweredOnVisit: v.boolean(),
  /** The section's elapsed time when the current question was last on screen. */
  lastViewedSeconds: secondsSchema,
  /** Drills: the flagged and skipped questions that have yet to return. */
  deferredIndexes: v.array(countSchema),
  isSecondPass: v.boolean(),
});

export const responseSchema = v.object({
  sessionId: v.string(),
  questionId: v.string(),
  sectionId: sectionIdSchema,
  orderInSession: countSchema,

  // What the response is marked against. No result depends on a later bank.
  questionType: questionTypeSchema,
  stimulusId: v.string(),
  /** 0 if the question left the bank before it could be answered. */
  marksAvailable: countSchema,
  /** Includes `readingSeconds` and extra time. */
  targetSeconds: secondsSchema,
  /** A shared stimulus's reading time, on the one question that carries it. */
  readingSeconds: secondsSchema,
  /** The key, in the form of `getKey`, that the latest answer was marked against. */
  key: v.nullable(v.array(countSchema)),

  /** One value per slot of the key. Null until any slot is filled. */
  answer: v.nullable(v.array(v.nullable(countSchema))),
  isCorrect: v.nullable(v.boolean()),
  credit: creditSchema,
  secondsSpent: secondsSchema,
  /** Time away from a paused drill that was charged to its budget. At most `targetSeconds`. */
  secondsAway: secondsSchema,
  firstAction: v.nullable(v.picklist(['answer', 'flag', 'skip'])),
  /** The value of `secondsSpent` at the first action. */
  firstActionSeconds: v.nullable(secondsSchema),
  /** The state when the user first left the question. Null until then, and in version 1 data. */
  firstVisit: v.nullable(
    v.object({
      secondsSpent: secondsSchema,
      credit: creditSchema,
      sectionElapsedSeconds: secondsSchema,
    }),
  ),
  flagged: v.boolean(),
  changedCount: countSchema,
  /** Rounded up. Zero or less means that a drill's budget had run out. */
  answeredAtRemainingSec: v.nullable(v.number()),
  /** True if the user has skipped the question, or left it flagged. */
  wasDeferred: v.boolean(),
  /** True if it was deferred before its latest answer, or flagged on the same visit. */
  wasDeferredBeforeAnswer: v.boolean(),
  wasDisplayed: v.boolean(),
  /** True if the question was unseen when the session started. */
  isFirstSight: v.boolean(),
});

export type SessionSection = v.InferOutput<
  typeof sessionSectionsSchema
>[number];
export type Session = v.InferOutput<typeof sessionHeaderSchema> & {
  sections: SessionSection[];
};
export type SectionEnding = Session['sectionEndings'][number];
export type Response = v.InferOutput<typeof responseSchema>;
export type Answer = Response['answer'];
export type Credit = Response['credit'];
export type TriageAction = NonNullable<Response['firstAction']>;
export type TimeMultiplier = Session['timeMultiplier'];

/** What the user can see: the question, another part of the player, or no part of the session. */
export type Visibility = 'question' | 'overview' | 'hidden';

/** All that scoring needs. `responses` is in paper order, and lacks any that was damaged in storage. */
export interface SessionRecord {
  session: Session;
  responses: readonly Response[];
}

/** A session being played. `responses` and `questions` are both indexed by `orderInSession`. */
export interface SessionState extends SessionRecord {
  questions: readonly Question[];
  visibility: Visibility;
}
