import dayjs from 'dayjs';
import {
  BEHAVIOUR_MODES,
  type MockRequest,
} from '../modules/planning/requests';
import { countDaysUntil } from '../modules/schedule/testDate';
import type { Settings } from '../modules/settings/settings';
import { type DrillTarget, isAccuracySkillKey } from '../modules/skills/skills';
import type { PlanItem } from '../modules/studyPlan/planItems';
import { TRAINERS } from '../modules/trainers/trainers';
import {
  attachUnit,
  formatCount,
  formatList,
  formatShortDate,
} from '../utils/format';
import { BEHAVIOUR_DRILLS } from './behaviourDrills';
import { MOCK_NAMES } from './labels';
import { QUESTION_TYPE_NAMES } from './questionTypeNames';

/** From Monday, as calendars in both regions are. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** `format` is a dayjs token, such as "ddd". */
export function formatWeekday(weekday: number, format: string): string {
  return dayjs().day(weekday).format(format);
}

/** Returns "today", "tomorrow" or "on Sat 6 Mar". */
export function describePlanDate(date: string, today: string): string {
  return (
    ['today', 'tomorrow'][countDaysUntil(date, today)] ??
    `on ${formatShortDate(date)}`
  );
}

export function describeTestDate(
  testDate: string | null,
  today: string,
): string {
  if (testDate === null) {
    return 'Set your test date';
  }
  const dayCount = countDaysUntil(testDate, today);
  if (dayCount < 0) {
    return 'Test date has passed';
  }
  return dayCount === 0
    ? 'Your test is today'
    : `${formatCount(dayCount, 'day')} to your test`;
}

export function describePlanSettings({
  minutesPerDay,
  restWeekdays,
}: Settings): string {
  const restNames = WEEKDAYS.filter(weekday =>
    restWeekdays.includes(weekday),
  ).map(weekday => formatWeekday(weekday, 'ddd'));
  const rest =
    restNames.length > 0 ? `rest on ${formatList(restNames)}` : 'no rest day';
  return `Up to ${attachUnit(minutesPerDay, 'min')} a day, ${rest}`;
}

/** A full mock with extra time takes longer than two hours. */
export function describeMockTime({ timeMultiplier }: Settings): string {
  return `${timeMultiplier === 1 ? 'two' : 'three'} free hours`;
}

export function getPaperName(request: MockRequest): string {
  const name = MOCK_NAMES[request.kind];
  return request.kind === 'section' ? `${request.sectionId} ${name}` : name;
}

function getDrillName({ skillKey, sectionId }: DrillTarget): string {
  return isAccuracySkillKey(skillKey)
    ? `${sectionId} drill`
    : `${BEHAVIOUR_DRILLS[BEHAVIOUR_MODES[skillKey]].title} in ${sectionId}`;
}

export function getItemName(item: PlanItem): string {
  switch (item.kind) {
    case 'dailyDrill':
      return item.isReview ? 'Review your wrong answers' : 'Daily drill';
    case 'paper':
      return getPaperName(item.request);
    case 'nextAction':
      return isAccuracySkillKey(item.action.skillKey)
        ? `${item.action.sectionId} drill: ${QUESTION_TYPE_NAMES[item.action.questionType]}`
        : getDrillName(item.action);
    case 'drill':
      return getDrillName(item.target);
    case 'redo':
      return `Redo ${formatCount(item.questionCount, 'mistake')}`;
    case 'trainer':
      return `${TRAINERS[item.trainerId].name} trainer`;
    case 'testDayPlan':
      return 'Read your test-day plan';
  }
}
