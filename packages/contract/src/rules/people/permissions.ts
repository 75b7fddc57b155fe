// What a member may see and do. The server enforces these, and the app hides what they refuse.

export const ROLES = ['resident', 'board'] as const;
export type Role = (typeof ROLES)[number];

export const RESIDENT_TYPES = ['owner', 'tenant'] as const;
export type ResidentType = (typeof RESIDENT_TYPES)[number];

export const RESIDENT_TYPE_LABELS: Record<ResidentType, string> = { owner: 'Owner', tenant: 'Tenant' };

interface RoleHolder {
  role: Role;
}

interface Viewer extends RoleHolder {
  /** True when the member rents a unit and owns none. */
  isTenant: boolean;
}

interface OwnershipViewer extends RoleHolder {
  /** The open ownerships of which the member is an owner. */
  ownershipIds: string[];
}

/** For wording and badges. To decide access, use or add a named permission. */
export function isBoardMember(member: RoleHolder | null | undefined): boolean {
  return member?.role === 'board';
}

/** Covers every endpoint with `board` access, and the controls that call one. */
export function canManageCommunity(member: RoleHolder): boolean {
  return isBoardMember(member);
}

/** Covers drafts, board-only documents, delivery reports and the requests of every unit. */
export function canViewBoardRecords(member: RoleHolder): boolean {
  return isBoardMember(member);
}

/** Covers what all owners share: minutes, finances and votes. */
export function canViewOwnerRecords(member: Viewer): boolean {
  return isBoardMember(member) || !member.isTenant;
}

/** Covers what only an owner does for their own unit, such as setting up autopay or answering a letter. */
export function canActAsOwner(member: OwnershipViewer, ownershipId: string): boolean {
  return member.ownershipIds.includes(ownershipId);
}

/** Covers reporting a problem for the unit of `ownershipId`. */
export function canCreateRequest(
  member: OwnershipViewer & { rentedOwnershipIds: string[] },
  ownershipId: string,
): boolean {
  return isBoardMember(member) || isOwnUnit(member, ownershipId);
}

/** True when `member` owns or rents the unit of `ownershipId`. */
export function isOwnUnit(
  member: OwnershipViewer & { rentedOwnershipIds: string[] },
  ownershipId: string,
): boolean {
  return canActAsOwner(member, ownershipId) || member.rentedOwnershipIds.includes(ownershipId);
}

export const OWN_MATTER_MESSAGE = 'This is your own home, so another board member must decide.';

/** Covers deciding a unit's violation or application. A board without anyone from another unit decides its own. */
export function canDecideMatter(
  member: RoleHolder,
  matter: { isOwnUnit: boolean; hasBoardMemberFromOtherUnit: boolean },
): boolean {
  return isBoardMember(member) && !(matter.isOwnUnit && matter.hasBoardMemberFromOtherUnit);
}

/** Covers an ownership's entries, statements, receipts and letters. */
export function canViewLedger(member: OwnershipViewer, ownershipId: string): boolean {
  return isBoardMember(member) || canActAsOwner(member, ownershipId);
}
