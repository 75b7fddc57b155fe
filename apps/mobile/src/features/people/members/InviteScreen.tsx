import { endpoints, formatCount, formatInviteCode } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { ActionRow } from '../../../components/actions/ActionRow';
import { useFeedback } from '../../../components/actions/use-feedback';
import { InviteCard } from '../../../components/people/InviteCard';
import { SendInvitationsButton } from '../../../components/people/SendInvitationsButton';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { Button, Card, RowGroup, SkeletonBlock, SkeletonRows, spacing, Text } from '../../../ui';

const INVITE_CARD_HEIGHT = 378;

function InviteSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={INVITE_CARD_HEIGHT} radius="hero" />
      <SkeletonRows rowCount={3} />
    </>
  );
}

function EmailInvitations({ invitableCount }: { invitableCount: number }): ReactNode {
  const navigation = useNavigation();
  const invitations = formatCount(invitableCount, 'invitation');
  if (invitableCount === 0) {
    return (
      <>
        <Text color="textMuted">
          There is nobody to invite right now. Add owners with their e-mail addresses, then invite them all at
          once.
        </Text>
        <Button
          label="Import a spreadsheet"
          icon={FileSpreadsheet}
          variant="secondary"
          onPress={() => navigation.navigate('RosterImport')}
        />
      </>
    );
  }
  return (
    <>
      <Text color="textMuted">
        Owners who verify the e-mail you have on file get in without waiting for your approval.
      </Text>
      <SendInvitationsButton
        label={`E-mail ${invitations}`}
        variant="secondary"
        confirmation={{
          title: `Send ${invitations}?`,
          message: 'Everyone who has an e-mail address and is not on the app gets the invite code.',
          confirmLabel: 'Send',
        }}
      />
    </>
  );
}

function RotateCodeRow({ inviteCode }: { inviteCode: string }): ReactNode {
  const { showSuccess } = useFeedback();
  const rotateInviteCode = useEndpointMutation(endpoints.rotateInviteCode);

  async function rotateCode(): Promise<void> {
    const community = await rotateInviteCode({});
    showSuccess(`The new code is ${formatInviteCode(community.inviteCode)}.`);
  }

  return (
    <ActionRow
      icon={RefreshCw}
      tone="neutral"
      title="Get a new code"
      subtitle="If this one reached the wrong people"
      confirmation={{
        title: 'Get a new invite code?',
        message: `${formatInviteCode(inviteCode)} stops working, also in invitations that were sent. Everyone who has joined stays.`,
        confirmLabel: 'Get a new code',
        isDestructive: true,
      }}
      onPress={rotateCode}
    />
  );
}

export function InviteScreen(): ReactNode {
  const query = useEndpointQuery(endpoints.getMemberSummary, {});
  return (
    <QueryScreen query={query} subject="the invite code" skeleton={<InviteSkeleton />}>
      {({ inviteCode, invitableCount }) => (
        <>
          <InviteCard inviteCode={inviteCode} layout="column" />
          <Card style={{ gap: spacing.md }}>
            <Text role="heading" variant="heading">
              Invite by e-mail
            </Text>
            <EmailInvitations invitableCount={invitableCount} />
          </Card>
          <RowGroup>
            <RotateCodeRow inviteCode={inviteCode} />
          </RowGroup>
        </>
      )}
    </QueryScreen>
  );
}
