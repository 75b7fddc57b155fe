import { createHmac, randomInt } from 'node:crypto';
import {
  addSecondsToInstant,
  getAppLinkPath,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_LINK_LIFETIME_MINUTES,
} from '@hoa/contract';
import type { Context } from '../../context';
import { renderEmail } from '../../email/render-email';
import { HttpError } from '../../errors';
import { countAttempt, limitAttempts, limitAttemptsByAddress, resetAttempts } from './rate-limits';
import { generateToken, hashToken } from './tokens';

const LINK_REQUESTS_PER_EMAIL = 5;
const MAX_WRONG_CODE_COUNT = 5;
/** Every new code allows more guesses, so guesses are also limited per address over a whole day. */
const CODE_ATTEMPTS_PER_EMAIL = 20;
const CODE_WINDOW_MINUTES = 24 * 60;

/** The hash is keyed, because a million codes are too few for a plain hash to hide one. */
function hashCode({ settings }: Context, email: string, code: string): string {
  return createHmac('sha256', settings.tokenSecret).update(`${email}:${code}`).digest('base64url');
}

/** Does not look up the account, so that the response is the same for any `email`. */
export async function sendSignInLink(context: Context, email: string, ipAddress: string): Promise<void> {
  await limitAttemptsByAddress(context, 'link-request', ipAddress);
  await limitAttempts(context, `link-request:${email}`, LINK_REQUESTS_PER_EMAIL);
  const token = generateToken();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const link = {
    tokenHash: hashToken(token),
    codeHash: hashCode(context, email, code),
    wrongCodeCount: 0,
    expiresAt: addSecondsToInstant(context.clock.getNow(), SIGN_IN_LINK_LIFETIME_MINUTES * 60),
  };
  await context.database
    .insertInto('signInLinks')
    .values({ email, ...link })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(link))
    .execute();

  const content = renderEmail('HOA Board', {
    subject: 'Your sign-in link for HOA Board',
    heading: 'Sign in to HOA Board',
    highlight: code,
    paragraphs: [
      `Type this code into the app, or open the link on your phone. Either works once, for ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for this, you can ignore it. Never give the code to anyone.",
    ],
    action: {
      label: 'Sign in',
      url: context.settings.publicUrl + getAppLinkPath({ type: 'sign-in', token }),
    },
  });
  // Sent directly, because the job queue would store the token.
  await context.mailer.sendEmail({ to: email, ...content }).catch((error: unknown) => {
    context.logger.warn({ err: error }, 'Sign-in e-mail failed');
    throw new HttpError(503, 'email_unavailable', "We couldn't send the e-mail. Try again in a moment.");
  });
}

/** Deletes the link with `token`, and its code, and returns the address that it was sent to. */
export async function consumeLinkToken({ database, clock }: Context, token: string): Promise<string> {
  const { email } = await database
    .deleteFrom('signInLinks')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', clock.getNow())
    .returning('email')
    .executeTakeFirstOrThrow(
      () =>
        new HttpError(400, 'invalid_link', 'That link has expired or was already used. Ask for a new one.'),
    );
  return email;
}

function createCodeError(message: string): HttpError {
  return new HttpError(400, 'invalid_code', message, { code: message });
}

/** Like `consumeLinkToken`. The row lock serializes guesses, and a wrong one commits before it is refused. */
export async function consumeLinkCode(context: Context, email: string, code: string): Promise<string> {
  const rateLimitKey = `link-code:${email}`;
  if ((await countAttempt(context, rateLimitKey, CODE_WINDOW_MINUTES)) > CODE_ATTEMPTS_PER_EMAIL) {
    throw createCodeError('Too many wrong codes today. Open the link in the e-mail instead.');
  }
  const errorMessage = await context.database.transaction().execute(async (transaction) => {
    const link = await transaction
      .selectFrom('signInLinks')
      .select(['codeHash', 'wrongCodeCount'])
      .where('email', '=', email)
      .where('expiresAt', '>', context.clock.getNow())
      .forUpdate()
      .executeTakeFirst();
    if (link === undefined || link.wrongCodeCount >= MAX_WRONG_CODE_COUNT) {
      return 'That code no longer works. Ask for a new one.';
    }
    if (link.codeHash !== hashCode(context, email, code)) {
      const wrongCodeCount = link.wrongCodeCount + 1;
      await transaction
        .updateTable('signInLinks')
        .set({ wrongCodeCount })
        .where('email', '=', email)
        .execute();
      return "That code isn't right. Check the newest e-mail.";
    }
    await transaction.deleteFrom('signInLinks').where('email', '=', email).execute();
    await resetAttempts(transaction, rateLimitKey);
    return undefined;
  });
  if (errorMessage !== undefined) {
    throw createCodeError(errorMessage);
  }
  return email;
}
