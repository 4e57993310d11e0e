import { SECTION_IDS } from '../../src/content/sections';
import type { MockKind } from '../../src/content/types';
import type { HistoryEntry } from '../../src/modules/history/historyEntry';
import {
  createDrillRequest,
  type DrillRequest,
  type SessionRequest,
} from '../../src/modules/planning/requests';
import { getAccuracySkillKey } from '../../src/modules/skills/skills';
import type { Candidate } from './candidate';
import { SessionPlayer } from './sessionPlayer';
import type { SimulatedApp } from './simulatedApp';

export const DAY_COUNT = 24;

export const MOCK_KIND_BY_DAY: Partial<Record<number, MockKind>> = {
  1: 'sprint',
  5: 'sprint',
  8: 'full',
  12: 'sprint',
  15: 'full',
  19: 'sprint',
  22: 'full',
};

/** Plays one day. `day` counts from 1. */
export type Strategy = (
  app: SimulatedApp,
  candidate: Candidate,
  day: number,
) => void;

export function playSession(
  app: SimulatedApp,
  candidate: Candidate,
  request: SessionRequest,
): HistoryEntry {
  return app.runSession(request, state =>
    new SessionPlayer(state, candidate).playToEnd(),
  );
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
  playRequest: (request: SessionRequest) => HistoryEntry,
): void {
  playRequest(app.getDailyDrillRequest());
  const kind = MOCK_KIND_BY_DAY[day];
  if (!kind) {
    playRequest(createPackDrillRequest(app, day));
    return;
  }
  const { sessionId } = playRequest({ type: 'mock', kind });
  const target = app.mockReports.find(report => report.sessionId === sessionId)
    ?.nextAction.target;
  if (target) {
    playRequest(createDrillRequest(target, app.getContext()));
  }
}

export const followSchedule: Strategy = (app, candidate, day) =>
  playScheduledDay(app, day, request => playSession(app, candidate, request));
