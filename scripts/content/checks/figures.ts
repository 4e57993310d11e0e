import { sumBy } from 'es-toolkit';
import { findOptionVennLayout } from '../../../src/components/organisms/figures/optionVennLayouts';
import { findVennLayout } from '../../../src/components/organisms/figures/vennLayouts';
import {
  formatRegionKeys,
  type VennLabels,
  type VennLayout,
} from '../../../src/components/organisms/figures/vennRegions';
import type {
  Block,
  BlockOfType,
  QuestionRecord,
} from '../../../src/content/types';
import { findDuplicates, getOptionFigures } from '../sets';

const DIAGRAM_OPTIONS = ['Diagram A', 'Diagram B', 'Diagram C', 'Diagram D'];

function checkLabelLengths(
  { regions, outside = '' }: VennLabels,
  { maxLabelLength }: VennLayout,
): string[] {
  return [...Object.values(regions), outside]
    .filter(label => label.length > maxLabelLength)
    .map(
      label =>
        `Venn label "${label}" has ${label.length} characters, expected at most ${maxLabelLength}`,
    );
}

function checkVennBlock(block: BlockOfType<'venn'>): string[] {
  const layout = findVennLayout(block);
  if (!layout) {
    return [`Venn diagram of ${block.sets.length} sets needs a layout`];
  }
  if (layout.paths.length !== block.sets.length) {
    return [
      `Venn diagram has ${block.sets.length} sets, expected ${layout.paths.length} for layout "${block.layout}"`,
    ];
  }
  const keys = formatRegionKeys(block.regions);
  const expectedKeys = formatRegionKeys(layout.labelPoints);
  return keys === expectedKeys
    ? checkLabelLengths(block, layout)
    : [`Venn regions are ${keys}, expected ${expectedKeys}`];
}

export function checkBlock(block: Block): string[] {
  switch (block.type) {
    case 'table':
      return block.rows
        .filter(row => row.length !== block.columns.length)
        .map(
          row =>
            `table row "${row[0]}" has ${row.length} cells, expected ${block.columns.length}`,
        );
    case 'bar':
    case 'line':
      return block.series
        .filter(series => series.values.length !== block.categories.length)
        .map(
          series =>
            `series "${series.name}" has ${series.values.length} values, expected ${block.categories.length}`,
        );
    case 'pie': {
      const total = sumBy(block.slices, slice => slice.value);
      const expectedTotal = block.unit
        ? { '%': 100, '°': 360 }[block.unit]
        : total;
      return Math.abs(total - expectedTotal) < 1e-6
        ? []
        : [`pie slices total ${total}, expected ${expectedTotal}`];
    }
    case 'venn':
      return checkVennBlock(block);
    default:
      return [];
  }
}

function checkOptionDiagram(setCount: number, diagram: VennLabels): string[] {
  const layout = findOptionVennLayout(setCount, diagram);
  return layout
    ? checkLabelLengths(diagram, layout)
    : [
        `no layout of ${setCount} sets has the regions ${formatRegionKeys(diagram.regions)}`,
      ];
}

export function checkOptionFigures(question: QuestionRecord): string[] {
  const optionFigures = getOptionFigures(question);
  if (!optionFigures) {
    return [];
  }
  const { sets, diagrams } = optionFigures;
  const errors = diagrams.flatMap(diagram =>
    checkOptionDiagram(sets.length, diagram),
  );
  if (question.options.join() !== DIAGRAM_OPTIONS.join()) {
    errors.push(
      `options with optionFigures must be ${DIAGRAM_OPTIONS.join(', ')}`,
    );
  }
  const serialisedDiagrams = diagrams.map(({ regions, outside }) =>
    JSON.stringify([Object.entries(regions).sort(), outside]),
  );
  if (findDuplicates(serialisedDiagrams).length > 0) {
    errors.push('two option diagrams are equal');
  }
  return errors;
}
