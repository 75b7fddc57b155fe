import { formatBillingPeriod, formatCents, formatCount, sumCents } from '@hoa/contract';
import type { NotNull } from 'kysely';
import type { Actor, Context } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { selectCommunityDate } from '../../db/expressions';
import { runForCommunities } from '../../jobs/run-for-communities';
import { recordAuditEvent } from '../audit-log';
import { lockOwnerships } from '../communities';
import { postCharges, type NewCharge } from '../ledger';
import { selectDuesIncurringLateFee } from './late-fees';

async function listIncurredLateFees(database: Database, actor: Actor): Promise<NewCharge[]> {
  const lateDues = await selectDuesIncurringLateFee(database, actor.today)
    .select(['ledgerEntries.id', 'ledgerEntries.lateFeeCents'])
    .select(['unitId', 'ownershipId', 'periodStart', 'periodEnd'])
    .where('communityId', '=', actor.communityId)
    .$narrowType<{ lateFeeCents: NotNull; periodStart: NotNull; periodEnd: NotNull }>()
    .orderBy('dueDate')
    .execute();
  return lateDues.map((dues) => ({
    type: 'late_fee',
    unitId: dues.unitId,
    ownershipId: dues.ownershipId,
    duesChargeId: dues.id,
    amountCents: dues.lateFeeCents,
    dueDate: actor.today,
    memo: `For ${formatBillingPeriod(dues)} dues`,
  }));
}

async function postLateFees(transaction: Transaction, actor: Actor): Promise<void> {
  const candidates = await listIncurredLateFees(transaction, actor);
  const lockedOwnershipIds = new Set(candidates.map((fee) => fee.ownershipId));
  await lockOwnerships(transaction, [...lockedOwnershipIds]);

  // A payment or another run may have committed while this one waited for the locks.
  const remainingCandidates = await listIncurredLateFees(transaction, actor);
  const fees = remainingCandidates.filter((fee) => lockedOwnershipIds.has(fee.ownershipId));
  if (fees.length > 0) {
    await postCharges(transaction, actor, fees);
    const total = formatCents(sumCents(fees.map((fee) => fee.amountCents)));
    const summary = `Added ${formatCount(fees.length, 'late fee')}: ${total}`;
    await recordAuditEvent(transaction, actor, 'money', summary);
  }
}

export async function runLateFeeJob(context: Context): Promise<void> {
  const { database, clock } = context;
  const communities = await selectDuesIncurringLateFee(database, selectCommunityDate(clock.getNow()))
    .select(['communities.id', 'communities.timeZone'])
    .distinct()
    .execute();
  await runForCommunities(context, communities, (actor) =>
    database.transaction().execute((transaction) => postLateFees(transaction, actor)),
  );
}
