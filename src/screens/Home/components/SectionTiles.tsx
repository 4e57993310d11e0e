import { useNavigation } from '@react-navigation/native';
import { TouchableCard } from '../../../components/atoms/Card';
import { Column, Row } from '../../../components/atoms/Flex';
import { SectionTile } from '../../../components/atoms/IconTile';
import { Meter } from '../../../components/atoms/Meter';
import { Text } from '../../../components/atoms/Text';
import { describeSkill } from '../../../config/labels';
import { SECTIONS } from '../../../content/sections';
import { useLayout } from '../../../hooks/useLayout';
import { useProgress } from '../../../hooks/useStoreState';
import {
  getAccuracySkillKey,
  getDisplayFraction,
} from '../../../modules/skills/skills';
import { sectionRoles } from '../../../theme';
import { useStyles } from '../styles';

export function SectionTiles() {
  const styles = useStyles();
  const navigation = useNavigation();
  const skills = useProgress(progress => progress.summary.skills);
  const { isTextLarge } = useLayout();
  return (
    <Row wrap style={styles.tiles}>
      {SECTIONS.map(({ id, name }) => {
        const skill = skills[getAccuracySkillKey(id)];
        return (
          <TouchableCard
            key={id}
            onPress={() => navigation.navigate('Practice', { sectionId: id })}
            style={[styles.tile, isTextLarge && styles.fullWidthTile]}
          >
            <Column>
              <SectionTile sectionId={id} />
              <Text variant="label" color="heading">
                {name}
              </Text>
            </Column>
            <Column gap="xs">
              <Text variant="caption">{describeSkill(skill)}</Text>
              <Meter
                fraction={getDisplayFraction(skill)}
                color={sectionRoles[id].mark}
              />
            </Column>
          </TouchableCard>
        );
      })}
    </Row>
  );
}
