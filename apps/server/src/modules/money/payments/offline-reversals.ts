import { randomUUID } from 'node:crypto';
import {
  endpoints,
  toMethodDetails,
  type EndpointRequest,
  type LedgerEntry,
  type LedgerPreview,
} from '@hoa/contract';
import type { Actor, Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { assertPreviewCurrent } from '../../../previews';
import { enqueueNotification } from '../../platform/notifications';
import {
  applyLateFees,
  auditReversal,
  buildReversalNotification,
  getLedgerEntry,
  lockOwnershipOfEntry,
  measureLedgerChange,
  postCharges,
  previewLedgerChange,
  reversePayment,
  type NewReversal,
} from '../ledger';

type ReversalPreviewInput = EndpointRequest<typeof endpoints.previewReversal>;

async function reverseWithFees(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  { bankFeeCents, ...reversal }: NewReversal & { bankFeeCents: number },
): Promise<void> {
  const { unitId, ownershipId } = await reversePayment(transaction, actor, reversal);
  if (bankFeeCents > 0) {
    await postCharges(transaction, actor, [
      {
        unitId,
        ownershipId,
        type: 'other',
        amountCents: bankFeeCents,
        dueDate: actor.today,
        memo: 'Bank fee',
      },
    ]);
  }
  await applyLateFees(transaction, jobQueue, actor, { ownershipIds: [ownershipId] });
}

/** Takes the ownership lock. An online refund changes the ledger like a recorded one, so this previews it too. */
export async function previewReversal(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  reversal: ReversalPreviewInput & { paymentId: string },
): Promise<LedgerPreview> {
  const payment = await getLedgerEntry(transaction, member.communityId, reversal.paymentId);
  await lockOwnershipOfEntry(transaction, member, payment);
  return previewLedgerChange(transaction, payment.ownershipId, () =>
    reverseWithFees(transaction, jobQueue, member, { ...reversal, reason: '' }),
  );
}

/** Records the return of a payment, or the refund of a payment or credit, that did not go through the processor. */
export function reverseOfflinePayment(
  { database, jobQueue }: Context,
  member: Member,
  paymentId: string,
  input: EndpointRequest<typeof endpoints.reversePayment>,
): Promise<LedgerEntry> {
  const { id = randomUUID(), bankFeeCents, refund } = input;
  const type = refund === undefined ? 'return' : 'refund';
  const method = refund && toMethodDetails(refund);
  return database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'ledgerEntries', input.id)) {
      return getLedgerEntry(transaction, member.communityId, id);
    }
    const payment = await getLedgerEntry(transaction, member.communityId, paymentId);
    if (payment.paymentRef !== null) {
      throw new ConflictError('online_payment_not_reversible', 'Refund this payment instead.');
    }
    const ownership = await lockOwnershipOfEntry(transaction, member, payment);
    const result = await measureLedgerChange(transaction, payment.ownershipId, () =>
      reverseWithFees(transaction, jobQueue, member, { ...input, id, paymentId, type, method }),
    );
    assertPreviewCurrent(result, input.previewHash);

    const reversal = await getLedgerEntry(transaction, member.communityId, id);
    await auditReversal(transaction, member, {
      ...input,
      ...ownership,
      type,
      amountCents: reversal.amountCents,
      record: { type: 'ledger_entry', id: reversal.id },
    });
    const { balanceCents } = result;
    const reversedPayment = { ...member, ...ownership, paymentId, reversal, bankFeeCents, balanceCents };
    const event = payment.kind === 'credit' ? 'credit_refund' : type;
    await enqueueNotification(transaction, jobQueue, buildReversalNotification(event, reversedPayment));
    return reversal;
  });
}
