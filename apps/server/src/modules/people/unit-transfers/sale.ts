import { randomUUID } from 'node:crypto';
import {
  formatCents,
  formatDate,
  formatUnitName,
  isApplicationOpen,
  type CalendarDate,
  type Community,
  type EndpointRequest,
  type endpoints,
  type SaleItem,
  type SalePreview,
  type UnitTransfer,
} from '@hoa/contract';
import { sumBy, uniq } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError, ValidationError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { addPreviewHash, assertPreviewCurrent, runAndRollBack } from '../../../previews';
import { transferVotersToBuyer } from '../../governance/voter-rolls';
import { endAutopayOfOwnership } from '../../money/autopay';
import { sendScheduledDuesToNewOwner } from '../../money/dues';
import { getBalanceCents, listOpenCharges, notifyOfCharges } from '../../money/ledger';
import { issueReceipt } from '../../money/payments';
import { listUpcomingInstallments, sendInstallmentsToNewOwner } from '../../money/special-assessments';
import { recordAuditEvent, recordAuditEvents, type NewAuditEvent } from '../../platform/audit-log';
import { listRecipients } from '../../platform/notifications';
import { closeSellerApplications } from '../../property/applications';
import { copyRequestToBuyer } from '../../property/requests';
import { closeHearingsOfSeller, copyViolationToBuyer, lockViolationsOfUnit } from '../../property/violations';
import {
  findLastClosingDate,
  insertResidents,
  lockCommunity,
  lockOwnership,
  replaceOwnership,
  type Ownership,
} from '../communities';
import { inviteResidents } from '../join-requests';
import { moveEntriesToBuyer, recalculateSellerLedger, type MovedEntries } from './entries';
import { finalStatementQueue } from './final-statements';
import { getUnitTransfer, insertUnitTransfer, type SaleChanges, type SaleScope } from './queries';
import { transferRoster } from './residents';
import { assertSelectionOffered, listSaleItems, listSelected, type SaleItems } from './sale-items';

type PreviewInput = EndpointRequest<typeof endpoints.previewSale>;
type SaleInput = EndpointRequest<typeof endpoints.transferUnit>;

interface LockedSale {
  community: Community;
  seller: Ownership;
  closingDate: CalendarDate;
  items: SaleItems;
}

async function assertSellable(
  transaction: Transaction,
  member: Member,
  seller: Ownership,
  closingDate: CalendarDate,
): Promise<void> {
  if (seller.closedOn !== null) {
    throw new ConflictError('already_sold', 'This sale was already recorded.');
  }
  if (closingDate > member.today) {
    throw new ValidationError({ closingDate: "The closing date can't be in the future." });
  }
  const lastClosingDate = await findLastClosingDate(transaction, seller.unitId);
  if (lastClosingDate !== null && closingDate < lastClosingDate) {
    throw new ValidationError({
      closingDate: `The closing date can't be before the last sale, on ${formatDate(lastClosingDate, 'long')}.`,
    });
  }
}

/** Takes every lock of a sale, and throws unless it is allowed. */
async function lockSale(
  transaction: Transaction,
  member: Member,
  unitId: string,
  input: PreviewInput,
): Promise<LockedSale> {
  const { closingDate } = input;
  const community = await lockCommunity(transaction, member.communityId);
  await lockViolationsOfUnit(transaction, member.communityId, unitId);
  const seller = await lockOwnership(transaction, member, { unitId, ownershipId: input.sellerOwnershipId });
  await assertSellable(transaction, member, seller, closingDate);
  return {
    community,
    seller,
    closingDate,
    items: await listSaleItems(transaction, seller.ownershipId, input),
  };
}

async function listSellerEmails({ transaction, member, seller }: SaleScope): Promise<string[]> {
  const recipients = await listRecipients(transaction, {
    communityId: member.communityId,
    kind: 'final_statement',
    audience: { type: 'ownership', ownershipId: seller.ownershipId },
  });
  return uniq(recipients.flatMap((recipient) => recipient.email?.to ?? []));
}

/** Leaves out the fields that the preview does not show, so that a change to one does not outdate it. */
function toSaleItem({ id, title, isSelected }: SaleItem): SaleItem {
  return { id, title, isSelected };
}

/** Opens the buyer's ownership and divides the ledger. The preview comes from these writes, so it cannot differ. */
async function divideLedger(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  { community, seller, closingDate, items }: LockedSale,
): Promise<{ scope: SaleScope; movedEntries: MovedEntries; preview: SalePreview }> {
  const endedEnrollment = await endAutopayOfOwnership(transaction, seller.ownershipId);
  const buyerOwnershipId = await replaceOwnership(transaction, seller.ownershipId, closingDate);
  const scope = { transaction, jobQueue, member, seller, buyerOwnershipId };
  const movedEntries = await moveEntriesToBuyer(scope, community, items);
  const { addedLateFeeCents } = await recalculateSellerLedger(scope, movedEntries);
  const movedDues = listSelected(items.charges).filter((charge) => charge.type === 'dues');
  const preview = addPreviewHash({
    sellerOwnershipId: seller.ownershipId,
    closingDate,
    payments: items.payments,
    charges: items.charges,
    upcomingInstallments: await listUpcomingInstallments(transaction, seller.unitId),
    tenants: items.tenants.map(toSaleItem),
    applicationTitles: items.applications
      .filter(({ status }) => isApplicationOpen(status))
      .map(({ title }) => title),
    requests: items.requests.map(toSaleItem),
    violations: items.violations.map(toSaleItem),
    movedDuesCents: sumBy(movedDues, (dues) => dues.amountCents),
    voidedLateFeeCents: sumBy(movedDues, (dues) => dues.lateFee?.amountCents ?? 0),
    addedLateFeeCents,
    sellerBalanceCents: await getBalanceCents(transaction, seller.ownershipId),
    buyerBalanceCents: await getBalanceCents(transaction, buyerOwnershipId),
    sellerEmails: await listSellerEmails(scope),
    isAutopayEnrolled: endedEnrollment !== undefined,
  });
  return { scope, movedEntries, preview };
}

async function copyUnfinishedRecords(
  { transaction, jobQueue, member, buyerOwnershipId }: SaleScope,
  items: SaleItems,
): Promise<Pick<SaleChanges, 'requests' | 'violations'>> {
  const buyer = { ownershipId: buyerOwnershipId, tenantIds: listSelected(items.tenants).map(({ id }) => id) };
  const requests: SaleChanges['requests'] = [];
  for (const request of listSelected(items.requests)) {
    requests.push(await copyRequestToBuyer(transaction, jobQueue, member, { request, buyer }));
  }
  const violations: SaleChanges['violations'] = [];
  for (const violation of listSelected(items.violations)) {
    violations.push(await copyViolationToBuyer(transaction, member, violation, buyerOwnershipId));
  }
  return { requests, violations };
}

/** Puts the buyer on the roster, and sends them an invitation, their receipts, their unpaid bills and what is to come. */
async function addBuyer(
  context: Context,
  { transaction, jobQueue, member, seller, buyerOwnershipId }: SaleScope,
  buyer: SaleInput['buyer'],
  paymentIds: string[],
): Promise<void> {
  const residentId = randomUUID();
  await insertResidents(transaction, member, [{ ...buyer, id: residentId, ownershipId: buyerOwnershipId }]);
  await inviteResidents(transaction, context, member, {
    invitationId: randomUUID(),
    residentIds: [residentId],
  });
  for (const paymentId of paymentIds) {
    await issueReceipt(transaction, jobQueue, member, paymentId);
  }
  const openCharges = await listOpenCharges(transaction, [buyerOwnershipId]);
  const openChargeIds = openCharges.map((charge) => charge.id);
  await notifyOfCharges(transaction, jobQueue, member, openChargeIds);
  await sendScheduledDuesToNewOwner(transaction, jobQueue, member, seller.unitId);
  await sendInstallmentsToNewOwner(transaction, jobQueue, member, seller.unitId);
}

async function auditSale(
  { transaction, member, seller, buyerOwnershipId }: SaleScope,
  { buyer, closingDate }: SaleInput,
  { charges, payments }: SaleItems,
): Promise<void> {
  const unitName = formatUnitName(seller.unitLabel);
  const moves = listSelected([...charges, ...payments]).map<NewAuditEvent>(({ title, amountCents }) => ({
    summary: `Moved ${title} (${formatCents(amountCents)}) to the buyer of ${unitName}`,
    record: { type: 'ledger', id: buyerOwnershipId },
  }));
  await recordAuditEvents(transaction, member, 'money', moves);
  const description = `${unitName} to ${buyer.name} on ${formatDate(closingDate, 'medium')}`;
  await recordAuditEvent(transaction, member, 'members', `Recorded the sale of ${description}`, {
    type: 'unit',
    id: seller.unitId,
  });
}

export function previewSale(
  { database, jobQueue }: Context,
  member: Member,
  unitId: string,
  input: PreviewInput,
): Promise<SalePreview> {
  return database.transaction().execute(async (transaction) => {
    const sale = await lockSale(transaction, member, unitId, input);
    const { preview } = await runAndRollBack(transaction, () =>
      divideLedger(transaction, jobQueue, member, sale),
    );
    return preview;
  });
}

export function transferUnit(
  context: Context,
  member: Member,
  unitId: string,
  input: SaleInput,
): Promise<UnitTransfer> {
  const { database, jobQueue } = context;
  const transferId = input.id ?? randomUUID();
  const sellerMailingAddress = input.sellerMailingAddress ?? undefined;
  return database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'unitTransfers', input.id)) {
      return getUnitTransfer(transaction, transferId);
    }
    const sale = await lockSale(transaction, member, unitId, input);
    assertSelectionOffered(sale.items, input);
    const { scope, movedEntries, preview } = await divideLedger(transaction, jobQueue, member, sale);
    assertPreviewCurrent(preview, input.previewHash);

    const residents = await transferRoster(scope, sale.items, sellerMailingAddress);
    await closeHearingsOfSeller(transaction, jobQueue, member, sale.seller.ownershipId);
    const copies = await copyUnfinishedRecords(scope, sale.items);
    await addBuyer(context, scope, input.buyer, movedEntries.paymentIds);
    await transferVotersToBuyer(transaction, jobQueue, member, unitId);
    await insertUnitTransfer(scope, transferId, {
      ...movedEntries,
      ...copies,
      residents,
      sellerMailingAddress,
      wasAutopayEnrolled: preview.isAutopayEnrolled,
    });
    await closeSellerApplications(transaction, member, sale.items.applications);
    await finalStatementQueue.enqueue(transaction, jobQueue, [
      { transferId, communityId: member.communityId },
    ]);
    await auditSale(scope, input, sale.items);
    return getUnitTransfer(transaction, transferId);
  });
}
