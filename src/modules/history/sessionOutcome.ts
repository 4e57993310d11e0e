import { getTypeSectionId, QUESTION_TYPES } from '../../content/questionTypes';
import { type GradedResponse, gradeSession } from '../exam/grading';
import type { Session, SessionRecord } from '../exam/records';
import { getSessionKind } from '../exam/sessionKinds';
import { computeFigures } from '../questionTypes/typeFigures';
import type { Report } from '../reports/report';
import type { SkillScore } from '../skills/skills';
import type { HistoryEntry } from './historyEntry';
import type { HistoryPage } from './historyPages';
import {
  applyHistoryEntry,
  type ProgressSummary,
  summariseHistory,
} from './progressSummary';

/** Everything that a result screen shows. The summaries follow today's history, so they reflect deletions. */
export interface SessionOutcome {
  session: Session;
  results: GradedResponse[];
  report: Report;
  entry: HistoryEntry;
  summaryBefore: ProgressSummary;
  summaryAfter: ProgressSummary;
}

export interface SkillChange {
  before: SkillScore;
  after: SkillScore;
}

/** Returns null if `page` has no entry that matches `record`. */
export function buildOutcome(
  record: SessionRecord,
  report: Report,
  { entries, openingSummary }: HistoryPage,
): SessionOutcome | null {
  const { session } = record;
  const results = gradeSession(record);
  const entryIndex = entries.findIndex(entry => entry.sessionId === session.id);
  const entry = entries[entryIndex];
  if (entry?.questionCount !== results.length) {
    return null;
  }
  const summaryBefore = summariseHistory(
    entries.slice(0, entryIndex),
    openingSummary,
  );
  const summaryAfter = applyHistoryEntry(summaryBefore, entry);
  return { session, results, report, entry, summaryBefore, summaryAfter };
}

export function listSkillChanges({
  entry,
  summaryBefore,
  summaryAfter,
}: SessionOutcome): SkillChange[] {
  return entry.evidence.map(({ skillKey }) => ({
    before: summaryBefore.skills[skillKey],
    after: summaryAfter.skills[skillKey],
  }));
}

/** Returns null unless the session is a type drill with a counted answer. `before` is null if those were the type's first. */
export function getTypeDrillChange({
  entry,
  summaryBefore,
  summaryAfter,
}: SessionOutcome) {
  const questionType = QUESTION_TYPES.find(type => type in entry.typeTallies);
  if (getSessionKind(entry) !== 'type' || !questionType) {
    return null;
  }
  return {
    questionType,
    sectionId: getTypeSectionId(questionType),
    addedCount: entry.typeTallies[questionType]!.answerCount,
    before: computeFigures(summaryBefore.typeRecords[questionType]?.tally),
    after: computeFigures(summaryAfter.typeRecords[questionType]?.tally)!,
  };
}
