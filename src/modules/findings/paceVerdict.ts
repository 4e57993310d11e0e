import { sortBy } from 'es-toolkit';
import type { SectionId } from '../../content/types';
import { FINAL_WINDOW_FRACTION } from '../exam/timing';
import { findWorstPoint, type SectionPacing } from '../reports/pacing';

/** A smaller gap to the ideal line is neither labelled nor mentioned. */
export const NOTICEABLE_GAP_SECONDS = 15;
/** A section reads as behind once its widest gap reaches both of these. */
const BEHIND_SECONDS = 30;
const BEHIND_FRACTION = 0.05;
/** The share of a section's time that is left when it reads as finished early. */
const EARLY_FINISH_FRACTION = 0.3;

/** In order of priority, from the worst. */
const PACE_KINDS = [
  'ranOutOfTime',
  'expiredWhileAway',
  'endedWithBlanks',
  'behind',
  'finishedEarly',
  'onPace',
  'unfinished',
] as const;

/** What a section's pacing curve shows. It uses nothing else, so a free user may see all of it. */
export interface PaceVerdict {
  kind: (typeof PACE_KINDS)[number];
  sectionId: SectionId;
  questionCount: number;
  /** Includes the unreached questions. */
  blankCount: number;
  unreachedCount: number;
  secondsLeft: number;
  /** True if the user ended the section before its final 10%. */
  hadTimeLeft: boolean;
  /** The reached question furthest behind the ideal line. Null if none is behind it. */
  lag: { number: number; seconds: number } | null;
}

function getPaceKind(
  { ending, ranOutOfTime, durationSeconds }: SectionPacing,
  { blankCount, secondsLeft, lag }: Omit<PaceVerdict, 'kind'>,
): PaceVerdict['kind'] {
  if (ending === 'unfinished') {
    return 'unfinished';
  }
  if (ranOutOfTime) {
    return ending === 'expiredWhileAway' ? ending : 'ranOutOfTime';
  }
  if (blankCount > 0) {
    return 'endedWithBlanks';
  }
  if (
    lag &&
    lag.seconds >= Math.max(BEHIND_SECONDS, BEHIND_FRACTION * durationSeconds)
  ) {
    return 'behind';
  }
  return secondsLeft >= EARLY_FINISH_FRACTION * durationSeconds
    ? 'finishedEarly'
    : 'onPace';
}

export function getPaceVerdict(pacing: SectionPacing): PaceVerdict {
  const statuses = pacing.pacePoints.map(point => point.status);
  const worstPoint = findWorstPoint(pacing);
  const secondsLeft = Math.max(0, pacing.durationSeconds - pacing.usedSeconds);
  const figures = {
    sectionId: pacing.sectionId,
    questionCount: statuses.length,
    blankCount: statuses.filter(status => status !== 'answered').length,
    unreachedCount: statuses.filter(status => status === 'unreached').length,
    secondsLeft,
    hadTimeLeft:
      pacing.ending !== 'unfinished' &&
      secondsLeft > FINAL_WINDOW_FRACTION * pacing.durationSeconds,
    lag:
      worstPoint && worstPoint.secondsBehind >= 1
        ? { number: worstPoint.number, seconds: worstPoint.secondsBehind }
        : null,
  };
  return { kind: getPaceKind(pacing, figures), ...figures };
}

/**
 * Returns the section whose pacing went worst. Among those of the worst kind,
 * `preferredSectionId` wins, then the largest share of blanks, then the widest gap.
 */
export function findWorstPace(
  verdicts: readonly PaceVerdict[],
  preferredSectionId: SectionId | null = null,
): PaceVerdict {
  return sortBy(verdicts, [
    verdict => PACE_KINDS.indexOf(verdict.kind),
    verdict => (verdict.sectionId === preferredSectionId ? 0 : 1),
    verdict => -verdict.blankCount / verdict.questionCount,
    verdict => -(verdict.lag?.seconds ?? 0),
  ])[0];
}

export function listSectionIdsOfKind(
  verdicts: readonly PaceVerdict[],
  kind: PaceVerdict['kind'],
): SectionId[] {
  return verdicts
    .filter(verdict => verdict.kind === kind)
    .map(verdict => verdict.sectionId);
}
