import {
  formatDuesTitle,
  type BillingPeriod,
  type BulkCharge,
  type BulkChargeKind,
  type CalendarDate,
  type LedgerEntry,
  type Page,
  type PageRequest,
} from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import { sql, type NotNull, type Selectable, type SelectQueryBuilder } from 'kysely';
import { mapInSlices } from '../../../concurrency/slices';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { createPage, decodeCursor, sequenceNumberKey } from '../../../db/pagination';
import type { BulkCharges, DB } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import { postCharges, postCredits, setBulkChargeId, type NewCharge, type NewCredit } from '../ledger';

interface NewBulkCharge {
  id?: string;
  kind: BulkChargeKind;
  date: CalendarDate;
  memo?: string;
  period?: BillingPeriod;
  /** Whether the caller tells the owners. If so, they are also told when it is voided. */
  notifiesOwners: boolean;
  charges: NewCharge[];
  credits?: NewCredit[];
  /** Charges that are already posted and become part of it. */
  postedCharges?: Pick<LedgerEntry, 'id' | 'unitId' | 'amountCents'>[];
}

type BulkChargeRow = Selectable<BulkCharges> & Pick<BulkCharge, 'isVoid' | 'specialAssessmentId'>;

export type StoredBulkCharge = BulkChargeRow & { title: string; period: BillingPeriod | null };

const specialAssessmentId = sql<string | null>`(
  select special_assessment_id from assessment_installments where bulk_charge_id = bulk_charges.id
)`;

/** A condition on a `bulk_charges` row. */
export const isBulkChargeVoid = sql<boolean>`(bulk_charges.voided_at is not null or not exists (
  select from ledger_entries where bulk_charge_id = bulk_charges.id and ledger_entries.voided_at is null
))`;

/** Posts `charges` and `credits`, if there are any, as one bulk charge. The caller holds their ownerships' locks. */
export async function postBulkCharge(
  transaction: Transaction,
  actor: Actor,
  { charges, credits = [], postedCharges = [], period, ...fields }: NewBulkCharge,
): Promise<void> {
  const allCharges = [...charges, ...postedCharges];
  const unitCount = new Set([...allCharges, ...credits].map((entry) => entry.unitId)).size;
  if (unitCount === 0) {
    return;
  }
  const totalCents =
    sumBy(allCharges, (charge) => charge.amountCents) - sumBy(credits, (credit) => credit.amountCents);
  const { id: bulkChargeId } = await transaction
    .insertInto('bulkCharges')
    .values({
      ...fields,
      ...period,
      unitCount,
      totalCents,
      communityId: actor.communityId,
      createdAt: actor.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await setBulkChargeId(
    transaction,
    postedCharges.map((charge) => charge.id),
    bulkChargeId,
  );
  await postCharges(
    transaction,
    actor,
    await mapInSlices(charges, (charge) => ({ ...charge, bulkChargeId })),
  );
  await postCredits(
    transaction,
    actor,
    credits.map((credit) => ({ ...credit, bulkChargeId })),
  );
}

/** Newest first. */
function selectBulkCharges(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'bulkCharges', BulkChargeRow> {
  return database
    .selectFrom('bulkCharges')
    .selectAll()
    .select([isBulkChargeVoid.as('isVoid'), specialAssessmentId.as('specialAssessmentId')])
    .where('communityId', '=', communityId)
    .orderBy('sequenceNumber', 'desc');
}

function toBulkCharge(row: BulkChargeRow): StoredBulkCharge {
  const { kind, memo, periodStart, periodEnd } = row;
  if (periodStart === null || periodEnd === null) {
    return { ...row, title: kind === 'charge' ? memo : 'Opening balances', period: null };
  }
  const period = { periodStart, periodEnd };
  return { ...row, title: formatDuesTitle(period), period };
}

export async function listBulkCharges(
  database: Database,
  communityId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<BulkCharge>> {
  const rows = await selectBulkCharges(database, communityId)
    .where('sequenceNumber', '<', decodeCursor(sequenceNumberKey, cursor) ?? Number.MAX_SAFE_INTEGER)
    .limit(limit + 1)
    .execute();
  return createPage(rows.map(toBulkCharge), limit, (row) => row.sequenceNumber);
}

export async function getBulkCharge(
  database: Database,
  communityId: string,
  bulkChargeId: string,
): Promise<StoredBulkCharge> {
  const row = await selectBulkCharges(database, communityId)
    .where('id', '=', bulkChargeId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return toBulkCharge(row);
}

export async function findDuplicateCharge(
  database: Database,
  communityId: string,
  fields: Pick<BulkCharge, 'date' | 'totalCents'>,
): Promise<BulkCharge | null> {
  const row = await selectBulkCharges(database, communityId)
    .where((builder) => builder.and({ ...fields, kind: 'charge' }))
    .where(isBulkChargeVoid, '=', false)
    .limit(1)
    .executeTakeFirst();
  return row === undefined ? null : toBulkCharge(row);
}

/** Returns the runs that are not void and fell due on or after `startDate`, earliest first. */
export async function listDuesRunsSince(
  database: Database,
  communityId: string,
  startDate: CalendarDate,
): Promise<{ bulkChargeId: string; dueDate: CalendarDate; period: BillingPeriod }[]> {
  const rows = await database
    .selectFrom('bulkCharges')
    .select(['id', 'date', 'periodStart', 'periodEnd'])
    .where((builder) => builder.and({ communityId, kind: 'dues' }))
    .where('date', '>=', startDate)
    .where('voidedAt', 'is', null)
    .$narrowType<{ periodStart: NotNull; periodEnd: NotNull }>()
    .orderBy('date')
    .orderBy('sequenceNumber')
    .execute();
  return rows.map(({ id, date, ...period }) => ({ bulkChargeId: id, dueDate: date, period }));
}

export async function markBulkChargeVoid(
  transaction: Transaction,
  actor: Actor,
  bulkChargeId: string,
  reason: string,
): Promise<void> {
  await transaction
    .updateTable('bulkCharges')
    .set({ voidedAt: actor.now, voidReason: reason })
    .where('id', '=', bulkChargeId)
    .execute();
}
