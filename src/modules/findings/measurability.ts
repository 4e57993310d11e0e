// Whether a session holds what a figure needs in order to mean anything.
import { getRules } from '../exam/sessionKinds';
import type { SessionOutcome } from '../history/sessionOutcome';
import type { Report } from '../reports/report';
import { wasPlayedToEnd } from '../skills/evidence';
import { splitIntoQuarters } from '../skills/metrics';

/** Follows the fatigue skill's conditions, so that a chart never stands beside a skill that ignores it. */
export function hasFatigueChart({ session, results }: SessionOutcome): boolean {
  return (
    getRules(session).measures === 'allSkills' &&
    session.status === 'completed' &&
    wasPlayedToEnd(session, results, splitIntoQuarters(session, results))
  );
}

/** An answer that was worked late is no guess, and nor is a quick one in a paper with full marks. */
export function hasGuesses(report: Report): boolean {
  const { planned, unplanned } = report.guessCounts;
  return planned + unplanned > 0 && report.marks < report.marksAvailable;
}
