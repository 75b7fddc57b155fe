import { countDaysBetween, getCalendarDate, type BoardDashboard } from '@hoa/contract';
import { sql } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { acceptsOnlinePayments } from '../../people/communities';
import { hasBylaws } from '../documents';

/** A board may never want online payments, so the checklist also ends by itself. */
const SETUP_PERIOD_DAYS = 30;

export async function getSetupState(
  context: Context,
  { communityId, membershipId, timeZone, today }: Member,
): Promise<Pick<BoardDashboard, 'inviteCode' | 'setup'>> {
  const { inviteCode, createdAt, isDismissed, ...progress } = await context.database
    .selectFrom('communities')
    .select([
      'inviteCode',
      'createdAt',
      sql<boolean>`state_code is not null`.as('hasState'),
      sql<boolean>`mailing_address <> ''`.as('hasMailingAddress'),
      sql<boolean>`exists (select from setup_dismissals where community_id = communities.id)`.as(
        'isDismissed',
      ),
      sql<boolean>`exists (select from units where community_id = communities.id)`.as('hasUnits'),
      sql<boolean>`exists (
        select from memberships where community_id = communities.id and status = 'active' and id <> ${membershipId}
      )`.as('hasOtherMembers'),
    ])
    .where('id', '=', communityId)
    .executeTakeFirstOrThrow();
  if (isDismissed || countDaysBetween(getCalendarDate(createdAt, timeZone), today) > SETUP_PERIOD_DAYS) {
    return { inviteCode, setup: null };
  }
  const setup = {
    ...progress,
    acceptsOnlinePayments: await acceptsOnlinePayments(context, communityId),
    hasBylaws: await hasBylaws(context.database, communityId),
  };
  return { inviteCode, setup };
}

export async function dismissSetup(database: Database, communityId: string): Promise<void> {
  await database
    .insertInto('setupDismissals')
    .values({ communityId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
