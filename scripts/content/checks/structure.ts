import * as v from 'valibot';
import { questionSetSchema } from '../../../src/content/schema';
import type {
  QuestionRecord,
  QuestionSet,
  SectionId,
  Stimulus,
} from '../../../src/content/types';
import {
  countPassageWords,
  findDuplicates,
  findStimulus,
  getParagraphs,
} from '../sets';
import { checkBlock, checkOptionFigures } from './figures';

const MIN_PASSAGE_WORDS = 200;
const MAX_PASSAGE_WORDS = 400;

/** The `kind:optionCount` forms that each section uses. */
const SECTION_FORMS: Record<SectionId, string[]> = {
  VR: ['single:3', 'single:4'],
  DM: ['single:4', 'yesno:5'],
  QR: ['single:5'],
  SJ: ['rating:4', 'multi:3'],
};

export function checkSchema(setId: string, set: unknown): string[] {
  const result = v.safeParse(questionSetSchema, set);
  if (!result.success) {
    return result.issues.map(
      issue => `${setId}: ${v.getDotPath(issue)}: ${issue.message}`,
    );
  }
  return result.output.id === setId
    ? []
    : [`${setId}: id "${result.output.id}" differs from the file name`];
}

function checkStimulus(set: QuestionSet, stimulus: Stimulus): string[] {
  const errors = stimulus.blocks.flatMap(checkBlock);
  const wordCount = countPassageWords(stimulus);
  if (
    set.sectionId === 'VR' &&
    (wordCount < MIN_PASSAGE_WORDS || wordCount > MAX_PASSAGE_WORDS)
  ) {
    errors.push(
      `passage has ${wordCount} words, expected ${MIN_PASSAGE_WORDS} to ${MAX_PASSAGE_WORDS}`,
    );
  }
  const stimulusIds = set.questions.map(question => question.stimulusId);
  const isInterrupted = stimulusIds
    .slice(
      stimulusIds.indexOf(stimulus.id),
      stimulusIds.lastIndexOf(stimulus.id),
    )
    .some(id => id !== stimulus.id);
  if (isInterrupted) {
    errors.push('its questions are not consecutive');
  }
  return errors.map(error => `${stimulus.id}: ${error}`);
}

function isKeyValid(question: QuestionRecord): boolean {
  switch (question.kind) {
    case 'single':
      return question.correct[0] < question.options.length;
    case 'rating':
      return question.options.includes(question.correct);
    case 'multi':
      return question.correct[0] !== question.correct[1];
    case 'yesno':
      return true;
  }
}

function checkQuotes(question: QuestionRecord, stimulus: Stimulus): string[] {
  const quotes = question.quotes ?? [];
  const errors = quotes
    .filter(
      quote =>
        !getParagraphs(stimulus).some(paragraph => paragraph.includes(quote)),
    )
    .map(quote => `quotation "${quote}" is not in the passage`);
  if (!quotes.some(quote => question.explanation.includes(quote))) {
    errors.push('explanation contains none of the quotations');
  }
  return errors;
}

function checkQuestion(set: QuestionSet, question: QuestionRecord): string[] {
  const errors = findDuplicates(
    question.options.map(option => option.trim().toLowerCase()),
  ).map(option => `option "${option}" appears twice`);
  const form = `${question.kind}:${question.options.length}`;
  if (!SECTION_FORMS[set.sectionId].includes(form)) {
    errors.push(`form ${form} is not used in ${set.sectionId}`);
  }
  if (!isKeyValid(question)) {
    errors.push(
      `key ${JSON.stringify(question.correct)} does not fit the options`,
    );
  }
  const stimulus = findStimulus(set, question);
  if (stimulus && set.sectionId === 'VR') {
    errors.push(...checkQuotes(question, stimulus));
  }
  errors.push(...checkOptionFigures(question));
  return errors.map(error => `${question.id}: ${error}`);
}

/** Checks a served or retired set's ids, and the references between its questions and stimuli. */
export function checkReferences(set: QuestionSet): string[] {
  const ids = [...set.stimuli, ...set.questions].map(item => item.id);
  const errors = findDuplicates(ids).map(id => `${id}: id is used twice`);
  for (const { id } of set.stimuli) {
    if (!id.startsWith(`${set.id}-s`)) {
      errors.push(`${id}: stimulus id must start with "${set.id}-s"`);
    }
    if (!set.questions.some(question => question.stimulusId === id)) {
      errors.push(`${id}: no question refers to this stimulus`);
    }
  }
  for (const question of set.questions) {
    if (!new RegExp(`^${set.id}-\\d+$`).test(question.id)) {
      errors.push(`${question.id}: question id must be "${set.id}-<number>"`);
    }
    if (!findStimulus(set, question)) {
      errors.push(
        `${question.id}: stimulus "${question.stimulusId}" does not exist`,
      );
    }
  }
  return errors;
}

/** Checks ids, references, keys, options, figures, passage lengths and quotations. */
export function checkStructure(sets: QuestionSet[]): string[] {
  return sets.flatMap(set => [
    ...checkReferences(set),
    ...set.stimuli.flatMap(stimulus => checkStimulus(set, stimulus)),
    ...set.questions.flatMap(question => checkQuestion(set, question)),
  ]);
}
