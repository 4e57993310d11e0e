import { SECTION_IDS } from '../../content/sections';
import type { Catalogue, Pack, SectionId } from '../../content/types';
import { type Access, getAccess } from '../access/access';
import type { Session, SessionRecord } from '../exam/records';
import type { ProgressSummary } from '../history/progressSummary';
import { getSeenIds, logSeenQuestions, type SeenLog } from '../history/seenLog';
import type { Settings } from '../settings/settings';
import { rankSections } from '../skills/weakness';

export interface PracticeInputs {
  catalogue: Catalogue;
  /** The local date. */
  today: string;
  settings: Settings;
  isPremium: boolean;
  summary: ProgressSummary;
  seenLog: SeenLog;
  /** The session in progress. */
  activeRecord: SessionRecord | null;
}

/** All that is needed to decide what the user can start, and what it would serve. */
export interface PracticeContext extends Omit<
  PracticeInputs,
  'isPremium' | 'activeRecord'
> {
  access: Access;
  /** The questions that count as seen today. Like `seenLog`, it includes the session in progress. */
  seenIds: ReadonlySet<string>;
  activeSession: Session | null;
}

export function buildPracticeContext({
  isPremium,
  activeRecord,
  ...inputs
}: PracticeInputs): PracticeContext {
  const { catalogue, settings, today } = inputs;
  const seenLog = activeRecord
    ? logSeenQuestions(inputs.seenLog, [activeRecord])
    : inputs.seenLog;
  return {
    ...inputs,
    access: getAccess(catalogue, isPremium, settings.freeSprintUsed),
    seenLog,
    seenIds: getSeenIds(seenLog, today),
    activeSession: activeRecord?.session ?? null,
  };
}

export function getSectionPacks(
  packs: readonly Pack[],
  sectionId: SectionId,
): Pack[] {
  return packs.filter(pack => pack.sectionId === sectionId);
}

/** Lists the sections that have unseen questions in unlocked packs. */
export function listOpenSections({
  access,
  seenIds,
}: PracticeContext): SectionId[] {
  return SECTION_IDS.filter(sectionId =>
    getSectionPacks(access.unlockedPacks, sectionId).some(({ questionIds }) =>
      questionIds.some(id => !seenIds.has(id)),
    ),
  );
}

/** Returns the weakest section that still has unseen questions, or else the weakest of all. */
export function findWeakestOpenSection(context: PracticeContext): SectionId {
  const openSectionIds = listOpenSections(context);
  const sectionIds = rankSections(context.summary.skills);
  return sectionIds.find(id => openSectionIds.includes(id)) ?? sectionIds[0];
}
