import {
  isUnreachableReason,
  sumCents,
  type Page,
  type PageRequest,
  type ReminderCandidate,
  type ReminderSummary,
} from '@hoa/contract';
import { partition } from 'es-toolkit';
import * as v from 'valibot';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
import { createPage, decodeCursor, sequenceNumberKey } from '../../../db/pagination';
import { listOverdueOwnerships } from '../ledger';
import {
  findPayingAccounts,
  findUnreachableAccounts,
  getLatestReminderDates,
  getLatestReminderStatuses,
} from './queries';

const offsetKey = v.pipe(sequenceNumberKey, v.minValue(0));

/** Returns every overdue account, or only that of `ownershipId`, longest overdue first. */
export async function listReminderAccounts(
  database: Database,
  actor: Actor,
  ownershipId?: string,
): Promise<ReminderCandidate[]> {
  const accounts = await listOverdueOwnerships(database, actor, { ownershipId });
  const ownershipIds = accounts.map((account) => account.ownershipId);
  const [reminderDates, deliveryStatuses, payingIds, unreachableReasons] = await Promise.all([
    getLatestReminderDates(database, ownershipIds),
    getLatestReminderStatuses(database, actor, ownershipIds),
    findPayingAccounts(database, ownershipIds),
    findUnreachableAccounts(database, actor, ownershipIds),
  ]);

  function getReachableStatus(id: string): ReminderCandidate['status'] {
    if (payingIds.has(id)) {
      return 'payment_processing';
    }
    return reminderDates.get(id) === actor.today ? 'reminded_today' : 'ready';
  }

  return accounts.map((account) => {
    const id = account.ownershipId;
    const status = unreachableReasons.get(id) ?? getReachableStatus(id);
    return {
      ...account,
      id,
      status,
      lastRemindedOn: reminderDates.get(id) ?? null,
      deliveryStatus: deliveryStatuses.get(id) ?? null,
    };
  });
}

/** Unreachable accounts come last. The summary needs the status of every account, so the page is cut in memory. */
export async function getReminderPage(
  database: Database,
  actor: Actor,
  { cursor, limit }: PageRequest,
): Promise<Page<ReminderCandidate> & { summary: ReminderSummary }> {
  const offset = decodeCursor(offsetKey, cursor) ?? 0;
  const accounts = await listReminderAccounts(database, actor);
  const [unreachable, reachable] = partition(accounts, ({ status }) => isUnreachableReason(status));
  return {
    ...createPage([...reachable, ...unreachable].slice(offset), limit, () => offset + limit),
    summary: {
      accountCount: accounts.length,
      overdueCents: sumCents(accounts.map((account) => account.overdueCents)),
      readyCount: accounts.filter(({ status }) => status === 'ready').length,
      unreachableCount: unreachable.length,
    },
  };
}
