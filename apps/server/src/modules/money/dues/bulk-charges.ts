import { randomUUID } from 'node:crypto';
import {
  endpoints,
  formatCents,
  formatCount,
  type BulkChargePreview,
  type BulkResult,
  type EndpointRequest,
} from '@hoa/contract';
import { mapInSlices } from '../../../concurrency/slices';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { addPreviewHash, assertPreviewCurrent } from '../../../previews';
import { lockOwnerships, type Ownership } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { notifyOfCharges } from '../ledger';
import { findDuplicateCharge, postBulkCharge } from './bulk-charge-records';
import { listSelectedOwnerships, runBulkOperation } from './bulk-operations';

type ChargeInput = EndpointRequest<typeof endpoints.previewBulkCharge>;

async function buildPreview(
  database: Database,
  communityId: string,
  ownerships: Ownership[],
  { type, memo, amountCents, dueDate }: ChargeInput,
): Promise<BulkChargePreview> {
  const totalCents = amountCents * ownerships.length;
  return addPreviewHash({
    charge: { type, memo, dueDate },
    ownershipIds: ownerships.map((ownership) => ownership.ownershipId),
    unitCount: ownerships.length,
    totalCents,
    duplicate: await findDuplicateCharge(database, communityId, { date: dueDate, totalCents }),
  });
}

export async function previewBulkCharge(
  database: Database,
  { communityId }: Member,
  input: ChargeInput,
): Promise<BulkChargePreview> {
  const ownerships = await listSelectedOwnerships(database, communityId, input.selection);
  return buildPreview(database, communityId, ownerships, input);
}

export function createBulkCharge(
  { database, jobQueue }: Context,
  member: Member,
  input: EndpointRequest<typeof endpoints.createBulkCharge>,
): Promise<BulkResult> {
  const { id = randomUUID(), type, amountCents, dueDate, memo, glAccountId } = input;
  return runBulkOperation(database, member, { ...input, id }, async (transaction, ownerships) => {
    const preview = await buildPreview(transaction, member.communityId, ownerships, input);
    assertPreviewCurrent(preview, input.previewHash);
    const charges = await mapInSlices(ownerships, ({ unitId, ownershipId }) => ({
      id: randomUUID(),
      type,
      unitId,
      ownershipId,
      amountCents,
      dueDate,
      memo,
      glAccountId,
    }));
    const ownershipIds = charges.map((charge) => charge.ownershipId);
    const chargeIds = charges.map((charge) => charge.id);
    await lockOwnerships(transaction, ownershipIds);
    await postBulkCharge(transaction, member, {
      id,
      kind: 'charge',
      date: dueDate,
      memo,
      notifiesOwners: true,
      charges,
    });
    await notifyOfCharges(transaction, jobQueue, member, chargeIds);
    const summary = `Charged ${formatCount(charges.length, 'unit')} ${formatCents(amountCents)} each: ${memo}`;
    await recordAuditEvent(transaction, member, 'money', summary, { type: 'bulk_charges' });
  });
}
