import { getMarkShare } from '../reports/score';
import type { PacerPaper, PacerSection } from './records';
import { listLags } from './results';

/** As many as a chart can label on a small screen. */
const MAX_TREND_LENGTH = 6;

const TREND_MEASURES = ['lag', 'blanks', 'marks'] as const;
export type TrendMeasure = (typeof TREND_MEASURES)[number];

export interface PacerTrend {
  measure: TrendMeasure;
  /** At least two, oldest first. The last is that of the paper in question. */
  values: number[];
}

/** Returns null if the user made no entry for `measure`. */
function measureSection(
  section: PacerSection,
  measure: TrendMeasure,
): number | null {
  switch (measure) {
    case 'lag': {
      const lags = listLags(section).map(lag => lag.questionsBehind);
      return lags.length > 0 ? Math.max(0, ...lags) : null;
    }
    case 'blanks':
      return section.blankCount;
    case 'marks':
      return section.score && Math.round(100 * getMarkShare(section.score));
  }
}

function isSameSize(first: PacerSection, second: PacerSection): boolean {
  return (
    first.sectionId === second.sectionId &&
    first.questionCount === second.questionCount &&
    first.durationSeconds === second.durationSeconds
  );
}

/**
 * Compares `section` with the earlier sittings of the same section, length and time. `papers` are
 * oldest first, and must hold `section` itself.
 */
export function listPacerTrends(
  papers: readonly PacerPaper[],
  section: PacerSection,
): PacerTrend[] {
  const sittings = papers
    .flatMap(paper => paper.sections)
    .filter(sitting => isSameSize(sitting, section));
  const sittingsSoFar = sittings.slice(0, sittings.indexOf(section) + 1);
  return TREND_MEASURES.filter(
    measure => measureSection(section, measure) !== null,
  )
    .map(measure => ({
      measure,
      values: sittingsSoFar
        .flatMap(sitting => measureSection(sitting, measure) ?? [])
        .slice(-MAX_TREND_LENGTH),
    }))
    .filter(({ values }) => values.length > 1);
}
