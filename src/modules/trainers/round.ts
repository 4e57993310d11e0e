import { clamp } from 'es-toolkit';
import type { ItemGenerator, TrainerAnswer, TrainerItem } from './items';
import { isCorrectAnswer } from './marking';
import { createRng, type Rng } from './random';
import { type Level, shiftLevel, type TrainerId, TRAINERS } from './trainers';

/** An answer sooner than this after its item appeared is the second half of a double tap. */
const MIN_ANSWER_MS = 250;
const RIGHT_COUNT_TO_RISE = 3;
const MISS_COUNT_TO_FALL = 2;
const MAX_DRAW_COUNT = 100;

export interface Attempt {
  item: TrainerItem;
  answer: TrainerAnswer;
  isCorrect: boolean;
  durationMs: number;
}

export interface Round {
  trainerId: TrainerId;
  generateItem: ItemGenerator;
  rng: Rng;
  startLevel: Level;
  /** The level of the next item. It stays within one of `startLevel`, so that scores compare. */
  level: Level;
  /** Consecutive answers at `level`: positive if they were right, negative if they were misses. */
  runLength: number;
  /** "feedback" follows a miss, and lasts until "continue". */
  phase: 'item' | 'feedback' | 'ended';
  isPaused: boolean;
  /** The item on screen, which is the missed one during feedback. Null once the round has ended. */
  item: TrainerItem | null;
  attempts: Attempt[];
  /** Time on the round's clock, which runs only in the "item" phase, unpaused. */
  elapsedMs: number;
  /** The value of `elapsedMs` when `item` appeared. */
  itemStartMs: number;
  lastEventMs: number;
}

export type RoundEvent =
  | { type: 'answer'; answer: TrainerAnswer }
  | { type: 'tick' | 'continue' | 'pause' | 'resume' };

export interface RoundOptions {
  trainerId: TrainerId;
  generateItem: ItemGenerator;
  level: Level;
  seed: number;
}

function getDurationMs(round: Round): number {
  return TRAINERS[round.trainerId].roundSeconds * 1000;
}

export function getRemainingMs(round: Round): number {
  return getDurationMs(round) - round.elapsedMs;
}

export function countRightAnswers({ attempts }: Round): number {
  return attempts.filter(attempt => attempt.isCorrect).length;
}

/** True while the user is answering or reading feedback. */
export function isRoundActive(round: Round): boolean {
  return round.phase !== 'ended' && !round.isPaused;
}

function isClockRunning(round: Round): boolean {
  return round.phase === 'item' && !round.isPaused;
}

function endRound(round: Round): Round {
  return { ...round, phase: 'ended', item: null };
}

/** Ends the round if the generator has no item that the round has not shown. */
function showNextItem(round: Round): Round {
  const rng = round.rng.clone();
  const previousItems = round.attempts.map(attempt => attempt.item);
  for (let count = 0; count < MAX_DRAW_COUNT; count += 1) {
    const item = round.generateItem(rng, round.level, previousItems);
    if (!item) {
      break;
    }
    if (!previousItems.some(({ id }) => id === item.id)) {
      return {
        ...round,
        rng,
        phase: 'item',
        item,
        itemStartMs: round.elapsedMs,
      };
    }
  }
  return endRound(round);
}

function advanceClock(round: Round, nowMs: number): Round {
  const passedMs = isClockRunning(round) ? nowMs - round.lastEventMs : 0;
  const advanced = {
    ...round,
    elapsedMs: clamp(
      round.elapsedMs + passedMs,
      round.elapsedMs,
      getDurationMs(round),
    ),
    lastEventMs: nowMs,
  };
  return getRemainingMs(advanced) === 0 ? endRound(advanced) : advanced;
}

/** Speed plays no part: if quick answers brought harder items, slowing down could raise the score. */
function adaptLevel(round: Round, isCorrect: boolean): Round {
  const step = isCorrect ? 1 : -1;
  const runLength =
    Math.sign(round.runLength) === step ? round.runLength + step : step;
  if (runLength < RIGHT_COUNT_TO_RISE && runLength > -MISS_COUNT_TO_FALL) {
    return { ...round, runLength };
  }
  const level = shiftLevel(round.level, step);
  return {
    ...round,
    level: Math.abs(level - round.startLevel) <= 1 ? level : round.level,
    runLength: 0,
  };
}

function recordAnswer(round: Round, answer: TrainerAnswer): Round {
  const { item } = round;
  const durationMs = round.elapsedMs - round.itemStartMs;
  if (!item || !isClockRunning(round) || durationMs < MIN_ANSWER_MS) {
    return round;
  }
  const isCorrect = isCorrectAnswer(item, answer);
  const answered = {
    ...adaptLevel(round, isCorrect),
    attempts: [...round.attempts, { item, answer, isCorrect, durationMs }],
  };
  return isCorrect
    ? showNextItem(answered)
    : { ...answered, phase: 'feedback' };
}

/** `nowMs`, here and in `applyRoundEvent`, is read from a monotonic clock. */
export function startRound(
  { trainerId, generateItem, level, seed }: RoundOptions,
  nowMs: number,
): Round {
  return showNextItem({
    trainerId,
    generateItem,
    rng: createRng(seed),
    startLevel: level,
    level,
    runLength: 0,
    phase: 'item',
    isPaused: false,
    item: null,
    attempts: [],
    elapsedMs: 0,
    itemStartMs: 0,
    lastEventMs: nowMs,
  });
}

/** Advances the clock to `nowMs`, then applies `event`, so a late answer is refused. */
export function applyRoundEvent(
  previous: Round,
  event: RoundEvent,
  nowMs: number,
): Round {
  const round = advanceClock(previous, nowMs);
  switch (event.type) {
    case 'answer':
      return recordAnswer(round, event.answer);
    case 'continue':
      return round.phase === 'feedback' ? showNextItem(round) : round;
    case 'pause':
      return { ...round, isPaused: true };
    case 'resume':
      return { ...round, isPaused: false };
    case 'tick':
      return round;
  }
}
