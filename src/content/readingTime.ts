import { clamp, meanBy, sumBy } from 'es-toolkit';
import type { Block, QuestionRecord, Stimulus } from './types';

const WORDS_PER_SECOND = 5;
const SECONDS_PER_FIGURE = 10;

function estimateBlockSeconds(block: Block): number {
  if (block.type !== 'paragraph' && block.type !== 'list') {
    return SECONDS_PER_FIGURE;
  }
  const text = block.type === 'list' ? block.items.join(' ') : block.text;
  return text.split(' ').length / WORDS_PER_SECOND;
}

/**
 * The first target on a stimulus includes its reading time, which is estimated as the excess over
 * the mean of the other targets. The stimulus's length bounds it, as that question may also be hard.
 */
export function estimateReadingSeconds(
  stimulus: Stimulus,
  [first, ...others]: readonly QuestionRecord[],
): number {
  if (others.length === 0) {
    return 0;
  }
  const excessSeconds =
    first.targetSeconds - meanBy(others, other => other.targetSeconds);
  return Math.round(
    clamp(excessSeconds, 0, sumBy(stimulus.blocks, estimateBlockSeconds)),
  );
}
