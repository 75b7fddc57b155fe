import { buildHttpRequest, type Endpoint, type EndpointResponse } from '@hoa/contract';
import type { HookInput } from '../../api/hooks';
import { parseBody } from '../../api/http';
import { invalidateQueries } from '../../api/invalidation';
import { useAppDispatch } from '../../api/store';
import type { UploadRequest } from '../../interfaces/file-transfer';
import type { Services } from '../../interfaces/services';
import { useServices } from '../../services';
import { useMembership, useUserSession } from '../../session/contexts';
import type { UserSession } from '../../session/user-session';

/** Like `useEndpointMutation`, for an upload. */
export function useEndpointUpload<Target extends UploadEndpoint>(
  endpoint: Target,
): (input: HookInput<Target>, source: UploadSource) => Promise<EndpointResponse<Target>> {
  const services = useServices();
  const session = useUserSession();
  const { communityId } = useMembership();
  const dispatch = useAppDispatch();
  return (input, source) =>
    uploadFile(services, session, endpoint, { communityId, ...input }, source).finally(() =>
      dispatch(invalidateQueries()),
    );
}

export type UploadEndpoint = Endpoint & { isUpload: true };
type UploadSource = Pick<UploadRequest, 'fileUri' | 'onProgress'>;

/** Returns the response body, which the server has validated against the contract, or throws an `ApiError`. */
export async function uploadFile<Target extends UploadEndpoint>(
  services: Pick<Services, 'apiUrl' | 'fileTransfer'>,
  session: UserSession,
  endpoint: Target,
  input: HookInput<Target> & { communityId: string },
  source: UploadSource,
): Promise<EndpointResponse<Target>> {
  const { path, body = {} } = buildHttpRequest(endpoint, input);
  const fields = Object.fromEntries(Object.entries(body).map(([name, value]) => [name, String(value)]));
  const responseText = await session.runWithAccessToken((accessToken) =>
    services.fileTransfer.uploadFile({ url: services.apiUrl + path, accessToken, fields, ...source }),
  );
  return parseBody(responseText) as EndpointResponse<Target>;
}
