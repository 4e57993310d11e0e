import { compact } from 'es-toolkit';
import type { Sentences } from '../../config/findingPhrases';
import { getSkillName } from '../../config/labels';
import {
  describeMockTime,
  describePlanDate,
  describeTestDate,
  getItemName,
} from '../../config/planPhrases';
import type { PracticeContext } from '../../modules/planning/practiceContext';
import { countDaysUntil } from '../../modules/schedule/testDate';
import { getComingTestDate } from '../../modules/studyPlan/days';
import { getDrillQuota } from '../../modules/studyPlan/drillQuota';
import {
  filterByKind,
  isMostlyUnseen,
  isUnseen,
  type Paper,
  type ScheduledPaper,
} from '../../modules/studyPlan/papers';
import { isRequired, sumMinutes } from '../../modules/studyPlan/planItems';
import type {
  SkillMove,
  WeekSummary,
} from '../../modules/studyPlan/practiceLog';
import type { PlannedDay } from '../../modules/studyPlan/studyPlan';
import { listOpenTasks, type Task } from '../../modules/studyPlan/tasks';
import { attachUnit, formatCount, formatList } from '../../utils/format';

function describeApproach(
  testDate: string,
  papers: readonly ScheduledPaper[],
  context: PracticeContext,
): string {
  const { today } = context;
  const dayCount = countDaysUntil(testDate, today);
  const lastMock = filterByKind(papers, 'full').at(-1);
  if (dayCount <= 1) {
    return dayCount === 0
      ? 'There is nothing left to do. Good luck.'
      : 'Keep today light, and get an early night.';
  }
  if (getDrillQuota(today, context).intervalDays > 1) {
    return 'Your plan is saving papers and new questions for the final weeks.';
  }
  return lastMock
    ? `Your last full mock is ${describePlanDate(lastMock.date, today)}, ${formatCount(countDaysUntil(testDate, lastMock.date), 'day')} before the test.`
    : 'Short, regular practice, and an easy last day.';
}

export function describePlan(
  papers: readonly ScheduledPaper[],
  context: PracticeContext,
): Sentences {
  const testDate = getComingTestDate(context);
  if (testDate) {
    return [
      describeTestDate(testDate, context.today),
      describeApproach(testDate, papers, context),
    ];
  }
  return [
    'A week at a time',
    context.settings.testDate
      ? 'Your test date has passed. Set a new one to plan up to it.'
      : 'Set your test date, and the plan will run up to it.',
  ];
}

export function describeDay({ kind, items }: PlannedDay): string {
  const names = items.filter(isRequired).map(getItemName).join('\n');
  return {
    rest: 'Rest day',
    test: 'Your test',
    light: `Light day:\n${names}`,
    study: names,
  }[kind];
}

/** Returns null until a required task of today's is done. */
export function describeTodayProgress(tasks: readonly Task[]): string | null {
  if (!tasks.some(({ item, isDone }) => isDone && isRequired(item))) {
    return null;
  }
  const minutes = sumMinutes(listOpenTasks(tasks).map(({ item }) => item));
  return minutes === 0 ? 'Done' : `${attachUnit(minutes, 'min')} to go`;
}

/** Says why an unseen paper has no date. Returns null if each has one. */
export function explainUnplannedPapers(
  allPapers: readonly Paper[],
  plannedPapers: readonly ScheduledPaper[],
  context: PracticeContext,
): string | null {
  const { access, settings, today } = context;
  const testDate = getComingTestDate(context);
  const unplannedCount = allPapers.filter(
    paper =>
      isUnseen(paper) && !plannedPapers.some(({ id }) => id === paper.id),
  ).length;
  if (!access.isPremium) {
    return 'One sprint is free. With Premium, your plan spreads the other papers up to your test.';
  }
  if (unplannedCount === 0) {
    return allPapers.some(isMostlyUnseen)
      ? null
      : 'You have seen every paper. A repeat still trains your timing, but moves no skill.';
  }
  if (settings.mockWeekdays.length === 0) {
    return `Full mocks need a day with ${describeMockTime(settings)}. Choose one in Adjust plan.`;
  }
  if (testDate === null) {
    return 'Without a test date, papers come about once a week, and your last unseen full mock is kept back.';
  }
  return countDaysUntil(testDate, today) <= 1
    ? 'It is too close to your test for another paper.'
    : `${formatCount(unplannedCount, 'unseen paper has', 'unseen papers have')} no day. Each needs time to sit it, and a day between papers to learn from it.`;
}

function describeWork(week: WeekSummary): string {
  const sessions = compact([
    week.drillCount > 0 && formatCount(week.drillCount, 'drill'),
    week.paperCount > 0 && formatCount(week.paperCount, 'paper'),
  ]);
  const clauses = compact([
    week.redoCount > 0 && `redid ${formatCount(week.redoCount, 'mistake')}`,
    week.trainerDayCount > 0 &&
      `played speed trainers on ${formatCount(week.trainerDayCount, 'day')}`,
    week.pacerCount > 0 &&
      `sat ${formatCount(week.pacerCount, 'paper')} with the pacer`,
    sessions.length > 0 &&
      `answered ${formatCount(week.answeredCount, 'question')} in ${formatList(sessions)}`,
  ]);
  return `You ${formatList(clauses)}.`;
}

function describeMove({ skillKey, before, after }: SkillMove): string {
  return `${getSkillName(skillKey)} ${after > before ? 'rose' : 'fell'} most, from ${before} to ${after}`;
}

function describeSkills({
  largestRise,
  largestFall,
  newlyRatedKeys,
  ratedCount,
}: WeekSummary): string {
  const moves = compact([largestRise, largestFall]).map(describeMove);
  if (moves.length > 0) {
    return `${moves.join(', and ')}.`;
  }
  if (newlyRatedKeys.length > 0) {
    return `You earned a first rating in ${formatCount(newlyRatedKeys.length, 'skill')}.`;
  }
  return ratedCount > 0
    ? 'Your skills ended the week where they began it.'
    : 'No skill had enough answers to be rated yet.';
}

export function describeLastWeek(week: WeekSummary): string[] {
  return week.dayCount === 0
    ? [
        'No practice is recorded for these seven days.',
        'There is nothing to catch up.',
        'Your plan starts from today.',
      ]
    : [
        `You practised on ${week.dayCount === 7 ? 'all' : `${week.dayCount} of the`} 7 days.`,
        describeWork(week),
        describeSkills(week),
      ];
}
