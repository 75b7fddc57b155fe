import {
  endpoints,
  formatInstallmentTitle,
  type CalendarDate,
  type EndpointRequest,
  type Page,
  type SpecialAssessment,
  type UpcomingInstallment,
} from '@hoa/contract';
import { pick } from 'es-toolkit';
import { sql, type Selectable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
import { DESCENDING_SEQUENCE, listPage } from '../../../db/pagination';
import type { AssessmentInstallments, DB, SpecialAssessments } from '../../../db/schema';
import { NotFoundError } from '../../../errors';

export type StoredAssessment = Selectable<SpecialAssessments> & SpecialAssessment;

/** What one unit owes in one installment. */
export interface UnitInstallment
  extends
    Pick<Selectable<AssessmentInstallments>, 'specialAssessmentId' | 'number' | 'dueDate' | 'bulkChargeId'>,
    Pick<Selectable<SpecialAssessments>, 'memo' | 'note' | 'installmentCount'> {
  unitId: string;
  amountCents: number;
}

/** A condition on an `assessment_installments` row. It is a literal, so that it can use the partial index. */
export const isScheduledInstallment = sql<SqlBool>`assessment_installments.status = 'scheduled'`;

/** The charges of the joined `special_assessments` row that are not void. */
export const assessmentCharges = sql`(
  select ledger_entries.* from assessment_installments join ledger_entries using (bulk_charge_id)
  where special_assessment_id = special_assessments.id and voided_at is null
) as charges`;

/** Aggregates `assessmentCharges`. */
export const chargeTotals = sql`
  coalesce(sum(charges.amount_cents), 0) as billed_cents,
  coalesce(sum(charges.amount_cents - outstanding_cents), 0) as paid_cents
`;

export type ChargeTotals = Pick<SpecialAssessment, 'billedCents' | 'paidCents'>;

const dueDates = sql<CalendarDate[]>`(
  select json_agg(due_date order by number) from assessment_installments
  where special_assessment_id = special_assessments.id
)`;

const scheduledCents = sql<number>`(
  select coalesce(sum(installments_cents[number]), 0)
  from assessment_installments join assessment_parts using (special_assessment_id) join units on units.id = unit_id
  where special_assessment_id = special_assessments.id and ${isScheduledInstallment} and archived_on is null
)`;

function selectAssessments(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'specialAssessments', StoredAssessment> {
  return database
    .selectFrom('specialAssessments')
    .crossJoinLateral(sql<ChargeTotals>`(select ${chargeTotals} from ${assessmentCharges})`.as('totals'))
    .selectAll()
    .select([dueDates.as('dueDates'), scheduledCents.as('scheduledCents')])
    .where('communityId', '=', communityId);
}

export function getSpecialAssessment(
  database: Database,
  communityId: string,
  id: string,
): Promise<StoredAssessment> {
  return selectAssessments(database, communityId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

export function listSpecialAssessments(
  database: Database,
  { communityId, today }: Actor,
  { filter, ...pageRequest }: EndpointRequest<typeof endpoints.listSpecialAssessments>,
): Promise<Page<SpecialAssessment>> {
  const conditions = {
    all: sql<SqlBool>`true`,
    reserves: sql<SqlBool>`is_for_reserves`,
    upcoming: sql<SqlBool>`id in (
      select special_assessment_id from assessment_installments
      where community_id = ${communityId} and due_date >= ${today} and status <> 'canceled'
    )`,
  };
  const query = selectAssessments(database, communityId).where(conditions[filter]);
  return listPage(database, query, pageRequest, DESCENDING_SEQUENCE);
}

/** Ignores an assessment of which nothing is left. */
export function findDuplicateAssessment(
  database: Database,
  communityId: string,
  assessment: Pick<SpecialAssessment, 'totalCents' | 'dueDates'>,
): Promise<StoredAssessment | undefined> {
  return selectAssessments(database, communityId)
    .where('totalCents', '=', assessment.totalCents)
    .where(sql<SqlBool>`${dueDates} ->> 0 = ${assessment.dueDates[0]}`)
    .where(sql<SqlBool>`billed_cents + ${scheduledCents} > 0`)
    .orderBy('sequenceNumber')
    .limit(1)
    .executeTakeFirst();
}

/** By due date, and without amounts of zero. */
export function selectUnitInstallments(
  database: Database,
): SelectQueryBuilder<
  DB,
  'specialAssessments' | 'assessmentInstallments' | 'assessmentParts',
  UnitInstallment
> {
  const amountCents = sql<number>`installments_cents[number]`;
  return database
    .selectFrom('specialAssessments')
    .innerJoin(
      'assessmentInstallments',
      'assessmentInstallments.specialAssessmentId',
      'specialAssessments.id',
    )
    .innerJoin('assessmentParts', 'assessmentParts.specialAssessmentId', 'specialAssessments.id')
    .select([
      'specialAssessments.id as specialAssessmentId',
      'specialAssessments.memo',
      'note',
      'installmentCount',
    ])
    .select(['number', 'dueDate', 'bulkChargeId', 'unitId', amountCents.as('amountCents')])
    .where(amountCents, '>', 0)
    .orderBy('dueDate')
    .orderBy('specialAssessments.sequenceNumber');
}

export function listScheduledInstallments(database: Database, unitId: string): Promise<UnitInstallment[]> {
  return selectUnitInstallments(database)
    .where('unitId', '=', unitId)
    .where(isScheduledInstallment)
    .execute();
}

/** Returns the installments that are still to be posted to `unitId`, earliest first. */
export async function listUpcomingInstallments(
  database: Database,
  unitId: string,
): Promise<UpcomingInstallment[]> {
  const installments = await listScheduledInstallments(database, unitId);
  return installments.map((installment) => ({
    ...pick(installment, ['dueDate', 'amountCents']),
    title: formatInstallmentTitle(installment),
  }));
}
