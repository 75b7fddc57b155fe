import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createDeviceServices } from '../../src/adapters/device-services';
import { registerBackgroundPushTask } from '../../src/adapters/push-notifications';
import { handleBackgroundPush } from '../../src/api/access-loss';
import { App } from '../../src/App';
import { createFakePaymentSheet } from '../fakes/fake-payment-sheet';

// The dev API runs on the computer that serves this bundle.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHost}:3000`;
const { paymentSheet, PaymentSheetHost } = createFakePaymentSheet(apiUrl);
const services = { ...createDeviceServices(apiUrl), paymentSheet };

registerBackgroundPushTask((data) => handleBackgroundPush(services, data));
registerRootComponent(() => (
  <>
    <App services={services} />
    <PaymentSheetHost />
  </>
));
