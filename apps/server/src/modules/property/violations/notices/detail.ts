import {
  canActAsOwner,
  canManageCommunity,
  endpoints,
  type EndpointRequest,
  type Notice,
  type NoticeSummary,
  type PathParameters,
} from '@hoa/contract';
import type { Context, Member } from '../../../../context';
import type { Database } from '../../../../db/connection';
import { NotFoundError } from '../../../../errors';
import type { FileResponse } from '../../../../http/file-transfer';
import { buildPhoto } from '../../../platform/attachments';
import { openDownload, openPhotoDownload } from '../../../platform/files';
import {
  acknowledgeLetter,
  getLetterContent,
  listLetterMailings,
  listLetterResponses,
  markLetterRead,
} from '../../../platform/letters';
import { listDeliveries } from '../../../platform/notifications';
import { listNoticeTenants } from './copies';
import { addPdfUrl, getAccessibleNotice } from './lists';

export async function getNotice(database: Database, member: Member, noticeId: string): Promise<Notice> {
  const { communityId } = member;
  const notice = await getAccessibleNotice(database, member, noticeId);
  const [content, responses, mailings, deliveries, tenants] = await Promise.all([
    getLetterContent(database, communityId, noticeId),
    listLetterResponses(database, 'letters.id', noticeId),
    listLetterMailings(database, noticeId),
    listDeliveries(database, communityId, [noticeId]),
    canManageCommunity(member) ? listNoticeTenants(database, notice) : [],
  ]);
  const isRecipient = canActAsOwner(member, notice.ownershipId);
  const letter = {
    ...content,
    ...addPdfUrl(notice),
    authorName: content.issuerName,
    recipients: content.recipients.map((recipient) => ({
      ...recipient,
      emailStatus: deliveries.find(({ destination }) => destination === recipient.email)?.status,
    })),
    isRecipient,
    isUnread: (isRecipient || notice.copyId !== null) && notice.isUnread,
    photos: content.photos.map(({ fileId: photoId }) =>
      buildPhoto(endpoints.downloadNoticePhoto, { communityId, noticeId, photoId }),
    ),
    tenants,
  };
  return notice.isTenantCopy
    ? { ...letter, recipients: [], mailingAddress: null, responses: [], mailings: [] }
    : { ...letter, responses, mailings };
}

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
  const { photos } = await getLetterContent(database, member.communityId, notice.id);
  if (!photos.some(({ fileId }) => fileId === photoId)) {
    throw new NotFoundError();
  }
  const file = await database
    .selectFrom('files')
    .select(['path', 'thumbnailPath'])
    .where('id', '=', photoId)
    .executeTakeFirstOrThrow();
  return openPhotoDownload(fileStore, file, size);
}

/** A tenant's reading marks only their copy: it does not deliver the notice to the owners. */
export async function markNoticeRead(database: Database, member: Member, noticeId: string): Promise<void> {
  const { copyId } = await getAccessibleNotice(database, member, noticeId);
  if (copyId === null) {
    return markLetterRead(database, member, noticeId);
  }
  await database
    .updateTable('noticeCopies')
    .set({ readAt: member.now })
    .where('id', '=', copyId)
    .where('readAt', 'is', null)
    .execute();
}

export async function acknowledgeNotice(
  database: Database,
  member: Member,
  noticeId: string,
): Promise<NoticeSummary> {
  await acknowledgeLetter(database, member, noticeId);
  return addPdfUrl(await getAccessibleNotice(database, member, noticeId));
}
