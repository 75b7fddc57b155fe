import {
  DUPLICATE_EXPENSE_CODE,
  endpoints,
  formatCents,
  formatDate,
  type EndpointRequest,
  type Expense,
  type PaymentMethod,
} from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { toJsonb } from '../../../db/expressions';
import { ConflictError, NotFoundError } from '../../../errors';
import { setAttachments } from '../../platform/attachments';
import { getBankAccountKey } from '../bank-accounts';
import {
  assertBankDate,
  getCreationColumns,
  type BankRecordChanges,
  type BankRecordKind,
  type BankRecordWrite,
} from '../bank-records';
import { assertCategoriesExist } from '../gl-accounts';
import { buildBankLine, buildRoleLine, postRecords, type JournalScope } from '../journal';
import { upsertVendor } from '../vendors';
import { getExpense } from './queries';

type ExpenseInput = Omit<EndpointRequest<typeof endpoints.createExpense>, 'shouldRefuseDuplicate'> & {
  shouldRefuseDuplicate?: boolean;
};

type ExpenseColumns = Omit<ExpenseInput, 'id' | 'payeeName' | 'shouldRefuseDuplicate'> & {
  vendorId: string;
  paymentMethod: PaymentMethod;
  amountCents: number;
};

function describeExpense({
  payeeName,
  paidOn,
  lines,
}: Pick<ExpenseInput, 'payeeName' | 'paidOn' | 'lines'>): string {
  const amount = formatCents(sumBy(lines, (line) => line.amountCents));
  return `${amount} paid to ${payeeName} on ${formatDate(paidOn, 'medium')}`;
}

async function assertRequestExists({ transaction, actor }: JournalScope, requestId: string): Promise<void> {
  await transaction
    .selectFrom('requests')
    .select('id')
    .where((builder) => builder.and({ communityId: actor.communityId, id: requestId }))
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

/** Validates `input`, journals it as the expense `id`, and returns the columns to store. */
async function postExpense(journal: JournalScope, id: string, input: ExpenseInput): Promise<ExpenseColumns> {
  const { transaction, actor } = journal;
  const { bankAccountId, paidOn, lines, purpose, memo, requestId } = input;
  const bankAccount = await getBankAccountKey(transaction, actor.communityId, bankAccountId);
  await assertCategoriesExist(transaction, actor.communityId, lines);
  if (requestId !== null) {
    await assertRequestExists(journal, requestId);
  }
  const isOutstandingCheck = input.isOutstandingCheck && paidOn < journal.startDate;
  if (!isOutstandingCheck) {
    assertBankDate(journal, 'paidOn', paidOn);
  }

  const amountCents = sumBy(lines, (line) => line.amountCents);
  const debitLines = isOutstandingCheck
    ? [buildRoleLine(journal, 'fund_balance', amountCents, bankAccount.fund)]
    : lines.map((line) => ({ ...line, fund: bankAccount.fund }));
  await postRecords(journal, 'expense', [
    { recordId: id, date: paidOn, lines: [...debitLines, buildBankLine(journal, bankAccount, -amountCents)] },
  ]);

  const paymentMethod = input.paymentMethod ?? (input.checkNumber === null ? 'other' : 'check');
  return {
    bankAccountId,
    paidOn,
    vendorId: await upsertVendor(journal, input.payeeName),
    lines,
    amountCents,
    paymentMethod,
    checkNumber: paymentMethod === 'check' ? input.checkNumber : null,
    purpose,
    memo,
    requestId,
    attachmentIds: input.attachmentIds,
    isOutstandingCheck,
  };
}

/** Refuses the stored expense `id` if another has its check number, or its payee, date and amount. */
async function assertNotDuplicate(transaction: Transaction, id: string): Promise<void> {
  const { rows } = await sql<Pick<ExpenseInput, 'payeeName' | 'paidOn' | 'lines' | 'checkNumber'>>`
    select vendors.name as payee_name, others.paid_on, others.lines, others.check_number
    from expenses
    cross join lateral (
      select * from expenses as same_check
      where same_check.bank_account_id = expenses.bank_account_id
        and ltrim(same_check.check_number, '# 0') = ltrim(expenses.check_number, '# 0')
      union all
      select * from expenses as same_bill
      where (same_bill.vendor_id, same_bill.paid_on, same_bill.amount_cents)
        = (expenses.vendor_id, expenses.paid_on, expenses.amount_cents)
    ) as others
    join vendors on vendors.id = others.vendor_id
    where expenses.id = ${id} and others.id <> expenses.id and others.voided_at is null
    limit 1
  `.execute(transaction);
  const [duplicate] = rows;
  if (duplicate !== undefined) {
    const method = duplicate.checkNumber === null ? '' : `, by check ${duplicate.checkNumber}`;
    throw new ConflictError(
      DUPLICATE_EXPENSE_CODE,
      `You already have ${describeExpense(duplicate)}${method}.`,
    );
  }
}

async function insertExpense(write: BankRecordWrite, input: ExpenseInput): Promise<void> {
  const { journal, member, id } = write;
  const { transaction } = journal;
  const columns = await postExpense(journal, id, input);
  await transaction
    .insertInto('expenses')
    .values({ ...columns, lines: toJsonb(columns.lines), ...getCreationColumns(write) })
    .execute();
  await setAttachments(transaction, member, { column: 'expenseId', id }, input.attachmentIds);
  if (input.shouldRefuseDuplicate) {
    await assertNotDuplicate(transaction, id);
  }
}

async function updateExpense(
  { journal, member, id }: BankRecordWrite,
  { baseRevision, ...input }: BankRecordChanges<ExpenseInput>,
): Promise<void> {
  const { transaction } = journal;
  const changes = await postExpense(journal, id, input);
  await assertNoEditConflict(transaction, 'expenses', { id, baseRevision, changes });
  await transaction
    .updateTable('expenses')
    .set({ ...changes, lines: toJsonb(changes.lines) })
    .where('id', '=', id)
    .execute();
  await setAttachments(transaction, member, { column: 'expenseId', id }, input.attachmentIds);
}

export const EXPENSE_KIND: BankRecordKind<ExpenseInput, Expense> = {
  recordType: 'expense',
  getRecord: getExpense,
  describeRecord: describeExpense,
  insertRecord: insertExpense,
  updateRecord: updateExpense,
};
