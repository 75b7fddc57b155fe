// Loads the input of `getAmountDue`.

import type { CalendarDate, PayableLedger, PlanTerms } from '@hoa/contract';
import { compact, sortBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { NotFoundError } from '../../../errors';
import {
  activePlanTerms,
  bankruptcyDate,
  selectCreditCents,
  selectIsOnHold,
  selectOpenCharges,
  toLedgerEntry,
  type OpenChargeRow,
} from '../ledger';
import { selectPayableBill, toBilledDues } from './early-payment';
import type { PendingBill } from './queries';

export interface PayableLedgerRow {
  openCharges: OpenChargeRow[];
  bill: PendingBill | null;
  creditCents: number;
  paymentPlan: PlanTerms | null;
  bankruptcyDate: CalendarDate | null;
  isOnHold: boolean;
  isAutopayEnrolled: boolean;
}

/** For the joined `ownerships` and `communities` rows. */
export function selectPayableLedger(): RawBuilder<PayableLedgerRow> {
  return sql`json_build_object(
    'openCharges', ${selectOpenCharges()}, 'bill', ${selectPayableBill()},
    'creditCents', ${selectCreditCents(sql.ref('ownerships.id'))},
    'paymentPlan', ${activePlanTerms}, 'bankruptcyDate', ${bankruptcyDate},
    'isOnHold', ${selectIsOnHold('ownerships.id')},
    'isAutopayEnrolled', exists (select from autopay_enrollments where ownership_id = ownerships.id and status = 'active')
  )`;
}

function toPayableLedger({ openCharges, bill, creditCents, ...terms }: PayableLedgerRow): PayableLedger {
  const charges = compact([...openCharges.map(toLedgerEntry), toBilledDues(bill)]);
  return {
    ...terms,
    charges: sortBy(charges, ['dueDate']),
    creditCents: Math.max(0, creditCents - (bill?.amountCents ?? 0)),
  };
}

export function isAutopayActive({ isAutopayEnrolled, isOnHold }: PayableLedgerRow): boolean {
  return isAutopayEnrolled && !isOnHold;
}

/** Returns what the app asks an owner to pay by hand. It leaves billed dues to autopay. */
export function toManualLedger(row: PayableLedgerRow): PayableLedger {
  const ledger = toPayableLedger(row);
  const autopayChargeId = isAutopayActive(row) ? row.bill?.chargeId : null;
  return { ...ledger, charges: ledger.charges.filter(({ id }) => id !== autopayChargeId) };
}

function listLedgerRows(
  database: Database,
  ownershipIds: string[],
): Promise<{ id: string; ledger: PayableLedgerRow }[]> {
  return database
    .selectFrom('ownerships')
    .innerJoin('communities', 'communities.id', 'ownerships.communityId')
    .select(['ownerships.id', selectPayableLedger().as('ledger')])
    .where(isAnyOf('ownerships.id', ownershipIds))
    .execute();
}

async function getLedgerRow(database: Database, ownershipId: string): Promise<PayableLedgerRow> {
  const [row] = await listLedgerRows(database, [ownershipId]);
  if (row === undefined) {
    throw new NotFoundError();
  }
  return row.ledger;
}

/** Returns all that each of `ownershipIds` can pay online, by ownership. */
export async function listPayableLedgers(
  database: Database,
  ownershipIds: string[],
): Promise<Map<string, PayableLedger>> {
  const rows = await listLedgerRows(database, ownershipIds);
  return new Map(rows.map(({ id, ledger }) => [id, toPayableLedger(ledger)]));
}

export async function getPayableLedger(database: Database, ownershipId: string): Promise<PayableLedger> {
  return toPayableLedger(await getLedgerRow(database, ownershipId));
}

export async function getManualLedger(database: Database, ownershipId: string): Promise<PayableLedger> {
  return toManualLedger(await getLedgerRow(database, ownershipId));
}
