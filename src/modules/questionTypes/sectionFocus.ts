import { sortBy, uniq } from 'es-toolkit';
import type { TypeAssessment, TypeVerdict } from './typeAssessment';

/** From the most urgent. */
export const FAULT_VERDICTS: TypeVerdict[] = ['weakAndSlow', 'weak', 'slow'];
/** With this many slow types, and none on target, the fault is the user's pace and no one type's. */
const MIN_SLOW_THROUGHOUT_COUNT = 3;

/** What to work on in one section. */
export type SectionFocus =
  | { kind: 'noAnswers' | 'tooEarly' | 'noFault' | 'slowThroughout' }
  | { kind: 'type' | 'improvedType'; assessment: TypeAssessment };

/** Lists the weak or slow types, from the most urgent. */
function listFaultyTypes(
  assessments: readonly TypeAssessment[],
): TypeAssessment[] {
  return sortBy(
    assessments.filter(({ verdict }) => FAULT_VERDICTS.includes(verdict)),
    [
      ({ verdict }) => FAULT_VERDICTS.indexOf(verdict),
      ({ figures }) => figures!.accuracy / figures!.timeRatio,
    ],
  );
}

/** Puts the weak or slow types first, then those that a drill has just changed. */
export function sortByUrgency(
  assessments: readonly TypeAssessment[],
): TypeAssessment[] {
  return uniq([
    ...listFaultyTypes(assessments),
    ...assessments.filter(({ figuresBeforeDrill }) => figuresBeforeDrill),
    ...assessments,
  ]);
}

export function findSectionFocus(
  assessments: readonly TypeAssessment[],
): SectionFocus {
  const faultyTypes = listFaultyTypes(assessments);
  const assessment = faultyTypes.at(0);
  if (assessment) {
    const isSlowThroughout =
      assessment.verdict === 'slow' &&
      faultyTypes.length >= MIN_SLOW_THROUGHOUT_COUNT &&
      assessments.every(({ slowness }) => slowness !== 'absent');
    return isSlowThroughout
      ? { kind: 'slowThroughout' }
      : { kind: 'type', assessment };
  }
  const improved = assessments.find(({ verdict }) => verdict === 'improved');
  if (improved) {
    return { kind: 'improvedType', assessment: improved };
  }
  if (assessments.every(({ figures }) => figures === null)) {
    return { kind: 'noAnswers' };
  }
  const clearedTypes = assessments.filter(
    ({ verdict }) => verdict === 'noFault',
  );
  return {
    kind: clearedTypes.length > assessments.length / 2 ? 'noFault' : 'tooEarly',
  };
}
