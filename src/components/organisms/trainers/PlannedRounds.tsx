import { CalendarIcon, CircleCheckIcon } from '../../../config/icons';
import { useTodayPlan } from '../../../hooks/useStudyPlan';
import { getItemId } from '../../../modules/studyPlan/planItems';
import type { TrainerId } from '../../../modules/trainers/trainers';
import { formatCount } from '../../../utils/format';
import { Banner } from '../../molecules/Banner';

/** Renders nothing unless the trainer is one of today's tasks. */
export function PlannedRounds({ trainerId }: { trainerId: TrainerId }) {
  const task = useTodayPlan(plan => plan.tasks).find(
    ({ item }) => getItemId(item) === trainerId,
  );
  if (task?.item.kind !== 'trainer') {
    return null;
  }
  const rounds = formatCount(task.item.roundCount, 'round');
  const progress =
    task.doneCount > 0 ? `${task.doneCount} of ${rounds} done` : rounds;
  return task.isDone ? (
    <Banner
      icon={CircleCheckIcon}
      message={`You have done today’s ${rounds}.`}
    />
  ) : (
    <Banner icon={CalendarIcon} message={`In today’s plan: ${progress}.`} />
  );
}
