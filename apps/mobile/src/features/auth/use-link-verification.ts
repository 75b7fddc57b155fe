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

  async function verifyLink(input: LinkInput): Promise<Session> {
    const request = buildHttpRequest(endpoints.verifySignInLink, input);
    const session = getCurrentSession();
    if (session === undefined) {
      return sendRequest(services, request);
    }
    try {
      return await session.sendRequest(request);
    } catch (error) {
      if (isCurrentSession(session)) {
        throw error;
      }
      // The stored session had expired, which left the link unused.
      return sendRequest(services, request);
    }
  }

  return (input) => verifyLink(input).catch(throwSignInError);
}
