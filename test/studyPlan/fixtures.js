import { range } from 'es-toolkit';
import { getQuestionIds } from '../../src/modules/exam/selectors';
import { chooseDailyDrill } from '../../src/modules/planning/dailyDrill';
import { buildStudyPlan } from '../../src/modules/studyPlan/studyPlan';
import { updateTodayList } from '../../src/modules/studyPlan/todayList';
import { INITIAL_TRAINER_PROGRESS } from '../../src/modules/trainers/progress';
import { addDays } from '../../src/utils/time';
import { createGeneratorFactory } from '../simulation/random';
import { createPracticeBank } from '../simulation/syntheticBank';
import {
  createPracticeContext,
  createSkills,
} from '../support/sessionFixtures';

export const MONDAY = '2027-03-01';
export const { catalogue: SYNTHETIC_CATALOGUE } = createPracticeBank(
  createGeneratorFactory(1)(),
);

/** Lists the questions of the packs and papers whose id matches `pattern`. */
export function listIds(pattern) {
  const { packs, mocks } = SYNTHETIC_CATALOGUE;
  return [
    ...packs
      .filter(({ id }) => pattern.test(id))
      .flatMap(pack => pack.questionIds),
    ...mocks.filter(({ id }) => pattern.test(id)).flatMap(getQuestionIds),
  ];
}

/**
 * By default the user is premium, has sat a mock, and has every skill rated at 60. Any other field
 * goes to `createPracticeContext`.
 */
export function createPlanInputs({
  today = MONDAY,
  daysToTest = null,
  dueCount = 0,
  trainerProgress = INITIAL_TRAINER_PROGRESS,
  settings,
  summary,
  skills,
  ...contextInputs
} = {}) {
  const context = createPracticeContext({
    catalogue: SYNTHETIC_CATALOGUE,
    today,
    settings: {
      testDate: daysToTest === null ? null : addDays(today, daysToTest),
      ...settings,
    },
    summary: { hasReadinessMock: true, completedSessionCount: 1, ...summary },
    skills: createSkills(skills, { value: 60, evidenceCount: 40 }),
    ...contextInputs,
  });
  const mistakes = range(dueCount).map(index => ({
    questionId: `mistake-${index}`,
    dueDate: today,
    rightCount: 0,
  }));
  return {
    context,
    dailyDrill: chooseDailyDrill(context),
    mistakeList: { today, mistakes, redoneTodayCount: 0 },
    trainerProgress,
  };
}

export function createPlan(options) {
  const inputs = createPlanInputs(options);
  const list = updateTodayList(undefined, inputs);
  return { inputs, list, ...buildStudyPlan(list.items, inputs) };
}
