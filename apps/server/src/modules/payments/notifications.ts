import { formatCents, formatUnitName } from '@hoa/contract';
import type { Transaction } from '../../db/connection';
import type { ProcessorReversal } from '../../interfaces/payment-processor';
import type { JobQueue } from '../../jobs/job-queue';
import { enqueueNotifications, type Audience, type Notification } from '../notifications';
import type { Attempt } from './attempts';

type Payment = Pick<
  Attempt,
  'communityId' | 'ownershipId' | 'unitId' | 'unitLabel' | 'amountCents' | 'autopayChargeId'
> &
  Partial<Pick<Attempt, 'entryId'>>;

interface PaymentMessage {
  title: string;
  amountCents: number;
  ownerText: string;
  boardText: string;
  /** The board member who made the change. */
  authorId?: string | null;
}

/** A recorded payment opens its own entry, because after a sale the unit's ledger is the buyer's. */
function getLinkedRecord({ entryId, unitId }: Payment): Pick<Notification, 'kind' | 'refId'> {
  return entryId ? { kind: 'payment_reversal', refId: entryId } : { kind: 'payment_problem', refId: unitId };
}

function buildNotification(
  payment: Payment,
  audience: Audience,
  { title, amountCents, text }: { title: string; amountCents: number; text: string },
): Notification {
  const unitName = formatUnitName(payment.unitLabel);
  return {
    communityId: payment.communityId,
    ...getLinkedRecord(payment),
    audience,
    push: { title, body: `See the details for ${unitName}.` },
    email: {
      subject: `${title}: ${unitName}`,
      heading: title,
      highlight: formatCents(amountCents),
      paragraphs: [text],
      details: [{ label: 'Home', value: unitName }],
    },
  };
}

function notifyOwnersAndBoard(
  transaction: Transaction,
  jobQueue: JobQueue,
  payment: Payment,
  { ownerText, boardText, authorId, ...message }: PaymentMessage,
): Promise<void> {
  const owners: Audience = { type: 'ownership', ownershipId: payment.ownershipId };
  const boardNotification = buildNotification(payment, { type: 'board' }, { ...message, text: boardText });
  return enqueueNotifications(transaction, jobQueue, [
    buildNotification(payment, owners, { ...message, text: ownerText }),
    { ...boardNotification, excludedUserId: authorId },
  ]);
}

export function enqueueFailureNotifications(
  transaction: Transaction,
  jobQueue: JobQueue,
  payment: Payment,
  failureMessage: string,
): Promise<void> {
  return notifyOwnersAndBoard(transaction, jobQueue, payment, {
    title: payment.autopayChargeId === null ? 'Payment failed' : 'Autopay failed',
    amountCents: payment.amountCents,
    ownerText: `${failureMessage} This amount is still owed, and we won't try again. Please pay it in the app or by check.`,
    boardText: "This payment didn't go through, so its charges are still open. The owner has been told.",
  });
}

const REVERSAL_MESSAGES = {
  refund: {
    title: 'Payment refunded',
    ownerText:
      'This amount is on its way back to the card or bank account that paid it. Allow 5 to 10 business days.',
    boardText: "This amount was refunded to the owner, and the unit's ledger shows it.",
  },
  return: {
    title: 'Payment returned',
    ownerText: 'Your bank took this payment back, so the charges that it paid are open again.',
    boardText:
      "The owner's bank took this payment back, so its charges are open again. Your Stripe dashboard has the reason and any deadline to respond.",
  },
};

export function enqueueReversalNotifications(
  transaction: Transaction,
  jobQueue: JobQueue,
  payment: Payment,
  { type, amountCents, authorId }: ProcessorReversal & { authorId: string | null },
): Promise<void> {
  const message = { ...REVERSAL_MESSAGES[type], amountCents, authorId };
  return notifyOwnersAndBoard(transaction, jobQueue, payment, message);
}

export const REINSTATEMENT_TITLES = { refund: 'Refund failed', return: 'Disputed payment restored' };

export function enqueueReinstatementNotifications(
  transaction: Transaction,
  jobQueue: JobQueue,
  payment: Payment,
  { type, amountCents }: ProcessorReversal,
): Promise<void> {
  const text = 'This amount went back to the association, and counts as paid on the ledger again.';
  const message = { title: REINSTATEMENT_TITLES[type], amountCents, ownerText: text, boardText: text };
  return notifyOwnersAndBoard(transaction, jobQueue, payment, message);
}

export const REFUND_REJECTED_MESSAGE =
  "Stripe couldn't refund this payment, and no money moved. Check the payment in your Stripe dashboard.";

export function buildRefundRejectionNotification(payment: Payment, amountCents: number): Notification {
  const message = { title: 'Refund not sent', amountCents, text: REFUND_REJECTED_MESSAGE };
  return buildNotification(payment, { type: 'board' }, message);
}
