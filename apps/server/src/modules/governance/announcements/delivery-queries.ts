import type {
  AnnouncementDelivery,
  NotificationChannel,
  Page,
  PageRequest,
  UnreachedUnit,
} from '@hoa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../db/connection';
import { listPage, textKey } from '../../../db/pagination';
import { selectOwnerNames } from '../../people/communities';
import { selectDestinationCount, selectFailedOwnerships } from '../../platform/notifications';

const PREVIEW_UNIT_COUNT = 3;

const QUEUED_COUNT_COLUMNS = { email: 'emailCount', push: 'deviceCount' };

/**
 * The destinations on `channel` that accepted the message of the enclosing query's `announcement_deliveries` row.
 * It subtracts from the queued count, because an announcement can be older than the record of deliveries.
 */
export function selectSentCount(channel: NotificationChannel): RawBuilder<number> {
  const unsentCount = selectDestinationCount('announcementId', channel, ['held', 'sending', 'failed']);
  return sql`${sql.ref(QUEUED_COUNT_COLUMNS[channel])} - ${unsentCount}`;
}

function buildPaperCopyFromClause(announcementId: string): RawBuilder<unknown> {
  return sql`from letters where matter_id = ${announcementId} and kind = 'announcement'`;
}

/** The ownerships that had no destination, and those whose every delivery failed, unless a copy was mailed. */
function selectUnreachedOwnerships(
  database: Database,
  announcementId: string,
): RawBuilder<{ ownershipId: string; reason: UnreachedUnit['reason'] }> {
  return sql`(
    select * from (
      select ownership_id, reason::text from unreached_ownerships where announcement_id = ${announcementId}
      union all
      select ownership_id, 'failed' from ${selectFailedOwnerships(database, announcementId)} as failures
    ) as missed
    where ownership_id not in (select ownership_id ${buildPaperCopyFromClause(announcementId)} and mailed_on is not null)
  )`;
}

export function listUnreachedUnits(
  database: Database,
  announcementId: string,
  pageRequest: PageRequest,
): Promise<Page<UnreachedUnit>> {
  const query = database
    .selectFrom(selectUnreachedOwnerships(database, announcementId).as('unreached'))
    .innerJoin('ownerships', 'ownerships.id', 'unreached.ownershipId')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .select(['units.id', 'label', 'reason', selectOwnerNames('ownerships.id').as('ownerNames')]);
  return listPage(database, query, pageRequest, { direction: 'asc', columns: { label: textKey } });
}

export async function findDelivery(
  database: Database,
  announcementId: string,
): Promise<AnnouncementDelivery | null> {
  const unreachedOwnerships = selectUnreachedOwnerships(database, announcementId);
  const fromPaperCopies = buildPaperCopyFromClause(announcementId);
  const counts = await database
    .selectFrom('announcementDeliveries')
    .select([
      selectSentCount('email').as('emailCount'),
      selectSentCount('push').as('deviceCount'),
      selectDestinationCount('announcementId', 'email', ['sending']).as('sendingEmailCount'),
      selectDestinationCount('announcementId', 'push', ['sending']).as('sendingDeviceCount'),
      selectDestinationCount('announcementId', 'email', ['held']).as('heldEmailCount'),
      selectDestinationCount('announcementId', 'email', ['failed']).as('failedEmailCount'),
      sql<number>`(select count(distinct ownership_id) ${fromPaperCopies} and mailed_on is not null)`.as(
        'mailedCount',
      ),
      sql<number>`(select count(needs_mailing_from) ${fromPaperCopies})`.as('toMailCount'),
      sql<number>`(select count(*) from ${unreachedOwnerships} as unreached)`.as('unreachedUnitCount'),
    ])
    .where('announcementId', '=', announcementId)
    .executeTakeFirst();
  if (counts === undefined) {
    return null;
  }
  const { items } = await listUnreachedUnits(database, announcementId, { limit: PREVIEW_UNIT_COUNT });
  return { ...counts, unreachedUnits: items };
}
