import { BEHAVIOUR_DRILLS } from '../../config/behaviourDrills';
import { getSkillName } from '../../config/labels';
import { getSection } from '../../content/sections';
import type { DailyDrill } from '../../modules/planning/dailyDrill';
import type { DrillRequest } from '../../modules/planning/requests';
import { countDaysUntil } from '../../modules/schedule/testDate';
import {
  CLOSE_THRESHOLD,
  type Readiness,
  READY_THRESHOLD,
} from '../../modules/skills/readiness';
import { getDisplayValue } from '../../modules/skills/skills';
import { formatCount, formatList } from '../../utils/format';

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

export function explainReadiness(readiness: Readiness): string {
  if (readiness.band === 'notEnoughData') {
    const sections = readiness.unratedSections.map(
      ({ sectionId, missingCount }) => `${missingCount} in ${sectionId}`,
    );
    if (sections.length === 0) {
      return 'For a first band, finish a mock.';
    }
    return `For a first band, ${readiness.isMockMissing ? 'finish a mock and ' : ''}answer more new questions: ${formatList(sections)}.`;
  }
  const name = getSkillName(readiness.limitingSkill.skillKey);
  const value = getDisplayValue(readiness.limitingSkill);
  if (readiness.band === 'ready') {
    return `Every section and your pace are at ${READY_THRESHOLD} or more. ${name} is lowest, at ${value}.`;
  }
  const nextBand =
    readiness.band === 'close'
      ? `Ready starts at ${READY_THRESHOLD}`
      : `Close starts at ${CLOSE_THRESHOLD}`;
  return `${name} holds you back: that skill is at ${value}, and ${nextBand}.`;
}

export function describeDailyDrill(
  { pick }: DailyDrill,
  request: DrillRequest | null,
) {
  if (pick === null || request === null) {
    return {
      title: request
        ? BEHAVIOUR_DRILLS.guess.title
        : 'Review your wrong answers',
      reason: 'You have seen every question in your packs.',
    };
  }
  const { target, reason } = pick;
  const sectionName = getSection(target.sectionId).name;
  return {
    title: !('sectionId' in request)
      ? sectionName
      : `${BEHAVIOUR_DRILLS[request.mode].title}: ${sectionName}`,
    reason: {
      unrated: 'Picked because this section had too few answers to be rated.',
      lowest: `Picked because ${getSkillName(target.skillKey)} was your lowest skill at the start of today.`,
    }[reason],
  };
}
