import type { Selectable } from 'kysely';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import type { RefundRequests } from '../../../db/schema';
import { getLedgerEntry, voidAndAuditEntry } from '../ledger';
import type { Attempt } from './attempts';

type RefundRequest = Selectable<RefundRequests>;

export function findPendingRefundRequest(
  database: Database,
  paymentRef: string,
): Promise<RefundRequest | undefined> {
  return database
    .selectFrom('refundRequests')
    .selectAll()
    .where('paymentRef', '=', paymentRef)
    .where('recordedAt', 'is', null)
    .executeTakeFirst();
}

/**
 * Marks the board's request with `idempotencyKey` as recorded, and voids the charges that it names. Call it before
 * posting the reversal, which then takes the money that the voided charges released.
 */
export async function completeRefundRequest(
  transaction: Transaction,
  actor: Actor,
  attempt: Attempt,
  idempotencyKey: string | undefined,
): Promise<RefundRequest | undefined> {
  const request = await findPendingRefundRequest(transaction, attempt.paymentRef);
  if (request === undefined || request.idempotencyKey !== idempotencyKey) {
    return undefined;
  }
  await transaction
    .updateTable('refundRequests')
    .set({ recordedAt: actor.now })
    .where('id', '=', request.id)
    .execute();
  const author = { ...actor, userId: request.createdBy };
  for (const entryId of request.voidChargeIds) {
    const charge = await getLedgerEntry(transaction, actor.communityId, entryId);
    if (charge.status !== 'void') {
      await voidAndAuditEntry(
        transaction,
        author,
        { ...charge, unitLabel: attempt.unitLabel },
        request.reason,
      );
    }
  }
  return request;
}
