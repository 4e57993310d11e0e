import { sumBy } from 'es-toolkit';
import * as v from 'valibot';
import { sectionIdSchema } from '../../content/schema';
import { SECTION_IDS } from '../../content/sections';
import type { SectionId } from '../../content/types';
import { countSchema } from '../../utils/schemas';
import { timestampSchema } from '../../utils/time';

export const RATED_EVIDENCE_COUNT = 20;
const INITIAL_VALUE = 50;
const SESSION_WEIGHT = 0.3;
/** The number of observations at which a session has its full weight. */
const FULL_WEIGHT_COUNT = 30;
const RECENT_RESULT_COUNT = 3;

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

/** A skill to train, and the section to train it in. The pack is chosen when the drill starts. */
export const drillTargetSchema = v.object({
  skillKey: skillKeySchema,
  sectionId: sectionIdSchema,
});

/** One session's measurement of a skill: a value from 0 to 100, from `count` observations. */
const resultSchema = v.object({ rawValue: v.number(), count: countSchema });

const skillScoreSchema = v.object({
  skillKey: skillKeySchema,
  value: v.number(),
  evidenceCount: countSchema,
  updatedAt: v.nullable(timestampSchema),
  /** The latest measurements, oldest first. */
  recentResults: v.array(resultSchema),
});

export const skillsSchema = v.object(
  v.entriesFromList(SKILL_KEYS, skillScoreSchema),
);

export const evidenceSchema = v.object({
  skillKey: skillKeySchema,
  ...resultSchema.entries,
});

export type DrillTarget = v.InferOutput<typeof drillTargetSchema>;
export type SkillScore = v.InferOutput<typeof skillScoreSchema>;
export type Skills = v.InferOutput<typeof skillsSchema>;
export type Evidence = v.InferOutput<typeof evidenceSchema>;

export const INITIAL_SKILLS = Object.fromEntries(
  SKILL_KEYS.map((skillKey): [SkillKey, SkillScore] => [
    skillKey,
    {
      skillKey,
      value: INITIAL_VALUE,
      evidenceCount: 0,
      updatedAt: null,
      recentResults: [],
    },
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

/** Returns the mean of the latest raw values, weighted by their observations. Null if there are none. */
export function getRecentValue({ recentResults }: SkillScore): number | null {
  return recentResults.length === 0
    ? null
    : sumBy(recentResults, result => result.rawValue * result.count) /
        sumBy(recentResults, result => result.count);
}

export function applyEvidence(
  skills: Skills,
  evidence: readonly Evidence[],
  updatedAt: string,
): Skills {
  const updatedSkills = { ...skills };
  for (const { skillKey, rawValue, count } of evidence) {
    const { value, evidenceCount, recentResults } = skills[skillKey];
    // A session with few observations is shrunk towards the current value.
    const sessionValue =
      value + Math.min(1, count / FULL_WEIGHT_COUNT) * (rawValue - value);
    updatedSkills[skillKey] = {
      skillKey,
      value: value + SESSION_WEIGHT * (sessionValue - value),
      evidenceCount: evidenceCount + count,
      updatedAt,
      recentResults: [...recentResults, { rawValue, count }].slice(
        -RECENT_RESULT_COUNT,
      ),
    };
  }
  return updatedSkills;
}
