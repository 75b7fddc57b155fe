import type { RequestDetail } from '@hoa/contract';
import { sql, type AliasedRawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf, selectIsCreatedBy, selectJsonInstant } from '../../../db/expressions';
import { NotFoundError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';
import { selectComments } from '../../platform/comments';
import { creatorResidentType, isVisibleTo, selectSummaries } from './record';
import { addPhotoUrls, photoIds } from './photos';

const unitId = sql<string | null>`(select unit_id from ownerships where id = requests.ownership_id)`.as(
  'unitId',
);
const belongsToRequest = sql<boolean>`request_id = requests.id`;

const isFromTenant = sql<boolean>`${creatorResidentType} is not distinct from 'tenant'`.as('isFromTenant');

/** The owners answer for a request that the board filed for their unit, or whose creator has left it. */
function selectIsRequester(member: Member): AliasedRawBuilder<boolean, 'isRequester'> {
  return sql<boolean>`(
    requests.created_by = ${member.userId}
    or (${isAnyOf('requests.ownershipId', member.ownershipIds)} and ${creatorResidentType} is null)
  ) is true`.as('isRequester');
}

export async function getRequestDetail(
  database: Database,
  member: Member,
  requestId: string,
): Promise<RequestDetail> {
  const authorName = selectAuthorName('requestStatusChanges.createdBy');
  const isMine = selectIsCreatedBy(member.userId).as('isMine');
  const timeline = database
    .selectFrom('requestStatusChanges')
    .select(['event', 'status', 'reason', 'assignee', selectJsonInstant('createdAt').as('createdAt'), isMine])
    .select(sql<string | null>`case when event <> 'expire' then ${authorName} end`.as('authorName'))
    .where(belongsToRequest)
    .orderBy('sequenceNumber');
  const comments = selectComments(database, member, { column: 'requestId', id: requestId });
  const row = await selectSummaries(database)
    .select(['location', 'description', 'closesAt', 'revision'])
    .select([unitId, photoIds.as('photoIds')])
    .select([isMine, selectIsRequester(member), isFromTenant])
    .select([jsonArrayFrom(timeline).as('timeline'), jsonArrayFrom(comments).as('comments')])
    .where('id', '=', requestId)
    .where(isVisibleTo(member))
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return addPhotoUrls(member.communityId, row);
}
