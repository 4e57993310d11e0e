import type { Pack } from '../../src/content/types';
import { applyEvent } from '../../src/modules/exam/engine';
import type { SessionState } from '../../src/modules/exam/records';
import type { HistoryEntry } from '../../src/modules/history/historyEntry';
import { countUnseen } from '../../src/modules/history/seenLog';
import type { SessionRequest } from '../../src/modules/planning/requests';
import { ACCURACY_SKILL_KEYS } from '../../src/modules/skills/skills';
import type { Candidate } from './candidate';
import {
  createPackDrillRequest,
  MOCK_KIND_BY_DAY,
  playScheduledDay,
  playSession,
  type Strategy,
} from './schedule';
import { SessionPlayer } from './sessionPlayer';
import type { SimulatedApp } from './simulatedApp';

/** A session below this share of its marks is one that a candidate quits or deletes. */
export const BAD_SESSION_THRESHOLD = 0.7;

const RESET_DAY = 13;
const FULL_MOCK: SessionRequest = { type: 'mock', kind: 'full' };
const SPRINT_MOCK: SessionRequest = { type: 'mock', kind: 'sprint' };

export const deleteBadSessions: Strategy = (app, candidate, day) =>
  playScheduledDay(app, day, request => {
    const entry = playSession(app, candidate, request);
    if (entry.marks / entry.marksAvailable < BAD_SESSION_THRESHOLD) {
      app.deleteSession(entry.sessionId);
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

/** The app chooses the paper, so this abandons full mocks until it serves `paperId`. */
function playPaper(
  app: SimulatedApp,
  candidate: Candidate,
  paperId: string,
): void {
  let entry: HistoryEntry;
  do {
    entry = app.runSession(FULL_MOCK, state =>
      state.session.templateOrPackId === paperId
        ? new SessionPlayer(state, candidate).playToEnd()
        : applyEvent(state, { type: 'abandon' }, state.session.lastTickMs),
    );
  } while (entry.templateOrPackId !== paperId);
}

/** Repeats `paperIds` every sixth day, and resets progress once so that they count as unseen again. */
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
      playSession(app, candidate, app.getDailyDrillRequest());
    }
  };
}

function deleteIfAccuracyFalls(
  app: SimulatedApp,
  runSession: () => HistoryEntry,
): void {
  const skillsBefore = app.getContext().skills;
  const { sessionId } = runSession();
  const { skills } = app.getContext();
  if (
    ACCURACY_SKILL_KEYS.some(key => skills[key].value < skillsBefore[key].value)
  ) {
    app.deleteSession(sessionId);
  }
}

function answerOnePerSection(player: SessionPlayer): SessionState {
  for (const sectionIndex of player.state.session.sections.keys()) {
    player.answerQuestion();
    player.dispatchEvent({ type: 'endSection', sectionIndex });
  }
  return player.state;
}

/** Answers a drill's first question, displays at most `displayLimit` in all, and abandons it. */
function answerOneAndAbandon(
  player: SessionPlayer,
  displayLimit: number,
): SessionState {
  const displayCount = Math.min(displayLimit, player.state.questions.length);
  player.answerQuestion();
  while (player.state.session.seenCount < displayCount) {
    player.dispatchEvent({ type: 'triage', action: 'skip' });
  }
  player.dispatchEvent({ type: 'abandon' });
  return player.state;
}

/** Abandons drills until `pack` has one unseen question, then completes a drill in which only that one counts. */
function playLastUnseenQuestion(
  app: SimulatedApp,
  candidate: Candidate,
  pack: Pack,
): void {
  const request: SessionRequest = {
    type: 'drill',
    mode: 'pack',
    packId: pack.id,
  };
  const getUnseenCount = () =>
    countUnseen([pack], app.getContext().questionLog);
  while (getUnseenCount() > 1) {
    app.runSession(request, state =>
      answerOneAndAbandon(
        new SessionPlayer(state, candidate),
        getUnseenCount() - 1,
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
  if (MOCK_KIND_BY_DAY[day] === 'sprint') {
    deleteIfAccuracyFalls(app, () =>
      app.runSession(SPRINT_MOCK, state =>
        answerOnePerSection(new SessionPlayer(state, candidate)),
      ),
    );
  }
  const pack = app.getContext().unlockedPacks.at(day - 1);
  if (pack) {
    playLastUnseenQuestion(app, candidate, pack);
  }
};
