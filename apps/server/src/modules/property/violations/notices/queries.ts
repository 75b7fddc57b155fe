import {
  buildHttpRequest,
  endpoints,
  type MatterStatus,
  type Notice,
  type NoticeSummary,
  type Page,
  type PageRequest,
  type ReceivedNotice,
  type ViolationStatus,
} from '@hoa/contract';
import type { Member } from '../../../../context';
import type { Database } from '../../../../db/connection';
import { NotFoundError } from '../../../../errors';
import { selectAuthorName } from '../../../people/auth';
import { buildPhoto } from '../../../platform/attachments';
import {
  getAccessibleLetter,
  getLetter,
  listLetters,
  listUnmailedLetters,
  type AccessibleLetter,
  type CommunityDate,
  type LetterRecord,
} from '../../../platform/letters';

const KIND = 'violation_notice';

const VIOLATION_STATUSES_BY_MATTER_STATUS: Record<MatterStatus, ViolationStatus> = {
  open: 'noticed',
  escalated: 'escalated',
  fixed: 'cured',
  paid: 'cured',
  closed: 'closed',
};

/** Adds the fields of the notice endpoints to `letter`. Those endpoints know no letter of another kind. */
function toNotice<Source extends LetterRecord>(letter: Source): Source & NoticeSummary {
  const { id: noticeId, communityId, kind, deadline } = letter;
  if (kind !== KIND || deadline === null) {
    throw new NotFoundError();
  }
  return {
    ...letter,
    violationId: letter.matterId,
    violationStatus: VIOLATION_STATUSES_BY_MATTER_STATUS[letter.matterStatus],
    category: letter.subject,
    cureBy: deadline.date,
    pdfUrl: buildHttpRequest(endpoints.downloadNotice, { communityId, noticeId }).path,
  };
}

export function filterNotices<Source extends LetterRecord>(letters: Source[]): (Source & NoticeSummary)[] {
  return letters.filter(({ kind }) => kind === KIND).map(toNotice);
}

export async function getAccessibleNotice(
  database: Database,
  member: Member,
  noticeId: string,
): Promise<AccessibleLetter & NoticeSummary> {
  return toNotice(await getAccessibleLetter(database, member, noticeId));
}

export async function getNotice(database: Database, member: Member, noticeId: string): Promise<Notice> {
  const notice = toNotice(await getLetter(database, member, noticeId));
  const { observedOn, authorName } = await database
    .selectFrom('notices')
    .innerJoin('letters', 'letters.id', 'notices.id')
    .select(['observedOn', selectAuthorName('letters.createdBy').as('authorName')])
    .where('notices.id', '=', noticeId)
    .executeTakeFirstOrThrow();
  const photos = notice.photos.map(({ id: photoId }) =>
    buildPhoto(endpoints.downloadNoticePhoto, { communityId: member.communityId, noticeId, photoId }),
  );
  return { ...notice, observedOn, authorName, photos };
}

export async function listReceivedNotices(
  database: Database,
  member: Member,
  pageRequest: PageRequest,
): Promise<Page<ReceivedNotice>> {
  const page = await listLetters(database, member, { ...pageRequest, kind: KIND, isOwn: true });
  return { ...page, items: page.items.map(toNotice) };
}

/** Returns the oldest notice first. */
export async function listNoticesToMail(database: Database, scope: CommunityDate): Promise<NoticeSummary[]> {
  return (await listUnmailedLetters(database, scope, KIND)).map(toNotice);
}
