import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { MethodCardLink } from '../../../components/organisms/MethodCardLink';
import { TrainerLink } from '../../../components/organisms/trainers/TrainerLink';
import type { QuestionType } from '../../../content/questionTypes';
import type {
  TypeAssessment,
  TypeVerdict,
} from '../../../modules/questionTypes/typeAssessment';

const ADVICE_BY_VERDICT: Record<TypeVerdict, string> = {
  weakAndSlow:
    'Learn the method first, and speed will follow. Then use it in a drill.',
  weak: 'Read the method, and look for the step that you miss. Then use it in a drill.',
  slow: 'Look for a shorter route in the method. Then practise it against the clock.',
  improved: 'Keep using the method, and drill this type again in a few days.',
  noFault:
    'If they cost you marks in a mock, check your route against the method, then drill them.',
  tooEarly:
    'Read the method, then drill this type. It is the quickest way to find out.',
};

interface Props {
  questionType: QuestionType;
  /** Null without Premium. */
  assessment: TypeAssessment | null;
}

export function StepsCard({ questionType, assessment }: Props) {
  return (
    <Card testID="type-steps" title="What to do">
      {assessment && <Text>{ADVICE_BY_VERDICT[assessment.verdict]}</Text>}
      <MethodCardLink cardId={questionType} />
      {assessment?.trainerId && (
        <TrainerLink trainerId={assessment.trainerId} />
      )}
    </Card>
  );
}
