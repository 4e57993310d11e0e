import { Card } from '../../components/atoms/Card';
import { Chip } from '../../components/atoms/Chip';
import { Row } from '../../components/atoms/Flex';
import { Text } from '../../components/atoms/Text';
import { SectionPills } from '../../components/molecules/SectionPills';
import { TestDayPlanLink } from '../../components/organisms/PlanLinks';
import { Screen } from '../../components/templates/Screen';
import { describeSkill } from '../../config/labels';
import type { ScreenProps } from '../../config/routes';
import { getSection } from '../../content/sections';
import { useProgress } from '../../hooks/useStoreState';
import { getAccuracySkillKey } from '../../modules/skills/skills';
import { PackCards } from './components/PackCards';
import { BehaviourTiles, ToolTiles } from './components/TileGroups';

export function PracticeScreen({ navigation, route }: ScreenProps<'Practice'>) {
  const { sectionId } = route.params;
  const skill = useProgress(
    ({ summary }) => summary.skills[getAccuracySkillKey(sectionId)],
  );
  return (
    <Screen title="Practice">
      <SectionPills
        value={sectionId}
        onChange={value => navigation.setParams({ sectionId: value })}
      />
      <Row wrap>
        <Text role="heading" variant="title" color="heading">
          {getSection(sectionId).name}
        </Text>
        <Chip label={describeSkill(skill)} tone="selected" />
      </Row>
      <BehaviourTiles sectionId={sectionId} />
      <ToolTiles sectionId={sectionId} />
      <PackCards sectionId={sectionId} />
      <Card>
        <TestDayPlanLink />
      </Card>
    </Screen>
  );
}
