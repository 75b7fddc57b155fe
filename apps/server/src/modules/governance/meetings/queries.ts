import {
  buildHttpRequest,
  endpoints,
  idField,
  instantField,
  type AgendaItem,
  type Attachment,
  type Meeting,
  type MeetingSummary,
  type Motion,
  type Page,
  type PageRequest,
  type WithdrawnMinutes,
} from '@hoa/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { listPage } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';
import { listAttachments } from '../../platform/attachments';
import { getMeetingVoting } from './voting';
import { selectApproval } from './approval';

function selectMeetings(
  database: Database,
  member: Member,
): SelectQueryBuilder<DB, 'meetings', MeetingSummary> {
  const status = sql<Meeting['status']>`case when document_id is null then 'draft' else 'published' end`;
  const isWithdrawn = sql<boolean>`meetings.document_id is null
    and exists (select from withdrawn_minutes where meeting_id = meetings.id)`;
  return database
    .selectFrom('meetings')
    .select(['meetings.id', 'title', 'type', 'date', 'location', 'documentId', 'revision'])
    .select([status.as('status'), isWithdrawn.as('isWithdrawn'), selectApproval(member).as('approval')])
    .where('communityId', '=', member.communityId);
}

export function selectAgendaItems(
  database: Database,
  { communityId }: Member,
  meetingId: string,
): SelectQueryBuilder<DB, 'agendaItems', AgendaItem> {
  return database
    .selectFrom('agendaItems')
    .select(['id', 'kind', 'refId', 'ownershipId', 'summary', 'detail', 'note'])
    .select(['isConfidential', 'isAlwaysConfidential', 'revision'])
    .where((builder) => builder.and({ communityId, meetingId }))
    .orderBy('kind')
    .orderBy('sequenceNumber');
}

export function selectMotions(
  database: Database,
  { communityId }: Member,
  meetingId: string,
): SelectQueryBuilder<DB, 'motions', Motion> {
  return database
    .selectFrom('motions')
    .select(['id', 'text', 'result', 'isConfidential', 'minutesMeetingId', 'revision'])
    .select(['moverName', 'seconderName', 'yesCount', 'noCount', 'abstainCount'])
    .where((builder) => builder.and({ communityId, meetingId }))
    .orderBy('sequenceNumber');
}

/** Lists the latest meeting first. */
export function listMeetings(
  database: Database,
  member: Member,
  pageRequest: PageRequest,
): Promise<Page<MeetingSummary>> {
  return listPage(database, selectMeetings(database, member), pageRequest, {
    direction: 'desc',
    columns: { date: instantField, id: idField },
  });
}

export function listWithdrawnVersions(
  database: Database,
  { communityId }: Member,
  meetingId: string,
): Promise<WithdrawnMinutes[]> {
  return database
    .selectFrom('withdrawnMinutes')
    .innerJoin('documents', 'documents.id', 'withdrawnMinutes.documentId')
    .select(['versionNumber', 'documentId', 'reason'])
    .select(['documents.createdAt as publishedAt', 'withdrawnMinutes.createdAt as withdrawnAt'])
    .select(selectAuthorName('withdrawnMinutes.createdBy').as('withdrawnByName'))
    .where('withdrawnMinutes.communityId', '=', communityId)
    .where('meetingId', '=', meetingId)
    .orderBy('versionNumber', 'desc')
    .execute();
}

async function listMeetingAttachments(
  database: Database,
  { communityId }: Member,
  meetingId: string,
): Promise<Attachment[]> {
  const files = await listAttachments(database, { column: 'meetingId', id: meetingId });
  return files.map((file) => ({
    ...file,
    url: buildHttpRequest(endpoints.downloadMeetingAttachment, {
      communityId,
      meetingId,
      attachmentId: file.id,
    }).path,
  }));
}

export async function getMeeting(database: Database, member: Member, meetingId: string): Promise<Meeting> {
  const meeting = await selectMeetings(database, member)
    .leftJoin('users', 'users.id', 'meetings.minutesEditedBy')
    .select(['agendaBuiltAt', 'attendees', 'minutesText', 'minutesRevision', 'name as minutesEditorName'])
    .select(['quorumPercent', 'voteWeighting'])
    .select([
      jsonArrayFrom(selectAgendaItems(database, member, meetingId)).as('agendaItems'),
      jsonArrayFrom(selectMotions(database, member, meetingId)).as('motions'),
    ])
    .where('meetings.id', '=', meetingId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return {
    ...meeting,
    ...(await getMeetingVoting(database, member, meeting)),
    withdrawnVersions: await listWithdrawnVersions(database, member, meetingId),
    attachments: await listMeetingAttachments(database, member, meetingId),
  };
}
