import { endpoints, type StoredPhoto } from '@hoa/contract';
import { sql } from 'kysely';
import { buildPhoto } from '../files';

/** The photos of the enclosing query's `requests` row, oldest first. */
export const photoIds = sql<string[]>`array(
  select id from request_photos where request_id = requests.id order by sequence_number
)`;

export function addPhotoUrls<Row extends { id: string; photoIds: string[] }>(
  communityId: string,
  row: Row,
): Row & { photos: StoredPhoto[] } {
  return {
    ...row,
    photos: row.photoIds.map((photoId) =>
      buildPhoto(endpoints.downloadRequestPhoto, { communityId, requestId: row.id, photoId }),
    ),
  };
}
