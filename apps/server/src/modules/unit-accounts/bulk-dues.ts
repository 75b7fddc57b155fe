import {
  applyDuesChange,
  formatCents,
  formatCount,
  formatPercentage,
  type BulkResult,
  type DuesChange,
  type EndpointRequest,
  type endpoints,
} from '@hoa/contract';
import type { Context, Member } from '../../context';
import { recordAuditEvent } from '../audit-log';
import { notifyAutopayDuesChanges } from '../autopay';
import { recalculateUnitDues } from '../communities';
import { runBulkOperation } from '../dues';

function describeChange(change: DuesChange, unitCount: number): string {
  const units = formatCount(unitCount, 'unit');
  return change.type === 'amount'
    ? `Changed the dues of ${units} to ${formatCents(change.duesCents)}`
    : `Raised the dues of ${units} by ${formatPercentage(change.basisPoints)}`;
}

export function createBulkDuesChange(
  { database, jobQueue }: Context,
  member: Member,
  input: EndpointRequest<typeof endpoints.createBulkDuesChange>,
): Promise<BulkResult> {
  const { change } = input;
  return runBulkOperation(database, member, input, async (transaction, ownerships) => {
    await recalculateUnitDues(transaction, ownerships, (duesCents) => applyDuesChange(duesCents, change));
    await notifyAutopayDuesChanges(transaction, jobQueue, member);
    await recordAuditEvent(transaction, member, 'money', describeChange(change, ownerships.length));
  });
}
