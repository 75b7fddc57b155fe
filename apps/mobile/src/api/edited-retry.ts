import { EDITED_RETRY_HEADER, type HttpRequest } from '@hoa/contract';
import type { UserSession } from '../session/user-session';

type SendRequest = UserSession['sendRequest'];

/**
 * Wraps `sendRequest` so that a request carries `EDITED_RETRY_HEADER` if it differs from one that failed before it.
 * A failed create may have committed, and the server would otherwise answer the edited one with the first record.
 */
export function markEditedRetries(sendRequest: SendRequest): SendRequest {
  const unconfirmedRequests = new Set<string>();
  return async <Body>(request: HttpRequest) => {
    unconfirmedRequests.add(JSON.stringify(request));
    const headers = unconfirmedRequests.size > 1 ? { [EDITED_RETRY_HEADER]: 'true' } : undefined;
    const body = await sendRequest<Body>({ ...request, headers });
    unconfirmedRequests.clear();
    return body;
  };
}
