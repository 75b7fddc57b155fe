import type { BankAccount } from '@hoa/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../../db/connection';
import type { DB } from '../../../db/schema';
import { NotFoundError } from '../../../errors';

/** What a posting needs to know about a bank account. */
export type BankAccountKey = Pick<BankAccount, 'id' | 'name' | 'fund' | 'type' | 'closedOn'>;

const balanceCents = sql<number>`(
  select coalesce(sum(amount_cents), 0)::bigint from monthly_totals where bank_account_id = bank_accounts.id
)`;

const nextCheckNumber = sql<string | null>`(
  select (check_number::bigint + 1)::text from expenses
  where bank_account_id = bank_accounts.id and check_number ~ '^[0-9]{1,12}$' and not is_outstanding_check
  order by sequence_number desc limit 1
)`;

export function selectBankAccountName(bankAccountIdColumn: string): RawBuilder<string> {
  return sql`(select name from bank_accounts where bank_accounts.id = ${sql.ref(bankAccountIdColumn)})`;
}

function selectBankAccountKeys(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'bankAccounts', BankAccountKey> {
  return database
    .selectFrom('bankAccounts')
    .select(['id', 'name', 'fund', 'type', 'closedOn'])
    .where('communityId', '=', communityId)
    .orderBy(sql`closed_on is not null`)
    .orderBy('fund')
    .orderBy('type')
    .orderBy('sequenceNumber');
}

function selectBankAccounts(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'bankAccounts', BankAccount> {
  return selectBankAccountKeys(database, communityId).select([
    'lastFourDigits',
    'revision',
    balanceCents.as('balanceCents'),
    nextCheckNumber.as('nextCheckNumber'),
  ]);
}

/** In the order of `listBankAccounts`. */
export function listBankAccountKeys(database: Database, communityId: string): Promise<BankAccountKey[]> {
  return selectBankAccountKeys(database, communityId).execute();
}

export function getBankAccountKey(
  database: Database,
  communityId: string,
  bankAccountId: string,
): Promise<BankAccountKey> {
  return selectBankAccountKeys(database, communityId)
    .where('id', '=', bankAccountId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

/** The first is the main one: open, in the operating fund, and if possible checking. Closed ones come last. */
export function listBankAccounts(database: Database, communityId: string): Promise<BankAccount[]> {
  return selectBankAccounts(database, communityId).execute();
}

export function getBankAccount(
  database: Database,
  communityId: string,
  bankAccountId: string,
): Promise<BankAccount> {
  return selectBankAccounts(database, communityId)
    .where('id', '=', bankAccountId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}
