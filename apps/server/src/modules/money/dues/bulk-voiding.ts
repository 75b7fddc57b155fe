import {
  endpoints,
  formatCents,
  formatCount,
  formatDuesTitle,
  getBillingPeriod,
  getScheduledDueDate,
  type BillingPeriod,
  type BulkCharge,
  type BulkVoidPreview,
  type Community,
  type EndpointRequest,
} from '@hoa/contract';
import { partition, sumBy, uniqBy } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { addPreviewHash, assertPreviewCurrent, runAndRollBack } from '../../../previews';
import { lockCommunity, setNextDueDate } from '../../people/communities';
import { recordAuditEvents } from '../../platform/audit-log';
import { notifyAutopayDuesChanges, restartGraceOfDelayedDebits } from '../autopay';
import { applyLateFees, markPeriodsBillable, voidLedgerEntries } from '../ledger';
import { getBulkCharge, markBulkChargeVoid, type StoredBulkCharge } from './bulk-charge-records';
import { notifyOfBulkVoid } from './bulk-void-notifications';
import { listBalances, listLateFees, lockBulkEntries, type BulkEntry } from './bulk-void-queries';
import { postDuesRun, type DuesCharge } from './posting';

type VoidInput = EndpointRequest<typeof endpoints.voidBulkCharge>;

interface VoidScope {
  transaction: Transaction;
  jobQueue: JobQueue;
  member: Member;
  community: Community;
  bulkCharge: StoredBulkCharge;
  entries: BulkEntry[];
  skippedUnits: BulkVoidPreview['skippedUnits'];
}

interface VoidResult {
  newDues: DuesCharge[];
  balanceChangeCents: number;
}

async function lockVoidScope(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  bulkChargeId: string,
): Promise<VoidScope> {
  const community = await lockCommunity(transaction, member.communityId);
  const bulkCharge = await getBulkCharge(transaction, member.communityId, bulkChargeId);
  const allEntries = await lockBulkEntries(transaction, [bulkChargeId]);
  const entries = allEntries.filter((entry) => entry.skipReason === null);
  if (entries.length === 0) {
    throw bulkCharge.isVoid
      ? new ConflictError('already_void', 'This is already void.')
      : new ConflictError(
          'not_voidable',
          "What is left of this was refunded or is on an archived unit, so it can't be voided.",
        );
  }
  const skippedUnits = uniqBy(allEntries, (entry) => entry.unitId).flatMap(({ unitLabel, skipReason }) =>
    skipReason === null ? [] : { label: unitLabel, reason: skipReason },
  );
  return { transaction, jobQueue, member, community, bulkCharge, entries, skippedUnits };
}

/**
 * Returns the part of `period` to bill now. If the billing period was shortened since the run, the months after the
 * current period go back to the dues job.
 */
async function rescheduleFutureMonths(scope: VoidScope, period: BillingPeriod): Promise<BillingPeriod> {
  const { transaction, jobQueue, member, community } = scope;
  const { periodEnd } = getBillingPeriod(community, member.today);
  if (period.periodEnd <= periodEnd) {
    return period;
  }
  await setNextDueDate(transaction, community.id, getScheduledDueDate(community, periodEnd));
  await notifyAutopayDuesChanges(transaction, jobQueue, member);
  return { ...period, periodEnd };
}

async function billPeriodAgain(scope: VoidScope, period: BillingPeriod): Promise<DuesCharge[]> {
  const { transaction, member, community, bulkCharge, entries } = scope;
  const duesIds = entries.map((entry) => entry.id);
  await markPeriodsBillable(transaction, duesIds);
  return postDuesRun(transaction, member, {
    community,
    ownerships: uniqBy(entries, (entry) => entry.unitId),
    dueDate: bulkCharge.date,
    period: await rescheduleFutureMonths(scope, period),
    notifiesOwners: bulkCharge.notifiesOwners,
  });
}

async function sumBalanceCents(database: Database, ownershipIds: string[]): Promise<number> {
  return sumBy(await listBalances(database, ownershipIds), (balance) => balance.balanceCents);
}

async function applyVoid(
  scope: VoidScope,
  { reason, shouldForgivePeriod = true }: VoidInput,
): Promise<VoidResult> {
  const { transaction, jobQueue, member, bulkCharge, entries } = scope;
  const entryIds = entries.map((entry) => entry.id);
  const ownershipIds = entries.map((entry) => entry.ownershipId);
  const previousCents = await sumBalanceCents(transaction, ownershipIds);

  const lateFees = await listLateFees(transaction, entryIds);
  await voidLedgerEntries(transaction, member, [...entries, ...lateFees], { reason });
  await markBulkChargeVoid(transaction, member, bulkCharge.id, reason);
  const newDues =
    bulkCharge.period === null || shouldForgivePeriod ? [] : await billPeriodAgain(scope, bulkCharge.period);
  await restartGraceOfDelayedDebits(transaction, member, ownershipIds);
  await applyLateFees(transaction, jobQueue, member, { ownershipIds });
  return { newDues, balanceChangeCents: (await sumBalanceCents(transaction, ownershipIds)) - previousCents };
}

function countUnits(entries: BulkEntry[]): number {
  return new Set(entries.map((entry) => entry.unitId)).size;
}

function sumAmountCents(entries: { amountCents: number }[]): number {
  return sumBy(entries, (entry) => entry.amountCents);
}

function buildPreview(scope: VoidScope, { newDues, balanceChangeCents }: VoidResult): BulkVoidPreview {
  const { bulkCharge, entries, skippedUnits } = scope;
  const [charges, credits] = partition(entries, (entry) => entry.kind === 'charge');
  const paidCharges = charges.filter((charge) => charge.outstandingCents < charge.amountCents);
  const chargeCents = sumAmountCents(charges);
  const creditCents = sumAmountCents(credits);
  const newDuesCents = sumAmountCents(newDues);
  const newPeriod = newDues[0]?.period;
  return addPreviewHash({
    entryIds: entries.map((entry) => entry.id),
    newAmountsCents: newDues.map((dues) => dues.amountCents),
    unitCount: countUnits(entries),
    chargeCents,
    creditCents,
    newDues: newPeriod === undefined ? null : { title: formatDuesTitle(newPeriod), totalCents: newDuesCents },
    lateFeeChangeCents: balanceChangeCents + chargeCents - creditCents - newDuesCents,
    balanceChangeCents,
    paidCents: sumBy(paidCharges, (charge) => charge.amountCents - charge.outstandingCents),
    paidUnitCount: countUnits(paidCharges),
    notifiesOwners: bulkCharge.notifiesOwners,
    skippedUnits,
  });
}

function listAuditSummaries({ title }: BulkCharge, preview: BulkVoidPreview, reason: string): string[] {
  const { unitCount, chargeCents, creditCents, newDues } = preview;
  const total = formatCents(chargeCents - creditCents);
  return [
    `Voided ${title} (${total}) for ${formatCount(unitCount, 'unit')}: ${reason}`,
    ...(newDues === null ? [] : [`Posted ${newDues.title} again: ${formatCents(newDues.totalCents)}`]),
  ];
}

export function voidBulkCharge(
  { database, jobQueue }: Context,
  member: Member,
  bulkChargeId: string,
  input: VoidInput,
): Promise<BulkCharge> {
  const { reason, previewHash } = input;
  return database.transaction().execute(async (transaction) => {
    const scope = await lockVoidScope(transaction, jobQueue, member, bulkChargeId);
    const { bulkCharge, entries } = scope;
    const result = await applyVoid(scope, input);
    const preview = buildPreview(scope, result);
    assertPreviewCurrent(preview, previewHash);
    const summaries = listAuditSummaries(bulkCharge, preview, reason);
    await recordAuditEvents(
      transaction,
      member,
      'money',
      summaries.map((summary) => ({ summary, record: { type: 'bulk_charges' } })),
    );
    if (bulkCharge.notifiesOwners) {
      const bulkVoid = { title: bulkCharge.title, reason, entries, newDues: result.newDues };
      await notifyOfBulkVoid(transaction, jobQueue, member, bulkVoid);
    }
    return getBulkCharge(transaction, member.communityId, bulkChargeId);
  });
}

export function previewBulkVoid(
  { database, jobQueue }: Context,
  member: Member,
  bulkChargeId: string,
  choices: EndpointRequest<typeof endpoints.previewBulkVoid>,
): Promise<BulkVoidPreview> {
  return database.transaction().execute(async (transaction) => {
    const scope = await lockVoidScope(transaction, jobQueue, member, bulkChargeId);
    const result = await runAndRollBack(transaction, () => applyVoid(scope, { ...choices, reason: '' }));
    return buildPreview(scope, result);
  });
}
