import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { deviceClock } from '../../src/services/device/clock';
import { DATABASE_NAME } from '../../src/services/storage/keys';
import { installScenario } from '../scenarios';
import { loadDevServices } from '../services';
import { DEV_DATABASE_NAME } from '../services/devStorage';
import { DevPanel } from './DevPanel';
import { emulateLargestText } from './fontScale';
import './polyfills';

const INSTALLED_SCENARIO_KEY = 'installedScenario';

const appElement = document.getElementById('app') as HTMLElement;
const appStorage = createAsyncStorage(DATABASE_NAME);
const devStorage = createAsyncStorage(DEV_DATABASE_NAME);

async function restartAsScenario(name: string): Promise<void> {
  await devStorage.removeItem(INSTALLED_SCENARIO_KEY);
  location.assign(`?scenario=${name}`);
}

async function startPreview(): Promise<void> {
  const services = await loadDevServices(devStorage, deviceClock);
  const parameters = new URLSearchParams(location.search);
  const scenario = parameters.get('scenario')?.trim().toLowerCase();
  // A scenario is installed once, so that a reload keeps what was done since.
  if (
    scenario &&
    scenario !== (await devStorage.getItem(INSTALLED_SCENARIO_KEY))
  ) {
    await installScenario(scenario, services, appStorage);
    await devStorage.setItem(INSTALLED_SCENARIO_KEY, scenario);
  }

  if (parameters.has('largeText')) {
    emulateLargestText();
  }
  createRoot(appElement).render(<App services={services} />);

  /** Clears the app's data, but not the store account. */
  async function reinstallApp(): Promise<void> {
    await appStorage.clear();
    location.reload();
  }

  // The body is the phone frame, so the panel is its sibling.
  const panelElement = Object.assign(document.createElement('aside'), {
    id: 'dev-panel',
  });
  document.documentElement.append(panelElement);
  createRoot(panelElement).render(
    <DevPanel
      services={services}
      onRestartAs={restartAsScenario}
      onReinstall={reinstallApp}
    />,
  );

  // The same controls, for browser tests and for the console at widths that hide the panel.
  Object.assign(window, {
    pacemarkDev: { ...services, appStorage, reinstallApp },
  });
}

startPreview().catch(error => {
  appElement.textContent = String(error);
});
