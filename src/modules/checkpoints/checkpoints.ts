import { clamp, range } from 'es-toolkit';
import { getSection } from '../../content/sections';
import type { SectionId } from '../../content/types';
import type { Session, SessionSection, TimeMultiplier } from '../exam/records';
import { getRules } from '../exam/sessionKinds';
import { FINAL_WINDOW_FRACTION } from '../exam/timing';

/** From this length, a section's checkpoints are in whole minutes. Below it, in half minutes. */
const WHOLE_MINUTE_DURATION_SECONDS = 20 * 60;
/** Rounding makes a checkpoint at most this much harder to meet. Otherwise it makes it easier. */
const MAX_ROUNDING_PENALTY_SECONDS = 15;
/** SJ ends on its longest questions, so the earlier ones get less than the mean time. */
const PACE_FACTORS: Partial<Record<SectionId, number>> = { SJ: 0.93 };

/** A paper outside the exam format is divided evenly. */
const MAX_SEGMENT_COUNT = 4;
const MIN_SEGMENT_SECONDS = 3 * 60;
const USUAL_SET_SIZE = 4;

export interface SectionSize {
  /** Null for a paper of the user's own length. */
  sectionId: SectionId | null;
  questionCount: number;
  /** Includes extra time. */
  durationSeconds: number;
}

export interface Checkpoint {
  /** A "question" checkpoint asks for `questionCount` finished questions, and the "sweep" for no blanks. */
  kind: 'question' | 'sweep';
  questionCount: number;
  secondsLeft: number;
  elapsedSeconds: number;
}

function divideEvenly({ questionCount, durationSeconds }: SectionSize) {
  const segmentCount = clamp(
    Math.floor(durationSeconds / MIN_SEGMENT_SECONDS),
    1,
    Math.min(MAX_SEGMENT_COUNT, questionCount),
  );
  const setCount = questionCount / USUAL_SET_SIZE;
  const step =
    Number.isInteger(setCount) && setCount >= segmentCount ? USUAL_SET_SIZE : 1;
  return range(1, segmentCount).map(
    index => step * Math.round((index * questionCount) / segmentCount / step),
  );
}

/** Returns null for a section of a length that the exam format does not have. */
function findCheckpointQuestions(size: SectionSize): number[] | null {
  if (size.sectionId === null) {
    return divideEvenly(size);
  }
  const section = getSection(size.sectionId);
  switch (size.questionCount) {
    case section.questionCount:
      return section.checkpointQuestions;
    case section.sprintQuestionCount:
      return section.sprintCheckpointQuestions;
    default:
      return null;
  }
}

/** `usedFraction` is the share of the first pass's time that should be gone. */
function getCheckpointTime(durationSeconds: number, usedFraction: number) {
  const unitSeconds =
    durationSeconds >= WHOLE_MINUTE_DURATION_SECONDS ? 60 : 30;
  const exactSecondsLeft = Math.round(
    durationSeconds * (1 - usedFraction * (1 - FINAL_WINDOW_FRACTION)),
  );
  const secondsLeft =
    unitSeconds *
    Math.floor((exactSecondsLeft + MAX_ROUNDING_PENALTY_SECONDS) / unitSeconds);
  return { secondsLeft, elapsedSeconds: durationSeconds - secondsLeft };
}

/**
 * Lists a section's checkpoints in order, ending with the sweep. They divide the time before the
 * final 10% evenly, and depend on no paper's content, so that they can be memorised.
 */
export function listCheckpoints(size: SectionSize): Checkpoint[] {
  const { sectionId, questionCount, durationSeconds } = size;
  const questionCounts = findCheckpointQuestions(size);
  if (!questionCounts) {
    return [];
  }
  const paceFactor = (sectionId && PACE_FACTORS[sectionId]) ?? 1;
  return [
    ...questionCounts.map((count): Checkpoint => ({
      kind: 'question',
      questionCount: count,
      ...getCheckpointTime(
        durationSeconds,
        (paceFactor * count) / questionCount,
      ),
    })),
    { kind: 'sweep', questionCount, ...getCheckpointTime(durationSeconds, 1) },
  ];
}

/** Returns the size that a section has in the real test. */
export function getTestSectionSize(
  sectionId: SectionId,
  timeMultiplier: TimeMultiplier,
): SectionSize {
  const { questionCount, minutes } = getSection(sectionId);
  return {
    sectionId,
    questionCount,
    durationSeconds: 60 * minutes * timeMultiplier,
  };
}

export function getSectionSize({
  sectionId,
  questionIds,
  durationSeconds,
}: SessionSection): SectionSize {
  return { sectionId, questionCount: questionIds.length, durationSeconds };
}

/** A drill has no checkpoints. */
export function listSessionCheckpoints(
  session: Session,
  sectionId: SectionId,
): Checkpoint[] {
  const section = session.sections.find(item => item.sectionId === sectionId);
  return section && getRules(session).player === 'mock'
    ? listCheckpoints(getSectionSize(section))
    : [];
}

export function isQuestionCheckpoint({ kind }: Checkpoint): boolean {
  return kind === 'question';
}
