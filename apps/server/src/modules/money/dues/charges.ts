import { randomUUID } from 'node:crypto';
import {
  formatBillingPeriod,
  formatCents,
  formatUnitName,
  getBillingPeriod,
  getFollowingDueDate,
  getScheduledDueDate,
  isDateInPeriod,
  listUnbilledPeriods,
  type BillingPeriod,
  type CalendarDate,
  type Community,
  type EndpointRequest,
  type EndpointResponse,
  type endpoints,
  type LedgerEntry,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError, ValidationError } from '../../../errors';
import { getCommunity, getOwnership, lockOwnership, type Ownership } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { restartGraceOfDelayedDebits } from '../autopay';
import {
  getLedgerEntry,
  getPendingLateFeeCents,
  notifyOfCharges,
  postCharges,
  previewLedgerChange,
  type NewCharge,
} from '../ledger';
import { getFutureDues } from './changes/queries';
import { assertManualFineAllowed, assertManualLateFeeAllowed } from './manual-charge-limits';
import { buildDuesCharge, getRegularBill, listDuesInPeriod } from './posting';

/** Returns the months around `dueDate`, within its billing period, for which the unit has only void dues or none. */
async function findUnbilledPeriod(
  database: Database,
  community: Community,
  { unitId, dueDate }: Pick<NewCharge, 'unitId' | 'dueDate'>,
): Promise<BillingPeriod | undefined> {
  const period = getBillingPeriod(community, dueDate);
  const charges = await listDuesInPeriod(database, [unitId], period);
  const billedPeriods = charges.filter((charge) => charge.status !== 'void');
  return listUnbilledPeriods(period, billedPeriods).find((gap) => isDateInPeriod(dueDate, gap));
}

async function lockChargedOwnership(
  transaction: Transaction,
  member: Member,
  unitId: string,
  { ownershipId, type }: EndpointRequest<typeof endpoints.previewCharge>,
): Promise<Ownership> {
  const ownership = await lockOwnership(transaction, member, { unitId, ownershipId });
  if (type === 'dues' && ownership.closedOn !== null) {
    throw new ValidationError({ type: "Dues go to the home's current owner. Choose another type." });
  }
  return ownership;
}

/** Dues get the period that they replace, and their grace period starts on their due date even if that has passed. */
async function buildManualCharge(
  transaction: Transaction,
  community: Community,
  charge: NewCharge,
  today: CalendarDate,
): Promise<NewCharge> {
  if (charge.type === 'fine') {
    assertManualFineAllowed(community, charge, today);
  }
  if (charge.type === 'late_fee') {
    await assertManualLateFeeAllowed(transaction, community, charge, today);
  }
  if (charge.type !== 'dues') {
    return charge;
  }
  const period = await findUnbilledPeriod(transaction, community, charge);
  if (period === undefined) {
    const periodName = formatBillingPeriod(getBillingPeriod(community, charge.dueDate));
    throw new ConflictError('dues_already_posted', `${periodName} dues are already posted`, 'dueDate');
  }
  return buildDuesCharge(community, { ...charge, period });
}

export function createCharge(
  { database, jobQueue }: Context,
  member: Member,
  unitId: string,
  input: EndpointRequest<typeof endpoints.createCharge>,
): Promise<LedgerEntry> {
  const id = input.id ?? randomUUID();
  return database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'ledgerEntries', input.id)) {
      return getLedgerEntry(transaction, member.communityId, id);
    }
    const { ownershipId, unitLabel } = await lockChargedOwnership(transaction, member, unitId, input);
    const community = await getCommunity(transaction, member.communityId);
    const charge = await buildManualCharge(
      transaction,
      community,
      { ...input, id, unitId, ownershipId },
      member.today,
    );
    await postCharges(transaction, member, [charge]);
    // A charge with a past date is bookkeeping, not a new bill.
    if (input.dueDate >= member.today) {
      await notifyOfCharges(transaction, jobQueue, member, [id]);
    }

    const entry = await getLedgerEntry(transaction, member.communityId, id);
    const summary = `Charged ${formatUnitName(unitLabel)} ${formatCents(entry.amountCents)}: ${entry.title}`;
    await recordAuditEvent(transaction, member, 'money', summary, { type: 'ledger_entry', id });
    return entry;
  });
}

export function previewCharge(
  database: Database,
  member: Member,
  unitId: string,
  input: EndpointRequest<typeof endpoints.previewCharge>,
): Promise<EndpointResponse<typeof endpoints.previewCharge>> {
  return database.transaction().execute(async (transaction) => {
    const ownership = await lockChargedOwnership(transaction, member, unitId, input);
    const { ownershipId } = ownership;
    const community = await getCommunity(transaction, member.communityId);
    const charge = await buildManualCharge(
      transaction,
      community,
      { ...input, unitId, ownershipId },
      member.today,
    );
    const otherFeeCents = await getPendingLateFeeCents(transaction, member, ownershipId);
    let totalFeeCents = 0;
    const preview = await previewLedgerChange(transaction, ownershipId, async () => {
      await postCharges(transaction, member, [charge]);
      // The autopay job does this before the late-fee job runs.
      await restartGraceOfDelayedDebits(transaction, member, [ownershipId]);
      totalFeeCents = await getPendingLateFeeCents(transaction, member, ownershipId);
    });
    const regularBill = charge.period
      ? await getRegularBill(transaction, community, ownership, charge.period)
      : null;
    return { ...preview, pendingLateFeeCents: Math.max(totalFeeCents - otherFeeCents, 0), regularBill };
  });
}

/** Proposes the unit's dues on the first scheduled due date, on or after today, whose period is not billed. */
export async function getDuesProposal(
  database: Database,
  member: Member,
  unitId: string,
): Promise<EndpointResponse<typeof endpoints.getDuesProposal>> {
  const { today } = member;
  const { unitLabel } = await getOwnership(database, member, { unitId });
  const community = await getCommunity(database, member.communityId);
  let dueDate = getScheduledDueDate(community, today);
  while (dueDate < today || !(await findUnbilledPeriod(database, community, { unitId, dueDate }))) {
    dueDate = getFollowingDueDate(community, dueDate);
  }
  const { duesCents } = await getFutureDues(database, member.communityId, unitId, dueDate);
  return { ...community, unitLabel, duesCents, dueDate, today };
}
