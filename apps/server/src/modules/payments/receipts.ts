import { formatCents, formatDate, formatUnitName, listReceiptDetails, type LedgerEntry } from '@hoa/contract';
import { sql } from 'kysely';
import type { Actor } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import type { JobQueue } from '../../jobs/job-queue';
import { LEDGER_ENTRY_COLUMNS, selectBalanceCents, toLedgerEntry } from '../ledger';
import { enqueueNotification } from '../notifications';

export async function listPaidCharges(database: Database, paymentId: string): Promise<LedgerEntry[]> {
  const chargeIds = database
    .selectFrom('allocations')
    .select('chargeId')
    .where('sourceEntryId', '=', paymentId);
  const rows = await database
    .selectFrom('ledgerEntries')
    .select(LEDGER_ENTRY_COLUMNS)
    .where('id', 'in', chargeIds)
    .orderBy('postedOn')
    .orderBy('sequenceNumber')
    .execute();
  return rows.map(toLedgerEntry);
}

/** Sends the owners a receipt for the payment `entryId`, online or recorded by the board. */
export async function enqueueReceipt(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  entryId: string,
): Promise<void> {
  const payment = await transaction
    .selectFrom('ledgerEntries as payment')
    .innerJoin('units', 'units.id', 'payment.unitId')
    .select(['ownershipId', 'amountCents', 'postedOn', 'paymentMethod', 'paymentDetail', 'receiptNumber'])
    .select(['label', selectBalanceCents(sql.ref('payment.ownershipId')).as('balanceCents')])
    .where('payment.id', '=', entryId)
    .executeTakeFirstOrThrow();
  const paidCharges = await listPaidCharges(transaction, entryId);
  const amount = formatCents(payment.amountCents);
  await enqueueNotification(transaction, jobQueue, {
    communityId: actor.communityId,
    kind: 'receipt',
    refId: entryId,
    audience: { type: 'ownership', ownershipId: payment.ownershipId },
    push: { title: 'Payment received', body: 'Thank you. Your receipt is ready.' },
    email: {
      subject: `Receipt for your ${amount} payment`,
      heading: 'Payment received',
      highlight: amount,
      paragraphs: [`Thank you. This is your receipt for ${formatUnitName(payment.label)}.`],
      details: listReceiptDetails({
        ...payment,
        paidCharges,
        dateText: formatDate(payment.postedOn, 'medium'),
      }),
    },
  });
}
