// What a sale, and its undo, do to the people on the roster.

import type { Resident } from '@hoa/contract';
import { pick } from 'es-toolkit';
import {
  getActiveMember,
  listResidents,
  moveResidents,
  reopenOwnership,
  setMailingAddress,
} from '../communities';
import { restoreAccess, revokeAccess } from '../members';
import type { SaleChanges, SaleScope } from './queries';
import { listSelected, type SaleItems } from './sale-items';

/** Gives the buyer the tenants who stay, and ends the access of everyone else. Returns those as they were. */
export async function transferRoster(
  { transaction, jobQueue, member, seller, buyerOwnershipId }: SaleScope,
  { owners, tenants }: SaleItems,
  sellerMailingAddress: string | undefined,
): Promise<SaleChanges['residents']> {
  const stayingIds = listSelected(tenants).map((tenant) => tenant.id);
  await moveResidents(transaction, stayingIds, buyerOwnershipId);
  const leavingResidents = [...owners, ...tenants.filter((tenant) => !tenant.isSelected)];
  for (const { id, residentType, membershipId } of leavingResidents) {
    if (residentType === 'owner' && sellerMailingAddress) {
      await setMailingAddress(transaction, id, sellerMailingAddress);
    }
    if (membershipId !== null) {
      const target = await getActiveMember(transaction, member.communityId, membershipId);
      await revokeAccess(transaction, jobQueue, member, { target, reason: 'sold', ownership: seller });
    }
  }
  return leavingResidents.map((resident) => pick(resident, ['id', 'membershipId', 'mailingAddress']));
}

/** Returns `resident` with the link and address from before the sale. An address that was edited since stays. */
function revertResident(resident: Resident, changes: SaleChanges): Resident {
  const previous = changes.residents.find(({ id }) => id === resident.id) ?? resident;
  const { mailingAddress } = resident.mailingAddress === changes.sellerMailingAddress ? previous : resident;
  return { ...resident, membershipId: previous.membershipId, mailingAddress };
}

/** Makes the seller the owner again, with the unit's tenants. Returns the names of those whose access returns. */
export async function restoreRoster(
  { transaction, jobQueue, member, seller, buyerOwnershipId }: SaleScope,
  changes: SaleChanges,
  buyerResidents: Resident[],
): Promise<string[]> {
  const sellerOwnershipId = seller.ownershipId;
  const residents = await listResidents(transaction, sellerOwnershipId);
  const revertedResidents = residents.map((resident) => revertResident(resident, changes));
  // A seller who has joined again as the buyer's tenant gets their own row back instead.
  const isReturning = ({ membershipId }: Resident): boolean =>
    membershipId !== null && revertedResidents.some((resident) => resident.membershipId === membershipId);
  const tenantIds = buyerResidents
    .filter((resident) => resident.residentType === 'tenant' && !isReturning(resident))
    .map((tenant) => tenant.id);
  await moveResidents(transaction, tenantIds, sellerOwnershipId);
  await reopenOwnership(transaction, { sellerOwnershipId, buyerOwnershipId });

  const restoredNames: string[] = [];
  for (const { id: residentId, name, membershipId, mailingAddress } of revertedResidents) {
    await setMailingAddress(transaction, residentId, mailingAddress);
    const isRestored =
      membershipId !== null &&
      (await restoreAccess(transaction, jobQueue, member, { membershipId, residentId, ownership: seller }));
    if (isRestored) {
      restoredNames.push(name);
    }
  }
  return restoredNames;
}
