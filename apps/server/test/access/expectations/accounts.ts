import { FACTORY_PASSWORD } from '../../../dev/factories';
import { allow, ANYONE, BOARD, MEMBERS, OWNER_AND_BOARD, USERS } from './audiences';

export const accountExpectations = {
  signUp: allow(ANYONE, () => ({ name: 'Noor Aziz', email: 'noor@example.com', password: 'new-password' })),
  signIn: allow(ANYONE, ({ email }) => ({ email, password: FACTORY_PASSWORD })),
  requestSignInLink: allow(ANYONE, ({ email }) => ({ email })),
  verifySignInLink: allow(ANYONE, ({ email, signInCode }) => ({ email, code: signInCode })),
  refreshSession: allow(ANYONE, ({ refreshToken }) => ({ refreshToken })),
  signOut: allow(ANYONE, ({ refreshToken }) => ({ refreshToken })),

  getMe: allow(USERS),
  updateMe: allow(USERS, () => ({ name: 'Noor Aziz' })),
  setPassword: allow(USERS, () => ({ currentPassword: FACTORY_PASSWORD, password: 'new-password' })),
  deleteAccount: allow(USERS),
  registerDeviceToken: allow(USERS, () => ({ token: 'ExponentPushToken[phone]' })),
  getNotificationPreferences: allow(MEMBERS),
  setNotificationPreference: allow(MEMBERS, () => ({ kind: 'request', channel: 'push', isEnabled: false })),

  createCommunity: allow(USERS, () => ({
    name: 'Elm Row',
    timeZone: 'America/Denver',
    dueDay: 1,
    lateFeeCents: 2500,
    gracePeriodDays: 15,
  })),
  getCommunity: allow(BOARD),
  updateCommunity: allow(BOARD, () => ({
    name: 'Elm Row',
    mailingAddress: '1 Elm Row',
    timeZone: 'America/Denver',
    checkInstructions: 'Mail it to the treasurer.',
  })),
  rotateInviteCode: allow(BOARD),

  getInvite: allow(USERS),
  joinCommunity: allow(USERS, ({ unitId }) => ({ unitId })),
  cancelJoinRequest: allow(['pendingJoiner']),
  listJoinRequests: allow(BOARD),
  approveJoinRequest: allow(BOARD),
  declineJoinRequest: allow(BOARD),

  listMembers: allow(BOARD, () => ({ role: 'resident' })),
  updateMember: allow(BOARD, () => ({ role: 'board' })),
  removeMember: allow(OWNER_AND_BOARD),
  listPeople: allow(BOARD, () => ({ search: '', filter: 'all' })),
  getPerson: allow(BOARD, ({ inviteeId }) => ({ personId: inviteeId })),
  getMemberSummary: allow(BOARD),
  sendInvitations: allow(BOARD, ({ inviteeId }) => ({ residentIds: [inviteeId] })),
};
