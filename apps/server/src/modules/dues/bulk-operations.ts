import { NO_UNITS_SELECTED_MESSAGE, type BulkResult, type UnitSelection } from '@hoa/contract';
import type { Member } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { isRepeatedCreate } from '../../db/idempotency';
import { NotFoundError, ValidationError } from '../../errors';
import { listOpenOwnerships, lockCommunity, type Ownership } from '../communities';

function filterOwnerships(ownerships: Ownership[], selection: UnitSelection): Ownership[] {
  if (selection.type === 'all') {
    return ownerships;
  }
  if (selection.type === 'dues') {
    return ownerships.filter((ownership) => ownership.duesCents === selection.duesCents);
  }
  const unitIds = new Set(selection.unitIds);
  const selectedOwnerships = ownerships.filter((ownership) => unitIds.has(ownership.unitId));
  if (selectedOwnerships.length < unitIds.size) {
    throw new NotFoundError();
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
        .select('unitCount')
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
    }
    await lockCommunity(transaction, communityId);
    const ownerships = filterOwnerships(await listOpenOwnerships(transaction, communityId), selection);
    if (ownerships.length === 0) {
      throw new ValidationError({ selection: NO_UNITS_SELECTED_MESSAGE });
    }
    await applyChange(transaction, ownerships);
    return transaction
      .insertInto('bulkOperations')
      .values({ id, communityId, unitCount: ownerships.length, createdBy: userId })
      .returning('unitCount')
      .executeTakeFirstOrThrow();
  });
}
