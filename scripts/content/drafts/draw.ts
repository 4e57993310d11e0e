import { range } from 'es-toolkit';
import { PASSAGE_LENGTH_BANDS } from '../checks/coverage';
import {
  CHOICE_OPTION_COUNT,
  type Draft,
  getDraftOptions,
  TRUE_FALSE_OPTIONS,
} from './draft';

const FIRST_NUMBER = 101;
/** Keeps a drawn length far enough inside its band that a passage near it stays in the band. */
const BAND_MARGIN_WORDS = 15;

/** Returns a random integer from 0 up to, but excluding, `limit`. */
export type GetRandomInteger = (limit: number) => number;

/** Draws `count` indexes below `limit`, without replacement from the smallest pool that holds each equally often. */
function drawBalancedIndexes(
  count: number,
  limit: number,
  getRandomInteger: GetRandomInteger,
): number[] {
  const pool = range(0, Math.ceil(count / limit) * limit).map(
    index => index % limit,
  );
  return range(0, count).flatMap(() =>
    pool.splice(getRandomInteger(pool.length), 1),
  );
}

/** Numbers the items that lack a number, above every number in `items` and in the `usedIds` that match `idPattern`. */
function assignNumbers(
  items: { number?: number }[],
  usedIds: string[],
  idPattern: RegExp,
): void {
  let lastNumber = Math.max(
    FIRST_NUMBER - 1,
    ...usedIds.map(id => Number(idPattern.exec(id)?.[1] ?? 0)),
    ...items.map(item => item.number ?? 0),
  );
  for (const item of items) {
    item.number ??= ++lastNumber;
  }
}

/**
 * Fills in, in place, the numbers, keys and passage lengths that `draft` lacks. An existing key is
 * never redrawn. `usedIds` are the set's question and stimulus ids, served and retired.
 */
export function completeDraft(
  draft: Draft,
  usedIds: string[],
  getRandomInteger: GetRandomInteger,
): void {
  const questions = draft.passages.flatMap(passage => passage.questions);
  assignNumbers(draft.passages, usedIds, /-s(\d+)$/);
  assignNumbers(questions, usedIds, /-(\d+)$/);

  for (const optionCount of [TRUE_FALSE_OPTIONS.length, CHOICE_OPTION_COUNT]) {
    const newQuestions = questions.filter(
      question =>
        question.key === undefined &&
        getDraftOptions(question).length === optionCount,
    );
    drawBalancedIndexes(
      newQuestions.length,
      optionCount,
      getRandomInteger,
    ).forEach((key, index) => {
      newQuestions[index].key = key;
    });
  }

  const newPassages = draft.passages.filter(passage => !passage.wordCount);
  drawBalancedIndexes(
    newPassages.length,
    PASSAGE_LENGTH_BANDS.length,
    getRandomInteger,
  ).forEach((bandIndex, index) => {
    const { min, max } = PASSAGE_LENGTH_BANDS[bandIndex];
    newPassages[index].wordCount =
      min +
      BAND_MARGIN_WORDS +
      getRandomInteger(max - min - 2 * BAND_MARGIN_WORDS);
  });
}
