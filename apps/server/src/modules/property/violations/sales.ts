// What the sale of a unit, and its undo, do to violations.

import { randomUUID } from 'node:crypto';
import { isViolationOpen, VIOLATION_STATUSES, type ViolationStatus } from '@hoa/contract';
import { pick } from 'es-toolkit';
import type { Selectable } from 'kysely';
import type { Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { Violations } from '../../../db/schema';
import { deleteAttachments, listAttachments } from '../../platform/attachments';
import { recordViolationEvent } from './history';
import { saveViolationStatus } from './record';

export type UnfinishedViolation = Selectable<Violations>;

export interface ViolationCopy {
  originalId: string;
  copyId: string;
  originalStatus: ViolationStatus;
}

interface UndoneSale {
  sellerOwnershipId: string;
  buyerOwnershipId: string;
  copies: ViolationCopy[];
}

/** Like `lockViolation`, this comes before the ownership's lock. */
export async function lockViolationsOfUnit(
  transaction: Transaction,
  communityId: string,
  unitId: string,
): Promise<void> {
  await transaction
    .selectFrom('violations')
    .select('id')
    .where((builder) => builder.and({ communityId, unitId }))
    .forNoKeyUpdate()
    .execute();
}

export function listUnfinishedViolations(
  transaction: Transaction,
  ownershipId: string,
): Promise<UnfinishedViolation[]> {
  return transaction
    .selectFrom('violations')
    .selectAll()
    .where('ownershipId', '=', ownershipId)
    .where(isAnyOf('status', VIOLATION_STATUSES.filter(isViolationOpen)))
    .orderBy('sequenceNumber')
    .execute();
}

/** Closes `violation` and logs it anew as a draft, so that the buyer gets their own notice and time to fix it. */
export async function copyViolationToBuyer(
  transaction: Transaction,
  member: Member,
  violation: UnfinishedViolation,
  buyerOwnershipId: string,
): Promise<ViolationCopy> {
  const { id: originalId, status: originalStatus } = violation;
  const copyId = randomUUID();
  await transaction
    .insertInto('violations')
    .values({
      ...pick(violation, ['communityId', 'unitId', 'observedOn', 'description']),
      ...pick(violation, ['category', 'bylawRef', 'ruleText', 'correctiveAction']),
      id: copyId,
      ownershipId: buyerOwnershipId,
      createdBy: member.userId,
      createdAt: member.now,
    })
    .execute();
  await recordViolationEvent(transaction, member, {
    violationId: copyId,
    kind: 'logged',
    detail: 'Unfinished when the home was sold',
  });

  await saveViolationStatus(transaction, originalId, 'closed');
  await recordViolationEvent(transaction, member, {
    violationId: originalId,
    kind: 'closed',
    detail: 'Logged anew for the buyer',
  });
  return { originalId, copyId, originalStatus };
}

/** The violation must have no notice. Returns its last status. */
async function deleteViolation(
  transaction: Transaction,
  member: Member,
  violationId: string,
): Promise<ViolationStatus> {
  const photos = await listAttachments(transaction, { column: 'violationId', id: violationId });
  const photoIds = photos.map((photo) => photo.id);
  await deleteAttachments(transaction, member, photoIds);
  await transaction.deleteFrom('violationEvents').where('violationId', '=', violationId).execute();
  const { status } = await transaction
    .deleteFrom('violations')
    .where('id', '=', violationId)
    .returning('status')
    .executeTakeFirstOrThrow();
  return status;
}

/** The copy is deleted, since it would count as a second violation. If the board closed it, the original stays closed. */
async function reopenOriginal(transaction: Transaction, member: Member, copy: ViolationCopy): Promise<void> {
  const copyStatus = await deleteViolation(transaction, member, copy.copyId);
  if (isViolationOpen(copyStatus)) {
    await saveViolationStatus(transaction, copy.originalId, copy.originalStatus);
    await recordViolationEvent(transaction, member, {
      violationId: copy.originalId,
      kind: 'edited',
      detail: 'Reopened, because the sale was undone',
    });
  }
}

/**
 * Gives the seller every violation of the buyer's ownership, which must have no notice.
 * Returns the categories of those added after the sale.
 */
export async function returnViolationsToSeller(
  transaction: Transaction,
  member: Member,
  { sellerOwnershipId, buyerOwnershipId, copies }: UndoneSale,
): Promise<string[]> {
  for (const copy of copies) {
    await reopenOriginal(transaction, member, copy);
  }
  const violations = await transaction
    .updateTable('violations')
    .set({ ownershipId: sellerOwnershipId })
    .where('ownershipId', '=', buyerOwnershipId)
    .returning('category')
    .execute();
  return violations.map(({ category }) => category);
}
