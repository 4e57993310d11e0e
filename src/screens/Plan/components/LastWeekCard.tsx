import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { BulletList } from '../../../components/molecules/BulletList';
import { useToday } from '../../../hooks/useStoreState';
import { usePracticeLog } from '../../../hooks/useStudyPlan';
import {
  getPractisedDates,
  summariseLastWeek,
} from '../../../modules/studyPlan/practiceLog';
import { formatShortDate } from '../../../utils/format';
import { describeLastWeek } from '../wording';

/** Renders nothing until the day after the user's first practice. */
export function LastWeekCard() {
  const log = usePracticeLog();
  const today = useToday();
  if (![...getPractisedDates(log)].some(date => date < today)) {
    return null;
  }
  const week = summariseLastWeek(log, today);
  return (
    <Card testID="last-week" title="Last week" gap="xs">
      <Text variant="caption">{`${formatShortDate(week.firstDate)} to ${formatShortDate(week.lastDate)}`}</Text>
      <BulletList items={describeLastWeek(week)} />
    </Card>
  );
}
