import { NO_UNITS_SELECTED_MESSAGE, type BulkResult, type UnitSelection } from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isRepeatedCreate } from '../../../db/idempotency';
import { NotFoundError, ValidationError } from '../../../errors';
import { listOpenOwnerships, lockCommunity, type Ownership } from '../../people/communities';

/** Throws when `selection` has no units. */
export async function listSelectedOwnerships(
  database: Database,
  communityId: string,
  selection: UnitSelection,
): Promise<Ownership[]> {
  const unitIds = selection.type === 'units' ? selection.unitIds : undefined;
  const ownerships = await listOpenOwnerships(database, communityId, unitIds);
  if (ownerships.length < new Set(unitIds).size) {
    throw new NotFoundError();
  }
  const selectedOwnerships = ownerships.filter(
    ({ duesCents }) => selection.type !== 'dues' || duesCents === selection.duesCents,
  );
  if (selectedOwnerships.length === 0) {
    throw new ValidationError({ selection: NO_UNITS_SELECTED_MESSAGE });
  }
  return selectedOwnerships;
}

/** Calls `applyChange` with the open ownerships of the selected units, under the community lock, once per `id`. */
export function runBulkOperation(
  database: Database,
  member: Member,
  { id, selection }: { id?: string; selection: UnitSelection },
  applyChange: (transaction: Transaction, ownerships: Ownership[]) => Promise<void>,
): Promise<BulkResult> {
  const { communityId, userId } = member;
  return database.transaction().execute(async (transaction) => {
    if (id !== undefined && (await isRepeatedCreate(transaction, member, 'bulkOperations', id))) {
      return transaction
        .selectFrom('bulkOperations')
        .select(['id', 'unitCount'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
    }
    await lockCommunity(transaction, communityId);
    const ownerships = await listSelectedOwnerships(transaction, communityId, selection);
    await applyChange(transaction, ownerships);
    return transaction
      .insertInto('bulkOperations')
      .values({ id, communityId, unitCount: ownerships.length, createdBy: userId })
      .returning(['id', 'unitCount'])
      .executeTakeFirstOrThrow();
  });
}
