import { uniq } from 'es-toolkit';
import type { Stimulus } from '../../../content/types';
import { splitSentences } from '../../../modules/trainers/scanning/sentences';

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

/** Returns the sentences of `stimulus` that hold `quotes`, in its order. A quote that spans sentences stands for itself. */
export function findQuotedSentences(
  { blocks }: Pick<Stimulus, 'blocks'>,
  quotes: readonly string[],
): string[] {
  const paragraphs = blocks.flatMap(block =>
    block.type === 'paragraph' ? block.text : [],
  );
  return paragraphs.flatMap(paragraph =>
    uniq(
      quotes
        .filter(quote => paragraph.includes(quote))
        .sort((a, b) => paragraph.indexOf(a) - paragraph.indexOf(b))
        .map(
          quote =>
            splitSentences(paragraph).find(sentence =>
              sentence.includes(quote),
            ) ?? quote,
        ),
    ),
  );
}
