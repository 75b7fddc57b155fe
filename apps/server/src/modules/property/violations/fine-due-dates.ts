// A fine is due on the deadline of its letter, which a late delivery extends.

import type { CalendarDate } from '@hoa/contract';
import { sql } from 'kysely';
import type { Actor, Context } from '../../../context';
import type { Database } from '../../../db/connection';
import { runForCommunities } from '../../../jobs/run-for-communities';
import { setChargeDueDate } from '../../money/ledger';
import { lockOwnerships } from '../../people/communities';
import { extendedDeadline } from '../../platform/letters';

/** A condition on a `ledger_entries` row that is joined with its letter. */
const isDueDateOutdated = sql<boolean>`
  violation_id is not null and voided_at is null and outstanding_cents > 0 and due_date <> ${extendedDeadline}
`;

function listOutdatedFines(
  database: Database,
  communityId: string,
): Promise<{ chargeId: string; ownershipId: string; dueDate: CalendarDate }[]> {
  return database
    .selectFrom('ledgerEntries')
    .innerJoin('letters', 'letters.id', 'ledgerEntries.id')
    .select(['letters.id as chargeId', 'letters.ownershipId', extendedDeadline.$notNull().as('dueDate')])
    .where('ledgerEntries.communityId', '=', communityId)
    .where(isDueDateOutdated)
    .execute();
}

/** Call it after a change of delivery has committed, because the lock order puts ownerships before letters. */
export async function updateFineDueDates(database: Database, actor: Actor): Promise<void> {
  const ownershipIds = (await listOutdatedFines(database, actor.communityId)).map((fine) => fine.ownershipId);
  if (ownershipIds.length === 0) {
    return;
  }
  await database.transaction().execute(async (transaction) => {
    await lockOwnerships(transaction, ownershipIds);
    const fines = await listOutdatedFines(transaction, actor.communityId);
    for (const fine of fines.filter(({ ownershipId }) => ownershipIds.includes(ownershipId))) {
      await setChargeDueDate(transaction, actor, fine);
    }
  });
}

/** Covers a delivery by a link or a released e-mail, and a crash between a mailing and `updateFineDueDates`. */
export async function runFineDueDateJob(context: Context): Promise<void> {
  const communities = await context.database
    .selectFrom('ledgerEntries')
    .innerJoin('letters', 'letters.id', 'ledgerEntries.id')
    .innerJoin('communities', 'communities.id', 'ledgerEntries.communityId')
    .select(['communities.id', 'timeZone'])
    .distinct()
    .where(isDueDateOutdated)
    .where('archivedAt', 'is', null)
    .execute();
  await runForCommunities(context, communities, (actor) => updateFineDueDates(context.database, actor));
}
