import {
  getAmountDue,
  getNextScheduledDues,
  getPlanProgress,
  type CalendarDate,
  type OwnBalance,
  type ScheduledDues,
  type UnitDuesSchedule,
} from '@hoa/contract';
import { sql } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { getAutopayForecast, selectIsAutopayEnrolled } from '../../money/autopay';
import {
  selectPayableLedger,
  selectPendingBill,
  toBilledDues,
  toManualLedger,
  type PayableLedgerRow,
} from '../../money/billed-dues';
import { selectBalanceStatus, selectBilledPeriods } from '../../money/ledger';
import { selectProcessingPaymentCents } from '../../money/payments';
import { selectScheduledChanges } from '../../money/scheduled-dues';

function findNextDues(schedule: UnitDuesSchedule): ScheduledDues | null {
  const dues = getNextScheduledDues(schedule);
  return dues.amountCents > 0 ? dues : null;
}

function describeAmountDue(
  row: PayableLedgerRow,
  today: CalendarDate,
): Pick<OwnBalance, 'amountDue' | 'paymentPlan' | 'isOnHold'> {
  const ledger = toManualLedger(row);
  const progress = row.paymentPlan && getPlanProgress(ledger.charges, row.paymentPlan, today);
  return {
    amountDue: getAmountDue(ledger, today),
    paymentPlan: row.isOnHold || progress?.remainingCents === 0 ? null : progress,
    isOnHold: row.isOnHold,
  };
}

/** Returns the balance of each unit that `member` owns. */
export async function listOwnBalances(database: Database, member: Member): Promise<OwnBalance[]> {
  const balance = selectBalanceStatus(database, member.today).where(
    'ownershipId',
    '=',
    sql.ref<string>('ownerships.id'),
  );
  const rows = await database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .innerJoin('communities', 'communities.id', 'units.communityId')
    .crossJoinLateral(balance.as('balance'))
    .select(['unitId', 'label as unitLabel', 'duesCents', 'nextDueDate', 'dueDay', 'billingPeriodMonths'])
    .select('ownerships.id as ownershipId')
    .selectAll('balance')
    .select(selectProcessingPaymentCents('ownerships.id').as('processingPaymentCents'))
    .select(selectIsAutopayEnrolled('ownerships.id').as('isAutopayEnrolled'))
    .select([selectBilledPeriods().as('billedPeriods'), selectPendingBill().as('pendingBill')])
    .select(selectScheduledChanges().as('scheduledChanges'))
    .select(selectPayableLedger().as('ledger'))
    .where(isAnyOf('ownerships.id', member.ownershipIds))
    .orderBy('label')
    .execute();
  return Promise.all(
    rows.map(async (row) => ({
      ...row,
      ...(await getAutopayForecast(database, row, member.today)),
      ...describeAmountDue(row.ledger, member.today),
      billedDues: toBilledDues(row.pendingBill),
      nextDues: findNextDues(row),
    })),
  );
}
