import { countBy, memoize } from 'es-toolkit';
import type { Pack, QuestionTiming } from '../../content/types';

const MAIN_TYPE_SHARE = 0.6;

/** True if the pack is mostly of one question type. A taster always counts as mixed. */
export function isTypePack({ isTaster, questionTypes }: Pack): boolean {
  const typeCounts = Object.values(countBy(questionTypes, type => type));
  return (
    !isTaster &&
    Math.max(...typeCounts) >= MAIN_TYPE_SHARE * questionTypes.length
  );
}

/** A `stimulusId` here only groups the questions of one set. */
export const listQuestionTimings = memoize((pack: Pack): QuestionTiming[] => {
  const setIndexes = pack.setSizes.flatMap((size, setIndex) =>
    Array<number>(size).fill(setIndex),
  );
  return pack.questionIds.map((id, index) => ({
    id,
    stimulusId: `${pack.id}:${setIndexes[index]}`,
    readingSeconds: pack.readingSeconds[setIndexes[index]],
    workSeconds: pack.workSeconds[index],
  }));
});
