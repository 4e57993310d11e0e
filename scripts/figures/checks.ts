import { sumBy } from 'es-toolkit';
import type { VennLabels } from '../../src/components/organisms/figures/vennRegions';
import type { BlockOfType } from '../../src/content/types';
import type { Box, VennLabel, Word } from './measure';

const MIN_FONT_SIZE = 12;
/** Absorbs sub-pixel rounding, in points. */
const TOLERANCE = 0.5;

function isInside(inner: Box, outer: Box): boolean {
  return (
    inner.left >= outer.left - TOLERANCE &&
    inner.right <= outer.right + TOLERANCE &&
    inner.top >= outer.top - TOLERANCE &&
    inner.bottom <= outer.bottom + TOLERANCE
  );
}

function isOverlapping(a: Box, b: Box): boolean {
  return (
    Math.min(a.right, b.right) > Math.max(a.left, b.left) &&
    Math.min(a.bottom, b.bottom) > Math.max(a.top, b.top)
  );
}

export function checkWords(words: Word[]): string[] {
  const errors: string[] = [];
  for (const { text, labelIndex, fontSize, boxes, container } of words) {
    if (fontSize < MIN_FONT_SIZE) {
      errors.push(
        `"${text}" has font size ${fontSize}, expected at least ${MIN_FONT_SIZE}`,
      );
    }
    if (boxes.length > 1) {
      errors.push(`"${text}" is broken across ${boxes.length} lines`);
    }
    if (!boxes.every(box => isInside(box, container))) {
      errors.push(`"${text}" is clipped`);
    }
    for (const other of words) {
      if (
        other.labelIndex > labelIndex &&
        isOverlapping(boxes[0], other.boxes[0])
      ) {
        errors.push(`"${text}" overlaps "${other.text}"`);
      }
    }
  }
  return errors;
}

/** A table may exceed `contentWidth` only if the longest words of its columns do. */
export function checkTableWidth(
  block: BlockOfType<'table'>,
  words: Word[],
  tableWidth: number,
  contentWidth: number,
): string[] {
  const minWidth = sumBy([...block.columns.keys()], columnIndex =>
    Math.max(
      ...words
        .filter(word => word.columnIndex === columnIndex)
        .map(
          ({ boxes: [box], containerInset }) =>
            box.right - box.left + containerInset,
        ),
    ),
  );
  return tableWidth > contentWidth + TOLERANCE && minWidth <= contentWidth
    ? [`table scrolls, but its columns fit in ${Math.ceil(minWidth)} points`]
    : [];
}

export function checkVennLabels(
  { regions, outside }: VennLabels,
  labels: VennLabel[],
): string[] {
  const expectedLabels = outside ? { ...regions, '': outside } : regions;
  return Object.entries(expectedLabels)
    .filter(
      ([key, expectedText]) =>
        expectedText !== '' &&
        !labels.some(
          ({ text, regionKeys }) =>
            text === expectedText && regionKeys.join() === key,
        ),
    )
    .map(([key, text]) => `"${text}" is not inside exactly the sets "${key}"`);
}
