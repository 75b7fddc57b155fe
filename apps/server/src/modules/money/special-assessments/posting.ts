import { randomUUID } from 'node:crypto';
import {
  addCalendarDays,
  formatCents,
  formatCount,
  formatInstallmentTitle,
  INSTALLMENT_LEAD_DAYS,
} from '@hoa/contract';
import { keyBy, pick, sumBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Actor, Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { selectCommunityDate } from '../../../db/expressions';
import type { JobQueue } from '../../../jobs/job-queue';
import { runForCommunities } from '../../../jobs/run-for-communities';
import {
  listOpenOwnerships,
  listOwnershipsClosedSince,
  lockCommunity,
  lockOwnerships,
  type Ownership,
} from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { postBulkCharge } from '../dues';
import { notifyOfCharges, type NewCharge } from '../ledger';
import { isScheduledInstallment, selectUnitInstallments, type UnitInstallment } from './queries';

type InstallmentCharge = NewCharge & { id: string; memo: string };
type DueInstallment = Omit<UnitInstallment, 'unitId' | 'amountCents' | 'bulkChargeId' | 'note'>;

function buildCharge(installment: UnitInstallment, ownershipId: string): InstallmentCharge {
  return {
    ...pick(installment, ['unitId', 'amountCents', 'dueDate', 'bulkChargeId']),
    id: randomUUID(),
    type: 'special_assessment',
    memo: formatInstallmentTitle(installment),
    ownershipId,
  };
}

/** Returns the scheduled installments whose posting date has come, of one assessment or of all. */
export function listDueInstallments(
  database: Database,
  { communityId, today }: Actor,
  specialAssessmentId?: string,
): Promise<DueInstallment[]> {
  return database
    .selectFrom('assessmentInstallments')
    .innerJoin('specialAssessments', 'specialAssessments.id', 'specialAssessmentId')
    .select(['specialAssessmentId', 'number', 'dueDate', 'memo', 'installmentCount'])
    .where((builder) =>
      builder.and({ 'assessmentInstallments.communityId': communityId, specialAssessmentId }),
    )
    .where(isScheduledInstallment)
    .where('dueDate', '<=', addCalendarDays(today, INSTALLMENT_LEAD_DAYS))
    .orderBy('dueDate')
    .orderBy('sequenceNumber')
    .execute();
}

/**
 * Posts `installment` as one bulk charge to those of `ownerships` whose unit has a part, and returns the charges.
 * The caller holds the locks of the community and of `ownerships`, and tells the owners.
 */
export async function postInstallment(
  transaction: Transaction,
  actor: Actor,
  installment: DueInstallment,
  ownerships: Ownership[],
): Promise<InstallmentCharge[]> {
  const { specialAssessmentId, number, dueDate } = installment;
  const unitInstallments = await selectUnitInstallments(transaction)
    .where((builder) => builder.and({ 'specialAssessments.id': specialAssessmentId, number }))
    .execute();
  const installmentsByUnit = keyBy(unitInstallments, ({ unitId }) => unitId);
  const charges = ownerships.flatMap(({ unitId, ownershipId }) => {
    const unitInstallment = installmentsByUnit[unitId];
    return unitInstallment ? buildCharge(unitInstallment, ownershipId) : [];
  });

  const id = randomUUID();
  const memo = formatInstallmentTitle(installment);
  await postBulkCharge(transaction, actor, {
    id,
    kind: 'charge',
    date: dueDate,
    memo,
    notifiesOwners: true,
    charges,
  });
  await transaction
    .updateTable('assessmentInstallments')
    .set({ status: 'posted', bulkChargeId: charges.length > 0 ? id : null })
    .where((builder) => builder.and({ specialAssessmentId, number }))
    .execute();
  const total = formatCents(sumBy(charges, (charge) => charge.amountCents));
  await recordAuditEvent(
    transaction,
    actor,
    'money',
    `Posted ${memo} to ${formatCount(charges.length, 'unit')}: ${total}`,
    { type: 'special_assessment', id: specialAssessmentId },
  );
  return charges;
}

/** As with dues, what fell due by a closing date is the seller's, even if the job posts it after the sale. */
async function postDueInstallments(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
): Promise<void> {
  await lockCommunity(transaction, actor.communityId);
  const installments = await listDueInstallments(transaction, actor);
  const openOwnerships = await listOpenOwnerships(transaction, actor.communityId);
  const sellers = await listOwnershipsClosedSince(
    transaction,
    actor.communityId,
    installments[0]?.dueDate ?? actor.today,
  );
  const ownershipIds = [...openOwnerships, ...sellers].map((ownership) => ownership.ownershipId);
  await lockOwnerships(transaction, ownershipIds);

  for (const installment of installments) {
    const ownerships = openOwnerships.map((ownership) => ({
      ...ownership,
      ...sellers.find(
        ({ unitId, closedOn }) => unitId === ownership.unitId && closedOn >= installment.dueDate,
      ),
    }));
    const charges = await postInstallment(transaction, actor, installment, ownerships);
    const chargeIds = charges.map((charge) => charge.id);
    await notifyOfCharges(transaction, jobQueue, actor, chargeIds);
  }
}

export async function runInstallmentJob(context: Context): Promise<void> {
  const { database, jobQueue, clock } = context;
  const communities = await database
    .selectFrom('assessmentInstallments')
    .innerJoin('communities', 'communities.id', 'communityId')
    .select(['communities.id', 'timeZone'])
    .distinct()
    .where(isScheduledInstallment)
    .where('archivedAt', 'is', null)
    .where(
      sql<SqlBool>`due_date <= ${selectCommunityDate(clock.getNow())} + ${sql.lit(INSTALLMENT_LEAD_DAYS)}`,
    )
    .execute();
  await runForCommunities(context, communities, (actor) =>
    database.transaction().execute((transaction) => postDueInstallments(transaction, jobQueue, actor)),
  );
}

/** Returns the charges for the installments that were posted while the unit of `ownership` was archived. */
export async function planMissedInstallments(
  database: Database,
  { unitId, ownershipId }: Ownership,
): Promise<InstallmentCharge[]> {
  const hasNoCharge = sql<SqlBool>`not exists (
    select from ledger_entries where ledger_entries.bulk_charge_id = bulk_charges.id and ledger_entries.unit_id = ${unitId}
  )`;
  const installments = await selectUnitInstallments(database)
    .innerJoin('bulkCharges', 'bulkCharges.id', 'bulkChargeId')
    .where('unitId', '=', unitId)
    .where('voidedAt', 'is', null)
    .where(hasNoCharge)
    .execute();
  return installments.map((installment) => buildCharge(installment, ownershipId));
}
