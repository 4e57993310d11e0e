import { getSessionTitle } from '../../../config/labels';
import type { Session } from '../../../modules/exam/records';

export const RESET_WORD = 'RESET';

export function isResetConfirmed(typedText: string): boolean {
  return typedText.trim().toUpperCase() === RESET_WORD;
}

/** Says what a reset deletes, and what it keeps. */
export function describeReset(
  activeSession: Session | null,
  isForNewUser: boolean,
): string[] {
  const deletion =
    'Your sessions, skills and all other progress are deleted for good.';
  return [
    activeSession
      ? `${deletion} So is “${getSessionTitle(activeSession)}”, which is in progress.`
      : deletion,
    'Your settings and any purchase are kept. A used free sprint stays used.',
    isForNewUser
      ? 'Questions that you have seen are forgotten, so they count as new for the next person.'
      : 'Questions that you have seen stay seen, so remembered answers cannot earn “Ready”.',
  ];
}
