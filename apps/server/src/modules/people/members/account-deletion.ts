import { EMAIL_CODE_LIFETIME_MINUTES, getCalendarDate, type Community, type Instant } from '@hoa/contract';
import type { Context } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { EmailContent } from '../../../email/email-content';
import { hasUsedAutopay } from '../../money/autopay';
import { recordAuditEvent } from '../../platform/audit-log';
import {
  deleteUser,
  enqueueUserEmail,
  isEmailCodeUsed,
  lockUser,
  lockUserByEmail,
  markEmailCodeUsed,
  sendEmailCode,
  verifyEmailCode,
} from '../auth';
import { assertBoardRemains, lockCommunitiesOfUser, selectActiveMembers } from '../communities';
import { endOnlyMembership, isOnlyMember } from './archiving';
import { endMembership } from './removal';

const CODE_EMAIL = {
  subject: 'Your code to delete your HOA Board account',
  heading: 'Delete your account?',
  paragraphs: [
    `Type this code on the page where you asked for it, to delete the account with this address for good. It works once, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
    "If you didn't ask for this, ignore it and nothing will change. Never give the code to anyone.",
  ],
};

function buildConfirmationEmail(isAutopayUser: boolean): EmailContent {
  const services = isAutopayUser ? 'sign-in, e-mails and autopay' : 'sign-in and e-mails';
  return {
    subject: 'Your HOA Board account was deleted',
    heading: 'Your account was deleted',
    paragraphs: [
      `Your ${services} have ended. Ask your board how to pay your dues from now on.`,
      "Your association keeps its records, including your home's balance.",
    ],
  };
}

async function endMembershipOfDeletedUser(
  transaction: Transaction,
  community: Community,
  userId: string,
  now: Instant,
): Promise<void> {
  const actor = { communityId: community.id, userId, now, today: getCalendarDate(now, community.timeZone) };
  // Read under the community lock, because the board may be approving or removing the user at the same time.
  const member = await selectActiveMembers(transaction, community.id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (member === undefined) {
    return;
  }
  if (await isOnlyMember(transaction, community.id, userId)) {
    await endOnlyMembership(transaction, actor, member);
  } else {
    await assertBoardRemains(transaction, community, member);
    await endMembership(transaction, actor, member);
  }
  await recordAuditEvent(transaction, actor, 'members', 'Deleted their account');
}

/** The caller holds the user lock. */
async function deleteUserAndMemberships(
  transaction: Transaction,
  userId: string,
  now: Instant,
): Promise<void> {
  for (const community of await lockCommunitiesOfUser(transaction, userId)) {
    await endMembershipOfDeletedUser(transaction, community, userId, now);
  }
  await deleteUser(transaction, userId);
}

export function deleteAccount({ database, clock }: Context, userId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await deleteUserAndMemberships(transaction, userId, clock.getNow());
  });
}

/** The response is the same for any `email`, with or without an account. */
export function sendDeletionCode(context: Context, email: string, ipAddress: string): Promise<void> {
  return sendEmailCode(context, { purpose: 'account_deletion', email, ipAddress, content: CODE_EMAIL });
}

/** Returns false when `code` is valid and `email` has no account. A repeat gets the same result and deletes nothing. */
export async function deleteAccountByCode(context: Context, email: string, code: string): Promise<boolean> {
  const { database, jobQueue, clock } = context;
  const codeKey = { purpose: 'account_deletion', email } as const;
  await verifyEmailCode(context, codeKey, code);
  return database.transaction().execute(async (transaction) => {
    // The lock makes a concurrent repeat wait until the code is marked as used.
    const userId = await lockUserByEmail(transaction, email);
    if (await isEmailCodeUsed(transaction, codeKey)) {
      return true;
    }
    if (userId === undefined) {
      return false;
    }
    const content = buildConfirmationEmail(await hasUsedAutopay(transaction, { userId }));
    await deleteUserAndMemberships(transaction, userId, clock.getNow());
    await markEmailCodeUsed(transaction, codeKey);
    await enqueueUserEmail(transaction, jobQueue, { to: email, content });
    return true;
  });
}
