import {
  endpoints,
  formatBillingPeriod,
  formatUnitName,
  isWaivableFee,
  type BillingPeriod,
  type Community,
  type EndpointRequest,
  type EndpointResponse,
  type LedgerEntry,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { JobQueue } from '../../../jobs/job-queue';
import { assertPreviewCurrent } from '../../../previews';
import { getCommunity, type Ownership } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { restartGraceOfDelayedDebits } from '../autopay';
import {
  applyLateFees,
  getLedgerEntry,
  listRelatedEntries,
  lockOwnershipOfEntry,
  markPeriodsBillable,
  measureLedgerChange,
  notifyOfCharges,
  previewLedgerChange,
  voidAndAuditEntry,
  type StoredLedgerEntry,
} from '../ledger';
import { getRegularBill, listRegularDueDates, postDuesForPeriod } from './posting';

import { recordFineWaiver } from '../../property/violations';

type VoidChoices = EndpointRequest<typeof endpoints.previewVoid>;

interface VoidScope {
  transaction: Transaction;
  jobQueue: JobQueue;
  member: Member;
  community: Community;
  ownership: Ownership;
  entry: StoredLedgerEntry;
  /** Null unless the entry is dues. */
  period: BillingPeriod | null;
}

async function lockVoidScope(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  entryId: string,
): Promise<VoidScope> {
  const entry = await getLedgerEntry(transaction, member.communityId, entryId);
  const ownership = await lockOwnershipOfEntry(transaction, member, entry);
  const community = await getCommunity(transaction, member.communityId);
  const { periodStart, periodEnd } = entry;
  const period = periodStart !== null && periodEnd !== null ? { periodStart, periodEnd } : null;
  return { transaction, jobQueue, member, community, ownership, entry, period };
}

/** The job bills the due dates of `period` that it has yet to reach. Those that it has passed are billed here. */
async function billPeriodNormally(scope: VoidScope, period: BillingPeriod): Promise<void> {
  const { transaction, jobQueue, member, community, ownership, entry } = scope;
  await markPeriodsBillable(transaction, [entry.id]);
  const dueDates = listRegularDueDates(community, ownership, period);
  for (const dueDate of dueDates.filter((date) => date < community.nextDueDate)) {
    const charges = await postDuesForPeriod(transaction, member, {
      community,
      ownerships: [ownership],
      dueDate,
      bulkChargeId: entry.bulkChargeId,
    });
    const chargeIds = charges.map((charge) => charge.id);
    await notifyOfCharges(transaction, jobQueue, member, chargeIds);
  }
  const summary = `Had ${formatUnitName(ownership.unitLabel)} billed normally for ${formatBillingPeriod(period)}`;
  await recordAuditEvent(transaction, member, 'money', summary, {
    type: 'ledger',
    id: ownership.ownershipId,
  });
}

async function applyVoid(scope: VoidScope, choices: VoidChoices, reason: string): Promise<void> {
  const { transaction, jobQueue, member, ownership, entry, period } = scope;
  const isDue = entry.dueDate !== null && entry.dueDate <= member.today;
  const { shouldVoidLateFee, shouldForgivePeriod = isDue } = choices;
  const relatedEntries = shouldVoidLateFee ? await listRelatedEntries(transaction, entry.id) : [];
  for (const voidedEntry of [entry, ...relatedEntries.filter(isWaivableFee)]) {
    await voidAndAuditEntry(transaction, member, { ...voidedEntry, unitLabel: ownership.unitLabel }, reason);
  }
  if (entry.violationId !== null) {
    await recordFineWaiver(transaction, jobQueue, member, { ...entry, violationId: entry.violationId });
  }
  if (period !== null && !shouldForgivePeriod) {
    await billPeriodNormally(scope, period);
  }
  await restartGraceOfDelayedDebits(transaction, member, [entry.ownershipId]);
  await applyLateFees(transaction, jobQueue, member, { ownershipIds: [entry.ownershipId] });
}

export function voidEntry(
  { database, jobQueue }: Context,
  member: Member,
  entryId: string,
  { reason, previewHash, ...choices }: EndpointRequest<typeof endpoints.voidLedgerEntry>,
): Promise<LedgerEntry> {
  return database.transaction().execute(async (transaction) => {
    const scope = await lockVoidScope(transaction, jobQueue, member, entryId);
    const result = await measureLedgerChange(transaction, scope.entry.ownershipId, () =>
      applyVoid(scope, choices, reason),
    );
    assertPreviewCurrent(result, previewHash);
    return getLedgerEntry(transaction, member.communityId, entryId);
  });
}

/** Voids a recorded payment in the caller's transaction. */
export async function voidPayment(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  { entryId, reason }: { entryId: string; reason: string },
): Promise<void> {
  await applyVoid(
    await lockVoidScope(transaction, jobQueue, member, entryId),
    { shouldVoidLateFee: false },
    reason,
  );
}

export function previewVoid(
  { database, jobQueue }: Context,
  member: Member,
  entryId: string,
  choices: VoidChoices,
): Promise<EndpointResponse<typeof endpoints.previewVoid>> {
  return database.transaction().execute(async (transaction) => {
    const scope = await lockVoidScope(transaction, jobQueue, member, entryId);
    const { community, ownership, period } = scope;
    const preview = await previewLedgerChange(transaction, ownership.ownershipId, () =>
      applyVoid(scope, choices, ''),
    );
    return {
      ...preview,
      regularBill: period && (await getRegularBill(transaction, community, ownership, period)),
    };
  });
}
