import { formatDate, formatUnitName, isApplicationOpen, type ApplicationStepAction } from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { Actor, Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { JobQueue } from '../../../jobs/job-queue';
import type { Detail } from '../../../pdf';
import { addressLetter, issueLetter, listPaperAddressees, setMatterStatus } from '../../platform/letters';
import { enqueueNotification } from '../../platform/notifications';
import type { ApplicationRecord } from './record';

type NotifiedAction = ApplicationStepAction | 'submit' | 'edit' | 'delete' | 'comment';

interface ApplicationUpdate {
  /** As it is after the action. */
  application: ApplicationRecord;
  action: NotifiedAction;
  /** What the author wrote. */
  text?: string;
  /** The matter of the paper copy, which replaces an earlier one of that matter. Defaults to the application. */
  matterId?: string;
}

/** Completes a sentence that starts with the unit's name. It has a key for each action that an owner can take. */
const OWNER_ACTION_TEXTS: Partial<Record<NotifiedAction, string>> = {
  submit: 'sent an application',
  edit: 'changed its application',
  comment: 'commented on its application',
  withdraw: 'withdrew its application',
  resubmit: 'sent its application again',
  request_reconsideration: 'asked the board to reconsider',
  cancel_reconsideration: 'no longer asks the board to reconsider',
};

const WAIT_TEXT = 'Please wait for the decision before you start the work.';
const MISTAKE_TEXT = "If that isn't what you meant, please tell the board.";

const OWNER_MESSAGES: Record<NotifiedAction, { heading: string; explanation: string }> = {
  submit: { heading: 'The board has your application', explanation: `Thank you. ${WAIT_TEXT}` },
  resubmit: { heading: 'The board has your application again', explanation: `Thank you. ${WAIT_TEXT}` },
  edit: {
    heading: 'The board updated your application',
    explanation: 'It changed its copy of what you sent.',
  },
  delete: {
    heading: 'An application was entered by mistake',
    explanation:
      "The board has removed it from your home's records. If you did apply, please tell the board.",
  },
  comment: { heading: 'A message about your application', explanation: '' },
  ask: {
    heading: 'A question about your application',
    explanation:
      'Please answer soon, in the HOA Board app or by writing back, so that the board can decide in time.',
  },
  record_answer: { heading: 'The board has your answer', explanation: MISTAKE_TEXT },
  withdraw: {
    heading: 'Your application is withdrawn',
    explanation: `The change is not approved. ${MISTAKE_TEXT}`,
  },
  undo_withdrawal: {
    heading: 'Your application is back in review',
    explanation: `The board has reopened it. ${WAIT_TEXT}`,
  },
  request_reconsideration: { heading: 'The board will reconsider your application', explanation: WAIT_TEXT },
  cancel_reconsideration: {
    heading: 'Your request to reconsider is withdrawn',
    explanation: `The board's denial stands. ${MISTAKE_TEXT}`,
  },
};

/** An owner gets an e-mail of these even when they took them, as proof of the day on which the board's time started. */
const CONFIRMED_ACTIONS: NotifiedAction[] = ['submit', 'resubmit', 'request_reconsideration'];

/** These change nothing that an owner must act on, so they are not worth a letter. */
const UNMAILED_ACTIONS: NotifiedAction[] = ['edit', 'record_answer', 'delete'];

function listDeadlineDetails({ application, action }: ApplicationUpdate): Detail[] {
  return isApplicationOpen(application.status) && action !== 'delete'
    ? [{ label: 'Decision due by', value: formatDate(application.decisionDueDate, 'long') }]
    : [];
}

function listEmailDetails(update: ApplicationUpdate): Detail[] {
  return [
    { label: 'Home', value: formatUnitName(update.application.unitLabel) },
    { label: 'About', value: update.application.title },
    ...listDeadlineDetails(update),
  ];
}

async function notifyBoard(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  update: ApplicationUpdate,
): Promise<void> {
  const { application, action, text } = update;
  const heading = `${formatUnitName(application.unitLabel)} ${OWNER_ACTION_TEXTS[action]}`;
  await enqueueNotification(transaction, jobQueue, {
    communityId: member.communityId,
    kind: 'application',
    refId: application.id,
    audience: { type: 'board' },
    excludedUserId: member.userId,
    push: { title: heading, body: application.title },
    email: {
      subject: heading,
      heading,
      quote: text,
      paragraphs: ["Answer in the app. A reply to this e-mail doesn't reach the owner."],
      details: listEmailDetails(update),
    },
  });
}

async function notifyOwners(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  update: ApplicationUpdate,
): Promise<void> {
  const { application, action, text } = update;
  const { heading, explanation } = OWNER_MESSAGES[action];
  const hasPush = !application.isOwner && action !== 'delete';
  await enqueueNotification(transaction, jobQueue, {
    communityId: member.communityId,
    kind: 'application_update',
    refId: application.id,
    audience: { type: 'ownership', ownershipId: application.ownershipId },
    push: hasPush ? { title: heading, body: application.title } : undefined,
    email: {
      subject: heading,
      heading,
      quote: text,
      paragraphs: compact([explanation]),
      details: listEmailDetails(update),
    },
  });
}

async function issuePaperCopy(
  transaction: Transaction,
  context: Context,
  member: Member,
  update: ApplicationUpdate,
): Promise<void> {
  const { application, action, text: quote, matterId = application.id } = update;
  const { ownershipId } = application;
  const paperAddressees = await listPaperAddressees(transaction, member.communityId, 'application_update', [
    ownershipId,
  ]);
  if (paperAddressees.length === 0) {
    return;
  }
  const { heading, explanation } = OWNER_MESSAGES[action];
  const letter = await addressLetter(transaction, member, {
    kind: 'application_update',
    ownershipId,
    matterId,
    title: heading,
    subject: application.title,
    details: listDeadlineDetails(update),
    sections: [
      { heading: action === 'submit' ? 'What you applied for' : 'From the board', text: '', quote },
      { heading: '', text: explanation },
    ],
  });
  await issueLetter(transaction, context, member, letter);
}

/** Takes the paper copy of an update out of To mail, once it is outdated. */
export function closePaperCopy(
  transaction: Transaction,
  { communityId }: Actor,
  matterId: string,
): Promise<void> {
  return setMatterStatus(transaction, { communityId, matterId, kind: 'application_update' }, 'closed');
}

/** Tells the board of an owner's action, and the owners of the board's. The caller holds the application's lock. */
export async function notifyOfUpdate(
  transaction: Transaction,
  context: Context,
  member: Member,
  update: ApplicationUpdate,
): Promise<void> {
  const { application, action } = update;
  if (application.isOwner || action === 'submit') {
    await notifyBoard(transaction, context.jobQueue, member, update);
  }
  if (!application.isOwner || CONFIRMED_ACTIONS.includes(action)) {
    await notifyOwners(transaction, context.jobQueue, member, update);
  }
  if (!application.isOwner && !UNMAILED_ACTIONS.includes(action)) {
    await issuePaperCopy(transaction, context, member, update);
  }
}
