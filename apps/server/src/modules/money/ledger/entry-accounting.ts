import {
  endpoints,
  formatCents,
  formatDate,
  formatUnitName,
  type CalendarDate,
  type EndpointRequest,
  type EntryAccounting,
  type LedgerEntry,
  type LedgerEntryDetail,
} from '@hoa/contract';
import type { Actor, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { ConflictError, ValidationError } from '../../../errors';
import { recordAuditEvent } from '../../platform/audit-log';
import { getBankAccountKey } from '../bank-accounts';
import { assertCategoriesExist } from '../gl-accounts';
import { findEntryAccounting, journalLedgerEntries } from '../ledger-journal';
import { getLedgerEntry, listRelatedEntries, lockOwnershipOfEntry } from './entries';
import { getLedgerEntryDetail } from './history';

/** Where and when the money of a return or a recorded refund left the bank. */
export interface Withdrawal {
  bankAccountId?: string;
  bankDate?: CalendarDate;
}

/** `payment` is the payment or credit that is reversed. */
export async function assertValidWithdrawal(
  database: Database,
  { communityId, today }: Actor,
  payment: Pick<LedgerEntry, 'kind' | 'postedOn'>,
  { bankAccountId, bankDate }: Withdrawal,
): Promise<void> {
  if (bankAccountId !== undefined) {
    await getBankAccountKey(database, communityId, bankAccountId);
  }
  if (bankDate !== undefined && bankDate > today) {
    throw new ValidationError({ bankDate: "The date can't be in the future." });
  }
  if (bankDate !== undefined && payment.kind === 'payment' && bankDate < payment.postedOn) {
    throw new ValidationError({
      bankDate: `The payment came later, on ${formatDate(payment.postedOn, 'medium')}.`,
    });
  }
}

function assertFieldsApply(
  accounting: EntryAccounting | undefined,
  { glAccountId, bankAccountId, bankDate }: Withdrawal & { glAccountId?: string },
): void {
  if (glAccountId !== undefined && accounting?.type !== 'category') {
    throw new ConflictError('entry_not_editable', 'This entry has no category to change.');
  }
  if ((bankAccountId ?? bankDate) !== undefined && accounting?.type !== 'withdrawal') {
    throw new ConflictError('entry_not_editable', 'This entry has no bank account or date to change.');
  }
}

export function updateEntryAccounting(
  database: Database,
  member: Member,
  id: string,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateEntryAccounting>,
): Promise<LedgerEntryDetail> {
  const { communityId } = member;
  return database.transaction().execute(async (transaction) => {
    const entry = await getLedgerEntry(transaction, communityId, id);
    const { unitLabel } = await lockOwnershipOfEntry(transaction, member, entry);
    assertFieldsApply(await findEntryAccounting(transaction, communityId, entry), changes);
    await assertCategoriesExist(transaction, communityId, [changes]);
    for (const payment of entry.kind === 'reversal' ? await listRelatedEntries(transaction, id) : []) {
      await assertValidWithdrawal(transaction, member, payment, changes);
    }
    await assertNoEditConflict(transaction, 'ledgerEntries', { id, baseRevision, changes });
    if (Object.keys(changes).length > 0) {
      await transaction.updateTable('ledgerEntries').set(changes).where('id', '=', id).execute();
      await journalLedgerEntries(transaction, member, [id], [entry.ownershipId]);
      const subject = entry.kind === 'charge' ? 'category' : 'bank account or date';
      const description = `${entry.title} (${formatCents(entry.amountCents)}) for ${formatUnitName(unitLabel)}`;
      await recordAuditEvent(transaction, member, 'money', `Changed the ${subject} of ${description}`, {
        type: 'ledger_entry',
        id,
      });
    }
    return getLedgerEntryDetail(transaction, member, id);
  });
}
