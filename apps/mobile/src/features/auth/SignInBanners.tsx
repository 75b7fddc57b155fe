import CircleCheck from 'lucide-react-native/icons/circle-check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useHasPendingLink } from '../../navigation/AppLinkProvider';
import { useSessionManager } from '../../session/contexts';
import { Banner } from '../../ui';

/** Says why the user is on the sign-in screen, when they did not simply open the app or sign out. */
export function SignInBanners(): ReactNode {
  const sessionState = useSessionManager().getState();
  const reason = sessionState.status === 'signed_out' ? sessionState.reason : undefined;
  const hasInvitation = useHasPendingLink('join');
  return (
    <>
      {reason === 'expired' && (
        <Banner
          tone="info"
          title="You were signed out."
          message="Sign in again to pick up where you left off."
        />
      )}
      {reason === 'account_deleted' && (
        <Banner tone="primary" icon={CircleCheck} title="Your account was deleted." />
      )}
      {hasInvitation && (
        <Banner
          tone="info"
          icon={MailOpen}
          title="You're invited."
          message="Create an account or sign in, then pick your home."
        />
      )}
    </>
  );
}
