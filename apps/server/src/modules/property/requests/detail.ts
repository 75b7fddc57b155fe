import type { Instant, RequestComment, RequestDetail } from '@hoa/contract';
import { sql, type AliasedRawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { DB } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';
import { creatorResidentType, isVisibleTo, selectSummaries } from './access';
import { addPhotoUrls, photoIds } from './photos';

/** Inside JSON, PostgreSQL writes a timestamp with an offset and the driver's parser does not run. */
const createdAt = sql<Instant>`to_char(created_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`.as('createdAt');
const unitId = sql<string | null>`(select unit_id from ownerships where id = requests.ownership_id)`.as(
  'unitId',
);
const belongsToRequest = sql<boolean>`request_id = requests.id`;

const isFromTenant = sql<boolean>`${creatorResidentType} is not distinct from 'tenant'`.as('isFromTenant');

function selectIsAuthoredByMember(member: Member): AliasedRawBuilder<boolean, 'isMine'> {
  return sql<boolean>`created_by is not distinct from ${member.userId}`.as('isMine');
}

/** The owners answer for a request that the board filed for their unit, or whose creator has left it. */
function selectIsRequester(member: Member): AliasedRawBuilder<boolean, 'isRequester'> {
  return sql<boolean>`(
    requests.created_by = ${member.userId}
    or (${isAnyOf('requests.ownershipId', member.ownershipIds)} and ${creatorResidentType} is null)
  ) is true`.as('isRequester');
}

export function selectComments(
  database: Database,
  member: Member,
): SelectQueryBuilder<DB, 'requestComments', RequestComment> {
  return database
    .selectFrom('requestComments')
    .select(['id', 'text', 'isFromBoard', createdAt, selectIsAuthoredByMember(member)])
    .select(selectAuthorName('requestComments.createdBy').as('authorName'));
}

export async function getRequestDetail(
  database: Database,
  member: Member,
  requestId: string,
): Promise<RequestDetail> {
  const authorName = selectAuthorName('requestStatusChanges.createdBy');
  const timeline = database
    .selectFrom('requestStatusChanges')
    .select(['event', 'status', 'reason', 'assignee', createdAt, selectIsAuthoredByMember(member)])
    .select(sql<string | null>`case when event <> 'expire' then ${authorName} end`.as('authorName'))
    .where(belongsToRequest)
    .orderBy('sequenceNumber');
  const comments = selectComments(database, member).where(belongsToRequest).orderBy('sequenceNumber');
  const row = await selectSummaries(database)
    .select(['location', 'description', 'closesAt', 'revision'])
    .select([unitId, photoIds.as('photoIds')])
    .select([selectIsAuthoredByMember(member), selectIsRequester(member), isFromTenant])
    .select([jsonArrayFrom(timeline).as('timeline'), jsonArrayFrom(comments).as('comments')])
    .where('id', '=', requestId)
    .where(isVisibleTo(member))
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return addPhotoUrls(member.communityId, row);
}
