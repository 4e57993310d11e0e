import * as v from 'valibot';
import { QUESTION_TYPES } from '../../content/questionTypes';
import type { MockKind, SectionId } from '../../content/types';
import { countSchema } from '../../utils/schemas';
import { addDays, localDateSchema } from '../../utils/time';
import {
  type DrillMode,
  getRules,
  type SessionFormat,
} from '../exam/sessionKinds';
import type { HistoryEntry } from './historyEntry';

/** The latest completion of each kind of session. Equivalent sessions share a key, so the number of keys is fixed. */
export const completionsSchema = v.record(
  v.string(),
  v.optional(v.object({ date: localDateSchema, sequenceNumber: countSchema })),
);

export type Completions = v.InferOutput<typeof completionsSchema>;

const DRILL_KEY_PREFIX = 'drill:';

export function getPaperKey(kind: MockKind, sectionId?: SectionId): string {
  return kind === 'section' ? `${kind}:${sectionId}` : kind;
}

/** A type drill is equivalent to a pack drill of its section. */
export function getDrillKey(mode: DrillMode, sectionId: SectionId): string {
  return `${DRILL_KEY_PREFIX}${mode === 'type' ? 'pack' : mode}:${sectionId}`;
}

export function getTypeKey(questionType: string): string {
  return `type:${questionType}`;
}

/** Lists the keys that a session completes whatever its answers are. `sectionId` is its first section. */
export function listSessionKeys(
  session: SessionFormat & { templateOrPackId: string },
  sectionId: SectionId,
): string[] {
  if (session.type !== 'drill') {
    return [getPaperKey(session.type, sectionId)];
  }
  const drillKey = getDrillKey(session.drillMode, sectionId);
  return session.drillMode === 'type'
    ? [drillKey, getTypeKey(session.templateOrPackId)]
    : [drillKey];
}

/** A drill also completes a question type that made up most of it. */
function listEntryKeys(entry: HistoryEntry): string[] {
  const keys = listSessionKeys(entry, entry.sectionId);
  const mainType =
    getRules(entry).player === 'drill' &&
    QUESTION_TYPES.find(
      type =>
        (entry.typeTallies[type]?.answerCount ?? 0) > entry.questionCount / 2,
    );
  return mainType ? [...keys, getTypeKey(mainType)] : keys;
}

/** A session counts once half is answered. So does a paper that ran to its end, however little was. */
export function applyCompletion(
  completions: Completions,
  entry: HistoryEntry,
): Completions {
  const isWholePaper =
    getRules(entry).player === 'mock' && !entry.wasEndedEarly;
  if (entry.status !== 'completed' || !(entry.isHalfAnswered || isWholePaper)) {
    return completions;
  }
  const completion = {
    date: entry.endedOn,
    sequenceNumber: entry.sequenceNumber,
  };
  return {
    ...completions,
    ...Object.fromEntries(listEntryKeys(entry).map(key => [key, completion])),
  };
}

/**
 * Returns the latest date under any key that starts with one of `keyPrefixes`. Only a wrong device
 * clock gives a date after tomorrow, so such a date is ignored.
 */
export function findLatestDate(
  completions: Completions,
  keyPrefixes: readonly string[],
  today: string,
): string | null {
  const tomorrow = addDays(today, 1);
  const dates = Object.keys(completions)
    .filter(key => keyPrefixes.some(prefix => key.startsWith(prefix)))
    .map(key => completions[key]!.date)
    .filter(date => date <= tomorrow);
  return dates.sort().at(-1) ?? null;
}

export function findLatestDrillDate(
  completions: Completions,
  today: string,
): string | null {
  return findLatestDate(completions, [DRILL_KEY_PREFIX], today);
}
