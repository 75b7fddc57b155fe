import { buildHttpRequest, endpoints, type PathParameters, type RequestPhoto } from '@hoa/contract';
import { sql } from 'kysely';

export type PhotoKey = PathParameters<typeof endpoints.downloadRequestPhoto>;

/** The photos of the enclosing query's `requests` row, oldest first. */
export const photoIds = sql<string[]>`array(
  select id from request_photos where request_id = requests.id order by sequence_number
)`;

export function buildPhoto(key: PhotoKey): RequestPhoto {
  return {
    id: key.photoId,
    url: buildHttpRequest(endpoints.downloadRequestPhoto, key).path,
    thumbnailUrl: buildHttpRequest(endpoints.downloadRequestPhoto, { ...key, size: 'thumbnail' }).path,
  };
}

export function addPhotoUrls<Row extends { id: string; photoIds: string[] }>(
  communityId: string,
  row: Row,
): Row & { photos: RequestPhoto[] } {
  return {
    ...row,
    photos: row.photoIds.map((photoId) => buildPhoto({ communityId, requestId: row.id, photoId })),
  };
}
