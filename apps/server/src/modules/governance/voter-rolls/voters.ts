import {
  endpoints,
  idField,
  type EndpointRequest,
  type EndpointResponse,
  type PresenceKind,
  type User,
  type Voter,
  type VoterDetail,
  type VoterOwners,
} from '@hoa/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { listPage, textKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { matchesSearch, matchesUnitLabel } from '../../../db/search';
import { HttpError } from '../../../errors';
import { getUser } from '../../people/auth';
import { getRoll, isRollActive, type Roll } from './rolls';
import { selectRosterOwners } from './roster';

const MISSING_UNIT_LIMIT = 5;

export interface StoredVoter extends Voter {
  ownershipId: string;
  owners: VoterOwners;
  mailingAddress: string | null;
  weight: string;
  /** True when the row stayed with a seller, because it had voted or its proxy was in use. */
  isSold: boolean;
}

type VoterQuery = SelectQueryBuilder<DB, 'voters' | 'units' | 'ownerships', StoredVoter>;

/** A condition on a `voters` row and its `proxies` row. */
export const isHolderCheckedIn = sql<boolean>`exists (
  select from holder_check_ins
  where holder_check_ins.roll_id = voters.roll_id
    and holder_check_ins.normalized_holder_name = proxies.normalized_holder_name
)`;

/** The one way in which a `voters` row counts toward a quorum, or null. With `electionId`, no other election's ballot counts. */
export function selectPresence(allowsProxies: boolean, electionId?: string): RawBuilder<PresenceKind | null> {
  const isInElection = electionId === undefined ? sql`true` : sql`election_id = ${electionId}`;
  return sql`case
    when voters.is_checked_in then 'in_person'
    when ${sql.lit(allowsProxies)}
      and exists (select from proxies where voter_id = voters.id and ${isHolderCheckedIn}) then 'proxy'
    when exists (select from votes where voter_id = voters.id and ${isInElection}) then 'ballot'
  end`;
}

function selectVoters(database: Database, roll: Roll): VoterQuery {
  const proxy = sql<Voter['proxy']>`(
    select json_build_object('holderName', holder_name, 'channel', channel, 'isHolderCheckedIn', ${isHolderCheckedIn})
    from proxies where voter_id = voters.id and ${sql.lit(roll.allowsProxies)}
  )`;
  const votes = database
    .selectFrom('votes')
    .select(['votes.id', 'electionId', 'channel', 'isByProxy', 'votedOn'])
    .where('voterId', '=', sql.ref<string>('voters.id'))
    .where('isCurrent', '=', true)
    .orderBy('sequenceNumber');
  const isSold = sql<boolean>`ownerships.closed_on is not null`;
  const isOutdated = sql<boolean>`${isSold} or units.archived_on is not null
    or jsonb_path_query_array(voters.owners, '$[*].email')
      <> jsonb_path_query_array(${selectRosterOwners('voters.ownershipId')}, '$[*].email')`;
  return database
    .selectFrom('voters')
    .innerJoin('units', 'units.id', 'voters.unitId')
    .innerJoin('ownerships', 'ownerships.id', 'voters.ownershipId')
    .select(['voters.id', 'voters.unitId', 'label as unitLabel', 'ownershipId'])
    .select(['owners', 'mailingAddress', 'weight', 'isCheckedIn'])
    .select(sql<string[]>`jsonb_path_query_array(voters.owners, '$[*].name')`.as('ownerNames'))
    .select([proxy.as('proxy'), jsonArrayFrom(votes).as('votes')])
    .select([
      selectPresence(roll.allowsProxies).as('presence'),
      isSold.as('isSold'),
      isOutdated.as('isOutdated'),
    ])
    .where('rollId', '=', roll.id);
}

export function listRollVoters(database: Database, roll: Roll): Promise<StoredVoter[]> {
  return selectVoters(database, roll).orderBy('label').execute();
}

export function listSoldVoters(database: Database, roll: Roll): Promise<StoredVoter[]> {
  return selectVoters(database, roll).where('closedOn', 'is not', null).orderBy('label').execute();
}

export function findVoter(database: Database, roll: Roll, unitId: string): Promise<StoredVoter | undefined> {
  return selectVoters(database, roll).where('voters.unitId', '=', unitId).executeTakeFirst();
}

export async function getVoter(database: Database, roll: Roll, unitId: string): Promise<StoredVoter> {
  const voter = await findVoter(database, roll, unitId);
  if (voter === undefined) {
    throw new HttpError(404, 'not_found', "That home isn't on the voter list.");
  }
  return voter;
}

/** Lists the rows of the units that `member` owns now, whoever the rows name. */
export function listOwnVoters(database: Database, roll: Roll, member: Member): Promise<StoredVoter[]> {
  const unitIds = database
    .selectFrom('ownerships as owned')
    .select('owned.unitId')
    .where(isAnyOf('owned.id', member.ownershipIds));
  return selectVoters(database, roll).where('voters.unitId', 'in', unitIds).orderBy('label').execute();
}

/**
 * Returns why `user`, who owns the unit now, cannot act for `voter`, or null when they can.
 * The board can link any account to any unit, so the account or its verified address must be on the roll.
 */
export function findOwnerRefusal(voter: StoredVoter, user: User): string | null {
  if (voter.isSold) {
    return 'The previous owner already took part for this home.';
  }
  const isListed = voter.owners.some(
    ({ userId, email }) => userId === user.id || (user.isEmailVerified && email === user.email),
  );
  return isListed
    ? null
    : "You weren't listed for this home when the voter list was made. Ask your board to correct it.";
}

/** Throws unless `member` may vote, or give a proxy, for `unitId`. */
export async function getOwnVoter(
  database: Database,
  roll: Roll,
  member: Member,
  unitId: string,
): Promise<StoredVoter> {
  const voter = (await listOwnVoters(database, roll, member)).find((ownVoter) => ownVoter.unitId === unitId);
  if (voter === undefined) {
    const message = member.isTenant
      ? "Tenants can't vote. Only the home's owner can."
      : 'Only an owner on the voter list can do this for that home.';
    throw new HttpError(403, 'forbidden', message);
  }
  const refusalMessage = findOwnerRefusal(voter, await getUser(database, member.userId));
  if (refusalMessage !== null) {
    throw new HttpError(403, 'forbidden', refusalMessage);
  }
  return voter;
}

/** `not in` hashes the roll. With `not exists`, a roll newer than the table's statistics is scanned for each unit. */
function listMissingUnits(database: Database, roll: Roll): Promise<{ id: string; label: string }[]> {
  return database
    .selectFrom('units')
    .select(['id', 'label'])
    .where('communityId', '=', roll.communityId)
    .where('archivedOn', 'is', null)
    .where('id', 'not in', database.selectFrom('voters').select('unitId').where('rollId', '=', roll.id))
    .orderBy('label')
    .limit(MISSING_UNIT_LIMIT)
    .execute();
}

export async function listVoters(
  database: Database,
  member: Member,
  rollId: string,
  { search, ...pageRequest }: EndpointRequest<typeof endpoints.listVoters>,
): Promise<EndpointResponse<typeof endpoints.listVoters>> {
  const roll = await getRoll(database, member.communityId, rollId);
  const query = selectVoters(database, roll).where(
    sql<SqlBool>`(${matchesUnitLabel('units.normalizedLabel', search)} or ${matchesSearch('voters.searchText', search)}
      or exists (select from proxies where voter_id = voters.id and ${matchesSearch('normalizedHolderName', search)}))`,
  );
  const page = await listPage(database, query, pageRequest, {
    direction: 'asc',
    columns: { unitLabel: textKey, unitId: idField },
  });
  return {
    ...page,
    missingUnits: isRollActive(roll, member.today) ? await listMissingUnits(database, roll) : [],
  };
}

export async function getVoterDetail(
  database: Database,
  { communityId, now, today }: Member,
  { rollId, unitId }: { rollId: string; unitId: string },
): Promise<VoterDetail> {
  const roll = await getRoll(database, communityId, rollId);
  const voter = await getVoter(database, roll, unitId);
  const { meeting } = roll;
  const isMeetingEditable = meeting !== null && !meeting.isPublished;
  return {
    ...voter,
    meetingId: meeting?.id ?? null,
    canCheckIn: isMeetingEditable && meeting.day <= today,
    canChangeProxy: isMeetingEditable && roll.allowsProxies,
    allowsProxyBallots: roll.allowsProxyBallots,
    canCorrect: isRollActive(roll, today) && voter.votes.length === 0,
    elections: roll.elections.map((election) => ({
      ...election,
      isOpen: election.isUnclosed && election.closesAt > now,
    })),
  };
}
