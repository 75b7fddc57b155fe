import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { baseRevisionField, calendarDateField, createTextField, idField } from '../../fields';
import { LIMITS } from '../../rules/limits';
import { bankAmountField, bankMemoField, bankRecordSchema, voidRequestSchema } from './bank-records';

const otherIncomeSchema = v.object({
  ...bankRecordSchema.entries,
  bankAccountId: v.string(),
  bankAccountName: v.string(),
  receivedOn: v.string(),
  glAccountId: v.string(),
  glAccountName: v.string(),
  payerName: v.string(),
});
export type OtherIncome = v.InferOutput<typeof otherIncomeSchema>;

const otherIncomeFields = {
  bankAccountId: idField,
  receivedOn: calendarDateField,
  /** For a vendor's refund, the category of the expense. */
  glAccountId: idField,
  amountCents: bankAmountField,
  payerName: v.optional(createTextField(LIMITS.titleLength), ''),
  memo: bankMemoField,
};

export const otherIncomeEndpoints = defineEndpoints({
  getOtherIncome: {
    method: 'GET',
    url: '/communities/:communityId/other-income/:otherIncomeId',
    access: 'board',
    response: otherIncomeSchema,
  },
  createOtherIncome: {
    method: 'POST',
    url: '/communities/:communityId/other-income',
    access: 'board',
    request: v.object({ id: v.optional(idField), ...otherIncomeFields }),
    response: otherIncomeSchema,
  },
  updateOtherIncome: {
    method: 'PUT',
    url: '/communities/:communityId/other-income/:otherIncomeId',
    access: 'board',
    request: v.object({ ...otherIncomeFields, baseRevision: baseRevisionField }),
    response: otherIncomeSchema,
  },
  voidOtherIncome: {
    method: 'POST',
    url: '/communities/:communityId/other-income/:otherIncomeId/void',
    access: 'board',
    request: voidRequestSchema,
    response: otherIncomeSchema,
  },
});
