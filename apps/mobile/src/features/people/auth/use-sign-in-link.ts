import {
  buildHttpRequest,
  endpoints,
  type EndpointInput,
  type EndpointResponse,
  type HttpRequest,
  type Session,
} from '@hoa/contract';
import { sendRequest } from '../../../api/http';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useAppLink } from '../../../navigation/AppLinkProvider';
import { useServices } from '../../../services';
import { useSessionManager } from '../../../session/contexts';
import type { SessionManager } from '../../../session/session-manager';
import { useSetToast } from '../../../ui';
import { throwSignInError } from './SignInFormError';

type LinkInput = EndpointInput<typeof endpoints.verifySignInLink>;
type LinkPreview = EndpointResponse<typeof endpoints.previewSignInLink>;

/** Resolves to undefined when nobody is signed in, or the session turns out to have expired. */
async function sendAsCurrentUser<Body>(
  { getCurrentSession, isCurrentSession }: SessionManager,
  request: HttpRequest,
): Promise<Body | undefined> {
  const session = getCurrentSession();
  return session?.sendRequest<Body>(request).catch((error: unknown) => {
    if (isCurrentSession(session)) {
      throw error;
    }
    return undefined;
  });
}

/** Returns a function that exchanges an e-mailed token or code for a session, as the signed-in user if any. */
export function useLinkVerification(): (input: LinkInput) => Promise<Session> {
  const services = useServices();
  const sessionManager = useSessionManager();
  return async (input) => {
    const request = buildHttpRequest(endpoints.verifySignInLink, input);
    const session = await sendAsCurrentUser<Session>(sessionManager, request);
    // An expired session leaves the link unused, so it is sent again without one.
    return session ?? sendRequest<Session>(services, request).catch(throwSignInError);
  };
}

/** Signs in with each opened sign-in link. A link for another account stays unused unless the user agrees to switch. */
export function useSignInLink(onSignedIn?: () => void): void {
  const { dialogs } = useServices();
  const sessionManager = useSessionManager();
  const { showSuccess } = useFeedback();
  const setToast = useSetToast();
  const verifyLink = useLinkVerification();

  async function confirmAccount(token: string): Promise<boolean> {
    const request = buildHttpRequest(endpoints.previewSignInLink, { token });
    const preview = await sendAsCurrentUser<LinkPreview>(sessionManager, request);
    if (preview === undefined || preview.linkEmail === preview.userEmail) {
      return true;
    }
    return dialogs.requestConfirmation({
      title: `Switch to ${preview.linkEmail}?`,
      message: `That link is for another account. You'll be signed out of ${preview.userEmail}.`,
      confirmLabel: 'Switch',
    });
  }

  const signInAction = useAction(async (token: string) => {
    if (await confirmAccount(token)) {
      setToast({ message: 'Signing you in…' });
      await sessionManager.startSession(await verifyLink({ token }));
      showSuccess('Your e-mail address is verified.');
      onSignedIn?.();
    }
  });
  useAppLink('sign-in', ({ token }) => signInAction.run(token));
}
