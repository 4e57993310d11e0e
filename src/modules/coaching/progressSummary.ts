import * as v from 'valibot';
import { countSchema } from '../exam/records';
import { isMock } from '../exam/selectors';
import { type HistoryEntry, historyEntrySchema } from './historyEntry';
import { findLimitingSkill, TREND_SESSION_COUNT } from './readiness';
import { applyEvidence, INITIAL_SKILLS, skillsSchema } from './skills';

/** The fold of all history entries. Its size does not depend on their number. */
export const progressSummarySchema = v.object({
  skills: skillsSchema,
  /** The readiness value after each of the latest counted sessions, oldest first. */
  readinessValues: v.pipe(v.array(v.number()), v.nonEmpty()),
  completedSessionCount: countSchema,
  hasCountedMock: v.boolean(),
  latestMock: v.nullable(historyEntrySchema),
  abandonedFreeSprintId: v.nullable(v.string()),
});

export type ProgressSummary = v.InferOutput<typeof progressSummarySchema>;

export const EMPTY_SUMMARY: ProgressSummary = {
  skills: INITIAL_SKILLS,
  readinessValues: [findLimitingSkill(INITIAL_SKILLS).value],
  completedSessionCount: 0,
  hasCountedMock: false,
  latestMock: null,
  abandonedFreeSprintId: null,
};

export function applyHistoryEntry(
  summary: ProgressSummary,
  entry: HistoryEntry,
): ProgressSummary {
  const skills = applyEvidence(summary.skills, entry.evidence, entry.endedAt);
  const isCompleted = entry.status === 'completed';
  return {
    skills,
    readinessValues:
      entry.evidence.length > 0
        ? [
            ...summary.readinessValues.slice(-TREND_SESSION_COUNT),
            findLimitingSkill(skills).value,
          ]
        : summary.readinessValues,
    completedSessionCount:
      summary.completedSessionCount + (isCompleted ? 1 : 0),
    hasCountedMock:
      summary.hasCountedMock || (isMock(entry) && entry.isCounted),
    latestMock: isMock(entry) && isCompleted ? entry : summary.latestMock,
    abandonedFreeSprintId:
      entry.isFreeSprint && !isCompleted
        ? entry.sessionId
        : summary.abandonedFreeSprintId,
  };
}

/** `entries` must be in the order in which the sessions ended. */
export function summariseHistory(
  entries: readonly HistoryEntry[],
): ProgressSummary {
  return entries.reduce(applyHistoryEntry, EMPTY_SUMMARY);
}
