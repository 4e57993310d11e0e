import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Flex';
import { SectionTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { Banner } from '../../components/molecules/Banner';
import { BulletList } from '../../components/molecules/BulletList';
import { ListRow } from '../../components/molecules/ListRow';
import { RepeatNotice } from '../../components/organisms/RepeatNotice';
import { Screen } from '../../components/templates/Screen';
import {
  describePlanSize,
  EXTRA_TIME_NAMES,
  getSessionTitle,
} from '../../config/labels';
import type { ScreenProps } from '../../config/routes';
import { getSection } from '../../content/sections';
import { useLauncher } from '../../context/LauncherContext';
import { useIntroContext } from '../../hooks/usePractice';
import { measurePlan, planMock } from '../../modules/planning/mockPlan';
import { formatCount, formatDuration } from '../../utils/format';

const RULES = [
  'Each section has its own clock, which keeps running if you leave the app.',
  'Stuck? Guess, flag and move on. A wrong answer costs no more than a blank.',
  'You can go back to any question while its section is open. A closed section never reopens.',
];

export function MockIntroScreen({ route }: ScreenProps<'MockIntro'>) {
  const { request } = route.params;
  const { startRequest } = useLauncher();
  const context = useIntroContext();
  const plan = planMock(request, context);
  const size = measurePlan(plan, context);
  return (
    <Screen
      title={getSessionTitle(plan)}
      footer={
        <Button
          label="Start"
          shape="footer"
          onPress={() => startRequest(request)}
        />
      }
    >
      <Card>
        <Column gap="none">
          <Text variant="title" color="heading">
            {describePlanSize(size)}
          </Text>
          {plan.timeMultiplier !== 1 && (
            <Text>{`Includes ${EXTRA_TIME_NAMES[plan.timeMultiplier]} extra time`}</Text>
          )}
        </Column>
        {plan.sections.map(({ sectionId, questionIds, durationSeconds }) => {
          const { name, calculator } = getSection(sectionId);
          return (
            <ListRow
              key={sectionId}
              leading={<SectionTile sectionId={sectionId} />}
              title={name}
              subtitle={`${formatCount(questionIds.length, 'question')}${calculator ? ' · calculator' : ''}`}
            >
              <Text variant="label">{formatDuration(durationSeconds)}</Text>
            </ListRow>
          );
        })}
      </Card>
      {!context.access.isPremium && request.kind === 'sprint' && (
        <Banner message="This is your one free sprint. You can resume it but not restart it, so pick a quiet moment." />
      )}
      <RepeatNotice
        repeatCount={size.questionCount - size.unseenCount}
        questionCount={size.questionCount}
      />
      <Card title="Before you start">
        <BulletList items={RULES} />
      </Card>
    </Screen>
  );
}
