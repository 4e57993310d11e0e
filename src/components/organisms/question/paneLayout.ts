import { sumBy } from 'es-toolkit';
import type { Block, Stimulus } from '../../../content/types';
import { typography } from '../../../theme';

export type PaneName = 'stimulus' | 'question';

/** The mean advance of a character of running text, in em. */
const CHARACTER_WIDTH = 0.52;
const LINES_PER_TABLE_ROW = 1.25;
const LINES_BETWEEN_BLOCKS = 0.5;

/** The greatest height of a short stimulus, as a fraction of the screen's. */
const MAX_SHORT_FRACTION = 0.33;
const MAX_COMPACT_SHORT_FRACTION = 0.15;

interface PaneMetrics {
  paneContentWidth: number;
  screenHeight: number;
  fontScale: number;
}

function estimateLineCount(block: Block, lineLength: number): number {
  const countLines = (text: string) => Math.ceil(text.length / lineLength);
  switch (block.type) {
    case 'paragraph':
      return countLines(block.text);
    case 'list':
      return sumBy(block.items, countLines);
    case 'table':
      return (
        countLines(block.title) + (block.rows.length + 1) * LINES_PER_TABLE_ROW
      );
    default:
      return Infinity;
  }
}

/**
 * Returns the stacked pane that is sized to its content first; the other takes what is left. It
 * estimates, because measuring would lay each question out twice.
 */
export function chooseFittedPane(
  { blocks }: Stimulus,
  { paneContentWidth, screenHeight, fontScale }: PaneMetrics,
  isCompact: boolean,
): PaneName {
  const { fontSize, lineHeight } = typography.passage;
  const lineLength =
    paneContentWidth / (CHARACTER_WIDTH * fontSize * fontScale);
  const lineCount = sumBy(
    blocks,
    block => estimateLineCount(block, lineLength) + LINES_BETWEEN_BLOCKS,
  );
  const maxFraction = isCompact
    ? MAX_COMPACT_SHORT_FRACTION
    : MAX_SHORT_FRACTION;
  return lineCount * lineHeight * fontScale <= maxFraction * screenHeight
    ? 'stimulus'
    : 'question';
}
