import { randomUUID } from 'node:crypto';
import {
  addCalendarDays,
  FINE_DUE_DAYS,
  formatCents,
  formatUnitName,
  getEscalationRefusal,
  getFineRefusal,
  isViolationTransition,
  type EndpointRequest,
  type endpoints,
  type Violation,
  type ViolationOutcome,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { notifyOfCharges, postCharges } from '../../money/ledger';
import { lockOwnerships } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { getViolation } from './detail';
import { recordViolationEvent } from './history';
import { listNoticesOfViolation } from './notices/queries';
import { assertViolationOpen, lockViolation, saveViolationStatus, type ViolationRecord } from './record';

const AUDIT_VERBS: Record<ViolationOutcome, string> = {
  cured: 'Marked as fixed',
  escalated: 'Escalated',
  closed: 'Closed',
};

async function assertTransition(
  database: Database,
  member: Member,
  violation: ViolationRecord,
  outcome: ViolationOutcome,
): Promise<void> {
  if (!isViolationTransition(violation.status, outcome)) {
    assertViolationOpen(violation);
    throw new ConflictError('notice_required', 'Issue a notice first.');
  }
  if (outcome === 'escalated') {
    const notices = await listNoticesOfViolation(database, member, violation.id);
    const refusal = getEscalationRefusal({ ...violation, notices }, member.today);
    if (refusal !== null) {
      throw new ConflictError(refusal.code, refusal.message);
    }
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
  const notices = await listNoticesOfViolation(transaction, member, violationId);
  const refusal = getFineRefusal({ ...violation, notices });
  if (refusal !== null) {
    throw new ConflictError(refusal.code, refusal.message);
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
    const violation = await lockViolation(transaction, member, violationId);
    if (violation.status !== status) {
      await assertTransition(transaction, member, violation, status);
      await saveViolationStatus(transaction, violationId, status);
      await recordViolationEvent(transaction, member, { violationId, kind: status, detail: note });
      const subject = `a violation at ${formatUnitName(violation.unitLabel)}: ${violation.category}`;
      await recordAuditEvent(transaction, member, 'notices', `${AUDIT_VERBS[status]} ${subject}`);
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
    const violation = await lockViolation(transaction, member, violationId);
    await postFine(transaction, jobQueue, member, violation, amountCents);
  });
  return getViolation(database, member, violationId);
}
