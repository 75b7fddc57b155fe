import { ApiError } from '../../api/errors';

/** Rethrows `error`, with the sign-in screens' own message when the server is unreachable or failing. */
export function throwSignInError(error: unknown): never {
  const isServerUnavailable = error instanceof ApiError && (error.status === null || error.status >= 500);
  throw isServerUnavailable
    ? new ApiError(null, { code: 'unavailable', message: "Can't sign in, retry" })
    : error;
}
