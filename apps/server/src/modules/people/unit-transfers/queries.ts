import type { Resident, UnitTransfer } from '@hoa/contract';
import { sql } from 'kysely';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { HttpError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { selectBalanceCents } from '../../money/ledger';
import { releaseFiles } from '../../platform/files';
import type { RequestCopy } from '../../property/requests';
import type { ViolationCopy } from '../../property/violations';
import type { Ownership } from '../communities';

/** What every step of a sale or its undo works with. `transaction` holds the locks of the community and the unit. */
export interface SaleScope {
  transaction: Transaction;
  jobQueue: JobQueue;
  member: Member;
  seller: Ownership;
  buyerOwnershipId: string;
}

/** What an undo needs to know about a sale. It is stored as JSON, so a new field must be optional. */
export interface SaleChanges {
  /** Each charge that was voided for the seller, with its late fee, and posted to the buyer. */
  charges: { originalId: string; copyId: string; lateFeeId: string | null }[];
  paymentIds: string[];
  /** The residents who left, as they were before the sale. */
  residents: Pick<Resident, 'id' | 'membershipId' | 'mailingAddress'>[];
  sellerMailingAddress?: string;
  requests: RequestCopy[];
  violations: ViolationCopy[];
  wasAutopayEnrolled: boolean;
}

interface StoredSale {
  id: string;
  sellerOwnershipId: string;
  buyerOwnershipId: string;
  unitId: string;
  changes: SaleChanges;
}

export async function insertUnitTransfer(
  { transaction, member, seller, buyerOwnershipId }: SaleScope,
  id: string,
  changes: SaleChanges,
): Promise<void> {
  await transaction
    .insertInto('unitTransfers')
    .values({
      id,
      communityId: member.communityId,
      sellerOwnershipId: seller.ownershipId,
      buyerOwnershipId,
      changes: JSON.stringify(changes),
      createdBy: member.userId,
      createdAt: member.now,
    })
    .execute();
}

export async function deleteUnitTransfer({
  transaction,
  member,
  buyerOwnershipId,
}: SaleScope): Promise<void> {
  const { statementFileId } = await transaction
    .deleteFrom('unitTransfers')
    .where('buyerOwnershipId', '=', buyerOwnershipId)
    .returning('statementFileId')
    .executeTakeFirstOrThrow();
  if (statementFileId !== null) {
    await releaseFiles(transaction, member, [statementFileId]);
  }
}

/** Only an undo deletes a sale, which is why the error for an unknown id says so. */
export function getStoredSale(
  database: Database,
  communityId: string,
  transferId: string,
): Promise<StoredSale> {
  return database
    .selectFrom('unitTransfers')
    .innerJoin('ownerships', 'ownerships.id', 'unitTransfers.sellerOwnershipId')
    .select(['unitTransfers.id', 'sellerOwnershipId', 'buyerOwnershipId', 'unitId'])
    .select(sql<SaleChanges>`changes`.as('changes'))
    .where('unitTransfers.communityId', '=', communityId)
    .where('unitTransfers.id', '=', transferId)
    .executeTakeFirstOrThrow(() => new HttpError(404, 'not_found', 'This sale was already undone.'));
}

export function getUnitTransfer(database: Database, transferId: string): Promise<UnitTransfer> {
  return database
    .selectFrom('unitTransfers')
    .select(['id', 'sellerOwnershipId', 'buyerOwnershipId'])
    .select([
      selectBalanceCents(sql.ref('sellerOwnershipId')).as('sellerBalanceCents'),
      selectBalanceCents(sql.ref('buyerOwnershipId')).as('buyerBalanceCents'),
    ])
    .where('id', '=', transferId)
    .executeTakeFirstOrThrow();
}
