import { evaluate, isResultSet, parse } from 'mathjs';
import type { QuestionRecord, QuestionSet } from '../../../src/content/types';

type SingleQuestion = Extract<QuestionRecord, { kind: 'single' }>;

const MAX_NUMERIC_OPTION_LENGTH = 30;

/** Reads an option as its numbers: "£1,200" is [1200], "3/8" is [0.375] and "3:4" is [3, 4]. */
export function parseOptionNumbers(option: string): number[] {
  const normalised = option
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/[£$€]/g, '')
    .replace(/−/g, '-');
  const numbers = normalised.match(/((?<!\w)-)?\d+(\.\d+)?(\/\d+)?/g) ?? [];
  return numbers.map(number => evaluate(number));
}

export function isNumericOption(option: string): boolean {
  return /\d/.test(option) && option.length <= MAX_NUMERIC_OPTION_LENGTH;
}

function isNumericQuestion(question: SingleQuestion): boolean {
  return (
    isNumericOption(question.options[question.correct[0]]) &&
    question.options.filter(isNumericOption).length >= 3
  );
}

function evaluateExpression(expression: string): string | number[] {
  const result = evaluate(expression);
  const value = isResultSet(result)
    ? result.entries[result.entries.length - 1]
    : result;
  return typeof value === 'string' ? value : [value.valueOf()].flat();
}

function matchesOption(result: string | number[], option: string): boolean {
  if (typeof result === 'string') {
    return result === option;
  }
  const numbers = parseOptionNumbers(option);
  return (
    numbers.length === result.length &&
    numbers.every((number, index) => Math.abs(number - result[index]) < 1e-7)
  );
}

function checkKey(
  question: SingleQuestion,
  expression: string | undefined,
): string[] {
  if (expression === undefined) {
    return isNumericQuestion(question)
      ? [`${question.id}: numeric question has no expression`]
      : [];
  }
  try {
    const operations = parse(expression).filter(node =>
      ['OperatorNode', 'FunctionNode'].includes(node.type),
    );
    if (operations.length === 0) {
      return [`${question.id}: expression "${expression}" computes nothing`];
    }
    const result = evaluateExpression(expression);
    const matches = question.options.filter(option =>
      matchesOption(result, option),
    );
    const key = question.options[question.correct[0]];
    return matches.length === 1 && matches[0] === key
      ? []
      : [
          `${question.id}: expression gives ${result}, which matches ${JSON.stringify(matches)}, expected only "${key}"`,
        ];
  } catch (error) {
    return [`${question.id}: expression "${expression}" failed: ${error}`];
  }
}

/** Checks that each numeric QR and DM question's expression gives its key and no other option. */
export function checkKeys(
  sets: QuestionSet[],
  expressions: Record<string, string>,
): string[] {
  return sets
    .filter(set => set.sectionId === 'QR' || set.sectionId === 'DM')
    .flatMap(set => set.questions)
    .flatMap(question =>
      question.kind === 'single'
        ? checkKey(question, expressions[question.id])
        : [],
    );
}
