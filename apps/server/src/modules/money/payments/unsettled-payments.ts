import { getCalendarDate, type CalendarDate, type Ledger, type UnsettledPayment } from '@hoa/contract';
import { sql, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { selectOwnerNames } from '../../people/communities';
import { selectBalanceStatus } from '../ledger';
import { isConclusiveAttempt, selectProcessingPaymentCents } from './attempts';

const MAX_ATTEMPT_COUNT = 50;

/** A debit that the processor refused is tried again every day, and is no concern of the owner's. */
const isShownInLedger = sql<SqlBool>`
  status in ('processing', 'failed') and (autopay_period_start is null or ${isConclusiveAttempt})
`;

/** Returns the ownership's waiting refunds, then its processing and failed payments, newest first. */
export async function listUnsettledPayments(
  database: Database,
  { timeZone, today }: Member,
  ownershipId: string,
): Promise<UnsettledPayment[]> {
  const [refunds, attempts] = await Promise.all([
    database
      .selectFrom('refundRequests')
      .innerJoin('paymentAttempts', 'paymentAttempts.paymentRef', 'refundRequests.paymentRef')
      .select(['refundRequests.id', 'refundRequests.amountCents'])
      .where('recordedAt', 'is', null)
      .where('ownershipId', '=', ownershipId)
      .execute(),
    database
      .selectFrom('paymentAttempts')
      .select(['id', 'status', 'amountCents', 'createdAt', 'autopayPeriodStart', 'failureMessage'])
      .where('ownershipId', '=', ownershipId)
      .where(isShownInLedger)
      .$narrowType<{ status: 'processing' | 'failed' }>()
      .orderBy('createdAt', 'desc')
      .limit(MAX_ATTEMPT_COUNT)
      .execute(),
  ]);
  const refundFields = {
    status: 'refund_pending',
    postedOn: today,
    isAutopay: false,
    failureMessage: null,
  } as const;
  return [
    ...refunds.map((refund) => ({ ...refund, ...refundFields })),
    ...attempts.map((attempt) => ({
      ...attempt,
      postedOn: getCalendarDate(attempt.createdAt, timeZone),
      isAutopay: attempt.autopayPeriodStart !== null,
    })),
  ];
}

type BalanceOverview = Pick<
  Ledger,
  'ownerNames' | 'balanceCents' | 'overdueCents' | 'processingPaymentCents'
>;

export function getBalanceOverview(
  database: Database,
  ownershipId: string,
  today: CalendarDate,
): Promise<BalanceOverview> {
  const balance = selectBalanceStatus(database, today).where('ownershipId', '=', ownershipId);
  return database
    .selectFrom(['ownerships', balance.as('balance')])
    .select(['balanceCents', 'overdueCents', selectOwnerNames('ownerships.id').as('ownerNames')])
    .select([selectProcessingPaymentCents('ownerships.id').as('processingPaymentCents')])
    .where('id', '=', ownershipId)
    .executeTakeFirstOrThrow();
}
