import { endpoints } from '@hoa/contract';
import { requestEmailChange } from '../../../dev/sign-in-links';

export const OLD_EMAIL = 'dana@example.com';
export const NEW_EMAIL = 'dana.reyes@example.org';
export const MISTYPED_EMAIL = 'dnaa@example.com';

export async function changeEmail(server, user, email = NEW_EMAIL) {
  return user.call(endpoints.confirmEmailChange, await requestEmailChange(server, user, email));
}
