import { NewRequestScreen } from '../../features/requests/NewRequestScreen';
import { RequestScreen } from '../../features/requests/RequestScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type RequestRoutes = {
  Request: { requestId: string };
  NewRequest: undefined;
};

export const requestScreens = (
  <>
    <Stack.Screen name="Request" component={RequestScreen} options={{ title: 'Request' }} />
    <Stack.Screen name="NewRequest" component={NewRequestScreen} options={getFormOptions('New request')} />
  </>
);
