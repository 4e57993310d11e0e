import { compact, sumBy } from 'es-toolkit';
import { EXTRA_TIME_NAMES } from '../../config/labels';
import { getSection } from '../../content/sections';
import type { SessionPlan } from '../../modules/exam/lifecycle';
import { getRules } from '../../modules/exam/sessionKinds';
import type { PracticeContext } from '../../modules/planning/practiceContext';
import type { MockRequest } from '../../modules/planning/requests';
import type { ScheduledPaper } from '../../modules/studyPlan/papers';
import { formatDuration } from '../../utils/format';
import { describeFullMockUse } from './fullMockNotice';

/** Says what the total time includes, and what it leaves out. */
export function listTimeNotes(plan: SessionPlan): string[] {
  const instructionSeconds = sumBy(
    plan.sections,
    ({ sectionId }) => getSection(sectionId).instructionSeconds,
  );
  return compact([
    plan.timeMultiplier !== 1 &&
      `Includes ${EXTRA_TIME_NAMES[plan.timeMultiplier]} extra time`,
    getRules(plan).hasInstructions &&
      `Plus up to ${formatDuration(instructionSeconds)} of timed instructions`,
  ]);
}

/** Says what the user should know before using up this paper. Returns null if there is nothing. */
export function describePaperNotice(
  request: MockRequest,
  context: PracticeContext,
  plannedPapers: readonly ScheduledPaper[],
): string | null {
  switch (request.kind) {
    case 'sprint':
      return context.access.isPremium
        ? null
        : 'This is your one free sprint. You can resume it but not restart it, so pick a quiet moment.';
    case 'section':
      return context.summary.hasReadinessMock
        ? null
        : 'New questions here count towards your skills, but readiness also needs a finished sprint or full mock.';
    case 'full':
      return describeFullMockUse(context, plannedPapers);
  }
}
