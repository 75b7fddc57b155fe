import { endpoints, formatCount } from '@hoa/contract';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { useAnnounceResult } from '../../../components/actions/use-feedback';
import { SendInvitationsButton } from '../../../components/people/SendInvitationsButton';
import { Banner, Footnote } from '../../../ui';

export function InvitationOffer(): ReactNode {
  const invitableCount = useEndpointQuery(endpoints.getMemberSummary, {}).data?.invitableCount ?? 0;
  const announceResult = useAnnounceResult();
  const [sentCount, setSentCount] = useState<number>();

  function showResult(invitationCount: number): void {
    setSentCount(invitationCount);
    announceResult('success', 'Sending the invitations.');
  }

  if (sentCount !== undefined) {
    return (
      <Banner
        tone="primary"
        icon={MailCheck}
        title={`Sending ${formatCount(sentCount, 'invitation')}`}
        message="You'll hear when someone joins."
      />
    );
  }
  return (
    <>
      {invitableCount > 0 && (
        <SendInvitationsButton
          label={`E-mail ${formatCount(invitableCount, 'invitation')}`}
          variant="secondary"
          onSuccess={showResult}
        />
      )}
      <Footnote align="center">
        Owners who join see their own balance. You can invite them any time under Members.
      </Footnote>
    </>
  );
}
