import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Button } from '../../../components/atoms/Button';
import { AdviceCard } from '../../../components/molecules/AdviceCard';
import { getTypePlural } from '../../../config/questionTypePhrases';
import { useLauncher } from '../../../context/LauncherContext';
import { useStores } from '../../../context/StoresContext';
import { usePracticeContext } from '../../../hooks/usePractice';
import type { Finding } from '../../../modules/findings/types';
import type { SessionOutcome } from '../../../modules/history/sessionOutcome';
import { createDailyDrillRequest } from '../../../modules/planning/dailyDrill';
import { createNextActionRequest } from '../../../modules/planning/requests';
import { describeNextAction } from '../wording/nextAction';

export function NextActionCard({
  outcome,
  finding,
}: {
  outcome: SessionOutcome;
  finding: Finding;
}) {
  const target = outcome.report.nextAction;
  const navigation = useNavigation();
  const { openRequest } = useLauncher();
  const context = usePracticeContext();
  const dailyDrill = useStore(useStores().dailyDrill);
  const request = target
    ? createNextActionRequest(target, context)
    : createDailyDrillRequest(dailyDrill, context);
  const drillName = target ? `${target.sectionId} ${request.mode}` : 'today’s';
  return (
    <AdviceCard
      testID="next-action"
      title="Your next action"
      text={describeNextAction(outcome, finding)}
    >
      {request.mode === 'type' ? (
        <Button
          label={`Work on ${getTypePlural(request.questionType)}`}
          onPress={() =>
            navigation.navigate('QuestionType', {
              questionType: request.questionType,
            })
          }
        />
      ) : (
        <Button
          label={`Start ${drillName} drill`}
          onPress={() => openRequest(request)}
        />
      )}
    </AdviceCard>
  );
}
