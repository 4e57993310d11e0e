import { sumBy } from 'es-toolkit';
import {
  CELL_PADDING,
  getColumnAlignments,
  getColumnWidths,
} from './tableColumns';
import { estimateMaxWidth } from './textWidth';

const TABLE_WIDTH = 288;
const TABLE = {
  columns: ['Ticket', 'Fare on a weekday before noon', 'Peak'],
  rows: [
    ['Adult', '£8.40', '£11.20'],
    ['Van up to 5 m', '£45.00', '£58.50'],
  ],
};

const sumWidths = widths => sumBy(widths, width => width);

test.each([
  ['counts', 'right', ['600', '1,950']],
  ['prices', 'right', ['£14.00', '$9', '25p']],
  ['quantities with units', 'right', ['31 kg', '37.5%']],
  ['times with an exception', 'right', ['08:40', 'No stop', '09:07']],
  ['a number among placeholders', 'right', ['?', '–', '4']],
  ['words', 'left', ['Letter', 'Text']],
  ['phrases with numbers', 'left', ['Up to $14,000', '2 and 3']],
  ['ranges', 'left', ['0–14', '15–29']],
])('getColumnAlignments aligns %s to the %s', (_, expected, cells) => {
  const table = { columns: ['Header'], rows: cells.map(cell => [cell]) };
  expect(getColumnAlignments(table)).toEqual([expected]);
});

describe('getColumnWidths', () => {
  test.each([288, 328, 518])('fills a table width of %d', tableWidth => {
    expect(sumWidths(getColumnWidths(TABLE, tableWidth, 1))).toBeCloseTo(
      tableWidth,
    );
  });

  test('unwraps a cell before a header', () => {
    const [ticketWidth] = getColumnWidths(TABLE, TABLE_WIDTH, 1);
    expect(ticketWidth - 2 * CELL_PADDING).toBeGreaterThanOrEqual(
      estimateMaxWidth(['Van up to 5 m'], 14),
    );
  });

  test('keeps the longest word whole at 200% text', () => {
    const [, , peakWidth] = getColumnWidths(TABLE, TABLE_WIDTH, 2);
    expect(peakWidth - 2 * CELL_PADDING).toBeGreaterThanOrEqual(
      estimateMaxWidth(['£58.50'], 28),
    );
  });

  test('exceeds the table width when the longest words do not fit', () => {
    expect(sumWidths(getColumnWidths(TABLE, TABLE_WIDTH, 2))).toBeGreaterThan(
      TABLE_WIDTH,
    );
  });
});
