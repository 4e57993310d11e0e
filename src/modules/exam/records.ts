import * as v from 'valibot';
import { sectionIdSchema } from '../../content/schema';
import type { Question } from '../../content/types';
import { localDateSchema, timestampSchema } from '../../utils/time';

export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const secondsSchema = v.pipe(v.number(), v.minValue(0));

export const timeMultiplierSchema = v.picklist([1, 1.25, 1.5]);

const sessionSectionSchema = v.object({
  sectionId: sectionIdSchema,
  questionIds: v.pipe(v.array(v.string()), v.nonEmpty()),
  /** A mock section's time limit, or a drill's budget. Includes extra time. */
  durationSeconds: secondsSchema,
});

/** The fields that identify a session in the history list. */
export const sessionIdentityFields = {
  type: v.picklist(['drill', 'sprint', 'full']),
  templateOrPackId: v.string(),
  drillMode: v.nullable(
    v.picklist(['pack', 'review', 'pace', 'triage', 'guess', 'stamina']),
  ),
  isFreeSprint: v.boolean(),
  /** Orders sessions independently of the device clock. */
  sequenceNumber: countSchema,
  status: v.picklist(['inProgress', 'completed', 'abandoned']),
};

export const sessionSchema = v.pipe(
  v.object({
    id: v.string(),
    ...sessionIdentityFields,
    /** Set if this session is that day's daily drill. */
    dailyDrillDate: v.nullable(localDateSchema),
    timeMultiplier: timeMultiplierSchema,
    /** A drill has one section. */
    sections: v.array(sessionSectionSchema),
    startedAt: timestampSchema,
    /** Set when an abandoned free sprint is resumed, which excludes it from skills. */
    reopenedAt: v.nullable(timestampSchema),
    endedAt: v.nullable(timestampSchema),
    currentSectionIndex: countSchema,
    sectionStatus: v.picklist(['open', 'ended', 'expired', 'expiredWhileAway']),
    /** One per opened section. Empty in a drill that has no time limit. */
    sectionDeadlines: v.array(timestampSchema),
    /** The latest clock reading, in epoch milliseconds. */
    lastTickMs: v.number(),
    /** The `orderInSession` of the current question. */
    currentIndex: countSchema,
    /** How many of the session's questions, from the first, count as seen. */
    seenCount: countSchema,
    /** Drills: the flagged and skipped questions that have yet to return. */
    deferredIndexes: v.array(countSchema),
    isSecondPass: v.boolean(),
  }),
  v.check(
    session =>
      session.currentSectionIndex < session.sections.length &&
      session.currentIndex <
        session.sections.flatMap(section => section.questionIds).length,
    'currentSectionIndex or currentIndex is out of range',
  ),
);

export const responseSchema = v.object({
  sessionId: v.string(),
  questionId: v.string(),
  sectionId: sectionIdSchema,
  orderInSession: countSchema,
  /** One value per slot, in the form of `getKey`. Null until any slot is filled. */
  answer: v.nullable(v.array(v.nullable(countSchema))),
  isCorrect: v.nullable(v.boolean()),
  secondsSpent: secondsSchema,
  firstAction: v.nullable(v.picklist(['answer', 'flag', 'skip'])),
  /** The value of `secondsSpent` at the first action. */
  firstActionSeconds: v.nullable(secondsSchema),
  flagged: v.boolean(),
  changedCount: countSchema,
  /** Rounded up. Zero or less means that a drill's budget had run out. */
  answeredAtRemainingSec: v.nullable(v.number()),
  /** True if the question was flagged or skipped before its latest answer. */
  wasDeferredBeforeAnswer: v.boolean(),
  wasDisplayed: v.boolean(),
  /** True if no earlier session had shown the question. */
  isFirstSight: v.boolean(),
});

export type Session = v.InferOutput<typeof sessionSchema>;
export type SessionSection = v.InferOutput<typeof sessionSectionSchema>;
export type Response = v.InferOutput<typeof responseSchema>;
export type Answer = Response['answer'];
export type TriageAction = NonNullable<Response['firstAction']>;
export type DrillMode = NonNullable<Session['drillMode']>;
export type TimeMultiplier = Session['timeMultiplier'];

/** What the user can see: the question, the navigator or section review, or no part of the session. */
export type Visibility = 'question' | 'overview' | 'hidden';

/** `responses` and `questions` are parallel arrays, indexed by `orderInSession`. */
export interface SessionState {
  session: Session;
  responses: readonly Response[];
  questions: readonly Question[];
  visibility: Visibility;
}
