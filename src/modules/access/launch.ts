import type { SessionRequest } from '../coaching/requests';
import type { Session } from '../exam/records';
import { type Access, canStart } from './access';

/** "resume" continues the session in progress; "reopen" continues the abandoned free sprint. */
export type LaunchDecision = 'start' | 'resume' | 'reopen' | 'locked';

export interface LaunchContext {
  access: Access;
  activeSession: Pick<Session, 'isFreeSprint' | 'dailyDrillDate'> | null;
  abandonedFreeSprintId: string | null;
}

export function decideLaunch(
  request: SessionRequest,
  context: LaunchContext,
): LaunchDecision {
  const { access, activeSession, abandonedFreeSprintId } = context;
  if (
    request.type === 'drill' &&
    request.dailyDrillDate &&
    request.dailyDrillDate === activeSession?.dailyDrillDate
  ) {
    return 'resume';
  }
  if (canStart(request, access)) {
    return 'start';
  }
  // The free sprint can be continued, but never restarted.
  const isSprint = request.type === 'mock' && request.kind === 'sprint';
  if (isSprint && activeSession?.isFreeSprint) {
    return 'resume';
  }
  return isSprint && abandonedFreeSprintId ? 'reopen' : 'locked';
}
