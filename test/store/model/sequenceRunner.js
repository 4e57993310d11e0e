import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { loadHistoryIds, FULL_MOCK } from '../../support/appActions';
import {
  advanceSeconds,
  flushPromises,
  killApp,
  restartApp,
} from '../../support/testApp';
import { createTestStorage } from '../../support/testStorage';
import { QUESTIONS_PER_SECTION } from './content';
import * as model from './model';
import {
  observeAccuracySkills,
  observeMock,
  observeRecords,
} from './observations';
import { injectWriteFaults, NO_FAULT } from './writeFaults';

const SKILL_TOLERANCE = 1e-9;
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
    app.session.setScreenVisibility('question');
  }

  get state() {
    return this.recentStates.at(-1);
  }

  updateModel(transition, argument) {
    this.recentStates.push(transition(this.state, argument));
  }

  async runStep({ interval, action, fault }) {
    await this.runInterval(interval, fault);
    await this.runAction(action);
    await flushPromises();
    this.checkLiveState();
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
    await this.runInterval(INSTANT_KILL, NO_FAULT);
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

  async waitInForeground({ durationMs, clockShiftMs }) {
    await advanceSeconds(durationMs / 1000);
    // A checkpoint can be stored at any time up to the deadline, so the model stops there first.
    const openMs = model.isSectionOpen(this.state)
      ? Math.min(durationMs, this.state.mock.remainingMs - 1)
      : 0;
    for (const partMs of [openMs, durationMs - openMs]) {
      this.passModelTime({
        durationMs: partMs,
        clockShiftMs: 0,
        isVisible: true,
      });
    }
    this.clock.shiftWallClock(clockShiftMs / 1000);
    this.passModelTime({ durationMs: 0, clockShiftMs, isVisible: true });
  }

  waitInBackground(interval) {
    this.clock.setForeground(false);
    this.skipTime(interval);
    this.clock.setForeground(true);
    this.passModelTime({ ...interval, isVisible: false });
    this.updateModel(model.returnToMock);
  }

  /** A running app must charge all elapsed time, however far the clock is set back. */
  passModelTime({ durationMs, clockShiftMs, isVisible }) {
    this.updateModel(model.passTime, {
      wallMs: this.state.wallMs + durationMs + clockShiftMs,
      chargedMs: durationMs + Math.max(0, clockShiftMs),
      isVisible,
    });
  }

  skipTime({ durationMs, clockShiftMs }) {
    this.clock.skipSeconds(durationMs / 1000);
    this.clock.shiftWallClock(clockShiftMs / 1000);
  }

  async killAndRelaunch(interval, fault) {
    const records = killApp(this.app);
    this.skipTime(interval);
    const observed = await observeRecords(this.app, records);
    this.checkRecovery(observed);
    this.recentStates.push(observed.state);

    const storage = createTestStorage(records);
    this.faults = injectWriteFaults(storage);
    this.faults.setFault(fault);
    this.app = await restartApp(this.app, { storage });
    this.app.session.setScreenVisibility('question');
    this.updateModel(model.returnToMock);
  }

  async runAction(action) {
    if (action.type === 'delete') {
      await this.deleteSession(action.offsetFromNewest);
    } else if (action.type === 'reset') {
      await this.app.resetAllProgress();
      this.updateModel(model.abandonMock);
      this.updateModel(model.resetProgress);
    } else if (action.type === 'start' || !this.state.mock) {
      await this.app.launcher.launchSession(FULL_MOCK);
      this.updateModel(model.abandonMock);
      this.updateModel(model.startMock);
    } else {
      const event = this.createEvent(action);
      this.app.session.dispatchEvent(event);
      this.updateModel(model.applyEvent, event);
    }
  }

  createEvent(action) {
    const { sectionIndex } = this.state.mock;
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

  /** Leaves the mock for the history list, and returns to it. */
  async deleteSession(offsetFromNewest) {
    const historyIndex = this.state.history.length - 1 - offsetFromNewest;
    this.app.session.setScreenVisibility('hidden');
    if (historyIndex >= 0) {
      const sessionIds = await loadHistoryIds(this.app);
      await this.app.progress.deleteSession(sessionIds[historyIndex]);
      this.updateModel(model.deleteSession, historyIndex);
    }
    this.app.session.setScreenVisibility('question');
  }

  checkLiveState() {
    assert.deepEqual(observeMock(this.app), this.state.mock);
    const { accuracySkills } = model.deriveResults(this.state);
    observeAccuracySkills(this.app).forEach((skill, index) => {
      const expected = accuracySkills[index];
      assert.equal(skill.evidenceCount, expected.evidenceCount);
      assert.ok(
        Math.abs(skill.value - expected.value) < SKILL_TOLERANCE,
        `${skill.skillKey} is ${skill.value}, expected ${expected.value}`,
      );
    });
  }

  checkRecovery({ state, reportMarks, storedSessionCount, hasDamagedRecord }) {
    const allowedStates = model.listRecoverableStates(
      this.recentStates,
      state.wallMs,
      state.mock?.remainingMs ?? 0,
    );
    // With no match, the comparison with the latest state gives a readable difference.
    assert.deepEqual(
      state,
      allowedStates.find(allowed => isDeepStrictEqual(allowed, state)) ??
        allowedStates.at(-1),
    );
    assert.deepEqual(reportMarks, model.deriveResults(state).reportMarks);
    assert.equal(
      storedSessionCount,
      state.history.length + (state.mock ? 1 : 0),
    );
    assert.equal(hasDamagedRecord, false);
  }
}
