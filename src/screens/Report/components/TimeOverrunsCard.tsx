import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/atoms/Card';
import { SectionTile } from '../../../components/atoms/IconTile';
import { Text } from '../../../components/atoms/Text';
import { ListRow } from '../../../components/molecules/ListRow';
import type { Report } from '../../../modules/coaching/report';
import { formatDuration } from '../../../utils/format';

const CREDIT_TEXTS: Record<number, string> = {
  0: 'no marks',
  0.5: 'half marks',
  1: 'full marks',
};

export function TimeOverrunsCard({ report }: { report: Report }) {
  const navigation = useNavigation();
  return (
    <Card testID="time-overruns" title="Biggest time sinks">
      {report.timeOverruns.length === 0 && (
        <Text>No question took longer than its target time.</Text>
      )}
      {report.timeOverruns.map(
        ({ index, sectionId, number, secondsSpent, targetSeconds, credit }) => (
          <ListRow
            key={index}
            leading={<SectionTile sectionId={sectionId} />}
            title={`${sectionId} question ${number}`}
            subtitle={`${formatDuration(secondsSpent)} against a target of ${formatDuration(targetSeconds)}, for ${CREDIT_TEXTS[credit]}`}
            onPress={() =>
              navigation.navigate('QuestionReview', {
                sessionId: report.sessionId,
                startIndex: index,
              })
            }
          />
        ),
      )}
    </Card>
  );
}
