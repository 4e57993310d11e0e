import { SECTION_IDS } from '../../src/content/sections';
import type { HistoryEntry } from '../../src/modules/history/historyEntry';
import {
  chooseDailyDrill,
  createDailyDrillRequest,
} from '../../src/modules/planning/dailyDrill';
import {
  createDrillRequest,
  createNextActionRequest,
  type DrillRequest,
  type MockRequest,
} from '../../src/modules/planning/requests';
import { getAccuracySkillKey } from '../../src/modules/skills/skills';
import type { Candidate, Strategy } from './candidate';
import type { QuitPolicy } from './quitPolicies';
import { SessionPlayer } from './sessionPlayer';
import type { SimulatedApp } from './simulatedApp';

export const FULL_MOCK: MockRequest = { type: 'mock', kind: 'full' };
export const SPRINT_MOCK: MockRequest = { type: 'mock', kind: 'sprint' };
export const FIRST_FULL_MOCK_DAY = 8;

export const MOCKS_BY_DAY: Partial<Record<number, MockRequest>> = {
  1: SPRINT_MOCK,
  5: SPRINT_MOCK,
  [FIRST_FULL_MOCK_DAY]: FULL_MOCK,
  12: SPRINT_MOCK,
  15: FULL_MOCK,
  19: SPRINT_MOCK,
  22: FULL_MOCK,
};

export function playSession(
  app: SimulatedApp,
  candidate: Candidate,
  request: DrillRequest | MockRequest,
  quitPolicy?: QuitPolicy,
): HistoryEntry {
  return app.runSession(request, state =>
    new SessionPlayer(state, candidate, quitPolicy).playToEnd(),
  );
}

export function getDailyDrillRequest(app: SimulatedApp): DrillRequest {
  const context = app.getContext();
  return createDailyDrillRequest(chooseDailyDrill(context), context);
}

/** Consecutive values of `rotationIndex` cycle through the sections. */
export function createPackDrillRequest(
  app: SimulatedApp,
  rotationIndex: number,
): DrillRequest {
  const sectionId = SECTION_IDS[rotationIndex % SECTION_IDS.length];
  return createDrillRequest(
    { skillKey: getAccuracySkillKey(sectionId), sectionId },
    app.getContext(),
  );
}

/** Plays the daily drill, then either a pack drill or the day's mock and its next action. */
export function playScheduledDay(
  app: SimulatedApp,
  day: number,
  playRequest: (request: DrillRequest | MockRequest) => HistoryEntry,
): void {
  playRequest(getDailyDrillRequest(app));
  const entry = playRequest(
    MOCKS_BY_DAY[day] ?? createPackDrillRequest(app, day),
  );
  const nextAction = app.mocks.find(mock => mock.entry === entry)?.report
    .nextAction;
  if (nextAction) {
    playRequest(createNextActionRequest(nextAction, app.getContext()));
  }
}

export const followSchedule: Strategy = (app, candidate, day) =>
  playScheduledDay(app, day, request => playSession(app, candidate, request));
