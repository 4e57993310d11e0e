import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { DAY_MS } from '../../src/utils/time';
import type { DevServices } from '../services';
import { generateRecords, type Simulation } from './generateRecords';
import { simulateVeteran, VETERAN_DAY_COUNT } from './veteran';
import { simulateWeakType, WEAK_TYPE_DAY_COUNT } from './weakType';

/** Premium users whose history is played through the real stores. */
const HISTORIES: Partial<
  Record<
    string,
    { dayCount: number; simulate(simulation: Simulation): Promise<void> }
  >
> = {
  veteran: { dayCount: VETERAN_DAY_COUNT, simulate: simulateVeteran },
  'weak-type': { dayCount: WEAK_TYPE_DAY_COUNT, simulate: simulateWeakType },
};

/** "new" is a first launch. The others open on Home. */
export const SCENARIO_NAMES = [
  'new',
  'free',
  'premium',
  ...Object.keys(HISTORIES),
];

/** Replaces the app's data and the state of the stand-ins with those of the named user. */
export async function installScenario(
  name: string,
  services: DevServices,
  appStorage: AsyncStorage,
): Promise<void> {
  if (!SCENARIO_NAMES.includes(name)) {
    throw new Error(
      `Unknown scenario "${name}", expected one of: ${SCENARIO_NAMES.join(', ')}`,
    );
  }
  const history = HISTORIES[name];
  const { clock, billing, reminders } = services;
  clock.store.setState(clock.store.getInitialState());
  billing.store.setState(billing.store.getInitialState());
  reminders.store.setState(reminders.store.getInitialState());
  billing.setAccountPlan(name === 'premium' || history ? 'lifetime' : null);
  await appStorage.clear();

  if (history) {
    await appStorage.setMany(
      await generateRecords(
        services,
        clock.getEpochMs() - history.dayCount * DAY_MS,
        history.simulate,
      ),
    );
  } else if (name !== 'new') {
    await appStorage.setMany(
      await generateRecords(services, clock.getEpochMs()),
    );
  }
}
