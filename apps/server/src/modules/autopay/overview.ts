import {
  canActAsOwner,
  getAutopayConsentText,
  MIN_ONLINE_PAYMENT_CENTS,
  type Autopay,
  type AutopayEnrollment,
  type CalendarDate,
  type OnlinePaymentMethod,
} from '@hoa/contract';
import { sql, type NotNull } from 'kysely';
import type { Context, Member } from '../../context';
import type { Database } from '../../db/connection';
import { selectAuthorName } from '../auth';
import { getCommunity, getOwnership } from '../communities';
import { hasOutstandingAmount } from '../ledger';
import { acceptsOnlinePayments, hasAutopayAttempt, selectProcessingPaymentCents } from '../payments';
import { isActiveEnrollment } from './enrollments';

function findEnrollment(
  database: Database,
  ownershipId: string,
): Promise<(AutopayEnrollment & { enrolledOn: CalendarDate }) | undefined> {
  return database
    .selectFrom('autopayEnrollments')
    .select(['paymentMethod', 'paymentDetail', 'consentText', 'consentedAt', 'enrolledOn'])
    .select(selectAuthorName('createdBy').as('payerName'))
    .where('ownershipId', '=', ownershipId)
    .where(isActiveEnrollment)
    .$narrowType<{
      paymentMethod: OnlinePaymentMethod;
      paymentDetail: NotNull;
      consentedAt: NotNull;
      enrolledOn: NotNull;
    }>()
    .executeTakeFirst();
}

/** What the owner must pay by hand: open charges that autopay will not try, less a payment that is processing. */
async function getExcludedCents(
  database: Database,
  ownershipId: string,
  enrolledOn: CalendarDate,
): Promise<number> {
  const openCents = sql<number>`(
    select coalesce(sum(outstanding_cents), 0) from ledger_entries
    where ownership_id = ownerships.id and ${hasOutstandingAmount} and kind = 'charge' and (
      type <> 'dues' or due_date <= ${enrolledOn} or outstanding_cents < ${MIN_ONLINE_PAYMENT_CENTS}
      or ${hasAutopayAttempt('ledgerEntries.id')}
    )
  )`;
  const totals = await database
    .selectFrom('ownerships')
    .select([openCents.as('openCents'), selectProcessingPaymentCents('ownerships.id').as('processingCents')])
    .where('id', '=', ownershipId)
    .executeTakeFirstOrThrow();
  return Math.max(0, totals.openCents - totals.processingCents);
}

export async function getAutopay(context: Context, member: Member, unitId: string): Promise<Autopay> {
  const { database } = context;
  const ownership = await getOwnership(database, member, { unitId });
  const { ownershipId } = ownership;
  const { billingPeriodMonths, dueDay, nextDueDate } = await getCommunity(database, member.communityId);
  const terms = { ...ownership, billingPeriodMonths, dueDay, communityName: member.communityName };
  const enrollment = await findEnrollment(database, ownershipId);
  return {
    ...terms,
    nextDueDate,
    excludedCents: await getExcludedCents(database, ownershipId, enrollment?.enrolledOn ?? member.today),
    acceptsOnlinePayments: await acceptsOnlinePayments(context, member.communityId),
    canEnroll: canActAsOwner(member, ownershipId),
    consentText: getAutopayConsentText(terms),
    enrollment: enrollment ?? null,
  };
}
