import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/atoms/Card';
import { SectionTile } from '../../../components/atoms/IconTile';
import { Text } from '../../../components/atoms/Text';
import { ListRow } from '../../../components/molecules/ListRow';
import type { GradedResponse } from '../../../modules/exam/grading';
import { listTimeSinks } from '../../../modules/reports/timeSinks';
import { formatDuration } from '../../../utils/format';

const CREDIT_TEXTS: Record<number, string> = {
  0: 'no marks',
  0.5: 'half marks',
  1: 'full marks',
};

export function TimeOverrunsCard({ results }: { results: GradedResponse[] }) {
  const timeSinks = listTimeSinks(results).slice(0, 3);
  const navigation = useNavigation();
  return (
    <Card testID="time-overruns" title="Biggest time sinks">
      {timeSinks.length === 0 && (
        <Text>No question took much longer than its target time.</Text>
      )}
      {timeSinks.map(
        ({ response, sectionId, number, targetSeconds, credit }) => (
          <ListRow
            key={response.orderInSession}
            leading={<SectionTile sectionId={sectionId} />}
            title={`${sectionId} question ${number}`}
            subtitle={`${formatDuration(response.secondsSpent)} against a target of ${formatDuration(targetSeconds)}, for ${CREDIT_TEXTS[credit]}`}
            onPress={() =>
              navigation.navigate('QuestionReview', {
                sessionId: response.sessionId,
                startIndex: response.orderInSession,
              })
            }
          />
        ),
      )}
    </Card>
  );
}
