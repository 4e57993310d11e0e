import type { BlockOfType } from '../../../content/types';
import { formatList, formatNumber } from '../../../utils/format';
import { findVennLayout } from './vennLayouts';
import { listRegionKeys, type VennLabels } from './vennRegions';

export const LETTERS = 'ABCDEF';

const REGIONS_INTRODUCTION = 'It has these regions and no others.';

export function describeSeriesChart({
  type,
  title,
  valueLabel,
  categoryLabel,
  categories,
  series,
}: BlockOfType<'bar' | 'line'>): string {
  const sentences = series.map(
    ({ name, values }) =>
      `${name}: ${categories.map((category, index) => `${category}, ${formatNumber(values[index])}`).join('; ')}.`,
  );
  return [
    `${type === 'bar' ? 'Bar' : 'Line'} chart: ${title}.`,
    `${valueLabel} by ${categoryLabel}.`,
    ...sentences,
  ].join(' ');
}

export function describePieChart({
  title,
  slices,
  unit,
}: BlockOfType<'pie'>): string {
  return `Pie chart: ${title}. ${slices.map(({ label, value }) => `${label}, ${formatNumber(value)}${unit ?? ''}`).join('; ')}.`;
}

function describeRegions(
  sets: string[],
  { regions, outside }: VennLabels,
): string[] {
  const sentences = listRegionKeys(regions).map(key => {
    const names = formatList(
      sets.filter((_, index) => key.includes(LETTERS[index])),
    );
    return regions[key] ? `${names} only: ${regions[key]}.` : `${names} only.`;
  });
  return outside ? [...sentences, `Outside every set: ${outside}.`] : sentences;
}

export function describeVennDiagram(block: BlockOfType<'venn'>): string {
  const shapeSentences = (findVennLayout(block)?.legendShapes ?? []).map(
    ({ name }, index) => `The ${name} is ${block.sets[index]}.`,
  );
  return [
    `Venn diagram: ${block.title}.`,
    ...shapeSentences,
    ...(block.layout ? [REGIONS_INTRODUCTION] : []),
    ...describeRegions(block.sets, block),
  ].join(' ');
}

export function describeOptionDiagram(
  sets: string[],
  diagram: VennLabels,
): string {
  return [REGIONS_INTRODUCTION, ...describeRegions(sets, diagram)].join(' ');
}
