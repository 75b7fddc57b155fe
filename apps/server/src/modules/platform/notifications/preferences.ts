import {
  canViewBoardRecords,
  canViewOwnerRecords,
  isNotificationEnabled,
  isNotificationOptional,
  NOTIFICATION_CHANNELS,
  NOTIFICATION_KINDS,
  NOTIFICATION_POLICIES,
  type NotificationChannel,
  type NotificationKind,
  type NotificationPreference,
  type User,
} from '@hoa/contract';
import { groupBy } from 'es-toolkit';
import type { Insertable } from 'kysely';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { NotificationPreferences } from '../../../db/schema';
import { ConflictError } from '../../../errors';
import { getUser } from '../../people/auth';

type PreferenceCheck = (
  subscriberEmail: string,
  kind: NotificationKind,
  channel: NotificationChannel,
) => boolean;

/** Returns a function that tells whether one of `subscriberEmails` receives a kind on a channel. */
export async function loadPreferenceCheck(
  database: Database,
  communityId: string,
  subscriberEmails: string[],
): Promise<PreferenceCheck> {
  const rows = await database
    .selectFrom('notificationPreferences')
    .select(['subscriberEmail', 'kind', 'channel', 'isEnabled'])
    .where('communityId', '=', communityId)
    .where(isAnyOf('subscriberEmail', subscriberEmails))
    .execute();
  const rowsBySubscriber = groupBy(rows, (row) => row.subscriberEmail);
  return (subscriberEmail, kind, channel) => {
    const preference = rowsBySubscriber[subscriberEmail]?.find(
      (row) => row.kind === kind && row.channel === channel,
    );
    return isNotificationEnabled(kind, channel, preference?.isEnabled);
  };
}

export async function upsertPreference(
  database: Database,
  preference: Insertable<NotificationPreferences>,
): Promise<void> {
  await database
    .insertInto('notificationPreferences')
    .values(preference)
    .onConflict((conflict) =>
      conflict
        .columns(['communityId', 'subscriberEmail', 'kind', 'channel'])
        .doUpdateSet({ isEnabled: preference.isEnabled }),
    )
    .execute();
}

/** Gives `newEmail` the choices of `user`. The current address keeps them too, for a co-owner who shares it. */
export async function copyPreferences(transaction: Transaction, user: User, newEmail: string): Promise<void> {
  const preferences = await transaction
    .selectFrom('notificationPreferences')
    .select(['communityId', 'kind', 'channel', 'isEnabled'])
    .where(
      'communityId',
      'in',
      transaction.selectFrom('memberships').select('communityId').where('userId', '=', user.id),
    )
    .where('subscriberEmail', '=', user.email)
    .execute();
  for (const preference of preferences) {
    await upsertPreference(transaction, { ...preference, userId: user.id, subscriberEmail: newEmail });
  }
}

function hasToggle(member: Member, kind: NotificationKind, channel: NotificationChannel): boolean {
  const { isBoardOnly, isOwnerOnly } = NOTIFICATION_POLICIES[kind];
  return (
    isNotificationOptional(kind, channel) &&
    (!isBoardOnly || canViewBoardRecords(member)) &&
    (!isOwnerOnly || canViewOwnerRecords(member))
  );
}

export async function listMemberPreferences(
  database: Database,
  member: Member,
): Promise<NotificationPreference[]> {
  const { email } = await getUser(database, member.userId);
  const isEnabled = await loadPreferenceCheck(database, member.communityId, [email]);
  return NOTIFICATION_KINDS.flatMap((kind) =>
    NOTIFICATION_CHANNELS.map((channel) => ({ kind, channel, isEnabled: isEnabled(email, kind, channel) })),
  ).filter(({ kind, channel }) => hasToggle(member, kind, channel));
}

export async function setMemberPreference(
  database: Database,
  member: Member,
  preference: NotificationPreference,
): Promise<void> {
  const { communityId, userId } = member;
  if (!hasToggle(member, preference.kind, preference.channel)) {
    throw new ConflictError('notification_not_optional', "This notification can't be turned on or off.");
  }
  const { email } = await getUser(database, userId);
  await upsertPreference(database, { ...preference, communityId, userId, subscriberEmail: email });
}
