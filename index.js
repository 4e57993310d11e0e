import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { App } from './App';
import { name as appName } from './app.json';
import { deviceServices } from './src/services/device';

/** @type {import('./src/services/types').Services} */
const services = {
  ...deviceServices,
  // The publisher's store adapter goes here. See docs/releasing.md.
  billing: null,
};

const hideSplash = () => BootSplash.hide({ fade: true });

function ReleaseApp() {
  return <App services={services} onReady={hideSplash} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
