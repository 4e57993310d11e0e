import * as v from 'valibot';
import { SECTION_IDS } from '../../content/sections';
import type { SectionId } from '../../content/types';
import { timestampSchema } from '../../utils/time';
import { countSchema } from '../exam/records';

export const RATED_EVIDENCE_COUNT = 20;
const INITIAL_VALUE = 50;
const SESSION_WEIGHT = 0.3;

export const BEHAVIOUR_SKILL_KEYS = [
  'pace',
  'triage',
  'guess',
  'fatigue',
] as const;

export type BehaviourSkillKey = (typeof BEHAVIOUR_SKILL_KEYS)[number];
export type AccuracySkillKey = `${SectionId}.accuracy`;
export type SkillKey = AccuracySkillKey | BehaviourSkillKey;

export function getAccuracySkillKey(sectionId: SectionId): AccuracySkillKey {
  return `${sectionId}.accuracy`;
}

export function isAccuracySkillKey(
  skillKey: SkillKey,
): skillKey is AccuracySkillKey {
  return skillKey.endsWith('.accuracy');
}

export function getSkillSectionId(skillKey: AccuracySkillKey): SectionId {
  return skillKey.split('.')[0] as SectionId;
}

export const ACCURACY_SKILL_KEYS = SECTION_IDS.map(getAccuracySkillKey);
export const SKILL_KEYS: SkillKey[] = [
  ...ACCURACY_SKILL_KEYS,
  ...BEHAVIOUR_SKILL_KEYS,
];

export const skillKeySchema = v.picklist(SKILL_KEYS);

export const skillScoreSchema = v.object({
  skillKey: skillKeySchema,
  value: v.number(),
  evidenceCount: countSchema,
  updatedAt: v.nullable(timestampSchema),
});

export const skillsSchema = v.object(
  v.entriesFromList(SKILL_KEYS, skillScoreSchema),
);

/** One session's measurement of one skill: a value from 0 to 100, from `count` observations. */
export const evidenceSchema = v.object({
  skillKey: skillKeySchema,
  rawValue: v.number(),
  count: countSchema,
});

export type SkillScore = v.InferOutput<typeof skillScoreSchema>;
export type Skills = v.InferOutput<typeof skillsSchema>;
export type Evidence = v.InferOutput<typeof evidenceSchema>;

export const INITIAL_SKILLS = Object.fromEntries(
  SKILL_KEYS.map(skillKey => [
    skillKey,
    { skillKey, value: INITIAL_VALUE, evidenceCount: 0, updatedAt: null },
  ]),
) as Skills;

export function isRated(skill: SkillScore): boolean {
  return skill.evidenceCount >= RATED_EVIDENCE_COUNT;
}

/** Rounds down, so that a displayed value never claims a band that the skill has not reached. */
export function getDisplayValue(skill: SkillScore): number {
  return Math.floor(skill.value);
}

/** Returns the length of a skill's bar, from 0 to 1. An unrated skill's bar is empty. */
export function getDisplayFraction(skill: SkillScore): number {
  return isRated(skill) ? skill.value / 100 : 0;
}

export function applyEvidence(
  skills: Skills,
  evidence: readonly Evidence[],
  updatedAt: string,
): Skills {
  const updatedSkills = { ...skills };
  for (const { skillKey, rawValue, count } of evidence) {
    const { value, evidenceCount } = skills[skillKey];
    // A session with few observations is shrunk towards the current value.
    const sessionValue =
      value + Math.min(1, count / RATED_EVIDENCE_COUNT) * (rawValue - value);
    updatedSkills[skillKey] = {
      skillKey,
      value: value + SESSION_WEIGHT * (sessionValue - value),
      evidenceCount: evidenceCount + count,
      updatedAt,
    };
  }
  return updatedSkills;
}
