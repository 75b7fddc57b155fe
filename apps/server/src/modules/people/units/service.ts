import { randomUUID } from 'node:crypto';
import type { EndpointRequest, EndpointResponse, endpoints, Unit, UnitDetail } from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { notifyAutopayDuesChanges } from '../../money/autopay';
import { applyOverdueDuesChanges } from '../../money/dues';
import { getOverdueTotals } from '../../money/ledger';
import { listUnitDuesSteps } from '../../money/scheduled-dues';
import { getShareSummary } from '../../money/shares';
import { createUnits, getCommunity, updateUnitFields } from '../communities';
import { listFormerOwnerships, searchFormerOwnerships } from './former-owners';
import { countUnitsByFilter, getUnit, listUnits } from './queries';

export async function listUnitsWithSummary(
  database: Database,
  member: Member,
  input: EndpointRequest<typeof endpoints.listUnits>,
): Promise<EndpointResponse<typeof endpoints.listUnits>> {
  const [page, counts, { overdueCents, formerOwnerOverdueCents }, formerOwnerships] = await Promise.all([
    listUnits(database, member, input),
    countUnitsByFilter(database, member),
    getOverdueTotals(database, member),
    searchFormerOwnerships(database, member, input.search),
  ]);
  return { ...page, formerOwnerships, summary: { counts, overdueCents, formerOwnerOverdueCents } };
}

export async function getUnitDetail(database: Database, member: Member, unitId: string): Promise<UnitDetail> {
  const unit = await getUnit(database, member, unitId);
  const [{ billingPeriodMonths }, formerOwnerships, otherShares, duesSteps] = await Promise.all([
    getCommunity(database, member.communityId),
    listFormerOwnerships(database, member, unit.id),
    getShareSummary(database, member.communityId, unit.id),
    listUnitDuesSteps(database, unit.id),
  ]);
  return { ...unit, billingPeriodMonths, formerOwnerships, otherShares, duesSteps };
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

export async function updateUnit(
  context: Context,
  member: Member,
  unitId: string,
  changes: EndpointRequest<typeof endpoints.updateUnit>,
): Promise<Unit> {
  const { database, jobQueue } = context;
  await applyOverdueDuesChanges(context, member);
  return database.transaction().execute(async (transaction) => {
    await updateUnitFields(transaction, member, unitId, changes);
    await notifyAutopayDuesChanges(transaction, jobQueue, member);
    return getUnit(transaction, member, unitId);
  });
}
