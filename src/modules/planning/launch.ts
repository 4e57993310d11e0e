import { listCandidateIds } from './drillPlan';
import { filterPapers } from './mockPlan';
import type { PracticeContext } from './practiceContext';
import type { SessionRequest } from './requests';

/** "resume" continues the session in progress; "reopen" continues the abandoned free sprint. */
export type LaunchDecision = 'start' | 'resume' | 'reopen' | 'locked';

/** Applies to starting a session. One that has started can always be finished. */
export function canStart(
  request: SessionRequest,
  context: PracticeContext,
): boolean {
  const { isPremium, unlockedMocks } = context.access;
  switch (request.type) {
    case 'mock':
      return filterPapers(unlockedMocks, request).length > 0;
    case 'drill':
      return (
        (isPremium || request.mode !== 'type') &&
        listCandidateIds(request, context).length > 0
      );
    case 'freeSprint':
      return false;
  }
}

export function decideLaunch(
  request: SessionRequest,
  context: PracticeContext,
): LaunchDecision {
  const { activeSession, summary } = context;
  if (
    request.type === 'drill' &&
    request.isDailyDrill &&
    activeSession?.isDailyDrill
  ) {
    return 'resume';
  }
  if (canStart(request, context)) {
    return 'start';
  }
  // The free sprint can be continued, but never restarted.
  const isSprint =
    request.type === 'freeSprint' ||
    (request.type === 'mock' && request.kind === 'sprint');
  if (isSprint && activeSession?.isFreeSprint) {
    return 'resume';
  }
  return isSprint && summary.abandonedFreeSprintId ? 'reopen' : 'locked';
}
