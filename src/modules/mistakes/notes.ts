import * as v from 'valibot';
import type { QuestionType } from '../../content/questionTypes';
import { questionTypeSchema } from '../../content/schema';
import { countSchema } from '../../utils/schemas';
import { localDateSchema } from '../../utils/time';

export const MISTAKE_REASONS = ['misread', 'method', 'slip', 'time'] as const;

const eventTimeSchema = v.object({
  /** Orders the event among the question's attempts. */
  epochMs: v.number(),
  /** The local date, in the time zone where it happened. */
  date: localDateSchema,
});

const questionNoteSchema = v.object({
  questionType: questionTypeSchema,
  reason: v.nullable(v.picklist(MISTAKE_REASONS)),
  savedAt: v.nullable(eventTimeSchema),
  /** `rightCount` is the number of right answers in a row after it. */
  lastRedo: v.nullable(
    v.object({ ...eventTimeSchema.entries, rightCount: countSchema }),
  ),
});

/** What the user has done with each question outside a session, by question id. The bank's size bounds it. */
export const questionNotesSchema = v.record(v.string(), questionNoteSchema);

export type MistakeReason = (typeof MISTAKE_REASONS)[number];
export type EventTime = v.InferOutput<typeof eventTimeSchema>;
export type QuestionNote = v.InferOutput<typeof questionNoteSchema>;
export type QuestionNotes = v.InferOutput<typeof questionNotesSchema>;

export interface QuestionReference {
  questionId: string;
  questionType: QuestionType;
}

export function getNote(
  notes: QuestionNotes,
  { questionId, questionType }: QuestionReference,
): QuestionNote {
  return (
    notes[questionId] ?? {
      questionType,
      reason: null,
      savedAt: null,
      lastRedo: null,
    }
  );
}

export function updateNote(
  notes: QuestionNotes,
  question: QuestionReference,
  changes: Partial<QuestionNote>,
): QuestionNotes {
  return {
    ...notes,
    [question.questionId]: { ...getNote(notes, question), ...changes },
  };
}
