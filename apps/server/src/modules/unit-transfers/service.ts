import { randomUUID } from 'node:crypto';
import {
  formatDate,
  formatUnitName,
  type CalendarDate,
  type Community,
  type EndpointRequest,
  type endpoints,
  type UnitTransfer,
  type UnitTransferPreview,
} from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import type { Member } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { isRepeatedCreate } from '../../db/idempotency';
import { ConflictError, ValidationError } from '../../errors';
import { recordAuditEvent } from '../audit-log';
import { endAutopayOfOwnership } from '../autopay';
import {
  findLastClosingDate,
  getOwnership,
  insertResidents,
  lockCommunity,
  lockOwnership,
  replaceOwnership,
  setOwnersMailingAddress,
  type Ownership,
} from '../communities';
import { buildDuesCharge } from '../dues';
import { getBalanceCents, postCharges, voidLedgerEntry } from '../ledger';
import { getUnitTransfer, listDuesAfterClosing } from './queries';

interface Sale {
  community: Community;
  seller: Ownership;
  buyerOwnershipId: string;
  closingDate: CalendarDate;
}

const VOID_REASON = 'Fell due after the unit was sold';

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

async function moveDuesToBuyer(transaction: Transaction, member: Member, sale: Sale): Promise<void> {
  const { community, seller, buyerOwnershipId, closingDate } = sale;
  const movedDues = await listDuesAfterClosing(transaction, seller.ownershipId, closingDate);
  const voidedEntryIds = movedDues.flatMap(({ id, feeId }) => (feeId === null ? [id] : [id, feeId]));
  for (const entryId of voidedEntryIds) {
    await voidLedgerEntry(transaction, member, { entryId, reason: VOID_REASON });
  }
  const buyerCharges = movedDues.map(
    ({ amountCents, memo, dueDate, periodStart, periodEnd, bulkChargeId }) => {
      const charge = { unitId: seller.unitId, ownershipId: buyerOwnershipId, amountCents, memo, dueDate };
      return buildDuesCharge(
        community,
        { ...charge, bulkChargeId, period: { periodStart, periodEnd } },
        member.today,
      );
    },
  );
  await postCharges(transaction, member, buyerCharges);
}

export function transferUnit(
  database: Database,
  member: Member,
  unitId: string,
  input: EndpointRequest<typeof endpoints.transferUnit>,
): Promise<UnitTransfer> {
  const { id = randomUUID(), closingDate, buyer } = input;
  return database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'unitTransfers', input.id)) {
      return getUnitTransfer(transaction, id);
    }
    const community = await lockCommunity(transaction, member.communityId);
    const seller = await lockOwnership(transaction, member, { unitId, ownershipId: input.sellerOwnershipId });
    await assertSellable(transaction, member, seller, closingDate);

    if (input.sellerMailingAddress) {
      await setOwnersMailingAddress(transaction, seller.ownershipId, input.sellerMailingAddress);
    }
    await endAutopayOfOwnership(transaction, seller.ownershipId);
    const buyerOwnershipId = await replaceOwnership(transaction, seller.ownershipId, closingDate);
    await insertResidents(transaction, member, [{ ...buyer, ownershipId: buyerOwnershipId }]);
    await moveDuesToBuyer(transaction, member, { community, seller, buyerOwnershipId, closingDate });
    await transaction
      .insertInto('unitTransfers')
      .values({
        id,
        communityId: member.communityId,
        sellerOwnershipId: seller.ownershipId,
        buyerOwnershipId,
        createdBy: member.userId,
        createdAt: member.now,
      })
      .execute();
    const description = `${formatUnitName(seller.unitLabel)} to ${buyer.name} on ${formatDate(closingDate, 'medium')}`;
    await recordAuditEvent(transaction, member, 'members', `Recorded the sale of ${description}`);
    return getUnitTransfer(transaction, id);
  });
}

export async function previewUnitTransfer(
  database: Database,
  member: Member,
  unitId: string,
  closingDate: CalendarDate,
): Promise<UnitTransferPreview> {
  const { ownershipId } = await getOwnership(database, member, { unitId });
  const [movedDues, balanceCents] = await Promise.all([
    listDuesAfterClosing(database, ownershipId, closingDate),
    getBalanceCents(database, ownershipId),
  ]);
  const movedDuesCents = sumBy(movedDues, (dues) => dues.amountCents);
  const voidedLateFeeCents = sumBy(movedDues, (dues) => dues.feeCents ?? 0);
  const sellerBalanceCents = balanceCents - movedDuesCents - voidedLateFeeCents;
  return { movedDuesCents, voidedLateFeeCents, sellerBalanceCents };
}
