import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/atoms/Button';
import { AdviceCard } from '../../../components/molecules/AdviceCard';
import { getTypePlural } from '../../../config/questionTypePhrases';
import { useLauncher } from '../../../context/LauncherContext';
import { usePracticeContext } from '../../../hooks/usePractice';
import type { Finding } from '../../../modules/findings/types';
import type { SessionOutcome } from '../../../modules/history/sessionOutcome';
import { createNextActionRequest } from '../../../modules/planning/requests';
import type { NextAction } from '../../../modules/reports/nextAction';
import { describeNextAction } from '../wording/nextAction';
import { DailyDrillButton } from './DailyDrillButton';

function ActionButton({ action }: { action: NextAction }) {
  const navigation = useNavigation();
  const { openRequest } = useLauncher();
  const request = createNextActionRequest(action, usePracticeContext());
  return request.mode === 'type' ? (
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
      label={`Start ${action.sectionId} ${request.mode} drill`}
      onPress={() => openRequest(request)}
    />
  );
}

export function NextActionCard({
  outcome,
  finding,
}: {
  outcome: SessionOutcome;
  finding: Finding;
}) {
  const action = outcome.report.nextAction;
  return (
    <AdviceCard
      testID="next-action"
      title="Your next action"
      text={describeNextAction(outcome, finding)}
    >
      {action ? <ActionButton action={action} /> : <DailyDrillButton />}
    </AdviceCard>
  );
}
