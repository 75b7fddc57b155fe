import type { EndpointInput, endpoints } from '@hoa/contract';
import { ApiError } from '../../api/errors';
import { callPublicEndpoint } from '../../api/http';
import { useServices } from '../../services';
import { useSessionManager } from '../../session/contexts';

type SignInEndpoint = typeof endpoints.signIn | typeof endpoints.signUp;

function isServerUnavailable(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}

/** Returns a function that calls `endpoint` and starts the session in its response. */
export function useSignIn(endpoint: SignInEndpoint): (input: EndpointInput<SignInEndpoint>) => Promise<void> {
  const services = useServices();
  const { startSession } = useSessionManager();
  return async (input) => {
    try {
      await startSession(await callPublicEndpoint(services, endpoint, input));
    } catch (error) {
      throw isServerUnavailable(error)
        ? new ApiError(null, { code: 'unavailable', message: "Can't sign in, retry" })
        : error;
    }
  };
}
