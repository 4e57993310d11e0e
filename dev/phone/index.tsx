// The entry of debug builds: the device's services, but with local billing and a clock that can skip.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Suspense, use } from 'react';
import { AppRegistry, DevSettings } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { deviceServices } from '../../src/services/device';
import type { Services } from '../../src/services/types';
import { loadDevServices } from '../services';
import { DEV_DATABASE_NAME } from '../services/devStorage';
import { BILLING_OUTCOMES } from '../services/localBilling';

async function loadServices(): Promise<Services> {
  const { clock, billing } = await loadDevServices(
    createAsyncStorage(DEV_DATABASE_NAME),
    deviceServices.clock,
  );
  DevSettings.addMenuItem('Skip 1 minute', () => clock.skipSeconds(60));
  DevSettings.addMenuItem('Store: remove the purchase', () =>
    billing.setAccountPlan(null),
  );
  DevSettings.addMenuItem(
    'Store: approve the pending purchase',
    billing.approvePendingPurchase,
  );
  BILLING_OUTCOMES.forEach(outcome =>
    DevSettings.addMenuItem(`Store outcome: ${outcome}`, () =>
      billing.setOutcome(outcome),
    ),
  );
  return { ...deviceServices, clock, billing };
}

const servicesPromise = loadServices();
const hideSplash = () => BootSplash.hide();

function LoadedApp() {
  return <App services={use(servicesPromise)} onReady={hideSplash} />;
}

function DebugApp() {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}

AppRegistry.registerComponent(appName, () => DebugApp);
