import { sum, windowed } from 'es-toolkit';
import { type Checkpoint, isQuestionCheckpoint } from './checkpoints';

/**
 * Returns the ideal elapsed time after each question. The line passes through every question
 * checkpoint and ends at `endSeconds`. In between, it shares the time in proportion to `weights`.
 */
export function buildIdealLine(
  weights: readonly number[],
  checkpoints: readonly Checkpoint[],
  endSeconds: number,
): number[] {
  const anchors = [
    { questionCount: 0, elapsedSeconds: 0 },
    ...checkpoints.filter(isQuestionCheckpoint),
    { questionCount: weights.length, elapsedSeconds: endSeconds },
  ];
  return windowed(anchors, 2).flatMap(([start, end]) => {
    const segment = weights.slice(start.questionCount, end.questionCount);
    const segmentSeconds = end.elapsedSeconds - start.elapsedSeconds;
    const totalWeight = sum(segment);
    let usedWeight = 0;
    return segment.map(weight => {
      usedWeight += weight;
      return start.elapsedSeconds + (segmentSeconds * usedWeight) / totalWeight;
    });
  });
}
