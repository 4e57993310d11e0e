import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Flex';
import { SectionTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { Banner } from '../../components/molecules/Banner';
import { BulletList } from '../../components/molecules/BulletList';
import { ListRow } from '../../components/molecules/ListRow';
import { CheckpointsCard } from '../../components/organisms/checkpoints/CheckpointsCard';
import { RankedOrderCard } from '../../components/organisms/questionTypes/RankedOrderCard';
import { RepeatNotice } from '../../components/organisms/RepeatNotice';
import { Screen } from '../../components/templates/Screen';
import { describePlanSize, getSessionTitle } from '../../config/labels';
import type { ScreenProps } from '../../config/routes';
import { getSection } from '../../content/sections';
import { useLauncher } from '../../context/LauncherContext';
import { useIntroContext } from '../../hooks/usePractice';
import { usePlannedPapers } from '../../hooks/useStudyPlan';
import { getSectionSize } from '../../modules/checkpoints/checkpoints';
import { getRules } from '../../modules/exam/sessionKinds';
import { measurePlan, planMock } from '../../modules/planning/mockPlan';
import { formatCount, formatDuration } from '../../utils/format';
import { CueSwitch } from './components/CueSwitch';
import { describePaperNotice, listTimeNotes } from './helpers';

const RULES = [
  'A section’s clock keeps running if you leave the app.',
  'Stuck? Guess, flag and move on. A wrong answer costs no more than a blank.',
  'You can go back to any question while its section is open. A closed section never reopens.',
];

export function MockIntroScreen({ route }: ScreenProps<'MockIntro'>) {
  const { request } = route.params;
  const { startRequest } = useLauncher();
  const context = useIntroContext();
  const plan = planMock(request, context);
  const size = measurePlan(plan, context);
  // Read once, because starting the paper takes it off the plan.
  const [plannedPapers] = useState(usePlannedPapers());
  const notice = describePaperNotice(request, context, plannedPapers);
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
          {listTimeNotes(plan).map(note => (
            <Text key={note}>{note}</Text>
          ))}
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
      {notice && <Banner message={notice} />}
      <RepeatNotice
        repeatCount={size.questionCount - size.unseenCount}
        questionCount={size.questionCount}
      />
      {!getRules(plan).hasInstructions &&
        plan.sections.map(({ sectionId }) => (
          <RankedOrderCard key={sectionId} sectionId={sectionId} />
        ))}
      <Card>
        <CueSwitch kind={request.kind} />
      </Card>
      <Card title="Before you start">
        <BulletList items={RULES} />
      </Card>
      <CheckpointsCard sizes={plan.sections.map(getSectionSize)} />
    </Screen>
  );
}
