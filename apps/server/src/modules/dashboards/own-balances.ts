import { setDayOfMonth, type OwnBalance } from '@hoa/contract';
import { sql } from 'kysely';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { isAnyOf } from '../../db/expressions';
import { selectIsAutopayEnrolled } from '../autopay';
import { selectBalanceCents } from '../ledger';
import { selectProcessingPaymentCents } from '../payments';

const earliestDueDate = sql<string | null>`(
  select min(due_date) from ledger_entries where ownership_id = ownerships.id and outstanding_cents > 0
)`;

/** The end of the last billed period, which is past `next_due_date` when dues were posted early by hand. */
const billedUntil = sql<string | null>`(select max(period_end) from ledger_entries where unit_id = units.id)`;

/** Returns the balance of each unit that `member` lives in or owns. */
export async function listOwnBalances(database: Database, member: Member): Promise<OwnBalance[]> {
  const rows = await database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .innerJoin('communities', 'communities.id', 'units.communityId')
    .select(['unitId', 'label as unitLabel', 'duesCents', 'nextDueDate', 'dueDay'])
    .select(selectBalanceCents(sql.ref('ownerships.id')).as('balanceCents'))
    .select(selectProcessingPaymentCents('ownerships.id').as('processingPaymentCents'))
    .select(selectIsAutopayEnrolled('ownerships.id').as('isAutopayEnrolled'))
    .select([earliestDueDate.as('earliestDueDate'), billedUntil.as('billedUntil')])
    .where(isAnyOf('ownerships.id', member.ownershipIds))
    .orderBy('label')
    .execute();
  return rows.map((row) => {
    const dueDate =
      row.billedUntil !== null && row.billedUntil > row.nextDueDate
        ? setDayOfMonth(row.billedUntil, row.dueDay)
        : row.nextDueDate;
    return { ...row, nextDues: row.duesCents > 0 ? { dueDate, amountCents: row.duesCents } : null };
  });
}
