import { getSection } from '../../content/sections';
import type { NextAction } from '../../modules/reports/nextAction';
import {
  canReadAsAhead,
  findWorstPoint,
  type SectionPacing,
} from '../../modules/reports/pacing';
import { formatDuration, formatMarkCount } from '../../utils/format';

export function describePacing(pacing: SectionPacing): string {
  const worstPoint = findWorstPoint(pacing);
  if (pacing.ranOutOfTime) {
    return `${getSection(pacing.sectionId).name} ran out of time.`;
  }
  if (worstPoint && worstPoint.secondsBehind >= 1) {
    return `You were furthest behind at ${pacing.sectionId} question ${worstPoint.number}, by ${formatDuration(worstPoint.secondsBehind)}.`;
  }
  return canReadAsAhead(pacing)
    ? 'You never fell behind the ideal line.'
    : 'You stopped before finishing this section.';
}

export function describeNextAction(action: NextAction | null): string {
  if (action === null) {
    return 'You lost no marks. Keep your rhythm with today’s drill.';
  }
  const loss = `${formatMarkCount(action.sectionMarksLost)} in ${getSection(action.sectionId).name}`;
  return {
    time: `Blanks and last-minute answers cost you ${loss}. Practise parking slow questions so that you reach the quick ones.`,
    rushing: `Rushing cost you ${loss}. Practise giving each question the time that it needs.`,
    accuracy: `You lost ${loss} without rushing or running out of time. Work on the method, not the speed.`,
    parked: `You lost ${loss} on questions that you parked. A faster method would let you return to them.`,
  }[action.cause];
}
