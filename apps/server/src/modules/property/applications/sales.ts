// What the sale of a unit, and its undo, do to applications. The caller holds the locks of both ownerships.

import { isApplicationOpen } from '@hoa/contract';
import type { Selectable } from 'kysely';
import type { Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { Applications } from '../../../db/schema';
import { closePaperCopy } from './notifications';
import { saveApplication } from './record';

export type SellerApplication = Pick<
  Selectable<Applications>,
  'id' | 'status' | 'title' | 'decisionText' | 'decisionLetterId'
>;

interface UndoneSale {
  sellerOwnershipId: string;
  buyerOwnershipId: string;
}

export function listSellerApplications(
  transaction: Transaction,
  ownershipId: string,
): Promise<SellerApplication[]> {
  return transaction
    .selectFrom('applications')
    .select(['id', 'status', 'title', 'decisionText', 'decisionLetterId'])
    .where('ownershipId', '=', ownershipId)
    .orderBy('sequenceNumber')
    .execute();
}

/** Closes the open ones of `applications`, and shows later owners the approved ones with the texts that are passed. */
export async function closeSellerApplications(
  transaction: Transaction,
  member: Member,
  applications: SellerApplication[],
): Promise<void> {
  for (const { id, status, title, decisionText } of applications) {
    if (status === 'approved') {
      await transaction
        .updateTable('applications')
        .set({ buyerTitle: title, buyerConditions: decisionText })
        .where('id', '=', id)
        .execute();
    } else if (isApplicationOpen(status)) {
      await saveApplication(transaction, member, id, {
        kind: 'close_by_sale',
        changes: { status: 'closed' },
      });
      await closePaperCopy(transaction, member, id);
    }
  }
}

/** Reopens what the sale closed, with its deadline. Returns the titles of the applications entered after the sale. */
export async function returnApplicationsToSeller(
  transaction: Transaction,
  member: Member,
  { sellerOwnershipId, buyerOwnershipId }: UndoneSale,
): Promise<string[]> {
  const applications = await listSellerApplications(transaction, sellerOwnershipId);
  for (const { id, decisionLetterId } of applications.filter(({ status }) => status === 'closed')) {
    const status = decisionLetterId === null ? 'in_review' : 'reconsidering';
    await saveApplication(transaction, member, id, { kind: 'undo_sale', changes: { status } });
  }
  await transaction
    .updateTable('applications')
    .set({ buyerTitle: null, buyerConditions: null })
    .where('ownershipId', '=', sellerOwnershipId)
    .execute();
  const addedApplications = await transaction
    .updateTable('applications')
    .set({ ownershipId: sellerOwnershipId })
    .where('ownershipId', '=', buyerOwnershipId)
    .returning('title')
    .execute();
  return addedApplications.map(({ title }) => title);
}
