// A preview makes the real change and rolls it back, so it cannot differ from what saving does.

import type { LedgerPreview } from '@hoa/contract';
import { isEqual, lowerFirst, sortBy, sumBy } from 'es-toolkit';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { addPreviewHash, runAndRollBack } from '../../../previews';
import { LEDGER_ENTRY_COLUMNS, toLedgerEntry, type StoredLedgerEntry } from './entries';

interface EntryAmounts {
  balanceChangeCents: number;
  outstandingCents: number;
}

interface ChangedEntry extends StoredLedgerEntry, EntryAmounts {
  /** Undefined for an entry that the change adds. */
  previous: EntryAmounts | undefined;
}

/** An entry that has moved to another ledger counts here as a void one. */
const MOVED_ENTRY = { status: 'void', balanceChangeCents: 0, outstandingCents: 0 } as const;

async function getAmountsByEntryId(
  database: Database,
  ownershipId: string,
): Promise<Map<string, EntryAmounts>> {
  const rows = await database
    .selectFrom('ledgerEntries')
    .select(['id', 'balanceChangeCents', 'outstandingCents'])
    .where('ownershipId', '=', ownershipId)
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

async function listChangedEntries(
  database: Database,
  ownershipId: string,
  previousAmounts: Map<string, EntryAmounts>,
): Promise<ChangedEntry[]> {
  const amounts = await getAmountsByEntryId(database, ownershipId);
  const changedIds = [...amounts.keys(), ...previousAmounts.keys()].filter(
    (id) => !isEqual(amounts.get(id), previousAmounts.get(id)),
  );
  const rows = await database
    .selectFrom('ledgerEntries')
    .select([...LEDGER_ENTRY_COLUMNS, 'balanceChangeCents', 'duesChargeId'])
    .where(isAnyOf('id', changedIds))
    .orderBy('sequenceNumber')
    .execute();
  return rows.map(toLedgerEntry).map((entry) => ({
    ...entry,
    ...(entry.ownershipId !== ownershipId && MOVED_ENTRY),
    // The memo of an automatic fee is "For March dues".
    title: entry.duesChargeId === null ? entry.title : `${entry.title} ${lowerFirst(entry.memo)}`,
    previous: previousAmounts.get(entry.id),
  }));
}

/** Late fees come last, since they follow from the other entries. */
function listBalanceChanges(changedEntries: ChangedEntry[]): LedgerPreview['entries'] {
  return sortBy(changedEntries, [(entry) => entry.type === 'late_fee'])
    .map(({ title, status, balanceChangeCents, previous }) => ({
      title,
      isVoided: status === 'void',
      balanceChangeCents: balanceChangeCents - (previous?.balanceChangeCents ?? 0),
    }))
    .filter((entry) => entry.balanceChangeCents !== 0);
}

function listChargeChanges(changedEntries: ChangedEntry[]): LedgerPreview['charges'] {
  return changedEntries
    .filter((entry) => entry.kind === 'charge' && entry.status !== 'void')
    .map(({ id, title, dueDate, postedOn, amountCents, outstandingCents, previous }) => ({
      // The id of a new charge is random, and would change the hash.
      id: previous === undefined ? null : id,
      title,
      dueDate: dueDate ?? postedOn,
      paidCents: (previous?.outstandingCents ?? amountCents) - outstandingCents,
      outstandingCents,
    }))
    .filter((charge) => charge.paidCents !== 0);
}

async function describeChanges(
  transaction: Transaction,
  ownershipId: string,
  previousAmounts: Map<string, EntryAmounts>,
): Promise<LedgerPreview> {
  const changedEntries = await listChangedEntries(transaction, ownershipId, previousAmounts);
  const previousBalanceCents = sumBy([...previousAmounts.values()], (entry) => entry.balanceChangeCents);
  const entries = listBalanceChanges(changedEntries);
  return addPreviewHash({
    previousBalanceCents,
    balanceCents: previousBalanceCents + sumBy(entries, (entry) => entry.balanceChangeCents),
    entries,
    charges: listChargeChanges(changedEntries),
    creditChangeCents: sumBy(
      changedEntries.filter((entry) => entry.kind !== 'charge'),
      (entry) => entry.outstandingCents - (entry.previous?.outstandingCents ?? 0),
    ),
  });
}

/** Returns a function that says what has since happened to the ledger of `ownershipId`. The caller holds its lock. */
export async function startLedgerMeasurement(
  transaction: Transaction,
  ownershipId: string,
): Promise<() => Promise<LedgerPreview>> {
  const previousAmounts = await getAmountsByEntryId(transaction, ownershipId);
  return () => describeChanges(transaction, ownershipId, previousAmounts);
}

/** Runs `applyChange` and returns what it did to the ledger of `ownershipId`, whose lock the caller must hold. */
export async function measureLedgerChange(
  transaction: Transaction,
  ownershipId: string,
  applyChange: () => Promise<unknown>,
): Promise<LedgerPreview> {
  const finishMeasurement = await startLedgerMeasurement(transaction, ownershipId);
  await applyChange();
  return finishMeasurement();
}

/** Like `measureLedgerChange`, and then undoes every write of `applyChange`, queued notifications included. */
export function previewLedgerChange(
  transaction: Transaction,
  ownershipId: string,
  applyChange: () => Promise<unknown>,
): Promise<LedgerPreview> {
  return runAndRollBack(transaction, () => measureLedgerChange(transaction, ownershipId, applyChange));
}
