// The active payment plans of every community, as the jobs read them.

import type { Instant, PayableLedger } from '@hoa/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database, Transaction } from '../../../db/connection';
import { selectCommunityTime } from '../../../db/expressions';
import { selectPayableLedger, toManualLedger } from '../billed-dues';
import { selectIsOnHold } from '../ledger';
import { selectProcessingPaymentCents } from '../payments';
import type { StoredPlan } from './queries';

/** In the community's time zone, so that no phone rings at midnight. */
const EARLIEST_NOTIFICATION_TIME = '09:00';

export interface ActivePlan {
  /** The community's, as `runForCommunities` requires. */
  id: string;
  timeZone: string;
  unitId: string;
  unitLabel: string;
  ownershipId: string;
  isOnHold: boolean;
  plan: StoredPlan;
  ledger: PayableLedger;
}

/** `condition` is on the plan's `ownerships` and `communities` rows. */
export async function listActivePlans(
  database: Database,
  condition: Expression<SqlBool> = sql`true`,
): Promise<ActivePlan[]> {
  const rows = await database
    .selectFrom('paymentPlans')
    .innerJoin('ownerships', 'ownerships.id', 'paymentPlans.ownershipId')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .innerJoin('communities', 'communities.id', 'paymentPlans.communityId')
    .select(['communities.id', 'timeZone', 'unitId', 'label as unitLabel', 'ownershipId'])
    .select([sql<StoredPlan>`to_json(payment_plans)`.as('plan'), selectPayableLedger().as('ledger')])
    .where('endedOn', 'is', null)
    .where('communities.archivedAt', 'is', null)
    .where(condition)
    .execute();
  return rows.map((row) => ({ ...row, isOnHold: row.ledger.isOnHold, ledger: toManualLedger(row.ledger) }));
}

/** Returns the plans about which anyone may be notified at `now`. */
export function listPlansToFollowUp(database: Database, now: Instant): Promise<ActivePlan[]> {
  return listActivePlans(
    database,
    sql`${selectCommunityTime(now)} >= ${EARLIEST_NOTIFICATION_TIME}
      and not ${selectIsOnHold('ownerships.id')} and ${selectProcessingPaymentCents('ownerships.id')} = 0`,
  );
}

/** Returns false when another run has already sent the reminder. */
export async function claimInstallmentReminder(
  transaction: Transaction,
  planId: string,
  installmentNumber: number,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('paymentPlans')
    .set({ remindedInstallmentNumber: installmentNumber })
    .where('id', '=', planId)
    .where('remindedInstallmentNumber', '<', installmentNumber)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
