import { getNextScheduledDues, type OwnBalance } from '@hoa/contract';
import { sql } from 'kysely';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { isAnyOf } from '../../db/expressions';
import { getAutopayForecast, selectIsAutopayEnrolled } from '../autopay';
import { selectBalanceCents, selectBilledPeriods } from '../ledger';
import { selectProcessingPaymentCents } from '../payments';

const earliestDueDate = sql<string | null>`(
  select min(due_date) from ledger_entries where ownership_id = ownerships.id and outstanding_cents > 0
)`;

/** Returns the balance of each unit that `member` lives in or owns. */
export async function listOwnBalances(database: Database, member: Member): Promise<OwnBalance[]> {
  const rows = await database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .innerJoin('communities', 'communities.id', 'units.communityId')
    .select(['unitId', 'label as unitLabel', 'duesCents', 'nextDueDate', 'dueDay', 'billingPeriodMonths'])
    .select('ownerships.id as ownershipId')
    .select(selectBalanceCents(sql.ref('ownerships.id')).as('balanceCents'))
    .select(selectProcessingPaymentCents('ownerships.id').as('processingPaymentCents'))
    .select(selectIsAutopayEnrolled('ownerships.id').as('isAutopayEnrolled'))
    .select([earliestDueDate.as('earliestDueDate'), selectBilledPeriods().as('billedPeriods')])
    .where(isAnyOf('ownerships.id', member.ownershipIds))
    .orderBy('label')
    .execute();
  return Promise.all(
    rows.map(async (row) => ({
      ...row,
      ...(await getAutopayForecast(database, row, member.today)),
      nextDues: row.duesCents > 0 ? getNextScheduledDues(row, row.duesCents, row.billedPeriods) : null,
    })),
  );
}
