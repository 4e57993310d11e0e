import type { Session } from '../exam/records';
import {
  getPaceVerdict,
  NOTICEABLE_GAP_SECONDS,
} from '../findings/paceVerdict';
import { canReadAsAhead, type SectionPacing } from '../reports/pacing';
import { type Checkpoint, listSessionCheckpoints } from './checkpoints';

/** What was measured at a checkpoint. A negative lag is a lead. */
export type CheckpointMeasure =
  | { kind: 'time'; secondsBehind: number }
  | { kind: 'questions'; questionsBehind: number }
  | { kind: 'blanks'; blankCount: number }
  | { kind: 'unreached' | 'unreported' };

export interface CheckpointResult {
  checkpoint: Checkpoint;
  /** Null if the checkpoint cannot be judged. */
  isMet: boolean | null;
  measure: CheckpointMeasure;
}

/** A lag too small for the pacing curve to label does not miss the checkpoint. */
export function judgeFinishTime(
  checkpoint: Checkpoint,
  elapsedSeconds: number,
) {
  const secondsBehind = elapsedSeconds - checkpoint.elapsedSeconds;
  return { isMet: secondsBehind < NOTICEABLE_GAP_SECONDS, secondsBehind };
}

export function judgeSweep(
  checkpoint: Checkpoint,
  blankCount: number,
): CheckpointResult {
  return {
    checkpoint,
    isMet: blankCount === 0,
    measure: { kind: 'blanks', blankCount },
  };
}

function judgeCheckpoint(
  checkpoint: Checkpoint,
  pacing: SectionPacing,
): CheckpointResult {
  const isClosed = pacing.ending !== 'unfinished';
  if (checkpoint.kind === 'sweep') {
    return isClosed
      ? judgeSweep(checkpoint, getPaceVerdict(pacing).blankCount)
      : { checkpoint, isMet: null, measure: { kind: 'unreached' } };
  }
  const seconds =
    pacing.pacePoints.at(checkpoint.questionCount - 1)?.cumSeconds ?? null;
  if (seconds === null) {
    const wasStillPossible =
      !isClosed && judgeFinishTime(checkpoint, pacing.usedSeconds).isMet;
    return {
      checkpoint,
      isMet: wasStillPossible ? null : false,
      measure: { kind: 'unreached' },
    };
  }
  const { isMet, secondsBehind } = judgeFinishTime(
    checkpoint,
    canReadAsAhead(pacing)
      ? seconds
      : Math.max(seconds, checkpoint.elapsedSeconds),
  );
  return { checkpoint, isMet, measure: { kind: 'time', secondsBehind } };
}

/** Reads each checkpoint's result off the section's pacing curve, so that the two cannot disagree. */
export function judgeCheckpoints(
  session: Session,
  pacing: SectionPacing,
): CheckpointResult[] {
  return listSessionCheckpoints(session, pacing.sectionId).map(checkpoint =>
    judgeCheckpoint(checkpoint, pacing),
  );
}
