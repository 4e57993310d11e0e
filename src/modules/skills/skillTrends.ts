import * as v from 'valibot';
import {
  ACCURACY_SKILL_KEYS,
  type Evidence,
  getDisplayValue,
  isAccuracySkillKey,
  isRated,
  type Skills,
} from './skills';

const TREND_LENGTH = 15;

/** Each rated section skill's displayed value after the latest sessions that measured it, oldest first. */
export const skillTrendsSchema = v.record(
  v.picklist(ACCURACY_SKILL_KEYS),
  v.array(v.number()),
);

export type SkillTrends = v.InferOutput<typeof skillTrendsSchema>;

/** `skills` must already include `evidence`. */
export function extendSkillTrends(
  trends: SkillTrends,
  skills: Skills,
  evidence: readonly Evidence[],
): SkillTrends {
  const updatedTrends = { ...trends };
  for (const { skillKey } of evidence) {
    if (isAccuracySkillKey(skillKey) && isRated(skills[skillKey])) {
      updatedTrends[skillKey] = [
        ...(trends[skillKey] ?? []),
        getDisplayValue(skills[skillKey]),
      ].slice(-TREND_LENGTH);
    }
  }
  return updatedTrends;
}
