import {
  buildHttpRequest,
  endpoints,
  formatCents,
  formatUnitName,
  getReceiptWarning,
  listEntryReceiptDetails,
  type LedgerEntryDetail,
} from '@hoa/contract';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../api/hooks';
import { DoneButton } from '../../components/DoneButton';
import { useShareFile } from '../../components/files/use-remote-file';
import { QueryScreen } from '../../components/screens/QueryScreen';
import { StatusHeader } from '../../components/StatusHeader';
import type { ScreenProps } from '../../navigation/stack';
import { useMembership } from '../../session/contexts';
import { DetailRow, HeaderRight, IconButton, RowGroup } from '../../ui';
import { AmountSkeleton } from './AmountSkeleton';

function getWarningTitle({ status, amountCents, reversedCents }: LedgerEntryDetail): string {
  if (status === 'void') {
    return 'Payment voided';
  }
  return reversedCents < amountCents ? 'Payment partly returned' : 'Payment returned';
}

function ReceiptHeader({
  payment,
  isJustPaid,
}: {
  payment: LedgerEntryDetail;
  isJustPaid: boolean;
}): ReactNode {
  const amount = formatCents(payment.amountCents);
  const warning = getReceiptWarning(payment);
  if (warning !== null) {
    const title = getWarningTitle(payment);
    return <StatusHeader icon={Undo} tone="warning" title={title} amount={amount} message={warning} />;
  }
  return (
    <StatusHeader
      icon={Check}
      title={isJustPaid && payment.runningBalanceCents <= 0 ? "You're all paid up" : 'Payment received'}
      amount={amount}
      message={isJustPaid ? 'A receipt is on its way to your e-mail.' : formatUnitName(payment.unitLabel)}
    />
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const { entryId, isJustPaid = false } = route.params;
  const membership = useMembership();
  const shareAction = useShareFile();
  const query = useEndpointQuery(endpoints.getLedgerEntry, { entryId });

  function shareReceipt({ receiptNumber }: LedgerEntryDetail): void {
    const { path } = buildHttpRequest(endpoints.getReceiptPdf, {
      communityId: membership.communityId,
      entryId,
    });
    shareAction.run({ url: path, title: `Receipt ${receiptNumber}`, extension: 'pdf' });
  }

  return (
    <QueryScreen
      query={query}
      subject="this receipt"
      skeleton={<AmountSkeleton />}
      renderFooter={() => isJustPaid && <DoneButton />}
    >
      {(payment) => (
        <>
          <HeaderRight>
            <IconButton icon={Share} label="Share receipt" onPress={() => shareReceipt(payment)} />
          </HeaderRight>
          <ReceiptHeader payment={payment} isJustPaid={isJustPaid} />
          <RowGroup>
            {listEntryReceiptDetails(payment, membership).map((detail) => (
              <DetailRow key={detail.label} {...detail} />
            ))}
          </RowGroup>
        </>
      )}
    </QueryScreen>
  );
}
