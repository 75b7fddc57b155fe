import type { DebtCollection } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useMembership } from '../../../session/contexts';
import { listOwnedUnits } from '../../../session/selection';
import { Button } from '../../../ui';

/** Pay for an owner of `collection`, and Record payment for anyone else on the board. */
export function PayButton({ collection, label }: { collection: DebtCollection; label: string }): ReactNode {
  const { unitId, ownershipId, isFormerOwner, processingPaymentCents } = collection;
  const { navigate } = useNavigation();
  const membership = useMembership();
  const isOwner = listOwnedUnits(membership).some(({ id }) => id === unitId) && !isFormerOwner;
  if (!isOwner) {
    return (
      <Button label="Record payment" onPress={() => navigate('RecordPayment', { unitId, ownershipId })} />
    );
  }
  const payLabel = membership.acceptsOnlinePayments ? label : 'How to pay';
  return (
    <OnlineButton
      label={processingPaymentCents > 0 ? 'Your payment is on its way' : payLabel}
      offlineReason="Connect to the internet to pay."
      isDisabled={processingPaymentCents > 0}
      onPress={() => navigate('Pay', { unitId })}
    />
  );
}
