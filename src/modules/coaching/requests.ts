import { SECTION_IDS } from '../../content/sections';
import type { MockKind, Pack, SectionId } from '../../content/types';
import { maxBy, minBy } from '../../utils/collections';
import type { DrillMode } from '../exam/records';
import type { DrillTarget } from './nextAction';
import { countUnseen, type QuestionLog } from './questionLog';
import {
  type BehaviourSkillKey,
  getAccuracySkillKey,
  getSkillSectionId,
  isAccuracySkillKey,
  type SkillKey,
  type Skills,
} from './skills';

export type BehaviourMode = Exclude<DrillMode, 'pack' | 'review'>;

interface DrillRequestBase {
  type: 'drill';
  dailyDrillDate?: string;
}

export interface BehaviourDrillRequest extends DrillRequestBase {
  mode: BehaviourMode;
  sectionId: SectionId;
}

export type DrillRequest =
  | BehaviourDrillRequest
  | (DrillRequestBase &
      ({ mode: 'pack'; packId: string } | { mode: 'review' }));

/** What the user asked to start. Serialisable, so that it can be a route parameter. */
export type SessionRequest = DrillRequest | { type: 'mock'; kind: MockKind };

/** The inputs from which drills are chosen. */
export interface PracticeContext {
  unlockedPacks: readonly Pack[];
  questionLog: QuestionLog;
  skills: Skills;
}

export const BEHAVIOUR_MODES: Record<BehaviourSkillKey, BehaviourMode> = {
  pace: 'pace',
  triage: 'triage',
  guess: 'guess',
  fatigue: 'stamina',
};

export function getSectionPacks(
  packs: readonly Pack[],
  sectionId: SectionId,
): Pack[] {
  return packs.filter(pack => pack.sectionId === sectionId);
}

function countUnseenInSection(
  sectionId: SectionId,
  context: PracticeContext,
): number {
  return countUnseen(
    getSectionPacks(context.unlockedPacks, sectionId),
    context.questionLog,
  );
}

/** Keeps the sections that have unseen, unlocked questions, or all of them if none has. */
export function preferSectionsWithUnseen(
  sectionIds: SectionId[],
  context: PracticeContext,
): SectionId[] {
  const withUnseen = sectionIds.filter(
    sectionId => countUnseenInSection(sectionId, context) > 0,
  );
  return withUnseen.length > 0 ? withUnseen : sectionIds;
}

/** Returns the weakest section that still has unseen questions. */
export function findWeakestOpenSection(context: PracticeContext): SectionId {
  return minBy(
    preferSectionsWithUnseen(SECTION_IDS, context),
    id => context.skills[getAccuracySkillKey(id)].value,
  );
}

export function getSkillTarget(
  skillKey: SkillKey,
  context: PracticeContext,
): DrillTarget {
  const sectionId = isAccuracySkillKey(skillKey)
    ? getSkillSectionId(skillKey)
    : findWeakestOpenSection(context);
  return { skillKey, sectionId };
}

/** Chooses the pack with the most unseen questions, or else the one that holds the least recently seen. */
function choosePack(
  sectionId: SectionId,
  { unlockedPacks, questionLog }: PracticeContext,
): Pack {
  const packs = getSectionPacks(unlockedPacks, sectionId);
  if (countUnseen(packs, questionLog) > 0) {
    return maxBy(packs, pack => countUnseen([pack], questionLog));
  }
  const seenIds = [...questionLog.seenIds];
  return minBy(packs, pack =>
    seenIds.findIndex(id => pack.questionIds.includes(id)),
  );
}

export function createDrillRequest(
  { skillKey, sectionId }: DrillTarget,
  context: PracticeContext,
): DrillRequest {
  return isAccuracySkillKey(skillKey)
    ? { type: 'drill', mode: 'pack', packId: choosePack(sectionId, context).id }
    : { type: 'drill', mode: BEHAVIOUR_MODES[skillKey], sectionId };
}
