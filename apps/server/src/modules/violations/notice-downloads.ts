import type { EndpointRequest, endpoints, PathParameters } from '@hoa/contract';
import type { Context, Member } from '../../context';
import { NotFoundError } from '../../errors';
import type { FileResponse } from '../../http/file-transfer';
import { openDownload, openPhotoDownload } from '../files';
import { getAccessibleNotice } from './notice-access';

export async function downloadNotice(
  { database, fileStore }: Context,
  member: Member,
  noticeId: string,
): Promise<FileResponse> {
  const notice = await getAccessibleNotice(database, member, noticeId);
  const file = await database
    .selectFrom('files')
    .select(['path', 'contentType', 'sizeBytes'])
    .where('id', '=', notice.fileId)
    .executeTakeFirstOrThrow();
  return openDownload(fileStore, file, `Notice ${notice.number}`);
}

export async function downloadNoticePhoto(
  { database, fileStore }: Context,
  member: Member,
  { noticeId, photoId }: PathParameters<typeof endpoints.downloadNoticePhoto>,
  { size }: EndpointRequest<typeof endpoints.downloadNoticePhoto>,
): Promise<FileResponse> {
  const notice = await getAccessibleNotice(database, member, noticeId);
  const file = await database
    .selectFrom('noticePhotos')
    .innerJoin('files', 'files.id', 'noticePhotos.fileId')
    .select(['path', 'thumbnailPath'])
    .where('noticeId', '=', notice.id)
    .where('fileId', '=', photoId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return openPhotoDownload(fileStore, file, size);
}
