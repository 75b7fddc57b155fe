import { randomUUID } from 'node:crypto';
import type { EndpointRequest, EndpointResponse, endpoints, Ledger, Unit, UnitDetail } from '@hoa/contract';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { ForbiddenError } from '../../errors';
import { createUnits, getOwnership, updateUnit } from '../communities';
import { getOverdueTotals, listLedgerItems } from '../ledger';
import { countUnitsByFilter, getAccountOverview, getUnit, listFormerOwnerships, listUnits } from './queries';

export async function listUnitsWithSummary(
  database: Database,
  member: Member,
  input: EndpointRequest<typeof endpoints.listUnits>,
): Promise<EndpointResponse<typeof endpoints.listUnits>> {
  const [page, counts, { overdueCents }] = await Promise.all([
    listUnits(database, member, input),
    countUnitsByFilter(database, member),
    getOverdueTotals(database, member),
  ]);
  return { ...page, summary: { counts, overdueCents } };
}

export async function getUnitDetail(database: Database, member: Member, unitId: string): Promise<UnitDetail> {
  const unit = await getUnit(database, member, unitId);
  return { ...unit, formerOwnerships: await listFormerOwnerships(database, unit.id) };
}

export async function createUnit(
  database: Database,
  member: Member,
  input: EndpointRequest<typeof endpoints.createUnit>,
): Promise<Unit> {
  const id = input.id ?? randomUUID();
  await createUnits(database, member, [{ ...input, id }]);
  return getUnit(database, member, id);
}

export function editUnit(
  database: Database,
  member: Member,
  unitId: string,
  changes: EndpointRequest<typeof endpoints.updateUnit>,
): Promise<Unit> {
  return database.transaction().execute(async (transaction) => {
    await updateUnit(transaction, member, unitId, changes);
    return getUnit(transaction, member, unitId);
  });
}

export async function getLedger(
  database: Database,
  member: Member,
  unitId: string,
  input: EndpointRequest<typeof endpoints.getLedger>,
): Promise<Ledger> {
  if (input.ownershipId !== undefined && member.role !== 'board') {
    throw new ForbiddenError();
  }
  const ownership = await getOwnership(database, member, { unitId, ownershipId: input.ownershipId });
  const [page, overview] = await Promise.all([
    listLedgerItems(database, ownership.ownershipId, input),
    getAccountOverview(database, ownership.ownershipId),
  ]);
  return { ...page, ...ownership, ...overview, today: member.today };
}
