import { randomUUID } from 'node:crypto';
import {
  addCalendarDays,
  canActAsOwner,
  countDaysBetween,
  endpoints,
  formatDate,
  type ApplicationDetail,
  type CalendarDate,
  type EndpointRequest,
} from '@hoa/contract';
import { isEqual, omit, pick } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError } from '../../../errors';
import { lockOwnership } from '../../people/communities';
import { deleteAttachments, setAttachments } from '../../platform/attachments';
import { recordAuditEvent } from '../../platform/audit-log';
import { selectComments } from '../../platform/comments';
import { listLettersOfMatter } from '../../platform/letters';
import { getApplication } from './detail';
import { closePaperCopy, notifyOfUpdate } from './notifications';
import {
  assertApplicationAction,
  assertNotReceivedInFuture,
  describeApplication,
  getApplicationRecord,
  getReviewDeadline,
  listApplicationEvents,
  lockApplication,
  recordApplicationEvent,
  saveApplication,
  type ApplicationRecord,
} from './record';

const CONTENT_FIELDS = ['title', 'description', 'attachmentIds', 'receivedOn'] as const;

export async function createApplication(
  context: Context,
  member: Member,
  { unitId, ...input }: EndpointRequest<typeof endpoints.createApplication>,
): Promise<ApplicationDetail> {
  const { communityId, userId: createdBy, now: createdAt, today } = member;
  const { id = randomUUID() } = input;
  await context.database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'applications', input.id)) {
      return;
    }
    const { ownershipId } = await lockOwnership(transaction, member, { unitId });
    const isEnteredByBoard = !canActAsOwner(member, ownershipId);
    const receivedOn = isEnteredByBoard ? (input.receivedOn ?? today) : today;
    assertNotReceivedInFuture(receivedOn, today);

    const review = {
      receivedOn,
      decisionDueDate: await getReviewDeadline(transaction, communityId, receivedOn),
    };
    await transaction
      .insertInto('applications')
      .values({
        ...input,
        ...review,
        id,
        communityId,
        ownershipId,
        isEnteredByBoard,
        status: 'in_review',
        createdBy,
        createdAt,
      })
      .execute();
    await setAttachments(transaction, member, { column: 'applicationId', id }, input.attachmentIds);
    await recordApplicationEvent(transaction, member, id, { kind: 'submit', date: receivedOn });

    const application = await getApplicationRecord(transaction, member, id);
    if (isEnteredByBoard) {
      await recordAuditEvent(transaction, member, 'notices', `Entered ${describeApplication(application)}`, {
        type: 'application',
        id,
      });
    }
    await notifyOfUpdate(transaction, context, member, {
      application,
      action: 'submit',
      text: input.description,
    });
  });
  return getApplication(context.database, member, id);
}

/** The deadline moves with the date, unless a later request has given the board a new one. */
async function correctReceiptDate(
  transaction: Transaction,
  member: Member,
  application: ApplicationRecord,
  receivedOn: CalendarDate,
): Promise<void> {
  const { id: applicationId } = application;
  assertNotReceivedInFuture(receivedOn, member.today);
  await transaction
    .updateTable('applicationEvents')
    .set({ date: receivedOn })
    .where((builder) => builder.and({ applicationId, kind: 'submit' }))
    .execute();
  const events = await listApplicationEvents(transaction, applicationId);
  if (!events.some(({ kind }) => kind === 'resubmit' || kind === 'request_reconsideration')) {
    const dayCount = countDaysBetween(application.receivedOn, receivedOn);
    const decisionDueDate = addCalendarDays(application.decisionDueDate, dayCount);
    await transaction
      .updateTable('applications')
      .set({ decisionDueDate })
      .where('id', '=', applicationId)
      .execute();
  }
  const dates = `from ${formatDate(application.receivedOn, 'medium')} to ${formatDate(receivedOn, 'medium')}`;
  await recordAuditEvent(
    transaction,
    member,
    'notices',
    `Changed the date of ${describeApplication(application)} ${dates}`,
    { type: 'application', id: applicationId },
  );
}

/** An owner's change answers the board's question. */
export async function updateApplication(
  context: Context,
  member: Member,
  id: string,
  { baseRevision, ...input }: EndpointRequest<typeof endpoints.updateApplication>,
): Promise<ApplicationDetail> {
  await context.database.transaction().execute(async (transaction) => {
    const previous = await lockApplication(transaction, member, id);
    assertApplicationAction(previous, 'edit');
    const previousContent = pick(previous, CONTENT_FIELDS);
    const content = { ...previousContent, ...(previous.isOwner ? omit(input, ['receivedOn']) : input) };
    if (isEqual(content, previousContent)) {
      return;
    }
    await assertNoEditConflict(transaction, 'applications', { id, baseRevision, changes: content });

    const questionAskedOn = previous.isOwner ? null : previous.questionAskedOn;
    await saveApplication(transaction, member, id, {
      kind: 'edit',
      changes: { ...content, questionAskedOn },
    });
    await setAttachments(transaction, member, { column: 'applicationId', id }, input.attachmentIds);
    if (questionAskedOn !== previous.questionAskedOn) {
      await closePaperCopy(transaction, member, id);
    }
    if (content.receivedOn !== previous.receivedOn) {
      await correctReceiptDate(transaction, member, previous, content.receivedOn);
    }
    const application = await getApplicationRecord(transaction, member, id);
    await notifyOfUpdate(transaction, context, member, { application, action: 'edit' });
  });
  return getApplication(context.database, member, id);
}

export function deleteApplication(context: Context, member: Member, id: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const application = await lockApplication(transaction, member, id);
    assertApplicationAction(application, 'delete');
    const decisions = await listLettersOfMatter(transaction, member, {
      kind: 'application_decision',
      matterId: id,
    });
    if (decisions.length > 0) {
      throw new ConflictError(
        'application_decided',
        'The owner was sent a decision on this, so it stays on record. Withdraw it instead.',
      );
    }

    const comments = await selectComments(transaction, member, { column: 'applicationId', id }).execute();
    for (const matter of [application, ...comments]) {
      await closePaperCopy(transaction, member, matter.id);
    }
    await deleteAttachments(transaction, member, application.attachmentIds);
    await transaction.deleteFrom('applications').where('id', '=', id).execute();
    await recordAuditEvent(transaction, member, 'notices', `Deleted ${describeApplication(application)}`, {
      type: 'unit',
      id: application.unitId,
    });
    await notifyOfUpdate(transaction, context, member, { application, action: 'delete' });
  });
}
