import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import {
  baseRevisionField,
  createNullableField,
  createRequiredTextField,
  createTextField,
  emailField,
  idField,
} from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { LIMITS } from '../../rules/limits';
import { BUSINESS_TYPES, EXPENSE_PURPOSES } from '../../rules/money/accounting';
import { PAYMENT_METHODS } from '../../rules/money/ledger-entries';

const vendorSchema = v.object({
  id: v.string(),
  name: v.string(),
  email: v.nullable(v.string()),
  phone: v.nullable(v.string()),
  mailingAddress: v.nullable(v.string()),
  businessType: v.picklist(BUSINESS_TYPES),
  hasW9: v.boolean(),
  /** True for a board member, or their family or business. */
  isBoardRelated: v.boolean(),
  isArchived: v.boolean(),
  /** In this calendar year, with the total from before accounting started. */
  paidThisYearCents: v.number(),
  /** What a new expense for this vendor starts from. */
  lastExpense: v.nullable(
    v.object({
      paidOn: v.string(),
      amountCents: v.number(),
      bankAccountId: v.string(),
      glAccountId: v.string(),
      paymentMethod: v.picklist(PAYMENT_METHODS),
      purpose: v.picklist(EXPENSE_PURPOSES),
    }),
  ),
  revision: v.number(),
});
export type Vendor = v.InferOutput<typeof vendorSchema>;

export const payeeNameField = createRequiredTextField(LIMITS.titleLength, 'Enter who was paid.');

const nameField = createRequiredTextField(LIMITS.titleLength, 'Enter a name.');

const detailFields = {
  email: v.optional(createNullableField(emailField)),
  phone: v.optional(createNullableField(createTextField(LIMITS.phoneLength))),
  mailingAddress: v.optional(createNullableField(createTextField(LIMITS.addressLength))),
  businessType: v.optional(v.picklist(BUSINESS_TYPES, 'Choose a kind of business.')),
  hasW9: v.optional(v.boolean()),
  isBoardRelated: v.optional(v.boolean()),
};

export const vendorEndpoints = defineEndpoints({
  /** In order of name. Archived vendors come last. */
  listVendors: {
    method: 'GET',
    url: '/communities/:communityId/vendors',
    access: 'board',
    request: v.object({ ...pageFields, search: v.optional(createTextField(LIMITS.titleLength), '') }),
    response: v.object({ ...createPageEntries(vendorSchema) }),
  },
  getVendor: {
    method: 'GET',
    url: '/communities/:communityId/vendors/:vendorId',
    access: 'board',
    response: vendorSchema,
  },
  createVendor: {
    method: 'POST',
    url: '/communities/:communityId/vendors',
    access: 'board',
    request: v.object({ id: v.optional(idField), name: nameField, ...detailFields }),
    response: vendorSchema,
  },
  updateVendor: {
    method: 'PATCH',
    url: '/communities/:communityId/vendors/:vendorId',
    access: 'board',
    request: v.object({
      name: v.optional(nameField),
      ...detailFields,
      isArchived: v.optional(v.boolean()),
      baseRevision: baseRevisionField,
    }),
    response: vendorSchema,
  },
});
