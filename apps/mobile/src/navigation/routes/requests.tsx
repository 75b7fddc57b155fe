import type { RequestCategory, RequestDetail } from '@hoa/contract';
import { AssignRequestScreen } from '../../features/requests/AssignRequestScreen';
import { CloseDuplicateScreen } from '../../features/requests/CloseDuplicateScreen';
import { NewRequestScreen } from '../../features/requests/NewRequestScreen';
import { RequestScreen } from '../../features/requests/RequestScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type RequestRoutes = {
  Request: { requestId: string };
  NewRequest: undefined;
  AssignRequest: { request: RequestDetail };
  CloseDuplicate: { requestId: string; title: string; category: RequestCategory };
};

export const requestScreens = (
  <>
    <Stack.Screen name="Request" component={RequestScreen} options={{ title: 'Request' }} />
    <Stack.Screen name="NewRequest" component={NewRequestScreen} options={getFormOptions('New request')} />
    <Stack.Screen
      name="AssignRequest"
      component={AssignRequestScreen}
      options={getFormOptions('Contractor')}
    />
    <Stack.Screen
      name="CloseDuplicate"
      component={CloseDuplicateScreen}
      options={getFormOptions('Duplicate')}
    />
  </>
);
