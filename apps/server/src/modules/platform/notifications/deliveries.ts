import {
  addSecondsToInstant,
  type DeliveryStatus,
  type Instant,
  type NotificationChannel,
} from '@hoa/contract';
import { sql, type Insertable, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { insertRows } from '../../../db/insert-rows';
import type { DB, NotificationDeliveries } from '../../../db/schema';
import { MAX_RETRY_PERIOD_SECONDS } from '../../../jobs/job-queue';
import type { IdentifiedNotification } from './notification';
import type { Recipient } from './recipients';

type Delivery = Selectable<NotificationDeliveries>;

type DeliveryTarget = Pick<
  Insertable<NotificationDeliveries>,
  'ownershipId' | 'userId' | 'channel' | 'destination'
>;

const STATUSES_BY_PRECEDENCE: DeliveryStatus[] = ['sent', 'sending', 'held', 'failed'];

function listTargets({ ownershipId, userId, deviceTokenIds, email }: Recipient): DeliveryTarget[] {
  const targets = deviceTokenIds.map((destination): DeliveryTarget => ({
    ownershipId,
    userId,
    channel: 'push',
    destination,
  }));
  if (email !== null) {
    const isRosterAddress = ownershipId !== null;
    targets.push({
      ownershipId,
      userId: isRosterAddress ? null : userId,
      channel: 'email',
      destination: email.to,
    });
  }
  return targets;
}

/** Records `notification` as `sending` to each of `recipients`, on the channels for which it has content. */
export function insertDeliveries(
  transaction: Transaction,
  notification: IdentifiedNotification,
  recipients: Recipient[],
  queuedAt: Instant,
): Promise<void> {
  const { id: notificationId, communityId, kind } = notification;
  const rows = recipients
    .flatMap(listTargets)
    .filter(({ channel }) => notification[channel] !== undefined)
    .map((target) => ({ ...target, communityId, notificationId, kind, queuedAt }));
  return insertRows(transaction, 'notificationDeliveries', rows);
}

/** `notificationId` is undefined in a job that was queued before deliveries were recorded. */
export async function setDeliveryStatus(
  { database, clock }: Context,
  notificationId: string | undefined,
  destinations: string[],
  status: DeliveryStatus,
): Promise<void> {
  if (notificationId === undefined || destinations.length === 0) {
    return;
  }
  await database
    .updateTable('notificationDeliveries')
    .set({ status, sentAt: status === 'sent' ? clock.getNow() : null })
    .where('notificationId', '=', notificationId)
    .where(isAnyOf('destination', destinations))
    .execute();
}

/** Marks as `failed` each delivery whose job has used up its retries. */
export async function failExpiredDeliveries(database: Database, now: Instant): Promise<void> {
  await database
    .updateTable('notificationDeliveries')
    .set({ status: 'failed' })
    .where('status', '=', sql.lit('sending'))
    .where('queuedAt', '<', addSecondsToInstant(now, -MAX_RETRY_PERIOD_SECONDS))
    .execute();
}

/** A notification has no deliveries until its worker has resolved the audience. */
export function listDeliveries(
  database: Database,
  communityId: string,
  notificationIds: string[],
): Promise<Delivery[]> {
  return database
    .selectFrom('notificationDeliveries')
    .selectAll()
    .where('communityId', '=', communityId)
    .where(isAnyOf('notificationId', notificationIds))
    .orderBy('id')
    .execute();
}

/** Returns `sent` once any of `deliveries` is, and `failed` once all are. */
export function getCombinedStatus(deliveries: Delivery[]): DeliveryStatus {
  const statuses = new Set(deliveries.map((delivery) => delivery.status));
  return STATUSES_BY_PRECEDENCE.find((status) => statuses.has(status)) ?? 'sending';
}

/** The number of destinations on `channel` whose delivery has one of `statuses`. */
export function selectDestinationCount(
  notificationIdColumn: string,
  channel: NotificationChannel,
  statuses: DeliveryStatus[],
): RawBuilder<number> {
  return sql`(
    select count(distinct destination) from notification_deliveries
    where notification_id = ${sql.ref(notificationIdColumn)} and channel = ${channel} and ${isAnyOf('status', statuses)}
  )`;
}

/** The ownerships to which every delivery of the notification failed. */
export function selectFailedOwnerships(
  database: Database,
  notificationId: string,
): SelectQueryBuilder<DB, 'notificationDeliveries', { ownershipId: string | null }> {
  return database
    .selectFrom('notificationDeliveries')
    .select('ownershipId')
    .where('notificationId', '=', notificationId)
    .where('ownershipId', 'is not', null)
    .groupBy('ownershipId')
    .having(sql<boolean>`bool_and(status = 'failed')`);
}
