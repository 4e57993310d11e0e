import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { DeferredContent } from '../../components/atoms/DeferredContent';
import { Text } from '../../components/atoms/Text';
import { LeadCard } from '../../components/molecules/LeadCard';
import { TestDayPlanLink } from '../../components/organisms/PlanLinks';
import { Screen } from '../../components/templates/Screen';
import { SlidersHorizontalIcon } from '../../config/icons';
import { describePlanSettings } from '../../config/planPhrases';
import type { ScreenProps } from '../../config/routes';
import { usePracticeContext } from '../../hooks/usePractice';
import { useStudyPlan } from '../../hooks/useStudyPlan';
import { CalendarCard } from './components/CalendarCard';
import { LastWeekCard } from './components/LastWeekCard';
import { PapersCard } from './components/PapersCard';
import { WeekCard } from './components/WeekCard';
import { describePlan } from './wording';

export function PlanScreen({ navigation }: ScreenProps<'Plan'>) {
  const context = usePracticeContext();
  const { week, papers } = useStudyPlan();
  return (
    <Screen title="Plan">
      <LeadCard testID="plan-lead" sentences={describePlan(papers, context)}>
        <Text color="onHeroMuted">
          {describePlanSettings(context.settings)}
        </Text>
        <Button
          label="Adjust plan"
          icon={SlidersHorizontalIcon}
          tone="onHeroAccent"
          onPress={() => navigation.navigate('PlanSettings')}
        />
      </LeadCard>
      <WeekCard week={week} />
      <DeferredContent>
        <PapersCard papers={papers} />
        <Card>
          <TestDayPlanLink />
        </Card>
        <CalendarCard paperDates={papers.map(({ date }) => date)} />
        <LastWeekCard />
      </DeferredContent>
    </Screen>
  );
}
