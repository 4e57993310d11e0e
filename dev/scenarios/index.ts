import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { DAY_MS } from '../../src/utils/time';
import type { DevServices } from '../services';
import { generateRecords } from './generateRecords';
import { simulateVeteran, VETERAN_DAY_COUNT } from './veteran';

/** "new" is a first launch. The others open on Home. */
export const SCENARIO_NAMES = ['new', 'free', 'premium', 'veteran'];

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
  const { clock, billing, reminders } = services;
  clock.store.setState(clock.store.getInitialState());
  billing.store.setState(billing.store.getInitialState());
  reminders.store.setState(reminders.store.getInitialState());
  billing.setAccountPlan(
    name === 'premium' || name === 'veteran' ? 'lifetime' : null,
  );
  await appStorage.clear();

  if (name === 'veteran') {
    await appStorage.setMany(
      await generateRecords(
        services,
        clock.getEpochMs() - VETERAN_DAY_COUNT * DAY_MS,
        simulateVeteran,
      ),
    );
  } else if (name !== 'new') {
    await appStorage.setMany(
      await generateRecords(services, clock.getEpochMs()),
    );
  }
}
