import { endpoints, formatUnitName, type JoinRequest } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { OfflineNote } from '../../../components/actions/OnlineButton';
import { useConfirmedAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useRelativeTime } from '../../../components/rows/relative-time';
import { formatOwnerNames } from '../../../components/units/unit-text';
import { useIsOnline } from '../../../services';
import { Avatar, Banner, Button, ButtonRow, Card, DetailRow, Row, RowGroup, spacing } from '../../../ui';

function DecisionButtons({ joinRequest }: { joinRequest: JoinRequest }): ReactNode {
  const { id: joinRequestId, name, unitLabel } = joinRequest;
  const isOnline = useIsOnline();
  const { showSuccess } = useFeedback();
  const navigation = useNavigation();
  const declineJoinRequest = useEndpointMutation(endpoints.declineJoinRequest);
  const confirmation = {
    title: `Decline ${name}?`,
    message: `We'll tell them that their request for ${formatUnitName(unitLabel)} wasn't approved.`,
    confirmLabel: 'Decline',
    isDestructive: true,
  };
  const declineAction = useConfirmedAction(confirmation, async () => {
    await declineJoinRequest({ joinRequestId });
    showSuccess('Request declined.');
  });
  return (
    <ButtonRow>
      <Button
        label="Decline"
        accessibilityLabel={`Decline ${name}`}
        variant="neutral"
        isLoading={declineAction.isRunning}
        isDisabled={!isOnline}
        onPress={declineAction.run}
      />
      <Button
        label="Approve"
        accessibilityLabel={`Approve ${name}`}
        isDisabled={declineAction.isRunning || !isOnline}
        onPress={() => navigation.navigate('ApproveJoin', { joinRequest })}
      />
    </ButtonRow>
  );
}

export function JoinRequestWarnings({ joinRequest }: { joinRequest: JoinRequest }): ReactNode {
  return (
    <>
      {joinRequest.wasRemoved && <Banner tone="danger" title="The board removed this person before." />}
      {!joinRequest.isEmailVerified && (
        <Banner
          tone="warning"
          title="This e-mail isn't verified."
          message="Check with the owner before you approve."
        />
      )}
    </>
  );
}

export function JoinRequestCard({ joinRequest }: { joinRequest: JoinRequest }): ReactNode {
  const { name, email, unitLabel, ownerNames, createdAt } = joinRequest;
  const formatTime = useRelativeTime();
  return (
    <RowGroup>
      <Row leading={<Avatar name={name} />} title={name} subtitle={`Asked ${formatTime(createdAt)}`} />
      <DetailRow label="Wants to join" value={formatUnitName(unitLabel)} />
      <DetailRow label="Owner on file" value={formatOwnerNames(ownerNames)} />
      <DetailRow label="E-mail" value={email} />
      <Card style={{ gap: spacing.md }}>
        <JoinRequestWarnings joinRequest={joinRequest} />
        <OfflineNote>Connect to the internet to answer.</OfflineNote>
        <DecisionButtons joinRequest={joinRequest} />
      </Card>
    </RowGroup>
  );
}
