import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { baseRevisionField, calendarDateField, createTextField, idField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { LIMITS } from '../../rules/limits';
import { EXPENSE_PURPOSES } from '../../rules/money/accounting';
import { PAYMENT_METHODS } from '../../rules/money/ledger-entries';
import { attachmentIdsField, attachmentSchema } from '../platform/attachments';
import { bankAmountField, bankMemoField, bankRecordSchema, voidRequestSchema } from './bank-records';
import { offlineMethodFields } from './ledger';
import { payeeNameField } from './vendors';

export const DUPLICATE_EXPENSE_CODE = 'duplicate_expense';

const linesField = v.pipe(
  v.array(v.object({ glAccountId: idField, amountCents: bankAmountField })),
  v.minLength(1, 'Add a category and an amount.'),
  v.maxLength(LIMITS.expenseLineCount, `Split it into at most ${LIMITS.expenseLineCount} parts.`),
);
export type ExpenseLines = v.InferOutput<typeof linesField>;

const expenseSummarySchema = v.object({
  id: v.string(),
  paidOn: v.string(),
  vendorId: v.string(),
  payeeName: v.string(),
  amountCents: v.number(),
  checkNumber: v.nullable(v.string()),
  lines: v.array(v.object({ glAccountId: v.string(), name: v.string(), amountCents: v.number() })),
  isOutstandingCheck: v.boolean(),
  isVoid: v.boolean(),
});
export type ExpenseSummary = v.InferOutput<typeof expenseSummarySchema>;

const expenseSchema = v.object({
  ...bankRecordSchema.entries,
  ...expenseSummarySchema.entries,
  bankAccountId: v.string(),
  bankAccountName: v.string(),
  paymentMethod: v.picklist(PAYMENT_METHODS),
  purpose: v.picklist(EXPENSE_PURPOSES),
  request: v.nullable(v.object({ id: v.string(), title: v.string() })),
  attachments: v.array(attachmentSchema),
});
export type Expense = v.InferOutput<typeof expenseSchema>;

const expenseFields = {
  bankAccountId: idField,
  paidOn: calendarDateField,
  /** Finds the vendor of that name, or adds one. */
  payeeName: payeeNameField,
  lines: linesField,
  /** Defaults to `check` with a `checkNumber`, and to `other` without. */
  paymentMethod: v.optional(v.picklist(PAYMENT_METHODS, 'Choose how it was paid.')),
  checkNumber: offlineMethodFields.checkNumber,
  purpose: v.optional(v.picklist(EXPENSE_PURPOSES, 'Choose what it paid for.'), 'services'),
  memo: bankMemoField,
  /** The request that this paid for. */
  requestId: v.nullish(idField, null),
  attachmentIds: attachmentIdsField,
  /** True allows a `paidOn` before accounting started, for money that the opening balance still includes. */
  isOutstandingCheck: v.optional(v.boolean(), false),
};

export const expenseEndpoints = defineEndpoints({
  /** Newest first, void ones included. */
  listExpenses: {
    method: 'GET',
    url: '/communities/:communityId/expenses',
    access: 'board',
    request: v.object({
      ...pageFields,
      search: v.optional(createTextField(LIMITS.titleLength), ''),
      vendorId: v.optional(idField),
      requestId: v.optional(idField),
    }),
    response: v.object({ ...createPageEntries(expenseSummarySchema) }),
  },
  getExpense: {
    method: 'GET',
    url: '/communities/:communityId/expenses/:expenseId',
    access: 'board',
    response: expenseSchema,
  },
  createExpense: {
    method: 'POST',
    url: '/communities/:communityId/expenses',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      ...expenseFields,
      /** True answers `DUPLICATE_EXPENSE_CODE` for a used check number, or the same payee, date and amount. */
      shouldRefuseDuplicate: v.optional(v.boolean(), false),
    }),
    response: expenseSchema,
  },
  updateExpense: {
    method: 'PUT',
    url: '/communities/:communityId/expenses/:expenseId',
    access: 'board',
    request: v.object({ ...expenseFields, baseRevision: baseRevisionField }),
    response: expenseSchema,
  },
  voidExpense: {
    method: 'POST',
    url: '/communities/:communityId/expenses/:expenseId/void',
    access: 'board',
    request: voidRequestSchema,
    response: expenseSchema,
  },
  downloadExpenseAttachment: {
    method: 'GET',
    url: '/communities/:communityId/expenses/:expenseId/attachments/:attachmentId',
    access: 'board',
    response: 'file',
  },
});
