import { endpoints } from '@hoa/contract';
import { createApiClient, type ApiClient } from './api-client';
import { FACTORY_PASSWORD, type ServerHandle } from './factories';

interface SignInLink {
  token: string;
  code: string;
}

const CODE_PATTERN = /^(\d{6})$/m;
const TOKEN_PATTERN = /sign-in\?token=([\w-]+)/;

/** Returns the first group of `pattern` in the newest e-mail to `email` that matches it. */
function readNewestMatch({ context }: ServerHandle, email: string, pattern: RegExp): string {
  const sentEmail = context.mailer.sentEmails.findLast(({ to, text }) => to === email && pattern.test(text));
  const match = pattern.exec(sentEmail?.text ?? '')?.[1];
  if (match === undefined) {
    throw new Error(`No sent e-mail matches: email=${email}, pattern=${pattern}`);
  }
  return match;
}

/** Returns the newest code that was sent to `email`, whatever its purpose. */
export function readEmailCode(server: ServerHandle, email: string): string {
  return readNewestMatch(server, email, CODE_PATTERN);
}

/** Returns the token and code of the sign-in e-mail that was just sent to `email`. */
export function readSignInLink(server: ServerHandle, email: string): SignInLink {
  return { token: readNewestMatch(server, email, TOKEN_PATTERN), code: readEmailCode(server, email) };
}

export async function requestSignInLink(server: ServerHandle, email: string): Promise<SignInLink> {
  await createApiClient(server.transport).call(endpoints.requestSignInLink, { email });
  return readSignInLink(server, email);
}

/** Returns the input with which `user` confirms the change to `email`. */
export async function requestEmailChange(
  server: ServerHandle,
  user: ApiClient,
  email: string,
): Promise<{ email: string; code: string }> {
  await user.call(endpoints.requestEmailChange, { email, password: FACTORY_PASSWORD });
  return { email, code: readEmailCode(server, email) };
}
