import pLimit from 'p-limit';
import uuid from 'react-native-uuid';
import type { Content } from '../content';
import type { SessionState } from '../modules/exam/records';
import { getQuestionIds } from '../modules/exam/selectors';
import { decideLaunch } from '../modules/planning/launch';
import type {
  DrillRequest,
  MockRequest,
  SessionRequest,
} from '../modules/planning/requests';
import {
  listRequiredQuestionIds,
  startRequestedSession,
} from '../modules/planning/sessionStart';
import type { Clock } from '../services/types';
import type { EntitlementStore } from './entitlementStore';
import type { PracticeStore } from './practiceStore';
import type { ProgressStore } from './progressStore';
import type { SessionStore } from './sessionStore';
import type { SettingsStore } from './settingsStore';

interface LauncherDependencies {
  content: Content;
  clock: Clock;
  settings: SettingsStore;
  entitlement: EntitlementStore;
  practice: PracticeStore;
  progress: ProgressStore;
  session: SessionStore;
}

/** Turns a request into a running session. */
export function createLauncher({
  content,
  clock,
  settings,
  entitlement,
  practice,
  progress,
  session,
}: LauncherDependencies) {
  const runInOrder = pLimit(1);
  let pendingLaunch: Promise<void> | null = null;

  function getLaunchDecision(request: SessionRequest) {
    // Premium ends at its deadline, whether or not a timer has fired since.
    entitlement.applyExpiry();
    return decideLaunch(request, practice.getState());
  }

  function loadRequiredQuestions(request: DrillRequest | MockRequest) {
    return content.loadQuestions(
      listRequiredQuestionIds(request, practice.getState()),
    );
  }

  async function createSessionState(
    request: DrillRequest | MockRequest,
    sequenceNumber: number,
  ): Promise<SessionState> {
    const context = practice.getState();
    const questions = await loadRequiredQuestions(request);
    return startRequestedSession(
      request,
      context,
      questions,
      { id: uuid.v4(), sequenceNumber },
      clock.getEpochMs(),
    );
  }

  async function startNewSession(
    request: DrillRequest | MockRequest,
  ): Promise<void> {
    // Planning runs inside activation, which waits until the previous session is recorded.
    const state = await progress.activateSession(sequenceNumber =>
      createSessionState(request, sequenceNumber),
    );
    session.runSession(state);
    syncFreeSprintUsed();
  }

  async function reopenFreeSprint(): Promise<void> {
    const state = await progress.reactivateFreeSprint(clock.getEpochMs());
    if (!state) {
      throw new Error('The abandoned free sprint is missing or damaged');
    }
    session.runSession(state);
  }

  /** Set after the sprint is stored, so that a kill cannot use up a sprint that does not exist. */
  function syncFreeSprintUsed(): void {
    if (settings.getState().freeSprintUsed) {
      return;
    }
    const { catalogue, seenLog, activeSession } = practice.getState();
    const hasStartedSprint =
      activeSession?.type === 'sprint' ||
      catalogue.mocks
        .filter(mock => mock.kind === 'sprint')
        .flatMap(getQuestionIds)
        .some(id => seenLog.has(id));
    if (hasStartedSprint) {
      settings.updateSettings({ freeSprintUsed: true });
    }
  }

  async function runLaunch(request: SessionRequest): Promise<void> {
    // The decision depends on the history, which must include a session that has just ended.
    await progress.waitForActions();
    const decision = getLaunchDecision(request);
    if (decision === 'locked') {
      throw new Error(`Request ${JSON.stringify(request)} needs premium`);
    }
    if (decision !== 'resume') {
      session.dispatchEvent({ type: 'endNow' });
      await (decision === 'reopen' || request.type === 'freeSprint'
        ? reopenFreeSprint()
        : startNewSession(request));
    }
  }

  /** Ends any other session in progress. A call made during a launch joins that launch. */
  function launchSession(request: SessionRequest): Promise<void> {
    pendingLaunch ??= runInOrder(runLaunch, request).finally(() => {
      pendingLaunch = null;
    });
    return pendingLaunch;
  }

  return {
    getLaunchDecision,
    loadRequiredQuestions,
    launchSession,
    syncFreeSprintUsed,
    runBetweenLaunches: (action: () => Promise<void>) => runInOrder(action),
  };
}
