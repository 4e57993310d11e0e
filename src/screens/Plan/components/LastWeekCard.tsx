import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { BulletList } from '../../../components/molecules/BulletList';
import { useToday } from '../../../hooks/useStoreState';
import { usePracticeLog } from '../../../hooks/useStudyPlan';
import { summariseLastWeek } from '../../../modules/studyPlan/practiceLog';
import { formatShortDate } from '../../../utils/format';
import { describeLastWeek } from '../wording';

export function LastWeekCard() {
  const week = summariseLastWeek(usePracticeLog(), useToday());
  return (
    <Card testID="last-week" title="Last week" gap="xs">
      <Text variant="caption">{`${formatShortDate(week.firstDate)} to ${formatShortDate(week.lastDate)}`}</Text>
      <BulletList items={describeLastWeek(week)} />
    </Card>
  );
}
