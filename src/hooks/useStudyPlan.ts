import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../context/StoresContext';
import type { ScheduledPaper } from '../modules/studyPlan/papers';
import type { PlanItem } from '../modules/studyPlan/planItems';
import type { PracticeLog } from '../modules/studyPlan/practiceLog';
import {
  buildStudyPlan,
  listPlannedPapers,
  type StudyPlan,
} from '../modules/studyPlan/studyPlan';
import type { PlanInputs } from '../modules/studyPlan/tasks';
import type { StudyPlanState } from '../store/studyPlanStore';
import { usePacer, useProgress } from './useStoreState';

export function useTodayPlan<Value>(
  selector: (plan: StudyPlanState) => Value,
): Value {
  return useStore(useStores().studyPlan, selector);
}

function usePlanResult<Result>(
  compute: (todayItems: PlanItem[], inputs: PlanInputs) => Result,
): Result {
  const tasks = useTodayPlan(plan => plan.tasks);
  const inputs = useTodayPlan(plan => plan.inputs);
  return useMemo(
    () =>
      compute(
        tasks.map(({ item }) => item),
        inputs,
      ),
    [compute, tasks, inputs],
  );
}

export function useStudyPlan(): StudyPlan {
  return usePlanResult(buildStudyPlan);
}

export function usePlannedPapers(): ScheduledPaper[] {
  return usePlanResult(listPlannedPapers);
}

export function usePracticeLog(): PracticeLog {
  const { studyPlan, trainers } = useStores();
  return {
    practiceDays: useProgress(({ summary }) => summary.practiceDays),
    redoDays: useStore(studyPlan.redoDays),
    trainerDays: useStore(trainers, ({ days }) => days),
    pacerPapers: usePacer(({ papers }) => papers),
  };
}
