import { mean } from 'es-toolkit';
import { SECTION_IDS } from '../../../src/content/sections';
import type { QuestionRecord, QuestionSet } from '../../../src/content/types';
import { getKey } from '../../../src/modules/exam/marking';
import { isNumericOption, parseOptionNumbers } from './keys';
import { pickSurroundedOption } from './surroundedOption';

const MAX_POINTS_OVER_CHANCE = 8;

/** A percentage, with its inclusive bounds. */
export interface PatternStatistic {
  name: string;
  percent: number;
  min: number;
  max: number;
}

interface Choice {
  options: string[];
  keyIndex: number;
}

/** Returns the option indexes that a strategy picks among, with equal probability. */
type Strategy = (options: string[]) => number[];

const getMeanPercent = (values: number[]) => 100 * mean(values);

function createLengthStrategy(
  selectLength: (...lengths: number[]) => number,
): Strategy {
  return options => {
    const length = selectLength(...options.map(option => option.length));
    return options.flatMap((option, index) =>
      option.length === length ? [index] : [],
    );
  };
}

const pickMiddleNumber: Strategy = options => {
  const sorted = options
    .filter(isNumericOption)
    .sort((a, b) => parseOptionNumbers(a)[0] - parseOptionNumbers(b)[0]);
  return sorted
    .slice(Math.ceil(sorted.length / 2) - 1, Math.floor(sorted.length / 2) + 1)
    .map(option => options.indexOf(option));
};

/** A most/least question counts as its choice of the most appropriate action. */
function getChoices(question: QuestionRecord): Choice[] {
  return question.kind === 'yesno'
    ? []
    : [{ options: question.options, keyIndex: getKey(question)[0] }];
}

function measureStrategy(
  name: string,
  strategy: Strategy,
  choices: Choice[],
): PatternStatistic {
  const applicable = choices.filter(
    choice => strategy(choice.options).length > 0,
  );
  const scores = applicable.map(({ options, keyIndex }) => {
    const picks = strategy(options);
    return picks.includes(keyIndex) ? 1 / picks.length : 0;
  });
  const chance = getMeanPercent(
    applicable.map(choice => 1 / choice.options.length),
  );
  return {
    name,
    percent: getMeanPercent(scores),
    min: 0,
    max: chance + MAX_POINTS_OVER_CHANCE,
  };
}

function measureShare(
  name: string,
  values: number[],
  value: number,
  min: number,
  max: number,
): PatternStatistic {
  return {
    name,
    percent: getMeanPercent(values.map(other => Number(other === value))),
    min,
    max,
  };
}

export function measureAnswerPatterns(sets: QuestionSet[]): PatternStatistic[] {
  const strategyStatistics = SECTION_IDS.flatMap(sectionId => {
    const choices = sets
      .filter(set => set.sectionId === sectionId)
      .flatMap(set => set.questions.flatMap(getChoices));
    const strategies: Record<string, Strategy> = {
      'the longest option': createLengthStrategy(Math.max),
      'the shortest option': createLengthStrategy(Math.min),
      ...(sectionId === 'QR' && {
        'the middle number': pickMiddleNumber,
        'the surrounded option': pickSurroundedOption,
      }),
    };
    for (const index of [0, 1, 2, 3, 4]) {
      strategies[`always position ${index + 1}`] = options =>
        index < options.length ? [index] : [];
    }
    return Object.entries(strategies).map(([name, strategy]) =>
      measureStrategy(`${sectionId} ${name}`, strategy, choices),
    );
  });

  const questions = sets.flatMap(set => set.questions);
  const getKeyIndexes = (predicate: (question: QuestionRecord) => boolean) =>
    questions
      .filter(predicate)
      .flatMap(getChoices)
      .map(choice => choice.keyIndex);
  const trueFalseKeys = getKeyIndexes(
    question => question.type === 'true-false',
  );
  const ratingKeys = getKeyIndexes(question => question.kind === 'rating');
  const statementKeys = questions.flatMap(question =>
    question.kind === 'yesno' ? question.correct : [],
  );

  return [
    ...strategyStatistics,
    ...['True', 'False', "Can't tell"].map((label, index) =>
      measureShare(`VR ${label}`, trueFalseKeys, index, 25, 42),
    ),
    measureShare('DM Yes', statementKeys, 1, 40, 60),
    ...[0, 1, 2, 3].map(index =>
      measureShare(`SJ rating ${index + 1}`, ratingKeys, index, 15, 35),
    ),
  ].filter(statistic => !Number.isNaN(statistic.percent));
}

export function formatStatistic({
  name,
  percent,
  min,
  max,
}: PatternStatistic): string {
  return `${name}: ${percent.toFixed(1)}%, bounds ${min}% to ${max.toFixed(1)}%`;
}

/** Checks that no strategy that ignores the question scores well above chance. */
export function checkAnswerPatterns(sets: QuestionSet[]): string[] {
  return measureAnswerPatterns(sets)
    .filter(({ percent, min, max }) => percent < min || percent > max)
    .map(formatStatistic);
}
