import { mapValues, pickBy, sortBy } from 'es-toolkit';
import * as v from 'valibot';
import { questionTypeSchema } from '../../content/schema';
import type { SectionId } from '../../content/types';
import { countSchema } from '../../utils/schemas';
import { gradeSession, LOSS_CAUSES, OUTCOMES } from '../exam/grading';
import type { SessionRecord } from '../exam/records';

const RETAINED_ATTEMPT_COUNT = 4;

const attemptSchema = v.object({
  /** Identifies the session. */
  sequenceNumber: countSchema,
  endedMs: v.number(),
  outcome: v.picklist(OUTCOMES),
  cause: v.nullable(v.picklist(LOSS_CAUSES)),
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
  for (const record of records) {
    const { sequenceNumber, lastTickMs: endedMs } = record.session;
    const results = gradeSession(record).filter(
      result => result.response.wasDisplayed,
    );
    for (const { response, sectionId, outcome, lossCause: cause } of results) {
      const section = (updatedSections[sectionId] ??= { ...log[sectionId] });
      const attempts = [
        ...(section[response.questionId]?.attempts ?? []),
        { sequenceNumber, endedMs, outcome, cause },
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

export function removeAttempts(
  log: QuestionLog,
  sequenceNumber: number,
): QuestionLog {
  return mapValues(log, section => {
    const questions = mapValues(section, ({ questionType, attempts }) => ({
      questionType,
      attempts: attempts.filter(
        attempt => attempt.sequenceNumber !== sequenceNumber,
      ),
    }));
    return pickBy(
      questions,
      ({ attempts }) => attempts.length > 0,
    ) as SectionLog;
  });
}

/** True if the question lost marks at its latest attempt. */
export function wasMissed(
  log: QuestionLog,
  sectionId: SectionId,
  questionId: string,
): boolean {
  const attempt = log[sectionId][questionId]?.attempts.at(-1);
  return attempt !== undefined && attempt.outcome !== 'right';
}
