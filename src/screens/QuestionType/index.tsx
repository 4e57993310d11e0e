import { LeadCard } from '../../components/molecules/LeadCard';
import { LockedPanel } from '../../components/molecules/LockedPanel';
import { MeasuresButton } from '../../components/organisms/MeasuresButton';
import { MethodDrillButton } from '../../components/organisms/methodCards/MethodDrillButton';
import { Screen } from '../../components/templates/Screen';
import { QUESTION_TYPE_NAMES } from '../../config/questionTypeNames';
import type { ScreenProps } from '../../config/routes';
import { usePracticeContext } from '../../hooks/usePractice';
import { assessType } from '../../modules/questionTypes/typeAssessment';
import { findPendingAction } from '../../modules/studyPlan/pendingAction';
import { FiguresCard } from './components/FiguresCard';
import { StepsCard } from './components/StepsCard';
import { describeType } from './wording';

export function QuestionTypeScreen({ route }: ScreenProps<'QuestionType'>) {
  const { questionType } = route.params;
  const context = usePracticeContext();
  const { access, summary } = context;
  const assessment = access.isPremium
    ? assessType(summary.typeRecords, questionType)
    : null;
  const wording =
    assessment && describeType(assessment, findPendingAction(context)?.action);
  return (
    <Screen
      title={QUESTION_TYPE_NAMES[questionType]}
      headerRight={<MeasuresButton articleId="questionTypes" />}
      footer={<MethodDrillButton cardId={questionType} />}
    >
      {wording && <LeadCard testID="type-verdict" sentences={wording.lead} />}
      <StepsCard
        questionType={questionType}
        assessment={assessment}
        advice={wording?.advice}
      />
      {assessment ? (
        <FiguresCard assessment={assessment} />
      ) : (
        <LockedPanel
          title="Your figures"
          description="Your accuracy, time against target and marks a minute on this type."
        />
      )}
    </Screen>
  );
}
