import { type Candidate, type ChoiceDraft, listSequences } from '../choices';
import type { Forms } from '../forms';
import { createUnitFormatter, formatMoney, formatText } from '../quantities';
import {
  sampleBoolean,
  sampleItem,
  sampleItems,
  sampleNumber,
} from '../random';
import { crossMistakes } from './mistakes';

type Conversion = [largeUnit: string, smallUnit: string, factor: number];

const SIMPLE_CONVERSIONS: Conversion[] = [
  ['km', 'm', 1000],
  ['kg', 'g', 1000],
  ['g', 'mg', 1000],
  ['litres', 'ml', 1000],
  ['m', 'cm', 100],
  ['m', 'mm', 1000],
];
const HARD_CONVERSIONS: Conversion[] = [
  ['m²', 'cm²', 10_000],
  ['cm²', 'mm²', 100],
  ['m³', 'litres', 1000],
  ['km', 'cm', 100_000],
];

type Quantity = [count: number, unit: string];

// prettier-ignore
const IMPERIAL_EQUIVALENTS: Quantity[][] = [
  [[5, 'miles'], [8, 'km']],
  [[5, 'kg'], [11, 'lb']],
  [[4, 'litres'], [7, 'pints']],
];
const EQUAL_SPEEDS: Quantity[] = [
  [5, 'm/s'],
  [18, 'km/h'],
];

function listPowersOfTen(answer: number): Candidate[][] {
  return listSequences(step => ({
    value: answer * 10 ** step,
    mistake: formatText`That is ${10 ** Math.abs(step)} times too ${step > 0 ? 'large' : 'small'}.`,
  })).filter(candidates =>
    candidates.every(({ value }) => value >= 0.01 && value < 10_000_000),
  );
}

/** Converts `multiple` times the first of two equal quantities into the unit of the second. */
function createConversionDraft(
  [[fromCount, fromUnit], [toCount, toUnit]]: Quantity[],
  multiple: number,
): ChoiceDraft {
  const given = fromCount * multiple;
  return {
    stem: `What is ${given} ${fromUnit} in ${toUnit}?`,
    explanation: `Divide first: ${given} ÷ ${fromCount} = ${multiple}, then ${multiple} × ${toCount} = ${multiple * toCount}.`,
    format: createUnitFormatter(toUnit),
    candidateSets: crossMistakes({
      operand: given,
      slipSize: fromCount,
      method: amount => (amount * toCount) / fromCount,
      wrongMethods: {
        'That converts the wrong way.': amount =>
          (amount * fromCount) / toCount,
      },
    }),
  };
}

export const UNIT_FORMS: Forms<ChoiceDraft> = {
  metricConversion: {
    levels: [1, 2, 4],
    create(rng, level) {
      const [largeUnit, smallUnit, factor] = sampleItem(
        rng,
        level < 4 ? SIMPLE_CONVERSIONS : HARD_CONVERSIONS,
      );
      const large =
        level === 2
          ? sampleNumber(rng, 0.02, 0.95, 0.005)
          : sampleNumber(rng, 1.1, 9.9, 0.1);
      const isToSmall = sampleBoolean(rng);
      const [given, answer] = isToSmall
        ? [large, large * factor]
        : [large * factor, large];
      const [fromUnit, toUnit] = isToSmall
        ? [largeUnit, smallUnit]
        : [smallUnit, largeUnit];
      const areaNote = largeUnit.endsWith('²')
        ? formatText`For an area, convert both sides: ${Math.sqrt(factor)} × ${Math.sqrt(factor)} = ${factor}. That means that `
        : '';
      return {
        stem: formatText`What is ${given} ${fromUnit} in ${toUnit}?`,
        explanation: formatText`${areaNote}${createUnitFormatter(largeUnit)(1)} is ${factor} ${smallUnit}, so ${isToSmall ? 'multiply' : 'divide'}: ${given} ${isToSmall ? '×' : '÷'} ${factor} = ${answer}.`,
        format: createUnitFormatter(toUnit),
        candidateSets: listPowersOfTen(answer),
      };
    },
  },
  imperialConversion: {
    levels: [2, 3],
    create(rng, level) {
      const [from, to] = sampleItems(
        rng,
        sampleItem(rng, IMPERIAL_EQUIVALENTS),
        2,
      );
      const draft = createConversionDraft(
        [from, to],
        level === 2 ? sampleNumber(rng, 3, 9) : sampleNumber(rng, 11, 16),
      );
      return {
        ...draft,
        stem: `Take ${from.join(' ')} as ${to.join(' ')}. ${draft.stem}`,
      };
    },
  },
  pricePerKilogram: {
    levels: [3, 4],
    create(rng, level) {
      const grams = sampleItem(
        rng,
        level === 3 ? [200, 300, 400, 600] : [150, 350, 450, 550],
      );
      const baseGrams = level === 3 ? 100 : 50;
      // £8 to £24 a kilogram.
      const basePence = sampleNumber(rng, 0.8 * baseGrams, 2.4 * baseGrams, 10);
      const baseCount = grams / baseGrams;
      const kilogramCount = 1000 / baseGrams;
      return {
        stem: `${grams} g of ${sampleItem(rng, ['cheese', 'coffee', 'fudge', 'salmon'])} costs ${formatMoney((basePence * baseCount) / 100)}. What is the price per kg?`,
        explanation: formatText`${grams} g is ${baseCount} lots of ${baseGrams} g, so each costs ${basePence * baseCount} ÷ ${baseCount} = ${basePence}p. A kilogram is ${kilogramCount} lots: ${formatMoney((basePence * kilogramCount) / 100)}.`,
        format: pence => formatMoney(pence / 100),
        candidateSets: crossMistakes({
          operand: basePence,
          slipSize: 10,
          method: pence => pence * kilogramCount,
          wrongMethods: {
            'That is the price of 100 g.': pence =>
              (pence * kilogramCount) / 10,
            [`That multiplies by ${grams / 1000} instead of dividing.`]:
              pence => (pence * baseCount * grams) / 1000,
          },
        }),
      };
    },
  },
  mapScale: {
    levels: [5],
    create(rng) {
      const scale = sampleItem(
        rng,
        [20_000, 25_000, 40_000, 50_000, 200_000, 250_000],
      );
      const length = sampleNumber(rng, 3, 18);
      const kilometresPerCentimetre = scale / 100_000;
      const distance = length * kilometresPerCentimetre;
      return {
        stem: formatText`A route is ${length} cm long on a map with a scale of 1:${scale}. How long is the real route?`,
        explanation: formatText`1 km is 100,000 cm, so 1 cm on the map is ${kilometresPerCentimetre} km. Then ${length} × ${kilometresPerCentimetre} = ${distance}.`,
        format: createUnitFormatter('km'),
        candidateSets: listPowersOfTen(distance),
      };
    },
  },
  speedConversion: {
    levels: [4, 5],
    create(rng) {
      const draft = createConversionDraft(
        sampleItems(rng, EQUAL_SPEEDS, 2),
        sampleNumber(rng, 2, 14),
      );
      const rule = EQUAL_SPEEDS.map(speed => speed.join(' ')).join(
        ' is exactly ',
      );
      return { ...draft, explanation: `${rule}. ${draft.explanation}` };
    },
  },
};
