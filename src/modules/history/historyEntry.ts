import { sumBy } from 'es-toolkit';
import * as v from 'valibot';
import { sectionIdSchema } from '../../content/schema';
import { countSchema } from '../../utils/schemas';
import {
  localDateSchema,
  timestampSchema,
  toLocalDate,
} from '../../utils/time';
import { gradeSession } from '../exam/grading';
import { sessionIdentityFields, type SessionRecord } from '../exam/records';
import {
  extendFormatSchema,
  getRules,
  getSessionFormat,
} from '../exam/sessionKinds';
import { habitLossesSchema, measureHabitLosses } from '../findings/habits';
import { tallyTypes, typeTalliesSchema } from '../questionTypes/tallies';
import {
  comparableMockSchema,
  measureComparableMock,
} from '../reports/mockChange';
import { chooseNextAction, nextActionSchema } from '../reports/nextAction';
import { computeSectionScores, sectionScoreSchema } from '../reports/score';
import {
  gradeCountedResponses,
  isSessionCounted,
  measureEvidence,
} from '../skills/evidence';
import { measureSectionHalves, sectionHalvesSchema } from '../skills/fade';
import { evidenceSchema } from '../skills/skills';

/** Everything that the history list and the progress summary need from an ended session. */
export const historyEntrySchema = extendFormatSchema({
  sessionId: v.string(),
  ...sessionIdentityFields,
  /** A drill's section, or a mock's first section. */
  sectionId: sectionIdSchema,
  endedAt: timestampSchema,
  endedOn: localDateSchema,
  /** The local date of the work. For an interrupted session, which may end days later, it is that of the start. */
  practisedOn: localDateSchema,
  /** The number of marked questions. */
  questionCount: countSchema,
  answeredCount: countSchema,
  /** True if at least half of all its questions were answered, marked or not. */
  isHalfAnswered: v.boolean(),
  secondsSpent: countSchema,
  isCounted: v.boolean(),
  /** True for a daily drill of which at least half was answered. */
  completesDailyDrill: v.boolean(),
  sectionScores: v.array(sectionScoreSchema),
  comparableMock: v.nullable(comparableMockSchema),
  /** Null unless the session is a comparable mock. */
  habitLosses: v.nullable(habitLossesSchema),
  /** Null for a drill. */
  nextAction: nextActionSchema,
  evidence: v.array(evidenceSchema),
  sectionHalves: v.array(sectionHalvesSchema),
  typeTallies: typeTalliesSchema,
});

export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;

/** `record` must have ended. */
export function buildHistoryEntry(record: SessionRecord): HistoryEntry {
  const { session, responses } = record;
  const results = gradeSession(record);
  const answeredResponses = responses.filter(({ answer }) => answer !== null);
  const isHalfAnswered = answeredResponses.length >= responses.length / 2;
  const isCompleted = session.status === 'completed';
  const comparableMock = measureComparableMock(session, results);
  return {
    ...getSessionFormat(session),
    sessionId: session.id,
    templateOrPackId: session.templateOrPackId,
    isFreeSprint: session.isFreeSprint,
    sequenceNumber: session.sequenceNumber,
    status: session.status,
    wasEndedEarly: session.wasEndedEarly,
    sectionId: session.sections[0].sectionId,
    endedAt: session.endedAt!,
    endedOn: session.endedOn!,
    practisedOn:
      isCompleted && !session.wasEndedEarly
        ? session.endedOn!
        : toLocalDate(session.startedAt),
    questionCount: results.length,
    answeredCount: answeredResponses.length,
    isHalfAnswered,
    secondsSpent: Math.round(
      sumBy(responses, response => response.secondsSpent),
    ),
    isCounted: isSessionCounted(session),
    completesDailyDrill: session.isDailyDrill && isCompleted && isHalfAnswered,
    sectionScores: computeSectionScores(results),
    comparableMock,
    habitLosses: comparableMock && measureHabitLosses(record, results),
    nextAction:
      getRules(session).player === 'mock' ? chooseNextAction(results) : null,
    evidence: measureEvidence(record),
    sectionHalves: measureSectionHalves(session, gradeCountedResponses(record)),
    typeTallies: tallyTypes(session, results),
  };
}
