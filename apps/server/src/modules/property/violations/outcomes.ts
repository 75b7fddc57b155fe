import {
  endpoints,
  formatCents,
  getPendingHearing,
  getViolationNextStep,
  isViolationOpen,
  type EndpointRequest,
  type Violation,
  type ViolationAction,
  type ViolationOutcome,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { lockOwnerships } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { getViolation } from './detail';
import { issueFine } from './fines';
import { endPendingHearing } from './hearings/cancellation';
import { recordViolationEvent } from './history';
import {
  assertDecisionAllowed,
  describeViolation,
  getViolationRecord,
  lockViolation,
  saveViolationStatus,
  type ViolationRecord,
} from './record';
import { sendViolationUpdate, type ViolationUpdate } from './updates';

const ACTIONS_BY_OUTCOME: Record<ViolationOutcome, ViolationAction> = {
  cured: 'mark_fixed',
  escalated: 'escalate',
  closed: 'close',
};

const AUDIT_VERBS: Record<ViolationOutcome, string> = {
  cured: 'Marked as fixed',
  escalated: 'Escalated',
  closed: 'Closed',
};

function buildOutcomeUpdate({ facts, fine }: ViolationRecord, outcome: ViolationOutcome): ViolationUpdate {
  if (outcome === 'escalated') {
    return {
      heading: 'This still needs fixing',
      paragraphs: compact([
        'The date for fixing this has passed. Please fix it now, and tell the board once you have.',
        getViolationNextStep(facts, 'owner')?.message,
      ]),
    };
  }
  const outstandingCents = fine?.outstandingCents ?? 0;
  return {
    heading: outcome === 'cured' ? 'Thank you for fixing this' : 'This matter is closed',
    paragraphs: compact([
      outcome === 'cured'
        ? 'The board has marked this as fixed.'
        : 'The board will take no further action on this.',
      getPendingHearing(facts) && 'There will be no hearing.',
      outstandingCents > 0
        ? `The fine stands, and ${formatCents(outstandingCents)} of it is left to pay.`
        : 'There is nothing more for you to do.',
    ]),
  };
}

async function recordOutcome(
  transaction: Transaction,
  member: Member,
  violation: ViolationRecord,
  { status, note }: { status: ViolationOutcome; note: string },
): Promise<void> {
  await assertDecisionAllowed(transaction, member, violation, ACTIONS_BY_OUTCOME[status]);
  await saveViolationStatus(transaction, violation.id, status);
  await recordViolationEvent(transaction, member, { violationId: violation.id, kind: status, detail: note });
  if (status !== 'escalated') {
    await endPendingHearing(transaction, member, violation, {
      status: 'canceled',
      reason: 'The violation ended',
    });
  }
  const summary = `${AUDIT_VERBS[status]} a violation at ${describeViolation(violation)}`;
  await recordAuditEvent(transaction, member, 'notices', summary, { type: 'violation', id: violation.id });
}

export async function setViolationStatus(
  context: Context,
  member: Member,
  violationId: string,
  { fineCents, ...outcome }: EndpointRequest<typeof endpoints.setViolationStatus>,
): Promise<Violation> {
  const { database, jobQueue } = context;
  await database.transaction().execute(async (transaction) => {
    const violation = await lockViolation(transaction, member, violationId);
    const isChange = violation.status !== outcome.status;
    await lockOwnerships(transaction, [violation.ownershipId]);
    if (isChange) {
      await recordOutcome(transaction, member, violation, outcome);
    }
    if (fineCents !== null) {
      const escalatedViolation = await getViolationRecord(transaction, member, violationId);
      await issueFine(transaction, context, member, escalatedViolation, { amountCents: fineCents });
    } else if (isChange && isViolationOpen(violation.status)) {
      await sendViolationUpdate(
        transaction,
        jobQueue,
        member,
        violation,
        buildOutcomeUpdate(violation, outcome.status),
      );
    }
  });
  return getViolation(database, member, violationId);
}
