import { sortBy, uniq, upperFirst } from 'es-toolkit';
import type { Block } from '../../../content/types';
import { formatList } from '../../../utils/format';
import { type ChoiceDraft, OPTION_COUNT } from '../choices';
import type { Forms } from '../forms';
import {
  createUnitFormatter,
  formatMinutes,
  formatMoney,
  formatText,
  type Formatter,
} from '../quantities';
import {
  type Rng,
  sampleDistinct,
  sampleItem,
  sampleItems,
  sampleNumber,
} from '../random';
import type { Level } from '../trainers';

type Range = [min: number, max: number, step: number];

interface Feature {
  name: string;
  header: string;
  range: Range;
  isLowerBetter: boolean;
  /** The superlative for the best value. */
  best: string;
  format: Formatter;
  /** Gives the value in another unit than the table's. */
  formatConverted?: Formatter;
}

const WEIGHT: Feature = {
  name: 'weight',
  header: 'Weight (kg)',
  range: [1.1, 2.9, 0.1],
  isLowerBetter: true,
  best: 'lowest',
  format: createUnitFormatter('kg'),
  formatConverted: kilograms => formatText`${kilograms * 1000} g`,
};
const DISTANCE: Feature = {
  name: 'distance to town',
  header: 'Distance to town (km)',
  range: [0.3, 2.9, 0.1],
  isLowerBetter: true,
  best: 'shortest',
  format: createUnitFormatter('km'),
  formatConverted: kilometres => formatText`${kilometres * 1000} m`,
};
const JOURNEY_TIME: Feature = {
  name: 'journey time',
  header: 'Journey time (min)',
  range: [70, 175, 5],
  isLowerBetter: true,
  best: 'shortest',
  format: createUnitFormatter('min'),
  formatConverted: formatMinutes,
};
const BATTERY_LIFE: Feature = {
  name: 'battery life',
  header: 'Battery life (hours)',
  range: [6, 19, 1],
  isLowerBetter: false,
  best: 'longest',
  format: createUnitFormatter('hours'),
};
const RATING: Feature = {
  name: 'rating',
  header: 'Rating',
  range: [3.1, 4.9, 0.1],
  isLowerBetter: false,
  best: 'highest',
  format: rating => rating.toFixed(1),
};

const PRODUCTS: { noun: string; prices: Range; features: Feature[] }[] = [
  { noun: 'laptop', prices: [389, 949, 10], features: [WEIGHT, BATTERY_LIFE] },
  { noun: 'speaker', prices: [45, 189, 2], features: [WEIGHT, BATTERY_LIFE] },
  { noun: 'tent', prices: [85, 295, 5], features: [WEIGHT, RATING] },
  { noun: 'hotel', prices: [62, 168, 1], features: [DISTANCE, RATING] },
  { noun: 'campsite', prices: [14, 48, 1], features: [DISTANCE, RATING] },
  { noun: 'ferry', prices: [22, 79, 1], features: [JOURNEY_TIME, RATING] },
];
const BRANDS =
  'Alto Arden Corin Delta Elba Lumo Nova Orion Rialto Sable Tarn Vega'.split(
    ' ',
  );

interface Offer {
  row: number;
  brand: string;
  price: number;
  /** By feature name. */
  values: Record<string, number>;
}

function sampleOffers(rng: Rng, level: Level) {
  const { noun, prices, features } = sampleItem(rng, PRODUCTS);
  const brands = sampleItems(rng, BRANDS, Math.min(7, level + 3)).sort();
  const [priceColumn, ...featureColumns] = [
    prices,
    ...features.map(({ range }) => range),
  ].map(range =>
    sampleDistinct(brands.length, () => sampleNumber(rng, ...range)),
  );
  const offers: Offer[] = brands.map((brand, row) => ({
    row,
    brand,
    price: priceColumn[row],
    values: Object.fromEntries(
      features.map(({ name }, index) => [name, featureColumns[index][row]]),
    ),
  }));
  const table: Block = {
    type: 'table',
    title: `${upperFirst(noun)} comparison`,
    columns: [
      upperFirst(noun),
      'Price (£)',
      ...features.map(({ header }) => header),
    ],
    rows: offers.map(({ brand, price, values }) => [
      brand,
      String(price),
      ...features.map(({ name, range: [, , step] }) =>
        values[name].toFixed(step < 1 ? 1 : 0),
      ),
    ]),
  };
  return { noun, features, offers, blocks: [table] };
}

function sortBestFirst(
  offers: Offer[],
  { name, isLowerBetter }: Feature,
): Offer[] {
  return sortBy(offers, [
    ({ values }) => (isLowerBetter ? values[name] : -values[name]),
  ]);
}

/** The limit is the value of one offer, which therefore just meets it. */
function sampleCondition(
  rng: Rng,
  offers: Offer[],
  feature: Feature,
  isConverted: boolean,
) {
  const matches = sortBestFirst(offers, feature).slice(
    0,
    sampleNumber(rng, 3, offers.length - 2),
  );
  const limit = matches[matches.length - 1].values[feature.name];
  const convertedLimit = isConverted
    ? feature.formatConverted?.(limit)
    : undefined;
  return {
    matches,
    text: `a ${feature.name} of ${feature.isLowerBetter ? 'at most' : 'at least'} ${convertedLimit ?? feature.format(limit)}`,
    describeFailure: ({ brand, values }: Offer) =>
      `${brand}’s ${feature.name} is ${feature.format(values[feature.name])}, which is ${feature.isLowerBetter ? 'over' : 'under'} ${feature.format(limit)}.`,
    conversion: convertedLimit
      ? `${convertedLimit} is ${feature.format(limit)}. `
      : '',
  };
}

export const OFFER_FORMS: Forms<ChoiceDraft> = {
  priceOfBest: {
    levels: [1, 2, 3],
    create(rng, level) {
      const { noun, features, offers, blocks } = sampleOffers(rng, level);
      const feature = sampleItem(rng, features);
      const [best, runnerUp, ...others] = sortBestFirst(offers, feature);
      const [worst, ...remaining] = others.reverse();
      const [nearest] = sortBy(remaining, [
        ({ row }) => Math.abs(row - best.row),
      ]);
      const describeValue = ({ values }: Offer) =>
        feature.format(values[feature.name]);
      return {
        blocks,
        stem: `What is the price of the ${noun} with the ${feature.best} ${feature.name}?`,
        explanation: `Find the ${feature.best} ${feature.name} first: ${describeValue(best)}. That is ${best.brand}, at ${formatMoney(best.price)}.`,
        format: formatMoney,
        candidateSets: [
          [
            { value: best.price },
            ...[runnerUp, worst, nearest].map(offer => ({
              value: offer.price,
              mistake: `That is ${offer.brand}, whose ${feature.name} is ${describeValue(offer)}.`,
            })),
          ],
        ],
      };
    },
  },
  cheapestMatch: {
    levels: [2, 3, 4, 5],
    create(rng, level) {
      const { noun, features, offers, blocks } = sampleOffers(rng, level);
      const conditions = sampleItems(rng, features, level < 4 ? 1 : 2).map(
        feature => sampleCondition(rng, offers, feature, level >= 3),
      );
      const cheapestFirst = sortBy(offers, ['price']);
      const matches = cheapestFirst.filter(offer =>
        conditions.every(condition => condition.matches.includes(offer)),
      );
      const candidates = uniq([...matches.slice(0, 2), ...cheapestFirst])
        .slice(0, OPTION_COUNT)
        .map(offer => {
          const unmet = conditions.find(
            condition => !condition.matches.includes(offer),
          );
          return {
            value: offer.row,
            mistake: unmet?.describeFailure(offer),
          };
        });
      // The cheapest of all is usually a trap, and only sometimes the answer.
      const isUsable =
        matches.length > 1 &&
        (matches[0] !== cheapestFirst[0] || sampleNumber(rng, 1, 3) === 1);
      return {
        blocks,
        stem: `Which is the cheapest ${noun} with ${conditions.map(({ text }) => text).join(' and ')}?`,
        explanation: `${conditions.map(({ conversion }) => conversion).join('')}Rule rows out before comparing prices. Cheapest first, that leaves ${formatList(matches.map(({ brand, price }) => `${brand} (${formatMoney(price)})`))}.`,
        format: row => offers[row].brand,
        candidateSets: isUsable ? [candidates] : [],
      };
    },
  },
};
