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
import { reopenSession, startSession } from '../modules/exam/lifecycle';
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

  async function startNewSession(request: SessionRequest): Promise<void> {
    const id = uuid.v4();
    // Planning follows activation, which waits until an abandoned session's questions are logged as seen.
    const sequenceNumber = await progress.activateSession(id);
    const { plan, questions } = await planSession(request);
    const isFreeSprint =
      plan.type === 'sprint' && !entitlement.getState().isPremium;
    const { seenIds } = progress.getState().questionLog;
    session.runSession(
      startSession(
        { id, sequenceNumber, isFreeSprint, plan, questions, seenIds },
        clock.getEpochMs(),
      ),
      null,
    );
    syncFreeSprintUsed();
  }

  async function reopenFreeSprint(): Promise<void> {
    const sessionId = progress.getState().summary.abandonedFreeSprintId;
    const state = await progress.loadSessionState(sessionId);
    if (!state) {
      throw new Error(`Session "${sessionId}" is missing or damaged`);
    }
    const sequenceNumber = await progress.reactivateSession(state.session.id);
    session.runSession(
      reopenSession(state, sequenceNumber, clock.getEpochMs()),
      state,
    );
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

  let pendingLaunch: Promise<void> | null = null;

  /** Abandons any other session in progress. A call made during a launch joins that launch. */
  function launchSession(request: SessionRequest): Promise<void> {
    pendingLaunch ??= runLaunch(request).finally(() => {
      pendingLaunch = null;
    });
    return pendingLaunch;
  }

  return {
    getPracticeContext,
    getLaunchDecision,
    launchSession,
    syncFreeSprintUsed,
  };
}
