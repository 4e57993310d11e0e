import { Fragment } from 'react';
import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { TrainerLink } from '../../../components/organisms/trainers/TrainerLink';
import { sortByUrgency } from '../../../modules/questionTypes/sectionFocus';
import type { TypeAssessment } from '../../../modules/questionTypes/typeAssessment';
import { TypeRow } from './TypeRow';

export function TypesCard({ assessments }: { assessments: TypeAssessment[] }) {
  return (
    <Card testID="question-types" title="Question types">
      {sortByUrgency(assessments).map(assessment => (
        <Fragment key={assessment.questionType}>
          <TypeRow assessment={assessment} />
          {assessment.trainerId && (
            <TrainerLink trainerId={assessment.trainerId} />
          )}
        </Fragment>
      ))}
      <Text variant="caption">
        From new questions that you worked on, so guesses are left out. Recent
        sessions count for more.
      </Text>
    </Card>
  );
}
