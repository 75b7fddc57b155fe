import {
  canViewBoardRecords,
  proposePaymentCents,
  type CalendarDate,
  type EndpointRequest,
  type endpoints,
  type Ledger,
  type OfflinePaymentProposal,
} from '@hoa/contract';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { ForbiddenError } from '../../errors';
import { getAutopayForecast, selectIsAutopayEnrolled } from '../autopay';
import { getOwnership, selectOwnerNames } from '../communities';
import { listLedgerItems, listOpenCharges, selectBalanceStatus } from '../ledger';
import { listUnsettledPayments, selectProcessingPaymentCents } from '../payments';

type AccountOverview = Pick<
  Ledger,
  'ownerNames' | 'balanceCents' | 'overdueCents' | 'processingPaymentCents' | 'isAutopayEnrolled'
>;

function getAccountOverview(
  database: Database,
  ownershipId: string,
  today: CalendarDate,
): Promise<AccountOverview> {
  const balance = selectBalanceStatus(database, today).where('ownershipId', '=', ownershipId);
  return database
    .selectFrom(['ownerships', balance.as('balance')])
    .select(['balanceCents', 'overdueCents', selectOwnerNames('ownerships.id').as('ownerNames')])
    .select([
      selectProcessingPaymentCents('ownerships.id').as('processingPaymentCents'),
      selectIsAutopayEnrolled('ownerships.id').as('isAutopayEnrolled'),
    ])
    .where('id', '=', ownershipId)
    .executeTakeFirstOrThrow();
}

export async function getLedger(
  database: Database,
  member: Member,
  unitId: string,
  input: EndpointRequest<typeof endpoints.getLedger>,
): Promise<Ledger> {
  if (input.ownershipId !== undefined && !canViewBoardRecords(member)) {
    throw new ForbiddenError();
  }
  const ownership = await getOwnership(database, member, { unitId, ownershipId: input.ownershipId });
  const [page, unsettledPayments, overview] = await Promise.all([
    listLedgerItems(database, ownership.ownershipId, input),
    listUnsettledPayments(database, member, ownership.ownershipId),
    getAccountOverview(database, ownership.ownershipId, member.today),
  ]);
  const { nextDebit } = await getAutopayForecast(database, { ...ownership, ...overview }, member.today);
  return { ...page, ...ownership, ...overview, unsettledPayments, nextDebit, today: member.today };
}

export async function getOfflinePaymentProposal(
  database: Database,
  member: Member,
  unitId: string,
  ownershipId: string | undefined,
): Promise<OfflinePaymentProposal> {
  const ownership = await getOwnership(database, member, { unitId, ownershipId });
  const [openCharges, overview] = await Promise.all([
    listOpenCharges(database, [ownership.ownershipId]),
    getAccountOverview(database, ownership.ownershipId, member.today),
  ]);
  const ledger = { ...ownership, ...overview, openCharges, today: member.today };
  return { ...ledger, amountCents: proposePaymentCents(ledger) };
}
