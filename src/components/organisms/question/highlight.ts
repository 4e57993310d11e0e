import { uniq } from 'es-toolkit';

export interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** Splits `text` around the first occurrence of each quote. Quotes may overlap. */
export function splitByQuotes(
  text: string,
  quotes: readonly string[],
): TextSegment[] {
  const ranges = quotes
    .filter(quote => text.includes(quote))
    .map(quote => ({
      start: text.indexOf(quote),
      end: text.indexOf(quote) + quote.length,
    }));
  const boundaries = uniq([
    0,
    text.length,
    ...ranges.flatMap(({ start, end }) => [start, end]),
  ]).sort((a, b) => a - b);
  return boundaries.slice(0, -1).map((offset, index) => ({
    text: text.slice(offset, boundaries[index + 1]),
    isHighlighted: ranges.some(
      ({ start, end }) => offset >= start && offset < end,
    ),
  }));
}
