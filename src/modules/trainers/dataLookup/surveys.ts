import type { Block } from '../../../content/types';
import { type ChoiceDraft, crossSlips } from '../choices';
import type { Forms } from '../forms';
import { formatPercentage, formatText, formatValue } from '../quantities';
import { type Rng, sampleItem, sampleItems } from '../random';

const SURVEYS = [
  ['Usual way to work', 'Bus Train Car Bicycle Tram'],
  ['Main source of news', 'Radio Television Websites Podcasts Newspapers'],
  ['Favourite exercise', 'Running Swimming Cycling Rowing Walking'],
  ['Evening class chosen', 'Pottery Spanish Drawing Cookery Yoga'],
  ['Preferred reminder', 'Text Email Letter Call App'],
  ['Usual morning drink', 'Tea Coffee Juice Water Milk'],
].map(([topic, labels]) => ({ topic, labels: labels.split(' ') }));

const SLICE_VALUES = {
  '%': [
    [34, 26, 19, 12, 9],
    [31, 24, 21, 16, 8],
    [38, 22, 17, 14, 9],
    [29, 27, 18, 15, 11],
    [35, 28, 16, 13, 8],
    [32, 23, 19, 14, 12],
    [41, 21, 18, 13, 7],
  ],
  '°': [
    [96, 84, 72, 60, 48],
    [120, 90, 66, 54, 30],
    [108, 88, 76, 52, 36],
    [135, 80, 65, 45, 35],
  ],
};

/** `slices` is in another random order than the chart's. */
function sampleSurvey(rng: Rng, unit: '%' | '°') {
  const { topic, labels } = sampleItem(rng, SURVEYS);
  const values = sampleItems(
    rng,
    sampleItem(rng, SLICE_VALUES[unit]),
    labels.length,
  );
  const slices = labels.map((label, index) => ({
    label,
    value: values[index],
  }));
  const fullValue = unit === '%' ? 100 : 360;
  const peoplePerUnit = sampleItem(
    rng,
    unit === '%' ? [2, 3, 4, 5, 6, 20] : [2, 3, 5],
  );
  const title = formatText`${topic} (${fullValue * peoplePerUnit} people, one answer each)`;
  const blocks: Block[] = [{ type: 'pie', title, unit, slices }];
  return {
    blocks,
    fullValue,
    peoplePerUnit,
    slices: sampleItems(rng, slices, slices.length),
  };
}

export const SURVEY_FORMS: Forms<ChoiceDraft> = {
  combinedShare: {
    levels: [1, 2],
    create(rng) {
      const { blocks, slices } = sampleSurvey(rng, '%');
      const [first, second, third, fourth] = slices;
      return {
        blocks,
        stem: `What percentage answered “${first.label}” or “${second.label}”?`,
        explanation: `Add the two slices: ${first.value} + ${second.value} = ${first.value + second.value}.`,
        format: formatPercentage,
        candidateSets: crossSlips(
          { first, second },
          pair => pair.first.value + pair.second.value,
          [
            {
              change: { first: third },
              mistake: `That reads ${third.label} in place of ${first.label}.`,
            },
          ],
          [
            {
              change: { second: fourth },
              mistake: `That reads ${fourth.label} in place of ${second.label}.`,
            },
          ],
        ),
      };
    },
  },
  sliceCount: {
    levels: [3, 4, 5],
    create(rng, level) {
      const unit = level === 3 ? '%' : sampleItem(rng, ['%', '°'] as const);
      const { blocks, slices, fullValue, peoplePerUnit } = sampleSurvey(
        rng,
        unit,
      );
      const [slice, ...otherSlices] = slices;
      const peopleCount = fullValue * peoplePerUnit;
      return {
        blocks,
        stem: `How many people answered “${slice.label}”?`,
        explanation: formatText`${fullValue}${unit} is ${peopleCount} people, so 1${unit} is ${peoplePerUnit}. The ${slice.label} slice is ${slice.value}${unit}: ${slice.value} × ${peoplePerUnit} = ${slice.value * peoplePerUnit}.`,
        format: formatValue,
        candidateSets: crossSlips(
          {
            value: slice.value,
            countPeople: (value: number) => value * peoplePerUnit,
          },
          ({ value, countPeople }) => countPeople(value),
          otherSlices.map(({ label, value }) => ({
            change: { value },
            mistake: `That reads ${label} in place of ${slice.label}.`,
          })),
          [
            {
              change: { countPeople: value => value },
              mistake: 'That gives the slice’s size, not a number of people.',
            },
            {
              change: {
                countPeople: value => (fullValue - value) * peoplePerUnit,
              },
              mistake: 'That counts those who gave any other answer.',
            },
          ],
        ),
      };
    },
  },
};
