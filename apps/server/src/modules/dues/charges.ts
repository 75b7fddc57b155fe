import { randomUUID } from 'node:crypto';
import {
  addCalendarMonths,
  formatBillingPeriod,
  formatCents,
  formatUnitName,
  getBillingPeriod,
  setDayOfMonth,
  type BillingPeriod,
  type EndpointRequest,
  type EndpointResponse,
  type endpoints,
  type LedgerEntry,
} from '@hoa/contract';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { isRepeatedCreate } from '../../db/idempotency';
import { ConflictError } from '../../errors';
import { recordAuditEvent } from '../audit-log';
import { getCommunity, getOwnership, lockOwnership } from '../communities';
import { getLedgerEntry, postCharges, type NewCharge } from '../ledger';
import { buildDuesCharge, listDuesInPeriod } from './posting';

async function isPeriodBilled(database: Database, unitId: string, period: BillingPeriod): Promise<boolean> {
  const charges = await listDuesInPeriod(database, [unitId], period);
  return charges.some((charge) => charge.status !== 'void');
}

async function buildManualDuesCharge(
  database: Database,
  communityId: string,
  charge: NewCharge,
): Promise<NewCharge> {
  const community = await getCommunity(database, communityId);
  const period = getBillingPeriod(community, charge.dueDate);
  if (await isPeriodBilled(database, charge.unitId, period)) {
    throw new ConflictError(
      'dues_already_posted',
      `${formatBillingPeriod(period)} dues are already posted`,
      'dueDate',
    );
  }
  return buildDuesCharge(community, charge);
}

export function createCharge(
  database: Database,
  member: Member,
  unitId: string,
  input: EndpointRequest<typeof endpoints.createCharge>,
): Promise<LedgerEntry> {
  const id = input.id ?? randomUUID();
  return database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'ledgerEntries', input.id)) {
      return getLedgerEntry(transaction, member.communityId, id);
    }
    const { ownershipId, unitLabel } = await lockOwnership(transaction, member, { unitId });
    const fields = { ...input, id, unitId, ownershipId };
    const charge =
      input.type === 'dues' ? await buildManualDuesCharge(transaction, member.communityId, fields) : fields;
    await postCharges(transaction, member, [charge]);

    const entry = await getLedgerEntry(transaction, member.communityId, id);
    const summary = `Charged ${formatUnitName(unitLabel)} ${formatCents(entry.amountCents)}: ${entry.title}`;
    await recordAuditEvent(transaction, member, 'money', summary);
    return entry;
  });
}

/** Proposes the unit's dues on the first scheduled due date, on or after today, whose period is not billed. */
export async function getDuesProposal(
  database: Database,
  member: Member,
  unitId: string,
): Promise<EndpointResponse<typeof endpoints.getDuesProposal>> {
  const { today } = member;
  const { unitLabel, duesCents } = await getOwnership(database, member, { unitId });
  const community = await getCommunity(database, member.communityId);
  let dueDate = setDayOfMonth(getBillingPeriod(community, today).periodStart, community.dueDay);
  while (dueDate < today || (await isPeriodBilled(database, unitId, getBillingPeriod(community, dueDate)))) {
    dueDate = addCalendarMonths(dueDate, community.billingPeriodMonths);
  }
  return { unitLabel, duesCents, dueDate, today };
}
