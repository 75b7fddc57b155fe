import {
  formatBalance,
  formatCents,
  formatPaymentMethod,
  formatUnitName,
  type LedgerEntry,
} from '@hoa/contract';
import { buildPayLink } from '../../platform/links';
import type { Notification } from '../../platform/notifications';

const REFUND_TEXT = "The board is paying this back to you. Talk to them if it doesn't arrive or looks wrong.";

const REVERSAL_MESSAGES = {
  refund: { title: 'Payment refunded', tone: 'primary', text: REFUND_TEXT },
  credit_refund: { title: 'Credit refunded', tone: 'primary', text: REFUND_TEXT },
  return: {
    title: 'Payment returned',
    tone: 'danger',
    text: 'This payment was returned, so it no longer counts as paid. Talk to the board if that looks wrong.',
  },
} as const;

interface ReversedPayment {
  communityId: string;
  unitLabel: string;
  paymentId: string;
  reversal: LedgerEntry;
  bankFeeCents: number;
  balanceCents: number;
}

export function buildReversalNotification(
  event: keyof typeof REVERSAL_MESSAGES,
  payment: ReversedPayment,
): Notification {
  const { title, tone, text } = REVERSAL_MESSAGES[event];
  const { reversal, bankFeeCents } = payment;
  const unitName = formatUnitName(payment.unitLabel);
  return {
    communityId: payment.communityId,
    kind: 'payment_reversal',
    refId: payment.paymentId,
    audience: { type: 'ownership', ownershipId: reversal.ownershipId },
    push: { title, body: `See the details for ${unitName}.` },
    email: {
      subject: `${title} for ${unitName}`,
      heading: reversal.title,
      highlight: formatCents(reversal.amountCents),
      highlightTone: tone,
      paragraphs: [text],
      link: payment.balanceCents > 0 ? buildPayLink(reversal.ownershipId) : undefined,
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
