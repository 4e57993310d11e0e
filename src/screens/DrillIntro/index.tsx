import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Text } from '../../components/atoms/Text';
import { Banner } from '../../components/molecules/Banner';
import { BulletList } from '../../components/molecules/BulletList';
import { SectionPills } from '../../components/molecules/SectionPills';
import { RepeatNotice } from '../../components/organisms/RepeatNotice';
import { Screen } from '../../components/templates/Screen';
import { BEHAVIOUR_DRILLS, QUESTION_DRILL } from '../../config/behaviourDrills';
import { LockIcon } from '../../config/icons';
import { getSessionTitle } from '../../config/labels';
import type { ScreenProps } from '../../config/routes';
import { useLauncher } from '../../context/LauncherContext';
import { useStores } from '../../context/StoresContext';
import { useIntroContext } from '../../hooks/usePractice';
import {
  areRepeatsCounted,
  SESSION_RULES,
} from '../../modules/exam/sessionKinds';
import {
  countDrillQuestions,
  getDrillSeconds,
  getDrillSectionId,
  getSourceId,
} from '../../modules/planning/drillPlan';
import { canStart } from '../../modules/planning/launch';
import type { DrillRequest } from '../../modules/planning/requests';
import { BudgetCard } from './components/BudgetCard';
import { DrillMethodLink } from './components/DrillMethodLink';

/** Loads the question files while the user reads, so that Start does not wait for them. */
function useQuestionPreload(request: DrillRequest): void {
  const { loadRequiredQuestions } = useStores().launcher;
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    loadRequiredQuestions(request).catch(showBoundary);
  }, [loadRequiredQuestions, request, showBoundary]);
}

export function DrillIntroScreen({
  navigation,
  route,
}: ScreenProps<'DrillIntro'>) {
  const { request } = route.params;
  const { startRequest } = useLauncher();
  const context = useIntroContext();
  useQuestionPreload(request);
  const isBehaviourDrill = 'sectionId' in request;
  const { icon, coaching, rules } = isBehaviourDrill
    ? BEHAVIOUR_DRILLS[request.mode]
    : QUESTION_DRILL;
  const counts = countDrillQuestions(request, context);
  return (
    <Screen
      title={getSessionTitle({
        type: 'drill',
        drillMode: request.mode,
        templateOrPackId: getSourceId(request),
      })}
      footer={
        <Button
          label="Start"
          shape="footer"
          onPress={() => startRequest(request)}
        />
      }
    >
      {isBehaviourDrill && !request.isDailyDrill && (
        <SectionPills
          value={request.sectionId}
          onChange={sectionId =>
            navigation.setParams({ request: { ...request, sectionId } })
          }
        />
      )}
      {canStart(request, context) ? (
        <BudgetCard
          request={request}
          sectionId={getDrillSectionId(request, context)}
          icon={icon}
          budgetSeconds={getDrillSeconds(request, context)}
          {...counts}
        />
      ) : (
        <Banner icon={LockIcon} message="This drill needs Premium." />
      )}
      <Card title="How it works">
        <Text variant="stem">{coaching}</Text>
        <BulletList items={rules} />
        <DrillMethodLink request={request} />
      </Card>
      {!areRepeatsCounted(SESSION_RULES[request.mode]) && (
        <RepeatNotice
          repeatCount={counts.questionCount - counts.unseenCount}
          questionCount={counts.questionCount}
        />
      )}
    </Screen>
  );
}
