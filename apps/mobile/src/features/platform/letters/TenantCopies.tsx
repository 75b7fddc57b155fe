import {
  endpoints,
  formatInstant,
  isDeliverableOnline,
  type LetterDetail,
  type LetterTenant,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { OfflineNote } from '../../../components/actions/OnlineButton';
import { useConfirmedAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { DeliveryBadge } from '../../../components/details/DeliveryStatus';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { Avatar, Button, Row, RowGroup, Section } from '../../../ui';

function SendCopyButton({ letter, tenant }: { letter: LetterDetail; tenant: LetterTenant }): ReactNode {
  const isOnline = useIsOnline();
  const { showSuccess } = useFeedback();
  const sendLetterCopy = useEndpointMutation(endpoints.sendLetterCopy);
  const confirmation = {
    title: `Send ${tenant.name} a copy?`,
    message:
      "They get this letter and its photos, without the owner's name, address or responses. It can't be taken back.",
    confirmLabel: 'Send',
  };
  const sendAction = useConfirmedAction(confirmation, async () => {
    await sendLetterCopy({ letterId: letter.id, residentId: tenant.residentId });
    showSuccess(`Sending ${tenant.name} a copy.`);
  });
  return (
    <Button
      label="Send a copy"
      accessibilityLabel={`Send a copy to ${tenant.name}`}
      variant="secondary"
      shape="pill"
      isDisabled={!isOnline}
      isLoading={sendAction.isRunning}
      onPress={sendAction.run}
    />
  );
}

function describeCopy(tenant: LetterTenant, timeZone: string): string {
  if (tenant.copiedAt !== null) {
    return `Copied on ${formatInstant(tenant.copiedAt, timeZone, 'medium')}`;
  }
  return isDeliverableOnline([tenant]) ? 'Has no copy' : 'Add their e-mail under Members to send a copy';
}

function canSendCopy(tenant: LetterTenant): boolean {
  return tenant.copiedAt === null && isDeliverableOnline([tenant]);
}

/** Lets the board send the letter on to the unit's tenants. */
export function TenantCopies({ letter }: { letter: LetterDetail }): ReactNode {
  const { timeZone } = useMembership();
  if (letter.tenants.length === 0) {
    return null;
  }
  return (
    <Section title="Tenants">
      <RowGroup>
        {letter.tenants.map((tenant) => (
          <Row
            key={tenant.residentId}
            leading={<Avatar name={tenant.name} />}
            title={tenant.name}
            subtitle={describeCopy(tenant, timeZone)}
            trailing={
              canSendCopy(tenant) ? (
                <SendCopyButton letter={letter} tenant={tenant} />
              ) : (
                <DeliveryBadge status={tenant.emailStatus} />
              )
            }
          />
        ))}
      </RowGroup>
      {letter.tenants.some(canSendCopy) && <OfflineNote>Connect to the internet to send a copy.</OfflineNote>}
    </Section>
  );
}
