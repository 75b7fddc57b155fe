import { isViolationOpen, type RemovalBlocker } from '@hoa/contract';
import { sql } from 'kysely';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { selectBalanceCents } from '../../money/ledger';
import { listUnsettledPayments } from '../../money/payments';
import { isOpenApplication } from '../../property/applications';
import { isOpenRequest } from '../../property/requests';
import {
  getOwnership,
  lockCommunity,
  lockOwnerships,
  selectOwnerNames,
  type Ownership,
} from '../communities';

interface ResidentLink {
  residentId: string;
  name: string;
  membershipId: string | null;
  formerMembershipId: string | null;
}

/** Takes the locks of the community and of the unit's ownerships, former ones included. Returns the open one. */
export async function lockUnit(transaction: Transaction, member: Member, unitId: string): Promise<Ownership> {
  await lockCommunity(transaction, member.communityId);
  const ownership = await getOwnership(transaction, member, { unitId });
  const rows = await transaction.selectFrom('ownerships').select('id').where('unitId', '=', unitId).execute();
  const ownershipIds = rows.map((row) => row.id);
  await lockOwnerships(transaction, ownershipIds);
  return ownership;
}

export function listResidentLinks(database: Database, ownershipId: string): Promise<ResidentLink[]> {
  return database
    .selectFrom('residents')
    .select(['id as residentId', 'name', 'membershipId', 'formerMembershipId'])
    .where('ownershipId', '=', ownershipId)
    .orderBy('sequenceNumber')
    .execute();
}

async function listLedgerBlockers(
  database: Database,
  member: Member,
  unitId: string,
): Promise<RemovalBlocker[]> {
  const ledgers = await database
    .selectFrom('ownerships')
    .select(['id as ownershipId', selectOwnerNames('ownerships.id').as('ownerNames')])
    .select(selectBalanceCents(sql.ref('ownerships.id')).as('balanceCents'))
    .where('unitId', '=', unitId)
    .orderBy('closedOn', 'desc')
    .execute();
  const blockers: RemovalBlocker[] = [];
  for (const { balanceCents, ...ledger } of ledgers) {
    const payments = await listUnsettledPayments(database, member, ledger.ownershipId);
    const unsettledPayment = payments.find((payment) => payment.status !== 'failed');
    if (unsettledPayment !== undefined) {
      blockers.push({ ...ledger, type: 'unsettled_payment', amountCents: unsettledPayment.amountCents });
    } else if (balanceCents !== 0) {
      blockers.push({ ...ledger, type: 'balance', amountCents: balanceCents });
    }
  }
  return blockers;
}

export async function listBlockers(
  database: Database,
  member: Member,
  unitId: string,
): Promise<RemovalBlocker[]> {
  const ownershipIds = database.selectFrom('ownerships').select('id').where('unitId', '=', unitId);
  const applications = await database
    .selectFrom('applications')
    .select(['id', 'title'])
    .where('ownershipId', 'in', ownershipIds)
    .where(isOpenApplication)
    .orderBy('sequenceNumber')
    .execute();
  const requests = await database
    .selectFrom('requests')
    .select(['id', 'title'])
    .where('ownershipId', 'in', ownershipIds)
    .where(isOpenRequest)
    .orderBy('sequenceNumber')
    .execute();
  const violations = await database
    .selectFrom('violations')
    .select(['id', 'category as title', 'status'])
    .where('unitId', '=', unitId)
    .orderBy('sequenceNumber')
    .execute();
  const openViolations = violations.filter((violation) => isViolationOpen(violation.status));
  return [
    ...(await listLedgerBlockers(database, member, unitId)),
    ...requests.map((request) => ({ ...request, type: 'request' as const })),
    ...applications.map((application) => ({ ...application, type: 'application' as const })),
    ...openViolations.map((violation) => ({ ...violation, type: 'violation' as const })),
  ];
}
