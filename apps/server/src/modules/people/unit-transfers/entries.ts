// What a sale, and its undo, do to the two ledgers.

import { randomUUID } from 'node:crypto';
import { sumCents, type Community } from '@hoa/contract';
import { compact, pick } from 'es-toolkit';
import { isAnyOf } from '../../../db/expressions';
import { buildDuesCharge } from '../../money/dues';
import {
  applyLateFees,
  measureLedgerChange,
  moveLedgerEntry,
  postCharges,
  reallocateMoney,
  restoreCharges,
  voidLedgerEntries,
  type LaterCharge,
  type NewCharge,
} from '../../money/ledger';
import { movePaymentWithAttempt } from '../../money/payments';
import type { SaleChanges, SaleScope } from './queries';
import { listSelected, type SaleItems } from './sale-items';

export type MovedEntries = Pick<SaleChanges, 'charges' | 'paymentIds'>;

const SALE_VOID_REASON = 'Fell due after the unit was sold';
const UNDO_VOID_REASON = 'Billed to the buyer in a sale that was undone';

/** The buyer was not billed before today, so the grace period of their dues starts no earlier. */
function buildBuyerCharge(
  { member, buyerOwnershipId }: SaleScope,
  community: Community,
  original: LaterCharge,
): NewCharge & { id: string } {
  const { periodStart, periodEnd } = original;
  const charge = {
    ...pick(original, [
      'type',
      'unitId',
      'amountCents',
      'memo',
      'dueDate',
      'isOpeningBalance',
      'bulkChargeId',
      'glAccountId',
    ]),
    id: randomUUID(),
    ownershipId: buyerOwnershipId,
  };
  return periodStart === null || periodEnd === null
    ? charge
    : buildDuesCharge(community, { ...charge, period: { periodStart, periodEnd } }, member.today);
}

/** A charge is voided and posted anew, because the seller's fees, reminders and debits refer to its id. */
async function moveCharges(
  scope: SaleScope,
  community: Community,
  originals: LaterCharge[],
): Promise<MovedEntries['charges']> {
  const { transaction, member } = scope;
  const pairs = originals.map((original) => ({
    original,
    copy: buildBuyerCharge(scope, community, original),
  }));
  const copies = pairs.map(({ copy }) => copy);
  const voidedEntries = originals.flatMap(({ id, lateFee, ownershipId }) =>
    compact([id, lateFee?.id]).map((entryId) => ({ id: entryId, ownershipId })),
  );
  await voidLedgerEntries(transaction, member, voidedEntries, { reason: SALE_VOID_REASON });
  await postCharges(transaction, member, copies);
  return pairs.map(({ original, copy }) => ({
    originalId: original.id,
    copyId: copy.id,
    lateFeeId: original.lateFee?.id ?? null,
  }));
}

export async function moveEntriesToBuyer(
  scope: SaleScope,
  community: Community,
  items: SaleItems,
): Promise<MovedEntries> {
  const target = { unitId: scope.seller.unitId, ownershipId: scope.buyerOwnershipId };
  const charges = await moveCharges(scope, community, listSelected(items.charges));
  const payments = listSelected(items.payments);
  for (const { id: entryId, selectedChargeIds } of payments) {
    const chargeIds = charges
      .filter(({ originalId }) => selectedChargeIds.includes(originalId))
      .map(({ copyId }) => copyId);
    await movePaymentWithAttempt(scope.transaction, scope.member, { entryId, target, chargeIds });
  }
  return { charges, paymentIds: payments.map((payment) => payment.id) };
}

/** Decides the seller's late fees and allocations again after `entries` left or returned. Returns the new fees. */
export async function recalculateSellerLedger(
  { transaction, jobQueue, member, seller: { ownershipId } }: SaleScope,
  { charges, paymentIds }: MovedEntries,
): Promise<{ addedLateFeeCents: number }> {
  const { entries: fees } = await measureLedgerChange(transaction, ownershipId, () =>
    applyLateFees(transaction, jobQueue, member, { ownershipIds: [ownershipId] }),
  );
  const entryIds = [...paymentIds, ...charges.map((charge) => charge.originalId)];
  await reallocateMoney(transaction, member, ownershipId, entryIds);
  return {
    addedLateFeeCents: sumCents(fees.filter((fee) => !fee.isVoided).map((fee) => fee.balanceChangeCents)),
  };
}

/**
 * Takes what the sale gave the buyer to the seller's ledger, the charges as void entries: no entry is ever deleted.
 * Returns what counts for the seller again. A charge that the board has voided for the buyer does not.
 */
export async function returnEntriesToSeller(
  { transaction, member, seller, buyerOwnershipId }: SaleScope,
  { charges, paymentIds }: MovedEntries,
): Promise<MovedEntries> {
  const entries = await transaction
    .selectFrom('ledgerEntries')
    .select(['id', 'kind', 'status'])
    .where('ownershipId', '=', buyerOwnershipId)
    .where(isAnyOf('id', [...paymentIds, ...charges.map((charge) => charge.copyId)]))
    .orderBy('sequenceNumber')
    .execute();
  const payments = entries.filter((entry) => entry.kind === 'payment');
  const activeCharges = charges.filter(({ copyId }) =>
    entries.some(({ id, status }) => id === copyId && status !== 'void'),
  );
  for (const payment of payments) {
    await movePaymentWithAttempt(transaction, member, { entryId: payment.id, target: seller });
  }
  const activeCopies = activeCharges.map(({ copyId }) => ({ id: copyId, ownershipId: buyerOwnershipId }));
  await voidLedgerEntries(transaction, member, activeCopies, { reason: UNDO_VOID_REASON });
  for (const { copyId } of charges) {
    await moveLedgerEntry(transaction, member, { entryId: copyId, target: seller });
  }
  return { charges: activeCharges, paymentIds: payments.map((payment) => payment.id) };
}

export function restoreSellerCharges(
  { transaction, member }: SaleScope,
  { charges }: MovedEntries,
): Promise<void> {
  const chargeIds = charges.flatMap(({ originalId, lateFeeId }) => compact([originalId, lateFeeId]));
  return restoreCharges(transaction, member, chargeIds);
}
