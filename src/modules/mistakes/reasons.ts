import { compact, countBy } from 'es-toolkit';
import type { SectionLog } from '../history/questionLog';
import {
  MISTAKE_REASONS,
  type MistakeReason,
  type QuestionNotes,
} from './notes';

/** A reason that was given once is no pattern. */
const MIN_REASON_COUNT = 2;

export interface CommonestReason {
  /** More than one if they are tied. */
  reasons: MistakeReason[];
  /** The number of questions with each of `reasons`. */
  reasonCount: number;
  /** The number of questions with any reason. */
  taggedCount: number;
}

/** Counts cleared questions too, but not those whose sessions have all been deleted. */
export function findCommonestReason(
  sectionLog: SectionLog,
  notes: QuestionNotes,
): CommonestReason | null {
  const givenReasons = compact(
    Object.keys(sectionLog).map(questionId => notes[questionId]?.reason),
  );
  const counts = countBy(givenReasons, reason => reason);
  const reasonCount = Math.max(0, ...Object.values(counts));
  return reasonCount < MIN_REASON_COUNT
    ? null
    : {
        reasons: MISTAKE_REASONS.filter(
          reason => counts[reason] === reasonCount,
        ),
        reasonCount,
        taggedCount: givenReasons.length,
      };
}
