import { registerRootComponent } from 'expo';
import { createDeviceServices } from './src/adapters/device-services';
import { registerBackgroundPushTask } from './src/adapters/push-notifications';
import { handleBackgroundPush } from './src/api/access-loss';
import { App } from './src/App';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

registerBackgroundPushTask((data) => handleBackgroundPush(services, data));
registerRootComponent(() => <App services={services} />);
