import {
  endpoints,
  formatCents,
  getReceiptWarning,
  getReversalLabel,
  listReceiptDetails,
  type LedgerEntry,
  type Receipt,
} from '@hoa/contract';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useEndpointQuery } from '../../../api/hooks';
import { DoneButton } from '../../../components/actions/DoneButton';
import { StatusHeader } from '../../../components/details/StatusHeader';
import { useEndpointPath, useShareFile } from '../../../components/files/use-remote-file';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { StatusSkeleton } from '../../../components/screens/StatusSkeleton';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, DetailRow, HeaderRight, IconButton, RowGroup, sizes, useColors } from '../../../ui';

const EMAIL_MESSAGE = 'A receipt is on its way to your inbox.';

function ReceiptHeader({ receipt, isJustPaid }: { receipt: Receipt; isJustPaid: boolean }): ReactNode {
  const { payment, balanceCents } = receipt;
  const amount = formatCents(payment.amountCents);
  const warning = getReceiptWarning(payment);
  if (warning !== null) {
    const title = `Payment ${getReversalLabel(payment)?.toLowerCase() ?? 'voided'}`;
    return <StatusHeader icon={Undo} tone="warning" title={title} amount={amount} message={warning} />;
  }
  return (
    <StatusHeader
      icon={Check}
      title={isJustPaid && balanceCents <= 0 ? "You're all paid up" : 'Payment received'}
      amount={amount}
      message={isJustPaid ? EMAIL_MESSAGE : 'Thank you.'}
    />
  );
}

function ShareReceiptButton({ payment }: { payment: LedgerEntry }): ReactNode {
  const colors = useColors();
  const shareAction = useShareFile();
  const url = useEndpointPath(endpoints.getReceiptPdf, { entryId: payment.id });
  const file = { url, title: `Receipt ${payment.receiptNumber}`, extension: 'pdf' };
  return (
    <HeaderRight>
      {shareAction.isRunning ? (
        <ActivityIndicator
          aria-label="Preparing"
          color={colors.primary}
          style={{ width: sizes.touchTarget }}
        />
      ) : (
        <IconButton icon={Share} label="Share receipt" onPress={() => shareAction.run(file)} />
      )}
    </HeaderRight>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const { entryId, isJustPaid = false } = route.params;
  const query = useEndpointQuery(endpoints.getReceipt, { entryId });
  // Without this banner, a receipt that fails to load would look like a failed payment.
  const header = isJustPaid && (query.status === 'error' || query.status === 'offline') && (
    <Banner tone="primary" icon={Check} title="Your payment went through." message={EMAIL_MESSAGE} />
  );
  return (
    <QueryScreen
      query={query}
      subject="this receipt"
      header={header}
      skeleton={<StatusSkeleton />}
      renderFooter={() => isJustPaid && <DoneButton />}
    >
      {(receipt) => (
        <>
          <ShareReceiptButton payment={receipt.payment} />
          <ReceiptHeader receipt={receipt} isJustPaid={isJustPaid} />
          <RowGroup>
            {listReceiptDetails(receipt).map((detail) => (
              <DetailRow key={detail.label} {...detail} />
            ))}
          </RowGroup>
        </>
      )}
    </QueryScreen>
  );
}
