import { endpoints, formatCount } from '@hoa/contract';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { useAnnounceResult } from '../../../components/actions/use-feedback';
import {
  describeInvitations,
  SendInvitationsButton,
  type InvitationResult,
} from '../../../components/people/SendInvitationsButton';
import { Banner, Footnote } from '../../../ui';

export function InvitationOffer(): ReactNode {
  const invitableCount = useEndpointQuery(endpoints.getMemberSummary, {}).data?.invitableCount ?? 0;
  const announceResult = useAnnounceResult();
  const [result, setResult] = useState<InvitationResult>();

  function showResult(newResult: InvitationResult): void {
    setResult(newResult);
    announceResult('success', describeInvitations(newResult));
  }

  if (result !== undefined) {
    const isHeld = result.heldCount > 0;
    return (
      <Banner
        tone={isHeld ? 'warning' : 'primary'}
        icon={MailCheck}
        title={describeInvitations(result)}
        message={
          isHeld
            ? "You've reached the daily e-mail limit. Open Today to send the rest sooner."
            : "You'll hear when someone joins."
        }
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
