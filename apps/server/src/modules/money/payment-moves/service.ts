import {
  formatBalance,
  formatCents,
  formatDate,
  formatUnitName,
  type EndpointRequest,
  type endpoints,
  type LedgerEntry,
  type PaymentMovePreview,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { addPreviewHash, assertPreviewCurrent, runAndRollBack } from '../../../previews';
import { getOwnership, lockOwnership, lockOwnerships, type Ownership } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { buildPayLink } from '../../platform/links';
import { enqueueNotification, type Notification } from '../../platform/notifications';
import { hasUsedAutopay, restartGraceOfDelayedDebits } from '../autopay';
import {
  applyLateFees,
  getLedgerEntry,
  isMovablePayment,
  lockOwnershipOfEntry,
  reallocateMoney,
  startLedgerMeasurement,
} from '../ledger';
import { assertOwnCharges, describeDuplicateCheck, issueReceipt, movePaymentWithAttempt } from '../payments';

type MoveInput = EndpointRequest<typeof endpoints.previewPaymentMove> & { memo?: string };

interface PaymentMove {
  payment: LedgerEntry;
  source: Ownership;
  target: Ownership;
  chargeIds: string[];
  memo?: string;
}

async function assertMovable(transaction: Transaction, paymentId: string): Promise<void> {
  const message = "Only a payment that wasn't voided, refunded, returned or taken by autopay can be moved.";
  await transaction
    .selectFrom('ledgerEntries')
    .select('id')
    .where('id', '=', paymentId)
    .where(isMovablePayment)
    .executeTakeFirstOrThrow(() => new ConflictError('not_movable', message));
}

/** Takes the locks of both ledgers, and throws unless the move is allowed. */
async function lockMove(
  transaction: Transaction,
  member: Member,
  paymentId: string,
  { chargeIds, memo, ...targetKey }: MoveInput,
): Promise<PaymentMove> {
  const payment = await getLedgerEntry(transaction, member.communityId, paymentId);
  const { unitId, ownershipId } = await getOwnership(transaction, member, targetKey);
  // Taking both locks at once prevents a deadlock with a move in the other direction.
  await lockOwnerships(transaction, [payment.ownershipId, ownershipId]);
  const source = await lockOwnershipOfEntry(transaction, member, payment);
  const target = await lockOwnership(transaction, member, { unitId, ownershipId });
  await assertMovable(transaction, paymentId);
  if (source.ownershipId === target.ownershipId) {
    throw new ConflictError('same_ledger', 'This payment is already on that ledger.');
  }
  await assertOwnCharges(transaction, target.ownershipId, chargeIds);
  return { payment, source, target, chargeIds, memo };
}

/** Returns what the move did to each ledger. */
async function applyMove(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  { payment, source, ...move }: PaymentMove,
): Promise<PaymentMovePreview> {
  const sourceId = source.ownershipId;
  const targetId = move.target.ownershipId;
  const duplicateMessage = await describeDuplicateCheck(transaction, targetId, payment);
  const measureSource = await startLedgerMeasurement(transaction, sourceId);
  const measureTarget = await startLedgerMeasurement(transaction, targetId);

  await movePaymentWithAttempt(transaction, member, { ...move, entryId: payment.id });
  await restartGraceOfDelayedDebits(transaction, member, [sourceId]);
  await applyLateFees(transaction, jobQueue, member, { ownershipIds: [sourceId, targetId] });
  await reallocateMoney(transaction, member, sourceId, [payment.id]);
  await reallocateMoney(transaction, member, targetId, [payment.id]);

  const changes = { source: await measureSource(), target: await measureTarget() };
  return addPreviewHash({ sourceId, targetId, duplicateMessage, ...changes });
}

/** Names neither the ledger that the payment went to nor the board's reason. */
function buildRemovalNotification(
  { communityId }: Member,
  { payment, source }: PaymentMove,
  { balanceCents, isAutopayUser }: { balanceCents: number; isAutopayUser: boolean },
): Notification {
  const unitName = formatUnitName(source.unitLabel);
  const title = 'Payment corrected';
  return {
    communityId,
    kind: 'payment_problem',
    refId: source.unitId,
    audience: { type: 'ownership', ownershipId: source.ownershipId },
    push: { title, body: `See the details for ${unitName}.` },
    email: {
      subject: `${title} for ${unitName}`,
      heading: title,
      highlight: formatCents(payment.amountCents),
      highlightTone: 'warning',
      paragraphs: compact([
        'This payment was on your account by mistake, so the board has taken it off. Please disregard its receipt.',
        'Whatever it paid is owed again. Talk to the board if this looks wrong.',
        isAutopayUser && 'If autopay is on, you will be told before it takes the dues.',
      ]),
      link: balanceCents > 0 ? buildPayLink(source.ownershipId) : undefined,
      details: [
        { label: 'Home', value: unitName },
        { label: 'Received', value: formatDate(payment.postedOn, 'long') },
        { label: 'Receipt', value: `No. ${payment.receiptNumber}` },
        { label: 'Your balance', value: formatBalance(balanceCents) },
      ],
    },
  };
}

function describeOwnership({ unitLabel, closedOn }: Ownership): string {
  const unitName = formatUnitName(unitLabel);
  return closedOn === null ? unitName : `a former owner of ${unitName}`;
}

export function previewPaymentMove(
  { database, jobQueue }: Context,
  member: Member,
  paymentId: string,
  input: MoveInput,
): Promise<PaymentMovePreview> {
  return database.transaction().execute(async (transaction) => {
    const move = await lockMove(transaction, member, paymentId, input);
    return runAndRollBack(transaction, () => applyMove(transaction, jobQueue, member, move));
  });
}

/** The payment keeps its id, date, check number and receipt number. */
export function movePayment(
  { database, jobQueue }: Context,
  member: Member,
  paymentId: string,
  { reason, previewHash, ...input }: EndpointRequest<typeof endpoints.movePayment>,
): Promise<LedgerEntry> {
  return database.transaction().execute(async (transaction) => {
    const move = await lockMove(transaction, member, paymentId, input);
    const result = await applyMove(transaction, jobQueue, member, move);
    assertPreviewCurrent(result, previewHash);

    const { payment, source, target } = move;
    const description = `a ${formatCents(payment.amountCents)} payment (receipt ${payment.receiptNumber})`;
    const summary = `Moved ${description} from ${describeOwnership(source)} to ${describeOwnership(target)}: ${reason}`;
    await recordAuditEvent(transaction, member, 'money', summary, { type: 'ledger_entry', id: paymentId });
    const notification = buildRemovalNotification(member, move, {
      balanceCents: result.source.balanceCents,
      isAutopayUser: await hasUsedAutopay(transaction, { ownershipId: source.ownershipId }),
    });
    await enqueueNotification(transaction, jobQueue, notification);
    await issueReceipt(transaction, jobQueue, member, paymentId);
    return getLedgerEntry(transaction, member.communityId, paymentId);
  });
}
