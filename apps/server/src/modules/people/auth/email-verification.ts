import {
  addSecondsToInstant,
  getDefaultUserName,
  type EndpointRequest,
  type endpoints,
  type Instant,
  type Session,
} from '@hoa/contract';
import type { Context } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { limitAttemptsByAddress } from './rate-limits';
import { getSessionUser, insertSession, issueTokens, verifyAccessToken } from './sessions';
import { consumeSignInLink } from './sign-in-links';

const PASSWORD_RESET_LIFETIME_SECONDS = 60 * 60;

interface Caller {
  ipAddress: string;
  accessToken: string | undefined;
}

/** Creates the account of `email` if it has none, marks the address verified and returns the user's id. */
async function verifyUser(
  transaction: Transaction,
  { email, now, signedInUserId }: { email: string; now: Instant; signedInUserId: string | undefined },
): Promise<string> {
  const { id, emailVerifiedAt } = await transaction
    .insertInto('users')
    .values({ name: getDefaultUserName(email), email, createdAt: now })
    // Updating nothing locks and returns the existing row.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(['id', 'emailVerifiedAt'])
    .executeTakeFirstOrThrow();
  if (emailVerifiedAt !== null) {
    return id;
  }
  await transaction.updateTable('users').set({ emailVerifiedAt: now }).where('id', '=', id).execute();
  if (id !== signedInUserId) {
    // Anyone could have registered the address, so their password and sessions must not outlast this.
    await transaction.updateTable('users').set({ passwordHash: null }).where('id', '=', id).execute();
    await transaction.deleteFrom('sessions').where('userId', '=', id).execute();
  }
  return id;
}

/** An expired `accessToken` answers 401 before the link is consumed, so that the app can refresh and retry. */
export async function verifySignInLink(
  context: Context,
  input: EndpointRequest<typeof endpoints.verifySignInLink>,
  { ipAddress, accessToken }: Caller,
): Promise<Session> {
  await limitAttemptsByAddress(context, 'link-verify', ipAddress);
  const signedInUser =
    accessToken === undefined
      ? undefined
      : await getSessionUser(context.database, verifyAccessToken(context, accessToken));
  const email = await consumeSignInLink(context, input);

  const now = context.clock.getNow();
  return context.database.transaction().execute(async (transaction) => {
    const userId = await verifyUser(transaction, { email, now, signedInUserId: signedInUser?.userId });
    const user =
      signedInUser?.userId === userId
        ? signedInUser
        : await insertSession(transaction, { userId, createdAt: now, isLinkSession: true });
    await transaction
      .updateTable('sessions')
      .set({ passwordResetExpiresAt: addSecondsToInstant(now, PASSWORD_RESET_LIFETIME_SECONDS) })
      .where('id', '=', user.sessionId)
      .execute();
    return issueTokens(transaction, context, user);
  });
}
