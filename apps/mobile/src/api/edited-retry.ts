import { EDITED_RETRY_HEADER, type HttpRequest } from '@hoa/contract';
import type { UserSession } from '../session/user-session';
import { isRetryableError } from './errors';

type SendRequest = UserSession['sendRequest'];

/**
 * Wraps `sendRequest` so that a request carries `EDITED_RETRY_HEADER` if it differs from one whose outcome is unknown.
 * Such a create may have committed, and the server would otherwise answer the edited one with the first record.
 */
export function markEditedRetries(sendRequest: SendRequest): SendRequest {
  const unconfirmedRequests = new Set<string>();
  return async <Body>(request: HttpRequest) => {
    const requestKey = JSON.stringify(request);
    const isEdited = [...unconfirmedRequests].some((key) => key !== requestKey);
    const headers = isEdited ? { [EDITED_RETRY_HEADER]: 'true' } : undefined;
    try {
      const body = await sendRequest<Body>({ ...request, headers });
      unconfirmedRequests.clear();
      return body;
    } catch (error) {
      if (isRetryableError(error)) {
        unconfirmedRequests.add(requestKey);
      }
      throw error;
    }
  };
}
