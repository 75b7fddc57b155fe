export { archiveCommunity, getCommunity, getNextNumber, lockCommunity, setNextDueDate } from './communities';
export { markJoinDeclined } from './declined-joins';
export { countInvitableEmails, countInvitedEmails, markResidentsInvited } from './invitees';
export { assertBoardRemains, getActiveMember, selectActiveMembers } from './members';
export { activateMembership, deactivateMembership, findMember, requestMembership } from './memberships';
export {
  assertOwnershipAccess,
  getOwnership,
  listOpenOwnerships,
  lockOwnership,
  lockOwnerships,
  type Ownership,
} from './ownerships';
export { countPeople } from './people';
export { linkApprovedMember, linkMemberToOwnership, unlinkResidents } from './resident-links';
export { insertResidents, selectOwnerNames, selectResidents } from './residents';
export { communityRoutes } from './routes';
export { unitRoutes } from './unit-routes';
export * from './units';
export * from './billing-settings';
export * from './ownership-transfers';
export * from './roster-updates';
