import { endpoints, type Session } from '@hoa/contract';
import { callPublicEndpoint } from '../../api/http';
import { useAction } from '../../components/use-action';
import { useFeedback } from '../../components/use-feedback';
import { useAppLink } from '../../navigation/AppLinkProvider';
import { useServices } from '../../services';
import { useSessionManager } from '../../session/contexts';
import { useSetToast } from '../../ui';
import { useLinkVerification } from './use-link-verification';

/** Signs in with each opened sign-in link. It asks before it replaces another user's session. */
export function useSignInLink(onSignedIn?: () => void): void {
  const services = useServices();
  const { getCurrentSession, startSession } = useSessionManager();
  const { showSuccess } = useFeedback();
  const setToast = useSetToast();
  const verifyLink = useLinkVerification();

  async function confirmUser({ user }: Session): Promise<boolean> {
    const currentUser = getCurrentSession()?.getTokens().user;
    if (currentUser === undefined || currentUser.id === user.id) {
      return true;
    }
    return services.dialogs.requestConfirmation({
      title: `Switch to ${user.email}?`,
      message: `That link is for another account. You'll be signed out of ${currentUser.email}.`,
      confirmLabel: 'Switch',
    });
  }

  const signInAction = useAction(async (token: string) => {
    setToast({ message: 'Signing you in…' });
    const session = await verifyLink({ token });
    setToast(null);
    if (await confirmUser(session)) {
      await startSession(session);
      showSuccess('Your e-mail address is verified.');
      onSignedIn?.();
    } else {
      await callPublicEndpoint(services, endpoints.signOut, { refreshToken: session.refreshToken });
    }
  });
  useAppLink('sign-in', ({ token }) => signInAction.run(token));
}
