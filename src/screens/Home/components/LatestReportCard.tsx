import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/atoms/Card';
import { IconTile } from '../../../components/atoms/IconTile';
import { ListRow } from '../../../components/molecules/ListRow';
import { FileTextIcon } from '../../../config/icons';
import { getSessionTitle } from '../../../config/labels';
import { useProgress } from '../../../hooks/useStoreState';
import { getHeadlineScore } from '../../../modules/reports/score';
import { formatDateTime, formatScore } from '../../../utils/format';

export function LatestReportCard() {
  const navigation = useNavigation();
  const entry = useProgress(progress => progress.summary.latestMock);
  return (
    entry && (
      <Card testID="latest-report" title="Latest report">
        <ListRow
          leading={<IconTile icon={FileTextIcon} />}
          title={`${getSessionTitle(entry)}: ${formatScore(getHeadlineScore(entry))} marks`}
          subtitle={formatDateTime(entry.endedAt)}
          onPress={() =>
            navigation.navigate('Report', { sessionId: entry.sessionId })
          }
        />
      </Card>
    )
  );
}
