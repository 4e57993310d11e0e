import { partition, sortBy } from 'es-toolkit';
import { addDays } from '../../utils/time';
import type { Attempt } from '../history/questionLog';
import type {
  EventTime,
  MistakeReason,
  QuestionNote,
  QuestionReference,
} from './notes';

const FIRST_INTERVAL_DAYS = 1;
export const SECOND_INTERVAL_DAYS = 7;
/** The number of right answers in a row after which a question leaves the list. */
const CLEARING_RIGHT_COUNT = 2;

/** A question in the Mistakes list. */
export interface Mistake extends QuestionReference {
  /** From this local date, a right answer counts. The daily limit may serve it later. */
  dueDate: string;
  rightCount: number;
  isSaved: boolean;
  wasRedone: boolean;
  reason: MistakeReason | null;
  /** The time of its latest attempt or save. */
  lastEventMs: number;
}

type Stage = Pick<Mistake, 'dueDate' | 'rightCount' | 'isSaved'>;

interface MistakeEvent extends EventTime {
  kind: 'loss' | 'solve' | 'save';
}

/** Returns the stage after `rightCount` right answers in a row, as of `date`. Null means cleared. */
function createStage(
  date: string,
  rightCount: number,
  isSaved = false,
): Stage | null {
  const intervalDays =
    rightCount === 0 ? FIRST_INTERVAL_DAYS : SECOND_INTERVAL_DAYS;
  return rightCount < CLEARING_RIGHT_COUNT
    ? { dueDate: addDays(date, intervalDays), rightCount, isSaved }
    : null;
}

function applyEvent(
  stage: Stage | null,
  { kind, date }: MistakeEvent,
): Stage | null {
  switch (kind) {
    case 'loss':
      return createStage(date, 0, stage?.isSaved);
    case 'save':
      return stage ? { ...stage, isSaved: true } : createStage(date, 0, true);
    case 'solve':
      return stage && date >= stage.dueDate
        ? createStage(date, stage.rightCount + 1, stage.isSaved)
        : stage;
  }
}

/** A right guess is no event. */
function listEvents(
  attempts: readonly Attempt[],
  savedAt: EventTime | null,
): MistakeEvent[] {
  const events = attempts
    .filter(({ outcome, wasGuess }) => outcome !== 'right' || !wasGuess)
    .map(({ outcome, endedMs, endedOn }): MistakeEvent => ({
      kind: outcome === 'right' ? 'solve' : 'loss',
      epochMs: endedMs,
      date: endedOn,
    }));
  if (savedAt) {
    events.push({ kind: 'save', ...savedAt });
  }
  return sortBy(events, ['epochMs']);
}

/** The last redo stands for all that preceded it, unless the loss or the save behind it is gone. */
function replayEvents(
  events: readonly MistakeEvent[],
  redo: QuestionNote['lastRedo'],
): Stage | null {
  const [earlierEvents, laterEvents] = partition(
    events,
    event => redo !== null && event.epochMs < redo.epochMs,
  );
  const wasSaved = earlierEvents.some(event => event.kind === 'save');
  const wasLost = earlierEvents.some(event => event.kind === 'loss');
  return laterEvents.reduce(
    applyEvent,
    redo && (wasLost || wasSaved)
      ? createStage(redo.date, redo.rightCount, wasSaved)
      : null,
  );
}

/** Returns null if the question is not in the list. */
export function findMistake(
  questionId: string,
  attempts: readonly Attempt[],
  { questionType, reason, savedAt, lastRedo }: QuestionNote,
): Mistake | null {
  const events = listEvents(attempts, savedAt);
  const stage = replayEvents(events, lastRedo);
  return (
    stage && {
      ...stage,
      questionId,
      questionType,
      reason,
      wasRedone: lastRedo !== null,
      lastEventMs: events[events.length - 1].epochMs,
    }
  );
}

/** "early" is a redo before the due date. It is extra practice, and changes nothing. */
export type RedoOutcome = 'cleared' | 'advanced' | 'restarted' | 'early';

/** Returns the outcome of a redo of `mistake`, and the changes to its note. */
export function applyRedo(
  mistake: Mistake,
  isRight: boolean,
  { epochMs, date }: EventTime,
): { outcome: RedoOutcome; changes: Partial<QuestionNote> } {
  if (date < mistake.dueDate) {
    return { outcome: 'early', changes: {} };
  }
  const lastRedo = {
    date,
    // The redo must follow the other events, even if the device clock has been set back.
    epochMs: Math.max(epochMs, mistake.lastEventMs + 1),
    rightCount: isRight ? mistake.rightCount + 1 : 0,
  };
  const rightOutcome =
    lastRedo.rightCount < CLEARING_RIGHT_COUNT ? 'advanced' : 'cleared';
  return {
    outcome: isRight ? rightOutcome : 'restarted',
    // A save ends when its question is cleared, and must not apply to a later loss.
    changes: mistake.isSaved ? { lastRedo } : { lastRedo, savedAt: null },
  };
}
