// Stores and loads what `decideLateFees` needs.

import { setImmediate } from 'node:timers/promises';
import {
  addCalendarDays,
  decideLateFees,
  MIN_CALENDAR_DATE,
  type CalendarDate,
  type FeeFreeRange,
  type LateFeeDecision,
  type LateFeeEntry,
  type StateLimitSettings,
} from '@hoa/contract';
import { chunk, groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { stateLimitSettings } from '../../people/communities';
import { feeFreeRanges } from './plans-and-holds';

/** Each ownership's whole history is loaded, so this bounds memory. */
const OWNERSHIP_BATCH_SIZE = 5;

interface DuesKey {
  id: string;
  ownershipId: string;
}

/** Records the days that end with a late fee of zero. The caller must hold the community lock. */
export async function recordLateFeeChange(
  transaction: Transaction,
  { communityId, today }: Actor,
  { previousCents, newCents }: { previousCents: number; newCents: number },
): Promise<void> {
  if (previousCents > 0 && newCents > 0) {
    return;
  }
  // A community that was created without a fee has no open row yet.
  await transaction
    .insertInto('lateFeePauses')
    .values({ communityId, startDate: previousCents === 0 ? MIN_CALENDAR_DATE : today })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (newCents > 0) {
    await transaction
      .updateTable('lateFeePauses')
      .set({ endDate: addCalendarDays(today, -1) })
      .where('communityId', '=', communityId)
      .where('endDate', 'is', null)
      .execute();
  }
}

interface FeeConditions {
  ownershipId: string;
  isPaymentProcessing: boolean;
  feeFreeRanges: FeeFreeRange[];
  limitSettings: StateLimitSettings;
}

export function listFeeConditions(database: Database, ownershipIds: string[]): Promise<FeeConditions[]> {
  const isPaymentProcessing = sql<boolean>`exists (
    select from payment_attempts where ownership_id = ownerships.id and status = 'processing'
  )`;
  return database
    .selectFrom('ownerships')
    .innerJoin('communities', 'communities.id', 'ownerships.communityId')
    .select(['ownerships.id as ownershipId', isPaymentProcessing.as('isPaymentProcessing')])
    .select([feeFreeRanges.as('feeFreeRanges'), stateLimitSettings.as('limitSettings')])
    .where(isAnyOf('ownerships.id', ownershipIds))
    .execute();
}

export function listDatedEntries(
  database: Database,
  ownershipIds: string[],
): Promise<(LateFeeEntry & { ownershipId: string })[]> {
  return database
    .selectFrom('ledgerEntries')
    .select(['id', 'ownershipId', 'sequenceNumber', 'kind', 'type', 'amountCents'])
    .select(['dueDate', 'periodStart', 'periodEnd', 'lateFeeDate', 'lateFeeCents', 'decidedSequenceNumber'])
    .select(['duesChargeId', 'isVoidedAutomatically', 'reversalType', 'reversedPaymentId'])
    .select([
      sql<CalendarDate>`coalesce(effective_on, posted_on)`.as('date'),
      sql<boolean>`voided_at is not null`.as('isVoid'),
      sql<string[]>`selected_charge_ids || reopened_charge_ids`.as('chargeIds'),
    ])
    .where(isAnyOf('ownershipId', ownershipIds))
    .execute();
}

/** Returns each of `dues` with the decision that `decideLateFees` makes on `date`. It writes nothing. */
export async function listLateFeeDecisions<Dues extends DuesKey>(
  database: Database,
  dues: Dues[],
  date: CalendarDate,
): Promise<(Dues & LateFeeDecision)[]> {
  const duesByOwnership = groupBy(dues, (charge) => charge.ownershipId);
  const decisionsByDuesId = new Map<string, LateFeeDecision>();
  for (const ownershipIds of chunk(Object.keys(duesByOwnership), OWNERSHIP_BATCH_SIZE)) {
    const entries = await listDatedEntries(database, ownershipIds);
    for (const { ownershipId, ...conditions } of await listFeeConditions(database, ownershipIds)) {
      const decisions = decideLateFees({
        ...conditions,
        entries: entries.filter((entry) => entry.ownershipId === ownershipId),
        duesIds: duesByOwnership[ownershipId]?.map((charge) => charge.id) ?? [],
        today: date,
      });
      for (const decision of decisions) {
        decisionsByDuesId.set(decision.duesId, decision);
        // Other requests run between the decisions of a long history.
        await setImmediate();
      }
    }
  }
  return dues.flatMap((charge) => {
    const decision = decisionsByDuesId.get(charge.id);
    return decision === undefined ? [] : [{ ...charge, ...decision }];
  });
}
