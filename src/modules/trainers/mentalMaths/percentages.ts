import { mapValues } from 'es-toolkit';
import type { ChoiceDraft } from '../choices';
import type { Forms } from '../forms';
import {
  formatMoney,
  formatPercentage,
  formatText,
  formatValue,
} from '../quantities';
import { sampleItem, sampleNumber } from '../random';
import { crossMistakes } from './mistakes';
import {
  explainPercentOf,
  explainShare,
  explainWhole,
  getAmountStep,
  getBasePercent,
  listMistakenPercents,
  sampleAmount,
  sampleShare,
} from './percentWorking';

const PERCENTS_BY_LEVEL = [
  [5, 20, 25, 30, 40, 60, 70, 75, 80],
  [15, 35, 45, 55, 90],
  [4, 6, 9, 11, 12.5, 19, 21, 49],
  [7.5, 17.5, 37.5, 62.5],
];

const GROUPS = [
  ['patients', 'were admitted'],
  ['tickets', 'were sold online'],
  ['applicants', 'were interviewed'],
  ['parcels', 'arrived early'],
  ['seedlings', 'flowered'],
  ['households', 'replied'],
];

export const PERCENTAGE_FORMS: Forms<ChoiceDraft> = {
  percentOf: {
    levels: [1, 2, 3, 4],
    create(rng, level) {
      const percent = sampleItem(rng, PERCENTS_BY_LEVEL[level - 1]);
      const amount = sampleAmount(rng, percent, level);
      const [things, outcome] = sampleItem(rng, GROUPS);

      return {
        ...sampleItem(rng, [
          {
            stem: formatText`What is ${percent}% of ${amount}?`,
            format: formatValue,
          },
          {
            stem: `A club spends ${percent}% of its ${formatMoney(amount)} grant. How much is that?`,
            format: formatMoney,
          },
          {
            stem: formatText`${percent}% of ${amount} ${things} ${outcome}. How many is that?`,
            format: formatValue,
          },
        ]),
        explanation: explainPercentOf(percent, amount),
        candidateSets: crossMistakes({
          operand: amount,
          slipSize: getAmountStep(percent),
          method: whole => (whole * percent) / 100,
          wrongMethods: mapValues(
            listMistakenPercents(percent),
            other => (whole: number) => (whole * other) / 100,
          ),
        }).filter(candidates =>
          candidates.every(({ value }) => value < amount),
        ),
      };
    },
  },
  percentShare: {
    levels: [1, 3, 4],
    create(rng, level) {
      const share = sampleShare(rng, level);
      const { whole } = share;
      const [things, outcome] = sampleItem(rng, GROUPS);
      return {
        stem: formatText`${share.part} of ${whole} ${things} ${outcome}. What percentage is that?`,
        explanation: explainShare(share),
        format: formatPercentage,
        candidateSets: crossMistakes({
          operand: share.part,
          slipSize: share.base,
          method: part => (100 * part) / whole,
          wrongMethods: {
            'That is the share of the others.': part =>
              100 - (100 * part) / whole,
            'That divides by the others, not by the total.': part =>
              (100 * part) / (whole - part),
            'That is the number itself, not a percentage.': part => part,
          },
        }).filter(candidates => candidates.every(({ value }) => value < 100)),
      };
    },
  },
  wholeFromPercent: {
    levels: [3, 4],
    create(rng, level) {
      const percent = sampleItem(
        rng,
        level === 3 ? [30, 40, 60, 70, 75] : [15, 35, 45, 55],
      );
      const step = percent / getBasePercent(percent);
      const amount = step * sampleNumber(rng, 6, 24);
      return {
        stem: sampleItem(rng, [
          `You have saved £${amount}, which is ${percent}% of the price of a coat. What is the full price?`,
          `A cake sale has raised £${amount}, which is ${percent}% of its target. What is the full target?`,
        ]),
        explanation: explainWhole(amount, percent),
        format: formatMoney,
        candidateSets: crossMistakes({
          operand: amount,
          slipSize: step,
          method: part => (100 * part) / percent,
          wrongMethods: {
            'That is only what is still to come.': part =>
              (100 * part) / percent - part,
            [`That adds ${100 - percent}% of £${amount}, not ${100 - percent}% of the whole.`]:
              part => (part * (200 - percent)) / 100,
          },
        }),
      };
    },
  },
  percentOfPercent: {
    levels: [4, 5],
    create(rng) {
      const outer = sampleItem(rng, [20, 40, 60, 80]);
      const inner = sampleItem(rng, [15, 25, 30, 35, 45, 55, 70, 75]);
      const [group, members, trait] = sampleItem(rng, [
        ['staff', 'nurses', 'work nights'],
        ['visitors', 'students', 'book online'],
        ['patients', 'adults', 'come by bus'],
      ]);
      return {
        stem: `${outer}% of ${group} are ${members}, and ${inner}% of those ${members} ${trait}. What percentage of ${group} are ${members} who ${trait}?`,
        explanation: `Take ${inner}% of ${outer}. ${explainPercentOf(inner, outer)}`,
        format: formatPercentage,
        candidateSets: crossMistakes({
          operand: inner,
          slipSize: 5,
          method: percent => (outer * percent) / 100,
          wrongMethods: {
            [`That is the ${members} who do not ${trait}.`]: percent =>
              (outer * (100 - percent)) / 100,
            [`That takes ${inner}% of the other ${group}.`]: percent =>
              ((100 - outer) * percent) / 100,
          },
        }),
      };
    },
  },
};
