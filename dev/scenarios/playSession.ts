import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { QuestionType } from '../../src/content/questionTypes';
import { isDrillActionAllowed } from '../../src/modules/exam/drillFlow';
import { getKey } from '../../src/modules/exam/marking';
import type { SessionState } from '../../src/modules/exam/records';
import {
  getCurrentQuestion,
  getCurrentResponse,
  getSectionResponses,
} from '../../src/modules/exam/selectors';
import { getRules } from '../../src/modules/exam/sessionKinds';
import type { Stores } from '../../src/store';
import type { Simulation } from './generateRecords';

/** An invented candidate. The three rates are probabilities per question. */
export interface Candidate {
  accuracy: number;
  rushRate: number;
  deferRate: number;
  /** Mean time per question, as a multiple of its target. */
  timeFactor: number;
  typeOverrides?: Partial<
    Record<QuestionType, Pick<Candidate, 'accuracy' | 'timeFactor'>>
  >;
  /** Returns a number from 0 up to 1. */
  getRandom(): number;
  spendSeconds(seconds: number): void;
}

export function createCandidateControls(
  seed: number,
  time: Simulation['time'],
): Pick<Candidate, 'getRandom' | 'spendSeconds'> {
  const generator = mersenne(seed);
  return {
    getRandom: () => uniformFloat64(generator),
    spendSeconds: seconds => (time.nowMs += Math.round(seconds * 1000)),
  };
}

function playQuestion(
  { session }: Stores,
  state: SessionState,
  candidate: Candidate,
): void {
  const { getRandom, spendSeconds } = candidate;
  const question = getCurrentQuestion(state);
  const isDrill = getRules(state.session).player === 'drill';
  const canDefer = isDrill
    ? isDrillActionAllowed(state, 'flag')
    : !getCurrentResponse(state).flagged;

  if (canDefer && getRandom() < candidate.deferRate) {
    spendSeconds(0.3 * question.targetSeconds);
    session.dispatchEvent(
      isDrill ? { type: 'triage', action: 'flag' } : { type: 'toggleFlag' },
    );
    return;
  }
  const isRushed = getRandom() < candidate.rushRate;
  const isCorrect =
    getRandom() < (isRushed ? candidate.accuracy / 2 : candidate.accuracy);
  spendSeconds(
    question.targetSeconds *
      (isRushed
        ? 0.1 + 0.35 * getRandom()
        : candidate.timeFactor * (0.65 + 1.4 * getRandom() ** 3)),
  );
  const valueCount = question.kind === 'yesno' ? 2 : question.options.length;
  getKey(question).forEach((keyValue, slot) => {
    const value =
      isCorrect || slot > 1 ? keyValue : (keyValue + 1) % valueCount;
    session.dispatchEvent({ type: 'select', slot, value });
  });
  if (isDrill) {
    session.dispatchEvent({ type: 'triage', action: 'answer' });
  }
}

/** Goes to the next unseen question, then to the blanks, and then ends the section. */
function advanceMock({ session }: Stores, state: SessionState): void {
  const blanks = getSectionResponses(state).filter(
    response => response.answer === null,
  );
  const next = blanks.find(response => !response.wasDisplayed) ?? blanks.at(0);
  if (next) {
    session.dispatchEvent({ type: 'goTo', index: next.orderInSession });
  } else {
    session.dispatchEvent({
      type: 'endSection',
      sectionIndex: state.session.currentSectionIndex,
    });
  }
}

/** Plays the session in progress to its end, through the real stores. */
export function playSession(stores: Stores, candidate: Candidate): void {
  const getState = () => stores.session.getState().current as SessionState;
  stores.session.setScreenVisibility('question');
  while (getState().session.status === 'inProgress') {
    stores.session.dispatchEvent({ type: 'endClosingReview' });
    stores.session.dispatchEvent({ type: 'endInstructions' });
    const { type } = getCurrentQuestion(getState());
    playQuestion(stores, getState(), {
      ...candidate,
      ...candidate.typeOverrides?.[type],
    });
    if (getRules(getState().session).player === 'mock') {
      advanceMock(stores, getState());
    }
  }
}
