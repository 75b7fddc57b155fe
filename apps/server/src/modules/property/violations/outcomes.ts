import { randomUUID } from 'node:crypto';
import {
  addCalendarDays,
  FINE_DUE_DAYS,
  formatCents,
  formatUnitName,
  isPastCureDate,
  isViolationTransition,
  type CalendarDate,
  type EndpointRequest,
  type endpoints,
  type Violation,
  type ViolationOutcome,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { notifyOfCharges, postCharges } from '../../money/ledger';
import { lockOwnerships } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { cancelPendingMailings } from '../../platform/letters';
import { getViolation } from './detail';
import { recordViolationEvent } from './history';
import { assertViolationOpen, lockViolation, type ViolationRecord } from './record';

const AUDIT_VERBS: Record<ViolationOutcome, string> = {
  cured: 'Marked as fixed',
  escalated: 'Escalated',
  closed: 'Closed',
};

function assertTransition(violation: ViolationRecord, outcome: ViolationOutcome, today: CalendarDate): void {
  if (!isViolationTransition(violation.status, outcome)) {
    assertViolationOpen(violation);
    throw new ConflictError('notice_required', 'Issue a notice first.');
  }
  if (outcome === 'escalated' && !isPastCureDate(violation.cureBy, today)) {
    throw new ConflictError('cure_date_not_passed', 'You can escalate once the fix-by date has passed.');
  }
}

/** Repeating the amount of the existing fine changes nothing, so a retry is safe. */
async function postFine(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  violation: ViolationRecord,
  amountCents: number,
): Promise<void> {
  const { id: violationId, unitId, unitLabel, ownershipId, category, fine } = violation;
  if (violation.status !== 'escalated') {
    throw new ConflictError('violation_not_escalated', 'Only an escalated violation can be fined.');
  }
  if (fine?.amountCents === amountCents) {
    return;
  }
  if (fine !== null) {
    const message = `This violation already has a ${formatCents(fine.amountCents)} fine.`;
    throw new ConflictError('violation_already_fined', message);
  }

  const id = randomUUID();
  const dueDate = addCalendarDays(member.today, FINE_DUE_DAYS);
  await lockOwnerships(transaction, [ownershipId]);
  await postCharges(transaction, member, [
    { id, type: 'fine', violationId, unitId, ownershipId, amountCents, dueDate, memo: category },
  ]);
  await notifyOfCharges(transaction, jobQueue, member, [id]);
  const amount = formatCents(amountCents);
  await recordViolationEvent(transaction, member, { violationId, kind: 'fined', detail: amount });
  const summary = `Fined ${formatUnitName(unitLabel)} ${amount}: ${category}`;
  await recordAuditEvent(transaction, member, 'money', summary);
}

export async function setViolationStatus(
  { database, jobQueue }: Context,
  member: Member,
  violationId: string,
  { status, note, fineCents }: EndpointRequest<typeof endpoints.setViolationStatus>,
): Promise<Violation> {
  await database.transaction().execute(async (transaction) => {
    const violation = await lockViolation(transaction, member.communityId, violationId);
    if (violation.status !== status) {
      assertTransition(violation, status, member.today);
      await transaction.updateTable('violations').set({ status }).where('id', '=', violationId).execute();
      await recordViolationEvent(transaction, member, { violationId, kind: status, detail: note });
      const subject = `a violation at ${formatUnitName(violation.unitLabel)}: ${violation.category}`;
      await recordAuditEvent(transaction, member, 'notices', `${AUDIT_VERBS[status]} ${subject}`);
    }
    // Otherwise only a false mailing record could clear a notice that was issued by mistake.
    if (status === 'closed') {
      await cancelPendingMailings(transaction, violationId);
    }
    if (fineCents !== null) {
      await postFine(transaction, jobQueue, member, { ...violation, status }, fineCents);
    }
  });
  return getViolation(database, member, violationId);
}

export async function addViolationFine(
  { database, jobQueue }: Context,
  member: Member,
  violationId: string,
  amountCents: number,
): Promise<Violation> {
  await database.transaction().execute(async (transaction) => {
    const violation = await lockViolation(transaction, member.communityId, violationId);
    await postFine(transaction, jobQueue, member, violation, amountCents);
  });
  return getViolation(database, member, violationId);
}
