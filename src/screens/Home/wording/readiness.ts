import { joinSentences } from '../../../config/findingPhrases';
import { BAND_NAMES, getSkillName } from '../../../config/labels';
import { SECTION_IDS } from '../../../content/sections';
import type { PracticeContext } from '../../../modules/planning/practiceContext';
import {
  canReachBand,
  getStaleMeasurement,
} from '../../../modules/planning/readinessOutlook';
import {
  CLOSE_THRESHOLD,
  type RatedBand,
  type Readiness,
  READY_THRESHOLD,
} from '../../../modules/skills/readiness';
import { getDisplayValue } from '../../../modules/skills/skills';
import { formatCount, formatDate, formatList } from '../../../utils/format';

const MOCK_STEP = 'finish a sprint or full mock';

function describeMissing({
  isMockMissing,
  unratedSections,
}: Extract<Readiness, { band: 'notEnoughData' }>): string {
  if (unratedSections.length === 0) {
    return `For a first band, ${MOCK_STEP}.`;
  }
  const [{ missingCount: firstCount }] = unratedSections;
  const isSameInEach =
    unratedSections.filter(({ missingCount }) => missingCount === firstCount)
      .length === SECTION_IDS.length;
  const questions = isSameInEach
    ? `${formatCount(firstCount, 'new question')} in each section`
    : `more new questions: ${formatList(unratedSections.map(({ sectionId, missingCount }) => `${missingCount} in ${sectionId}`))}`;
  return `For a first band, ${isMockMissing ? `${MOCK_STEP} and ` : ''}answer ${questions}.`;
}

export function explainBand(readiness: Readiness): string {
  if (readiness.band === 'notEnoughData') {
    return describeMissing(readiness);
  }
  const name = getSkillName(readiness.limitingSkill.skillKey);
  const value = getDisplayValue(readiness.limitingSkill);
  if (readiness.band === 'ready') {
    return `Every section and your pace are at ${READY_THRESHOLD} or more.`;
  }
  const [nextBand, threshold]: [RatedBand, number] =
    readiness.band === 'close'
      ? ['ready', READY_THRESHOLD]
      : ['close', CLOSE_THRESHOLD];
  if (!readiness.needsOnlyEvidence) {
    return `${name} holds you back: that skill is at ${value}, and ${BAND_NAMES[nextBand]} starts at ${threshold}.`;
  }
  const verdict = `good enough for ${BAND_NAMES[nextBand]}, which starts at ${threshold}`;
  return readiness.trend === 'down'
    ? `More evidence needed: ${name} has dipped, but your recent results as a whole are ${verdict}. Keep answering new questions.`
    : `More evidence needed: your recent ${name} results are ${verdict}. Skills rise in steps, so keep answering new questions.`;
}

export function explainReadiness(
  readiness: Readiness,
  context: PracticeContext,
): string {
  const obstacle = context.access.isPremium
    ? 'Too few new questions are left for that.'
    : 'What is left of your free practice is not enough for that, so it needs Premium.';
  return joinSentences(
    explainBand(readiness),
    !canReachBand(readiness, context) && obstacle,
  );
}

/** Returns null while the band is current. */
export function describeLastMeasurement(
  context: PracticeContext,
): string | null {
  const measurement = getStaleMeasurement(context);
  if (!measurement) {
    return null;
  }
  const reason = {
    idle: 'New questions will bring it up to date.',
    noUnseenQuestion: `You have no new ${context.access.isPremium ? '' : 'free '}questions left to measure it with.`,
  }[measurement.reason];
  return `Last measured on ${formatDate(measurement.measuredAt)}. ${reason}`;
}
