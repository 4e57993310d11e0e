import { sumBy } from 'es-toolkit';
import * as v from 'valibot';
import { readSets } from '../../scripts/content/bank';
import { checkBlock } from '../../scripts/content/checks/figures';
import { checkKeys } from '../../scripts/content/checks/keys';
import { findSimilarStimuli } from '../../scripts/content/checks/nearDuplicates';
import { getParagraphs } from '../../scripts/content/sets';
import { loadMethodCards } from '../../src/content/methods';
import { TECHNIQUE_IDS } from '../../src/content/methods/cardIds';
import { METHOD_CARDS } from '../../src/content/methods/cards';
import { QUESTION_TYPES } from '../../src/content/questionTypes';
import { blockSchema } from '../../src/content/schema';
import { pressKeys } from '../../src/modules/calculator/calculator';
import { getKey } from '../../src/modules/exam/marking';

/** One minute at a careful reading speed. */
const MAX_CARD_WORDS = 190;
/** What fits the step panel at 320 points without scrolling. */
const MAX_STEP_LENGTH = 160;

/** The mathjs expression that gives each numeric example's key. */
const EXPRESSIONS = {
  venn: '8 + 4 + 6',
  probability: '0.6 + 0.7 - 0.6 * 0.7',
  percentage: '3400 / (1 - 0.15) - 3400',
  ratio: '600 / (7 - 3) * (2 + 3 + 7)',
  rate: '(9 + 9) / (9 / 12 + 9 / 36)',
  tariff: '25 + 500 * 0.2 + (2000 - 500) * 0.1 + (2600 - 2000) * 0.05',
  units: 'total = 21 * 1000 / (4 * 25); [floor(total / 60), total mod 60]',
  geometry: '(2 * (7 + 4) + 4) * 30',
  average: '(30 * 24 + 10 * 32) / (30 + 10)',
  pacing: 'concat(string((20 - 9) - 20 * 0.9 * 20 / 40), " min behind")',
  triage: `rises = [(149 + 161) / (118 + 132), (310 + 298) / (340 + 325), (231 + 249) / (212 + 188), (262 + 270) / (275 + 281), (446 + 474) / (405 + 395)]; max(rises) == rises[1] ? "Alder" : "another shop"`,
  guessing: 'round(18400 * (1 - 0.18) * (1 - 0.12) ^ 2)',
  stamina: `missed = [48, 36, 40, 45, 52] - [41, 30, 35, 36, 49]; min(missed) == missed[5] ? "Friday" : "another day"`,
  calculator: '14 * 12.75 + 23 * 6.4 - 35',
};

const CARD_ENTRIES = Object.entries(METHOD_CARDS);
const countWords = text => text.split(/\s+/).length;

/** Splits each number into its digits. */
const parseKeys = keys =>
  keys.split(' ').flatMap(key => (/^[\d.]+$/.test(key) ? [...key] : key));

test('every question type and technique has a card', async () => {
  expect(Object.keys(await loadMethodCards()).sort()).toEqual(
    [...QUESTION_TYPES, ...TECHNIQUE_IDS].sort(),
  );
});

describe.each(CARD_ENTRIES)('the %s card', (_, { example, ...advice }) => {
  const { blocks, question, steps } = example;

  test('is a one-minute read', () => {
    expect(sumBy(Object.values(advice).flat(), countWords)).toBeLessThanOrEqual(
      MAX_CARD_WORDS,
    );
  });

  test('has example steps that fit their panel', () => {
    expect(steps.filter(step => step.text.length > MAX_STEP_LENGTH)).toEqual(
      [],
    );
  });

  test('has a stimulus that the figures can draw', () => {
    expect(v.parse(v.array(blockSchema), blocks).flatMap(checkBlock)).toEqual(
      [],
    );
  });

  test('quotes only words of its passage', () => {
    const passage = getParagraphs(example).join('\n');
    const quotes = steps.flatMap(step => step.quotes ?? []);
    expect(quotes.filter(quote => !passage.includes(quote))).toEqual([]);
  });

  test('has a key that is an option, and that no step rules out', () => {
    const ruledOutIndexes = steps.flatMap(step => step.ruledOutIndexes ?? []);
    const remainingIndexes = [...question.options.keys()].filter(
      index => !ruledOutIndexes.includes(index),
    );
    expect(remainingIndexes).toEqual(expect.arrayContaining(getKey(question)));
  });
});

test('computation gives the key of every numeric example, and no other option', () => {
  const questions = CARD_ENTRIES.map(([id, card]) => ({
    ...card.example.question,
    id,
  }));
  expect(checkKeys([{ sectionId: 'QR', questions }], EXPRESSIONS)).toEqual([]);
});

test('each of the five positions is the key of some example', () => {
  const keyIndexes = CARD_ENTRIES.map(([, card]) => card.example.question)
    .filter(({ kind, options }) => kind === 'single' && options.length === 5)
    .flatMap(getKey);
  expect(new Set(keyIndexes)).toEqual(new Set([0, 1, 2, 3, 4]));
});

test('no example resembles a stimulus of the bank', () => {
  const examples = CARD_ENTRIES.map(([id, card]) => ({
    id,
    blocks: card.example.blocks,
  }));
  expect(
    findSimilarStimuli(
      examples,
      readSets().flatMap(set => set.stimuli),
    ),
  ).toEqual([]);
});

describe('the calculator example', () => {
  const keystrokes = METHOD_CARDS.calculator.example.steps.map(
    step => step.keystrokes,
  );
  const getKeysUpTo = stepIndex =>
    keystrokes.slice(0, stepIndex + 1).flatMap(({ keys }) => parseKeys(keys));

  test('shows what the calculator displays after each step', () => {
    expect(
      keystrokes.map((_, index) => pressKeys(getKeysUpTo(index)).display),
    ).toEqual(keystrokes.map(({ display }) => display));
  });

  test('presses = only to complete an operation, so it never uses the constant', () => {
    const keys = getKeysUpTo(keystrokes.length - 1);
    const pendingOperations = keys.flatMap((key, index) =>
      key === '=' ? [pressKeys(keys.slice(0, index)).pending] : [],
    );
    expect(pendingOperations).not.toContain(null);
  });
});
