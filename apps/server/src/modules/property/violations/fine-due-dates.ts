// A fine is due on the deadline of its letter, which a late delivery extends. Before the delivery it never falls due.

import { FINE_DUE_DAYS, type CalendarDate } from '@hoa/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Actor, Context } from '../../../context';
import type { Database } from '../../../db/connection';
import { selectCommunityDate } from '../../../db/expressions';
import { runForCommunities } from '../../../jobs/run-for-communities';
import { setChargeDueDate } from '../../money/ledger';
import { lockOwnerships } from '../../people/communities';
import { extendedDeadline } from '../../platform/letters';

/**
 * The due date of the fine in a `letters` row. Until the delivery, it moves by `FINE_DUE_DAYS` on the day before it
 * is reached. Moving it daily would add a correction to the journal every day.
 */
function selectFineDueDate(today: CalendarDate | Expression<CalendarDate>): RawBuilder<CalendarDate> {
  const periodDays = sql.lit(FINE_DUE_DAYS);
  const elapsedPeriodCount = sql`((${today}::date + 1 - letters.issued_on) / ${periodDays})`;
  return sql`case
    when letters.delivered_on is null then letters.deadline_date + ${elapsedPeriodCount} * ${periodDays}
    else ${extendedDeadline}
  end`;
}

/** A condition on a `ledger_entries` row that is joined with its letter. */
function selectIsDueDateOutdated(today: CalendarDate | Expression<CalendarDate>): RawBuilder<boolean> {
  return sql`
    violation_id is not null and voided_at is null and outstanding_cents > 0 and due_date <> ${selectFineDueDate(today)}
  `;
}

function listOutdatedFines(
  database: Database,
  { communityId, today }: Actor,
): Promise<{ chargeId: string; ownershipId: string; dueDate: CalendarDate }[]> {
  return database
    .selectFrom('ledgerEntries')
    .innerJoin('letters', 'letters.id', 'ledgerEntries.id')
    .select(['letters.id as chargeId', 'letters.ownershipId', selectFineDueDate(today).as('dueDate')])
    .where('ledgerEntries.communityId', '=', communityId)
    .where(selectIsDueDateOutdated(today))
    .execute();
}

/** Call it after a change of delivery has committed, because the lock order puts ownerships before letters. */
export async function updateFineDueDates(database: Database, actor: Actor): Promise<void> {
  const ownershipIds = (await listOutdatedFines(database, actor)).map((fine) => fine.ownershipId);
  if (ownershipIds.length === 0) {
    return;
  }
  await database.transaction().execute(async (transaction) => {
    await lockOwnerships(transaction, ownershipIds);
    const fines = await listOutdatedFines(transaction, actor);
    for (const fine of fines.filter(({ ownershipId }) => ownershipIds.includes(ownershipId))) {
      await setChargeDueDate(transaction, actor, fine);
    }
  });
}

/** Covers an undelivered letter, a delivery by a link or a released e-mail, and a crash before `updateFineDueDates`. */
export async function runFineDueDateJob(context: Context): Promise<void> {
  const communities = await context.database
    .selectFrom('ledgerEntries')
    .innerJoin('letters', 'letters.id', 'ledgerEntries.id')
    .innerJoin('communities', 'communities.id', 'ledgerEntries.communityId')
    .select(['communities.id', 'timeZone'])
    .distinct()
    .where(selectIsDueDateOutdated(selectCommunityDate(context.clock.getNow())))
    .where('archivedAt', 'is', null)
    .execute();
  await runForCommunities(context, communities, (actor) => updateFineDueDates(context.database, actor));
}
