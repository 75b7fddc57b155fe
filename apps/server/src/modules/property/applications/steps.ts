import { randomUUID } from 'node:crypto';
import {
  endpoints,
  formatDate,
  getMissingNoteMessage,
  type ApplicationDetail,
  type ApplicationStepAction,
  type CalendarDate,
  type EndpointRequest,
  type ThreadComment,
} from '@hoa/contract';
import type { Updateable } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isRepeatedCreate } from '../../../db/idempotency';
import type { Applications } from '../../../db/schema';
import { ValidationError } from '../../../errors';
import { createComment, insertComment } from '../../platform/comments';
import { getApplication } from './detail';
import { closePaperCopy, notifyOfUpdate } from './notifications';
import {
  assertApplicationAction,
  assertNotReceivedInFuture,
  getApplicationRecord,
  getReviewDeadline,
  lockApplication,
  saveApplication,
  type ApplicationRecord,
} from './record';

type StepInput = EndpointRequest<typeof endpoints.takeApplicationStep>;

/** Returns today, or the day on which the board says that it received a request for reconsideration. */
function getStepDate(
  { isOwner, decision, today }: ApplicationRecord,
  { action, receivedOn }: StepInput,
): CalendarDate {
  if (isOwner || action !== 'request_reconsideration' || receivedOn === undefined) {
    return today;
  }
  assertNotReceivedInFuture(receivedOn, today);
  if (decision !== null && receivedOn < decision.decidedOn) {
    throw new ValidationError({
      receivedOn: `The date can't be before the denial, on ${formatDate(decision.decidedOn, 'long')}.`,
    });
  }
  return receivedOn;
}

/** Only an owner's request leads to `newDeadline`, so the board cannot gain time by withdrawing and reopening. */
function getStepChanges(
  action: ApplicationStepAction,
  date: CalendarDate,
  newDeadline: CalendarDate,
): Updateable<Applications> {
  switch (action) {
    case 'ask':
      return { questionAskedOn: date };
    case 'record_answer':
      return { questionAskedOn: null };
    case 'withdraw':
      return { status: 'withdrawn', questionAskedOn: null };
    case 'resubmit':
      return { status: 'in_review', decisionDueDate: newDeadline };
    case 'undo_withdrawal':
      return { status: 'in_review' };
    case 'request_reconsideration':
      return { status: 'reconsidering', decisionDueDate: newDeadline };
    case 'cancel_reconsideration':
      return { status: 'denied', questionAskedOn: null };
  }
}

export async function takeApplicationStep(
  context: Context,
  member: Member,
  applicationId: string,
  input: StepInput,
): Promise<ApplicationDetail> {
  const { id, action, text } = input;
  await context.database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'applicationEvents', id)) {
      return;
    }
    const previous = await lockApplication(transaction, member, applicationId);
    assertApplicationAction(previous, action);
    const missingNoteMessage = getMissingNoteMessage(previous, action);
    if (text === '' && missingNoteMessage !== null) {
      throw new ValidationError({ text: missingNoteMessage });
    }

    const date = getStepDate(previous, input);
    const changes = getStepChanges(
      action,
      date,
      await getReviewDeadline(transaction, member.communityId, date),
    );
    await saveApplication(transaction, member, applicationId, { id, kind: action, date, changes });
    if (text !== '') {
      const comment = { id: randomUUID(), text, isFromBoard: !previous.isOwner };
      await insertComment(transaction, member, { column: 'applicationId', id: applicationId }, comment);
    }
    await closePaperCopy(transaction, member, applicationId);
    const application = await getApplicationRecord(transaction, member, applicationId);
    await notifyOfUpdate(transaction, context, member, { application, action, text });
  });
  return getApplication(context.database, member, applicationId);
}

export function createApplicationComment(
  context: Context,
  member: Member,
  applicationId: string,
  input: EndpointRequest<typeof endpoints.createApplicationComment>,
): Promise<ThreadComment> {
  return createComment(context.database, member, {
    ...input,
    parent: { column: 'applicationId', id: applicationId },
    async lockParent(transaction: Transaction) {
      const application = await lockApplication(transaction, member, applicationId);
      assertApplicationAction(application, 'comment');
      return application;
    },
    isFromBoard: ({ isOwner }) => !isOwner,
    async onAdd(transaction, application, { id: matterId, text }) {
      if (application.isOwner && application.questionAskedOn !== null) {
        await saveApplication(transaction, member, applicationId, {
          kind: 'answer',
          changes: { questionAskedOn: null },
        });
        await closePaperCopy(transaction, member, applicationId);
      }
      await notifyOfUpdate(transaction, context, member, { application, action: 'comment', text, matterId });
    },
  });
}
