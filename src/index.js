import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { createDeviceServices } from './services/createDeviceServices';

preventAutoHideAsync();
const services = createDeviceServices();

registerRootComponent(function DeviceApp() {
  return <App services={services} />;
});
