import {
  isUnreachableReason,
  sumCents,
  type CalendarDate,
  type Page,
  type PageRequest,
  type ReminderAccount,
  type ReminderSummary,
} from '@hoa/contract';
import { partition } from 'es-toolkit';
import * as v from 'valibot';
import type { Actor } from '../../context';
import type { Database } from '../../db/connection';
import { isAnyOf } from '../../db/expressions';
import { createPage, decodeCursor, sequenceNumberKey } from '../../db/pagination';
import { listOverdueAccounts } from '../ledger';
import { selectProcessingPaymentCents } from '../payments';
import { findUnreachableAccounts } from './queries';

interface AccountState {
  lastRemindedOn: CalendarDate | null;
  processingCents: number;
}

const offsetKey = v.pipe(sequenceNumberKey, v.minValue(0));

async function getAccountStates(
  database: Database,
  ownershipIds: string[],
): Promise<Map<string, AccountState>> {
  const rows = await database
    .selectFrom('ownerships')
    .leftJoin('latestReminders', 'latestReminders.ownershipId', 'ownerships.id')
    .select(['id', 'remindedOn as lastRemindedOn'])
    .select(selectProcessingPaymentCents('ownerships.id').as('processingCents'))
    .where(isAnyOf('id', ownershipIds))
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

function getReachableStatus(state: AccountState | undefined, today: CalendarDate): ReminderAccount['status'] {
  if (state !== undefined && state.processingCents > 0) {
    return 'payment_processing';
  }
  return state?.lastRemindedOn === today ? 'reminded_today' : 'ready';
}

/** Returns every overdue account, or only that of `ownershipId`, longest overdue first. */
export async function listReminderAccounts(
  database: Database,
  actor: Actor,
  ownershipId?: string,
): Promise<ReminderAccount[]> {
  const accounts = await listOverdueAccounts(database, actor, { ownershipId });
  const ownershipIds = accounts.map((account) => account.ownershipId);
  const [states, unreachableReasons] = await Promise.all([
    getAccountStates(database, ownershipIds),
    findUnreachableAccounts(database, actor, ownershipIds),
  ]);
  return accounts.map((account) => {
    const state = states.get(account.ownershipId);
    return {
      ...account,
      id: account.ownershipId,
      status: unreachableReasons.get(account.ownershipId) ?? getReachableStatus(state, actor.today),
      lastRemindedOn: state?.lastRemindedOn ?? null,
    };
  });
}

/** Unreachable accounts come last. The summary needs the status of every account, so the page is cut in memory. */
export async function getReminderAccountPage(
  database: Database,
  actor: Actor,
  { cursor, limit }: PageRequest,
): Promise<Page<ReminderAccount> & { summary: ReminderSummary }> {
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
