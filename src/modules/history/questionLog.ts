import { mapValues, sortBy } from 'es-toolkit';
import * as v from 'valibot';
import { questionTypeSchema } from '../../content/schema';
import type { SectionId } from '../../content/types';
import { countSchema } from '../../utils/schemas';
import { localDateSchema } from '../../utils/time';
import {
  gradeSession,
  LOSS_CAUSES,
  OUTCOMES,
  wasGuessed,
} from '../exam/grading';
import type { SessionRecord } from '../exam/records';
import { isSetAside } from '../exam/selectors';

const RETAINED_ATTEMPT_COUNT = 4;

const attemptSchema = v.object({
  /** Identifies the session. */
  sequenceNumber: countSchema,
  endedMs: v.number(),
  endedOn: localDateSchema,
  outcome: v.picklist(OUTCOMES),
  cause: v.nullable(v.picklist(LOSS_CAUSES)),
  /** True for a guess, and for a flagged answer, which may be one. */
  wasGuess: v.boolean(),
});

/** One section's displayed questions by id, each with its latest attempts, oldest first. */
export const sectionLogSchema = v.record(
  v.string(),
  v.object({
    questionType: questionTypeSchema,
    attempts: v.array(attemptSchema),
  }),
);

export type Attempt = v.InferOutput<typeof attemptSchema>;
export type SectionLog = v.InferOutput<typeof sectionLogSchema>;
export type QuestionLog = Record<SectionId, SectionLog>;

export const EMPTY_QUESTION_LOG: QuestionLog = {
  VR: {},
  DM: {},
  QR: {},
  SJ: {},
};

/** Adds an attempt for each displayed question of `records`, in any order. Untouched sections keep their identity. */
export function logAttempts(
  log: QuestionLog,
  records: readonly SessionRecord[],
): QuestionLog {
  const updatedSections: Partial<QuestionLog> = {};
  // A set-aside sprint can still be resumed, so its questions are logged once it is finished.
  for (const record of records.filter(({ session }) => !isSetAside(session))) {
    const { sequenceNumber, lastTickMs: endedMs } = record.session;
    const endedOn = record.session.endedOn!;
    const results = gradeSession(record).filter(
      result => result.response.wasDisplayed,
    );
    for (const result of results) {
      const { response, sectionId, outcome, lossCause: cause } = result;
      const wasGuess = wasGuessed(result) || response.flagged;
      const section = (updatedSections[sectionId] ??= { ...log[sectionId] });
      const attempts = [
        ...(section[response.questionId]?.attempts ?? []),
        { sequenceNumber, endedMs, endedOn, outcome, cause, wasGuess },
      ];
      section[response.questionId] = {
        questionType: response.questionType,
        attempts: sortBy(attempts, ['sequenceNumber']).slice(
          -RETAINED_ATTEMPT_COUNT,
        ),
      };
    }
  }
  return { ...log, ...updatedSections };
}

/** Untouched questions and sections keep their identity. */
export function removeAttempts(
  log: QuestionLog,
  sequenceNumber: number,
): QuestionLog {
  const isKept = (attempt: Attempt) =>
    attempt.sequenceNumber !== sequenceNumber;
  return mapValues(log, section => {
    const changedEntries = Object.entries(section).filter(
      ([, { attempts }]) => !attempts.every(isKept),
    );
    const updatedSection = changedEntries.length > 0 ? { ...section } : section;
    for (const [questionId, question] of changedEntries) {
      const attempts = question.attempts.filter(isKept);
      if (attempts.length > 0) {
        updatedSection[questionId] = { ...question, attempts };
      } else {
        delete updatedSection[questionId];
      }
    }
    return updatedSection;
  });
}
