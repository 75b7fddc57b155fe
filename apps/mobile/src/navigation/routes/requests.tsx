import type { RequestActionWithReason, RequestDetail, RequestStatus, RequestSummary } from '@hoa/contract';
import { AssignRequestScreen } from '../../features/property/requests/AssignRequestScreen';
import { NewRequestScreen } from '../../features/property/requests/NewRequestScreen';
import { REASON_WORDINGS, RequestReasonScreen } from '../../features/property/requests/RequestReasonScreen';
import { RequestScreen } from '../../features/property/requests/RequestScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type RequestRoutes = {
  Request: { requestId: string };
  NewRequest: undefined;
  AssignRequest: { request: RequestDetail };
  /** `status` is the one that `action` leads to. */
  RequestReason: { request: RequestSummary; action: RequestActionWithReason; status: RequestStatus };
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
      name="RequestReason"
      component={RequestReasonScreen}
      options={({ route }) => getFormOptions(REASON_WORDINGS[route.params.action].screenTitle)}
    />
  </>
);
