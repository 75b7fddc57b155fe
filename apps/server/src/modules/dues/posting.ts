import {
  getBillingPeriod,
  getLateFeeDate,
  type BillingPeriod,
  type CalendarDate,
  type Community,
} from '@hoa/contract';
import type { Actor } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { isAnyOf } from '../../db/expressions';
import type { LedgerEntryStatus } from '../../db/schema';
import type { Ownership } from '../communities';
import { postCharges, type NewCharge } from '../ledger';

/** Adds the billing period and the community's current late-fee terms to `charge`. */
export function buildDuesCharge(community: Community, charge: Omit<NewCharge, 'type'>): NewCharge {
  const lateFee = {
    amountCents: community.lateFeeCents,
    date: getLateFeeDate(charge.dueDate, community.gracePeriodDays),
  };
  return {
    ...charge,
    type: 'dues',
    period: getBillingPeriod(community, charge.dueDate),
    lateFee: lateFee.amountCents > 0 ? lateFee : undefined,
  };
}

/** Returns the dues charges of `unitIds`, void ones included, whose period overlaps `period`. */
export function listDuesInPeriod(
  database: Database,
  unitIds: string[],
  period: BillingPeriod,
): Promise<{ unitId: string; status: LedgerEntryStatus }[]> {
  return database
    .selectFrom('ledgerEntries')
    .select(['unitId', 'status'])
    .where(isAnyOf('unitId', unitIds))
    .where('periodEnd', '>', period.periodStart)
    .where('periodStart', '<', period.periodEnd)
    .execute();
}

interface DuesRun {
  community: Community;
  /** The caller must hold the lock of each. */
  ownerships: Pick<Ownership, 'ownershipId' | 'unitId' | 'duesCents'>[];
  dueDate: CalendarDate;
}

/** Charges each unit that has dues and no dues charge, even a void one, for the period. Returns the new charges. */
export async function postDuesForPeriod(
  transaction: Transaction,
  actor: Actor,
  { community, ownerships, dueDate }: DuesRun,
): Promise<NewCharge[]> {
  const unitIds = ownerships.map((ownership) => ownership.unitId);
  const existingDues = await listDuesInPeriod(transaction, unitIds, getBillingPeriod(community, dueDate));
  const billedUnitIds = new Set(existingDues.map((charge) => charge.unitId));
  const charges = ownerships
    .filter(({ unitId, duesCents }) => duesCents > 0 && !billedUnitIds.has(unitId))
    .map(({ unitId, ownershipId, duesCents }) =>
      buildDuesCharge(community, { unitId, ownershipId, amountCents: duesCents, dueDate }),
    );
  await postCharges(transaction, actor, charges);
  return charges;
}
