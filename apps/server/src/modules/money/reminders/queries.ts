import type { CalendarDate, DeliveryStatus, UnreachableReason } from '@hoa/contract';
import { groupBy } from 'es-toolkit';
import { sql, type NotNull } from 'kysely';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import {
  findUnreachableOwnerships,
  getCombinedStatus,
  listDeliveries,
  listRecipients,
} from '../../platform/notifications';
import { selectProcessingPaymentCents } from '../payments';

/** Returns the status of each ownership's latest reminder, if its delivery was recorded. */
export async function getLatestReminderStatuses(
  database: Database,
  { communityId }: Actor,
  ownershipIds: string[],
): Promise<Map<string, DeliveryStatus>> {
  const reminders = await database
    .selectFrom('latestReminders')
    .select(['ownershipId', 'notificationId'])
    .where(isAnyOf('ownershipId', ownershipIds))
    .where('notificationId', 'is not', null)
    .$narrowType<{ notificationId: NotNull }>()
    .execute();
  const notificationIds = reminders.map((reminder) => reminder.notificationId);
  const deliveries = await listDeliveries(database, communityId, notificationIds);
  const deliveriesById = groupBy(deliveries, (delivery) => delivery.notificationId);
  return new Map(
    reminders.map(({ ownershipId, notificationId }) => [
      ownershipId,
      getCombinedStatus(deliveriesById[notificationId] ?? []),
    ]),
  );
}

export async function getLatestReminderDates(
  database: Database,
  ownershipIds: string[],
): Promise<Map<string, CalendarDate>> {
  const rows = await database
    .selectFrom('latestReminders')
    .select(['ownershipId', 'remindedOn'])
    .where(isAnyOf('ownershipId', ownershipIds))
    .execute();
  return new Map(rows.map((row) => [row.ownershipId, row.remindedOn]));
}

/** Returns those of `ownershipIds` that have a bank payment processing. */
export async function findPayingOwnershipIds(
  database: Database,
  ownershipIds: string[],
): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${ownershipIds}::uuid[]) as candidates (id)
    where ${selectProcessingPaymentCents('candidates.id')} > 0
  `.execute(database);
  return new Set(rows.map((row) => row.id));
}

export async function findUnreachableReasons(
  database: Database,
  { communityId }: Actor,
  ownershipIds: string[],
): Promise<Map<string, UnreachableReason>> {
  const recipients = await listRecipients(database, {
    communityId,
    kind: 'reminder',
    audience: { type: 'ownerships', ownershipIds },
  });
  return findUnreachableOwnerships(recipients, ownershipIds);
}

/**
 * Returns a new notification id for each of `ownershipIds` that had no reminder yet today.
 * A reminder that goes only on paper stores none, since no delivery would ever have it.
 * Writing in id order prevents deadlocks.
 */
export async function recordReminders(
  transaction: Transaction,
  actor: Actor,
  ownershipIds: string[],
): Promise<Map<string, string>> {
  const unreachableReasons = await findUnreachableReasons(transaction, actor, ownershipIds);
  const { rows } = await sql<{ ownershipId: string; notificationId: string }>`
    insert into latest_reminders (ownership_id, community_id, reminded_on, notification_id)
    select id, ${actor.communityId}::uuid, ${actor.today}::date,
      case when not ${isAnyOf('id', [...unreachableReasons.keys()])} then gen_random_uuid() end
    from unnest(${ownershipIds}::uuid[]) as id order by id
    on conflict (ownership_id) do update
      set reminded_on = excluded.reminded_on, notification_id = excluded.notification_id
      where latest_reminders.reminded_on <> excluded.reminded_on
    returning ownership_id, coalesce(notification_id, gen_random_uuid()) as notification_id
  `.execute(transaction);
  return new Map(rows.map((row) => [row.ownershipId, row.notificationId]));
}

/** Returns those of `duesChargeIds` that no other run has recorded. */
export async function recordLateFeeReminders(
  transaction: Transaction,
  { communityId }: Actor,
  duesChargeIds: string[],
): Promise<Set<string>> {
  const { rows } = await sql<{ duesChargeId: string }>`
    insert into late_fee_reminders (dues_charge_id, community_id)
    select id, ${communityId}::uuid from unnest(${duesChargeIds}::uuid[]) as id order by id
    on conflict do nothing
    returning dues_charge_id
  `.execute(transaction);
  return new Set(rows.map((row) => row.duesChargeId));
}
