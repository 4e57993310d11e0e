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

function getSimilarity(first: Set<string>, second: Set<string>): number {
  let sharedCount = 0;
  for (const shingle of first) {
    sharedCount += Number(second.has(shingle));
  }
  return sharedCount / (first.size + second.size - sharedCount);
}

const createStimulusDocument = (stimulus: Stimulus) =>
  createDocument(stimulus.id, stimulus.id, getStimulusText(stimulus));

/** Compares `first` with each of `others` that differs from it in `groupId`. */
function compareDocument(first: Document, others: Document[]): string[] {
  return others
    .filter(second => first.groupId !== second.groupId)
    .filter(
      second => getSimilarity(first.shingles, second.shingles) > MAX_SIMILARITY,
    )
    .map(second => `${first.id}: near-duplicate of ${second.id}`);
}

function compareDocuments(documents: Document[]): string[] {
  return documents.flatMap((first, index) =>
    compareDocument(first, documents.slice(index + 1)),
  );
}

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
  const stimuli = sets.flatMap(set => set.stimuli).map(createStimulusDocument);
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
    ...compareDocuments(stimuli),
    ...compareDocuments(questions),
    ...sets.flatMap(compareQuestionsWithinStimuli),
  ];
}

/** Compares `stimuli`, which are outside the bank, with `bankStimuli`. */
export function findSimilarStimuli(
  stimuli: Stimulus[],
  bankStimuli: Stimulus[],
): string[] {
  const bankDocuments = bankStimuli.map(createStimulusDocument);
  return stimuli.flatMap(stimulus =>
    compareDocument(createStimulusDocument(stimulus), bankDocuments),
  );
}
