import type { QuestionSet, Stimulus } from '../../../src/content/types';
import { findStimulus } from '../sets';

const SHINGLE_LENGTH = 3;
/** Two texts are near-duplicates above this Jaccard similarity of their word trigrams. */
const MAX_SIMILARITY = 0.5;

interface Document {
  id: string;
  groupId: string;
  shingles: Set<string>;
}

/** Replaces numbers and capitalised words, which include every name, with placeholders. */
function maskWords(text: string): string[] {
  const words = text.match(/\d[\d,.]*|\p{L}+/gu) ?? [];
  return words.map(word =>
    word.replace(/^\d.*/, '#').replace(/^\p{Lu}.*/u, '@'),
  );
}

function createDocument(id: string, groupId: string, text: string): Document {
  const words = maskWords(text);
  const shingles = words
    .slice(SHINGLE_LENGTH - 1)
    .map((_, index) => words.slice(index, index + SHINGLE_LENGTH).join(' '));
  return { id, groupId, shingles: new Set(shingles) };
}

function collectText(value: unknown): string {
  return typeof value === 'object'
    ? Object.values(value ?? {})
        .map(collectText)
        .join(' ')
    : String(value);
}

const getStimulusText = (stimulus: Stimulus | undefined) =>
  collectText(stimulus?.blocks);

const createStimulusDocument = (stimulus: Stimulus, groupId: string) =>
  createDocument(stimulus.id, groupId, getStimulusText(stimulus));

/** Maps each shingle to the indexes of the documents that contain it. */
function indexShingles(documents: Document[]): Map<string, number[]> {
  const indexesByShingle = new Map<string, number[]>();
  for (const [index, { shingles }] of documents.entries()) {
    for (const shingle of shingles) {
      const indexes = indexesByShingle.get(shingle) ?? [];
      indexes.push(index);
      indexesByShingle.set(shingle, indexes);
    }
  }
  return indexesByShingle;
}

/** Returns each pair of near-duplicates that differ in `groupId`, the earlier document first. */
function findSimilarPairs(documents: Document[]): Document[][] {
  const indexesByShingle = indexShingles(documents);
  return documents.flatMap((first, firstIndex) => {
    const sharedCounts = documents.map(() => 0);
    for (const shingle of first.shingles) {
      indexesByShingle.get(shingle)?.forEach(index => sharedCounts[index]++);
    }
    return documents
      .filter((second, index) => {
        const unionSize =
          first.shingles.size + second.shingles.size - sharedCounts[index];
        return (
          index > firstIndex &&
          first.groupId !== second.groupId &&
          sharedCounts[index] / unionSize > MAX_SIMILARITY
        );
      })
      .map(second => [first, second]);
  });
}

const describePair = ([first, second]: Document[]) =>
  `${first.id}: near-duplicate of ${second.id}`;

/** Questions on one stimulus share most of their text, so they are duplicates only if their masked wording is equal. */
function compareQuestionsWithinStimuli({ questions }: QuestionSet): string[] {
  const wordings = questions.map(({ stimulusId, stem, options }) =>
    [stimulusId, ...maskWords(collectText([stem, options]))].join(' '),
  );
  return questions.flatMap((question, index) => {
    const firstIndex = wordings.indexOf(wordings[index]);
    return firstIndex < index
      ? `${questions[firstIndex].id}: near-duplicate of ${question.id}`
      : [];
  });
}

export function checkNearDuplicates(sets: QuestionSet[]): string[] {
  const stimuli = sets
    .flatMap(set => set.stimuli)
    .map(stimulus => createStimulusDocument(stimulus, stimulus.id));
  const questions = sets.flatMap(set =>
    set.questions.map(question =>
      createDocument(
        question.id,
        question.stimulusId,
        collectText([
          getStimulusText(findStimulus(set, question)),
          question.stem,
          question.options,
        ]),
      ),
    ),
  );
  return [
    ...findSimilarPairs(stimuli).map(describePair),
    ...findSimilarPairs(questions).map(describePair),
    ...sets.flatMap(compareQuestionsWithinStimuli),
  ];
}

/** Compares `stimuli`, which are outside the bank, with `bankStimuli`. */
export function findSimilarStimuli(
  stimuli: Stimulus[],
  bankStimuli: Stimulus[],
): string[] {
  return findSimilarPairs([
    ...stimuli.map(stimulus => createStimulusDocument(stimulus, 'outside')),
    ...bankStimuli.map(stimulus => createStimulusDocument(stimulus, 'bank')),
  ]).map(describePair);
}
