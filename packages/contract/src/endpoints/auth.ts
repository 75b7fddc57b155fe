import * as v from 'valibot';
import { defineEndpoints } from '../endpoint';
import { emailField, personNameField } from '../fields';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const passwordField = v.pipe(
  v.string('Enter your password.'),
  v.nonEmpty('Enter your password.'),
  v.maxLength(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
);

export const newPasswordField = v.pipe(
  v.string('Choose a password.'),
  v.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
  passwordField,
);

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
