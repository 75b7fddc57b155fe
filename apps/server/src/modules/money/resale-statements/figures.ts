import {
  addCalendarDays,
  endpoints,
  formatDate,
  formatDuesTitle,
  getUpcomingDueDate,
  isMovedToBuyerByDefault,
  MAX_RESALE_LEAD_DAYS,
  type CalendarDate,
  type Community,
  type EndpointRequest,
  type ResaleCharge,
  type ResalePreview,
} from '@hoa/contract';
import { partition, pick, sortBy, sumBy } from 'es-toolkit';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { ValidationError } from '../../../errors';
import { selectOwnerNames, type Ownership } from '../../people/communities';
import { listApprovedChanges } from '../../property/applications';
import { listUnfinishedViolations } from '../../property/violations';
import { selectIsAutopayEnrolled } from '../autopay';
import { listBankAccounts } from '../bank-accounts';
import { forecastDues, getFutureDues } from '../dues';
import { forecastLateFees, getBalanceCents, listChargesDueAfter } from '../ledger';
import { selectProcessingPaymentCents } from '../payments';
import { listUnitDuesSteps } from '../scheduled-dues';
import { listUpcomingInstallments } from '../special-assessments';

export type ResaleInput = EndpointRequest<typeof endpoints.previewResaleStatement>;
export type ResaleFigures = Omit<ResalePreview, 'unprintableCharacters' | 'previewHash'>;

type Payoff = Pick<
  ResaleFigures,
  'balanceCents' | 'upcomingCharges' | 'buyerCharges' | 'payoffCents' | 'laterInstallments'
>;

function toResaleCharges(charges: ResaleCharge[]): ResaleCharge[] {
  return sortBy(charges, ['dueDate']).map((charge) => pick(charge, ['title', 'dueDate', 'amountCents']));
}

function sumCharges(charges: ResaleCharge[]): number {
  return sumBy(charges, (charge) => charge.amountCents);
}

/** The payoff is the seller's balance once the jobs have run through `closingDate` and the sale is recorded. */
async function getPayoff(
  transaction: Transaction,
  member: Member,
  ownership: Ownership,
  closingDate: CalendarDate,
): Promise<Payoff> {
  const { ownershipId, unitId } = ownership;
  const balanceCents = await getBalanceCents(transaction, ownershipId);
  const buyerCharges = (await listChargesDueAfter(transaction, ownershipId, closingDate)).filter(
    isMovedToBuyerByDefault,
  );
  const dues = await forecastDues(transaction, member, ownership, closingDate);
  const [installments, laterInstallments] = partition(
    await listUpcomingInstallments(transaction, unitId),
    ({ dueDate }) => dueDate <= closingDate,
  );
  // An installment is posted ahead of its due date, and so before the dues of that day.
  const futureCharges = [
    ...installments.map((charge) => ({ ...charge, type: 'special_assessment' as const })),
    ...dues,
  ];
  const lateFees = await forecastLateFees(transaction, ownershipId, futureCharges, closingDate);

  const upcomingCharges = toResaleCharges([
    ...dues.map((charge) => ({ ...charge, title: formatDuesTitle(charge.period) })),
    ...installments,
    ...lateFees.map((fee) => ({ ...fee, dueDate: fee.date, title: `Late fee for ${formatDuesTitle(fee)}` })),
  ]);
  return {
    balanceCents,
    upcomingCharges,
    buyerCharges: toResaleCharges(buyerCharges),
    payoffCents: balanceCents + sumCharges(upcomingCharges) - sumCharges(buyerCharges),
    laterInstallments: toResaleCharges([
      ...buyerCharges.filter(({ type }) => type === 'special_assessment'),
      ...laterInstallments,
    ]),
  };
}

async function getRegularDues(
  database: Database,
  community: Community,
  unitId: string,
  closingDate: CalendarDate,
): Promise<ResaleFigures['dues']> {
  const { duesCents, periodEnd } = await getFutureDues(database, community.id, unitId, closingDate);
  const steps = await listUnitDuesSteps(database, unitId);
  return {
    duesCents,
    billingPeriodMonths: community.billingPeriodMonths,
    nextDueDate: getUpcomingDueDate(community, closingDate),
    changes: steps.filter(({ effectiveDate }) => effectiveDate >= periodEnd),
  };
}

/** Returns the total of the open reserve accounts in the books, or null when there is none. */
export async function findReserveBalanceCents(
  database: Database,
  communityId: string,
): Promise<number | null> {
  const bankAccounts = await listBankAccounts(database, communityId);
  const reserveAccounts = bankAccounts.filter(
    ({ fund, closedOn }) => fund === 'reserve' && closedOn === null,
  );
  return reserveAccounts.length === 0
    ? null
    : sumBy(reserveAccounts, (bankAccount) => bankAccount.balanceCents);
}

export async function getLatestTransferFeeCents(database: Database, communityId: string): Promise<number> {
  const statement = await database
    .selectFrom('resaleStatements')
    .select('transferFeeCents')
    .where('communityId', '=', communityId)
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return statement?.transferFeeCents ?? 0;
}

function assertClosingDateInRange(closingDate: CalendarDate, today: CalendarDate): void {
  const lastDate = addCalendarDays(today, MAX_RESALE_LEAD_DAYS);
  if (closingDate < today || closingDate > lastDate) {
    throw new ValidationError({
      closingDate: `Choose a date from today through ${formatDate(lastDate, 'long')}.`,
    });
  }
}

/** The caller holds the lock of `ownership`, so that nothing is posted between the queries. */
export async function getResaleFigures(
  transaction: Transaction,
  member: Member,
  { community, ownership }: { community: Community; ownership: Ownership },
  { closingDate, transferFeeCents, reserveBalanceCents = null }: ResaleInput,
): Promise<ResaleFigures> {
  const { ownershipId, unitId, unitLabel } = ownership;
  assertClosingDateInRange(closingDate, member.today);
  const unit = await transaction
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .select(['streetAddress', selectOwnerNames('ownerships.id').as('ownerNames')])
    .select(selectProcessingPaymentCents('ownerships.id').as('processingPaymentCents'))
    .select(selectIsAutopayEnrolled('ownerships.id').as('isAutopayEnrolled'))
    .where('ownerships.id', '=', ownershipId)
    .executeTakeFirstOrThrow();
  const violations = await listUnfinishedViolations(transaction, ownershipId);
  return {
    ...unit,
    ...(await getPayoff(transaction, member, ownership, closingDate)),
    unitLabel,
    issuedOn: member.today,
    closingDate,
    transferFeeCents:
      transferFeeCents === undefined
        ? await getLatestTransferFeeCents(transaction, community.id)
        : (transferFeeCents ?? 0),
    dues: await getRegularDues(transaction, community, unitId, closingDate),
    // The owner has not been told of a draft.
    violations: violations
      .filter(({ status }) => status !== 'draft')
      .map((violation) => pick(violation, ['category', 'bylawRef', 'observedOn'])),
    approvedChanges: await listApprovedChanges(transaction, member, unitId),
    reserveBalanceCents: (await findReserveBalanceCents(transaction, community.id)) ?? reserveBalanceCents,
  };
}
