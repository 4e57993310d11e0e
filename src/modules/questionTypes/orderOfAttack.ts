import { partition, sortBy, without } from 'es-toolkit';
import type { SectionId } from '../../content/types';
import { assessSectionTypes, type TypeAssessment } from './typeAssessment';
import type { TypeRecords } from './typeRecords';

export type OrderOfAttack =
  | { kind: 'paperOrder' | 'tooEarly' | 'evenYield' }
  | {
      kind: 'ranked';
      /** Each list is in descending order of marks a minute. `first` is never empty. */
      first: TypeAssessment[];
      next: TypeAssessment[];
      /** One type only, because two would exceed the quarter of a section that can be parked. */
      last: TypeAssessment;
    };

/** Situational Judgement's questions are short and follow their scenario, so no other order helps. */
export function isDoneInPaperOrder(sectionId: SectionId): boolean {
  return sectionId === 'SJ';
}

function isHighYield({ lowYield, figures, restFigures }: TypeAssessment) {
  return (
    lowYield !== 'untested' &&
    figures!.marksPerMinute >= restFigures!.marksPerMinute
  );
}

/** Ranks a section's types by marks a minute, once one of them earns less than the rest beyond noise. */
export function getOrderOfAttack(
  records: TypeRecords,
  sectionId: SectionId,
): OrderOfAttack {
  if (isDoneInPaperOrder(sectionId)) {
    return { kind: 'paperOrder' };
  }
  const ranked = sortBy(assessSectionTypes(records, sectionId), [
    ({ figures }) => -(figures?.marksPerMinute ?? 0),
  ]);
  const last = ranked.filter(({ lowYield }) => lowYield === 'confirmed').at(-1);
  if (last && ranked.some(isHighYield)) {
    const [first, next] = partition(without(ranked, last), isHighYield);
    return { kind: 'ranked', first, next, last };
  }
  const isEven = ranked.every(({ lowYield }) => lowYield === 'absent');
  return { kind: isEven ? 'evenYield' : 'tooEarly' };
}
