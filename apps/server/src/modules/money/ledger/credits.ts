import { randomUUID } from 'node:crypto';
import {
  endpoints,
  formatCents,
  formatUnitName,
  type EndpointRequest,
  type LedgerEntry,
  type LedgerPreview,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isRepeatedCreate } from '../../../db/idempotency';
import type { JobQueue } from '../../../jobs/job-queue';
import { lockOwnership } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { getLedgerEntry } from './entries';
import type { NewEntry } from './entry-writes';
import { applyLateFees } from './late-fees';
import { postCredits } from './posting';
import { previewLedgerChange } from './previews';

async function postCredit(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  credit: NewEntry,
): Promise<void> {
  await postCredits(transaction, member, [{ ...credit, postedOn: member.today }]);
  await applyLateFees(transaction, jobQueue, member, { ownershipIds: [credit.ownershipId] });
}

export function createCredit(
  { database, jobQueue }: Context,
  member: Member,
  unitId: string,
  input: EndpointRequest<typeof endpoints.createCredit>,
): Promise<LedgerEntry> {
  const { id = randomUUID(), amountCents, reason } = input;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'ledgerEntries', input.id))) {
      const ownership = await lockOwnership(transaction, member, { unitId, ownershipId: input.ownershipId });
      await postCredit(transaction, jobQueue, member, { id, ...ownership, amountCents, memo: reason });
      const summary = `Gave ${formatUnitName(ownership.unitLabel)} a ${formatCents(amountCents)} credit: ${reason}`;
      await recordAuditEvent(transaction, member, 'money', summary, { type: 'ledger_entry', id });
    }
    return getLedgerEntry(transaction, member.communityId, id);
  });
}

export function previewCredit(
  { database, jobQueue }: Context,
  member: Member,
  unitId: string,
  { ownershipId, amountCents }: EndpointRequest<typeof endpoints.previewCredit>,
): Promise<LedgerPreview> {
  return database.transaction().execute(async (transaction) => {
    const ownership = await lockOwnership(transaction, member, { unitId, ownershipId });
    return previewLedgerChange(transaction, ownership.ownershipId, () =>
      postCredit(transaction, jobQueue, member, { ...ownership, amountCents }),
    );
  });
}
