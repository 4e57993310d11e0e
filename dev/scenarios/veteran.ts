import dayjs from 'dayjs';
import { createDailyDrillRequest } from '../../src/modules/planning/dailyDrill';
import type { SessionRequest } from '../../src/modules/planning/requests';
import { toLocalDate } from '../../src/utils/time';
import type { Simulation } from './generateRecords';
import { playRound } from './playRound';
import {
  type Candidate,
  createCandidateControls,
  playSession,
} from './playSession';

export const VETERAN_DAY_COUNT = 21;
const SEED = 7;
const MOCKS_BY_DAY: Record<number, 'sprint' | 'full'> = {
  0: 'sprint',
  5: 'full',
  10: 'sprint',
  15: 'sprint',
  20: 'full',
};
const TRAINER_ROTATION = ['mentalMaths', 'calculator', 'dataLookup'] as const;

/** Plays three weeks of daily drills, mocks and trainers, as a candidate who starts slow and improves. */
export async function simulateVeteran({
  stores,
  time,
}: Simulation): Promise<void> {
  const controls = createCandidateControls(SEED, time);
  const roundControls = createCandidateControls(SEED, time);
  const firstEvening = dayjs(time.nowMs).startOf('day').add(18, 'hour');
  stores.settings.updateSettings({
    testDate: toLocalDate(firstEvening.add(VETERAN_DAY_COUNT + 24, 'day')),
    hasChosenReminder: true,
  });

  for (let dayIndex = 0; dayIndex < VETERAN_DAY_COUNT; dayIndex++) {
    const improvement = dayIndex / VETERAN_DAY_COUNT;
    const candidate: Candidate = {
      accuracy: 0.66 + 0.16 * improvement,
      rushRate: 0.16 - 0.08 * improvement,
      deferRate: 0.05 + 0.08 * improvement,
      timeFactor: 1.4 - 0.38 * improvement,
      ...controls,
    };
    time.nowMs = firstEvening.add(dayIndex, 'day').valueOf();
    stores.today.refreshToday();
    const requests: SessionRequest[] = [
      createDailyDrillRequest(
        stores.dailyDrill.getState(),
        stores.practice.getState(),
      ),
    ];
    if (MOCKS_BY_DAY[dayIndex]) {
      requests.push({ type: 'mock', kind: MOCKS_BY_DAY[dayIndex] });
    }
    for (const request of requests) {
      await stores.launcher.launchSession(request);
      playSession(stores, candidate);
      await stores.waitForWrites();
    }
    playRound(stores, TRAINER_ROTATION[dayIndex % TRAINER_ROTATION.length], {
      ...candidate,
      ...roundControls,
    });
  }
}
