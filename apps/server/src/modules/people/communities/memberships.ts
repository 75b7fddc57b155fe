import {
  getCalendarDate,
  type BoardMember,
  type Instant,
  type Membership,
  type ResidentType,
  type Role,
} from '@hoa/contract';
import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { acceptsOnlinePayments } from './online-payments';

/** The open ownerships that the enclosing query's `memberships` row reaches through its resident rows. */
function selectOwnershipIds(residentType: ResidentType): RawBuilder<string[]> {
  return sql`array(
    select ownerships.id from residents
    join ownerships on ownerships.id = residents.ownership_id and ownerships.closed_on is null
    where residents.membership_id = memberships.id and residents.resident_type = ${residentType}
  )`;
}

const ownedIds = selectOwnershipIds('owner');
const rentedIds = selectOwnershipIds('tenant');
/** It counts closed ownerships too, so that the sale of a rented unit does not open the owners' records to its tenant. */
const isTenant = sql<boolean>`${ownedIds} = '{}' and exists (
  select from residents where residents.membership_id = memberships.id and residents.resident_type = 'tenant'
)`;

interface MemberLookup {
  sessionId: string;
  communityId: string;
  now: Instant;
}

export async function findMember(
  database: Database,
  { sessionId, communityId, now }: MemberLookup,
): Promise<Member | undefined> {
  const row = await database
    .selectFrom('sessions')
    .innerJoin('memberships', 'memberships.userId', 'sessions.userId')
    .innerJoin('communities', 'communities.id', 'memberships.communityId')
    .select([
      'memberships.id as membershipId',
      'memberships.userId',
      'memberships.role',
      'communities.name as communityName',
      'communities.timeZone',
      ownedIds.as('ownershipIds'),
      rentedIds.as('rentedOwnershipIds'),
      isTenant.as('isTenant'),
    ])
    .where('sessions.id', '=', sessionId)
    .where('memberships.communityId', '=', communityId)
    .where('memberships.status', '=', 'active')
    .executeTakeFirst();
  return row && { ...row, sessionId, communityId, now, today: getCalendarDate(now, row.timeZone) };
}

export async function listMemberships(context: Context, userId: string): Promise<Membership[]> {
  const { database, clock } = context;
  const units = database
    .selectFrom('ownerships as linked')
    .innerJoin('units', 'units.id', 'linked.unitId')
    .innerJoin('residents', 'residents.ownershipId', 'linked.id')
    .select(['units.id', 'units.label', 'residents.residentType'])
    .where('residents.membershipId', '=', sql.ref<string>('memberships.id'))
    .where('linked.closedOn', 'is', null)
    .orderBy('units.label');
  const joinRequests = database
    .selectFrom('joinRequests')
    .innerJoin('units', 'units.id', 'joinRequests.unitId')
    .select(['joinRequests.id', 'units.label as unitLabel'])
    .where('membershipId', '=', sql.ref<string>('memberships.id'))
    .orderBy('joinRequests.sequenceNumber');
  const rows = await database
    .selectFrom('memberships')
    .innerJoin('communities', 'communities.id', 'memberships.communityId')
    .select([
      'memberships.id',
      'communityId',
      'name as communityName',
      'timeZone',
      'fiscalYearStartMonth',
      'role',
      'isFounder',
      'status',
      isTenant.as('isTenant'),
      sql<boolean>`exists (select from accounting_setups where community_id = communities.id)`.as(
        'hasAccounting',
      ),
    ])
    .select([jsonArrayFrom(units).as('units'), jsonArrayFrom(joinRequests).as('joinRequests')])
    .where('userId', '=', userId)
    .where('status', '!=', 'removed')
    .$narrowType<{ status: Membership['status'] }>()
    .orderBy('memberships.createdAt')
    .execute();
  return Promise.all(
    rows.map(async (row) => ({
      ...row,
      today: getCalendarDate(clock.getNow(), row.timeZone),
      acceptsOnlinePayments: await acceptsOnlinePayments(context, row.communityId),
    })),
  );
}

export async function hasLinkedUnit(database: Database, membershipId: string): Promise<boolean> {
  const { hasUnit } = await database
    .selectFrom('memberships')
    .select(sql<boolean>`${ownedIds} || ${rentedIds} <> '{}'`.as('hasUnit'))
    .where('id', '=', membershipId)
    .executeTakeFirstOrThrow();
  return hasUnit;
}

export interface MembershipChange {
  communityId: string;
  userId: string;
  now: Instant;
}

/** Creates or reopens the membership of `userId`, and returns its id. It keeps its role, and an active one stays active. */
export async function upsertMembership(
  transaction: Transaction,
  { communityId, userId, now }: MembershipChange,
  status: 'active' | 'pending',
): Promise<string> {
  const { id } = await transaction
    .insertInto('memberships')
    .values({ communityId, userId, role: 'resident', status, createdAt: now })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'communityId']).doUpdateSet({
        status: sql`case when memberships.status = 'active' then memberships.status else excluded.status end`,
        declinedAt: null,
      }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function setMembershipOffice(
  transaction: Transaction,
  membershipId: string,
  fields: Pick<BoardMember, 'office' | 'termEndsOn'>,
): Promise<void> {
  await transaction.updateTable('memberships').set(fields).where('id', '=', membershipId).execute();
}

/** Also clears the office and the term. */
export async function setMembershipRole(
  transaction: Transaction,
  membershipId: string,
  role: Role,
): Promise<void> {
  await transaction
    .updateTable('memberships')
    .set({ role, office: '', termEndsOn: null })
    .where('id', '=', membershipId)
    .execute();
}

/** Also resets the role, so that a former board member who joins again is a resident. */
export async function deactivateMembership(transaction: Transaction, membershipId: string): Promise<void> {
  await transaction
    .updateTable('memberships')
    .set({ status: 'removed', role: 'resident', office: '', termEndsOn: null })
    .where('id', '=', membershipId)
    .execute();
}
