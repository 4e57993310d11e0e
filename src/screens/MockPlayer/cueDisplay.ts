import {
  describeCheckpoint,
  describeMeasure,
} from '../../config/checkpointPhrases';
import type { CheckpointCue } from '../../modules/checkpoints/cues';
import type { Tone } from '../../theme';
import { formatClock, formatCount } from '../../utils/format';

export interface CueDisplay {
  /** Fits one line of a small screen. */
  text: string;
  /** Never green, which means "right" beside a question. */
  tone: Tone;
}

const describeLag = (secondsBehind: number) =>
  describeMeasure({ kind: 'time', secondsBehind });

export function describeCue(cue: CheckpointCue): CueDisplay {
  switch (cue.kind) {
    case 'upcoming':
      return { text: describeCheckpoint(cue.checkpoint), tone: 'neutral' };
    case 'overdue':
      return {
        text: `Question ${cue.checkpoint.questionCount} was due with ${formatClock(cue.checkpoint.secondsLeft)} left`,
        tone: 'warning',
      };
    case 'met':
      return {
        text: `Checkpoint met · ${describeLag(cue.secondsBehind)}`,
        tone: 'ahead',
      };
    case 'missed':
      return {
        text: `${describeLag(cue.secondsBehind)} · Park a long one`,
        tone: 'warning',
      };
    case 'sweep':
      return cue.blankCount === 0
        ? { text: 'Sweep done · No blanks', tone: 'neutral' }
        : {
            text: `Sweep now · ${formatCount(cue.blankCount, 'blank')} to fill`,
            tone: 'warning',
          };
  }
}
