import type { EntryAccounting, LedgerEntry } from '@hoa/contract';
import type { Database } from '../../../db/connection';
import { selectBankAccountName } from '../bank-accounts';
import { getClearingState, selectJournalLines } from '../journal';

/** Says where the journal has a ledger entry. Returns undefined if it has nothing to add to the ledger's own view. */
export async function findEntryAccounting(
  database: Database,
  communityId: string,
  { id: recordId, kind }: Pick<LedgerEntry, 'id' | 'kind'>,
): Promise<EntryAccounting | undefined> {
  const record = { recordType: 'ledger_entry', recordId } as const;
  const line = await selectJournalLines(database, communityId)
    .innerJoin('glAccounts', 'glAccounts.id', 'lines.glAccountId')
    .select(['glAccountId', 'glAccounts.name as glAccountName', 'role', 'occurredOn'])
    .select(['bankAccountId', selectBankAccountName('bankAccountId').as('bankAccountName')])
    .where((builder) => builder.and({ ...record, isActive: true }))
    .where('ownershipId', 'is', null)
    .where('role', 'is distinct from', 'fund_balance')
    .where('role', 'is distinct from', 'transfers')
    .executeTakeFirst();
  if (line === undefined) {
    return undefined;
  }
  const { glAccountId, glAccountName, bankAccountId, bankAccountName, occurredOn: bankDate } = line;
  if (kind === 'charge') {
    return { type: 'category', glAccountId, glAccountName };
  }
  if (bankAccountId !== null) {
    const { lockMessage } = await getClearingState(database, communityId, record);
    return { type: 'withdrawal', bankAccountId, bankAccountName, bankDate, lockMessage };
  }
  if (line.role !== 'undeposited_funds') {
    return undefined;
  }
  const deposit = await database
    .selectFrom('depositItems')
    .innerJoin('deposits', 'deposits.id', 'depositItems.depositId')
    .select(['id', 'depositedOn'])
    .where('paymentId', '=', recordId)
    .executeTakeFirst();
  return { type: 'deposit', deposit: deposit ?? null };
}
