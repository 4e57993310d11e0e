import { chunk } from 'es-toolkit';
import type { Outcome } from '../../../modules/exam/grading';
import { type ColorRole, sizes } from '../../../theme';

/** Up to this many bars are shown on one page. */
const MAX_UNPAGED_COUNT = 12;
const MIN_PAGE_SIZE = 10;
/** The axis ends at this multiple of the longest target, so that one outlier cannot flatten the other bars. */
const MAX_AXIS_RATIO = 4;

/** The data of one bar. */
export interface QuestionTime {
  /** The question's number, which is unique among the bars. */
  number: number;
  title: string;
  seconds: number;
  targetSeconds: number;
  outcome: Outcome;
  isParked?: boolean;
  /** True for an answer given after a drill's total target time. */
  isLate?: boolean;
  /** Leave it out for a question that must not open. */
  onPress?(): void;
}

/** Splits `bars` into pages, few enough that each page's tab is a full touch target within `width`. */
export function splitIntoPages(
  bars: readonly QuestionTime[],
  width: number,
): QuestionTime[][] {
  const maxPageCount = Math.floor(width / sizes.touchTarget);
  return bars.length <= MAX_UNPAGED_COUNT
    ? [[...bars]]
    : chunk(
        bars,
        Math.max(MIN_PAGE_SIZE, Math.ceil(bars.length / maxPageCount)),
      );
}

export function getAxisSeconds(bars: readonly QuestionTime[]): number {
  const maxTargetSeconds = Math.max(...bars.map(bar => bar.targetSeconds));
  return Math.min(
    MAX_AXIS_RATIO * maxTargetSeconds,
    Math.max(1.1 * maxTargetSeconds, ...bars.map(bar => bar.seconds)),
  );
}

export function getBarColor({ isParked, outcome }: QuestionTime): ColorRole {
  return isParked ? 'parked' : outcome;
}
