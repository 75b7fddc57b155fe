import { endpoints } from '@hoa/contract';
import { createApiClient } from './api-client';
import type { ServerHandle } from './factories';

interface SignInLink {
  token: string;
  code: string;
}

/** Returns the token and code of the newest sign-in e-mail to `email`. */
export function readSignInLink({ context }: ServerHandle, email: string): SignInLink {
  const text =
    context.mailer.sentEmails.findLast(({ to, subject }) => to === email && subject.includes('sign-in'))
      ?.text ?? '';
  const token = /token=([\w-]+)/.exec(text)?.[1];
  const code = /\b\d{6}\b/.exec(text)?.[0];
  if (token === undefined || code === undefined) {
    throw new Error(`No sign-in e-mail was sent: email=${email}`);
  }
  return { token, code };
}

export async function requestSignInLink(server: ServerHandle, email: string): Promise<SignInLink> {
  await createApiClient(server.transport).call(endpoints.requestSignInLink, { email });
  return readSignInLink(server, email);
}
