import { sum } from 'es-toolkit';
import { formatCount, formatList } from '../../../utils/format';
import type { ChoiceDraft } from '../choices';
import type { Forms } from '../forms';
import { createUnitFormatter, formatMoney, formatText } from '../quantities';
import { type Rng, sampleItem, sampleItems, sampleNumber } from '../random';
import { crossMistakes } from './mistakes';

const NAMES = 'Amir Beth Chen Dara Esi Finn Hana Ivo Mere Priya Tom Zoe'.split(
  ' ',
);

/** Samples different terms with no common factor. */
function sampleRatio(rng: Rng, termCount: number): number[] {
  const terms = sampleItem(rng, [
    [2, 3, 5, 7],
    [3, 4, 5, 7],
  ]);
  return sampleItems(rng, terms, termCount);
}

function sampleDivision(rng: Rng, termCount: number, step: number) {
  const terms = sampleRatio(rng, termCount);
  const names = sampleItems(rng, NAMES, termCount);
  const onePart = step * sampleNumber(rng, 3, 12);
  const total = onePart * sum(terms);
  return {
    people: names.map((name, index) => ({ name, term: terms[index] })),
    onePart,
    premise: `${formatList(names)} share ${formatMoney(total)} in the ratio ${terms.join(':')}.`,
    working: formatText`There are ${sum(terms)} parts, so one is ${total} ÷ ${sum(terms)} = ${onePart}.`,
  };
}

export const RATIO_FORMS: Forms<ChoiceDraft> = {
  ratioShare: {
    levels: [1, 2, 3],
    create(rng, level) {
      const step = level === 1 ? 1 : 5;
      const { people, onePart, premise, working } = sampleDivision(
        rng,
        level < 3 ? 2 : 3,
        step,
      );
      const [asked, other] = sampleItems(rng, people, 2);
      return {
        stem: `${premise} How much does ${asked.name} get?`,
        explanation: `${working} ${asked.name} gets ${asked.term} of them: ${onePart} × ${asked.term} = ${onePart * asked.term}.`,
        format: formatMoney,
        candidateSets: crossMistakes({
          operand: onePart,
          slipSize: step,
          method: part => part * asked.term,
          wrongMethods: {
            [`That is ${other.name}’s share.`]: part => part * other.term,
          },
        }),
      };
    },
  },
  ratioDifference: {
    levels: [4, 5],
    create(rng, level) {
      const step = 5;
      const { people, onePart, premise, working } = sampleDivision(
        rng,
        level - 2,
        step,
      );
      const [poorer, richer] = sampleItems(rng, people, 2).sort(
        (a, b) => a.term - b.term,
      );
      const gap = richer.term - poorer.term;
      return {
        stem: `${premise} How much more does ${richer.name} get than ${poorer.name}?`,
        explanation: `${working} The gap is ${formatCount(gap, 'part')}, or ${formatMoney(onePart * gap)}.`,
        format: formatMoney,
        candidateSets: crossMistakes({
          operand: onePart,
          slipSize: step,
          method: part => part * gap,
          wrongMethods: {
            [`That is ${richer.name}’s share, not the gap.`]: part =>
              part * richer.term,
            [`That is ${poorer.name}’s share, not the gap.`]: part =>
              part * poorer.term,
            'That is only one part.': part => part,
          },
        }),
      };
    },
  },
  mixture: {
    levels: [2, 3],
    create(rng, level) {
      const [givenTerm, askedTerm] = sampleRatio(rng, 2);
      const [given, asked, unit] = sampleItem(rng, [
        ['sand', 'gravel', 'kg'],
        ['blue paint', 'white paint', 'ml'],
        ['oats', 'flour', 'g'],
        ['juice', 'water', 'ml'],
      ]);
      const step = level === 2 ? 10 : 5;
      const onePart = step * sampleNumber(rng, 3, 4 * level);
      const amount = onePart * givenTerm;
      return {
        stem: `A mix has ${given} and ${asked} in the ratio ${givenTerm}:${askedTerm}. How much ${asked} goes with ${amount} ${unit} of ${given}?`,
        explanation: `One part is ${amount} ÷ ${givenTerm} = ${onePart} ${unit}, so the ${asked} is ${onePart} × ${askedTerm} = ${onePart * askedTerm} ${unit}.`,
        format: createUnitFormatter(unit),
        candidateSets: crossMistakes({
          operand: onePart,
          slipSize: step,
          method: part => part * askedTerm,
          wrongMethods: {
            'That is the whole mix.': part => part * (givenTerm + askedTerm),
            'That is the difference between the two.': part =>
              part * Math.abs(givenTerm - askedTerm),
          },
        }),
      };
    },
  },
  directProportion: {
    levels: [1, 2],
    create(rng, level) {
      const [givenCount, askedCount] = sampleRatio(rng, 2);
      const step = level === 1 ? 10 : 5;
      const portion = sampleNumber(rng, 30, 90, step);
      const amount = portion * givenCount;
      return {
        stem: `A recipe for ${givenCount} people uses ${amount} g of ${sampleItem(rng, ['rice', 'flour', 'pasta', 'cheese'])}. How much is needed for ${askedCount}?`,
        explanation: `One person needs ${amount} ÷ ${givenCount} = ${portion} g, so ${askedCount} people need ${portion} × ${askedCount} = ${portion * askedCount} g.`,
        format: createUnitFormatter('g'),
        candidateSets: crossMistakes({
          operand: portion,
          slipSize: step,
          method: part => part * askedCount,
          wrongMethods: {
            'That is only the change in the amount.': part =>
              part * Math.abs(askedCount - givenCount),
            'That uses the ratio upside down.': part =>
              (part * givenCount ** 2) / askedCount,
          },
        }),
      };
    },
  },
  inverseProportion: {
    levels: [4, 5],
    create(rng) {
      const [givenCount, askedCount] = sampleRatio(rng, 2);
      const minutes = askedCount * sampleNumber(rng, 4, 15);
      const [workers, task] = sampleItem(rng, [
        ['pumps', 'empty a tank'],
        ['printers', 'finish a job'],
        ['machines', 'pack an order'],
      ]);
      const soloMinutes = minutes * givenCount;
      return {
        stem: `${givenCount} identical ${workers} ${task} in ${minutes} minutes. How long would ${askedCount} take?`,
        explanation: `One alone would take ${minutes} × ${givenCount} = ${soloMinutes} minutes, so ${askedCount} ${workers} take ${soloMinutes} ÷ ${askedCount} = ${soloMinutes / askedCount}.`,
        format: createUnitFormatter('min'),
        candidateSets: crossMistakes({
          operand: minutes,
          slipSize: askedCount,
          method: time => (time * givenCount) / askedCount,
          wrongMethods: {
            [`That scales the wrong way: the more ${workers}, the less time.`]:
              time => (time * askedCount) / givenCount,
          },
        }),
      };
    },
  },
};
