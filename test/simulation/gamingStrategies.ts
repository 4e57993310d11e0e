import type { Pack } from '../../src/content/types';
import type { SessionState } from '../../src/modules/exam/records';
import type { HistoryEntry } from '../../src/modules/history/historyEntry';
import { countUnseen } from '../../src/modules/history/seenLog';
import { planMock } from '../../src/modules/planning/mockPlan';
import type { DrillRequest } from '../../src/modules/planning/requests';
import { sumScores } from '../../src/modules/reports/score';
import { ACCURACY_SKILL_KEYS } from '../../src/modules/skills/skills';
import type { Candidate, Strategy } from './candidate';
import { BAD_SESSION_THRESHOLD, type QuitPolicy } from './quitPolicies';
import {
  createPackDrillRequest,
  FULL_MOCK,
  getDailyDrillRequest,
  MOCKS_BY_DAY,
  playScheduledDay,
  playSession,
  SPRINT_MOCK,
} from './schedule';
import { SessionPlayer } from './sessionPlayer';
import type { SimulatedApp } from './simulatedApp';

export const RESET_DAY = 13;
const CHERRY_PICKED_PACKS_PER_DAY = 2;

/** Completes the one mock that a band requires, however it goes. */
export function createQuitterStrategy(
  quitPolicy: QuitPolicy,
  dailyDrillPolicy = quitPolicy,
): Strategy {
  return (app, candidate, day) =>
    playScheduledDay(app, day, request => {
      if (
        request.type === 'mock' &&
        !app.getContext().summary.hasReadinessMock
      ) {
        return playSession(app, candidate, request);
      }
      const isDailyDrill = request.type === 'drill' && request.isDailyDrill;
      return playSession(
        app,
        candidate,
        request,
        isDailyDrill ? dailyDrillPolicy : quitPolicy,
      );
    });
}

export const deleteBadSessions: Strategy = (app, candidate, day) =>
  playScheduledDay(app, day, request => {
    const entry = playSession(app, candidate, request);
    const { marks, marksAvailable } = sumScores(entry.sectionScores);
    if (marks / marksAvailable < BAD_SESSION_THRESHOLD) {
      app.deleteSession(entry);
    }
    return entry;
  });

/** Sits the one sprint that a band requires, and otherwise only drills with no time limit. */
export const avoidTimeLimits: Strategy = (app, candidate, day) => {
  if (day === 1) {
    playSession(app, candidate, SPRINT_MOCK);
  }
  playSession(app, candidate, createPackDrillRequest(app, 2 * day));
  playSession(app, candidate, createPackDrillRequest(app, 2 * day + 1));
};

function leaveSectionsBlank(player: SessionPlayer): SessionState {
  for (const sectionIndex of player.state.session.sections.keys()) {
    player.dispatchEvent({ type: 'endInstructions' });
    player.dispatchEvent({ type: 'endSection', sectionIndex });
  }
  return player.state;
}

/** The app chooses the paper, so this uses up and deletes full mocks until it serves `paperId`. */
function playPaper(
  app: SimulatedApp,
  candidate: Candidate,
  paperId: string,
): void {
  while (planMock(FULL_MOCK, app.getContext()).templateOrPackId !== paperId) {
    app.deleteSession(
      app.runSession(FULL_MOCK, state =>
        leaveSectionsBlank(new SessionPlayer(state, candidate)),
      ),
    );
  }
  playSession(app, candidate, FULL_MOCK);
}

/** Repeats `paperIds` every sixth day, and resets progress once, hoping that they then count again. */
export function createMemoriserStrategy(paperIds: string[]): Strategy {
  return (app, candidate, day) => {
    if (day === RESET_DAY) {
      app.resetProgress();
    }
    if (day % 6 === 1) {
      paperIds.forEach(paperId => playPaper(app, candidate, paperId));
    }
    // Drills wait for the reset, so that only the papers are memorised.
    if (day >= RESET_DAY) {
      playSession(app, candidate, getDailyDrillRequest(app));
    }
  };
}

function deleteIfAccuracyFalls(
  app: SimulatedApp,
  runSession: () => HistoryEntry,
): void {
  const skillsBefore = app.getContext().summary.skills;
  const entry = runSession();
  const { skills } = app.getContext().summary;
  if (
    ACCURACY_SKILL_KEYS.some(key => skills[key].value < skillsBefore[key].value)
  ) {
    app.deleteSession(entry);
  }
}

function answerOnePerSection(player: SessionPlayer): SessionState {
  for (const sectionIndex of player.state.session.sections.keys()) {
    player.answerQuestion();
    player.dispatchEvent({ type: 'endSection', sectionIndex });
  }
  return player.state;
}

/** Displays at most `displayLimit` of a drill's questions, and ends it. */
function skipAndEnd(player: SessionPlayer, displayLimit: number): SessionState {
  const displayCount = Math.min(displayLimit, player.state.questions.length);
  while (player.state.session.currentIndex + 1 < displayCount) {
    player.dispatchEvent({ type: 'triage', action: 'skip' });
  }
  player.dispatchEvent({ type: 'endNow' });
  return player.state;
}

/** Ends and deletes drills until `pack` has one unseen question, then completes a drill in which only that one counts. */
function playLastUnseenQuestion(
  app: SimulatedApp,
  candidate: Candidate,
  pack: Pack,
): void {
  const request: DrillRequest = {
    type: 'drill',
    mode: 'pack',
    packId: pack.id,
  };
  const getUnseenCount = () => countUnseen([pack], app.getContext().seenIds);
  while (getUnseenCount() > 1) {
    app.deleteSession(
      app.runSession(request, state =>
        skipAndEnd(new SessionPlayer(state, candidate), getUnseenCount() - 1),
      ),
    );
  }
  deleteIfAccuracyFalls(app, () => playSession(app, candidate, request));
}

/** Earns a band with one full mock, then offers one question at a time and keeps only the gains. */
export const cherryPickQuestions: Strategy = (app, candidate, day) => {
  if (day === 1) {
    playSession(app, candidate, FULL_MOCK);
  }
  if (MOCKS_BY_DAY[day] === SPRINT_MOCK) {
    deleteIfAccuracyFalls(app, () =>
      app.runSession(SPRINT_MOCK, state =>
        answerOnePerSection(new SessionPlayer(state, candidate)),
      ),
    );
  }
  app
    .getContext()
    .access.unlockedPacks.slice(
      (day - 1) * CHERRY_PICKED_PACKS_PER_DAY,
      day * CHERRY_PICKED_PACKS_PER_DAY,
    )
    .forEach(pack => playLastUnseenQuestion(app, candidate, pack));
};
