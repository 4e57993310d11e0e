// Usage: npm run plan:speed
// Times a whole plan: today's list, the week and the papers ahead. It runs without a JIT, as Hermes does.
import { median, range, round } from 'es-toolkit';
import { CATALOGUE } from '../../src/content';
import { getQuestionIds } from '../../src/modules/exam/selectors';
import { EMPTY_SUMMARY } from '../../src/modules/history/progressSummary';
import { EMPTY_QUESTION_LOG } from '../../src/modules/history/questionLog';
import type { Mistake } from '../../src/modules/mistakes/mistake';
import { chooseDailyDrill } from '../../src/modules/planning/dailyDrill';
import { buildPracticeContext } from '../../src/modules/planning/practiceContext';
import { DEFAULT_SETTINGS } from '../../src/modules/settings/settings';
import { applyEvidence, SKILL_KEYS } from '../../src/modules/skills/skills';
import { buildStudyPlan } from '../../src/modules/studyPlan/studyPlan';
import type { PlanInputs } from '../../src/modules/studyPlan/tasks';
import { updateTodayList } from '../../src/modules/studyPlan/todayList';
import { INITIAL_TRAINER_PROGRESS } from '../../src/modules/trainers/progress';
import { addDays, toTimestamp } from '../../src/utils/time';

const TODAY = '2027-03-01';
const NOW_MS = Date.parse(TODAY);
const RUN_COUNT = 20;
const PACK_IDS = CATALOGUE.packs.flatMap(pack => pack.questionIds);
const SEEN_IDS = {
  nothing: [],
  'half of the packs': PACK_IDS.filter((_, index) => index % 2 === 0),
  'the whole bank': [...PACK_IDS, ...CATALOGUE.mocks.flatMap(getQuestionIds)],
};

/** Every seen question is a due mistake, so the whole bank gives the largest inputs that any history can. */
function createInputs(
  seenIds: readonly string[],
  daysToTest: number,
): PlanInputs {
  const evidence = SKILL_KEYS.map(skillKey => ({
    skillKey,
    rawValue: 60,
    count: seenIds.length,
  }));
  const context = buildPracticeContext({
    catalogue: CATALOGUE,
    today: TODAY,
    settings: { ...DEFAULT_SETTINGS, testDate: addDays(TODAY, daysToTest) },
    isPremium: true,
    summary: {
      ...EMPTY_SUMMARY,
      skills: applyEvidence(
        EMPTY_SUMMARY.skills,
        evidence,
        toTimestamp(NOW_MS),
      ),
    },
    seenLog: new Map(seenIds.map(id => [id, NOW_MS])),
    questionLog: EMPTY_QUESTION_LOG,
    activeRecord: null,
  });
  const mistakes = seenIds.map((questionId): Mistake => ({
    questionId,
    questionType: 'detail',
    dueDate: TODAY,
    rightCount: 0,
    isSaved: false,
    wasRedone: false,
    reason: null,
    lastEventMs: NOW_MS,
  }));
  return {
    context,
    dailyDrill: chooseDailyDrill(context),
    mistakeList: {
      today: TODAY,
      mistakes,
      redoneTodayCount: 0,
    },
    trainerProgress: INITIAL_TRAINER_PROGRESS,
  };
}

function measurePlanMs(inputs: PlanInputs): number {
  const startMs = performance.now();
  buildStudyPlan(updateTodayList(undefined, inputs).items, inputs);
  return performance.now() - startMs;
}

console.table(
  Object.entries(SEEN_IDS).flatMap(([seen, seenIds]) =>
    [14, 42, 300].map(daysToTest => {
      const inputs = createInputs(seenIds, daysToTest);
      const durationsMs = range(RUN_COUNT).map(() => measurePlanMs(inputs));
      return {
        seen,
        daysToTest,
        medianMs: round(median(durationsMs), 1),
        maxMs: round(Math.max(...durationsMs), 1),
      };
    }),
  ),
);
