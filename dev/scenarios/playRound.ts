import type {
  TrainerAnswer,
  TrainerItem,
} from '../../src/modules/trainers/items';
import type { TrainerId } from '../../src/modules/trainers/trainers';
import type { Stores } from '../../src/store';
import type { Candidate } from './playSession';

const ANSWER_SECONDS = 8;

export function getRightAnswer(item: TrainerItem): TrainerAnswer {
  return item.kind === 'calculator' ? item.keys : item.correctIndex;
}

/** Plays a whole round of a trainer through the real stores. Each miss is a pass. */
export function playRound(
  { round }: Stores,
  trainerId: TrainerId,
  { accuracy, timeFactor, getRandom, spendSeconds }: Candidate,
): void {
  const getItem = () => round.getState().current?.item;
  round.launchRound(trainerId);
  for (let item = getItem(); item; item = getItem()) {
    spendSeconds(ANSWER_SECONDS * timeFactor);
    round.submitAnswer(getRandom() < accuracy ? getRightAnswer(item) : null);
    round.dismissFeedback();
  }
}
