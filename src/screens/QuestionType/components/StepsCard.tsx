import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { MethodCardLink } from '../../../components/organisms/MethodCardLink';
import { TrainerLink } from '../../../components/organisms/trainers/TrainerLink';
import type { QuestionType } from '../../../content/questionTypes';
import type { TypeAssessment } from '../../../modules/questionTypes/typeAssessment';

interface Props {
  questionType: QuestionType;
  /** Null without Premium. */
  assessment: TypeAssessment | null;
  advice?: string;
}

export function StepsCard({ questionType, assessment, advice }: Props) {
  return (
    <Card testID="type-steps" title="What to do">
      {advice !== undefined && <Text>{advice}</Text>}
      <MethodCardLink cardId={questionType} />
      {assessment?.trainerId && (
        <TrainerLink trainerId={assessment.trainerId} />
      )}
    </Card>
  );
}
