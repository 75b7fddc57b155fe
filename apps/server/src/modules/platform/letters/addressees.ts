import {
  endpoints,
  LETTER_POLICIES,
  type DeliveryPreference,
  type EndpointRequest,
  type EndpointResponse,
  type LetterKind,
  type OwnerPreference,
  type PaperReason,
  type PaperRule,
} from '@hoa/contract';
import { groupBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { mapInSlices } from '../../../concurrency/slices';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { ConflictError, ForbiddenError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';
import {
  getOwnership,
  lockCommunity,
  lockOwnership,
  setResidentDeliveryPreference,
  updateResidentFields,
  updateUnitFields,
} from '../../people/communities';
import { findUnreachableOwnerships, listRecipients } from '../notifications';

/** Why a letter needs paper from the day of its issue. */
export type PaperNeed = Exclude<PaperReason, 'held' | 'unopened'>;

/** Responses omit `email`. */
export interface LetterRecipient {
  name: string;
  email: string | null;
  isOnApp: boolean;
  hasEmail: boolean;
}

/** An ownership, and how a letter of one kind would reach it now. */
export interface Addressee {
  ownershipId: string;
  unitId: string;
  unitLabel: string;
  recipients: LetterRecipient[];
  mailingAddress: string | null;
  prefersPaper: boolean;
  isReachableOnline: boolean;
}

/** The postal address of the enclosing query's `units` row. Most rosters give only its street line. */
export const unitPostalAddress = sql<string | null>`units.street_address || coalesce((
  select chr(10) || unit_locality from communities
  where communities.id = units.community_id and unit_locality <> ''
    and units.street_address !~ '[[:space:],][0-9]{5}(-[0-9]{4})?$'
), '')`;

/**
 * Where paper goes for the enclosing query's `ownerships` and `units` rows: to an owner's address, or else the unit's.
 * After a sale, mail to the unit would reach the buyer.
 */
export function selectMailingAddress(): RawBuilder<string | null> {
  return sql`coalesce((
    select residents.mailing_address from residents
    where residents.ownership_id = ownerships.id and resident_type = 'owner' and residents.mailing_address is not null
    order by delivery_preference = 'paper' desc, residents.sequence_number limit 1
  ), case when ownerships.closed_on is null then ${unitPostalAddress} end)`;
}

export async function listAddressees(
  database: Database,
  communityId: string,
  kind: LetterKind,
  ownershipIds: string[],
): Promise<Addressee[]> {
  const ownerQuery = database
    .selectFrom('residents')
    .select(['residents.name', 'email', 'deliveryPreference'])
    .select(sql<boolean>`removed_at is null and membership_id is not null`.as('isOnApp'))
    .where('ownershipId', '=', sql.ref<string>('ownerships.id'))
    .where('residentType', '=', 'owner')
    .orderBy('sequenceNumber');
  const ownerships = await database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .select(['ownerships.id as ownershipId', 'unitId', 'label as unitLabel'])
    .select([selectMailingAddress().as('mailingAddress'), jsonArrayFrom(ownerQuery).as('owners')])
    .where('ownerships.communityId', '=', communityId)
    .where(isAnyOf('ownerships.id', ownershipIds))
    .orderBy('label')
    .execute();
  const contacts = await listRecipients(database, {
    communityId,
    kind: LETTER_POLICIES[kind].notificationKind,
    audience: { type: 'ownerships', ownershipIds },
  });
  const contactsByOwnership = groupBy(contacts, (contact) => contact.ownershipId ?? '');
  const unreachableReasons = findUnreachableOwnerships(contacts, ownershipIds);

  return mapInSlices(ownerships, ({ owners, ...ownership }) => {
    const ownContacts = contactsByOwnership[ownership.ownershipId] ?? [];
    return {
      ...ownership,
      recipients: owners.map(({ name, email, isOnApp }) => ({
        name,
        email,
        isOnApp,
        hasEmail: ownContacts.some((contact) => contact.email?.to === email),
      })),
      prefersPaper: owners.some(({ deliveryPreference }) => deliveryPreference === 'paper'),
      isReachableOnline: !unreachableReasons.has(ownership.ownershipId),
    };
  });
}

export function getPaperNeed(
  paperRule: PaperRule,
  { prefersPaper, isReachableOnline }: Addressee,
): PaperNeed | null {
  if (paperRule === 'on_request') {
    return null;
  }
  if (paperRule !== 'when_needed') {
    return 'required';
  }
  if (prefersPaper) {
    return 'preferred';
  }
  return isReachableOnline ? null : 'unreachable';
}

/** Returns those of `ownershipIds` that prefer paper, or that no push or e-mail of `kind` reaches. */
export async function listPaperAddressees(
  database: Database,
  communityId: string,
  kind: LetterKind,
  ownershipIds: string[],
): Promise<Addressee[]> {
  const addressees = await listAddressees(database, communityId, kind, ownershipIds);
  return addressees.filter((addressee) => getPaperNeed('when_needed', addressee) !== null);
}

async function getMailingAddress(database: Database, ownershipId: string): Promise<string | null> {
  const { mailingAddress } = await database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .select(selectMailingAddress().as('mailingAddress'))
    .where('ownerships.id', '=', ownershipId)
    .executeTakeFirstOrThrow();
  return mailingAddress;
}

function listOwnerPreferences(
  database: Database,
  member: Member,
  ownershipId: string,
): Promise<OwnerPreference[]> {
  return database
    .selectFrom('residents')
    .select(['id as residentId', 'name', 'deliveryPreference', 'deliveryPreferenceSetAt as setAt'])
    .select(selectAuthorName('residents.deliveryPreferenceSetBy').as('setByName'))
    .select(sql<boolean>`membership_id is not distinct from ${member.membershipId}`.as('isMine'))
    .where((builder) => builder.and({ ownershipId, residentType: 'owner' }))
    .orderBy('sequenceNumber')
    .execute();
}

export function addMailingAddress(
  database: Database,
  member: Member,
  unitId: string,
  { mailingAddress, ...key }: EndpointRequest<typeof endpoints.addMailingAddress>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockCommunity(transaction, member.communityId);
    const { ownershipId, closedOn } = await lockOwnership(transaction, member, { ...key, unitId });
    const currentAddress = await getMailingAddress(transaction, ownershipId);
    if (currentAddress === mailingAddress) {
      return;
    }
    if (currentAddress !== null) {
      throw new ConflictError('address_exists', `Someone has just added an address: ${currentAddress}`);
    }
    const [owner] = await listOwnerPreferences(transaction, member, ownershipId);
    if (owner !== undefined) {
      await updateResidentFields(transaction, member, owner.residentId, { name: owner.name, mailingAddress });
    } else if (closedOn === null) {
      await updateUnitFields(transaction, member, unitId, { streetAddress: mailingAddress });
    } else {
      throw new ConflictError(
        'no_owner',
        "This home's seller was never named, so there is nobody to write to.",
      );
    }
  });
}

export async function getDeliveryPreferences(
  database: Database,
  member: Member,
  unitId: string,
): Promise<EndpointResponse<typeof endpoints.getDeliveryPreferences>> {
  const { ownershipId } = await getOwnership(database, member, { unitId });
  const [owners, mailingAddress] = await Promise.all([
    listOwnerPreferences(database, member, ownershipId),
    getMailingAddress(database, ownershipId),
  ]);
  return { owners, mailingAddress };
}

export function setDeliveryPreference(
  database: Database,
  member: Member,
  unitId: string,
  deliveryPreference: DeliveryPreference,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { ownershipId } = await lockOwnership(transaction, member, { unitId });
    const owners = await listOwnerPreferences(transaction, member, ownershipId);
    const owner = owners.find(({ isMine }) => isMine);
    if (owner === undefined) {
      throw new ForbiddenError();
    }
    await setResidentDeliveryPreference(transaction, member, owner.residentId, deliveryPreference);
  });
}
