import { createStore } from 'zustand/vanilla';
import type { Content } from '../content';
import { getItemGenerator } from '../modules/trainers/generators';
import type { TrainerAnswer } from '../modules/trainers/items';
import { getTrainerRecord } from '../modules/trainers/progress';
import type { RoundResult } from '../modules/trainers/result';
import {
  applyRoundEvent,
  getRemainingMs,
  isRoundActive,
  type Round,
  type RoundEvent,
  startRound,
} from '../modules/trainers/round';
import {
  type Passage,
  preparePassages,
} from '../modules/trainers/scanning/passages';
import { selectScannableQuestions } from '../modules/trainers/scanning/scannableQuestions';
import type { TrainerId } from '../modules/trainers/trainers';
import type { Services } from '../services/types';
import type { EntitlementStore } from './entitlementStore';
import type { PracticeStore } from './practiceStore';
import type { StatusStore } from './statusStore';
import type { TrainerStore } from './trainerStore';

const TICK_INTERVAL_MS = 1000;
/** Feedback has no clock. Unattended, it pauses the round after this long, which releases the wake lock. */
const FEEDBACK_TIMEOUT_MS = 180_000;

interface RoundDependencies {
  content: Content;
  status: StatusStore;
  entitlement: EntitlementStore;
  practice: PracticeStore;
  trainers: TrainerStore;
}

export interface RoundStoreState {
  /** The round on screen. It is never stored. */
  current: Round | null;
  /** The result of the latest round that ended. */
  result: RoundResult | null;
}

/** Runs one round of a trainer: feeds it events and clock ticks, and records it when it ends. */
export function createRoundStore(
  { clock, haptics }: Services,
  { content, status, entitlement, practice, trainers }: RoundDependencies,
) {
  const store = createStore<RoundStoreState>(() => ({
    current: null,
    result: null,
  }));
  let passages: Passage[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Resolves to the passages that scanning can use now. Call it before a scanning round. */
  async function loadPassages(): Promise<Passage[]> {
    const questions = await content.loadSectionQuestions('VR');
    passages = preparePassages(
      selectScannableQuestions(questions, practice.getState()),
      passages,
    );
    return passages;
  }

  /** Ticks when the displayed second changes, so the last tick falls on the deadline. */
  function scheduleTimer(round: Round): void {
    clearTimeout(timer);
    if (!isRoundActive(round)) {
      return;
    }
    timer =
      round.phase === 'feedback'
        ? setTimeout(pauseRound, FEEDBACK_TIMEOUT_MS)
        : setTimeout(
            () => dispatchEvent({ type: 'tick' }),
            Math.ceil(getRemainingMs(round) % TICK_INTERVAL_MS) ||
              TICK_INTERVAL_MS,
          );
  }

  function setRound(round: Round): void {
    scheduleTimer(round);
    store.setState(
      round.phase === 'ended'
        ? { current: round, result: trainers.saveRound(round) }
        : { current: round },
    );
  }

  function playHaptic(round: Round, previous: Round): void {
    const newAttempt = round.attempts.at(previous.attempts.length);
    if (newAttempt?.isCorrect) {
      haptics.playTap();
    } else if (newAttempt || round.phase === 'ended') {
      haptics.playWarning();
    }
  }

  function dispatchEvent(event: RoundEvent): void {
    const { current: previous } = store.getState();
    if (previous && previous.phase !== 'ended') {
      const round = applyRoundEvent(previous, event, clock.getUptimeMs());
      setRound(round);
      playHaptic(round, previous);
    }
  }

  function pauseRound(): void {
    dispatchEvent({ type: 'pause' });
  }

  function resumeRound(): void {
    if (status.getState().isForeground) {
      dispatchEvent({ type: 'resume' });
    }
  }

  /** Returns false, and starts nothing, if the trainer is locked. */
  function launchRound(trainerId: TrainerId): boolean {
    // Premium ends at its deadline, whether or not a timer has fired since.
    entitlement.applyExpiry();
    if (!practice.getState().access.unlockedTrainerIds.includes(trainerId)) {
      return false;
    }
    const record = getTrainerRecord(trainers.getState(), trainerId);
    const options = {
      trainerId,
      generateItem: getItemGenerator(trainerId, record, passages),
      level: record.level,
      seed: clock.getEpochMs(),
    };
    setRound(startRound(options, clock.getUptimeMs()));
    return true;
  }

  /** Call when the round's screen closes. Of an unfinished round, only the scanned passages are recorded. */
  function closeRound(): void {
    const { current: round } = store.getState();
    clearTimeout(timer);
    store.setState({ current: null });
    if (round && round.phase !== 'ended') {
      trainers.saveRound(round);
    }
  }

  return {
    ...store,
    loadPassages,
    launchRound,
    submitAnswer: (answer: TrainerAnswer) =>
      dispatchEvent({ type: 'answer', answer }),
    dismissFeedback: () => dispatchEvent({ type: 'continue' }),
    pauseRound,
    resumeRound,
    closeRound,
  };
}
