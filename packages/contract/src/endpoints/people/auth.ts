import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { emailField, personNameField } from '../../fields';
import { LIMITS } from '../../rules/limits';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 15;

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

export const passwordField = v.pipe(
  v.string('Enter your password.'),
  v.nonEmpty('Enter your password.'),
  v.maxLength(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
);

export const newPasswordField = v.pipe(
  v.string('Choose a password.'),
  v.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
  passwordField,
);

const CODE_MESSAGE = `Enter the ${EMAIL_CODE_LENGTH} digits from the e-mail.`;

export const emailCodeField = v.pipe(
  v.string(CODE_MESSAGE),
  v.transform((text) => text.replace(/[\s-]/g, '')),
  v.digits(CODE_MESSAGE),
  v.length(EMAIL_CODE_LENGTH, CODE_MESSAGE),
);

/** The name of an account that a sign-in link created, until its user enters one. */
export function getDefaultUserName(email: string): string {
  return email.slice(0, Math.min(email.indexOf('@'), LIMITS.titleLength));
}

export const userSchema = v.object({
  id: v.string(),
  name: v.string(),
  email: v.string(),
  isEmailVerified: v.boolean(),
  hasPassword: v.boolean(),
});
export type User = v.InferOutput<typeof userSchema>;

export const sessionSchema = v.object({
  accessToken: v.string(),
  refreshToken: v.string(),
  user: userSchema,
});
export type Session = v.InferOutput<typeof sessionSchema>;

export const authEndpoints = defineEndpoints({
  signUp: {
    method: 'POST',
    url: '/auth/signup',
    access: 'public',
    request: v.object({ name: personNameField, email: emailField, password: newPasswordField }),
    response: sessionSchema,
  },
  signIn: {
    method: 'POST',
    url: '/auth/login',
    access: 'public',
    request: v.object({ email: emailField, password: passwordField }),
    response: sessionSchema,
  },
  requestSignInLink: {
    method: 'POST',
    url: '/auth/link/request',
    access: 'public',
    request: v.object({ email: emailField }),
  },
  /** Tells whose link `token` is and leaves it unused, so that the app can ask before it switches accounts. */
  previewSignInLink: {
    method: 'POST',
    url: '/auth/link/preview',
    access: 'user',
    request: v.object({ token: v.string() }),
    response: v.object({ linkEmail: v.string(), userEmail: v.string() }),
  },
  /** A signed-in caller sends their bearer token, so that a first verification keeps their password and sessions. */
  verifySignInLink: {
    method: 'POST',
    url: '/auth/link/verify',
    access: 'public',
    request: v.union(
      [v.object({ token: v.string() }), v.object({ email: emailField, code: emailCodeField })],
      CODE_MESSAGE,
    ),
    response: sessionSchema,
  },
  updateMe: {
    method: 'PATCH',
    url: '/me',
    access: 'user',
    request: v.object({ name: personNameField }),
    response: userSchema,
  },
  setPassword: {
    method: 'PUT',
    url: '/me/password',
    access: 'user',
    request: v.object({ currentPassword: v.optional(v.string(), ''), password: newPasswordField }),
  },
  refreshSession: {
    method: 'POST',
    url: '/auth/refresh',
    access: 'public',
    request: v.object({ refreshToken: v.string() }),
    response: sessionSchema,
  },
  signOut: {
    method: 'POST',
    url: '/auth/logout',
    access: 'public',
    request: v.object({ refreshToken: v.string() }),
  },
});
