import { getPendingHearing, type Violation } from '@hoa/contract';
import { sql } from 'kysely';
import type { Context, Member } from '../../../../context';
import type { Transaction } from '../../../../db/connection';
import { ConflictError } from '../../../../errors';
import type { JobQueue } from '../../../../jobs/job-queue';
import { recordAuditEvent } from '../../../platform/audit-log';
import { setMatterStatus } from '../../../platform/letters';
import { getViolation } from '../detail';
import { recordViolationEvent } from '../history';
import {
  assertDecisionAllowed,
  describeViolation,
  getViolationRecord,
  lockViolation,
  type ViolationRecord,
} from '../record';
import { sendViolationUpdate } from '../updates';
import { getHearingRow } from './queries';

/** Does nothing unless `violation`, whose lock the caller holds, has a pending hearing. Its notice leaves To mail. */
export async function endPendingHearing(
  transaction: Transaction,
  member: Member,
  { communityId, id: violationId, facts }: ViolationRecord,
  { status, reason }: { status: 'canceled' | 'closed_by_sale'; reason: string },
): Promise<void> {
  const hearing = getPendingHearing(facts);
  if (hearing !== null) {
    await transaction.updateTable('hearings').set({ status }).where('id', '=', hearing.id).execute();
    await setMatterStatus(
      transaction,
      { communityId, matterId: violationId, kind: 'hearing_notice' },
      'closed',
    );
    await recordViolationEvent(transaction, member, {
      violationId,
      kind: 'hearing_canceled',
      detail: reason,
    });
  }
}

/** The owners are told, and can ask again until there is a fine. A repeat changes nothing. */
export async function cancelHearing(
  { database, jobQueue }: Context,
  member: Member,
  hearingId: string,
  reason: string,
): Promise<Violation> {
  const { violationId } = await getHearingRow(database, member.communityId, hearingId);
  await database.transaction().execute(async (transaction) => {
    const violation = await lockViolation(transaction, member, violationId);
    if ((await getHearingRow(transaction, member.communityId, hearingId)).status === 'decided') {
      throw new ConflictError('hearing_ended', 'This hearing has already been decided.');
    }
    if (getPendingHearing(violation.facts)?.id !== hearingId) {
      return;
    }
    await assertDecisionAllowed(transaction, member, violation, 'cancel_hearing');
    await endPendingHearing(transaction, member, violation, { status: 'canceled', reason });
    await recordAuditEvent(
      transaction,
      member,
      'notices',
      `Canceled the hearing for ${describeViolation(violation)} (${reason})`,
      { type: 'violation', id: violationId },
    );
    await sendViolationUpdate(transaction, jobQueue, member, violation, {
      heading: 'Your hearing is canceled',
      paragraphs: [
        `The board gave this reason: ${reason}`,
        'The notice still stands. If you do want a hearing, please ask for one again right away.',
      ],
    });
  });
  return getViolation(database, member, violationId);
}

/** Call it once the ownership is closed. The caller holds the locks of a sale. */
export async function closeHearingsOfSeller(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  ownershipId: string,
): Promise<void> {
  const hearings = await transaction
    .selectFrom('hearings')
    .innerJoin('violations', 'violations.id', 'hearings.violationId')
    .select('violationId')
    .where('ownershipId', '=', ownershipId)
    .where('hearings.status', 'in', ['requested', 'scheduled'])
    .execute();
  for (const { violationId } of hearings) {
    const violation = await getViolationRecord(transaction, member, violationId);
    await endPendingHearing(transaction, member, violation, {
      status: 'closed_by_sale',
      reason: 'The home was sold',
    });
    await sendViolationUpdate(transaction, jobQueue, member, violation, {
      heading: 'Your hearing is canceled',
      paragraphs: ['The home has been sold, so there will be no hearing and no fine.'],
    });
  }
}

/** The seller was told that the hearings are off, so one that they asked for needs a new date, and another stays canceled. */
export async function reopenHearingsOfSeller(
  transaction: Transaction,
  member: Member,
  ownershipId: string,
): Promise<void> {
  const { rows } = await sql<{ violationId: string }>`
    update hearings set status = 'requested',
      (hearing_date, hearing_time, location, evidence, notice_letter_id) = (null, null, null, null, null)
    from violations
    where violations.id = violation_id and ownership_id = ${ownershipId} and violations.status in ('noticed', 'escalated')
      and hearings.status = 'closed_by_sale' and requested_on is not null
    returning violation_id
  `.execute(transaction);
  for (const { violationId } of rows) {
    const detail = 'Restored, because the sale was undone';
    await recordViolationEvent(transaction, member, { violationId, kind: 'hearing_requested', detail });
  }
}
