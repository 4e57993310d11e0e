import { QUESTION_TYPES_BY_SECTION } from '../../../src/content/questionTypes';
import type {
  Block,
  QuestionRecord,
  QuestionSet,
} from '../../../src/content/types';
import {
  findStimulus,
  getOptionFigures,
  groupByStimulus,
  isFullLengthId,
} from '../sets';

const VR_QUESTIONS_PER_PASSAGE = 4;
const QR_QUESTIONS_PER_SET = 4;
const QR_SET_COUNT = 8;
const QR_SINGLE_COUNT = 4;
const QR_MIN_LARGE_SET_COUNT = Math.ceil(QR_SET_COUNT / 3);
const MIN_LARGE_TABLE_CELLS = 25;

const getBlocks = (set: QuestionSet, question: QuestionRecord) =>
  findStimulus(set, question)?.blocks ?? [];

function checkQuestionForm(
  { sectionId }: QuestionSet,
  question: QuestionRecord,
): string[] {
  const errors: string[] = [];
  if (
    !QUESTION_TYPES_BY_SECTION[sectionId].some(type => type === question.type)
  ) {
    errors.push(`type "${question.type}" does not belong to ${sectionId}`);
  }
  if (question.kind === 'yesno' && !question.verdicts) {
    errors.push('five-statement question has no verdicts');
  }
  return errors.map(error => `${question.id}: ${error}`);
}

function checkVrPassages(set: QuestionSet): string[] {
  return groupByStimulus(set.questions)
    .filter(group => group.length !== VR_QUESTIONS_PER_PASSAGE)
    .map(
      group =>
        `${group[0].stimulusId}: passage has ${group.length} questions, expected ${VR_QUESTIONS_PER_PASSAGE}`,
    );
}

function checkDmPaper(set: QuestionSet): string[] {
  const errors: string[] = [];
  const vennQuestions = set.questions.filter(({ type }) => type === 'venn');
  const blocks = vennQuestions.flatMap(question => getBlocks(set, question));
  if (!blocks.some(block => block.type === 'venn' && block.layout)) {
    errors.push(`${set.id}: has no mixed-shape Venn question`);
  }
  if (!vennQuestions.some(getOptionFigures)) {
    errors.push(`${set.id}: has no choose-the-diagram Venn question`);
  }
  return errors;
}

/** A table's cells include its row labels, but not its header. */
function hasLargeData(blocks: Block[]): boolean {
  const figures = blocks.filter(
    ({ type }) => type !== 'paragraph' && type !== 'list',
  );
  return (
    figures.length >= 2 ||
    figures.some(
      block =>
        block.type === 'table' &&
        block.rows.flat().length >= MIN_LARGE_TABLE_CELLS,
    )
  );
}

function checkQrPaper(set: QuestionSet): string[] {
  const errors: string[] = [];
  const groups = groupByStimulus(set.questions);
  const dataSets = groups.filter(
    group => group.length === QR_QUESTIONS_PER_SET,
  );
  const singleCount = groups.filter(group => group.length === 1).length;
  if (dataSets.length !== QR_SET_COUNT || singleCount !== QR_SINGLE_COUNT) {
    errors.push(
      `${set.id}: has ${dataSets.length} sets of ${QR_QUESTIONS_PER_SET} and ${singleCount} singles, expected ${QR_SET_COUNT} and ${QR_SINGLE_COUNT}`,
    );
  }
  const largeSetCount = dataSets.filter(([question]) =>
    hasLargeData(getBlocks(set, question)),
  ).length;
  if (largeSetCount < QR_MIN_LARGE_SET_COUNT) {
    errors.push(
      `${set.id}: ${largeSetCount} sets have two figures or a table of ${MIN_LARGE_TABLE_CELLS} cells, expected at least ${QR_MIN_LARGE_SET_COUNT}`,
    );
  }
  return errors;
}

/** Checks that a served set has the question forms and stimuli that its section requires. */
export function checkForms(set: QuestionSet): string[] {
  const errors = set.questions.flatMap(question =>
    checkQuestionForm(set, question),
  );
  if (set.sectionId === 'VR') {
    errors.push(...checkVrPassages(set));
  }
  if (set.sectionId === 'DM' && isFullLengthId(set.id)) {
    errors.push(...checkDmPaper(set));
  }
  if (set.sectionId === 'QR' && isFullLengthId(set.id)) {
    errors.push(...checkQrPaper(set));
  }
  return errors;
}
