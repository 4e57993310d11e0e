import { Card } from '../../../components/atoms/Card';
import { sortByUrgency } from '../../../modules/questionTypes/sectionFocus';
import type { TypeAssessment } from '../../../modules/questionTypes/typeAssessment';
import { TypeRow } from './TypeRow';

export function TypesCard({ assessments }: { assessments: TypeAssessment[] }) {
  return (
    <Card testID="question-types" title="Question types">
      {sortByUrgency(assessments).map(assessment => (
        <TypeRow key={assessment.questionType} assessment={assessment} />
      ))}
    </Card>
  );
}
