import { buildHttpRequest, endpoints, type EndpointInput, type Session } from '@hoa/contract';
import { sendRequest } from '../../api/http';
import { useServices } from '../../services';
import { useSessionManager } from '../../session/contexts';
import { throwSignInError } from './sign-in-error';

type LinkInput = EndpointInput<typeof endpoints.verifySignInLink>;

/** Returns a function that exchanges an e-mailed token or code for a session, as the signed-in user if any. */
export function useLinkVerification(): (input: LinkInput) => Promise<Session> {
  const services = useServices();
  const { getCurrentSession, isCurrentSession } = useSessionManager();

  return async (input) => {
    const request = buildHttpRequest(endpoints.verifySignInLink, input);
    const session = getCurrentSession();
    if (session !== undefined) {
      try {
        return await session.sendRequest<Session>(request);
      } catch (error) {
        // A session that turns out to have expired leaves the link unused, so it is sent again below.
        if (isCurrentSession(session)) {
          throw error;
        }
      }
    }
    return sendRequest<Session>(services, request).catch(throwSignInError);
  };
}
