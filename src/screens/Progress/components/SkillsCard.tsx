import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/atoms/Card';
import { Column, Row } from '../../../components/atoms/Flex';
import { RowChevron } from '../../../components/atoms/RowChevron';
import { Touchable } from '../../../components/atoms/Touchable';
import { SkillMeter } from '../../../components/organisms/SkillMeter';
import { useLauncher } from '../../../context/LauncherContext';
import { usePracticeContext } from '../../../hooks/usePractice';
import {
  createDrillRequest,
  getSkillTarget,
} from '../../../modules/planning/requests';
import {
  isAccuracySkillKey,
  type SkillKey,
} from '../../../modules/skills/skills';

export function SkillsCard({
  title,
  skillKeys,
}: {
  title: string;
  skillKeys: readonly SkillKey[];
}) {
  const navigation = useNavigation();
  const { openRequest } = useLauncher();
  const context = usePracticeContext();

  function openSkill(skillKey: SkillKey): void {
    const target = getSkillTarget(skillKey, context);
    if (isAccuracySkillKey(skillKey)) {
      navigation.navigate('SectionDetail', { sectionId: target.sectionId });
    } else {
      openRequest(createDrillRequest(target, context));
    }
  }

  return (
    <Card title={title} gap="sm">
      {skillKeys.map(skillKey => (
        <Touchable
          key={skillKey}
          testID={`skill-${skillKey}`}
          accessibilityHint={
            isAccuracySkillKey(skillKey)
              ? 'Opens this section’s detail'
              : 'Opens this skill’s drill'
          }
          onPress={() => openSkill(skillKey)}
        >
          <Row>
            <Column fill>
              <SkillMeter skill={context.summary.skills[skillKey]} />
            </Column>
            <RowChevron />
          </Row>
        </Touchable>
      ))}
    </Card>
  );
}
