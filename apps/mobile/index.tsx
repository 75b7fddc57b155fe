import { registerRootComponent } from 'expo';
import { createDeviceServices } from './src/adapters/device-services';
import { App } from './src/App';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <App services={services} />);
