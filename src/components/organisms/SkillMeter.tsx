import { describeSkill, getSkillName } from '../../config/labels';
import {
  getSkillSectionId,
  isAccuracySkillKey,
  getDisplayFraction,
  type SkillScore,
} from '../../modules/skills/skills';
import { sectionRoles } from '../../theme';
import { LabelledMeter } from '../molecules/LabelledMeter';

/** An unrated skill shows its evidence and an empty bar. */
export function SkillMeter({
  skill,
  note,
}: {
  skill: SkillScore;
  note?: string | null;
}) {
  const { skillKey } = skill;
  return (
    <LabelledMeter
      label={getSkillName(skillKey)}
      valueText={
        note ? `${describeSkill(skill)} (${note})` : describeSkill(skill)
      }
      fraction={getDisplayFraction(skill)}
      color={
        isAccuracySkillKey(skillKey)
          ? sectionRoles[getSkillSectionId(skillKey)].mark
          : 'accent'
      }
    />
  );
}
