import { endpoints, getAppSchemeUrl } from '@hoa/contract';
import { act } from '@testing-library/react-native';
import {
  buildMembership,
  buildSession,
  COMMUNITY_ID,
  createDevice,
  ErrorResponse,
  fillField,
  launchApp,
  pressButton,
} from '../../support';

export const OTHER_USER = { id: 'user-2', name: 'Sam Okafor', email: 'sam@example.com' };
export const SESSION_EXPIRED = { code: 'session_expired' };

export function setAccount({ server }, { user, memberships = [buildMembership()], ...fields } = {}) {
  server.setResponse(endpoints.getMe, { user: buildSession(user).user, memberships, ...fields });
}

export function createSignedInDevice(account) {
  const device = createDevice({ role: 'resident' });
  setAccount(device, account);
  return device;
}

/** Makes `GET /me` accept only the access token that a refresh returns. */
export function expireAccessToken({ server }) {
  const session = { ...buildSession(), accessToken: 'new-access', refreshToken: 'new-refresh' };
  server.setResponse(endpoints.refreshSession, session);
  server.setResponse(endpoints.getMe, (_, headers) => {
    if (headers.authorization !== 'Bearer new-access') {
      throw new ErrorResponse(401, SESSION_EXPIRED);
    }
    return { user: session.user, memberships: [buildMembership()] };
  });
}

export function buildCommunity(fields) {
  return {
    id: COMMUNITY_ID,
    revision: 0,
    name: 'Maple Court',
    timeZone: 'America/New_York',
    currency: 'USD',
    mailingAddress: '',
    contactEmail: null,
    checkInstructions: '',
    dueDay: 1,
    billingPeriodMonths: 1,
    nextDueDate: '2027-04-01',
    lateFeeCents: 2500,
    gracePeriodDays: 15,
    stateCode: null,
    associationType: null,
    inviteCode: 'K7MP4XQD',
    ...fields,
  };
}

export async function launchWithAccount(routeName, account) {
  const device = createSignedInDevice(account);
  device.server.setResponse(endpoints.getCommunity, buildCommunity());
  await launchApp(device, routeName);
  return device;
}

export function openLink({ services }, link) {
  return act(() => services.links.setOpenedUrl(getAppSchemeUrl(link)));
}

export async function submitSignIn() {
  await fillField('E-mail', 'dana@example.com');
  await fillField('Password', 'maple-court');
  await pressButton('Sign in');
}
