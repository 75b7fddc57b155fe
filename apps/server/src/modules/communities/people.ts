import {
  createTextField,
  idField,
  LIMITS,
  type EndpointRequest,
  type endpoints,
  type MemberSummary,
  type Page,
  type Person,
  type PersonFilter,
  type Role,
} from '@hoa/contract';
import { sql, type AliasedRawBuilder, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import * as v from 'valibot';
import type { Database } from '../../db/connection';
import { containsText } from '../../db/expressions';
import { createPage, decodeCursor } from '../../db/pagination';
import type { DB } from '../../db/schema';
import { NotFoundError } from '../../errors';
import { isInvitable } from './invitees';
import { selectActiveMembers } from './members';

interface PersonRow extends Omit<Person, 'unit' | 'member'> {
  unitId: string | null;
  /** Empty for a member without a unit, who therefore sorts first. */
  unitLabel: string;
  membershipId: string | null;
  memberRole: Role | null;
}

type PeopleQuery = SelectQueryBuilder<DB & { people: PersonRow }, 'people', Person>;

const FILTER_CONDITIONS: Record<PersonFilter, RawBuilder<SqlBool>> = {
  all: sql`true`,
  board: sql`member_role = 'board'`,
  on_app: sql`membership_id is not null`,
  not_on_app: sql`membership_id is null`,
};

const sortTextField = createTextField(LIMITS.emailLength);
const sortKeySchema = v.strictTuple([sortTextField, sortTextField, idField]);

function selectPersonRows(communityId: string): AliasedRawBuilder<PersonRow, 'people'> {
  return sql<PersonRow>`(
    select coalesce(residents.id, units.id) as id, residents.id is null as is_empty_unit,
      coalesce(residents.name, '') as name, residents.email, residents.phone, residents.invited_at,
      residents.removed_at is not null as is_former_member, ${isInvitable} as is_invitable,
      units.id as unit_id, units.label as unit_label, residents.membership_id,
      (select role from memberships where memberships.id = residents.membership_id) as member_role
    from units
    join ownerships on ownerships.unit_id = units.id and ownerships.closed_on is null
    left join residents on residents.ownership_id = ownerships.id
    where units.community_id = ${communityId}
    union all
    select memberships.id, false as is_empty_unit, users.name, users.email, null as phone, null as invited_at,
      false as is_former_member, false as is_invitable,
      null as unit_id, '' as unit_label, memberships.id, memberships.role
    from memberships
    join users on users.id = memberships.user_id
    where memberships.community_id = ${communityId} and memberships.status = 'active' and not exists (
      select from residents
      join ownerships on ownerships.id = residents.ownership_id and ownerships.closed_on is null
      where residents.membership_id = memberships.id
    )
  )`.as('people');
}

function selectPeople(database: Database, communityId: string): PeopleQuery {
  const member = selectActiveMembers(database, communityId).where(
    'memberships.id',
    '=',
    sql.ref<string>('people.membershipId'),
  );
  const unit = sql<Person['unit']>`
    case when unit_id is not null then json_build_object('id', unit_id, 'label', unit_label) end
  `;
  return database
    .selectFrom(selectPersonRows(communityId))
    .select(['id', 'isEmptyUnit', 'name', 'email', 'phone', 'isFormerMember', 'isInvitable', 'invitedAt'])
    .select([unit.as('unit'), jsonObjectFrom(member).as('member')]);
}

function matchesSearch(search: string): RawBuilder<SqlBool> {
  return sql`(
    ${containsText('unitLabel', search.replace(/^(unit\s+|#)/i, ''))}
    or ${containsText('name', search)}
    or ${containsText('email', search)}
  )`;
}

export async function listPeople(
  database: Database,
  communityId: string,
  { cursor, limit, search, filter }: EndpointRequest<typeof endpoints.listPeople>,
): Promise<Page<Person>> {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  let query = selectPeople(database, communityId).where(FILTER_CONDITIONS[filter]);
  if (search !== '') {
    query = query.where(matchesSearch(search));
  }
  if (sortKey !== undefined) {
    query = query.where(sql<SqlBool>`(unit_label, name, id) > (${sql.join(sortKey)})`);
  }
  const rows = await query
    .orderBy('unitLabel')
    .orderBy('name')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, ({ unit, name, id }) => [unit?.label ?? '', name, id]);
}

export function getPerson(database: Database, communityId: string, personId: string): Promise<Person> {
  return selectPeople(database, communityId)
    .where('id', '=', personId)
    .where('isEmptyUnit', '=', false)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

/** A board member with several units has several rows, but counts once under `board`. */
export async function countPeople(database: Database, communityId: string): Promise<MemberSummary['counts']> {
  const { all, board, onApp } = await database
    .selectFrom(selectPersonRows(communityId))
    .select(({ fn }) => [
      fn.countAll<number>().as('all'),
      fn.count<number>('membershipId').distinct().filterWhere(FILTER_CONDITIONS.board).as('board'),
      fn.count<number>('membershipId').as('onApp'),
    ])
    .executeTakeFirstOrThrow();
  return { all, board, on_app: onApp, not_on_app: all - onApp };
}
