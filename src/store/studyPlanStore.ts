import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { getRedoCount, setRedoCount } from '../modules/studyPlan/practiceLog';
import {
  createTask,
  listOpenTasks,
  type PlanInputs,
  type Task,
} from '../modules/studyPlan/tasks';
import {
  type TodayList,
  updateTodayList,
} from '../modules/studyPlan/todayList';
import type { Database } from '../services/storage/database';
import { upsertDay } from '../utils/dayLog';
import { type DailyDrillStore, isHistoryBehind } from './dailyDrillStore';
import type { MistakesStore } from './mistakesStore';
import type { PracticeStore } from './practiceStore';
import type { ProgressStore } from './progressStore';
import { createRecordStore } from './recordStore';
import type { TrainerStore } from './trainerStore';

/** More than one, because a change of time zone can bring back an earlier date. */
const RETAINED_LIST_COUNT = 3;

interface StudyPlanSources {
  practice: PracticeStore;
  progress: ProgressStore;
  dailyDrill: DailyDrillStore;
  mistakes: MistakesStore;
  trainers: TrainerStore;
}

export interface StudyPlanState {
  inputs: PlanInputs;
  /** Launch does not wait for the mistakes. Until they load, it is empty if no earlier list is stored. */
  tasks: Task[];
  /** Today's date once it asks for nothing more, and otherwise null. */
  doneDate: string | null;
}

export type StudyPlanStore = ReturnType<typeof createStudyPlanStore>;

/** Holds today's tasks and the days with redos. Create it after its sources, so that they react to a change first. */
export function createStudyPlanStore(
  database: Database,
  { practice, progress, dailyDrill, mistakes, trainers }: StudyPlanSources,
) {
  const savedLists = createRecordStore(database, 'todayLists', []);
  const redoDays = createRecordStore(database, 'redoDays', []);
  let isPlanning = false;
  let needsMistakes = true;
  const store = createStore<StudyPlanState>(() => ({
    inputs: collectInputs(),
    tasks: [],
    doneDate: null,
  }));

  function findStoredRedos(): TodayList['nextRedos'] {
    return needsMistakes ? savedLists.getState().at(-1)?.nextRedos : undefined;
  }

  function collectInputs(): PlanInputs {
    const context = practice.getState();
    const mistakeList = mistakes.getState();
    const { today } = context;
    return {
      context,
      dailyDrill: dailyDrill.getState(),
      mistakeList: mistakeList.isLoaded
        ? mistakeList
        : {
            ...mistakeList,
            today,
            mistakes: findStoredRedos() ?? [],
            redoneTodayCount: getRedoCount(redoDays.getState(), today),
          },
      trainerProgress: trainers.getState(),
    };
  }

  function findTodayList(): TodayList | undefined {
    return savedLists
      .getState()
      .find(({ date }) => date === practice.getState().today);
  }

  function saveTodayList(list: TodayList): void {
    if (!isEqual(list, findTodayList())) {
      savedLists.saveRecord(
        upsertDay(savedLists.getState(), list, RETAINED_LIST_COUNT),
      );
    }
  }

  function saveRedoCount({
    mistakeList: { today, redoneTodayCount },
  }: PlanInputs): void {
    if (redoneTodayCount > getRedoCount(redoDays.getState(), today)) {
      redoDays.saveRecord(
        setRedoCount(redoDays.getState(), today, redoneTodayCount),
      );
    }
  }

  function refreshTasks(): void {
    if (!isPlanning || isHistoryBehind(practice, progress)) {
      return;
    }
    const inputs = collectInputs();
    saveRedoCount(inputs);
    if (mistakes.getState().isLoaded || !needsMistakes) {
      saveTodayList(updateTodayList(findTodayList(), inputs));
    }
    // A list planned from the stored redos is provisional, and is not saved.
    const list =
      findTodayList() ??
      (findStoredRedos() && updateTodayList(undefined, inputs));
    const tasks = list?.items.map(item => createTask(item, inputs)) ?? [];
    const doneDate =
      list && listOpenTasks(tasks).length === 0 ? list.date : null;
    store.setState(previous => ({
      inputs,
      tasks: isEqual(tasks, previous.tasks) ? previous.tasks : tasks,
      doneDate,
    }));
  }

  function markTestDayPlanRead(): void {
    const list = findTodayList();
    if (list) {
      const items = list.items.map(item =>
        item.kind === 'testDayPlan' ? { ...item, isRead: true } : item,
      );
      saveTodayList({ ...list, items });
      refreshTasks();
    }
  }

  async function loadStudyPlan(): Promise<void> {
    await Promise.all([savedLists.loadRecord(), redoDays.loadRecord()]);
  }

  /** Call once this store and its sources are loaded. */
  function startPlanning(): void {
    isPlanning = true;
    refreshTasks();
  }

  /** Call before a reset, so that nothing planned from the old history is written after it. */
  function stopPlanning(): void {
    isPlanning = false;
  }

  function planWithoutMistakes(): void {
    needsMistakes = false;
    refreshTasks();
  }

  for (const source of [practice, mistakes, trainers]) {
    source.subscribe(refreshTasks);
  }
  progress.subscribe(({ activeSessionId }, previous) => {
    if (activeSessionId !== previous.activeSessionId) {
      refreshTasks();
    }
  });
  return {
    ...store,
    redoDays,
    loadStudyPlan,
    startPlanning,
    stopPlanning,
    planWithoutMistakes,
    markTestDayPlanRead,
  };
}
