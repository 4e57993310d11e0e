import { sum } from 'es-toolkit';
import type { BlockOfType } from '../../../content/types';
import { typography } from '../../../theme';
import { estimateMaxWidth, splitIntoWords } from './textWidth';

export const CELL_PADDING = 6;
export const CELL_BORDER_WIDTH = 1;

/** A quantity such as "1,950", "£14.00", "08:12", "37.5%" or "31 kg". */
const NUMBER_PATTERN = /^[-−+]?[£$€]?\d[\d,.:]*( ?[a-z%°]{1,3})?$/i;
const PLACEHOLDERS = ['?', '–'];

type Table = Pick<BlockOfType<'table'>, 'columns' | 'rows'>;

/** A column is right-aligned if most of its cells, placeholders aside, are numbers. */
export function getColumnAlignments({
  columns,
  rows,
}: Table): ('left' | 'right')[] {
  return columns.map((_, index) => {
    const cells = rows
      .map(row => row[index])
      .filter(cell => !PLACEHOLDERS.includes(cell));
    const numberCount = cells.filter(cell => NUMBER_PATTERN.test(cell)).length;
    return numberCount > cells.length / 2 ? 'right' : 'left';
  });
}

/** Moves `widths` towards `targetWidths` in proportion, as far as `tableWidth` allows. */
function growWidths(
  widths: number[],
  targetWidths: number[],
  tableWidth: number,
): number[] {
  const spareWidth = tableWidth - sum(widths);
  const deficits = widths.map((width, index) =>
    Math.max(0, targetWidths[index] - width),
  );
  const totalDeficit = sum(deficits);
  if (spareWidth <= 0 || totalDeficit === 0) {
    return widths;
  }
  const fraction = Math.min(1, spareWidth / totalDeficit);
  return widths.map((width, index) => width + fraction * deficits[index]);
}

/**
 * React Native has no table layout. Each column gets the width of its longest word, even beyond
 * `tableWidth`. Spare width unwraps the cells first, then the headers, and the rest is shared equally.
 */
export function getColumnWidths(
  { columns, rows }: Table,
  tableWidth: number,
  fontScale: number,
): number[] {
  const getCellWidth = (texts: string[], variant: 'body' | 'captionBold') =>
    estimateMaxWidth(texts, typography[variant].fontSize * fontScale) +
    2 * CELL_PADDING +
    CELL_BORDER_WIDTH;
  const cellsByColumn = columns.map((_, index) => rows.map(row => row[index]));
  const wordWidths = columns.map((header, index) =>
    Math.max(
      getCellWidth(splitIntoWords([header]), 'captionBold'),
      getCellWidth(splitIntoWords(cellsByColumn[index]), 'body'),
    ),
  );
  const cellWidths = cellsByColumn.map(cells => getCellWidth(cells, 'body'));
  const headerWidths = columns.map(header =>
    getCellWidth([header], 'captionBold'),
  );

  let widths = growWidths(wordWidths, cellWidths, tableWidth);
  widths = growWidths(widths, headerWidths, tableWidth);
  const spareWidth = Math.max(0, tableWidth - sum(widths));
  return widths.map(width => width + spareWidth / columns.length);
}
