import { randomUUID } from 'node:crypto';
import {
  formatCents,
  formatUnitName,
  isWaivableFee,
  toMethodDetails,
  type EndpointRequest,
  type endpoints,
  type LedgerEntry,
  type ReversalType,
} from '@hoa/contract';
import type { Actor, Context, Member } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { isRepeatedCreate } from '../../db/idempotency';
import { ConflictError } from '../../errors';
import { recordAuditEvent } from '../audit-log';
import { lockOwnership } from '../communities';
import { enqueueNotification } from '../notifications';
import { getBalanceCents } from './balances';
import { reversePayment, voidLedgerEntry } from './corrections';
import { getLedgerEntry, listRelatedEntries } from './entries';
import { buildReversalNotification } from './notifications';
import { postCharges, postCredits } from './posting';

export function createCredit(
  database: Database,
  member: Member,
  unitId: string,
  input: EndpointRequest<typeof endpoints.createCredit>,
): Promise<LedgerEntry> {
  const { id = randomUUID(), amountCents, reason } = input;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'ledgerEntries', input.id))) {
      const ownership = await lockOwnership(transaction, member, { unitId, ownershipId: input.ownershipId });
      await postCredits(transaction, member, [
        { id, ...ownership, amountCents, memo: reason, postedOn: member.today },
      ]);
      const summary = `Gave ${formatUnitName(ownership.unitLabel)} a ${formatCents(amountCents)} credit: ${reason}`;
      await recordAuditEvent(transaction, member, 'money', summary);
    }
    return getLedgerEntry(transaction, member.communityId, id);
  });
}

export async function voidAndAuditEntry(
  transaction: Transaction,
  actor: Actor,
  { id, title, amountCents, unitLabel }: LedgerEntry & { unitLabel: string },
  reason: string,
): Promise<void> {
  await voidLedgerEntry(transaction, actor, { entryId: id, reason });
  const description = `${title} (${formatCents(amountCents)}) for ${formatUnitName(unitLabel)}`;
  await recordAuditEvent(transaction, actor, 'money', `Voided ${description}: ${reason}`);
}

export function voidEntryManually(
  database: Database,
  member: Member,
  entryId: string,
  { reason, shouldVoidLateFee }: EndpointRequest<typeof endpoints.voidLedgerEntry>,
): Promise<LedgerEntry> {
  return database.transaction().execute(async (transaction) => {
    const entry = await getLedgerEntry(transaction, member.communityId, entryId);
    const { unitLabel } = await lockOwnership(transaction, member, entry);
    const relatedEntries = shouldVoidLateFee ? await listRelatedEntries(transaction, entryId) : [];
    for (const voidedEntry of [entry, ...relatedEntries.filter(isWaivableFee)]) {
      await voidAndAuditEntry(transaction, member, { ...voidedEntry, unitLabel }, reason);
    }
    return getLedgerEntry(transaction, member.communityId, entryId);
  });
}

export function auditReversal(
  transaction: Transaction,
  actor: Actor,
  reversal: { type: ReversalType; amountCents: number; unitLabel: string; reason: string },
): Promise<void> {
  const verb = reversal.type === 'refund' ? 'Refunded' : 'Reversed';
  const description = `${formatCents(reversal.amountCents)} paid by ${formatUnitName(reversal.unitLabel)}`;
  return recordAuditEvent(transaction, actor, 'money', `${verb} ${description}: ${reversal.reason}`);
}

export function reverseOfflinePayment(
  { database, jobQueue }: Context,
  member: Member,
  paymentId: string,
  input: EndpointRequest<typeof endpoints.reversePayment>,
): Promise<LedgerEntry> {
  const { id = randomUUID(), reason, amountCents, bankFeeCents, refund } = input;
  const type = refund === undefined ? 'return' : 'refund';
  return database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'ledgerEntries', input.id)) {
      return getLedgerEntry(transaction, member.communityId, id);
    }
    const payment = await getLedgerEntry(transaction, member.communityId, paymentId);
    if (payment.paymentRef !== null) {
      throw new ConflictError('online_payment_not_reversible', 'Refund this payment instead.');
    }
    const ownership = await lockOwnership(transaction, member, payment);
    const reversal = await reversePayment(transaction, member, {
      id,
      paymentId,
      type,
      method: refund && toMethodDetails(refund),
      amountCents,
      reason,
    });
    if (bankFeeCents > 0) {
      await postCharges(transaction, member, [
        { ...ownership, type: 'other', amountCents: bankFeeCents, dueDate: member.today, memo: 'Bank fee' },
      ]);
    }
    await auditReversal(transaction, member, {
      ...ownership,
      type,
      amountCents: reversal.amountCents,
      reason,
    });
    const balanceCents = await getBalanceCents(transaction, payment.ownershipId);
    const reversedPayment = { ...member, ...ownership, paymentId, reversal, bankFeeCents, balanceCents };
    await enqueueNotification(transaction, jobQueue, buildReversalNotification(type, reversedPayment));
    return reversal;
  });
}
