import { typography } from '../../../theme';
import { sumBy } from '../../../utils/collections';

export const CELL_PADDING = 5;

/** An upper estimate of a character's width in the app's font, in em. */
function getCharacterWidth(character: string): number {
  if (/[mwMW%]/.test(character)) {
    return 1;
  }
  if (/[ilI.,:;' ]/.test(character)) {
    return 0.3;
  }
  if (/[ftr()/-]/.test(character)) {
    return 0.44;
  }
  return /[A-Z]/.test(character) ? 0.74 : 0.64;
}

/**
 * React Native has no table layout. Each column gets the width of its longest word, and the rest of
 * `tableWidth` goes to the columns whose text would otherwise wrap. `rows[0]` is the header.
 */
export function getColumnWidths(
  rows: string[][],
  tableWidth: number,
  fontScale: number,
): number[] {
  const columns = rows[0].map((_, columnIndex) => {
    const measureLongest = (splitCell: (cell: string) => string[]) => {
      const textWidths = rows.flatMap((row, rowIndex) => {
        const { fontSize } =
          rowIndex === 0 ? typography.captionBold : typography.body;
        return splitCell(row[columnIndex]).map(
          text => sumBy([...text], getCharacterWidth) * fontSize * fontScale,
        );
      });
      return Math.max(...textWidths) + 2 * CELL_PADDING;
    };
    const minWidth = measureLongest(cell => cell.split(' '));
    return {
      minWidth,
      weight: measureLongest(cell => [cell]) - minWidth + 2 * CELL_PADDING,
    };
  });
  const spareWidth = Math.max(
    0,
    tableWidth - sumBy(columns, column => column.minWidth),
  );
  const totalWeight = sumBy(columns, column => column.weight);
  return columns.map(
    ({ minWidth, weight }) => minWidth + (spareWidth * weight) / totalWeight,
  );
}
