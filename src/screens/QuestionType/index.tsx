import { LeadCard } from '../../components/molecules/LeadCard';
import { LockedPanel } from '../../components/molecules/LockedPanel';
import { MeasuresButton } from '../../components/organisms/MeasuresButton';
import { MethodDrillButton } from '../../components/organisms/methodCards/MethodDrillButton';
import { Screen } from '../../components/templates/Screen';
import { QUESTION_TYPE_NAMES } from '../../config/questionTypeNames';
import { describeAssessment } from '../../config/questionTypePhrases';
import type { ScreenProps } from '../../config/routes';
import { usePracticeContext } from '../../hooks/usePractice';
import { assessType } from '../../modules/questionTypes/typeAssessment';
import { FiguresCard } from './components/FiguresCard';
import { StepsCard } from './components/StepsCard';

export function QuestionTypeScreen({ route }: ScreenProps<'QuestionType'>) {
  const { questionType } = route.params;
  const { access, summary } = usePracticeContext();
  const assessment = access.isPremium
    ? assessType(summary.typeRecords, questionType)
    : null;
  return (
    <Screen
      title={QUESTION_TYPE_NAMES[questionType]}
      headerRight={<MeasuresButton articleId="questionTypes" />}
      footer={<MethodDrillButton cardId={questionType} />}
    >
      {assessment && (
        <LeadCard
          testID="type-verdict"
          sentences={describeAssessment(assessment)}
        />
      )}
      <StepsCard questionType={questionType} assessment={assessment} />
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
