import * as v from 'valibot';
import { questionSetSchema } from '../../../src/content/schema';
import type {
  Block,
  QuestionRecord,
  QuestionSet,
  SectionId,
  Stimulus,
} from '../../../src/content/types';
import { findDuplicates, findStimulus } from '../bank';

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

function checkBlock(block: Block): string[] {
  switch (block.type) {
    case 'table':
      return block.rows
        .filter(row => row.length !== block.columns.length)
        .map(
          row =>
            `table row "${row[0]}" has ${row.length} cells, expected ${block.columns.length}`,
        );
    case 'bar':
    case 'line':
      return block.series
        .filter(series => series.values.length !== block.categories.length)
        .map(
          series =>
            `series "${series.name}" has ${series.values.length} values, expected ${block.categories.length}`,
        );
    case 'pie': {
      const total = block.slices.reduce((sum, slice) => sum + slice.value, 0);
      const expectedTotal = block.unit
        ? { '%': 100, '°': 360 }[block.unit]
        : total;
      return Math.abs(total - expectedTotal) < 1e-6
        ? []
        : [`pie slices total ${total}, expected ${expectedTotal}`];
    }
    case 'venn': {
      const keyPattern = new RegExp(
        `^[${'ABCD'.slice(0, block.sets.length)}]+$`,
      );
      const keys = Object.keys(block.regions);
      const expectedCount = 2 ** block.sets.length - 1;
      return keys.length === expectedCount &&
        keys.every(key => keyPattern.test(key))
        ? []
        : [
            `Venn regions are ${keys.join(', ')}, expected all ${expectedCount} regions of ${block.sets.length} sets`,
          ];
    }
    default:
      return [];
  }
}

function getParagraphs(stimulus: Stimulus): string[] {
  return stimulus.blocks.flatMap(block =>
    block.type === 'paragraph' ? [block.text] : [],
  );
}

function checkStimulus(set: QuestionSet, stimulus: Stimulus): string[] {
  const errors = stimulus.blocks.flatMap(checkBlock);
  if (!stimulus.id.startsWith(`${set.id}-s`)) {
    errors.push(`stimulus id must start with "${set.id}-s"`);
  }
  if (!set.questions.some(question => question.stimulusId === stimulus.id)) {
    errors.push('no question refers to this stimulus');
  }
  const wordCount = getParagraphs(stimulus).join(' ').split(/\s+/).length;
  if (
    set.sectionId === 'VR' &&
    (wordCount < MIN_PASSAGE_WORDS || wordCount > MAX_PASSAGE_WORDS)
  ) {
    errors.push(
      `passage has ${wordCount} words, expected ${MIN_PASSAGE_WORDS} to ${MAX_PASSAGE_WORDS}`,
    );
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
  if (!new RegExp(`^${set.id}-\\d+$`).test(question.id)) {
    errors.push(`question id must be "${set.id}-<number>"`);
  }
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
  if (!stimulus) {
    errors.push(`stimulus "${question.stimulusId}" does not exist`);
  } else if (set.sectionId === 'VR') {
    errors.push(...checkQuotes(question, stimulus));
  }
  return errors.map(error => `${question.id}: ${error}`);
}

/** Checks ids, references, keys, options, figures, passage lengths and quotations. */
export function checkStructure(sets: QuestionSet[]): string[] {
  const ids = sets.flatMap(set =>
    [...set.stimuli, ...set.questions].map(item => item.id),
  );
  return [
    ...findDuplicates(ids).map(id => `${id}: id is used twice`),
    ...sets.flatMap(set => [
      ...set.stimuli.flatMap(stimulus => checkStimulus(set, stimulus)),
      ...set.questions.flatMap(question => checkQuestion(set, question)),
    ]),
  ];
}
