import {
  canActAsOwner,
  getAutopayConsentText,
  sumOutstandingCents,
  type Autopay,
  type AutopayEnrollment,
  type CalendarDate,
  type OnlinePaymentMethod,
  type OwnBalance,
} from '@hoa/contract';
import type { NotNull } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { AutopayStatus } from '../../../db/schema';
import { selectAuthorName } from '../../people/auth';
import { acceptsOnlinePayments, getOwnership } from '../../people/communities';
import { buildConsentAnnouncement } from './announcements';
import { planDebits, sumScheduledCents, type Debit, type DebitState } from './debit-plan';
import { findEnrollment, getLedgerState, selectEnrollments } from './debit-states';
import { isActiveEnrollment } from './enrollments';

type AutopayForecast = Pick<OwnBalance, 'nextDebit' | 'scheduledDebitCents'>;

interface Consent extends AutopayEnrollment {
  status: AutopayStatus;
  isMethodUnusable: boolean;
}

/** Returns the active enrollment, or else the one that was agreed last. */
function findLatestConsent(database: Database, ownershipId: string): Promise<Consent | undefined> {
  return database
    .selectFrom('autopayEnrollments')
    .select(['status', 'isMethodUnusable', 'paymentMethod', 'paymentDetail', 'consentText', 'consentedAt'])
    .select(selectAuthorName('createdBy').as('payerName'))
    .where('ownershipId', '=', ownershipId)
    .where('consentedAt', 'is not', null)
    .$narrowType<{ paymentMethod: OnlinePaymentMethod; paymentDetail: NotNull; consentedAt: NotNull }>()
    .orderBy(isActiveEnrollment, 'desc')
    .orderBy('consentedAt', 'desc')
    .executeTakeFirst();
}

/** Returns the state that the ownership would have after enrolling `today`. */
async function getProspectiveState(
  database: Database,
  ownershipId: string,
  today: CalendarDate,
): Promise<DebitState> {
  const state = await getLedgerState(database, ownershipId);
  return { ...state, enrolledOn: today, announcements: [buildConsentAnnouncement(state, today)] };
}

export async function getAutopay(context: Context, member: Member, unitId: string): Promise<Autopay> {
  const { database } = context;
  const { communityName, today } = member;
  const { ownershipId, unitLabel } = await getOwnership(database, member, { unitId });
  const state =
    (await findEnrollment(database, ownershipId)) ??
    (await getProspectiveState(database, ownershipId, today));
  const consent = await findLatestConsent(database, ownershipId);
  const plan = planDebits(state, today);
  const coveredCents = sumScheduledCents(plan) + (state.processingPayment?.amountCents ?? 0);
  return {
    ...state,
    unitLabel,
    nextDebit: plan.debits[0] ?? null,
    excludedCents: Math.max(0, sumOutstandingCents(state.charges) - state.creditCents - coveredCents),
    acceptsOnlinePayments: await acceptsOnlinePayments(context, member.communityId),
    canEnroll: canActAsOwner(member, ownershipId),
    consentText: getAutopayConsentText({
      ...buildConsentAnnouncement(state, today),
      unitLabel,
      communityName,
    }),
    enrollment: consent?.status === 'active' ? consent : null,
    unusablePaymentDetail: consent?.isMethodUnusable ? consent.paymentDetail : null,
  };
}

/** Reads nothing for an ownership that the caller knows to have no autopay. */
export async function getAutopayForecast(
  database: Database,
  { ownershipId, isAutopayEnrolled }: { ownershipId: string; isAutopayEnrolled: boolean },
  today: CalendarDate,
): Promise<AutopayForecast> {
  const enrollment = isAutopayEnrolled ? await findEnrollment(database, ownershipId) : undefined;
  if (enrollment === undefined) {
    return { nextDebit: null, scheduledDebitCents: 0 };
  }
  const plan = planDebits(enrollment, today);
  return { nextDebit: plan.debits[0] ?? null, scheduledDebitCents: sumScheduledCents(plan) };
}

/** Returns what autopay is going to take from each of `ownershipIds` that has it, by ownership. */
export async function listPlannedDebits(
  database: Database,
  ownershipIds: string[],
  today: CalendarDate,
): Promise<Map<string, Debit[]>> {
  const enrollments = await selectEnrollments(database).where(isAnyOf('ownershipId', ownershipIds)).execute();
  return new Map(
    enrollments.map((enrollment) => [enrollment.ownershipId, planDebits(enrollment, today).debits]),
  );
}
