import { endpoints, formatCount } from '@hoa/contract';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../api/hooks';
import { useCreateId } from '../../components/forms/use-create-id';
import { OnlineButton } from '../../components/OnlineButton';
import { useAction } from '../../components/use-action';
import { useAnnounceResult } from '../../components/use-announce-result';
import { Banner, Footnote } from '../../ui';

export function InvitationOffer(): ReactNode {
  const invitableCount = useEndpointQuery(endpoints.getMemberSummary, {}).data?.invitableCount ?? 0;
  const sendInvitations = useEndpointMutation(endpoints.sendInvitations);
  const announceResult = useAnnounceResult();
  const id = useCreateId();
  const [sentCount, setSentCount] = useState<number>();
  const { run, isRunning } = useAction(async () => {
    setSentCount((await sendInvitations({ id })).sentCount);
    announceResult('success', 'Sending the invitations.');
  });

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
        <OnlineButton
          label={`E-mail ${formatCount(invitableCount, 'invitation')}`}
          icon={Mail}
          variant="secondary"
          offlineReason="Connect to the internet to send invitations."
          isLoading={isRunning}
          onPress={run}
        />
      )}
      <Footnote align="center">
        Owners who join see their own balance. You can invite them any time under Members.
      </Footnote>
    </>
  );
}
