import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { App } from './App';
import { name as appName } from './app.json';
import { deviceClock } from './src/services/device/clock';
import { deviceHaptics } from './src/services/device/haptics';
import { deviceLogger } from './src/services/device/logger';
import { deviceReminders } from './src/services/device/reminders';
import { deviceWakeLock } from './src/services/device/wakeLock';

/** @type {import('./src/services/types').Services} */
const services = {
  // The publisher's store adapter goes here. See docs/releasing.md.
  billing: null,
  reminders: deviceReminders,
  haptics: deviceHaptics,
  wakeLock: deviceWakeLock,
  logger: deviceLogger,
  clock: deviceClock,
};

const hideSplash = () => BootSplash.hide({ fade: true });

function ReleaseApp() {
  return <App services={services} onReady={hideSplash} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
