export {
  assertDuesWithinLimit,
  describeDuesChange,
  listDuesGroups,
  listUnitDues,
  planDuesChanges,
  setBillingTerms,
  updateUnitDues,
  updateUnitShares,
  type BillingTerms,
  type UnitDuesChange,
} from './billing-settings';
export {
  findReplyAddress,
  getCommunity,
  getNextNumber,
  lockCommunitiesOfUser,
  lockCommunity,
  markCommunityArchived,
  setNextDueDate,
} from './communities';
export { markJoinDeclined } from './declined-joins';
export { countInvitableEmails, countInvitedEmails, isInvitable, markResidentsInvited } from './invitees';
export {
  assertBoardRemains,
  assertCanDecideMatter,
  canMemberDecideMatter,
  getActiveMember,
  getBoardMember,
  listMembers,
  selectActiveMembers,
  selectBoardMembers,
} from './members';
export {
  deactivateMembership,
  findMember,
  hasLinkedUnit,
  upsertMembership,
  setMembershipOffice,
  setMembershipRole,
} from './memberships';
export {
  acceptsOnlinePayments,
  findActiveProcessorAccount,
  getPaymentSettings,
  type ActiveProcessorAccount,
} from './online-payments';
export {
  findLastClosingDate,
  listOwnershipsClosedSince,
  listResidents,
  moveResidents,
  reopenOwnership,
  replaceOwnership,
  setMailingAddress,
  type ClosedOwnership,
} from './ownership-transfers';
export {
  assertOwnershipAccess,
  getOwnership,
  getOwnershipOfResident,
  isCurrentOwnership,
  listOpenOwnerships,
  lockOwnership,
  lockOwnerships,
  type Ownership,
} from './ownerships';
export {
  hasUnitLink,
  isMatchable,
  linkMemberToOwnership,
  requireJoinApproval,
  unlinkResident,
  unlinkResidentsOfMembership,
  unlinkAndKeepResident,
} from './resident-links';
export {
  createResident,
  deleteResident,
  insertResidents,
  linkMyUnit,
  selectOwnerNames,
  selectResidents,
  setResidentDeliveryPreference,
  updateResidentFields,
} from './residents';
export { updateResidentEmailsOfUser, updateResidentDetails, updateUnitDetails } from './roster-updates';
export { assertFineWithinLimit, selectGracePeriodDays, stateLimitSettings } from './state-limits';
export {
  createUnits,
  deleteUnit,
  insertUnits,
  markUnitArchived,
  markUnitRestored,
  updateUnitFields,
} from './units';
