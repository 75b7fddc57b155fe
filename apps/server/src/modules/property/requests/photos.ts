import { endpoints, LIMITS, type PathParameters, type PhotoSize, type StoredPhoto } from '@hoa/contract';
import type { Context, Member } from '../../../context';
import { NotFoundError } from '../../../errors';
import type { FileResponse, UploadedFile } from '../../../http/file-transfer';
import {
  buildPhoto,
  openAttachment,
  selectAttachmentIds,
  uploadAttachment,
} from '../../platform/attachments';
import { isVisibleTo, lockRequest } from './record';

/** The photos of the enclosing query's `requests` row. */
export const photoIds = selectAttachmentIds('requestId', 'requests.id');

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

/** A closed request still takes photos, because one may have been queued before it closed. */
export async function uploadRequestPhoto(
  context: Context,
  member: Member,
  requestId: string,
  { id, file }: { id?: string; file: UploadedFile },
): Promise<StoredPhoto> {
  const photoId = await uploadAttachment(context, member, {
    id,
    file,
    directory: 'requests',
    parent: { column: 'requestId', id: requestId },
    maxCount: LIMITS.requestPhotoCount,
    limitMessage: `A request can have up to ${LIMITS.requestPhotoCount} photos.`,
    lockParent: (transaction) => lockRequest(transaction, member, requestId),
  });
  return buildPhoto(endpoints.downloadRequestPhoto, { communityId: member.communityId, requestId, photoId });
}

export async function downloadRequestPhoto(
  context: Context,
  member: Member,
  { requestId, photoId }: PathParameters<typeof endpoints.downloadRequestPhoto>,
  size: PhotoSize,
): Promise<FileResponse> {
  const { id } = await context.database
    .selectFrom('requests')
    .select('id')
    .where('id', '=', requestId)
    .where(isVisibleTo(member))
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return openAttachment(context, { column: 'requestId', id }, photoId, size);
}
