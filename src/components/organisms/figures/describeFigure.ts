import type { BlockOfType } from '../../../content/types';
import { formatList, formatNumber } from '../../../utils/format';

export const LETTERS = 'ABCDEF';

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

export function describeVennDiagram({
  title,
  sets,
  regions,
  outside,
}: BlockOfType<'venn'>): string {
  const sentences = Object.entries(regions).map(
    ([key, value]) =>
      `${formatList(sets.filter((_, index) => key.includes(LETTERS[index])))} only: ${value}.`,
  );
  return [
    `Venn diagram: ${title}.`,
    ...sentences,
    ...(outside ? [`Outside every set: ${outside}.`] : []),
  ].join(' ');
}
