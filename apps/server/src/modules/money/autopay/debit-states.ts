import type { CalendarDate, OnlinePaymentMethod } from '@hoa/contract';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../../db/connection';
import type { DB } from '../../../db/schema';
import type { SavedMethodKey } from '../../../interfaces/payment-processor';
import { stateLimitSettings } from '../../people/communities';
import { selectPendingBill } from '../billed-dues';
import { hasOutstandingAmount, selectBilledPeriods, selectCreditCents, selectIsOnHold } from '../ledger';
import { isConclusiveAttempt } from '../payments';
import { selectScheduledChanges } from '../scheduled-dues';
import type { Announcement } from './announcements';
import type { DebitState, UnpaidCharge } from './debit-plan';
import { isActiveEnrollment } from './enrollments';

/** The input of `planDebits` that does not depend on an enrollment. */
type LedgerState = Omit<DebitState, 'enrolledOn' | 'announcements'>;

export interface Enrollment extends DebitState, SavedMethodKey {
  communityId: string;
  ownershipId: string;
  unitId: string;
  unitLabel: string;
  /** The payer. */
  userId: string | null;
  customerRef: string;
  paymentMethod: OnlinePaymentMethod;
}

const reopeningReversals = sql`
  ledger_entries as reversals
  where reversals.ownership_id = ledger_entries.ownership_id and reversals.kind = 'reversal'
    and ledger_entries.id = any(reversals.reopened_charge_ids)
`;

const conclusiveDebits = sql`
  payment_attempts
  where payment_attempts.ownership_id = ownerships.id and autopay_period_start is not null and ${isConclusiveAttempt}
`;

const charges = sql<UnpaidCharge[]>`(
  select coalesce(json_agg(json_build_object(
    'id', id, 'type', type, 'dueDate', due_date, 'amountCents', amount_cents, 'outstandingCents', outstanding_cents,
    'period', case when type = 'dues' then json_build_object('periodStart', period_start, 'periodEnd', period_end) end,
    'openedOn', coalesce(reopened_on, case
      when not is_automatic then (ledger_entries.created_at at time zone communities.time_zone)::date
    end),
    'refundedCents', (select coalesce(sum(amount_cents), 0) from ${reopeningReversals} and reversal_type = 'refund'),
    'isOverdueAfterReturn', exists (
      select from ${reopeningReversals} and reversal_type = 'return' and posted_on >= ledger_entries.late_fee_date
    ),
    'hasDebit', exists (select from ${conclusiveDebits} and ledger_entries.id = any(charge_ids)),
    'hasDebitForPeriod', exists (
      select from ${conclusiveDebits} and autopay_period_start >= period_start and autopay_period_start < period_end
    )
  ) order by due_date, sequence_number), '[]')
  from ledger_entries where ownership_id = ownerships.id and ${hasOutstandingAmount} and kind = 'charge'
)`;

const creditCents = selectCreditCents(sql.ref('ownerships.id'));

const processingPayment = sql<DebitState['processingPayment']>`(
  select json_build_object('amountCents', amount_cents, 'selectedChargeIds', charge_ids) from payment_attempts
  where payment_attempts.ownership_id = ownerships.id and payment_attempts.status = 'processing'
)`;

const lastAttemptDate = sql`(max(payment_attempts.created_at) at time zone communities.time_zone)::date`;

const lastDebitDate = sql<CalendarDate | null>`(select ${lastAttemptDate} from ${conclusiveDebits})`;

const lastProcessorFailureDate = sql<CalendarDate | null>`(
  select ${lastAttemptDate} from payment_attempts
  where payment_attempts.ownership_id = ownerships.id and autopay_period_start is not null
    and failure_cause = 'processor'
)`;

const holdLiftedOn = sql<CalendarDate | null>`(
  select max(lifted_on) from collection_holds where ownership_id = ownerships.id
)`;

const announcements = sql<Announcement[]>`(
  select json_agg(json_build_object(
    'duesCents', dues_cents, 'billingPeriodMonths', billing_period_months, 'dueDay', due_day,
    'firstMonth', first_month, 'earliestDebitDate', earliest_debit_date
  ) order by id)
  from autopay_announcements where setup_ref = autopay_enrollments.setup_ref
)`;

function selectLedgerStates(
  database: Database,
): SelectQueryBuilder<DB, 'ownerships' | 'units' | 'communities', LedgerState> {
  return database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .innerJoin('communities', 'communities.id', 'ownerships.communityId')
    .select(['duesCents', 'billingPeriodMonths', 'dueDay', 'nextDueDate'])
    .select([stateLimitSettings.as('limitSettings'), selectScheduledChanges().as('scheduledChanges')])
    .select([charges.as('charges'), selectBilledPeriods().as('billedPeriods'), creditCents.as('creditCents')])
    .select([selectIsOnHold('ownerships.id').as('isOnHold'), holdLiftedOn.as('holdLiftedOn')])
    .select([processingPayment.as('processingPayment'), lastDebitDate.as('lastDebitDate')])
    .select([lastProcessorFailureDate.as('lastProcessorFailureDate'), selectPendingBill().as('pendingBill')]);
}

export function getLedgerState(database: Database, ownershipId: string): Promise<LedgerState> {
  return selectLedgerStates(database).where('ownerships.id', '=', ownershipId).executeTakeFirstOrThrow();
}

/** Selects the active enrollments, each with the input of `planDebits`. */
export function selectEnrollments(
  database: Database,
): SelectQueryBuilder<DB, 'ownerships' | 'units' | 'communities' | 'autopayEnrollments', Enrollment> {
  return selectLedgerStates(database)
    .innerJoin('autopayEnrollments', 'autopayEnrollments.ownershipId', 'ownerships.id')
    .select(['ownerships.communityId', 'ownershipId', 'unitId', 'label as unitLabel'])
    .select(['accountRef', 'setupRef', 'customerRef', 'methodRef', 'paymentMethod', 'enrolledOn'])
    .select(['autopayEnrollments.createdBy as userId', announcements.as('announcements')])
    .where(isActiveEnrollment)
    .$narrowType<{ methodRef: NotNull; paymentMethod: OnlinePaymentMethod; enrolledOn: NotNull }>();
}

export function findEnrollment(database: Database, ownershipId: string): Promise<Enrollment | undefined> {
  return selectEnrollments(database).where('ownershipId', '=', ownershipId).executeTakeFirst();
}
