import { minBy, sortBy } from 'es-toolkit';
import type { QuestionType } from '../../content/questionTypes';
import type { Pack, SectionId } from '../../content/types';
import type { DrillMode } from '../exam/sessionKinds';
import { getDrillKey } from '../history/completions';
import { countUnseen, getLastSeenMs } from '../history/seenLog';
import type { NextAction } from '../reports/nextAction';
import {
  type BehaviourSkillKey,
  type DrillTarget,
  getSkillSectionId,
  isAccuracySkillKey,
  type SkillKey,
} from '../skills/skills';
import { rankSections } from '../skills/weakness';
import {
  findWeakestOpenSection,
  getSectionPacks,
  type PracticeContext,
} from './practiceContext';

export type BehaviourMode = Exclude<DrillMode, 'pack' | 'type' | 'review'>;

interface DrillRequestBase {
  type: 'drill';
  isDailyDrill?: boolean;
}

export interface BehaviourDrillRequest extends DrillRequestBase {
  mode: BehaviourMode;
  sectionId: SectionId;
}

export type DrillRequest =
  | BehaviourDrillRequest
  | (DrillRequestBase &
      (
        | { mode: 'pack'; packId: string }
        | { mode: 'type'; questionType: QuestionType }
      ));

export type MockRequest = { type: 'mock' } & (
  { kind: 'sprint' | 'full' } | { kind: 'section'; sectionId: SectionId }
);

/**
 * What the user asked to start. "freeSprint" continues the abandoned free sprint.
 * Serialisable, so that it can be a route parameter.
 */
export type SessionRequest =
  DrillRequest | MockRequest | { type: 'freeSprint' };

export const BEHAVIOUR_MODES: Record<BehaviourSkillKey, BehaviourMode> = {
  pace: 'pace',
  triage: 'triage',
  guess: 'guess',
  fatigue: 'stamina',
};

/**
 * Returns the section whose guess drill was done longest ago, the weakest first. The guess drill
 * changes no accuracy, so the weakest section would otherwise be chosen every time.
 */
function findNextGuessSection({ summary }: PracticeContext): SectionId {
  return minBy(
    rankSections(summary.skills),
    sectionId =>
      summary.completions[getDrillKey('guess', sectionId)]?.sequenceNumber ??
      -1,
  )!;
}

export function getSkillTarget(
  skillKey: SkillKey,
  context: PracticeContext,
): DrillTarget {
  if (isAccuracySkillKey(skillKey)) {
    return { skillKey, sectionId: getSkillSectionId(skillKey) };
  }
  const sectionId =
    skillKey === 'guess'
      ? findNextGuessSection(context)
      : findWeakestOpenSection(context);
  return { skillKey, sectionId };
}

/** Chooses the pack with the most unseen questions, then the one that holds the least recently seen. */
function choosePack(
  sectionId: SectionId,
  { access, seenIds, seenLog }: PracticeContext,
): Pack {
  return sortBy(getSectionPacks(access.unlockedPacks, sectionId), [
    pack => -countUnseen([pack], seenIds),
    pack => Math.min(...pack.questionIds.map(id => getLastSeenMs(seenLog, id))),
  ])[0];
}

export function createDrillRequest(
  { skillKey, sectionId }: DrillTarget,
  context: PracticeContext,
): DrillRequest {
  return isAccuracySkillKey(skillKey)
    ? { type: 'drill', mode: 'pack', packId: choosePack(sectionId, context).id }
    : { type: 'drill', mode: BEHAVIOUR_MODES[skillKey], sectionId };
}

/** Returns the completion key of the drills that train `target`. */
export function getTargetKey({ skillKey, sectionId }: DrillTarget): string {
  return getDrillKey(
    isAccuracySkillKey(skillKey) ? 'pack' : BEHAVIOUR_MODES[skillKey],
    sectionId,
  );
}

/** An accuracy action drills the question type that lost most. */
export function createNextActionRequest(
  action: NextAction,
  context: PracticeContext,
): DrillRequest {
  return isAccuracySkillKey(action.skillKey)
    ? { type: 'drill', mode: 'type', questionType: action.questionType }
    : createDrillRequest(action, context);
}
