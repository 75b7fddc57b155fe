import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { emailField } from '../../fields';
import { passwordField, emailCodeField, userSchema } from './auth';

export const emailChangeEndpoints = defineEndpoints({
  /** E-mails a code to the new address `email`. Nothing changes until it is confirmed. */
  requestEmailChange: {
    method: 'POST',
    url: '/me/email-change',
    access: 'user',
    request: v.object({ email: emailField, password: passwordField }),
  },
  /** Only the session that requested `code` can use it. */
  confirmEmailChange: {
    method: 'POST',
    url: '/me/email-change/confirm',
    access: 'user',
    request: v.object({ email: emailField, code: emailCodeField }),
    response: userSchema,
  },
});
