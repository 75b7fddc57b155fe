import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { baseRevisionField, calendarDateField, idField } from '../../fields';
import { bankAmountField, bankMemoField, bankRecordSchema, voidRequestSchema } from './bank-records';

const bankTransferSchema = v.object({
  ...bankRecordSchema.entries,
  fromBankAccountId: v.string(),
  fromBankAccountName: v.string(),
  toBankAccountId: v.string(),
  toBankAccountName: v.string(),
  transferredOn: v.string(),
  specialAssessmentId: v.nullable(v.string()),
});
export type BankTransfer = v.InferOutput<typeof bankTransferSchema>;

const bankTransferFields = {
  fromBankAccountId: idField,
  toBankAccountId: idField,
  transferredOn: calendarDateField,
  amountCents: bankAmountField,
  memo: bankMemoField,
  /** The special assessment whose money this moves to reserves. */
  specialAssessmentId: v.optional(v.nullable(idField)),
};

export const bankTransferEndpoints = defineEndpoints({
  getBankTransfer: {
    method: 'GET',
    url: '/communities/:communityId/bank-transfers/:bankTransferId',
    access: 'board',
    response: bankTransferSchema,
  },
  createBankTransfer: {
    method: 'POST',
    url: '/communities/:communityId/bank-transfers',
    access: 'board',
    request: v.object({ id: v.optional(idField), ...bankTransferFields }),
    response: bankTransferSchema,
  },
  updateBankTransfer: {
    method: 'PUT',
    url: '/communities/:communityId/bank-transfers/:bankTransferId',
    access: 'board',
    request: v.object({ ...bankTransferFields, baseRevision: baseRevisionField }),
    response: bankTransferSchema,
  },
  voidBankTransfer: {
    method: 'POST',
    url: '/communities/:communityId/bank-transfers/:bankTransferId/void',
    access: 'board',
    request: voidRequestSchema,
    response: bankTransferSchema,
  },
});
