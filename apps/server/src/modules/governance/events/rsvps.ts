import {
  applyRsvp,
  EVENT_FULL_MESSAGE,
  getMaxHeadCount,
  idField,
  RSVP_ANSWERS,
  type EndpointResponse,
  type endpoints,
  type EventDetail,
  type PageRequest,
  type Rsvp,
} from '@hoa/contract';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { listPage, textKey } from '../../../db/pagination';
import { ConflictError } from '../../../errors';
import { assertEventStatus, getEvent, lockEvent } from './queries';

const unitLabelsOfMembership = sql<string[]>`array(
  select distinct units.label from residents
  join ownerships on ownerships.id = residents.ownership_id and ownerships.closed_on is null
  join units on units.id = ownerships.unit_id
  where residents.membership_id = memberships.id
  order by units.label
)`;

export function setRsvp(
  database: Database,
  member: Member,
  eventId: string,
  rsvp: Rsvp,
): Promise<EventDetail> {
  return database.transaction().execute(async (transaction) => {
    const event = await lockEvent(transaction, member, eventId);
    assertEventStatus(event, ['scheduled']);
    const answeredEvent = applyRsvp(event, rsvp);
    if (answeredEvent.myHeadCount > getMaxHeadCount(event)) {
      throw new ConflictError('event_full', EVENT_FULL_MESSAGE);
    }
    const fields = { answer: rsvp.answer, headCount: answeredEvent.myHeadCount };
    await transaction
      .insertInto('rsvps')
      .values({ communityId: member.communityId, eventId, userId: member.userId, ...fields })
      .onConflict((conflict) => conflict.columns(['eventId', 'userId']).doUpdateSet(fields))
      .execute();
    return answeredEvent;
  });
}

/** Lists those who are going, then those who are not, each by name. */
export async function listRsvps(
  database: Database,
  member: Member,
  eventId: string,
  pageRequest: PageRequest,
): Promise<EndpointResponse<typeof endpoints.listRsvps>> {
  const event = await getEvent(database, member, eventId);
  const name = sql<string>`users.name collate natural_order`.as('name');
  const query = database
    .selectFrom('rsvps')
    .innerJoin('users', 'users.id', 'rsvps.userId')
    .innerJoin('memberships', 'memberships.userId', 'rsvps.userId')
    .select(['memberships.id', name, 'rsvps.answer', 'rsvps.headCount'])
    .select(unitLabelsOfMembership.as('unitLabels'))
    .where('memberships.communityId', '=', member.communityId)
    .where('rsvps.eventId', '=', eventId);
  const page = await listPage(database, query, pageRequest, {
    direction: 'asc',
    columns: { answer: v.picklist(RSVP_ANSWERS), name: textKey, id: idField },
  });
  return { ...page, event };
}

/** Call when `userId` leaves or is removed, so that their answers stop counting toward capacity. */
export async function deleteRsvpsOfUser(
  transaction: Transaction,
  communityId: string,
  userId: string,
): Promise<void> {
  await transaction
    .deleteFrom('rsvps')
    .where('communityId', '=', communityId)
    .where('userId', '=', userId)
    .execute();
}
