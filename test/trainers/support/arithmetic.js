import { memoize } from 'es-toolkit';
import { compile } from 'mathjs/number';

const NUMBER_PATTERN = /\d+(?:,\d{3})*(?:\.\d+)?/g;
const VARIABLES = 'abcdfghjk';
const compileOnce = memoize(compile);

export function listNumbers(text) {
  return (text.match(NUMBER_PATTERN) ?? []).map(digits =>
    Number(digits.replace(/,/g, '')),
  );
}

/** Rewrites "1 h 20 min" as "80 min". */
export function convertHoursToMinutes(text) {
  return text
    .replaceAll('\u00a0', ' ')
    .replace(
      /(\d+) h\b(?: (\d+) min)?/g,
      (_, hours, minutes = 0) => `${60 * hours + Number(minutes)} min`,
    );
}

export function parseQuantity(text) {
  return listNumbers(convertHoursToMinutes(text))[0];
}

/** In `formula`, a, b, c, d, f, g and so on are `numbers`, in order. */
export function evaluateFormula(formula, numbers) {
  return compileOnce(formula).evaluate(
    new Map(numbers.map((number, index) => [VARIABLES[index], number])),
  );
}

export function isClose(first, second, tolerance = 1e-6) {
  return Math.abs(first - second) <= tolerance;
}

/** Returns a solver that reads only the stem. Each rule is a pattern, with # for a number, and a formula. */
export function createStemSolver(rules) {
  const findFormula = memoize(wording => {
    const matches = rules.filter(([pattern]) => pattern.test(wording));
    if (matches.length !== 1) {
      throw new Error(
        `Expected 1 rule for "${wording}", found ${matches.length}`,
      );
    }
    const [[pattern, formula]] = matches;
    return typeof formula === 'string'
      ? formula
      : formula(...pattern.exec(wording).slice(1));
  });
  return stem => {
    const text = convertHoursToMinutes(stem);
    return evaluateFormula(
      findFormula(text.replace(NUMBER_PATTERN, '#')),
      listNumbers(text),
    );
  };
}

export function listFalseEquations(text) {
  const equations =
    text.match(/[\d,.]*\d(?: [+−×÷] [\d,.]*\d)* = [\d,.]*\d/g) ?? [];
  return equations.filter(equation => {
    const [left, right] = equation.split(' = ');
    let index = 0;
    const formula = left
      .replace(NUMBER_PATTERN, () => VARIABLES[index++])
      .replace(/[−×÷]/g, sign => ({ '−': '-', '×': '*', '÷': '/' })[sign]);
    return !isClose(
      evaluateFormula(formula, listNumbers(left)),
      parseQuantity(right),
    );
  });
}
