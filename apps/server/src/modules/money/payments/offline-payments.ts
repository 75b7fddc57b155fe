import { randomUUID } from 'node:crypto';
import {
  DUPLICATE_CHECK_CODE,
  formatCents,
  formatDate,
  formatUnitName,
  getAmountDue,
  normalizeText,
  proposePaymentCents,
  toMethodDetails,
  type EndpointRequest,
  type EndpointResponse,
  type endpoints,
  type LedgerEntry,
  type LedgerPreview,
  type MethodDetails,
  type OfflinePaymentProposal,
} from '@hoa/contract';
import type { NotNull } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError, ValidationError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { getOwnership, lockOwnership } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { getManualLedger } from '../billed-dues';
import {
  applyLateFees,
  getLedgerEntry,
  getVoidedLateFeeCents,
  listOpenCharges,
  postPayment,
  previewLedgerChange,
  type NewPayment,
} from '../ledger';
import { issueReceipt } from './receipts';
import { getBalanceOverview } from './unsettled-payments';

type PaymentInput = EndpointRequest<typeof endpoints.recordOfflinePayment>;

/** A charge that was paid or voided since the form loaded is accepted: the money moves on to the next one. */
export async function assertOwnCharges(
  database: Database,
  ownershipId: string,
  chargeIds: string[],
): Promise<void> {
  if (chargeIds.length === 0) {
    return;
  }
  const charges = await database
    .selectFrom('ledgerEntries')
    .select('id')
    .where(isAnyOf('id', chargeIds))
    .where('ownershipId', '=', ownershipId)
    .where('kind', '=', 'charge')
    .execute();
  if (charges.length < new Set(chargeIds).size) {
    throw new ValidationError({ chargeIds: "One of those charges isn't on this ledger." });
  }
}

function normalizeCheckNumber(checkNumber: string): string {
  return normalizeText(checkNumber.replace(/^[#\s0]+/, ''));
}

/** Returns null for a new check. One that was voided or returned does not count, since it may be recorded again. */
export async function describeDuplicateCheck(
  database: Database,
  ownershipId: string,
  {
    paymentMethod,
    paymentDetail: checkNumber,
    amountCents,
  }: Pick<LedgerEntry, keyof MethodDetails | 'amountCents'>,
): Promise<string | null> {
  if (paymentMethod !== 'check' || checkNumber === null) {
    return null;
  }
  const checks = await database
    .selectFrom('ledgerEntries')
    .select(['paymentDetail', 'postedOn'])
    .where('ownershipId', '=', ownershipId)
    .where('kind', '=', 'payment')
    .where('paymentMethod', '=', 'check')
    .where('paymentDetail', 'is not', null)
    .where('amountCents', '=', amountCents)
    .where('voidedAt', 'is', null)
    .where('reversalType', 'is distinct from', 'return')
    .$narrowType<{ paymentDetail: NotNull }>()
    .execute();
  const duplicate = checks.find(
    (check) => normalizeCheckNumber(check.paymentDetail) === normalizeCheckNumber(checkNumber),
  );
  if (duplicate === undefined) {
    return null;
  }
  const description = `Check ${duplicate.paymentDetail} for ${formatCents(amountCents)}`;
  return `${description} is already on this ledger, received ${formatDate(duplicate.postedOn, 'medium')}.`;
}

async function assertNewCheck(database: Database, ownershipId: string, input: PaymentInput): Promise<void> {
  const message = await describeDuplicateCheck(database, ownershipId, {
    ...input,
    ...toMethodDetails(input),
  });
  if (message !== null) {
    throw new ConflictError(DUPLICATE_CHECK_CODE, message, 'checkNumber');
  }
}

async function postOfflinePayment(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  payment: NewPayment,
): Promise<void> {
  const { ownershipId, receivedOn } = payment;
  if (receivedOn > member.today) {
    throw new ValidationError({ receivedOn: "The date received can't be in the future." });
  }
  await assertOwnCharges(transaction, ownershipId, payment.selectedChargeIds);
  const id = await postPayment(transaction, member, payment);
  await applyLateFees(transaction, jobQueue, member, {
    ownershipIds: [ownershipId],
    payment: { id, receivedOn },
  });
}

/** Records the payment, and issues its receipt, in the caller's transaction. */
export async function insertOfflinePayment(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  unitId: string,
  input: PaymentInput & { id: string },
): Promise<void> {
  const ownership = await lockOwnership(transaction, member, { unitId, ownershipId: input.ownershipId });
  if (!input.shouldAllowDuplicate) {
    await assertNewCheck(transaction, ownership.ownershipId, input);
  }
  const summary = `Recorded a ${formatCents(input.amountCents)} payment from ${formatUnitName(ownership.unitLabel)}`;
  await recordAuditEvent(transaction, member, 'money', summary, { type: 'ledger_entry', id: input.id });
  const payment = { ...input, ...ownership, ...toMethodDetails(input), selectedChargeIds: input.chargeIds };
  await postOfflinePayment(transaction, jobQueue, member, payment);
  await issueReceipt(transaction, jobQueue, member, input.id);
}

export function recordOfflinePayment(
  { database, jobQueue }: Context,
  member: Member,
  unitId: string,
  input: PaymentInput,
): Promise<EndpointResponse<typeof endpoints.recordOfflinePayment>> {
  const { id = randomUUID() } = input;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'ledgerEntries', input.id))) {
      await insertOfflinePayment(transaction, jobQueue, member, unitId, { ...input, id });
    }
    const entry = await getLedgerEntry(transaction, member.communityId, id);
    return { ...entry, voidedLateFeeCents: await getVoidedLateFeeCents(transaction, id) };
  });
}

export function previewOfflinePayment(
  { database, jobQueue }: Context,
  member: Member,
  unitId: string,
  input: EndpointRequest<typeof endpoints.previewOfflinePayment>,
): Promise<LedgerPreview> {
  return database.transaction().execute(async (transaction) => {
    const ownership = await lockOwnership(transaction, member, { unitId, ownershipId: input.ownershipId });
    const method = { paymentMethod: 'check' as const, paymentDetail: null };
    const payment = { ...input, ...ownership, ...method, selectedChargeIds: input.chargeIds };
    return previewLedgerChange(transaction, ownership.ownershipId, () =>
      postOfflinePayment(transaction, jobQueue, member, payment),
    );
  });
}

export async function getOfflinePaymentProposal(
  database: Database,
  member: Member,
  unitId: string,
  ownershipId: string | undefined,
): Promise<OfflinePaymentProposal> {
  const ownership = await getOwnership(database, member, { unitId, ownershipId });
  const [manualLedger, openCharges, overview] = await Promise.all([
    getManualLedger(database, ownership.ownershipId),
    listOpenCharges(database, [ownership.ownershipId]),
    getBalanceOverview(database, ownership.ownershipId, member.today),
  ]);
  const ledger = { ...ownership, ...overview, openCharges, today: member.today };
  const { paymentPlan, bankruptcyDate = null } = manualLedger;
  const amountCents =
    paymentPlan || bankruptcyDate
      ? (getAmountDue(manualLedger, member.today)?.amountCents ?? ownership.duesCents)
      : proposePaymentCents(ledger);
  return { ...ledger, amountCents, bankruptcyDate };
}
