import type { NotificationKind, UnreachableReason } from '@hoa/contract';
import { groupBy, uniqBy } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { mapInSlices } from '../../../concurrency/slices';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { isCurrentOwnership } from '../../people/communities';
import type { Notification } from './notification';
import { loadPreferenceCheck } from './preferences';

/** Returns those of `ownershipIds` on which none of `recipients` gets a push or an e-mail, each with the reason. */
export function findUnreachableOwnerships(
  recipients: Recipient[],
  ownershipIds: string[],
): Map<string, UnreachableReason> {
  const recipientsByOwnership = groupBy(recipients, (recipient) => recipient.ownershipId ?? '');
  const reasons = new Map<string, UnreachableReason>();
  for (const ownershipId of ownershipIds) {
    const residents = recipientsByOwnership[ownershipId] ?? [];
    if (residents.every(({ email, deviceTokenIds }) => email === null && deviceTokenIds.length === 0)) {
      reasons.set(
        ownershipId,
        residents.some(({ hasAddress }) => hasAddress) ? 'unsubscribed' : 'no_address',
      );
    }
  }
  return reasons;
}

type RecipientQuery = Pick<Notification, 'communityId' | 'kind' | 'audience' | 'excludedUserId'>;

/** These go to users whose membership never began or has just ended. */
const NON_MEMBER_KINDS: NotificationKind[] = ['join_decision', 'access_revoked'];

/** A resident row, or a member who is addressed directly. A person with several units is several contacts. */
interface Contact {
  /** Null for a tenant: reaching them does not reach the unit's owners. */
  ownershipId: string | null;
  /** Null for a person who cannot open the record in the app. */
  userId: string | null;
  email: string | null;
  /** The key of the person's preferences: the address of their account, or else the one on the roster. */
  subscriberEmail: string | null;
}

export interface EmailRecipient {
  to: string;
  subscriberEmail: string;
  isOnApp: boolean;
}

/** A contact with the channels that their preferences allow, which may be none. */
export interface Recipient {
  ownershipId: string | null;
  userId: string | null;
  hasAddress: boolean;
  deviceTokenIds: string[];
  email: EmailRecipient | null;
}

/** A seller keeps their resident row, but can no longer open the records of the closed ownership. */
function selectResidentContacts(communityId: string, condition: RawBuilder<SqlBool>): RawBuilder<Contact> {
  return sql`
    select case when residents.resident_type = 'owner' then residents.ownership_id end as ownership_id,
      case when ownerships.closed_on is null then users.id end as user_id,
      coalesce(residents.email, users.email) as email, coalesce(users.email, residents.email) as subscriber_email
    from residents
    join ownerships on ownerships.id = residents.ownership_id
    left join memberships on memberships.id = residents.membership_id and memberships.status = 'active'
    left join users on users.id = memberships.user_id
    where residents.community_id = ${communityId} and residents.removed_at is null and ${condition}
  `;
}

function selectOwnerContacts(communityId: string, ownershipIds: string[]): RawBuilder<Contact> {
  return selectResidentContacts(
    communityId,
    sql`residents.resident_type = 'owner' and ${isAnyOf('residents.ownershipId', ownershipIds)}`,
  );
}

function selectUserContacts(condition: RawBuilder<SqlBool>): RawBuilder<Contact> {
  return sql`
    select null::uuid as ownership_id, users.id as user_id, users.email, users.email as subscriber_email
    from users where ${condition}
  `;
}

function selectMemberContacts(communityId: string, condition: RawBuilder<SqlBool>): RawBuilder<Contact> {
  return selectUserContacts(sql`users.id in (
    select user_id from memberships where community_id = ${communityId} and status = 'active' and ${condition}
  )`);
}

function selectCommunityContacts(communityId: string): RawBuilder<Contact> {
  const hasNoUnit = sql<SqlBool>`not exists (
    select from residents
    join ownerships on ownerships.id = residents.ownership_id and ownerships.closed_on is null
    where residents.membership_id = memberships.id
  )`;
  return sql`
    ${selectResidentContacts(communityId, isCurrentOwnership)}
    union all ${selectMemberContacts(communityId, hasNoUnit)}
  `;
}

function selectContacts({ communityId, kind, audience }: RecipientQuery): RawBuilder<Contact> {
  switch (audience.type) {
    case 'addresses':
      return sql`
        select null::uuid as ownership_id, null::uuid as user_id, email, email as subscriber_email
        from unnest(${audience.emails}::text[]) as email
      `;
    case 'board':
      return selectMemberContacts(communityId, sql`role = 'board'`);
    case 'community':
      return selectCommunityContacts(communityId);
    case 'ownership':
      return selectOwnerContacts(communityId, [audience.ownershipId]);
    case 'ownerships':
      return selectOwnerContacts(communityId, audience.ownershipIds);
    case 'residents':
      return selectResidentContacts(communityId, isAnyOf('residents.id', audience.residentIds));
    case 'users':
      return NON_MEMBER_KINDS.includes(kind)
        ? selectUserContacts(isAnyOf('users.id', audience.userIds))
        : selectMemberContacts(communityId, isAnyOf('memberships.userId', audience.userIds));
  }
}

/** Resolves `query.audience` and applies each person's preferences, in two queries. */
export async function listRecipients(database: Database, query: RecipientQuery): Promise<Recipient[]> {
  const { rows } = await sql<Contact & { deviceTokenIds: string[] }>`
    select *, array(select id from device_tokens where device_tokens.user_id = contacts.user_id) as device_token_ids
    from (${selectContacts(query)}) as contacts
    order by email, user_id nulls last
  `.execute(database);
  const contacts = rows.filter(({ userId }) => userId === null || userId !== query.excludedUserId);
  const subscriberEmails = contacts.flatMap((contact) => contact.subscriberEmail ?? []);
  const isEnabled = await loadPreferenceCheck(database, query.communityId, subscriberEmails);

  return mapInSlices(contacts, ({ ownershipId, userId, email, subscriberEmail, deviceTokenIds }) => {
    if (email === null || subscriberEmail === null) {
      return { ownershipId, userId, hasAddress: false, deviceTokenIds: [], email: null };
    }
    const emailRecipient = { to: email, subscriberEmail, isOnApp: userId !== null };
    return {
      ownershipId,
      userId,
      hasAddress: true,
      deviceTokenIds: isEnabled(subscriberEmail, query.kind, 'push') ? deviceTokenIds : [],
      email: isEnabled(subscriberEmail, query.kind, 'email') ? emailRecipient : null,
    };
  });
}

/** An address that several of `recipients` share appears once. */
export function listEmailRecipients(recipients: Recipient[]): EmailRecipient[] {
  const emailRecipients = recipients.flatMap((recipient) => recipient.email ?? []);
  return uniqBy(emailRecipients, ({ to }) => to);
}
