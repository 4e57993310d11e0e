// The phrases that every screen uses for a checkpoint and its result.
import type { CheckpointMeasure } from '../modules/checkpoints/checkpointResults';
import type { Checkpoint } from '../modules/checkpoints/checkpoints';
import { NOTICEABLE_GAP_SECONDS } from '../modules/findings/paceVerdict';
import { formatClock, formatCount, formatDuration } from '../utils/format';

export function describeCheckpoint(checkpoint: Checkpoint): string {
  const task =
    checkpoint.kind === 'sweep'
      ? 'Sweep for blanks'
      : `Finish question ${checkpoint.questionCount}`;
  return `${task} with ${formatClock(checkpoint.secondsLeft)} left`;
}

const getSide = (lag: number) => (lag > 0 ? 'behind' : 'ahead');

export function describeMeasure(measure: CheckpointMeasure): string {
  switch (measure.kind) {
    case 'time': {
      const seconds = Math.abs(measure.secondsBehind);
      return seconds < NOTICEABLE_GAP_SECONDS
        ? 'On time'
        : `${formatDuration(seconds)} ${getSide(measure.secondsBehind)}`;
    }
    case 'questions':
      return measure.questionsBehind === 0
        ? 'On time'
        : `${formatCount(Math.abs(measure.questionsBehind), 'question')} ${getSide(measure.questionsBehind)}`;
    case 'blanks':
      return measure.blankCount === 0
        ? 'No blanks'
        : formatCount(measure.blankCount, 'blank');
    case 'unreached':
      return 'Not reached';
    case 'unreported':
      return 'No entry';
  }
}
