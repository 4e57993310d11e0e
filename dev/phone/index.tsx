// The entry of debug builds: the device's services, but with local billing and a clock that can skip.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Suspense, use } from 'react';
import { AppRegistry, DevSettings } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { deviceClock } from '../../src/services/device/clock';
import { deviceHaptics } from '../../src/services/device/haptics';
import { deviceLogger } from '../../src/services/device/logger';
import { deviceReminders } from '../../src/services/device/reminders';
import { deviceWakeLock } from '../../src/services/device/wakeLock';
import type { Services } from '../../src/services/types';
import { loadDevServices } from '../services';
import { DEV_DATABASE_NAME } from '../services/devStorage';
import { BILLING_OUTCOMES } from '../services/localBilling';

async function loadServices(): Promise<Services> {
  const { clock, billing } = await loadDevServices(
    createAsyncStorage(DEV_DATABASE_NAME),
    deviceClock,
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
  return {
    clock,
    billing,
    reminders: deviceReminders,
    haptics: deviceHaptics,
    wakeLock: deviceWakeLock,
    logger: deviceLogger,
  };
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
