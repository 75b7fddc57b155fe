import { formatBalance, formatCents, formatUnitName, type ReversalType } from '@hoa/contract';
import type { Transaction } from '../../../db/connection';
import type { ProcessorReversal } from '../../../interfaces/payment-processor';
import type { JobQueue } from '../../../jobs/job-queue';
import { buildPayLink } from '../../platform/links';
import { enqueueNotifications, type Audience, type Notification } from '../../platform/notifications';
import { getBalanceCents } from '../ledger';
import type { Attempt } from './attempts';

type Payment = Pick<Attempt, 'communityId' | 'ownershipId' | 'unitId' | 'unitLabel' | 'amountCents'> &
  Partial<Pick<Attempt, 'entryId'>>;

interface PaymentMessage {
  title: string;
  tone: 'primary' | 'danger';
  /** Absent when only the board is notified. */
  ownerText?: string;
  boardText: string;
}

const REVERSAL_MESSAGES: Record<ReversalType, PaymentMessage> = {
  refund: {
    title: 'Payment refunded',
    tone: 'primary',
    ownerText:
      'This is on its way back to the card or bank account you paid with. It can take 5 to 10 business days.',
    boardText: "This was refunded to the owner, and the unit's ledger shows it.",
  },
  return: {
    title: 'Payment returned',
    tone: 'danger',
    ownerText:
      'Your bank took this payment back, so it no longer counts as paid. Please pay what you owe online or by check.',
    boardText:
      "The owner's bank took this payment back, so its charges are open again. Your Stripe dashboard has the reason and any deadline to respond.",
  },
};

const REINSTATEMENT_MESSAGES: Record<ReversalType, PaymentMessage> = {
  refund: {
    title: 'Refund failed',
    tone: 'danger',
    ownerText:
      "Your bank couldn't accept this refund, so the money is back on your account. Ask the board if you'd like it sent another way.",
    boardText:
      "The owner's bank couldn't accept this refund. The money is back with the association and counts as paid again.",
  },
  return: {
    title: 'Payment restored',
    tone: 'primary',
    ownerText: 'Your bank sent this payment to the association after all, so it counts as paid again.',
    boardText: "The dispute ended in the association's favor, so this payment counts as paid again.",
  },
};

export const REFUND_REJECTED_MESSAGE =
  "Stripe couldn't refund this payment, and no money moved. Check the payment in your Stripe dashboard.";

/** A recorded payment opens its own entry, because after a sale the unit's ledger is the buyer's. */
function getLinkedRecord({ entryId, unitId }: Payment): Pick<Notification, 'kind' | 'refId'> {
  return entryId ? { kind: 'payment_reversal', refId: entryId } : { kind: 'payment_problem', refId: unitId };
}

/** `authorId` is the board member who made the change. */
export async function enqueuePaymentMessage(
  transaction: Transaction,
  jobQueue: JobQueue,
  payment: Payment,
  { title, tone, ownerText, boardText, authorId }: PaymentMessage & { authorId?: string | null },
): Promise<void> {
  const { communityId, ownershipId } = payment;
  const unitName = formatUnitName(payment.unitLabel);
  const balanceCents = await getBalanceCents(transaction, ownershipId);
  const buildNotification = (audience: Audience, text: string): Notification => ({
    communityId,
    ...getLinkedRecord(payment),
    audience,
    push: { title, body: `See the details for ${unitName}.` },
    email: {
      subject: `${title} for ${unitName}`,
      heading: title,
      highlight: formatCents(payment.amountCents),
      highlightTone: tone,
      paragraphs: [text],
      link: audience.type === 'ownership' && balanceCents > 0 ? buildPayLink(ownershipId) : undefined,
      details: [
        { label: 'Home', value: unitName },
        { label: 'Balance', value: formatBalance(balanceCents) },
      ],
    },
  });
  await enqueueNotifications(transaction, jobQueue, [
    ...(ownerText === undefined ? [] : [buildNotification({ type: 'ownership', ownershipId }, ownerText)]),
    { ...buildNotification({ type: 'board' }, boardText), excludedUserId: authorId },
  ]);
}

export function enqueueReversalNotifications(
  transaction: Transaction,
  jobQueue: JobQueue,
  payment: Payment,
  { type, amountCents, authorId }: ProcessorReversal & { authorId: string | null },
): Promise<void> {
  const message = { ...REVERSAL_MESSAGES[type], authorId };
  return enqueuePaymentMessage(transaction, jobQueue, { ...payment, amountCents }, message);
}

export function enqueueReinstatementNotifications(
  transaction: Transaction,
  jobQueue: JobQueue,
  payment: Payment,
  { type, amountCents }: ProcessorReversal,
): Promise<void> {
  return enqueuePaymentMessage(
    transaction,
    jobQueue,
    { ...payment, amountCents },
    REINSTATEMENT_MESSAGES[type],
  );
}

export function enqueueRefundRejectionNotification(
  transaction: Transaction,
  jobQueue: JobQueue,
  payment: Payment,
  amountCents: number,
): Promise<void> {
  const message: PaymentMessage = {
    title: 'Refund not sent',
    tone: 'danger',
    boardText: REFUND_REJECTED_MESSAGE,
  };
  return enqueuePaymentMessage(transaction, jobQueue, { ...payment, amountCents }, message);
}
