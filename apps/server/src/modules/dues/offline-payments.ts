import { randomUUID } from 'node:crypto';
import {
  formatCents,
  formatUnitName,
  toMethodDetails,
  type EndpointRequest,
  type EndpointResponse,
  type endpoints,
} from '@hoa/contract';
import type { Context, Member } from '../../context';
import type { Database } from '../../db/connection';
import { isAnyOf } from '../../db/expressions';
import { isRepeatedCreate } from '../../db/idempotency';
import { ValidationError } from '../../errors';
import { recordAuditEvent } from '../audit-log';
import { lockOwnership } from '../communities';
import { getLedgerEntry, getVoidedLateFeeCents, postPayment, voidLateFeesForTimelyPayment } from '../ledger';
import { enqueueReceipt } from '../payments';

/** A charge that was paid or voided since the form loaded is accepted: the money moves on to the next one. */
async function assertOwnCharges(database: Database, ownershipId: string, chargeIds: string[]): Promise<void> {
  if (chargeIds.length === 0) {
    return;
  }
  const charges = await database
    .selectFrom('ledgerEntries')
    .select('id')
    .where(isAnyOf('id', chargeIds))
    .where('ownershipId', '=', ownershipId)
    .where('kind', '=', 'charge')
    .execute();
  if (charges.length < new Set(chargeIds).size) {
    throw new ValidationError({ chargeIds: "One of those charges isn't on this ledger." });
  }
}

function describePayment(unitLabel: string, amountCents: number, voidedLateFeeCents: number): string {
  const summary = `Recorded a ${formatCents(amountCents)} payment from ${formatUnitName(unitLabel)}`;
  return voidedLateFeeCents > 0
    ? `${summary}, which arrived on time and voided ${formatCents(voidedLateFeeCents)} in late fees`
    : summary;
}

export async function recordOfflinePayment(
  { database, jobQueue }: Context,
  member: Member,
  unitId: string,
  input: EndpointRequest<typeof endpoints.recordOfflinePayment>,
): Promise<EndpointResponse<typeof endpoints.recordOfflinePayment>> {
  const { id = randomUUID(), receivedOn, amountCents, chargeIds } = input;
  if (receivedOn > member.today) {
    throw new ValidationError({ receivedOn: "The date received can't be in the future." });
  }
  return database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'ledgerEntries', input.id)) {
      const entry = await getLedgerEntry(transaction, member.communityId, id);
      return { ...entry, voidedLateFeeCents: await getVoidedLateFeeCents(transaction, id) };
    }
    const ownership = await lockOwnership(transaction, member, { unitId, ownershipId: input.ownershipId });
    await assertOwnCharges(transaction, ownership.ownershipId, chargeIds);
    await postPayment(transaction, member, {
      ...input,
      ...ownership,
      id,
      ...toMethodDetails(input),
      selectedChargeIds: chargeIds,
    });
    const voidedLateFeeCents = await voidLateFeesForTimelyPayment(transaction, member, { id, receivedOn });
    await enqueueReceipt(transaction, jobQueue, member, id);
    const summary = describePayment(ownership.unitLabel, amountCents, voidedLateFeeCents);
    await recordAuditEvent(transaction, member, 'money', summary);
    return { ...(await getLedgerEntry(transaction, member.communityId, id)), voidedLateFeeCents };
  });
}
