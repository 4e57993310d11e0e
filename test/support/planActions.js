import { playRound } from '../../dev/scenarios/playRound';
import { getKey } from '../../src/modules/exam/marking';
import { buildStudyPlan } from '../../src/modules/studyPlan/studyPlan';
import { listOpenTasks } from '../../src/modules/studyPlan/tasks';
import { completeSession } from './appActions';
import { suspendApp } from './testApp';

export const getTasks = app => app.studyPlan.getState().tasks;
export const getItems = app => getTasks(app).map(({ item }) => item);
export const findTask = (app, kind) =>
  getTasks(app).find(({ item }) => item.kind === kind);
export const getStudyPlan = app =>
  buildStudyPlan(getItems(app), app.studyPlan.getState().inputs);

/** Suspends the app until 09:00 local time, `dayCount` days later. */
export function advanceDays(app, dayCount = 1) {
  const now = new Date(app.services.clock.getEpochMs());
  const morning = new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() + dayCount,
    9,
  );
  return suspendApp(app, (morning - now) / 1000);
}

/** Answers the first `questionCount` due questions correctly. */
export async function redoMistakes({ mistakes }, questionCount) {
  const queue = await mistakes.loadRedoQueue();
  for (const item of queue.slice(0, questionCount)) {
    mistakes.recordRedo(item, getKey(item.question));
  }
}

export async function playRounds(app, trainerId, roundCount) {
  if (trainerId === 'scanning') {
    await app.round.loadPassages();
  }
  for (let index = 0; index < roundCount; index++) {
    playRound(app, trainerId, {
      accuracy: 1,
      timeFactor: 3,
      getRandom: () => 0,
      spendSeconds: app.services.clock.skipSeconds,
    });
  }
}

/** Does what Home's button for the task leads to. `candidate` holds the options of `completeSession`. */
export async function completeTask(app, { item, request }, candidate) {
  if (request) {
    await completeSession(app, request, candidate);
  } else if (item.kind === 'trainer') {
    await playRounds(app, item.trainerId, item.roundCount);
  } else if (item.kind === 'testDayPlan') {
    app.studyPlan.markTestDayPlanRead();
  } else {
    await redoMistakes(app, item.questionCount);
  }
}

/** Completes the first open task until none is left. Throws if completing one does not close it. */
export async function completeDay(app, candidate) {
  const countDone = () => getTasks(app).filter(({ isDone }) => isDone).length;
  while (listOpenTasks(getTasks(app)).length > 0) {
    const [task] = listOpenTasks(getTasks(app));
    const previousCount = countDone();
    await completeTask(app, task, candidate);
    if (countDone() <= previousCount) {
      throw new Error(
        `Task ${JSON.stringify(task.item)} is still open after completeTask`,
      );
    }
  }
}
