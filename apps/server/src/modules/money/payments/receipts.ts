import {
  formatCents,
  getCalendarDate,
  listReceiptDetails,
  sumCents,
  type LedgerEntry,
  type Receipt,
} from '@hoa/contract';
import { sql, type NotNull, type RawBuilder } from 'kysely';
import { mapInSlices } from '../../../concurrency/slices';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { NotFoundError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { assertOwnershipAccess, selectOwnerNames } from '../../people/communities';
import { buildPayLink } from '../../platform/links';
import { enqueueNotification } from '../../platform/notifications';
import { getBalanceCents, getLedgerEntry, LEDGER_ENTRY_COLUMNS, toLedgerEntry } from '../ledger';

type ReceiptContent = Omit<Receipt, 'payment'>;

async function listReceiptCharges(
  database: Database,
  paymentId: string,
  lastSequenceNumber: number,
): Promise<Receipt['paidCharges']> {
  const totals = database
    .selectFrom('allocations')
    .select(({ fn }) => ['chargeId', fn.sum<number>('amountCents').as('paidCents')])
    .where('sourceEntryId', '=', paymentId)
    .groupBy('chargeId');
  const rows = await database
    .selectFrom('ledgerEntries')
    .innerJoin(totals.as('totals'), 'totals.chargeId', 'ledgerEntries.id')
    .select([...LEDGER_ENTRY_COLUMNS, 'paidCents'])
    .where('sequenceNumber', '<=', lastSequenceNumber)
    .$narrowType<{ dueDate: NotNull }>()
    .orderBy('postedOn')
    .orderBy('sequenceNumber')
    .execute();
  const charges = await mapInSlices(rows, toLedgerEntry);
  return charges.map(({ title, type, dueDate, paidCents }) => ({
    title,
    type,
    dueDate,
    amountCents: paidCents,
  }));
}

/** The balance of the entries up to `lastSequenceNumber`, as they stood when the joined `payment` was recorded. */
function selectBalanceAtPayment(lastSequenceNumber: number): RawBuilder<number> {
  return sql`(
    select sum(case when kind in ('charge', 'reversal') then amount_cents else -amount_cents end)
    from ledger_entries
    where ownership_id = payment.ownership_id and sequence_number <= ${lastSequenceNumber}
      and (voided_at is null or voided_at > payment.created_at or id = payment.id)
  )`;
}

/** Describes `payment` from the entries of its ledger up to `lastSequenceNumber`. */
async function buildReceiptContent(
  database: Database,
  payment: LedgerEntry,
  lastSequenceNumber: number,
): Promise<ReceiptContent> {
  const { createdAt, ...fields } = await database
    .selectFrom('ledgerEntries as payment')
    .innerJoin('units', 'units.id', 'payment.unitId')
    .innerJoin('communities', 'communities.id', 'payment.communityId')
    .select(['communities.name as communityName', 'timeZone', 'label as unitLabel', 'payment.createdAt'])
    .select(selectOwnerNames('payment.ownershipId').as('ownerNames'))
    .select(selectBalanceAtPayment(lastSequenceNumber).as('balanceCents'))
    .where('payment.id', '=', payment.id)
    .executeTakeFirstOrThrow();
  const paidCharges = await listReceiptCharges(database, payment.id, lastSequenceNumber);
  const paidCents = sumCents(paidCharges.map((charge) => charge.amountCents));
  const hasKnownTime =
    payment.paymentRef !== null && getCalendarDate(createdAt, fields.timeZone) === payment.postedOn;
  return {
    ...fields,
    paidAt: hasKnownTime ? createdAt : null,
    paidCharges,
    creditCents: payment.amountCents - payment.reversedCents - paidCents,
  };
}

/** A payment without a stored receipt gets one from the entries that existed when it was recorded. */
export async function getReceipt(database: Database, member: Member, entryId: string): Promise<Receipt> {
  const payment = await getLedgerEntry(database, member.communityId, entryId);
  assertOwnershipAccess(member, payment.ownershipId);
  if (payment.kind !== 'payment') {
    throw new NotFoundError();
  }
  const storedContent = sql<ReceiptContent | null>`(
    select content from receipts
    where receipts.payment_id = ledger_entries.id and receipts.ownership_id = ledger_entries.ownership_id
  )`;
  const { content, sequenceNumber } = await database
    .selectFrom('ledgerEntries')
    .select(['sequenceNumber', storedContent.as('content')])
    .where('id', '=', entryId)
    .executeTakeFirstOrThrow();
  return { ...(content ?? (await buildReceiptContent(database, payment, sequenceNumber))), payment };
}

/** Stores the receipt of the payment `entryId` and sends it to the owners. Call it after every effect of the payment. */
export async function issueReceipt(
  transaction: Transaction,
  jobQueue: JobQueue,
  { communityId }: Actor,
  entryId: string,
): Promise<void> {
  const payment = await getLedgerEntry(transaction, communityId, entryId);
  const { ownershipId } = payment;
  // A payment that was moved here is older than its receipt, so the entries voided in between must not count.
  const content = {
    ...(await buildReceiptContent(transaction, payment, Number.MAX_SAFE_INTEGER)),
    balanceCents: await getBalanceCents(transaction, ownershipId),
  };
  await transaction
    .insertInto('receipts')
    .values({ paymentId: entryId, ownershipId, communityId, content: JSON.stringify(content) })
    .onConflict((conflict) =>
      conflict.columns(['paymentId', 'ownershipId']).doUpdateSet({ content: sql`excluded.content` }),
    )
    .execute();
  const amount = formatCents(payment.amountCents);
  await enqueueNotification(transaction, jobQueue, {
    communityId,
    kind: 'receipt',
    refId: entryId,
    audience: { type: 'ownership', ownershipId },
    isExemptFromLimit: payment.paymentRef !== null,
    push: { title: 'Payment received', body: 'Thank you. Your receipt is ready.' },
    email: {
      subject: `Receipt for your ${amount} payment`,
      heading: 'Payment received',
      highlight: amount,
      paragraphs: ['Thank you. This is your receipt.'],
      details: listReceiptDetails({ ...content, payment }),
      link:
        content.balanceCents > 0
          ? { ...buildPayLink(ownershipId), label: "See what's left to pay" }
          : undefined,
    },
  });
}
