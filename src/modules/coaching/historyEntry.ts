import * as v from 'valibot';
import { sectionIdSchema } from '../../content/schema';
import { timestampSchema } from '../../utils/time';
import { gradeSession } from '../exam/grading';
import {
  countSchema,
  sessionIdentityFields,
  type SessionState,
} from '../exam/records';
import { isSessionCounted, measureEvidence } from './evidence';
import { computeScore, scoreSchema } from './score';
import { evidenceSchema } from './skills';

/** Everything that the history list and the skill fold need from an ended session. */
export const historyEntrySchema = v.object({
  sessionId: v.string(),
  ...sessionIdentityFields,
  /** A drill's section, or a mock's first section. */
  sectionId: sectionIdSchema,
  endedAt: timestampSchema,
  questionCount: countSchema,
  isCounted: v.boolean(),
  ...scoreSchema.entries,
  evidence: v.array(evidenceSchema),
});

export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;

export function buildHistoryEntry(state: SessionState): HistoryEntry {
  const { session } = state;
  return {
    sessionId: session.id,
    type: session.type,
    templateOrPackId: session.templateOrPackId,
    drillMode: session.drillMode,
    isFreeSprint: session.isFreeSprint,
    sequenceNumber: session.sequenceNumber,
    status: session.status,
    sectionId: session.sections[0].sectionId,
    endedAt: session.endedAt ?? session.startedAt,
    questionCount: state.responses.length,
    isCounted: isSessionCounted(session),
    ...computeScore(gradeSession(state)),
    evidence: measureEvidence(state),
  };
}
