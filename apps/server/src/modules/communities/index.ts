export { getCommunity, getNextNumber, lockCommunity, setNextDueDate } from './communities';
export { activateMembership, findMember } from './memberships';
export {
  assertOwnershipAccess,
  getOwnership,
  listOpenOwnerships,
  lockOwnership,
  lockOwnerships,
  type Ownership,
} from './ownerships';
export { insertResidents, linkMemberToOwnership, selectOwnerNames, selectResidents } from './residents';
export { communityRoutes } from './routes';
export { unitRoutes } from './unit-routes';
export * from './units';
export * from './billing-settings';
export * from './ownership-transfers';
export * from './roster-updates';
