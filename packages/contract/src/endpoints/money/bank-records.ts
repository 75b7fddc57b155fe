import * as v from 'valibot';
import { createTextField } from '../../fields';
import { formatCents } from '../../rules/amounts';
import { LIMITS } from '../../rules/limits';
import { CLEARING_STATUSES } from '../../rules/money/accounting';
import { reasonField } from './ledger';

// What expenses, other income, deposits and transfers have in common.

const AMOUNT_LIMIT_MESSAGE = `The most you can enter is ${formatCents(LIMITS.bankAmountCents)}.`;

/** Negative for an overdrawn bank account. */
export const bankBalanceField = v.pipe(
  v.number('Enter an amount, like 200.00.'),
  v.integer('Enter an amount in whole cents.'),
  v.minValue(-LIMITS.bankAmountCents, AMOUNT_LIMIT_MESSAGE),
  v.maxValue(LIMITS.bankAmountCents, AMOUNT_LIMIT_MESSAGE),
);

export const bankAmountField = v.pipe(bankBalanceField, v.minValue(1, 'Enter an amount above $0.00.'));

export const bankMemoField = v.optional(createTextField(LIMITS.titleLength), '');

export const voidRequestSchema = v.object({ reason: reasonField });

export const bankRecordSchema = v.object({
  id: v.string(),
  amountCents: v.number(),
  memo: v.string(),
  /** The date in the journal, which is later than the record's own if that month was closed. Null when void. */
  postedOn: v.nullable(v.string()),
  clearingStatus: v.picklist(CLEARING_STATUSES),
  /** Says what must be undone before the amount, date or bank account can change. Null when nothing must. */
  lockMessage: v.nullable(v.string()),
  createdAt: v.string(),
  authorName: v.string(),
  voiding: v.nullable(v.object({ voidedAt: v.string(), authorName: v.string(), reason: v.string() })),
  revision: v.number(),
});
export type BankRecord = v.InferOutput<typeof bankRecordSchema>;
