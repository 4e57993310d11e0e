import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/atoms/Flex';
import { Meter } from '../../../components/atoms/Meter';
import { Text } from '../../../components/atoms/Text';
import { describeSkill, getSkillName } from '../../../config/labels';
import { SECTION_IDS } from '../../../content/sections';
import { useLayout } from '../../../hooks/useLayout';
import {
  getAccuracySkillKey,
  getDisplayFraction,
  getDisplayValue,
  type Skills,
} from '../../../modules/skills/skills';
import { sectionRoles } from '../../../theme';

const COLUMNS = [
  ...SECTION_IDS.map(id => ({
    label: id,
    skillKey: getAccuracySkillKey(id),
    color: sectionRoles[id].mark,
  })),
  { label: 'Pace', skillKey: 'pace', color: 'timer' } as const,
];

/** The five skills whose lowest sets the band. */
export function ReadinessSkills({ skills }: { skills: Skills }) {
  const { isTextLarge } = useLayout();
  return (
    <Row gap="xs" wrap={isTextLarge}>
      {COLUMNS.map(({ label, skillKey, color }) => (
        <Column
          key={skillKey}
          accessible
          role="img"
          aria-label={`${getSkillName(skillKey)}: ${describeSkill(skills[skillKey])}`}
          gap="xs"
          style={isTextLarge ? styles.wideColumn : styles.column}
        >
          <Meter
            fraction={getDisplayFraction(skills[skillKey])}
            color={color}
          />
          <Text variant="captionBold">{`${label} ${getDisplayValue(skills[skillKey])}`}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'flex-start' },
  wideColumn: { flexBasis: '47%' },
});
