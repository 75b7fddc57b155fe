import * as v from 'valibot';
import { defineEndpoints } from '../endpoint';
import {
  calendarDateField,
  createNullableField,
  createTextField,
  idField,
  positiveCentsField,
} from '../fields';
import { CHARGE_TYPES, OFFLINE_PAYMENT_METHODS } from '../rules/ledger-entries';
import { LIMITS } from '../rules/limits';
import { chargeIdsField, ledgerEntrySchema } from './ledger';

const CHECK_NUMBER_LENGTH = 30;

export const duesEndpoints = defineEndpoints({
  createCharge: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/charges',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      type: v.picklist(CHARGE_TYPES, 'Choose a type.'),
      amountCents: positiveCentsField,
      dueDate: calendarDateField,
      memo: v.optional(createTextField(LIMITS.titleLength), ''),
    }),
    response: ledgerEntrySchema,
  },
  getDuesProposal: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/dues-proposal',
    access: 'board',
    response: v.object({
      unitLabel: v.string(),
      duesCents: v.number(),
      dueDate: v.string(),
      today: v.string(),
    }),
  },
  recordOfflinePayment: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/offline-payments',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      ownershipId: v.optional(idField),
      amountCents: positiveCentsField,
      receivedOn: calendarDateField,
      paymentMethod: v.picklist(OFFLINE_PAYMENT_METHODS, 'Choose how it was paid.'),
      checkNumber: v.optional(createNullableField(createTextField(CHECK_NUMBER_LENGTH)), null),
      memo: v.optional(createTextField(LIMITS.titleLength), ''),
      chargeIds: v.optional(chargeIdsField, []),
    }),
    response: v.object({ ...ledgerEntrySchema.entries, voidedLateFeeCents: v.number() }),
  },
});
