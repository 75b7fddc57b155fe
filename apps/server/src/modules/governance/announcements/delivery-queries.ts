import {
  createTextField,
  LIMITS,
  type AnnouncementDelivery,
  type NotificationChannel,
  type Page,
  type PageRequest,
  type UnreachedUnit,
} from '@hoa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../db/connection';
import { createPage, decodeCursor } from '../../../db/pagination';
import { selectOwnerNames } from '../../people/communities';
import { selectDestinationCount, selectFailedOwnerships } from '../../platform/notifications';

const PREVIEW_UNIT_COUNT = 3;

const QUEUED_COUNT_COLUMNS = { email: 'emailCount', push: 'deviceCount' };

/**
 * The destinations on `channel` that accepted the message of the enclosing query's `announcement_deliveries` row.
 * It subtracts from the queued count, because an announcement can be older than the record of deliveries.
 */
export function selectSentCount(channel: NotificationChannel): RawBuilder<number> {
  const unsentCount = selectDestinationCount('announcementId', channel, ['sending', 'failed']);
  return sql`${sql.ref(QUEUED_COUNT_COLUMNS[channel])} - ${unsentCount}`;
}

/** The ownerships that had no destination, and those whose every delivery failed. */
function selectUnreachedOwnerships(
  database: Database,
  announcementId: string,
): RawBuilder<{ ownershipId: string; reason: UnreachedUnit['reason'] }> {
  return sql`(
    select ownership_id, reason::text from unreached_ownerships where announcement_id = ${announcementId}
    union all
    select ownership_id, 'failed' from ${selectFailedOwnerships(database, announcementId)} as failures
  )`;
}

export async function listUnreachedUnits(
  database: Database,
  announcementId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<UnreachedUnit>> {
  const lastLabel = decodeCursor(createTextField(LIMITS.titleLength), cursor) ?? '';
  const rows = await database
    .selectFrom(selectUnreachedOwnerships(database, announcementId).as('unreached'))
    .innerJoin('ownerships', 'ownerships.id', 'unreached.ownershipId')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .select(['units.id', 'label', 'reason', selectOwnerNames('ownerships.id').as('ownerNames')])
    .where('label', '>', lastLabel)
    .orderBy('label')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => row.label);
}

export async function findDelivery(
  database: Database,
  announcementId: string,
): Promise<AnnouncementDelivery | null> {
  const unreachedOwnerships = selectUnreachedOwnerships(database, announcementId);
  const counts = await database
    .selectFrom('announcementDeliveries')
    .select([
      selectSentCount('email').as('emailCount'),
      selectSentCount('push').as('deviceCount'),
      selectDestinationCount('announcementId', 'email', ['sending']).as('sendingEmailCount'),
      selectDestinationCount('announcementId', 'push', ['sending']).as('sendingDeviceCount'),
      selectDestinationCount('announcementId', 'email', ['failed']).as('failedEmailCount'),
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
