import {
  endpoints,
  type CalendarDate,
  type EndpointRequest,
  type SpecialAssessment,
  type SpecialAssessmentDetail,
} from '@hoa/contract';
import { sql } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { lockCommunity } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { assessmentCharges, getSpecialAssessment } from './queries';

interface ReserveAssessmentTotals extends Pick<SpecialAssessment, 'id' | 'memo'> {
  /** What the journal has as its income in the range. */
  incomeCents: number;
  /** `incomeCents` by category, since the board can move a charge to another one. */
  incomeLines: { glAccountId: string; amountCents: number }[];
  /** The part of the range's transfers to reserves that was its money. */
  movedCents: number;
  /** All its income through the range's end, less all that was moved by then. It is never negative. */
  remainingCents: number;
}

/** The payments that have paid charges of the joined `special_assessments` row. */
const paymentAllocations = sql`
  ${assessmentCharges}
  join allocations on allocations.charge_id = charges.id
  join ledger_entries as payments on payments.id = source_entry_id and payments.kind = 'payment'
`;

/** Its money reaches reserves by a transfer that names it, or when its payments are deposited there. */
const reserveMoves = sql`(
  select journal_lines.posted_on, journal_lines.amount_cents
  from bank_transfers
  join journal_entries on record_id = bank_transfers.id
  join journal_lines on journal_entry_id = journal_entries.id
  where special_assessment_id = special_assessments.id and fund = 'reserve' and bank_account_id is not null
  union all
  select deposited_on, allocations.amount_cents
  from ${paymentAllocations}
  join deposit_items on payment_id = payments.id
  join deposits on deposits.id = deposit_id
  join bank_accounts on bank_accounts.id = deposits.bank_account_id and fund = 'reserve'
) as moves`;

/** Includes void charges, whose reversal can be in a later month. */
const incomeLines = sql`(
  select journal_lines.posted_on, journal_lines.gl_account_id, -journal_lines.amount_cents as amount_cents
  from assessment_installments
  join ledger_entries using (bulk_charge_id)
  join journal_entries on record_id = ledger_entries.id
  join journal_lines on journal_entry_id = journal_entries.id
  join gl_accounts on gl_accounts.id = journal_lines.gl_account_id and gl_accounts.type = 'income'
  where special_assessment_id = special_assessments.id
) as income_lines`;

/** Returns undefined until accounting is set up. */
export function findReserveProgress(
  database: Database,
  specialAssessmentId: string,
): Promise<SpecialAssessmentDetail['reserves'] | undefined> {
  return database
    .selectFrom('specialAssessments')
    .innerJoin('accountingSetups', 'accountingSetups.communityId', 'specialAssessments.communityId')
    .select([
      sql<number>`(select coalesce(sum(allocations.amount_cents), 0) from ${paymentAllocations})`.as(
        'collectedCents',
      ),
      sql<number>`(select coalesce(sum(amount_cents), 0)::bigint from ${reserveMoves})`.as('movedCents'),
    ])
    .where('specialAssessments.id', '=', specialAssessmentId)
    .executeTakeFirst();
}

/** Returns each assessment for reserves that has income or transfers in the range, or money still to be moved. */
export async function listReserveAssessmentTotals(
  database: Database,
  communityId: string,
  { startDate, endDate }: { startDate: CalendarDate; endDate: CalendarDate },
): Promise<ReserveAssessmentTotals[]> {
  const sums = sql`
    coalesce(sum(amount_cents) filter (where posted_on >= ${startDate}), 0)::bigint as range_cents,
    coalesce(sum(amount_cents), 0)::bigint as cumulative_cents
  `;
  const { rows } = await sql<ReserveAssessmentTotals>`
    select id, memo, income.range_cents as income_cents, income.lines as income_lines, moved.range_cents as moved_cents,
      greatest(income.cumulative_cents - moved.cumulative_cents, 0) as remaining_cents
    from special_assessments
    cross join lateral (select ${sums} from ${reserveMoves} where posted_on <= ${endDate}) as moved
    cross join lateral (
      select coalesce(sum(range_cents), 0)::bigint as range_cents,
        coalesce(sum(cumulative_cents), 0)::bigint as cumulative_cents,
        coalesce(
          json_agg(json_build_object('glAccountId', gl_account_id, 'amountCents', range_cents))
            filter (where range_cents <> 0),
          '[]'
        ) as lines
      from (
        select gl_account_id, ${sums} from ${incomeLines} where posted_on <= ${endDate} group by gl_account_id
      ) as categories
    ) as income
    where community_id = ${communityId} and is_for_reserves
    order by sequence_number
  `.execute(database);
  return rows.filter((row) => row.incomeLines.length > 0 || row.movedCents !== 0 || row.remainingCents > 0);
}

export function updateSpecialAssessment(
  database: Database,
  member: Member,
  id: string,
  { isForReserves }: EndpointRequest<typeof endpoints.updateSpecialAssessment>,
): Promise<SpecialAssessment> {
  return database.transaction().execute(async (transaction) => {
    await lockCommunity(transaction, member.communityId);
    const assessment = await getSpecialAssessment(transaction, member.communityId, id);
    if (assessment.isForReserves !== isForReserves) {
      await transaction
        .updateTable('specialAssessments')
        .set({ isForReserves })
        .where('id', '=', id)
        .execute();
      const summary = `Marked ${assessment.memo} as ${isForReserves ? 'for' : 'not for'} reserves`;
      await recordAuditEvent(transaction, member, 'money', summary, { type: 'special_assessment', id });
    }
    return { ...assessment, isForReserves };
  });
}
