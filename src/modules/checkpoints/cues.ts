import { round } from 'es-toolkit';
import type { Response, SessionRecord } from '../exam/records';
import {
  countBlanks,
  getCurrentSection,
  getSectionResponses,
  isSectionOpen,
} from '../exam/selectors';
import { getElapsedSeconds } from '../exam/timing';
import { judgeFinishTime } from './checkpointResults';
import { type Checkpoint, listSessionCheckpoints } from './checkpoints';

/** How long a checkpoint's result shows before the next checkpoint replaces it. */
export const RESULT_CUE_SECONDS = 15;

export type CheckpointCue =
  | { kind: 'upcoming' | 'overdue'; checkpoint: Checkpoint }
  | { kind: 'met' | 'missed'; secondsBehind: number }
  | { kind: 'sweep'; blankCount: number };

/** Lists the section's elapsed time at each first departure, in the order and the precision of the pacing curve. */
function listFinishTimes(responses: readonly Response[]): number[] {
  return responses
    .flatMap(({ firstVisit, marksAvailable }) =>
      firstVisit && marksAvailable > 0
        ? round(firstVisit.sectionElapsedSeconds, 1)
        : [],
    )
    .sort((first, second) => first - second);
}

/** Derived from the session alone, so a restart shows the same cue. Null unless an open section has checkpoints. */
export function getCheckpointCue(record: SessionRecord): CheckpointCue | null {
  const { session } = record;
  const checkpoints = listSessionCheckpoints(
    session,
    getCurrentSection(session).sectionId,
  );
  const sweep = checkpoints.pop();
  if (!sweep || !isSectionOpen(session)) {
    return null;
  }
  const responses = getSectionResponses(record);
  const elapsedSeconds = getElapsedSeconds(record);
  if (elapsedSeconds >= sweep.elapsedSeconds) {
    return { kind: 'sweep', blankCount: countBlanks(responses) };
  }

  const finishTimes = listFinishTimes(responses);
  const pending = checkpoints.filter(
    ({ questionCount }) => questionCount > finishTimes.length,
  );
  const overdue = pending
    .filter(checkpoint => !judgeFinishTime(checkpoint, elapsedSeconds).isMet)
    .at(-1);
  if (overdue) {
    return { kind: 'overdue', checkpoint: overdue };
  }
  const reached = checkpoints.at(-1 - pending.length);
  if (reached) {
    const finishSeconds = finishTimes[reached.questionCount - 1];
    if (elapsedSeconds < finishSeconds + RESULT_CUE_SECONDS) {
      const { isMet, secondsBehind } = judgeFinishTime(reached, finishSeconds);
      return { kind: isMet ? 'met' : 'missed', secondsBehind };
    }
  }
  return { kind: 'upcoming', checkpoint: pending.at(0) ?? sweep };
}
