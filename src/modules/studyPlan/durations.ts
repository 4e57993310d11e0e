import { meanBy, sumBy } from 'es-toolkit';
import {
  getMeanTargetSeconds,
  getSection,
  SECTIONS,
} from '../../content/sections';
import type { MockTemplate } from '../../content/types';
import { SESSION_RULES } from '../exam/sessionKinds';
import { DRILL_QUESTION_COUNT, getDrillSeconds } from '../planning/drillPlan';
import type { PracticeContext } from '../planning/practiceContext';
import type { DrillRequest } from '../planning/requests';
import type { Settings } from '../settings/settings';

/** An allowance for an untimed answer and its explanation. */
const REDO_SECONDS = 60;

export function toWholeMinutes(seconds: number): number {
  return Math.ceil(seconds / 60);
}

/** Includes the timed instructions, which extra time does not scale. */
export function getPaperMinutes(
  { kind, sections }: MockTemplate,
  { timeMultiplier }: Settings,
): number {
  const { hasInstructions } = SESSION_RULES[kind];
  return toWholeMinutes(
    sumBy(
      sections,
      ({ sectionId, minutes }) =>
        minutes * 60 * timeMultiplier +
        (hasInstructions ? getSection(sectionId).instructionSeconds : 0),
    ),
  );
}

export function getDrillMinutes(
  request: DrillRequest,
  context: PracticeContext,
): number {
  return toWholeMinutes(getDrillSeconds(request, context));
}

/** For a later day's drill, whose section is not yet known. */
export function getTypicalDrillMinutes({ timeMultiplier }: Settings): number {
  return toWholeMinutes(
    DRILL_QUESTION_COUNT *
      meanBy(SECTIONS, getMeanTargetSeconds) *
      timeMultiplier,
  );
}

export function getRedoSeconds({ timeMultiplier }: Settings): number {
  return REDO_SECONDS * timeMultiplier;
}
