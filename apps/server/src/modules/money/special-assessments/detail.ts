import type {
  AssessmentInstallment,
  AssessmentPart,
  Page,
  PageRequest,
  SpecialAssessmentDetail,
} from '@hoa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../db/connection';
import { listPage, textKey } from '../../../db/pagination';
import { selectOwnerNames } from '../../people/communities';
import { isBulkChargeVoid } from '../dues';
import { assessmentCharges, chargeTotals, getSpecialAssessment, type ChargeTotals } from './queries';
import { findReserveProgress } from './reserves';

export function listInstallments(
  database: Database,
  specialAssessmentId: string,
): Promise<(AssessmentInstallment & { bulkChargeId: string | null })[]> {
  const status = sql<AssessmentInstallment['status']>`
    case when bulk_charges.id is not null and ${isBulkChargeVoid} then 'void' else status::text end
  `;
  return database
    .selectFrom('assessmentInstallments')
    .leftJoin('bulkCharges', 'bulkCharges.id', 'bulkChargeId')
    .select(['dueDate', 'amountCents', 'bulkChargeId', status.as('status')])
    .where('specialAssessmentId', '=', specialAssessmentId)
    .orderBy('number')
    .execute();
}

function listParts(
  database: Database,
  specialAssessmentId: string,
  pageRequest: PageRequest,
): Promise<Page<AssessmentPart>> {
  // Unlike a lateral join, a selected subquery runs only for the rows of the page.
  const selectTotal = (name: keyof ChargeTotals): RawBuilder<number> => sql`(
    select ${sql.ref(name)}
    from (select ${chargeTotals} from ${assessmentCharges} where charges.unit_id = units.id) as totals
  )`;
  const query = database
    .selectFrom('specialAssessments')
    .innerJoin('assessmentParts', 'specialAssessmentId', 'specialAssessments.id')
    .innerJoin('units', 'units.id', 'assessmentParts.unitId')
    .innerJoin('ownerships', 'ownerships.unitId', 'units.id')

    .select([
      'units.id',
      'label',
      'assessmentParts.assessmentShare',
      'installmentsCents',
      selectTotal('billedCents').as('billedCents'),
      selectTotal('paidCents').as('paidCents'),
    ])
    .select([
      selectOwnerNames('ownerships.id').as('ownerNames'),
      sql<boolean>`archived_on is not null`.as('isArchived'),
    ])
    .where('specialAssessments.id', '=', specialAssessmentId)
    .where('closedOn', 'is', null);
  return listPage(database, query, pageRequest, { direction: 'asc', columns: { label: textKey } });
}

export async function getSpecialAssessmentDetail(
  database: Database,
  communityId: string,
  id: string,
  pageRequest: PageRequest,
): Promise<SpecialAssessmentDetail> {
  const assessment = await getSpecialAssessment(database, communityId, id);
  const [installments, page, reserves] = await Promise.all([
    listInstallments(database, id),
    listParts(database, id, pageRequest),
    assessment.isForReserves ? findReserveProgress(database, id) : undefined,
  ]);
  return { ...assessment, ...page, installments, reserves: reserves ?? null };
}
