import { randomUUID } from 'node:crypto';
import {
  formatCents,
  formatCount,
  type BulkResult,
  type EndpointRequest,
  type endpoints,
} from '@hoa/contract';
import type { Context, Member } from '../../context';
import { recordAuditEvent } from '../audit-log';
import { lockOwnerships } from '../communities';
import { notifyOfCharges, postCharges } from '../ledger';
import { runBulkOperation } from './bulk-operations';

export function createBulkCharge(
  { database, jobQueue }: Context,
  member: Member,
  input: EndpointRequest<typeof endpoints.createBulkCharge>,
): Promise<BulkResult> {
  const { type, amountCents, dueDate, memo } = input;
  return runBulkOperation(database, member, input, async (transaction, ownerships) => {
    const charges = ownerships.map(({ unitId, ownershipId }) => ({
      id: randomUUID(),
      type,
      unitId,
      ownershipId,
      amountCents,
      dueDate,
      memo,
    }));
    const ownershipIds = charges.map((charge) => charge.ownershipId);
    const chargeIds = charges.map((charge) => charge.id);
    await lockOwnerships(transaction, ownershipIds);
    await postCharges(transaction, member, charges);
    await notifyOfCharges(transaction, jobQueue, member, chargeIds);
    const summary = `Charged ${formatCount(charges.length, 'unit')} ${formatCents(amountCents)} each: ${memo}`;
    await recordAuditEvent(transaction, member, 'money', summary);
  });
}
