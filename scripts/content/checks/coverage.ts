import { QUESTION_TYPES } from '../../../src/content/questionTypes';
import type { QuestionSet } from '../../../src/content/types';
import { countPassageWords, isTasterId, parsePaperSetId } from '../sets';

const MIN_PACK_QUESTIONS_PER_TYPE = 12;
const MIN_LENGTH_BAND_PERCENT = 15;

/** The quarters of the range of passage lengths, in words, inclusive. */
export const PASSAGE_LENGTH_BANDS = [
  { min: 200, max: 249 },
  { min: 250, max: 299 },
  { min: 300, max: 349 },
  { min: 350, max: 400 },
];

/** Checks that the themed packs hold enough of every type for a drill on it. */
export function checkTypeCoverage(sets: QuestionSet[]): string[] {
  const questions = sets
    .filter(({ id }) => !parsePaperSetId(id) && !isTasterId(id))
    .flatMap(set => set.questions);
  return QUESTION_TYPES.flatMap(type => {
    const count = questions.filter(question => question.type === type).length;
    return count < MIN_PACK_QUESTIONS_PER_TYPE
      ? `${type}: themed packs hold ${count} questions, expected at least ${MIN_PACK_QUESTIONS_PER_TYPE}`
      : [];
  });
}

/** Checks that VR passage lengths spread over their whole range. */
export function checkPassageSpread(sets: QuestionSet[]): string[] {
  const wordCounts = sets
    .filter(set => set.sectionId === 'VR')
    .flatMap(set => set.stimuli.map(countPassageWords));
  const minCount = Math.ceil(
    (wordCounts.length * MIN_LENGTH_BAND_PERCENT) / 100,
  );
  return PASSAGE_LENGTH_BANDS.flatMap(({ min, max }) => {
    const count = wordCounts.filter(
      wordCount => wordCount >= min && wordCount <= max,
    ).length;
    return count < minCount
      ? `VR: ${count} of ${wordCounts.length} passages have ${min} to ${max} words, expected at least ${minCount}`
      : [];
  });
}
