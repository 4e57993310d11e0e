import { range, meanBy } from 'es-toolkit';
import { isStimulusHidden } from '../../src/modules/exam/drillFlow';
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
  isMock,
  isSectionOpen,
} from '../../src/modules/exam/selectors';
import { getRemainingMs, hasTimeLimit } from '../../src/modules/exam/timing';
import {
  type Attempt,
  type Candidate,
  chooseAnswer,
  createAttempt,
} from './candidate';
import { sampleNormal } from './random';

/** The standard deviation of a candidate's accuracy between sessions. */
const SESSION_ACCURACY_SIGMA = 0.03;
const MIN_ANSWER_SECONDS = 1;
/** The time that a candidate who manages time reserves for each blank question. */
const GUESS_RESERVE_SECONDS = 2;
/** Multiples of a question's target. */
const DEFERRAL_TIME_FACTOR = 0.3;
const FOREGROUND_TIME_FACTOR = 0.8;

/** Turns a candidate's decisions into engine events for one session. */
export class SessionPlayer {
  state: SessionState;

  private readonly candidate: Candidate;
  private readonly attempts: Attempt[];
  private nowMs: number;

  constructor(state: SessionState, candidate: Candidate) {
    const accuracyOffset = sampleNormal(candidate.rng, SESSION_ACCURACY_SIGMA);
    this.state = state;
    this.candidate = candidate;
    this.attempts = state.questions.map(question =>
      createAttempt(candidate, question, accuracyOffset),
    );
    this.nowMs = state.session.lastTickMs;
    this.dispatchEvent({ type: 'setVisibility', visibility: 'question' });
  }

  /** Replaces an event that would complete the session with `abandon` if the candidate quits. */
  dispatchEvent(event: SessionEvent): void {
    const nextState = applyEvent(this.state, event, this.nowMs);
    const shouldAbandon =
      nextState.session.status === 'completed' &&
      meanBy(this.attempts, attempt => attempt.estimatedCredit) <
        this.candidate.abandonThreshold;
    this.state = shouldAbandon
      ? applyEvent(
          this.state,
          { type: 'abandon' },
          this.state.session.lastTickMs,
        )
      : nextState;
  }

  playToEnd(): SessionState {
    while (this.state.session.status === 'inProgress') {
      if (isMock(this.state.session)) {
        this.playMockSection();
      } else {
        this.dispatchEvent({
          type: 'triage',
          action: this.playDrillQuestion(),
        });
      }
    }
    if (this.state.session.status === 'completed') {
      this.state.questions.forEach(({ id }) =>
        this.candidate.reviewedIds.add(id),
      );
    }
    return this.state;
  }

  answerQuestion(): void {
    const attempt = this.getAttempt();
    const seconds = Math.min(
      attempt.plannedSeconds - attempt.workedSeconds,
      this.getAvailableSeconds(),
    );
    this.spendTime(Math.max(MIN_ANSWER_SECONDS, seconds));
    const { answer, estimatedCredit } = chooseAnswer(
      this.candidate.rng,
      getCurrentQuestion(this.state),
      attempt,
    );
    answer.forEach((value, slot) =>
      this.dispatchEvent({ type: 'select', slot, value }),
    );
    if (isSectionOpen(this.state.session)) {
      attempt.estimatedCredit = estimatedCredit;
    }
  }

  private playMockSection(): void {
    const sectionIndex = this.state.session.currentSectionIndex;
    const { start, end } = getSectionRange(this.state.session);
    const indexes = range(start, end);
    const deferredIndexes = indexes.filter(
      index => this.attempts[index].shouldDefer,
    );
    for (const index of [...indexes, ...deferredIndexes]) {
      this.dispatchEvent({ type: 'goTo', index });
      if (this.shouldDeferQuestion()) {
        this.workUntil(DEFERRAL_TIME_FACTOR);
        this.dispatchEvent({ type: 'toggleFlag' });
      } else {
        this.answerQuestion();
      }
      if (!isSectionOpen(this.state.session)) {
        this.dispatchEvent({ type: 'openNextSection' });
        return;
      }
    }
    this.dispatchEvent({ type: 'endSection', sectionIndex });
  }

  /** Works on the current question and returns the triage button to press. */
  private playDrillQuestion(): TriageAction {
    if (this.shouldDeferQuestion()) {
      this.workUntil(DEFERRAL_TIME_FACTOR);
      return 'flag';
    }
    if (this.candidate.worksInBackground && !hasTimeLimit(this.state.session)) {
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

  private getAttempt(): Attempt {
    return this.attempts[this.state.session.currentIndex];
  }

  private shouldDeferQuestion(): boolean {
    return (
      this.getAttempt().shouldDefer && !getCurrentResponse(this.state).flagged
    );
  }

  private getAvailableSeconds(): number {
    if (!this.candidate.managesTime || !hasTimeLimit(this.state.session)) {
      return Infinity;
    }
    const blankCount = getSectionResponses(this.state).filter(
      response => response.answer === null,
    ).length;
    return (
      getRemainingMs(this.state) / 1000 - blankCount * GUESS_RESERVE_SECONDS
    );
  }

  /** Works until `timeFactor` times the target, the planned time or the available time, whichever is first. */
  private workUntil(timeFactor: number): void {
    const { plannedSeconds, workedSeconds } = this.getAttempt();
    const limitSeconds = Math.min(
      plannedSeconds,
      timeFactor * getCurrentQuestion(this.state).targetSeconds,
    );
    this.spendTime(
      Math.max(
        0,
        Math.min(limitSeconds - workedSeconds, this.getAvailableSeconds()),
      ),
    );
  }

  private spendTime(seconds: number): void {
    this.getAttempt().workedSeconds += seconds;
    this.nowMs += Math.round(seconds * 1000);
  }
}
