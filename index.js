import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/services/device/createDeviceServices';

// This also registers notifee's background event handler, so it must stay at module scope:
// Android loads the bundle without rendering anything to deliver a notification event.
const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
