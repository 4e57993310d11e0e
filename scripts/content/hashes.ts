import { createHash } from 'node:crypto';
import type { QuestionRecord, QuestionSet } from '../../src/content/types';
import { findStimulus, getOptionFigures } from './sets';

const HASH_LENGTH = 10;

function hashParts(parts: unknown[]): string {
  return createHash('sha256')
    .update(JSON.stringify(parts))
    .digest('hex')
    .slice(0, HASH_LENGTH);
}

function getOptionParts(question: QuestionRecord): unknown[] {
  const optionFigures = getOptionFigures(question);
  return optionFigures ? [question.options, optionFigures] : [question.options];
}

/** Hashes what a blind solver sees: the stimulus, the stem and the options. */
export function hashWording(
  set: QuestionSet,
  question: QuestionRecord,
): string {
  return hashParts([
    findStimulus(set, question)?.blocks,
    question.stem,
    ...getOptionParts(question),
  ]);
}

/** Hashes what a hidden-stimulus solver sees. */
export function hashStemAndOptions(question: QuestionRecord): string {
  return hashParts([question.stem, ...getOptionParts(question)]);
}

/** Hashes what gives a stored response its meaning and its marks. */
export function hashOptionsAndKey(question: QuestionRecord): string {
  return hashParts([...getOptionParts(question), question.correct]);
}
