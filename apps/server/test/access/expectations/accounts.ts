import { FACTORY_PASSWORD } from '../../../dev/factories';
import { allowCallers, ANYONE, BOARD, MEMBERS, OWNER_AND_BOARD, USERS } from './audiences';

function buildRosterChoice({ unlinkedResidentId }) {
  return { residentId: unlinkedResidentId, residentType: 'tenant', emailSource: 'user' };
}

export const accountExpectations = {
  signUp: allowCallers(ANYONE, () => ({
    name: 'Noor Aziz',
    email: 'noor@example.com',
    password: 'new-password',
  })),
  signIn: allowCallers(ANYONE, ({ email }) => ({ email, password: FACTORY_PASSWORD })),
  requestSignInLink: allowCallers(ANYONE, ({ email }) => ({ email })),
  previewSignInLink: allowCallers(USERS, ({ signInToken }) => ({ token: signInToken })),
  verifySignInLink: allowCallers(ANYONE, ({ email, signInCode }) => ({ email, code: signInCode })),
  refreshSession: allowCallers(ANYONE, ({ refreshToken }) => ({ refreshToken })),
  signOut: allowCallers(ANYONE, ({ refreshToken }) => ({ refreshToken })),

  getMe: allowCallers(USERS),
  updateMe: allowCallers(USERS, () => ({ name: 'Noor Aziz' })),
  setPassword: allowCallers(USERS, () => ({ currentPassword: FACTORY_PASSWORD, password: 'new-password' })),
  requestEmailChange: allowCallers(USERS, () => ({ email: 'noor@example.com', password: FACTORY_PASSWORD })),
  confirmEmailChange: allowCallers(['buyer'], ({ newEmail, emailChangeCode }) => ({
    email: newEmail,
    code: emailChangeCode,
  })),
  deleteAccount: allowCallers(USERS),
  registerDeviceToken: allowCallers(USERS, () => ({ token: 'ExponentPushToken[phone]' })),
  getHeldEmails: allowCallers(BOARD),
  getNotificationPreferences: allowCallers(MEMBERS),
  setNotificationPreference: allowCallers(MEMBERS, () => ({
    kind: 'request',
    channel: 'push',
    isEnabled: false,
  })),

  createCommunity: allowCallers(USERS, () => ({
    name: 'Elm Row',
    timeZone: 'America/Denver',
    dueDay: 1,
    lateFeeCents: 2500,
    gracePeriodDays: 15,
  })),
  getCommunity: allowCallers(BOARD),
  updateCommunity: allowCallers(BOARD, () => ({
    name: 'Elm Row',
    mailingAddress: '1 Elm Row',
    timeZone: 'America/Denver',
    checkInstructions: 'Mail it to the treasurer.',
  })),
  liftStateLimit: allowCallers(BOARD, () => ({
    kind: 'late_fee',
    stateCode: 'UT',
    authority: 'Declaration 7.2',
  })),
  restoreStateLimit: allowCallers(BOARD, () => ({ kind: 'late_fee' })),
  rotateInviteCode: allowCallers(BOARD),
  getArchivePreview: allowCallers(BOARD),
  // The outsider is the only caller who is alone in a community.
  archiveCommunity: allowCallers(['outsider'], ({ outsiderCommunityId }) => ({
    communityId: outsiderCommunityId,
  })),

  getInvite: allowCallers(USERS),
  joinCommunity: allowCallers(USERS, ({ unitId }) => ({ unitId })),
  cancelJoinRequest: allowCallers(['pendingJoiner']),
  listJoinRequests: allowCallers(BOARD),
  approveJoinRequest: allowCallers(BOARD, buildRosterChoice),
  declineJoinRequest: allowCallers(BOARD),

  listMembers: allowCallers(BOARD, () => ({ role: 'resident' })),
  updateMember: allowCallers(BOARD, () => ({ role: 'board' })),
  removeMember: allowCallers(OWNER_AND_BOARD),
  linkMyUnit: allowCallers(BOARD, buildRosterChoice),
  unlinkUnit: allowCallers(OWNER_AND_BOARD),
  listPeople: allowCallers(BOARD, () => ({ search: '', filter: 'all' })),
  getPerson: allowCallers(BOARD, ({ inviteeId }) => ({ personId: inviteeId })),
  getMemberSummary: allowCallers(BOARD),
  sendInvitations: allowCallers(BOARD, ({ inviteeId }) => ({ residentIds: [inviteeId] })),
};
