import { countBy } from 'es-toolkit';
import type { Pack } from '../../content/types';

const MAIN_TYPE_SHARE = 0.6;

/** True if the pack is mostly of one question type. A taster always counts as mixed. */
export function isTypePack({ isTaster, questionTypes }: Pack): boolean {
  const typeCounts = Object.values(countBy(questionTypes, type => type));
  return (
    !isTaster &&
    Math.max(...typeCounts) >= MAIN_TYPE_SHARE * questionTypes.length
  );
}
