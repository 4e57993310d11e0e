import type { MockKind, MockTemplate } from '../../content/types';
import { minBy } from '../../utils/collections';
import type { SessionPlan } from '../exam/lifecycle';
import type { TimeMultiplier } from '../exam/records';
import type { QuestionLog } from './questionLog';

/** Returns the papers that have been started, least recent first, including those of deleted sessions. */
export function listSeenPaperIds(
  mocks: readonly MockTemplate[],
  { seenIds }: QuestionLog,
): string[] {
  const paperIdsByFirstQuestionId = new Map(
    mocks.map(mock => [mock.sections[0].questionIds[0], mock.id]),
  );
  return [...seenIds].flatMap(id => paperIdsByFirstQuestionId.get(id) ?? []);
}

/** Plans the first paper not yet started, or else the one started longest ago. */
export function planMock(
  kind: MockKind,
  mocks: readonly MockTemplate[],
  startedPaperIds: readonly string[],
  timeMultiplier: TimeMultiplier,
): SessionPlan {
  const template = minBy(
    mocks.filter(mock => mock.kind === kind),
    mock => startedPaperIds.indexOf(mock.id),
  );
  return {
    type: kind as SessionPlan['type'],
    templateOrPackId: template.id,
    drillMode: null,
    dailyDrillDate: null,
    timeMultiplier,
    sections: template.sections.map(({ sectionId, questionIds, minutes }) => ({
      sectionId,
      questionIds,
      durationSeconds: minutes * 60 * timeMultiplier,
    })),
  };
}
