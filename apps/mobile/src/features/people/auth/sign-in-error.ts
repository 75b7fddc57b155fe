import { ApiError } from '../../../api/errors';

export const SERVER_UNREACHABLE_MESSAGE = "Can't sign in, retry";

/** A proxy answers with a 5xx status while the server is down. A failed e-mail has its own message. */
function isServerUnreachable({ status, code }: ApiError): boolean {
  return status === null || (status >= 500 && code !== 'email_unavailable');
}

/** Rethrows `error`, with `SERVER_UNREACHABLE_MESSAGE` when that applies. */
export function throwSignInError(error: unknown): never {
  throw error instanceof ApiError && isServerUnreachable(error)
    ? new ApiError(null, { code: 'unavailable', message: SERVER_UNREACHABLE_MESSAGE })
    : error;
}
