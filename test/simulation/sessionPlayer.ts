import { range } from 'es-toolkit';
import {
  isDrillActionAllowed,
  isStimulusHidden,
} from '../../src/modules/exam/drillFlow';
import { applyEvent, type SessionEvent } from '../../src/modules/exam/engine';
import type {
  SessionState,
  TriageAction,
} from '../../src/modules/exam/records';
import {
  getCurrentQuestion,
  getCurrentResponse,
  getSectionRange,
  getSectionResponses,
  getSeenResponses,
  isSectionOpen,
} from '../../src/modules/exam/selectors';
import { getRules } from '../../src/modules/exam/sessionKinds';
import { getRemainingMs, hasTimeLimit } from '../../src/modules/exam/timing';
import { type Attempt, chooseAnswer, createAttempt } from './attempt';
import type { Candidate } from './candidate';
import type { QuitPolicy } from './quitPolicies';
import { sampleNormal } from './random';

/** The standard deviation of a candidate's accuracy between sessions. */
const SESSION_ACCURACY_SIGMA = 0.03;
const MIN_ANSWER_SECONDS = 1;
/** The time that a candidate who manages time reserves for each blank question. */
const GUESS_RESERVE_SECONDS = 2;
/** The time on screen before working in the background, as a multiple of the target. */
const FOREGROUND_TIME_FACTOR = 0.8;

/** Turns a candidate's decisions into engine events for one session. */
export class SessionPlayer {
  state: SessionState;

  private readonly candidate: Candidate;
  private readonly quitPolicy: QuitPolicy | undefined;
  private readonly attempts: Attempt[];
  /** By `orderInSession`: 1 if the candidate solved the question, or the chance credit if they guessed. */
  private readonly estimatedCredits = new Map<number, number>();
  private nowMs: number;

  constructor(
    state: SessionState,
    candidate: Candidate,
    quitPolicy?: QuitPolicy,
  ) {
    const sessionOffset = sampleNormal(candidate.rng, SESSION_ACCURACY_SIGMA);
    this.state = state;
    this.candidate = candidate;
    this.quitPolicy = quitPolicy;
    this.attempts = state.questions.map((question, index) =>
      createAttempt(
        candidate,
        question,
        sessionOffset +
          candidate.kind.getAccuracyOffset(candidate, question, index),
      ),
    );
    this.nowMs = state.session.lastTickMs;
    this.dispatchEvent({ type: 'setVisibility', visibility: 'question' });
  }

  dispatchEvent(event: SessionEvent): void {
    const nextState = applyEvent(this.state, event, this.nowMs);
    this.state =
      this.quitPolicy?.(this.state, nextState, this.estimatedCredits) ??
      nextState;
  }

  playToEnd(): SessionState {
    while (this.state.session.status === 'inProgress') {
      if (getRules(this.state.session).player === 'mock') {
        this.playMockSection();
      } else {
        this.dispatchEvent({
          type: 'triage',
          action: this.playDrillQuestion(),
        });
      }
    }
    for (const { questionId } of getSeenResponses(this.state)) {
      this.candidate.reviewedIds.add(questionId);
    }
    return this.state;
  }

  answerQuestion(): void {
    const { plannedSeconds, workedSeconds } = this.getAttempt();
    const seconds = Math.min(
      plannedSeconds - workedSeconds,
      this.getAvailableSeconds(),
    );
    this.spendTime(Math.max(MIN_ANSWER_SECONDS, seconds));
    this.selectAnswer();
  }

  private selectAnswer(): void {
    const { answer, estimatedCredit } = chooseAnswer(
      this.candidate.rng,
      getCurrentQuestion(this.state),
      this.getAttempt(),
    );
    this.estimatedCredits.set(this.state.session.currentIndex, estimatedCredit);
    answer.forEach((value, slot) =>
      this.dispatchEvent({ type: 'select', slot, value }),
    );
  }

  private playMockSection(): void {
    this.dispatchEvent({ type: 'endInstructions' });
    const sectionIndex = this.state.session.currentSectionIndex;
    const { start, end } = getSectionRange(this.state.session);
    const indexes = range(start, end);
    const deferredIndexes = indexes.filter(
      index => this.attempts[index].shouldDefer,
    );
    for (const index of [...indexes, ...deferredIndexes]) {
      this.dispatchEvent({ type: 'goTo', index });
      if (!isSectionOpen(this.state.session)) {
        break;
      }
      if (this.shouldDeferQuestion()) {
        this.deferQuestion();
      } else if (!this.shouldKeepGuess()) {
        this.answerQuestion();
      }
    }
    this.dispatchEvent({ type: 'endSection', sectionIndex });
    this.dispatchEvent({ type: 'endClosingReview' });
  }

  /** Works on the current question and returns the triage button to press. */
  private playDrillQuestion(): TriageAction {
    if (this.shouldDeferQuestion()) {
      this.deferQuestion();
      return 'flag';
    }
    if (this.shouldKeepGuess()) {
      return 'answer';
    }
    if (this.shouldGuessAndFlag()) {
      this.spendTime(MIN_ANSWER_SECONDS);
      return 'flag';
    }
    if (
      this.candidate.kind.worksInBackground &&
      !hasTimeLimit(this.state.session)
    ) {
      this.workUntil(FOREGROUND_TIME_FACTOR);
      this.dispatchEvent({ type: 'setVisibility', visibility: 'hidden' });
      this.workUntil(Infinity);
      this.dispatchEvent({ type: 'setVisibility', visibility: 'question' });
    } else if (
      this.getAttempt().plannedSeconds >
      getCurrentQuestion(this.state).targetSeconds
    ) {
      this.workUntil(1);
      this.dispatchEvent({ type: 'tick' });
      if (isStimulusHidden(this.state)) {
        return 'flag';
      }
    }
    this.answerQuestion();
    return 'answer';
  }

  /** A drill ignores `toggleFlag`, as its Flag button also moves on. */
  private deferQuestion(): void {
    const { timeFactor, taps } = this.candidate.kind.deferral;
    this.workUntil(timeFactor);
    for (const tap of taps) {
      if (tap === 'guess') {
        this.selectAnswer();
      } else {
        this.dispatchEvent({ type: 'toggleFlag' });
      }
    }
  }

  private getAttempt(): Attempt {
    return this.attempts[this.state.session.currentIndex];
  }

  private shouldDeferQuestion(): boolean {
    return (
      this.getAttempt().shouldDefer && !getCurrentResponse(this.state).flagged
    );
  }

  private shouldKeepGuess(): boolean {
    return getCurrentResponse(this.state).answer !== null && this.isOutOfTime();
  }

  private shouldGuessAndFlag(): boolean {
    return (
      getRules(this.state.session).isFlagAGuess &&
      isDrillActionAllowed(this.state, 'flag') &&
      this.isOutOfTime()
    );
  }

  private isOutOfTime(): boolean {
    return this.getAvailableSeconds() <= GUESS_RESERVE_SECONDS;
  }

  private getAvailableSeconds(): number {
    if (!this.candidate.kind.managesTime || !hasTimeLimit(this.state.session)) {
      return Infinity;
    }
    const blankCount = getSectionResponses(this.state).filter(
      response => response.answer === null,
    ).length;
    return (
      getRemainingMs(this.state) / 1000 -
      Math.max(1, blankCount) * GUESS_RESERVE_SECONDS
    );
  }

  /** Works until `timeFactor` times the target, the planned time or the available time, whichever is first. */
  private workUntil(timeFactor: number): void {
    const { plannedSeconds, workedSeconds } = this.getAttempt();
    const limitSeconds = Math.min(
      plannedSeconds,
      timeFactor * getCurrentQuestion(this.state).targetSeconds,
    );
    const seconds = Math.min(
      limitSeconds - workedSeconds,
      this.getAvailableSeconds(),
    );
    this.spendTime(Math.max(0, seconds));
  }

  private spendTime(seconds: number): void {
    this.getAttempt().workedSeconds += seconds;
    this.nowMs += Math.round(seconds * 1000);
  }
}
