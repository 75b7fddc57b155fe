import {
  idField,
  type EndpointRequest,
  type endpoints,
  type MemberSummary,
  type Page,
  type Person,
  type PersonFilter,
} from '@hoa/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../../db/connection';
import { listPage, textKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { matchesSearch, matchesUnitLabel } from '../../../db/search';
import { NotFoundError } from '../../../errors';
import {
  countInvitableEmails,
  getCommunity,
  isCurrentOwnership,
  isInvitable,
  selectActiveMembers,
} from '../communities';
import { countJoinRequests } from '../join-requests';

interface PersonRow extends Omit<Person, 'unit' | 'member' | 'isEmptyUnit' | 'invitationStatus'> {
  /** Null for a unit without residents. */
  personId: string | null;
  unitId: string | null;
  /** Empty for a member without a unit, who therefore sorts first. */
  unitLabel: string;
  membershipId: string | null;
  isBoardMember: boolean | null;
}

type PeopleQuery = SelectQueryBuilder<DB & { people: PersonRow }, 'people', Person>;

const FILTER_CONDITIONS: Record<PersonFilter, RawBuilder<SqlBool>> = {
  all: sql`true`,
  board: sql`is_board_member`,
  on_app: sql`membership_id is not null`,
  not_on_app: sql`membership_id is null`,
};

function selectRosterRows(communityId: string): RawBuilder<PersonRow> {
  return sql`(
    select coalesce(residents.id, units.id) as id, residents.id as person_id,
      coalesce(residents.name, '') as name, residents.normalized_name,
      residents.email, residents.phone, residents.resident_type, residents.invited_at,
      residents.removed_at is not null as is_former_member, ${isInvitable} as is_invitable,
      units.id as unit_id, units.label as unit_label, units.normalized_label, residents.membership_id,
      role = 'board' as is_board_member
    from units
    join ownerships on ownerships.unit_id = units.id and ownerships.closed_on is null
    left join residents on residents.ownership_id = ownerships.id
    left join memberships on memberships.id = residents.membership_id
    where units.community_id = ${communityId} and ownerships.community_id = ${communityId} and archived_on is null
  )`;
}

function selectMembersWithoutUnit(communityId: string): RawBuilder<PersonRow> {
  return sql`(
    select memberships.id, memberships.id as person_id, users.name, users.normalized_name, users.email, null as phone,
      null::resident_type as resident_type, null::timestamptz as invited_at,
      false as is_former_member, false as is_invitable,
      null::uuid as unit_id, '' as unit_label, '' as normalized_label,
      memberships.id as membership_id, role = 'board' as is_board_member
    from memberships
    join users on users.id = memberships.user_id
    where memberships.community_id = ${communityId} and memberships.status = 'active' and not exists (
      select from residents join ownerships on ownerships.id = residents.ownership_id
      where residents.membership_id = memberships.id and ownerships.closed_on is null
    )
  )`;
}

function selectInvitationStatus(communityId: string): RawBuilder<Person['invitationStatus']> {
  return sql`(
    select status from notification_deliveries
    where community_id = ${communityId} and kind = 'invitation' and destination = people.email
      and queued_at >= people.invited_at
    order by id desc limit 1
  )`;
}

function selectPeople(database: Database, communityId: string): PeopleQuery {
  const rows = sql<PersonRow>`(${selectRosterRows(communityId)} union all ${selectMembersWithoutUnit(communityId)})`;
  const member = selectActiveMembers(database, communityId).where(
    'memberships.id',
    '=',
    sql.ref<string>('people.membershipId'),
  );
  const unit = sql<Person['unit']>`
    case when unit_id is not null then json_build_object('id', unit_id, 'label', unit_label) end
  `;
  return database
    .selectFrom(rows.as('people'))
    .select(sql<boolean>`person_id is null`.as('isEmptyUnit'))
    .select(['id', 'name', 'email', 'phone', 'residentType', 'isFormerMember', 'isInvitable', 'invitedAt'])
    .select(selectInvitationStatus(communityId).as('invitationStatus'))
    .select([unit.as('unit'), jsonObjectFrom(member).as('member')]);
}

function matchesPerson(search: string): RawBuilder<SqlBool> {
  return sql`(
    ${matchesUnitLabel('normalizedLabel', search)}
    or ${matchesSearch('normalizedName', search)}
    or ${matchesSearch('email', search)}
  )`;
}

export function listPeople(
  database: Database,
  communityId: string,
  { search, filter, ...pageRequest }: EndpointRequest<typeof endpoints.listPeople>,
): Promise<Page<Person>> {
  const query = selectPeople(database, communityId)
    .select('unitLabel')
    .where(FILTER_CONDITIONS[filter])
    .where(matchesPerson(search));
  return listPage(database, query, pageRequest, {
    direction: 'asc',
    columns: { unitLabel: textKey, name: textKey, id: idField },
  });
}

export function getPerson(database: Database, communityId: string, personId: string): Promise<Person> {
  return selectPeople(database, communityId)
    .where('personId', '=', personId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

/** A person has a row for each of their units. Rows are one person when they share a membership, or a name and address. */
async function countPeople(database: Database, communityId: string): Promise<MemberSummary['counts']> {
  const peopleNotOnApp = database
    .selectFrom('residents')
    .innerJoin('ownerships', 'ownerships.id', 'residents.ownershipId')
    .select(['normalizedName', 'email'])
    .where('residents.communityId', '=', communityId)
    .where(isCurrentOwnership)
    .groupBy(['normalizedName', 'email'])
    .having(({ fn }) => fn.count('membershipId'), '=', 0);
  const { board, onApp, notOnApp } = await database
    .selectFrom('memberships')
    .select(({ fn }) => [
      fn.countAll<number>().as('onApp'),
      fn.countAll<number>().filterWhere('role', '=', 'board').as('board'),
      sql<number>`(select count(*) from ${peopleNotOnApp} as people)`.as('notOnApp'),
    ])
    .where((builder) => builder.and({ communityId, status: 'active' }))
    .executeTakeFirstOrThrow();
  return { all: onApp + notOnApp, board, on_app: onApp, not_on_app: notOnApp };
}

export async function getMemberSummary(database: Database, communityId: string): Promise<MemberSummary> {
  const [{ inviteCode }, counts, invitableCount, joinRequestCount] = await Promise.all([
    getCommunity(database, communityId),
    countPeople(database, communityId),
    countInvitableEmails(database, communityId),
    countJoinRequests(database, communityId),
  ]);
  return { inviteCode, counts, invitableCount, joinRequestCount };
}
