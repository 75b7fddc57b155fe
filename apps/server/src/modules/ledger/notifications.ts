import {
  formatBalance,
  formatCents,
  formatPaymentMethod,
  formatUnitName,
  type LedgerEntry,
} from '@hoa/contract';
import type { Notification } from '../notifications';

interface ReturnedPayment {
  communityId: string;
  unitLabel: string;
  paymentId: string;
  reversal: LedgerEntry;
  bankFeeCents: number;
  balanceCents: number;
}

export function buildReturnNotification(payment: ReturnedPayment): Notification {
  const { reversal, bankFeeCents } = payment;
  const unitName = formatUnitName(payment.unitLabel);
  return {
    communityId: payment.communityId,
    kind: 'payment_reversal',
    refId: payment.paymentId,
    audience: { type: 'ownership', ownershipId: reversal.ownershipId },
    push: { title: 'Payment returned', body: `See the details for ${unitName}.` },
    email: {
      subject: `Payment returned for ${unitName}`,
      heading: reversal.title,
      highlight: formatCents(reversal.amountCents),
      highlightTone: 'danger',
      paragraphs: [
        'This payment was returned, so it no longer counts as paid. Talk to the board if that looks wrong.',
      ],
      details: [
        { label: 'Home', value: unitName },
        {
          label: 'Method',
          value: formatPaymentMethod(reversal.paymentMethod ?? 'other', reversal.paymentDetail),
        },
        { label: 'Reason', value: reversal.memo },
        ...(bankFeeCents > 0 ? [{ label: 'Bank fee', value: formatCents(bankFeeCents) }] : []),
        { label: 'Balance', value: formatBalance(payment.balanceCents) },
      ],
    },
  };
}
