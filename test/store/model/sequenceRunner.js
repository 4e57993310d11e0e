import assert from 'node:assert/strict';
import { FULL_MOCK, getSession } from '../../support/appActions';
import {
  advanceSeconds,
  flushPromises,
  killApp,
  restartApp,
} from '../../support/testApp';
import { createTestStorage } from '../../support/testStorage';
import { QUESTIONS_PER_SECTION } from './content';
import * as model from './model';
import { checkLiveState, checkRecords } from './observations';
import { injectWriteFaults, NO_FAULT } from './writeFaults';

const TICK_MS = 1000;
/** Long enough for the retry of a failed write. */
const RETRY_INTERVAL = { kind: 'visible', durationMs: 2000, clockShiftMs: 0 };
const INSTANT_KILL = { kind: 'killed', durationMs: 0, clockShiftMs: 0 };

/** Applies each step to the real stores and to the model, and compares the two. */
export class SequenceRunner {
  constructor(app, initialState) {
    this.app = app;
    this.clock = app.services.clock;
    this.faults = injectWriteFaults(app.storage);
    /** From the last model state whose writes have all finished, to the current one. */
    this.recentStates = [initialState];
    this.showMock();
  }

  get state() {
    return this.recentStates.at(-1);
  }

  updateModel(transition, argument) {
    this.recentStates.push(transition(this.state, argument));
  }

  showMock() {
    this.app.session.setScreenVisibility('question');
    this.updateModel(model.returnToMock);
  }

  hideMock() {
    this.app.session.setScreenVisibility('hidden');
    this.updateModel(model.passTimeOffScreen, 0);
  }

  async runStep({ interval, action, fault }) {
    await this.runInterval(interval, fault);
    await this.runAction(action);
    await flushPromises();
    checkLiveState(this.app, this.state);
    if (!this.faults.hasUnfinishedWrite()) {
      this.recentStates = [this.state];
    }
  }

  /** Once every write has finished, a kill must lose nothing at all. */
  async finishSequence() {
    await this.runStep({
      interval: RETRY_INTERVAL,
      action: { type: 'toggleFlag' },
      fault: NO_FAULT,
    });
    assert.equal(this.recentStates.length, 1, 'A write was never retried');
    await this.killAndRelaunch(INSTANT_KILL, NO_FAULT);
  }

  async runInterval(interval, fault) {
    if (interval.kind === 'killed') {
      await this.killAndRelaunch(interval, fault);
      return;
    }
    this.faults.setFault(fault);
    if (interval.kind === 'visible') {
      await this.waitInForeground(interval);
    } else {
      this.waitInBackground(interval);
    }
  }

  /** Any tick can store a checkpoint, so the model stops at each. A change of the clock has no effect. */
  async waitInForeground({ durationMs, clockShiftMs }) {
    await advanceSeconds(durationMs / 1000);
    const endMs = this.state.wallMs + durationMs;
    while (this.state.wallMs < endMs) {
      const untilTickMs =
        (this.state.mock?.remainingMs ?? 0) % TICK_MS || TICK_MS;
      const stepMs = Math.min(untilTickMs, endMs - this.state.wallMs);
      this.updateModel(state =>
        model.passTimeOnScreen(model.shiftWallClock(state, stepMs), stepMs),
      );
    }
    this.clock.shiftWallClock(clockShiftMs / 1000);
    this.updateModel(model.shiftWallClock, clockShiftMs);
  }

  /** A running app must charge all elapsed time, however far the clock is set back. */
  waitInBackground({ durationMs, clockShiftMs }) {
    this.clock.setForeground(false);
    this.updateModel(model.passTimeOffScreen, 0);
    this.skipTime({ durationMs, clockShiftMs });
    this.clock.setForeground(true);
    this.updateModel(state =>
      model.passTimeOffScreen(
        model.shiftWallClock(state, durationMs + clockShiftMs),
        durationMs + Math.max(0, clockShiftMs),
      ),
    );
    this.updateModel(model.returnToMock);
  }

  skipTime({ durationMs, clockShiftMs }) {
    this.clock.skipSeconds(durationMs / 1000);
    this.clock.shiftWallClock(clockShiftMs / 1000);
  }

  async killAndRelaunch(interval, fault) {
    const records = killApp(this.app);
    this.skipTime(interval);
    const allowedStates = model.listRecoverableStates(
      this.recentStates,
      this.clock.getEpochMs(),
    );
    this.recentStates.push(
      await checkRecords(this.app, records, allowedStates),
    );

    const storage = createTestStorage(records);
    this.faults = injectWriteFaults(storage);
    this.faults.setFault(fault);
    this.app = await restartApp(this.app, { storage });
    this.showMock();
  }

  async runAction(action) {
    if (action.type === 'delete') {
      await this.deleteSession(action.offsetFromNewest);
    } else if (action.type === 'reset') {
      await this.resetProgress(action.isForNewUser);
    } else if (action.type === 'start' || !this.state.mock) {
      await this.app.launcher.launchSession(FULL_MOCK);
      this.updateModel(model.endMock, 'completed');
      this.updateModel(model.startMock, getSession(this.app).id);
    } else {
      const event = this.createEvent(action);
      this.app.session.dispatchEvent(event);
      this.updateModel(model.applyEvent, event);
    }
  }

  createEvent(action) {
    const sectionIndex = Math.floor(
      this.state.mock.questionIndex / QUESTIONS_PER_SECTION,
    );
    switch (action.type) {
      case 'goTo':
        return {
          type: 'goTo',
          index: sectionIndex * QUESTIONS_PER_SECTION + action.offset,
        };
      case 'endSection':
        return { type: 'endSection', sectionIndex };
      default:
        return action;
    }
  }

  async deleteSession(offsetFromNewest) {
    this.hideMock();
    const id = this.state.history.at(-1 - offsetFromNewest)?.id;
    if (id) {
      await this.runRemoval(this.app.progress.deleteSession(id), state =>
        model.deleteSession(state, id),
      );
    }
    this.showMock();
  }

  async resetProgress(isForNewUser) {
    this.hideMock();
    this.updateModel(model.endMock, 'abandoned');
    await this.runRemoval(this.app.resetAllProgress({ isForNewUser }), state =>
      model.resetProgress(state, isForNewUser),
    );
    this.showMock();
  }

  /**
   * A removal overtakes failing writes, so it applies to every recent state. Once it resolves, no kill
   * may undo it. If it stalls, the user kills the app, and must find all of it done or none.
   */
  async runRemoval(removal, transition) {
    const hasResolved = await Promise.race([
      removal.then(() => true),
      flushPromises().then(() => false),
    ]);
    const statesAfter = this.recentStates.map(transition);
    if (hasResolved) {
      this.recentStates = statesAfter;
    } else {
      this.recentStates.push(...statesAfter);
      await this.killAndRelaunch(INSTANT_KILL, NO_FAULT);
    }
  }
}
