import {
  calendarDateField,
  canViewBoardRecords,
  type LedgerEntryDetail,
  type LedgerItem,
  type Page,
  type PageRequest,
} from '@hoa/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import * as v from 'valibot';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { createPage, decodeCursor, sequenceNumberKey } from '../../../db/pagination';
import { NotFoundError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';
import { getOwnership } from '../../people/communities';
import { findEntryAccounting } from '../ledger-journal';
import { selectBalanceCents } from './balances';
import { isMovablePayment, LEDGER_ENTRY_COLUMNS, listRelatedEntries, toLedgerEntry } from './entries';

const positionSchema = v.object({ postedOn: calendarDateField, sequenceNumber: sequenceNumberKey });
type LedgerPosition = v.InferOutput<typeof positionSchema>;

const END_OF_LEDGER: LedgerPosition = { postedOn: 'infinity', sequenceNumber: 0 };

/** The balance just before `position`. It is derived from the current balance, so older entries are not read. */
function selectBalanceBefore(ownershipId: string, position: LedgerPosition): RawBuilder<number> {
  return sql`${selectBalanceCents(sql.val(ownershipId))} - (
    select coalesce(sum(balance_change_cents), 0) from ledger_entries
    where ownership_id = ${ownershipId}
      and (posted_on, sequence_number) >= (${position.postedOn}, ${position.sequenceNumber})
  )`;
}

/** Returns entries newest first, each with the balance after it. */
export async function listLedgerItems(
  database: Database,
  ownershipId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<LedgerItem>> {
  const position = decodeCursor(positionSchema, cursor) ?? END_OF_LEDGER;
  const rows = await database
    .selectFrom('ledgerEntries')
    .select([...LEDGER_ENTRY_COLUMNS, 'sequenceNumber', 'balanceChangeCents'])
    .select(selectBalanceBefore(ownershipId, position).as('pageBalanceCents'))
    .where('ownershipId', '=', ownershipId)
    .where(sql<SqlBool>`(posted_on, sequence_number) < (${position.postedOn}, ${position.sequenceNumber})`)
    .orderBy('postedOn', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();

  let newerChangesCents = 0;
  const items = rows.map((row) => {
    const runningBalanceCents = row.pageBalanceCents - newerChangesCents;
    newerChangesCents += row.balanceChangeCents;
    return { ...toLedgerEntry(row), runningBalanceCents };
  });
  return createPage(items, limit, ({ postedOn, sequenceNumber }) => ({ postedOn, sequenceNumber }));
}

async function listAllocatedEntries(
  database: Database,
  entryId: string,
): Promise<LedgerEntryDetail['allocations']> {
  const totals = database
    .selectFrom('allocations')
    .select(
      sql<string>`case when charge_id = ${entryId} then source_entry_id else charge_id end`.as('entryId'),
    )
    .select(({ fn }) => fn.sum<number>('amountCents').as('allocatedCents'))
    .where((builder) => builder.or({ sourceEntryId: entryId, chargeId: entryId }))
    .groupBy('entryId');
  const rows = await database
    .selectFrom('ledgerEntries')
    .innerJoin(totals.as('totals'), 'totals.entryId', 'ledgerEntries.id')
    .select([...LEDGER_ENTRY_COLUMNS, 'allocatedCents'])
    .orderBy('postedOn')
    .orderBy('sequenceNumber')
    .execute();
  return rows.map((row) => ({ entry: toLedgerEntry(row), amountCents: row.allocatedCents }));
}

/** A late fee that was removed automatically has no `voidedBy`, which would otherwise read as a deleted account. */
export function selectVoidedByName(): RawBuilder<string> {
  return sql`case
    when is_voided_automatically and voided_by is null then 'HOA Board' else ${selectAuthorName('voidedBy')}
  end`;
}

/** A reinstated payment's reference is that of the original, followed by a colon and a suffix. */
const pendingRefundCents = sql<number>`coalesce((
  select refund_requests.amount_cents from refund_requests
  where refund_requests.payment_ref = split_part(ledger_entries.payment_ref, ':', 1) and recorded_at is null
), 0)`;

export async function getLedgerEntryDetail(
  database: Database,
  member: Member,
  entryId: string,
): Promise<LedgerEntryDetail> {
  const row = await database
    .selectFrom('ledgerEntries')
    .select([...LEDGER_ENTRY_COLUMNS, 'sequenceNumber', 'balanceChangeCents'])
    .select([
      'isAutomatic',
      'createdAt',
      'voidedAt',
      'voidReason',
      'revision',
      isMovablePayment.as('isMovable'),
      pendingRefundCents.as('pendingRefundCents'),
    ])
    .select([selectAuthorName('createdBy').as('createdByName'), selectVoidedByName().as('voidedByName')])
    .where('communityId', '=', member.communityId)
    .where('id', '=', entryId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  const { unitLabel } = await getOwnership(database, member, row);
  const [{ previousBalanceCents }, allocations, relatedEntries, accounting] = await Promise.all([
    database
      .selectNoFrom(selectBalanceBefore(row.ownershipId, row).as('previousBalanceCents'))
      .executeTakeFirstOrThrow(),
    listAllocatedEntries(database, entryId),
    listRelatedEntries(database, entryId),
    canViewBoardRecords(member) ? findEntryAccounting(database, member.communityId, row) : undefined,
  ]);
  return {
    ...toLedgerEntry(row),
    unitLabel,
    runningBalanceCents: previousBalanceCents + row.balanceChangeCents,
    authorName: row.isAutomatic ? null : row.createdByName,
    voiding:
      row.voidedAt === null
        ? null
        : { voidedAt: row.voidedAt, authorName: row.voidedByName, reason: row.voidReason },
    allocations,
    relatedEntries,
    accounting,
  };
}
