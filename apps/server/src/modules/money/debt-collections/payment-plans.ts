import { randomUUID } from 'node:crypto';
import {
  addCalendarDays,
  applyPaymentPlan,
  buildHttpRequest,
  COLLECTION_LETTER_KINDS,
  endpoints,
  formatCents,
  formatDate,
  formatUnitName,
  getAmountDue,
  getInstallmentAmountError,
  listPlanInstallments,
  PLAN_LIMITS,
  sumOutstandingCents,
  type CalendarDate,
  type DebtCollection,
  type EndpointRequest,
  type LetterPreview,
  type PaymentPlan,
  type PlanSchedule,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ValidationError } from '../../../errors';
import type { FileResponse } from '../../../http/file-transfer';
import { assertPreviewCurrent } from '../../../previews';
import { getCommunity } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import {
  addressLetter,
  buildLetterPreview,
  cancelPendingMailings,
  issueLetter,
  openLetterPreview,
  type AddressedLetter,
} from '../../platform/letters';
import { isAutopayActive, selectPayableLedger, toManualLedger } from '../billed-dues';
import { buildAgreement } from './letter-texts';
import { completePlanIfPaid } from './plan-endings';
import {
  assertActionAllowed,
  getDebtCollectionDetail,
  getDebtorOfRecord,
  listOverdueCharges,
  lockDebtCollection,
  summarizePlan,
  type DebtorKey,
} from './queries';

type PlanRequest = DebtorKey & Omit<PlanSchedule, 'totalCents'>;

interface PlanDraft extends PlanSchedule {
  chargeIds: string[];
  agreement: AddressedLetter;
}

function assertValidSchedule(
  { totalCents, installmentCount, firstDueDate }: PlanSchedule,
  today: CalendarDate,
): void {
  const latestDate = addCalendarDays(today, PLAN_LIMITS.maxLeadDays);
  if (firstDueDate < today || firstDueDate > latestDate) {
    throw new ValidationError({
      firstDueDate: `Choose a date from today to ${formatDate(latestDate, 'long')}.`,
    });
  }
  const message = getInstallmentAmountError(totalCents, installmentCount);
  if (message !== null) {
    throw new ValidationError({ installmentCount: message });
  }
}

/** Throws when `collection` cannot get this plan today. */
async function buildPlanDraft(
  database: Database,
  member: Member,
  collection: DebtCollection,
  { installmentCount, firstDueDate }: PlanRequest,
): Promise<PlanDraft> {
  assertActionAllowed(collection, 'start_plan');
  const community = await getCommunity(database, member.communityId);
  const charges = await listOverdueCharges(database, collection);
  const schedule = { totalCents: sumOutstandingCents(charges), installmentCount, firstDueDate };
  assertValidSchedule(schedule, member.today);
  const agreement = await addressLetter(
    database,
    member,
    buildAgreement(schedule, { community, collection, charges }),
  );
  return { ...schedule, chargeIds: charges.map(({ id }) => id), agreement };
}

function buildAgreementPreview(
  context: Context,
  member: Member,
  { agreement, installmentCount, firstDueDate }: PlanDraft,
): Promise<LetterPreview> {
  const { unitId, ownershipId } = agreement;
  const input = { communityId: member.communityId, unitId, ownershipId, installmentCount, firstDueDate };
  const pdfUrl = buildHttpRequest(endpoints.downloadPaymentPlanPreview, input).path;
  return buildLetterPreview(context, member, agreement, { pdfUrl });
}

async function buildPlanDraftForPreview(
  database: Database,
  member: Member,
  request: PlanRequest,
): Promise<PlanDraft> {
  return buildPlanDraft(database, member, await getDebtCollectionDetail(database, member, request), request);
}

export async function getPaymentPlanPreview(
  context: Context,
  member: Member,
  request: PlanRequest,
): Promise<LetterPreview> {
  return buildAgreementPreview(
    context,
    member,
    await buildPlanDraftForPreview(context.database, member, request),
  );
}

export async function downloadPaymentPlanPreview(
  context: Context,
  member: Member,
  request: PlanRequest,
): Promise<FileResponse> {
  const { agreement } = await buildPlanDraftForPreview(context.database, member, request);
  return openLetterPreview(context, member, agreement);
}

export async function getPaymentPlan(
  database: Database,
  member: Member,
  planId: string,
): Promise<PaymentPlan> {
  const { today } = member;
  const debtor = await getDebtorOfRecord(database, member, 'paymentPlans', planId);
  const collection = await getDebtCollectionDetail(database, member, debtor);
  const { ledgerRow, ...plan } = await database
    .selectFrom('paymentPlans')
    .innerJoin('ownerships', 'ownerships.id', 'paymentPlans.ownershipId')
    .innerJoin('communities', 'communities.id', 'paymentPlans.communityId')
    .selectAll('paymentPlans')
    .select(selectPayableLedger().as('ledgerRow'))
    .where('paymentPlans.id', '=', planId)
    .executeTakeFirstOrThrow();
  const ledger = toManualLedger(ledgerRow);
  // Charges that come after a plan was paid off take nothing from it.
  const charges = plan.status === 'paid' && collection.plan?.id !== planId ? [] : ledger.charges;
  const summary = summarizePlan(plan, charges, today);
  const items = applyPaymentPlan(charges, plan, today);
  return {
    ...summary,
    installments: listPlanInstallments(plan).map((installment) => ({
      ...installment,
      outstandingCents:
        items.find((item) => item.installmentNumber === installment.number)?.outstandingCents ?? 0,
    })),
    amountDue: summary.status === 'active' ? getAmountDue(ledger, today) : null,
    isAutopayActive: isAutopayActive(ledgerRow),
    letterId: plan.letterId,
    collection,
  };
}

export async function createPaymentPlan(
  context: Context,
  member: Member,
  input: DebtorKey & EndpointRequest<typeof endpoints.createPaymentPlan>,
): Promise<PaymentPlan> {
  const { communityId, userId: createdBy, now: createdAt, today: startDate } = member;
  const { id = randomUUID() } = input;
  await context.database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'paymentPlans', input.id)) {
      return;
    }
    const collection = await lockDebtCollection(transaction, member, input);
    const { ownershipId, unitLabel } = collection;
    const draft = await buildPlanDraft(transaction, member, collection, input);
    assertPreviewCurrent(await buildAgreementPreview(context, member, draft), input.previewHash);
    // These letters ask for the whole debt.
    await cancelPendingMailings(transaction, member, {
      ownershipId,
      kinds: [...COLLECTION_LETTER_KINDS, 'reminder'],
    });
    await completePlanIfPaid(transaction, context, member, ownershipId);

    const { agreement, ...terms } = draft;
    const { id: letterId } = await issueLetter(transaction, context, member, agreement);
    await transaction
      .insertInto('paymentPlans')
      .values({ ...terms, id, communityId, ownershipId, startDate, letterId, createdBy, createdAt })
      .execute();
    const summary = `Started a payment plan for ${formatUnitName(unitLabel)}: ${formatCents(terms.totalCents)} in ${terms.installmentCount} payments`;
    await recordAuditEvent(transaction, member, 'money', summary, { type: 'payment_plan', id });
  });
  return getPaymentPlan(context.database, member, id);
}
