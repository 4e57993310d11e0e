import { range, sortBy, uniq } from 'es-toolkit';
import type { Block } from '../../content/types';
import { type Forms, sampleFormName } from './forms';
import type { ItemGenerator, OptionSet } from './items';
import { type Formatter, normaliseValue } from './quantities';
import { sampleItem, sampleNumber } from './random';

export const OPTION_COUNT = 4;
const MAX_DRAFTS_PER_FORM = 10;

/** An option before it is formatted. Options are shown in ascending order of `value`. */
export interface Candidate {
  value: number;
  mistake?: string;
}

export interface ChoiceDraft {
  /** Defaults to `explanation`: the same working is a repeat, however the stem is worded. */
  id?: string;
  blocks?: Block[];
  stem: string;
  explanation: string;
  format: Formatter;
  /** Alternative sets of options, each with the right one first. Empty if the draft is unusable. */
  candidateSets: Candidate[][];
}

/** One wrong step: the parts of the working that it replaces, and how to describe it. */
export interface Slip<Working> {
  change: Partial<Working>;
  mistake?: string;
}

/**
 * Returns, for each pair of slips, the results of neither, the first, the second and both.
 * Every option is then one slip from two others, so the right one is not the one that they surround.
 */
export function crossSlips<Working>(
  working: Working,
  calculateResult: (working: Working) => number,
  firstSlips: Slip<Working>[],
  secondSlips: Slip<Working>[],
): Candidate[][] {
  const applySlips = (slips: Slip<Working>[]): Candidate => ({
    value: calculateResult(
      Object.assign({}, working, ...slips.map(slip => slip.change)),
    ),
    mistake: slips.every(slip => slip.mistake)
      ? slips
          .map(slip => slip.mistake)
          .join(' ')
          .replace('. That ', '. And it ')
      : undefined,
  });
  return firstSlips
    .flatMap(first =>
      secondSlips.map(second => [
        { value: calculateResult(working) },
        ...[[first], [second], [first, second]].map(applySlips),
      ]),
    )
    .filter(candidates =>
      candidates.every(({ value }) => normaliseValue(value) > 0),
    );
}

/** Returns every run of consecutive steps that includes step 0, which is the right answer. */
export function listSequences(
  getCandidate: (step: number) => Candidate,
): Candidate[][] {
  return range(OPTION_COUNT).map(lowerCount => {
    const steps = range(-lowerCount, OPTION_COUNT - lowerCount);
    return [
      { value: getCandidate(0).value },
      ...steps.filter(step => step !== 0).map(getCandidate),
    ];
  });
}

function isUsable(candidates: Candidate[], correctIndex: number): boolean {
  const values = candidates.map(({ value }) => normaliseValue(value));
  return (
    values.filter(value => value < values[0]).length === correctIndex &&
    uniq(values).length === OPTION_COUNT
  );
}

function formatOptions(
  candidates: Candidate[],
  format: Formatter,
): OptionSet['options'] {
  return sortBy(candidates, ['value']).map(({ value, mistake }) => ({
    text: format(normaliseValue(value)),
    mistake,
  }));
}

/**
 * Samples the position of the right answer first, then drafts until one fits, so that every position
 * is equally likely. Not every form can fit: some have only mistakes that give too much, or too little.
 */
export function createChoiceGenerator(
  forms: Forms<ChoiceDraft>,
): ItemGenerator {
  return (rng, level, previousItems) => {
    const correctIndex = sampleNumber(rng, 0, OPTION_COUNT - 1);
    while (true) {
      const form = sampleFormName(rng, forms, level, previousItems);
      for (let count = 0; count < MAX_DRAFTS_PER_FORM; count += 1) {
        const draft = forms[form].create(rng, level);
        const usableSets = draft.candidateSets.filter(candidates =>
          isUsable(candidates, correctIndex),
        );
        if (usableSets.length > 0) {
          return {
            kind: 'choice',
            id: draft.id ?? draft.explanation,
            form,
            blocks: draft.blocks ?? [],
            stem: draft.stem,
            explanation: draft.explanation,
            options: formatOptions(sampleItem(rng, usableSets), draft.format),
            correctIndex,
          };
        }
      }
    }
  };
}
