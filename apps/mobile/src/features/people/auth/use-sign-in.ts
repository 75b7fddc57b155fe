import type { EndpointInput, endpoints } from '@hoa/contract';
import { callPublicEndpoint } from '../../../api/http';
import { useServices } from '../../../services';
import { useSessionManager } from '../../../session/contexts';
import { throwSignInError } from './SignInFormError';

type SignInEndpoint = typeof endpoints.signIn | typeof endpoints.signUp;

/** Returns a function that calls `endpoint` and starts the session in its response. */
export function useSignIn(endpoint: SignInEndpoint): (input: EndpointInput<SignInEndpoint>) => Promise<void> {
  const services = useServices();
  const { startSession } = useSessionManager();
  return (input) => callPublicEndpoint(services, endpoint, input).then(startSession, throwSignInError);
}
