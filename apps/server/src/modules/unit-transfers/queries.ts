import type { CalendarDate, UnitTransfer } from '@hoa/contract';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../db/connection';
import { selectBalanceCents } from '../ledger';

interface DuesAfterClosing {
  id: string;
  amountCents: number;
  memo: string;
  bulkChargeId: string | null;
  dueDate: CalendarDate;
  periodStart: CalendarDate;
  periodEnd: CalendarDate;
  /** Null unless the dues have a late fee that is not void. */
  feeId: string | null;
  feeCents: number | null;
}

export function listDuesAfterClosing(
  database: Database,
  ownershipId: string,
  closingDate: CalendarDate,
): Promise<DuesAfterClosing[]> {
  return database
    .selectFrom('ledgerEntries as dues')
    .leftJoin('ledgerEntries as fee', (join) =>
      join.onRef('fee.duesChargeId', '=', 'dues.id').on('fee.voidedAt', 'is', null),
    )
    .select([
      'dues.id',
      'dues.amountCents',
      'dues.memo',
      'dues.bulkChargeId',
      'dues.dueDate',
      'dues.periodStart',
      'dues.periodEnd',
    ])
    .select(['fee.id as feeId', 'fee.amountCents as feeCents'])
    .where('dues.ownershipId', '=', ownershipId)
    .where('dues.type', '=', 'dues')
    .where('dues.voidedAt', 'is', null)
    .where('dues.dueDate', '>', closingDate)
    .$narrowType<{ dueDate: NotNull; periodStart: NotNull; periodEnd: NotNull }>()
    .orderBy('dues.dueDate')
    .execute();
}

export function getUnitTransfer(database: Database, transferId: string): Promise<UnitTransfer> {
  return database
    .selectFrom('unitTransfers')
    .select(['id', 'sellerOwnershipId', 'buyerOwnershipId'])
    .select([
      selectBalanceCents(sql.ref('sellerOwnershipId')).as('sellerBalanceCents'),
      selectBalanceCents(sql.ref('buyerOwnershipId')).as('buyerBalanceCents'),
    ])
    .where('id', '=', transferId)
    .executeTakeFirstOrThrow();
}
