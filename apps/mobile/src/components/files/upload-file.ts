import { buildHttpRequest, type Endpoint, type EndpointResponse } from '@hoa/contract';
import type { HookInput } from '../../api/hooks';
import { parseBody } from '../../api/http';
import type { UploadRequest } from '../../interfaces/file-transfer';
import type { Services } from '../../interfaces/services';
import type { UserSession } from '../../session/user-session';

export type UploadEndpoint = Endpoint & { isUpload: true };
export type UploadSource = Pick<UploadRequest, 'fileUri' | 'onProgress'>;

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
