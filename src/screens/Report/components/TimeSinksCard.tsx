import { Card } from '../../../components/atoms/Card';
import { SectionTile } from '../../../components/atoms/IconTile';
import { ListRow } from '../../../components/molecules/ListRow';
import { describeEarnings } from '../../../config/findingPhrases';
import { useOpenQuestion } from '../../../hooks/useOpenQuestion';
import type { GradedResponse } from '../../../modules/exam/grading';
import { listReportedTimeSinks } from '../../../modules/findings/timeFindings';
import type { Finding } from '../../../modules/findings/types';
import { formatDuration } from '../../../utils/format';

export function TimeSinksCard({
  results,
  finding,
}: {
  results: GradedResponse[];
  finding: Finding;
}) {
  const openQuestion = useOpenQuestion();
  const sinks = listReportedTimeSinks(results, finding);
  return (
    sinks.length > 0 && (
      <Card testID="time-sinks" title="Time sinks">
        {sinks.map(sink => (
          <ListRow
            key={sink.response.orderInSession}
            leading={<SectionTile sectionId={sink.sectionId} />}
            title={`${sink.sectionId} question ${sink.number}`}
            subtitle={`Took ${formatDuration(sink.response.secondsSpent)} and ${describeEarnings(sink.marks)}. The target was ${formatDuration(sink.targetSeconds)}.`}
            onPress={() => openQuestion(sink)}
          />
        ))}
      </Card>
    )
  );
}
