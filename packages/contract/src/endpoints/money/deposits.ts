import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { baseRevisionField, calendarDateField, idField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { LIMITS } from '../../rules/limits';
import { PAYMENT_METHODS, REVERSAL_TYPES } from '../../rules/money/ledger-entries';
import { formatCount, formatNumber } from '../../rules/text';
import { bankMemoField, bankRecordSchema, voidRequestSchema } from './bank-records';

/** A payment that the board recorded, as a deposit lists it. */
export const depositPaymentSchema = v.object({
  id: v.string(),
  unitLabel: v.string(),
  ownerNames: v.array(v.string()),
  receivedOn: v.string(),
  amountCents: v.number(),
  paymentMethod: v.picklist(PAYMENT_METHODS),
  paymentDetail: v.nullable(v.string()),
  reversalType: v.nullable(v.picklist(REVERSAL_TYPES)),
  depositId: v.nullable(v.string()),
});
export type DepositPayment = v.InferOutput<typeof depositPaymentSchema>;

export const undepositedSummarySchema = v.object({
  paymentCount: v.number(),
  /** The part of `paymentCount` that is checks. */
  checkCount: v.number(),
  totalCents: v.number(),
  oldestReceivedOn: v.string(),
});
export type UndepositedSummary = v.InferOutput<typeof undepositedSummarySchema>;

/** Formats `6 checks to deposit`, or `6 payments to deposit` when some are not checks. */
export function formatUndepositedTitle({ paymentCount, checkCount }: UndepositedSummary): string {
  return `${formatCount(paymentCount, checkCount === paymentCount ? 'check' : 'payment')} to deposit`;
}

const depositSchema = v.object({
  ...bankRecordSchema.entries,
  bankAccountId: v.string(),
  bankAccountName: v.string(),
  depositedOn: v.string(),
  payments: v.array(depositPaymentSchema),
});
export type Deposit = v.InferOutput<typeof depositSchema>;

const depositFields = {
  bankAccountId: idField,
  depositedOn: calendarDateField,
  paymentIds: v.pipe(
    v.array(idField),
    v.minLength(1, 'Choose at least one payment.'),
    v.maxLength(
      LIMITS.depositPaymentCount,
      `A deposit holds at most ${formatNumber(LIMITS.depositPaymentCount)} payments.`,
    ),
  ),
  memo: bankMemoField,
};

export const depositEndpoints = defineEndpoints({
  /** Oldest first. */
  listUndepositedPayments: {
    method: 'GET',
    url: '/communities/:communityId/undeposited-payments',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(depositPaymentSchema) }),
  },
  getDeposit: {
    method: 'GET',
    url: '/communities/:communityId/deposits/:depositId',
    access: 'board',
    response: depositSchema,
  },
  createDeposit: {
    method: 'POST',
    url: '/communities/:communityId/deposits',
    access: 'board',
    request: v.object({ id: v.optional(idField), ...depositFields }),
    response: depositSchema,
  },
  updateDeposit: {
    method: 'PUT',
    url: '/communities/:communityId/deposits/:depositId',
    access: 'board',
    request: v.object({ ...depositFields, baseRevision: baseRevisionField }),
    response: depositSchema,
  },
  /** Its payments are undeposited again. */
  voidDeposit: {
    method: 'POST',
    url: '/communities/:communityId/deposits/:depositId/void',
    access: 'board',
    request: voidRequestSchema,
    response: depositSchema,
  },
});
