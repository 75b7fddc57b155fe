import {
  AGING_BUCKET_NAMES,
  AGING_BUCKETS,
  countDaysBetween,
  formatCents,
  formatDate,
  formatNames,
  formatUnitName,
  joinDetails,
  sumCents,
  type CalendarDate,
  type OwnerBalance,
} from '@hoa/contract';
import { groupBy, sumBy, unzip, zip } from 'es-toolkit';
import { sql } from 'kysely';
import { mapInSlices } from '../../../concurrency/slices';
import { isAnyOf } from '../../../db/expressions';
import type { Block, TableColumn } from '../../../pdf';
import {
  addOwnerDetails,
  formatTableAmount,
  listOwnershipAmounts,
  type ReportScope,
} from '../financial-reports';

const AMOUNT_LABELS = [
  ...AGING_BUCKET_NAMES.map((name) => AGING_BUCKETS[name].label.replace(' days', '')),
  'Total',
];

/** In points. */
const AMOUNT_COLUMN = { minWidth: 50, padding: 12, characterWidth: 5 };

interface UnpaidCharge {
  ownershipId: string;
  dueDate: CalendarDate;
  unpaidCents: number;
}

/** Returns the charges that money received by `date` does not pay, newest first. */
async function listUnpaidCharges(
  { database }: ReportScope,
  ownershipIds: string[],
  date: CalendarDate,
): Promise<UnpaidCharge[]> {
  const { rows } = await sql<UnpaidCharge>`
    select ownership_id, due_date, outstanding_cents + later.paid_cents as unpaid_cents
    from ledger_entries as charges
    cross join lateral (
      select coalesce(sum(allocations.amount_cents), 0) as paid_cents
      from allocations join ledger_entries as sources on sources.id = source_entry_id
      where charge_id = charges.id and sources.posted_on > ${date}
    ) as later
    where ${isAnyOf('ownershipId', ownershipIds)} and kind = 'charge' and voided_at is null and due_date <= ${date}
      and outstanding_cents + later.paid_cents > 0
    order by due_date desc
  `.execute(database);
  return rows;
}

/**
 * Splits `balanceCents` among the buckets. A check that was returned after `date` has reopened its charges since,
 * so the balance limits them. What no charge explains is current.
 */
function ageBalance(balanceCents: number, charges: UnpaidCharge[], date: CalendarDate): number[] {
  let remainingCents = balanceCents;
  const [currentCents = 0, ...overdueAmounts] = AGING_BUCKET_NAMES.map((name) => {
    const { minDaysOverdue, maxDaysOverdue } = AGING_BUCKETS[name];
    const unpaidCents = sumBy(charges, (charge) => {
      const daysOverdue = countDaysBetween(charge.dueDate, date);
      const isInBucket = daysOverdue >= (minDaysOverdue ?? 0) && daysOverdue <= (maxDaysOverdue ?? Infinity);
      return isInBucket ? charge.unpaidCents : 0;
    });
    const bucketCents = Math.min(unpaidCents, remainingCents);
    remainingCents -= bucketCents;
    return bucketCents;
  });
  return [currentCents + remainingCents, ...overdueAmounts];
}

/** Each amount column is as wide as its total, which leaves the rest to the owners' names. */
function buildColumns(totals: number[]): TableColumn[] {
  const { minWidth, padding, characterWidth } = AMOUNT_COLUMN;
  const amountColumns = zip(AMOUNT_LABELS, totals).map(([label, totalCents]): TableColumn => ({
    label,
    width: Math.max(minWidth, padding + characterWidth * formatCents(totalCents).length),
    align: 'right',
  }));
  return [{ label: 'Owner' }, ...amountColumns];
}

function describeOwner({ unitLabel, ownerNames, isFormerOwner }: OwnerBalance): string {
  return joinDetails([formatUnitName(unitLabel), formatNames(ownerNames), isFormerOwner && 'former owner']);
}

async function buildReceivableTable(scope: ReportScope, date: CalendarDate): Promise<Block> {
  const owners = await addOwnerDetails(
    scope,
    await listOwnershipAmounts(scope, { date, balanceType: 'receivable' }),
  );
  if (owners.length === 0) {
    return { type: 'paragraph', text: 'No owner owed anything.' };
  }
  const ownershipIds = owners.map(({ id }) => id);
  const chargesByOwnership = groupBy(
    await listUnpaidCharges(scope, ownershipIds, date),
    (charge) => charge.ownershipId,
  );
  const rows = await mapInSlices(owners, (owner) => ({
    label: describeOwner(owner),
    amounts: [...ageBalance(owner.amountCents, chargesByOwnership[owner.id] ?? [], date), owner.amountCents],
  }));
  const totals = unzip(rows.map(({ amounts }) => amounts)).map(sumCents);
  return {
    type: 'table',
    columns: buildColumns(totals),
    rows: await mapInSlices(rows, ({ label, amounts }) => [label, ...amounts.map(formatTableAmount)]),
    totalRow: ['Total', ...totals.map(formatTableAmount)],
    isCompact: true,
  };
}

async function buildPrepaidBlocks(scope: ReportScope, date: CalendarDate): Promise<Block[]> {
  const owners = await addOwnerDetails(
    scope,
    await listOwnershipAmounts(scope, { date, balanceType: 'prepaid' }),
  );
  const table: Block = {
    type: 'table',
    columns: [{ label: 'Owner' }, { label: 'Prepaid', width: 90, align: 'right' }],
    rows: await mapInSlices(owners, (owner) => [describeOwner(owner), formatCents(owner.amountCents)]),
    totalRow: ['Total', formatCents(sumBy(owners, ({ amountCents }) => amountCents))],
    isCompact: true,
  };
  return owners.length === 0 ? [] : [{ type: 'heading', text: 'Paid ahead' }, table];
}

/** Unlike the aging screen, this is as of `date`, so that its totals are those of the balance sheet. */
export async function buildAgingBlocks(scope: ReportScope, date: CalendarDate): Promise<Block[]> {
  return [
    {
      type: 'title',
      text: 'Aging',
      subtitle: `What owners owed on ${formatDate(date, 'long')}, by days past due`,
    },
    await buildReceivableTable(scope, date),
    ...(await buildPrepaidBlocks(scope, date)),
  ];
}
