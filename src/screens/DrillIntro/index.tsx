import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { IconTile, SectionTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { BulletList } from '../../components/molecules/BulletList';
import { ListRow } from '../../components/molecules/ListRow';
import { SectionPills } from '../../components/molecules/SectionPills';
import { RepeatNotice } from '../../components/organisms/RepeatNotice';
import { Screen } from '../../components/templates/Screen';
import { BEHAVIOUR_DRILLS } from '../../config/behaviourDrills';
import { describeQuestionCounts } from '../../config/labels';
import type { ScreenProps } from '../../config/routes';
import { getSection } from '../../content/sections';
import { useLauncher } from '../../context/LauncherContext';
import { usePracticeContext } from '../../hooks/usePractice';
import { countDrillQuestions } from '../../modules/planning/drillPlan';

export function DrillIntroScreen({
  navigation,
  route,
}: ScreenProps<'DrillIntro'>) {
  const { request } = route.params;
  const { startRequest } = useLauncher();
  const { title, icon, coaching, rules } = BEHAVIOUR_DRILLS[request.mode];
  const { questionCount, unseenCount } = countDrillQuestions(
    request,
    usePracticeContext(),
  );
  return (
    <Screen
      title={title}
      footer={
        <Button
          label="Start"
          shape="footer"
          onPress={() => startRequest(request)}
        />
      }
    >
      <Card isHero>
        <IconTile icon={icon} tone="onHeroAccent" />
        <Text variant="stem" color="onHero">
          {coaching}
        </Text>
      </Card>
      <Card title="Section">
        {!request.isDailyDrill && (
          <SectionPills
            value={request.sectionId}
            onChange={sectionId =>
              navigation.setParams({ request: { ...request, sectionId } })
            }
          />
        )}
        <ListRow
          leading={<SectionTile sectionId={request.sectionId} />}
          title={getSection(request.sectionId).name}
          subtitle={describeQuestionCounts(questionCount, unseenCount)}
        />
      </Card>
      <RepeatNotice
        repeatCount={questionCount - unseenCount}
        questionCount={questionCount}
      />
      <Card title="How it works">
        <BulletList items={rules} />
      </Card>
    </Screen>
  );
}
