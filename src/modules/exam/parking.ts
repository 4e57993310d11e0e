import { groupBy, maxBy } from 'es-toolkit';
import type { Response } from './records';

/** The share of a section that can count as parked. */
const PARKING_ALLOWANCE = 1 / 4;

export function getParkingLimit(questionCount: number): number {
  return Math.ceil(questionCount * PARKING_ALLOWANCE);
}

function isParkable(response: Response): boolean {
  return response.wasDeferredBeforeAnswer && response.answer !== null;
}

/**
 * Returns the parked questions of one section: those flagged or skipped, and answered in the end.
 * At most the first quarter of the section counts, or one whole passage or data set if that is more.
 */
export function findParkedResponses(
  sectionResponses: readonly Response[],
): Response[] {
  const allowed = sectionResponses
    .filter(isParkable)
    .slice(0, getParkingLimit(sectionResponses.length));
  const wholeSets = Object.values(
    groupBy(sectionResponses, response => response.stimulusId),
  ).filter(set => set.every(isParkable));
  return maxBy([allowed, ...wholeSets], responses => responses.length);
}
