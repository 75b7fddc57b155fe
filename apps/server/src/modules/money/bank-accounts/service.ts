import { randomUUID } from 'node:crypto';
import {
  endpoints,
  formatCents,
  isSameText,
  LIMITS,
  type BankAccount,
  type BankAccountType,
  type EndpointRequest,
  type Fund,
} from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError } from '../../../errors';
import { recordAuditEvent } from '../../platform/audit-log';
import { lockJournal, type JournalScope } from '../journal';
import { getBankAccount, listBankAccountKeys, type BankAccountKey } from './queries';

type NewBankAccount = EndpointRequest<typeof endpoints.createBankAccount>;

const DEFAULT_TYPES: Record<Fund, BankAccountType> = { operating: 'checking', reserve: 'savings' };

function assertNameAvailable(otherBankAccounts: BankAccountKey[], name: string): void {
  if (otherBankAccounts.some((other) => other.closedOn === null && isSameText(other.name, name))) {
    throw new ConflictError(
      'bank_account_exists',
      `Two open accounts can't both be named “${name}”.`,
      'name',
    );
  }
}

export async function insertBankAccount(
  { transaction, actor }: JournalScope,
  input: NewBankAccount & { id: string },
): Promise<void> {
  const { communityId, userId: createdBy } = actor;
  const { id, name, fund, type = DEFAULT_TYPES[input.fund], lastFourDigits } = input;
  const otherBankAccounts = await listBankAccountKeys(transaction, communityId);
  assertNameAvailable(otherBankAccounts, name);
  if (otherBankAccounts.length >= LIMITS.bankAccountCount) {
    throw new ConflictError(
      'too_many_bank_accounts',
      `You can have at most ${LIMITS.bankAccountCount} bank accounts.`,
    );
  }
  await transaction
    .insertInto('bankAccounts')
    .values({ id, communityId, name, fund, type, lastFourDigits, createdBy })
    .execute();
  await recordAuditEvent(transaction, actor, 'money', `Added the bank account “${name}”`, {
    type: 'bank_account',
    id,
  });
}

export function createBankAccount(
  database: Database,
  member: Member,
  input: NewBankAccount,
): Promise<BankAccount> {
  const { id = randomUUID() } = input;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'bankAccounts', input.id))) {
      await insertBankAccount(await lockJournal(transaction, member), { ...input, id });
    }
    return getBankAccount(transaction, member.communityId, id);
  });
}

function assertClosable({ name, balanceCents }: BankAccount, otherBankAccounts: BankAccountKey[]): void {
  if (balanceCents !== 0) {
    const message = `${name} still has ${formatCents(balanceCents)}. Record where that went first.`;
    throw new ConflictError('bank_account_not_empty', message);
  }
  if (!otherBankAccounts.some(({ fund, closedOn }) => fund === 'operating' && closedOn === null)) {
    throw new ConflictError('last_operating_account', 'Add another operating account first.');
  }
}

function describeChange(previous: BankAccount, { name, closedOn }: BankAccount): string {
  if (closedOn !== previous.closedOn) {
    return `${closedOn === null ? 'Reopened' : 'Closed'} the bank account “${name}”`;
  }
  return name === previous.name
    ? `Changed the bank account “${name}”`
    : `Renamed the bank account “${previous.name}” to “${name}”`;
}

export function updateBankAccount(
  database: Database,
  member: Member,
  id: string,
  { baseRevision, isClosed, ...details }: EndpointRequest<typeof endpoints.updateBankAccount>,
): Promise<BankAccount> {
  const { communityId, today } = member;
  return database.transaction().execute(async (transaction) => {
    await lockJournal(transaction, member);
    const previous = await getBankAccount(transaction, communityId, id);
    const otherBankAccounts = (await listBankAccountKeys(transaction, communityId)).filter(
      (other) => other.id !== id,
    );
    const closedOn = (isClosed ?? previous.closedOn !== null) ? (previous.closedOn ?? today) : null;
    const changes = { ...details, closedOn };
    await assertNoEditConflict(transaction, 'bankAccounts', { id, baseRevision, changes });
    if (closedOn === null) {
      assertNameAvailable(otherBankAccounts, details.name ?? previous.name);
    } else {
      assertClosable(previous, otherBankAccounts);
    }
    await transaction.updateTable('bankAccounts').set(changes).where('id', '=', id).execute();
    const bankAccount = await getBankAccount(transaction, communityId, id);
    if (bankAccount.revision !== previous.revision) {
      await recordAuditEvent(transaction, member, 'money', describeChange(previous, bankAccount), {
        type: 'bank_account',
        id,
      });
    }
    return bankAccount;
  });
}
