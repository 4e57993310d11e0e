import { useEffect } from 'react';
import { Button } from '../../components/atoms/Button';
import { Banner } from '../../components/molecules/Banner';
import { LeadCard } from '../../components/molecules/LeadCard';
import { CheckpointsCard } from '../../components/organisms/checkpoints/CheckpointsCard';
import { LockedPanels } from '../../components/organisms/LockedPanels';
import { Screen } from '../../components/templates/Screen';
import { EXTRA_TIME_NAMES } from '../../config/labels';
import type { ScreenProps } from '../../config/routes';
import { SECTION_IDS } from '../../content/sections';
import { useStores } from '../../context/StoresContext';
import { useAccess } from '../../hooks/usePractice';
import { useProgress, useSettings } from '../../hooks/useStoreState';
import { getTestSectionSize } from '../../modules/checkpoints/checkpoints';
import { findCostliestHabit } from '../../modules/findings/habits';
import { AttackOrders } from './components/AttackOrders';
import { describeHabitVerdict } from './wording';

const HABIT_TITLE = 'One thing to remember';

const LOCKED_DESCRIPTIONS = {
  [HABIT_TITLE]:
    'The habit that cost you most in your recent papers, and what to do instead.',
  'Your order of attack':
    'Which question types to do first, and which to guess, flag and come back to.',
};

function HabitCard() {
  const papers = useProgress(progress => progress.summary.recentHabitLosses);
  return (
    <LeadCard
      testID="habit"
      title={HABIT_TITLE}
      sentences={describeHabitVerdict(findCostliestHabit(papers))}
    />
  );
}

export function TestDayPlanScreen({ navigation }: ScreenProps<'TestDayPlan'>) {
  const { isPremium } = useAccess();
  const timeMultiplier = useSettings(settings => settings.timeMultiplier);
  const { markTestDayPlanRead } = useStores().studyPlan;
  useEffect(markTestDayPlanRead, [markTestDayPlanRead]);
  return (
    <Screen
      title="My test-day plan"
      footer={
        <Button
          label={isPremium ? 'Rehearse a section' : 'Rehearse with the pacer'}
          shape="footer"
          onPress={() =>
            navigation.navigate(isPremium ? 'SectionPapers' : 'PacerSetup')
          }
        />
      }
    >
      {isPremium && <HabitCard />}
      {timeMultiplier !== 1 && (
        <Banner
          message={`These checkpoints allow for your ${EXTRA_TIME_NAMES[timeMultiplier]} extra time.`}
        />
      )}
      <CheckpointsCard
        sizes={SECTION_IDS.map(id => getTestSectionSize(id, timeMultiplier))}
      />
      {isPremium ? (
        <AttackOrders />
      ) : (
        <LockedPanels
          title="Make this plan your own"
          text="Premium adds the parts that come from your own papers."
          buttonLabel="Unlock with Premium"
          descriptions={LOCKED_DESCRIPTIONS}
        />
      )}
    </Screen>
  );
}
