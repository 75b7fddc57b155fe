import { formatUnitName, type ResidentType } from '@hoa/contract';
import type { Notification } from '../../platform/notifications';
import type { JoinAttempt } from './join-attempt';

/** Completes "You can …". */
export const APP_USES: Record<ResidentType, string> = {
  owner: 'keep up with your dues, report problems and read community news',
  tenant: 'report problems, sign up for events and read community news',
};

function buildBoardNotification(attempt: JoinAttempt, headline: string, advice: string): Notification {
  return {
    communityId: attempt.communityId,
    kind: 'join',
    refId: attempt.unitId,
    audience: { type: 'board' },
    excludedUserId: attempt.userId,
    push: { title: attempt.communityName, body: headline },
    email: {
      subject: headline,
      heading: headline,
      paragraphs: [advice],
      details: [{ label: 'E-mail', value: attempt.user.email }],
    },
  };
}

function buildDecisionNotification(attempt: JoinAttempt, headline: string, message: string): Notification {
  return {
    communityId: attempt.communityId,
    kind: 'join_decision',
    refId: attempt.communityId,
    audience: { type: 'users', userIds: [attempt.userId] },
    push: { title: headline, body: message },
    email: { subject: headline, heading: headline, paragraphs: [message] },
  };
}

export function buildJoinedNotification(attempt: JoinAttempt): Notification {
  return buildBoardNotification(
    attempt,
    `${attempt.user.name} joined ${formatUnitName(attempt.unitLabel)}`,
    "If this isn't their home, unlink them under Members. If they rent it, mark them as a tenant there.",
  );
}

export function buildRequestedNotification(attempt: JoinAttempt): Notification {
  return buildBoardNotification(
    attempt,
    `${attempt.user.name} asked to join ${formatUnitName(attempt.unitLabel)}`,
    'They see nothing until a board member approves them under Members.',
  );
}

export function buildApprovedNotification(attempt: JoinAttempt, residentType: ResidentType): Notification {
  return buildDecisionNotification(
    attempt,
    `Welcome to ${attempt.communityName}`,
    `The board approved your request to join ${formatUnitName(attempt.unitLabel)}. You can now ${APP_USES[residentType]} in the app.`,
  );
}

export function buildDeclinedNotification(attempt: JoinAttempt): Notification {
  return buildDecisionNotification(
    attempt,
    `Your request to join ${attempt.communityName}`,
    `The board didn't approve your request to join ${formatUnitName(attempt.unitLabel)}. If this is your home, get in touch with a board member.`,
  );
}
