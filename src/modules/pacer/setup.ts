import { SECTION_IDS } from '../../content/sections';
import type { SectionId } from '../../content/types';
import { toTimestamp } from '../../utils/time';
import {
  getTestSectionSize,
  type SectionSize,
} from '../checkpoints/checkpoints';
import type { TimeMultiplier } from '../exam/records';
import type { PacerRun } from './records';
import {
  collectErrors,
  type FieldResult,
  type FormResult,
  parseMinutes,
  parseNumber,
} from './typedInput';

export const CUSTOM_LIMITS = {
  minQuestionCount: 2,
  maxQuestionCount: 250,
  minMinutes: 3,
  maxMinutes: 180,
  minSecondsPerQuestion: 5,
};

export interface CustomLength {
  questionCount: number;
  /** Before extra time. */
  minutes: number;
}

export type PacerSetup = { timeMultiplier: TimeMultiplier } & (
  | { kind: 'section'; sectionId: SectionId }
  | { kind: 'full' }
  | ({ kind: 'custom' } & CustomLength)
);

function parseQuestionCount(text: string): FieldResult<number> {
  const { minQuestionCount, maxQuestionCount } = CUSTOM_LIMITS;
  const value = parseNumber(text, /questions?|qs?/);
  return Number.isInteger(value) &&
    value >= minQuestionCount &&
    value <= maxQuestionCount
    ? { value }
    : {
        error: `Enter a whole number of questions, from ${minQuestionCount} to ${maxQuestionCount}.`,
      };
}

function parseCustomMinutes(
  text: string,
  questionCount = 0,
): FieldResult<number> {
  const { minMinutes, maxMinutes, minSecondsPerQuestion } = CUSTOM_LIMITS;
  const value = parseMinutes(text);
  if (Number.isNaN(value) || value < minMinutes || value > maxMinutes) {
    return { error: `Enter the minutes, from ${minMinutes} to ${maxMinutes}.` };
  }
  return 60 * value < minSecondsPerQuestion * questionCount
    ? {
        error: `That is under ${minSecondsPerQuestion} seconds a question. Check both numbers.`,
      }
    : { value };
}

export function parseCustomLength(
  texts: Record<keyof CustomLength, string>,
): FormResult<CustomLength> {
  const questionCount = parseQuestionCount(texts.questionCount);
  const minutes = parseCustomMinutes(texts.minutes, questionCount.value);
  return questionCount.value && minutes.value
    ? { value: { questionCount: questionCount.value, minutes: minutes.value } }
    : { errors: collectErrors({ questionCount, minutes }) };
}

export function listSetupSizes(setup: PacerSetup): SectionSize[] {
  const { timeMultiplier } = setup;
  switch (setup.kind) {
    case 'section':
      return [getTestSectionSize(setup.sectionId, timeMultiplier)];
    case 'full':
      return SECTION_IDS.map(id => getTestSectionSize(id, timeMultiplier));
    case 'custom':
      return [
        {
          sectionId: null,
          questionCount: setup.questionCount,
          durationSeconds: Math.round(60 * setup.minutes * timeMultiplier),
        },
      ];
  }
}

export function startPacerRun(
  setup: PacerSetup,
  id: string,
  nowMs: number,
): PacerRun {
  return {
    paper: {
      id,
      kind: setup.kind,
      startedAt: toTimestamp(nowMs),
      sections: listSetupSizes(setup).map(size => ({
        ...size,
        usedSeconds: 0,
        positions: [],
        score: null,
        blankCount: null,
      })),
    },
    sectionIndex: 0,
    phase: 'instructions',
    elapsedMs: 0,
    lastTickMs: nowMs,
  };
}
