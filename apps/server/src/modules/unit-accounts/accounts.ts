import {
  canViewBoardRecords,
  type EndpointRequest,
  type endpoints,
  type FormerOwnership,
  type Ledger,
  type OfflinePaymentProposal,
} from '@hoa/contract';
import { sql, type NotNull } from 'kysely';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { ForbiddenError } from '../../errors';
import { selectIsAutopayEnrolled } from '../autopay';
import { getOwnership, selectOwnerNames } from '../communities';
import { listLedgerItems, listOpenCharges, selectBalanceCents } from '../ledger';
import { selectProcessingPaymentCents } from '../payments';

type AccountOverview = Pick<
  Ledger,
  'ownerNames' | 'balanceCents' | 'processingPaymentCents' | 'isAutopayEnrolled'
>;

const ownerAndBalanceColumns = [
  selectOwnerNames('ownerships.id').as('ownerNames'),
  selectBalanceCents(sql.ref('ownerships.id')).as('balanceCents'),
] as const;

function getAccountOverview(database: Database, ownershipId: string): Promise<AccountOverview> {
  return database
    .selectFrom('ownerships')
    .select(ownerAndBalanceColumns)
    .select([
      selectProcessingPaymentCents('ownerships.id').as('processingPaymentCents'),
      selectIsAutopayEnrolled('ownerships.id').as('isAutopayEnrolled'),
    ])
    .where('id', '=', ownershipId)
    .executeTakeFirstOrThrow();
}

export function listFormerOwnerships(database: Database, unitId: string): Promise<FormerOwnership[]> {
  return database
    .selectFrom('ownerships')
    .select(['id', 'closedOn', ...ownerAndBalanceColumns])
    .where('unitId', '=', unitId)
    .where('closedOn', 'is not', null)
    .$narrowType<{ closedOn: NotNull }>()
    .orderBy('closedOn', 'desc')
    .execute();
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
  const [page, overview] = await Promise.all([
    listLedgerItems(database, ownership.ownershipId, input),
    getAccountOverview(database, ownership.ownershipId),
  ]);
  return { ...page, ...ownership, ...overview, today: member.today };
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
    getAccountOverview(database, ownership.ownershipId),
  ]);
  const amountCents = overview.balanceCents > 0 ? overview.balanceCents : ownership.duesCents;
  return { ...ownership, ...overview, openCharges, amountCents, today: member.today };
}
