import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// The files are read directly, so that no expected answer comes from the code under test.
const BANK_DIRECTORY = path.resolve(__dirname, '../../../src/content/bank');

export const ALL_QUESTIONS = readdirSync(BANK_DIRECTORY).flatMap(
  fileName =>
    JSON.parse(readFileSync(path.join(BANK_DIRECTORY, fileName), 'utf8'))
      .questions,
);

/** `setId` names a pack ("vr-taster") or one section of a paper ("sprint-1-dm"). */
export function getQuestions(setId) {
  return ALL_QUESTIONS.filter(({ id }) => id.startsWith(`${setId}-`));
}

export function sumTargetSeconds(questions) {
  return questions.reduce((sum, question) => sum + question.targetSeconds, 0);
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
