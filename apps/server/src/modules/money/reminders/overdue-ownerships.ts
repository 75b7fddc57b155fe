import {
  getActivePlan,
  isUnreachableReason,
  sumCents,
  type DebtCollection,
  type Page,
  type PageRequest,
  type ReminderCandidate,
  type ReminderSummary,
} from '@hoa/contract';
import { partition, zip } from 'es-toolkit';
import * as v from 'valibot';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
import { createPage, decodeCursor, sequenceNumberKey } from '../../../db/pagination';
import { listDebtCollections } from '../debt-collections';
import { listOverdueOwnerships } from '../ledger';
import { findPaperOwnershipIds, findUnmailedOwnershipIds } from './paper-reminders';
import { findUnreachableReasons, getLatestReminderDates, getLatestReminderStatuses } from './queries';

const offsetKey = v.pipe(sequenceNumberKey, v.minValue(0));

/** An owner on a plan can be reminded once dues or an installment are due. */
function getPausedStatus(collection: DebtCollection): 'on_hold' | 'on_plan' | null {
  const { hold, today } = collection;
  if (hold !== null) {
    return 'on_hold';
  }
  return (getActivePlan(collection)?.nextDueDate ?? today) > today ? 'on_plan' : null;
}

/** Returns every overdue ownership, or only that of `ownershipId`, longest overdue first. */
export async function listReminderCandidates(
  database: Database,
  actor: Actor,
  ownershipId?: string,
): Promise<ReminderCandidate[]> {
  const candidates = await listOverdueOwnerships(database, actor, { ownershipId });
  const ownershipIds = candidates.map((candidate) => candidate.ownershipId);
  const [reminderDates, deliveryStatuses, collections, unreachableReasons, paperIds, unmailedIds] =
    await Promise.all([
      getLatestReminderDates(database, ownershipIds),
      getLatestReminderStatuses(database, actor, ownershipIds),
      listDebtCollections(database, actor.today, candidates),
      findUnreachableReasons(database, actor, ownershipIds),
      findPaperOwnershipIds(database, actor, ownershipIds),
      findUnmailedOwnershipIds(database, actor),
    ]);

  function getReachableStatus(collection: DebtCollection): ReminderCandidate['status'] {
    if (collection.processingPaymentCents > 0) {
      return 'payment_processing';
    }
    return reminderDates.get(collection.ownershipId) === actor.today ? 'reminded_today' : 'ready';
  }

  return zip(candidates, collections).map(([candidate, collection]) => {
    const id = candidate.ownershipId;
    const unreachableReason = paperIds.has(id) ? undefined : unreachableReasons.get(id);
    return {
      ...candidate,
      id,
      status: getPausedStatus(collection) ?? unreachableReason ?? getReachableStatus(collection),
      isOnPaper: paperIds.has(id),
      needsMailing: unmailedIds.has(id),
      lastRemindedOn: reminderDates.get(id) ?? null,
      deliveryStatus: deliveryStatuses.get(id) ?? null,
    };
  });
}

/** Unreachable ownerships come last. The summary needs the status of every ownership, so the page is cut in memory. */
export async function getReminderPage(
  database: Database,
  actor: Actor,
  { cursor, limit }: PageRequest,
): Promise<Page<ReminderCandidate> & { summary: ReminderSummary }> {
  const offset = decodeCursor(offsetKey, cursor) ?? 0;
  const candidates = await listReminderCandidates(database, actor);
  const [unreachable, reachable] = partition(candidates, ({ status }) => isUnreachableReason(status));
  return {
    ...createPage([...reachable, ...unreachable].slice(offset), limit, () => offset + limit),
    summary: {
      accountCount: candidates.length,
      overdueCents: sumCents(candidates.map((candidate) => candidate.overdueCents)),
      readyCount: candidates.filter(({ status }) => status === 'ready').length,
      unreachableCount: unreachable.length,
    },
  };
}
