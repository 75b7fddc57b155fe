import { createHmac, randomInt } from 'node:crypto';
import { addSecondsToInstant, EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@hoa/contract';
import type { Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import type { EmailCodePurpose } from '../../../db/schema';
import type { EmailContent } from '../../../email/render-email';
import { HttpError } from '../../../errors';
import {
  countAttempt,
  decrementAttemptCount,
  limitAttempts,
  limitAttemptsByAddress,
  resetAttempts,
} from './rate-limits';
import { sendUserEmail } from './user-emails';

// All purposes share these limits, so that a second purpose allows no more e-mails or guesses.
const CODE_REQUESTS_PER_EMAIL = 5;
/** Every new code allows more guesses, so guesses are also limited per address over a whole day. */
const CODE_ATTEMPTS_PER_EMAIL = 20;
const CODE_WINDOW_MINUTES = 24 * 60;

const MAX_WRONG_CODE_COUNT = 5;
const EXPIRED_CODE_MESSAGE = 'That code no longer works. Ask for a new one.';

/** A code is valid only for the key that it was sent with. */
interface CodeKey {
  purpose: EmailCodePurpose;
  email: string;
  sessionId?: string;
}

interface CodeRequest extends CodeKey {
  ipAddress: string;
  /** The code becomes its `highlight`. */
  content: Omit<EmailContent, 'highlight'>;
  /** The hash of a link's token, which expires and is consumed with the code. */
  tokenHash?: string;
}

/** The hash is keyed, because a million codes are too few for a plain hash to hide one. */
function hashCode({ settings }: Context, email: string, code: string): string {
  return createHmac('sha256', settings.tokenSecret).update(`${email}:${code}`).digest('base64url');
}

/**
 * E-mails a code that replaces the previous one of its `purpose`. It is stored only once the mail server has
 * accepted it, so a failed send leaves the previous code valid. No account is looked up.
 */
export async function sendEmailCode(
  context: Context,
  { purpose, email, sessionId, ipAddress, content, tokenHash }: CodeRequest,
): Promise<void> {
  const rateLimitKey = `link-request:${email}`;
  await limitAttemptsByAddress(context, 'link-request', ipAddress);
  await limitAttempts(context, rateLimitKey, CODE_REQUESTS_PER_EMAIL);
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  try {
    await sendUserEmail(context, { to: email, content: { ...content, highlight: code } });
  } catch (error) {
    context.logger.warn({ err: error, purpose }, 'Sign-in e-mail failed');
    await decrementAttemptCount(context.database, rateLimitKey);
    throw new HttpError(
      503,
      'email_unavailable',
      "We couldn't send the e-mail. Check the address, or try again in a moment.",
    );
  }
  const columns = {
    sessionId,
    tokenHash,
    codeHash: hashCode(context, email, code),
    wrongCodeCount: 0,
    isUsed: false,
    expiresAt: addSecondsToInstant(context.clock.getNow(), EMAIL_CODE_LIFETIME_MINUTES * 60),
  };
  await context.database
    .insertInto('emailCodes')
    .values({ email, purpose, ...columns })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(columns))
    .execute();
}

function createCodeError(message: string): HttpError {
  return new HttpError(400, 'invalid_code', message, { code: message });
}

/** Throws a 400 unless `code` is valid. The row lock serializes guesses, and a wrong one commits before it is refused. */
export async function verifyEmailCode(
  context: Context,
  { purpose, email, sessionId }: CodeKey,
  code: string,
): Promise<void> {
  const rateLimitKey = `link-code:${email}`;
  if ((await countAttempt(context, rateLimitKey, CODE_WINDOW_MINUTES)) > CODE_ATTEMPTS_PER_EMAIL) {
    const advice = purpose === 'sign_in' ? 'Open the link in the e-mail instead.' : 'Try again tomorrow.';
    throw createCodeError(`Too many wrong codes today. ${advice}`);
  }
  const errorMessage = await context.database.transaction().execute(async (transaction) => {
    const storedCode = await transaction
      .selectFrom('emailCodes')
      .select(['codeHash', 'wrongCodeCount'])
      .where((builder) => builder.and({ email, purpose }))
      .where('sessionId', 'is not distinct from', sessionId ?? null)
      .where('expiresAt', '>', context.clock.getNow())
      .forUpdate()
      .executeTakeFirst();
    if (storedCode === undefined || storedCode.wrongCodeCount >= MAX_WRONG_CODE_COUNT) {
      return EXPIRED_CODE_MESSAGE;
    }
    if (storedCode.codeHash !== hashCode(context, email, code)) {
      await transaction
        .updateTable('emailCodes')
        .set({ wrongCodeCount: storedCode.wrongCodeCount + 1 })
        .where((builder) => builder.and({ email, purpose }))
        .execute();
      return "That code isn't right. Check the newest e-mail.";
    }
    await resetAttempts(transaction, rateLimitKey);
    return undefined;
  });
  if (errorMessage !== undefined) {
    throw createCodeError(errorMessage);
  }
}

/** Verifies and deletes `code`. Of two concurrent calls, one throws. */
export async function consumeEmailCode(context: Context, key: CodeKey, code: string): Promise<void> {
  const { email, purpose } = key;
  await verifyEmailCode(context, key, code);
  await context.database
    .deleteFrom('emailCodes')
    .where((builder) => builder.and({ email, purpose, codeHash: hashCode(context, email, code) }))
    .returning('email')
    .executeTakeFirstOrThrow(() => createCodeError(EXPIRED_CODE_MESSAGE));
}

export async function isEmailCodeUsed(database: Database, { email, purpose }: CodeKey): Promise<boolean> {
  const usedCode = await database
    .selectFrom('emailCodes')
    .select('email')
    .where((builder) => builder.and({ email, purpose, isUsed: true }))
    .executeTakeFirst();
  return usedCode !== undefined;
}

/** Unlike a consumed code, a used one still passes `verifyEmailCode`, so its caller can recognize a repeat. */
export async function markEmailCodeUsed(
  transaction: Transaction,
  { email, purpose }: CodeKey,
): Promise<void> {
  await transaction
    .updateTable('emailCodes')
    .set({ isUsed: true })
    .where((builder) => builder.and({ email, purpose }))
    .execute();
}
