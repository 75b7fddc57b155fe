import type { CalendarDate, UnreachableReason } from '@hoa/contract';
import { sql } from 'kysely';
import type { Actor } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { isAnyOf } from '../../db/expressions';
import { findUnreachableOwnerships, listRecipients } from '../notifications';
import { selectProcessingPaymentCents } from '../payments';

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
export async function findPayingAccounts(database: Database, ownershipIds: string[]): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${ownershipIds}::uuid[]) as accounts (id)
    where ${selectProcessingPaymentCents('accounts.id')} > 0
  `.execute(database);
  return new Set(rows.map((row) => row.id));
}

export async function findUnreachableAccounts(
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

/** Returns those of `ownershipIds` that had no reminder yet today. Writing in id order prevents deadlocks. */
export async function recordReminders(
  transaction: Transaction,
  { communityId, today }: Actor,
  ownershipIds: string[],
): Promise<Set<string>> {
  const { rows } = await sql<{ ownershipId: string }>`
    insert into latest_reminders (ownership_id, community_id, reminded_on)
    select distinct id, ${communityId}::uuid, ${today}::date from unnest(${ownershipIds}::uuid[]) as id order by id
    on conflict (ownership_id) do update set reminded_on = excluded.reminded_on
      where latest_reminders.reminded_on <> excluded.reminded_on
    returning ownership_id
  `.execute(transaction);
  return new Set(rows.map((row) => row.ownershipId));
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
