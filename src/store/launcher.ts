import pLimit from 'p-limit';
import uuid from 'react-native-uuid';
import type { Content } from '../content';
import { getAccess } from '../modules/access/access';
import { decideLaunch, type LaunchDecision } from '../modules/access/launch';
import { getSourcePacks, planDrill } from '../modules/coaching/drillPlan';
import { listSeenPaperIds, planMock } from '../modules/coaching/mockPlan';
import type {
  PracticeContext,
  SessionRequest,
} from '../modules/coaching/requests';
import { startSession } from '../modules/exam/lifecycle';
import type { SessionState } from '../modules/exam/records';
import { getQuestionIds } from '../modules/exam/selectors';
import type { Clock } from '../services/types';
import type { EntitlementStore } from './entitlementStore';
import type { ProgressStore } from './progressStore';
import { getActiveSession, type SessionStore } from './sessionStore';
import type { SettingsStore } from './settingsStore';

interface LauncherDependencies {
  content: Content;
  clock: Clock;
  settings: SettingsStore;
  entitlement: EntitlementStore;
  progress: ProgressStore;
  session: SessionStore;
}

/** Turns a request into a running session. */
export function createLauncher({
  content,
  clock,
  settings,
  entitlement,
  progress,
  session,
}: LauncherDependencies) {
  const runInOrder = pLimit(1);
  let pendingLaunch: Promise<void> | null = null;

  const getCurrentAccess = () =>
    getAccess(
      content.catalogue,
      entitlement.getState().isPremium,
      settings.getState().freeSprintUsed,
    );

  const getSeenPaperIds = () =>
    listSeenPaperIds(content.catalogue.mocks, progress.getState().questionLog);

  function getPracticeContext(): PracticeContext {
    const { questionLog, summary } = progress.getState();
    return {
      unlockedPacks: getCurrentAccess().unlockedPacks,
      questionLog,
      skills: summary.skills,
    };
  }

  function getLaunchDecision(request: SessionRequest): LaunchDecision {
    return decideLaunch(request, {
      access: getCurrentAccess(),
      activeSession: getActiveSession(session.getState()),
      abandonedFreeSprintId: progress.getState().summary.abandonedFreeSprintId,
    });
  }

  async function planSession(request: SessionRequest) {
    const { timeMultiplier } = settings.getState();
    if (request.type === 'mock') {
      const plan = planMock(
        request.kind,
        getCurrentAccess().unlockedMocks,
        getSeenPaperIds(),
        timeMultiplier,
      );
      return {
        plan,
        questions: await content.loadQuestions(getQuestionIds(plan)),
      };
    }
    const context = getPracticeContext();
    const candidates = await content.loadQuestions(
      getSourcePacks(request, context).flatMap(pack => pack.questionIds),
    );
    return planDrill(request, context, candidates, timeMultiplier);
  }

  async function createSessionState(
    request: SessionRequest,
    sequenceNumber: number,
  ): Promise<SessionState> {
    const { isPremium } = entitlement.getState();
    const { plan, questions } = await planSession(request);
    const isFreeSprint = plan.type === 'sprint' && !isPremium;
    const { seenIds } = progress.getState().questionLog;
    return startSession(
      { id: uuid.v4(), sequenceNumber, isFreeSprint, plan, questions, seenIds },
      clock.getEpochMs(),
    );
  }

  async function startNewSession(request: SessionRequest): Promise<void> {
    // Planning runs inside activation, which waits until an abandoned session's questions are logged as seen.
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
    const seenPaperIds = getSeenPaperIds();
    const hasStartedSprint =
      session.getState().current?.session.type === 'sprint' ||
      content.catalogue.mocks.some(
        mock => mock.kind === 'sprint' && seenPaperIds.includes(mock.id),
      );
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
      session.dispatchEvent({ type: 'abandon' });
      await (decision === 'reopen'
        ? reopenFreeSprint()
        : startNewSession(request));
    }
  }

  /** Abandons any other session in progress. A call made during a launch joins that launch. */
  function launchSession(request: SessionRequest): Promise<void> {
    pendingLaunch ??= runInOrder(runLaunch, request).finally(() => {
      pendingLaunch = null;
    });
    return pendingLaunch;
  }

  return {
    getPracticeContext,
    getLaunchDecision,
    launchSession,
    syncFreeSprintUsed,
    runBetweenLaunches: (action: () => Promise<void>) => runInOrder(action),
  };
}
