import CircleCheck from 'lucide-react-native/icons/circle-check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useHasPendingLink } from '../../../navigation/AppLinkProvider';
import { useSessionManager } from '../../../session/contexts';
import { Banner } from '../../../ui';

/** Says why the user is on the sign-in screen, when they did not simply open the app or sign out. */
export function SignInReason(): ReactNode {
  const signOutReason = useSessionManager().getSignOutReason();
  const hasRecordLink = useHasPendingLink('record');
  if (signOutReason === 'expired') {
    return <Banner tone="info" title="You were signed out." message="Sign in again to continue." />;
  }
  if (signOutReason === 'account_deleted') {
    return <Banner tone="primary" icon={CircleCheck} title="Your account was deleted." />;
  }
  if (hasRecordLink) {
    return (
      <Banner
        tone="info"
        icon={MailOpen}
        title="Sign in to open your link."
        message="Use the address that the e-mail went to."
      />
    );
  }
  return null;
}
