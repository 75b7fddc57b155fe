import {
  canViewBoardRecords,
  getDebtCollectionStage,
  type EndpointRequest,
  type endpoints,
  type Ledger,
} from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { ForbiddenError } from '../../../errors';
import { getAutopayForecast, selectIsAutopayEnrolled } from '../../money/autopay';
import { findBilledDues } from '../../money/billed-dues';
import { getDebtCollection } from '../../money/debt-collections';
import { listLedgerItems } from '../../money/ledger';
import { getBalanceOverview, listUnsettledPayments } from '../../money/payments';
import { listUnitDuesSteps } from '../../money/scheduled-dues';
import { listUpcomingInstallments } from '../../money/special-assessments';
import { getOwnership } from '../communities';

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
  const isCurrent = ownership.closedOn === null && ownership.archivedOn === null;
  const [duesSteps, upcomingInstallments, billedDues, page, unsettledPayments, balance, enrollment] =
    await Promise.all([
      isCurrent ? listUnitDuesSteps(database, unitId) : [],
      isCurrent ? listUpcomingInstallments(database, unitId) : [],
      findBilledDues(database, ownership.ownershipId),
      listLedgerItems(database, ownership.ownershipId, input),
      listUnsettledPayments(database, member, ownership.ownershipId),
      getBalanceOverview(database, ownership.ownershipId, member.today),
      database
        .selectFrom('ownerships')
        .select(selectIsAutopayEnrolled('ownerships.id').as('isAutopayEnrolled'))
        .where('id', '=', ownership.ownershipId)
        .executeTakeFirstOrThrow(),
    ]);
  const overview = { ...balance, ...enrollment };
  const { nextDebit } = await getAutopayForecast(database, { ...ownership, ...overview }, member.today);
  const collection = await getDebtCollection(database, member.today, ownership.ownershipId);
  return {
    collection: getDebtCollectionStage(collection) === 'paid_up' ? null : collection,
    ...page,
    ...ownership,
    ...overview,
    billedDues,
    duesSteps,
    upcomingInstallments,
    unsettledPayments,
    nextDebit,
    today: member.today,
  };
}
