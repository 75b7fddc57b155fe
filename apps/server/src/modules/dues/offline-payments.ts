import { randomUUID } from 'node:crypto';
import {
  formatCents,
  formatUnitName,
  type EndpointRequest,
  type EndpointResponse,
  type endpoints,
} from '@hoa/contract';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { isRepeatedCreate } from '../../db/idempotency';
import { ValidationError } from '../../errors';
import { recordAuditEvent } from '../audit-log';
import { lockOwnership } from '../communities';
import { getLedgerEntry, postPayment } from '../ledger';

export async function recordOfflinePayment(
  database: Database,
  member: Member,
  unitId: string,
  input: EndpointRequest<typeof endpoints.recordOfflinePayment>,
): Promise<EndpointResponse<typeof endpoints.recordOfflinePayment>> {
  if (input.receivedOn > member.today) {
    throw new ValidationError({ receivedOn: "The date received can't be in the future." });
  }
  const id = input.id ?? randomUUID();
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'ledgerEntries', input.id))) {
      const ownership = await lockOwnership(transaction, member, { unitId, ownershipId: input.ownershipId });
      await postPayment(transaction, member, {
        ...input,
        ...ownership,
        id,
        paymentDetail: input.paymentMethod === 'check' ? input.checkNumber : null,
        selectedChargeIds: input.chargeIds,
      });
      const summary = `Recorded a ${formatCents(input.amountCents)} payment from ${formatUnitName(ownership.unitLabel)}`;
      await recordAuditEvent(transaction, member, 'money', summary);
    }
    return { ...(await getLedgerEntry(transaction, member.communityId, id)), voidedLateFeeCents: 0 };
  });
}
