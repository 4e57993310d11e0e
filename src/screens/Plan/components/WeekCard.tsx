import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { useToday } from '../../../hooks/useStoreState';
import { useTodayPlan } from '../../../hooks/useStudyPlan';
import { findItem, sumMinutes } from '../../../modules/studyPlan/planItems';
import type { PlannedDay } from '../../../modules/studyPlan/studyPlan';
import { describeDay, describeTodayProgress } from '../wording';
import { DatedRow } from './DatedRow';

export function WeekCard({ week }: { week: readonly PlannedDay[] }) {
  const tasks = useTodayPlan(plan => plan.tasks);
  const today = useToday();
  const progress = describeTodayProgress(tasks);
  return (
    <Card title="This week" gap="sm">
      {week.map(day => {
        const minutes = sumMinutes(day.items);
        const isKeyDay = day.kind === 'test' || findItem(day.items, 'paper');
        return (
          <DatedRow
            key={day.date}
            testID="planned-day"
            date={day.date}
            minutes={minutes}
          >
            <Text variant={isKeyDay ? 'label' : 'body'}>
              {describeDay(day)}
            </Text>
            {day.date === today && progress !== null && (
              <Text variant="captionBold" color="good">
                {progress}
              </Text>
            )}
          </DatedRow>
        );
      })}
      {week.length > 1 && (
        <Text variant="caption">
          Later days adapt to your results. A missed day never piles up.
        </Text>
      )}
    </Card>
  );
}
