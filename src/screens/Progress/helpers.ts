import { BEHAVIOUR_DRILLS } from '../../config/behaviourDrills';
import { joinSentences } from '../../config/findingPhrases';
import { getSessionTitle } from '../../config/labels';
import { CATALOGUE } from '../../content';
import { getSessionKind } from '../../modules/exam/sessionKinds';
import type { HistoryEntry } from '../../modules/history/historyEntry';
import { formatDateTime } from '../../utils/format';

function isRetiredPack(entry: HistoryEntry): boolean {
  return (
    getSessionKind(entry) === 'pack' &&
    !CATALOGUE.packs.some(pack => pack.id === entry.templateOrPackId)
  );
}

/** Adds the section to a title that does not imply it. */
export function getEntryTitle(entry: HistoryEntry): string {
  return getSessionKind(entry) in BEHAVIOUR_DRILLS || isRetiredPack(entry)
    ? `${getSessionTitle(entry)}: ${entry.sectionId}`
    : getSessionTitle(entry);
}

/** Names the way in which a session fell short of its end. Returns null for one that reached it. */
export function getEntryStatusLabel(entry: HistoryEntry): string | null {
  if (entry.status === 'abandoned') {
    return entry.isFreeSprint ? 'Set aside' : 'Abandoned';
  }
  return entry.wasEndedEarly ? 'Ended early' : null;
}

export function describeDeletion(entry: HistoryEntry): string {
  return joinSentences(
    `“${getEntryTitle(entry)}” from ${formatDateTime(entry.endedAt)} will be removed for good.`,
    entry.evidence.length > 0
      ? 'Your skills will be worked out again without it.'
      : 'Your skills will not change.',
    'Its questions still count as seen.',
    'Its mistakes leave your list, unless you saved them.',
    entry.isFreeSprint &&
      'You will not be able to continue or restart your free sprint.',
  );
}
