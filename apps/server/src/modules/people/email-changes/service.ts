import {
  EMAIL_CODE_LIFETIME_MINUTES,
  getCalendarDate,
  type EndpointRequest,
  type endpoints,
  type Instant,
  type User,
} from '@hoa/contract';
import type { AuthenticatedUser, Context, Settings } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { EmailContent } from '../../../email/render-email';
import { ValidationError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { updateVoterEmails } from '../../governance/voter-rolls';
import { markPayerEmailOutdated } from '../../money/autopay';
import { recordAuditEvent } from '../../platform/audit-log';
import { copyPreferences, releaseEmailsOfBoardMember } from '../../platform/notifications';
import {
  assertCurrentPassword,
  consumeEmailCode,
  createEmailInUseError,
  enqueueUserEmail,
  findUserIdByEmail,
  getSessionUser,
  getUser,
  lockUser,
  sendEmailCode,
  setUserEmail,
} from '../auth';
import { lockCommunitiesOfUser, updateResidentEmailsOfUser } from '../communities';
import { completeEligibleJoinRequests, copyRemovals } from '../join-requests';

const CODE_EMAIL = {
  subject: 'Confirm your new address for HOA Board',
  heading: 'Confirm your new address',
  paragraphs: [
    `Type this code into the app to use this address for your account. It works once, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
    "If you didn't ask for this, you can ignore it. Never give the code to anyone.",
  ],
};

export async function requestEmailChange(
  context: Context,
  { userId, sessionId }: AuthenticatedUser,
  { email, password }: EndpointRequest<typeof endpoints.requestEmailChange>,
  ipAddress: string,
): Promise<void> {
  await assertCurrentPassword(context, userId, password);
  const existingUserId = await findUserIdByEmail(context.database, email);
  if (existingUserId === userId) {
    throw new ValidationError({ email: 'That is already your address.' });
  }
  if (existingUserId !== undefined) {
    throw createEmailInUseError();
  }
  await sendEmailCode(context, { purpose: 'email_change', email, sessionId, ipAddress, content: CODE_EMAIL });
}

/** An unverified address may be a stranger's, so its notice reveals nothing about the user. */
function buildChangeNotice({ operatorEmail }: Settings, user: User, newEmail: string): EmailContent {
  const contact = operatorEmail === undefined ? '' : ` and write to ${operatorEmail}`;
  return {
    subject: 'Your e-mail address for HOA Board changed',
    heading: 'Your e-mail address changed',
    paragraphs: user.isEmailVerified
      ? [
          `Your account now uses ${newEmail}. This address no longer signs in to it.`,
          `If you didn't do this, someone else has your account. Tell your board right away${contact}.`,
        ]
      : [
          'An account that was created with this address now uses another one.',
          "If the account isn't yours, someone probably mistyped their address. If your own association writes to you here, ask its board to check the address that it has for you.",
        ],
  };
}

/** Carries over everything that is keyed by the address of `user`. */
async function migrateEmailReferences(
  transaction: Transaction,
  jobQueue: JobQueue,
  user: User,
  newEmail: string,
  now: Instant,
): Promise<void> {
  // The locks also make a concurrent removal commit before it is copied, or else see the new address.
  for (const { id: communityId, timeZone } of await lockCommunitiesOfUser(transaction, user.id)) {
    const actor = { communityId, userId: user.id, now, today: getCalendarDate(now, timeZone) };
    if (await updateResidentEmailsOfUser(transaction, communityId, user, newEmail)) {
      const summary = `Changed their e-mail address from ${user.email} to ${newEmail}`;
      await recordAuditEvent(transaction, actor, 'members', summary, { type: 'members' });
    }
    await updateVoterEmails(transaction, jobQueue, actor, { user, newEmail });
  }
  await markPayerEmailOutdated(transaction, user.id);
  await copyRemovals(transaction, user.email, newEmail);
  await copyPreferences(transaction, user, newEmail);
}

function changeEmail(
  { database, jobQueue, clock, settings }: Context,
  { userId, sessionId }: AuthenticatedUser,
  newEmail: string,
): Promise<void> {
  const now = clock.getNow();
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    // Read under the lock, so that a session revoked by a first verification cannot take the account along.
    await getSessionUser(transaction, sessionId);
    const user = await getUser(transaction, userId);
    await setUserEmail(transaction, user, newEmail, now);
    await migrateEmailReferences(transaction, jobQueue, user, newEmail, now);
    const content = buildChangeNotice(settings, user, newEmail);
    await enqueueUserEmail(transaction, jobQueue, { to: user.email, content });
  });
}

/** A repeat after a lost response succeeds. */
export async function confirmEmailChange(
  context: Context,
  caller: AuthenticatedUser,
  { email, code }: EndpointRequest<typeof endpoints.confirmEmailChange>,
): Promise<User> {
  const { userId, sessionId } = caller;
  const user = await getUser(context.database, userId);
  if (user.email !== email) {
    await consumeEmailCode(context, { purpose: 'email_change', email, sessionId }, code);
    await changeEmail(context, caller, email);
  }
  await completeEligibleJoinRequests(context, userId);
  await releaseEmailsOfBoardMember(context, userId);
  return getUser(context.database, userId);
}
