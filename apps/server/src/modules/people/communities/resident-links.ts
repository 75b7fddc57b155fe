import {
  EMAIL_SOURCE_MESSAGE,
  isSameText,
  listSearchWords,
  type Instant,
  type Resident,
  type ResidentType,
  type RosterChoice,
  type User,
} from '@hoa/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { ConflictError, ValidationError } from '../../../errors';
import { getUser } from '../auth';

type MemberIdentity = Pick<Member, 'communityId' | 'userId' | 'membershipId'>;

interface RosterRow extends Resident {
  isMatchable: SqlBool;
}

/** A condition on a `residents` row: the board vouches for its address, so a join may match it. */
export const isMatchable = sql<SqlBool>`not (residents.is_created_by_join or residents.needs_join_approval)`;

function lockResidentsOfOwnership(transaction: Transaction, ownershipId: string): Promise<RosterRow[]> {
  return transaction
    .selectFrom('residents')
    .selectAll()
    .select(isMatchable.as('isMatchable'))
    .where('ownershipId', '=', ownershipId)
    .orderBy('residentType')
    .orderBy('sequenceNumber')
    .forNoKeyUpdate()
    .execute();
}

/**
 * Returns the unlinked row that `user` is. A household often shares one address, or has it on one row only, so the
 * address decides whether they belong to the household, and the name which of its people they are.
 */
function findResidentByEmail(residents: Resident[], user: User): Resident | undefined {
  const unlinkedResidents = residents.filter(({ membershipId }) => membershipId === null);
  const addressees = unlinkedResidents.filter(({ email }) => email === user.email);
  const housemates = unlinkedResidents.filter(
    ({ email, residentType }) => email === null && residentType === addressees[0]?.residentType,
  );
  const [firstName] = listSearchWords(user.name);
  return (
    [...addressees, ...housemates].find(({ name }) => isSameText(name, user.name)) ??
    addressees.find(({ name }) => listSearchWords(name)[0] === firstName) ??
    addressees[0]
  );
}

/** Returns undefined when `residentId` is null, which asks for a new row. */
function findChosenResident(residents: Resident[], residentId: string | null): Resident | undefined {
  const resident = residents.find(({ id, membershipId }) => id === residentId && membershipId === null);
  if (residentId !== null && resident === undefined) {
    const message = 'That person has just joined or left this unit. Choose again.';
    throw new ConflictError('resident_unavailable', message, 'residentId');
  }
  return resident;
}

function getChosenEmail(resident: Resident, user: User, { emailSource }: RosterChoice): string {
  if (resident.email === null || resident.email === user.email || emailSource === 'user') {
    return user.email;
  }
  if (emailSource === undefined) {
    throw new ValidationError({ emailSource: EMAIL_SOURCE_MESSAGE });
  }
  return resident.email;
}

/**
 * Gives a membership access to `ownershipId` through one resident row, and returns that row's type.
 * The caller holds the ownership lock and decides whether the user is entitled to it.
 */
export async function linkMemberToOwnership(
  transaction: Transaction,
  { communityId, userId, membershipId }: MemberIdentity,
  ownershipId: string,
  choice: RosterChoice = {},
): Promise<ResidentType> {
  const user = await getUser(transaction, userId);
  const residents = await lockResidentsOfOwnership(transaction, ownershipId);
  const linkedResident = residents.find((resident) => resident.membershipId === membershipId);
  if (linkedResident !== undefined) {
    return linkedResident.residentType;
  }

  const matchableResidents = residents.filter((resident) => resident.isMatchable);
  const resident =
    choice.residentId === undefined
      ? findResidentByEmail(matchableResidents, user)
      : findChosenResident(residents, choice.residentId);
  // An address on a tenant's row must not make its user an owner, even when another member holds that row.
  const listedType = (resident ?? matchableResidents.find(({ email }) => email === user.email))?.residentType;
  const residentType = choice.residentType ?? listedType ?? 'owner';
  if (resident === undefined) {
    const { name, email } = user;
    await transaction
      .insertInto('residents')
      .values({ communityId, ownershipId, membershipId, name, email, residentType, isCreatedByJoin: true })
      .execute();
    return residentType;
  }

  const { id } = resident;
  const changes = { email: getChosenEmail(resident, user, choice), residentType };
  await assertNoEditConflict(transaction, 'residents', { id, baseRevision: choice.baseRevision, changes });
  await transaction
    .updateTable('residents')
    .set({ ...changes, membershipId, removedAt: null, needsJoinApproval: false })
    .where('id', '=', id)
    .execute();
  return residentType;
}

// Conditions on a `residents` row.
const isOwner = sql<SqlBool>`residents.resident_type = 'owner'`;
const isOnlyOwner = sql<SqlBool>`${isOwner} and not exists (
  select from residents as others
  where others.ownership_id = residents.ownership_id and others.resident_type = 'owner' and others.id <> residents.id
)`;
const hasEntries = sql<SqlBool>`exists (select from ledger_entries where ownership_id = residents.ownership_id)`;
const hasPayments = sql<SqlBool>`exists (
  select from ledger_entries where ownership_id = residents.ownership_id and kind = 'payment'
)`;
const isNamedOnLedger = sql<SqlBool>`(${isOwner} and ${hasPayments}) or (${isOnlyOwner} and ${hasEntries})`;

const isSeller = sql<SqlBool>`exists (
  select from ownerships where ownerships.id = residents.ownership_id and closed_on is not null
)`;

const memberEmail = sql<string>`(
  select users.email from memberships join users on users.id = memberships.user_id
  where memberships.id = residents.membership_id
)`;

/** `removed_at` stops a row's e-mails. Those to an address other than the member's own go on. */
function selectRemovedAt(now: Instant): RawBuilder<Instant | null> {
  return sql`case when residents.email is null or residents.email = ${memberEmail} then ${now}::timestamptz end`;
}

/** For a member who leaves the community. A row that only their join created goes, unless records rely on it. */
export async function unlinkResidentsOfMembership(
  transaction: Transaction,
  membershipId: string,
  now: Instant,
): Promise<void> {
  await transaction
    .deleteFrom('residents')
    .where((builder) => builder.and({ membershipId, isCreatedByJoin: true }))
    .where(sql<SqlBool>`not (${isNamedOnLedger} or ${isSeller})`)
    .execute();
  await transaction
    .updateTable('residents')
    .set({
      membershipId: null,
      removedAt: selectRemovedAt(now),
      // An edit by the board clears `is_created_by_join`, which would otherwise make the row match again.
      needsJoinApproval: sql`needs_join_approval or is_created_by_join`,
    })
    .where('membershipId', '=', membershipId)
    .execute();
}

interface UnitLink {
  membershipId: string;
  ownershipId: string;
}

export async function hasUnitLink(database: Database, link: UnitLink): Promise<boolean> {
  const resident = await database
    .selectFrom('residents')
    .select('id')
    .where((builder) => builder.and(link))
    .executeTakeFirst();
  return resident !== undefined;
}

/** Keeps the member's address from opening the units that list it, or only that of `ownershipId`, without approval. */
export async function requireJoinApproval(
  transaction: Transaction,
  { membershipId, ownershipId }: { membershipId: string; ownershipId?: string },
): Promise<void> {
  const query = transaction
    .updateTable('residents')
    .from(['memberships', 'users'])
    .set({ needsJoinApproval: true })
    .where('memberships.id', '=', membershipId)
    .whereRef('users.id', '=', 'memberships.userId')
    .whereRef('residents.communityId', '=', 'memberships.communityId')
    .whereRef('residents.email', '=', 'users.email')
    .where('residents.membershipId', 'is distinct from', membershipId);
  await (ownershipId === undefined ? query : query.where('ownershipId', '=', ownershipId)).execute();
}

/**
 * For a unit that is not, or no longer, the member's home. A row that only their join created goes, unless it is the
 * only name on a ledger with payments.
 */
export async function unlinkResident(transaction: Transaction, link: UnitLink, now: Instant): Promise<void> {
  await transaction
    .deleteFrom('residents')
    .where((builder) => builder.and({ ...link, isCreatedByJoin: true }))
    .where(sql<SqlBool>`not (${isOnlyOwner} and ${hasPayments})`)
    .execute();
  await transaction
    .updateTable('residents')
    .set({ membershipId: null, removedAt: selectRemovedAt(now), needsJoinApproval: true })
    .where((builder) => builder.and(link))
    .execute();
  await requireJoinApproval(transaction, link);
}

/** For a unit that was sold or archived. The row stays, and keeps getting mail about its own ledger. */
export async function unlinkAndKeepResident(transaction: Transaction, link: UnitLink): Promise<void> {
  await transaction
    .updateTable('residents')
    .set({
      membershipId: null,
      formerMembershipId: link.membershipId,
      email: sql`coalesce(residents.email, ${memberEmail})`,
    })
    .where((builder) => builder.and(link))
    .execute();
}
