// The seller's records that can go to the buyer, and which of them do.

import {
  isMovedToBuyerByDefault,
  normalizeText,
  PREVIEW_OUTDATED_CODE,
  type CalendarDate,
  type Resident,
  type SaleItem,
  type SaleSelection,
} from '@hoa/contract';
import type { Transaction } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import {
  isMovablePayment,
  LEDGER_ENTRY_COLUMNS,
  listChargesDueAfter,
  toLedgerEntry,
  type LaterCharge,
  type StoredLedgerEntry,
} from '../../money/ledger';
import { listSellerApplications, type SellerApplication } from '../../property/applications';
import { lockUnfinishedRequests, type UnfinishedRequest } from '../../property/requests';
import { listUnfinishedViolations, type UnfinishedViolation } from '../../property/violations';
import { listResidents } from '../communities';

interface LaterPayment extends StoredLedgerEntry {
  selectedChargeIds: string[];
}

export interface SaleItems {
  payments: (LaterPayment & SaleItem)[];
  charges: (LaterCharge & SaleItem)[];
  owners: Resident[];
  tenants: (Resident & SaleItem)[];
  applications: SellerApplication[];
  requests: (UnfinishedRequest & SaleItem)[];
  violations: (UnfinishedViolation & SaleItem)[];
}

const WORD_PATTERN = /[\p{L}\p{M}]+(?:['’-][\p{L}\p{M}]{2,})*/gu;
/** These occur in the name of a couple or a trust, and identify nobody. */
const COMMON_WORDS = ['the', 'and', 'of'];
const NAME_PLACEHOLDER = '[seller]';

/** Replaces each capitalized word of `text` that is part of one of `names`, so "Park" goes and "park" stays. */
function removeNames(text: string, names: string[]): string {
  const nameWords = (normalizeText(names.join(' ')).match(WORD_PATTERN) ?? []).filter(
    (word) => word.length > 1 && !COMMON_WORDS.includes(word),
  );
  const isName = (word: string): boolean => !/^\p{Ll}/u.test(word) && nameWords.includes(normalizeText(word));
  return text
    .replace(WORD_PATTERN, (word) => (isName(word) ? NAME_PLACEHOLDER : word))
    .replace(/\[seller\](\s+\[seller\])+/g, NAME_PLACEHOLDER);
}

async function listLaterPayments(
  transaction: Transaction,
  ownershipId: string,
  closingDate: CalendarDate,
): Promise<LaterPayment[]> {
  const rows = await transaction
    .selectFrom('ledgerEntries')
    .select([...LEDGER_ENTRY_COLUMNS, 'selectedChargeIds'])
    .where('ownershipId', '=', ownershipId)
    .where('postedOn', '>', closingDate)
    .where(isMovablePayment)
    .orderBy('postedOn')
    .orderBy('sequenceNumber')
    .execute();
  return rows.map(toLedgerEntry);
}

/** The texts of applications, requests and violations are returned without the sellers' names. */
export async function listSaleItems(
  transaction: Transaction,
  ownershipId: string,
  { closingDate, ...selection }: SaleSelection & { closingDate: CalendarDate },
): Promise<SaleItems> {
  const { chargeIds, tenantIds, paymentIds = [], requestIds = [], violationIds = [] } = selection;
  const payments = await listLaterPayments(transaction, ownershipId, closingDate);
  const charges = await listChargesDueAfter(transaction, ownershipId, closingDate);
  const residents = await listResidents(transaction, ownershipId);
  const applications = await listSellerApplications(transaction, ownershipId);
  const requests = await lockUnfinishedRequests(transaction, ownershipId);
  const violations = await listUnfinishedViolations(transaction, ownershipId);
  const owners = residents.filter(({ residentType }) => residentType === 'owner');
  const sellerNames = owners.map(({ name }) => name);
  return {
    owners,
    payments: payments.map((payment) => ({ ...payment, isSelected: paymentIds.includes(payment.id) })),
    charges: charges.map((charge) => ({
      ...charge,
      isSelected: chargeIds?.includes(charge.id) ?? isMovedToBuyerByDefault(charge),
    })),
    tenants: residents
      .filter(({ residentType }) => residentType === 'tenant')
      .map((tenant) => ({
        ...tenant,
        title: tenant.name,
        isSelected: tenantIds?.includes(tenant.id) ?? true,
      })),
    applications: applications.map((application) => ({
      ...application,
      title: removeNames(application.title, sellerNames),
      decisionText: removeNames(application.decisionText, sellerNames),
    })),
    requests: requests.map((request) => ({
      ...request,
      title: removeNames(request.title, sellerNames),
      location: removeNames(request.location, sellerNames),
      description: removeNames(request.description, sellerNames),
      isSelected: requestIds.includes(request.id),
    })),
    violations: violations.map((violation) => ({
      ...violation,
      title: removeNames(violation.category, sellerNames),
      category: removeNames(violation.category, sellerNames),
      description: removeNames(violation.description, sellerNames),
      correctiveAction: removeNames(violation.correctiveAction, sellerNames),
      isSelected: violationIds.includes(violation.id),
    })),
  };
}

export function listSelected<Item extends SaleItem>(items: Item[]): Item[] {
  return items.filter((item) => item.isSelected);
}

/** A preview ignores an id that it does not offer, since the form's selection can outlast a record. A sale does not. */
export function assertSelectionOffered(items: SaleItems, selection: SaleSelection): void {
  const isOffered = (offeredItems: SaleItem[], ids: string[] = []): boolean =>
    ids.every((id) => offeredItems.some((item) => item.id === id));
  const isSelectionOffered =
    isOffered(items.payments, selection.paymentIds) &&
    isOffered(items.charges, selection.chargeIds) &&
    isOffered(items.tenants, selection.tenantIds) &&
    isOffered(items.requests, selection.requestIds) &&
    isOffered(items.violations, selection.violationIds);
  if (!isSelectionOffered) {
    const message =
      "Something that you chose can't go to the buyer, so nothing was done. Check the new preview first.";
    throw new ConflictError(PREVIEW_OUTDATED_CODE, message);
  }
}
