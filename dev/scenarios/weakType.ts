import { DAY_MS } from '../../src/utils/time';
import type { Simulation } from './generateRecords';
import { createCandidateControls, playSession } from './playSession';

const SEED = 3;
/** The accuracy on every other type, in each day's full mock. */
const ACCURACIES = [0.75, 0.85, 0.97];

export const WEAK_TYPE_DAY_COUNT = ACCURACIES.length;

/** Plays one full mock a day, as a candidate who improves at everything but logic puzzles. */
export async function simulateWeakType({
  stores,
  time,
}: Simulation): Promise<void> {
  const controls = createCandidateControls(SEED, time);
  const startMs = time.nowMs;
  for (const [dayIndex, accuracy] of ACCURACIES.entries()) {
    time.nowMs = startMs + dayIndex * DAY_MS;
    stores.today.refreshToday();
    await stores.launcher.launchSession({ type: 'mock', kind: 'full' });
    playSession(stores, {
      ...controls,
      accuracy,
      rushRate: 0,
      deferRate: 0,
      timeFactor: 0.72,
      typeOverrides: { puzzle: { accuracy: 0.2, timeFactor: 1.5 } },
    });
    await stores.waitForWrites();
  }
}
