import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { sumBy } from 'es-toolkit';

// The files are read directly, so that no expected answer comes from the code under test.
const BANK_DIRECTORY = path.resolve(__dirname, '../../../src/content/bank');

function readSet(fileName) {
  const { title, sectionId, stimuli, questions } = JSON.parse(
    readFileSync(path.join(BANK_DIRECTORY, fileName), 'utf8'),
  );
  return {
    id: path.basename(fileName, '.json'),
    title,
    sectionId,
    questions: questions.map((question, index) => ({
      ...question,
      number: index + 1,
      stimulus: stimuli.find(({ id }) => id === question.stimulusId),
    })),
  };
}

const SETS = readdirSync(BANK_DIRECTORY).map(readSet);

/** Each question also has its `stimulus`, and its `number`, which counts from 1 within its set. */
export const ALL_QUESTIONS = SETS.flatMap(set => set.questions);

/** `setId` names a pack ("vr-taster") or one section of a paper ("sprint-1-dm"). */
export function getQuestions(setId) {
  return SETS.find(({ id }) => id === setId).questions;
}

/** Returns the first question of the set that satisfies `predicate`. */
export function findQuestion(setId, predicate) {
  const question = getQuestions(setId).find(predicate);
  if (!question) {
    throw new Error(`No question in set "${setId}" satisfies ${predicate}`);
  }
  return question;
}

/** `blockTypes` are stimulus block types, such as "table" or "bar". */
export function hasBlock({ stimulus }, ...blockTypes) {
  return stimulus.blocks.some(block => blockTypes.includes(block.type));
}

/** Returns the section's packs other than its taster, each with `id`, `title` and `questions`. */
export function getThemedPacks(sectionId) {
  return SETS.filter(
    set =>
      set.sectionId === sectionId && set.title && !set.id.endsWith('-taster'),
  );
}

export function sumTargetSeconds(questions) {
  return sumBy(questions, question => question.targetSeconds);
}

/** Returns the marks available in a paper ("sprint-1"). The default sections make its headline total. */
export function countPaperMarks(paperId, sectionIds = ['VR', 'DM', 'QR']) {
  return sumBy(
    sectionIds.flatMap(id => getQuestions(`${paperId}-${id.toLowerCase()}`)),
    ({ kind }) => (kind === 'yesno' ? 2 : 1),
  );
}

function getAnswersByResult({ kind, options, correct }) {
  switch (kind) {
    case 'single':
      return {
        correct: [options[correct[0]]],
        wrong: [options[(correct[0] + 1) % options.length]],
      };
    case 'rating': {
      const keyIndex = options.indexOf(correct);
      return {
        correct: [correct],
        half: [options[keyIndex === 0 ? 1 : keyIndex - 1]],
        wrong: [options[(keyIndex + 2) % options.length]],
      };
    }
    case 'yesno': {
      const getNames = errorCount =>
        options.map((statement, index) => {
          const isYes = index < errorCount ? !correct[index] : correct[index];
          return `${isYes ? 'Yes' : 'No'}: ${statement}`;
        });
      return { correct: getNames(0), half: getNames(1), wrong: getNames(2) };
    }
    case 'multi': {
      const [most, least] = correct.map(index => options[index]);
      const other = options.find((_, index) => !correct.includes(index));
      return {
        correct: [`Most: ${most}`, `Least: ${least}`],
        half: [`Most: ${most}`, `Least: ${other}`],
        wrong: [`Most: ${least}`, `Least: ${most}`],
      };
    }
  }
}

/** Returns the accessible names of the choices that earn `result`: "correct", "half" or "wrong". */
export function getChoiceNames(question, result = 'correct') {
  const names = getAnswersByResult(question)[result];
  if (!names) {
    throw new Error(
      `Question "${question.id}" has no answer with result "${result}"`,
    );
  }
  // A diagram's accessible name continues with its text alternative.
  return question.optionFigures
    ? names.map(name => new RegExp(`^${name}\\.`))
    : names;
}
