import {
  createTextField,
  LIMITS,
  type AnnouncementDelivery,
  type Page,
  type PageRequest,
  type UnreachedUnit,
} from '@hoa/contract';
import type { Database } from '../../db/connection';
import { createPage, decodeCursor } from '../../db/pagination';
import { selectOwnerNames } from '../communities';

const PREVIEW_UNIT_COUNT = 3;

export async function listUnreachedUnits(
  database: Database,
  announcementId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<UnreachedUnit>> {
  const lastLabel = decodeCursor(createTextField(LIMITS.titleLength), cursor) ?? '';
  const rows = await database
    .selectFrom('unreachedOwnerships')
    .innerJoin('ownerships', 'ownerships.id', 'unreachedOwnerships.ownershipId')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .select(['units.id', 'label', 'reason', selectOwnerNames('ownerships.id').as('ownerNames')])
    .where('announcementId', '=', announcementId)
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
  const counts = await database
    .selectFrom('announcementDeliveries')
    .select(['emailCount', 'deviceCount', 'unreachedUnitCount'])
    .where('announcementId', '=', announcementId)
    .executeTakeFirst();
  if (counts === undefined) {
    return null;
  }
  const { items } = await listUnreachedUnits(database, announcementId, { limit: PREVIEW_UNIT_COUNT });
  return { ...counts, unreachedUnits: items };
}
