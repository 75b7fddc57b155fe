import { endpoints, formatUnitName } from '@hoa/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailCheck from 'lucide-react-native/icons/mail-check';
import CancelIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { ActionRow } from '../../../components/actions/ActionRow';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useEmailVerification } from '../../../components/people/use-email-verification';
import { usePolling } from '../../../components/screens/use-polling';
import { useCurrentUser } from '../../../session/contexts';
import { listPendingJoins, type PendingJoin } from '../../../session/pending-joins';
import { Banner, Button, Card, HeroCard, IconTile, Row, RowGroup, spacing, Text, VStack } from '../../../ui';

/** The board's answer also arrives as a push, but the user may have declined those. */
const POLL_INTERVAL_MS = 15_000;

export function DeclinedJoins(): ReactNode {
  return useCurrentUser().declinedJoins.map(({ communityId, communityName }) => (
    <Banner
      key={communityId}
      tone="warning"
      title={`${communityName} didn't approve your request.`}
      message="If that is your home, talk to a board member, then ask again with the invite code."
    />
  ));
}

function PendingJoinRows({ id, communityName, unitLabel }: PendingJoin): ReactNode {
  const { showSuccess } = useFeedback();
  const cancelJoinRequest = useEndpointMutation(endpoints.cancelJoinRequest);

  async function cancelRequest(): Promise<void> {
    await cancelJoinRequest({ joinRequestId: id });
    showSuccess('Request canceled.');
  }

  return (
    <RowGroup>
      <Row
        leading={<IconTile icon={Hourglass} tone="warning" />}
        title={formatUnitName(unitLabel)}
        subtitle={communityName}
      />
      <ActionRow
        icon={CancelIcon}
        tone="neutral"
        title="Cancel request"
        confirmation={{
          title: `Cancel your request for ${formatUnitName(unitLabel)}?`,
          message: 'You can ask again with the invite code.',
          confirmLabel: 'Cancel request',
          cancelLabel: 'Keep waiting',
          isDestructive: true,
        }}
        onPress={cancelRequest}
      />
    </RowGroup>
  );
}

function VerificationOffer({ email }: { email: string }): ReactNode {
  const verifyAction = useAction(useEmailVerification());
  return (
    <Card style={{ gap: spacing.md }}>
      <Text role="heading" variant="heading">
        Skip the wait
      </Text>
      <Text color="textMuted">
        If the board has {email} on file for your home, verifying it lets you in now.
      </Text>
      <Button
        label="Verify e-mail"
        icon={MailCheck}
        isLoading={verifyAction.isRunning}
        onPress={verifyAction.run}
      />
    </Card>
  );
}

/** The content of the waiting screen. */
export function PendingJoins(): ReactNode {
  const currentUser = useCurrentUser();
  const { refresh } = useEndpointQuery(endpoints.getMe, {});
  usePolling(refresh, POLL_INTERVAL_MS);

  return (
    <>
      <HeroCard hasMotif={false}>
        <VStack gap="xs">
          <Text role="heading" variant="title" color="onHero">
            Waiting for the board
          </Text>
          <Text color="onHeroMuted">
            To keep each home private, a board member confirms who lives there. We&apos;ll e-mail you their
            answer.
          </Text>
        </VStack>
      </HeroCard>
      {!currentUser.user.isEmailVerified && <VerificationOffer email={currentUser.user.email} />}
      {listPendingJoins(currentUser).map((pendingJoin) => (
        <PendingJoinRows key={pendingJoin.id} {...pendingJoin} />
      ))}
    </>
  );
}
