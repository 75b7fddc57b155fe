import { canActAsOwner, canManageCommunity, endpoints, type Notice, type NoticeContent } from '@hoa/contract';
import { sql } from 'kysely';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { selectAuthorName } from '../auth';
import { buildPhoto } from '../files';
import { listDeliveries } from '../notifications';
import { getAccessibleNotice } from './notice-access';
import { listNoticeTenants } from './notice-copies';
import { addPdfUrl, selectIsUnread } from './notice-lists';
import { listNoticeMailings } from './notice-mailings';
import type { StoredRecipient } from './notice-rejections';
import { listNoticeResponses } from './notice-responses';

/** The files of the photos of the enclosing query's `notices` row, in order. */
export const photoFileIdsOfNotice = sql<string[]>`array(
  select file_id from notice_photos where notice_id = notices.id order by position
)`;

export async function getNotice(database: Database, member: Member, noticeId: string): Promise<Notice> {
  const notice = await getAccessibleNotice(database, member, noticeId);
  const contentQuery = database
    .selectFrom('notices')
    .select([
      'observedOn',
      'recipients',
      'mailingAddress',
      'sections',
      photoFileIdsOfNotice.as('photoIds'),
      selectAuthorName('notices.createdBy').as('authorName'),
      selectIsUnread(member).as('isUnread'),
    ])
    .where('id', '=', noticeId)
    .$narrowType<Pick<NoticeContent, 'sections'> & { recipients: StoredRecipient[] }>();
  const [content, responses, mailings, deliveries, tenants] = await Promise.all([
    contentQuery.executeTakeFirstOrThrow(),
    listNoticeResponses(database, 'notices.id', noticeId),
    listNoticeMailings(database, noticeId),
    listDeliveries(database, member.communityId, [noticeId]),
    canManageCommunity(member) ? listNoticeTenants(database, notice) : [],
  ]);
  const isRecipient = canActAsOwner(member, notice.ownershipId);
  const letter = {
    ...addPdfUrl(notice),
    ...content,
    recipients: content.recipients.map((recipient) => ({
      ...recipient,
      emailStatus: deliveries.find(({ destination }) => destination === recipient.email)?.status,
    })),
    isRecipient,
    isUnread: (isRecipient || notice.copyId !== null) && content.isUnread,
    photos: content.photoIds.map((photoId) =>
      buildPhoto(endpoints.downloadNoticePhoto, { communityId: member.communityId, noticeId, photoId }),
    ),
    tenants,
  };
  return notice.isTenantCopy
    ? { ...letter, recipients: [], mailingAddress: null, responses: [], mailings: [] }
    : { ...letter, responses, mailings };
}
