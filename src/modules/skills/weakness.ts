import { minBy, sortBy } from 'es-toolkit';
import { SECTION_IDS } from '../../content/sections';
import type { SectionId } from '../../content/types';
import { READY_THRESHOLD } from './readiness';
import {
  getAccuracySkillKey,
  getRecentValue,
  isRated,
  type Skills,
  type SkillScore,
} from './skills';

/** Sorts the sections by accuracy, from the lowest. */
export function rankSections(skills: Skills): SectionId[] {
  return sortBy(
    SECTION_IDS.map(sectionId => ({
      sectionId,
      ...skills[getAccuracySkillKey(sectionId)],
    })),
    ['value'],
  ).map(({ sectionId }) => sectionId);
}

/** A skill's value lags behind its results, so a low value alone is no weakness. */
export function hasStrongResults(skill: SkillScore): boolean {
  return (getRecentValue(skill) ?? 0) >= READY_THRESHOLD;
}

/** Returns the lowest section, if all are rated and both its value and its recent results are below Ready. */
export function findWeakSection(skills: Skills): SectionId | null {
  const [sectionId] = rankSections(skills);
  const skill = skills[getAccuracySkillKey(sectionId)];
  const areAllRated = SECTION_IDS.every(id =>
    isRated(skills[getAccuracySkillKey(id)]),
  );
  return areAllRated &&
    skill.value < READY_THRESHOLD &&
    !hasStrongResults(skill)
    ? sectionId
    : null;
}

/** Returns the section that most holds readiness back: the unrated one with the least evidence, or else the lowest. */
export function findFocusSection(skills: Skills): SectionId {
  const getSkill = (sectionId: SectionId) =>
    skills[getAccuracySkillKey(sectionId)];
  const unratedIds = SECTION_IDS.filter(id => !isRated(getSkill(id)));
  return (
    minBy(unratedIds, id => getSkill(id).evidenceCount) ??
    rankSections(skills)[0]
  );
}
