import {
  getAppLinkPath,
  EMAIL_CODE_LIFETIME_MINUTES,
  type EndpointRequest,
  type EndpointResponse,
  type endpoints,
} from '@hoa/contract';
import type { Context } from '../../../context';
import { HttpError } from '../../../errors';
import { consumeEmailCode, sendEmailCode } from './email-codes';
import { generateToken, hashToken } from './tokens';
import { getUser } from './users';

/** The response is the same for any `email`, with or without an account. */
export function sendSignInLink(context: Context, email: string, ipAddress: string): Promise<void> {
  const token = generateToken();
  return sendEmailCode(context, {
    purpose: 'sign_in',
    email,
    ipAddress,
    tokenHash: hashToken(token),
    content: {
      subject: 'Your sign-in link for HOA Board',
      heading: 'Sign in to HOA Board',
      paragraphs: [
        `Type this code into the app, or open the link on your phone. Either works once, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
        "If you didn't ask for this, you can ignore it. Never give the code to anyone.",
      ],
      action: {
        label: 'Sign in',
        url: context.settings.publicUrl + getAppLinkPath({ type: 'sign-in', token }),
      },
    },
  });
}

function createLinkError(): HttpError {
  return new HttpError(400, 'invalid_link', 'That link has expired or was already used. Ask for a new one.');
}

export async function previewSignInLink(
  { database, clock }: Context,
  userId: string,
  token: string,
): Promise<EndpointResponse<typeof endpoints.previewSignInLink>> {
  const link = await database
    .selectFrom('emailCodes')
    .select('email')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', clock.getNow())
    .executeTakeFirstOrThrow(createLinkError);
  const user = await getUser(database, userId);
  return { linkEmail: link.email, userEmail: user.email };
}

/** Deletes the link and its code, whichever `input` has, and returns the address that they were sent to. */
export async function consumeSignInLink(
  context: Context,
  input: EndpointRequest<typeof endpoints.verifySignInLink>,
): Promise<string> {
  if ('code' in input) {
    await consumeEmailCode(context, { purpose: 'sign_in', email: input.email }, input.code);
    return input.email;
  }
  const { email } = await context.database
    .deleteFrom('emailCodes')
    .where('tokenHash', '=', hashToken(input.token))
    .where('expiresAt', '>', context.clock.getNow())
    .returning('email')
    .executeTakeFirstOrThrow(createLinkError);
  return email;
}
