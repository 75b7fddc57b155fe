import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import {
  baseRevisionField,
  calendarDateField,
  createNullableField,
  createRequiredTextField,
  createTextField,
  idField,
  positiveCentsField,
} from '../../fields';
import { createPageEntries } from '../../pagination';
import { LIMITS } from '../../rules/limits';
import { debtCollectionSchema } from '../../rules/money/debt-collection-process';
import {
  CHARGE_TYPES,
  LEDGER_ENTRY_KINDS,
  OFFLINE_PAYMENT_METHODS,
  PAYMENT_METHODS,
  REVERSAL_TYPES,
} from '../../rules/money/ledger-entries';
import { autopayDebitSchema, unsettledPaymentSchema } from './payments/activity';

const CHECK_NUMBER_LENGTH = 30;

export const offlineMethodFields = {
  paymentMethod: v.picklist(OFFLINE_PAYMENT_METHODS, 'Choose how it was paid.'),
  checkNumber: v.optional(createNullableField(createTextField(CHECK_NUMBER_LENGTH)), null),
};

export const reasonField = createRequiredTextField(LIMITS.titleLength, 'Give a reason.');

export const chargeIdsField = v.pipe(
  v.array(idField),
  v.maxLength(LIMITS.selectedChargeCount, `Choose at most ${LIMITS.selectedChargeCount} charges.`),
);

/** For a refund. False adds a credit for the part that had paid charges. */
export const isStillOwedField = v.optional(v.boolean(), true);

export const ledgerEntrySchema = v.object({
  id: v.string(),
  unitId: v.string(),
  ownershipId: v.string(),
  kind: v.picklist(LEDGER_ENTRY_KINDS),
  /** `other` for every kind but `charge`. */
  type: v.picklist(CHARGE_TYPES),
  status: v.picklist(['open', 'paid', 'void']),
  title: v.string(),
  memo: v.string(),
  amountCents: v.number(),
  /** The unpaid part of a charge, or the unallocated part of a payment or credit. */
  outstandingCents: v.number(),
  reversedCents: v.number(),
  /** For a reversal, its own type. For a payment, the type of its latest reversal. */
  reversalType: v.nullable(v.picklist(REVERSAL_TYPES)),
  /** For a payment that puts back the money of a failed refund or a won dispute, the type of that reversal. */
  reinstatedType: v.nullable(v.picklist(REVERSAL_TYPES)),
  /** The date that orders the ledger. */
  postedOn: v.string(),
  dueDate: v.nullable(v.string()),
  /** The first day on which an unpaid charge is late: for dues, the day after their grace period. */
  overdueOn: v.nullable(v.string()),
  paymentRef: v.nullable(v.string()),
  paymentMethod: v.nullable(v.picklist(PAYMENT_METHODS)),
  paymentDetail: v.nullable(v.string()),
  receiptNumber: v.nullable(v.number()),
  violationId: v.nullable(v.string()),
});
export type LedgerEntry = v.InferOutput<typeof ledgerEntrySchema>;

const ledgerItemSchema = v.object({ ...ledgerEntrySchema.entries, runningBalanceCents: v.number() });
export type LedgerItem = v.InferOutput<typeof ledgerItemSchema>;

/** `outstandingCents` is what credit leaves to pay. */
export const billedDuesSchema = v.object({
  title: v.string(),
  dueDate: v.string(),
  outstandingCents: v.number(),
});
export type BilledDues = v.InferOutput<typeof billedDuesSchema>;

/** An amount that a unit's dues will have from `effectiveDate` on. */
export const duesStepSchema = v.object({
  effectiveDate: v.string(),
  duesCents: v.number(),
  billingPeriodMonths: v.number(),
});

/** An installment of a special assessment that is not posted yet. */
export const upcomingInstallmentSchema = v.object({
  title: v.string(),
  dueDate: v.string(),
  amountCents: v.number(),
});
export type UpcomingInstallment = v.InferOutput<typeof upcomingInstallmentSchema>;

export const ledgerSchema = v.object({
  ...createPageEntries(ledgerItemSchema),
  ownershipId: v.string(),
  unitLabel: v.string(),
  ownerNames: v.array(v.string()),
  closedOn: v.nullable(v.string()),
  archivedOn: v.nullable(v.string()),
  balanceCents: v.number(),
  overdueCents: v.number(),
  /** A bank payment that has not cleared, and so is not in the balance. */
  processingPaymentCents: v.number(),
  /** Dues that are billed but not posted, and so are not in the balance. */
  billedDues: v.nullable(billedDuesSchema),
  /** These two are empty for a former owner and an archived unit. */
  duesSteps: v.array(duesStepSchema),
  upcomingInstallments: v.array(upcomingInstallmentSchema),
  unsettledPayments: v.array(unsettledPaymentSchema),
  isAutopayEnrolled: v.boolean(),
  nextDebit: v.nullable(autopayDebitSchema),
  /** Null while nothing is overdue, and there is no plan or hold. */
  collection: v.nullable(debtCollectionSchema),
  today: v.string(),
});
export type Ledger = v.InferOutput<typeof ledgerSchema>;

const entryAccountingSchema = v.variant('type', [
  v.object({ type: v.literal('category'), glAccountId: v.string(), glAccountName: v.string() }),
  v.object({
    type: v.literal('deposit'),
    /** Null while the payment is undeposited. */
    deposit: v.nullable(v.object({ id: v.string(), depositedOn: v.string() })),
  }),
  v.object({
    type: v.literal('withdrawal'),
    bankAccountId: v.string(),
    bankAccountName: v.string(),
    bankDate: v.string(),
    lockMessage: v.nullable(v.string()),
  }),
]);
export type EntryAccounting = v.InferOutput<typeof entryAccountingSchema>;

/** For a charge. By default, its income goes to the category of its type. */
export const chargeCategoryField = v.nullish(idField);

/** For a return or a recorded refund. By default, the money leaves the main bank account today. */
export const withdrawalFields = {
  bankAccountId: v.optional(idField),
  bankDate: v.optional(calendarDateField),
};

const ledgerEntryDetailSchema = v.object({
  ...ledgerItemSchema.entries,
  unitLabel: v.string(),
  /** Null unless one action posted entries like this to many units. */
  bulkChargeId: v.nullable(v.string()),
  createdAt: v.string(),
  /** Null for an entry that a job or the processor created. */
  authorName: v.nullable(v.string()),
  voiding: v.nullable(v.object({ voidedAt: v.string(), authorName: v.string(), reason: v.string() })),
  /** A refund of this payment that waits for the processor; 0 if there is none. */
  pendingRefundCents: v.number(),
  /** The charges that this entry paid, or the entries that paid this charge. */
  allocations: v.array(v.object({ entry: ledgerEntrySchema, amountCents: v.number() })),
  /** The late fee of dues, the reversals of a payment, or the other side of either. */
  relatedEntries: v.array(ledgerEntrySchema),
  /** True for a payment that `movePayment` accepts. */
  isMovable: v.boolean(),
  /** For the board: a charge's category, a recorded payment's deposit, or where a reversal left the bank. */
  accounting: v.optional(entryAccountingSchema),
  revision: v.optional(v.number(), 0),
});
export type LedgerEntryDetail = v.InferOutput<typeof ledgerEntryDetailSchema>;

export const openChargeSchema = v.object({ ...ledgerEntrySchema.entries, dueDate: v.string() });
export type OpenCharge = v.InferOutput<typeof openChargeSchema>;

/** An open charge, or dues whose bill has gone out and that paying will post. */
export const payableChargeSchema = v.pick(openChargeSchema, [
  'id',
  'type',
  'title',
  'memo',
  'amountCents',
  'outstandingCents',
  'dueDate',
  'overdueOn',
]);
export type PayableCharge = v.InferOutput<typeof payableChargeSchema>;

/** A payable charge, or an installment of a payment plan, which is no ledger entry. */
export const dueItemSchema = v.object({
  ...payableChargeSchema.entries,
  installmentNumber: v.optional(v.number()),
});
export type DueItem = v.InferOutput<typeof dueItemSchema>;

/** The result of `getAmountDue`. */
export const amountDueSchema = v.object({
  /** The total of `items`, less any credit. */
  amountCents: v.number(),
  items: v.array(dueItemSchema),
  overdueCents: v.number(),
  /** The earliest among `items`. */
  dueDate: v.string(),
  /** The last day on which none of `items` is late. */
  lastOnTimeDate: v.string(),
});
export type AmountDue = v.InferOutput<typeof amountDueSchema>;

export const overdueOwnershipSchema = v.object({
  ownershipId: v.string(),
  unitId: v.string(),
  unitLabel: v.string(),
  ownerNames: v.array(v.string()),
  isFormerOwner: v.boolean(),
  overdueCents: v.number(),
  daysOverdue: v.number(),
});
export type OverdueOwnership = v.InferOutput<typeof overdueOwnershipSchema>;

export const monthlyCollectionSchema = v.object({
  monthStart: v.string(),
  billedCents: v.number(),
  /** The part of `billedCents` that is no longer owed, whatever the dates of the payments. */
  paidCents: v.number(),
  /** Payments less reversals that are dated in the month, whatever they paid. */
  collectedCents: v.number(),
});
export type MonthlyCollection = v.InferOutput<typeof monthlyCollectionSchema>;

/** What is owed on one ledger, and how late. */
export const balanceStatusSchema = v.object({
  balanceCents: v.number(),
  /** Leaves out dues in their grace period. */
  overdueCents: v.number(),
  /** The days since the oldest overdue charge fell due; 0 when nothing is overdue. */
  daysOverdue: v.number(),
  /** The earliest due date among the open charges. */
  earliestDueDate: v.nullable(v.string()),
});
export type BalanceStatus = v.InferOutput<typeof balanceStatusSchema>;

/** What a change would do to a ledger, with the late fees that follow from it. */
export const ledgerPreviewSchema = v.object({
  previousBalanceCents: v.number(),
  balanceCents: v.number(),
  /** The entries that it adds or voids. */
  entries: v.array(v.object({ title: v.string(), isVoided: v.boolean(), balanceChangeCents: v.number() })),
  /** The charges that it pays, or with a negative `paidCents` reopens. */
  charges: v.array(
    v.object({
      /** Null for a charge that the change adds. */
      id: v.nullable(v.string()),
      title: v.string(),
      dueDate: v.string(),
      paidCents: v.number(),
      outstandingCents: v.number(),
    }),
  ),
  /** The change of the money that has paid no charge. */
  creditChangeCents: v.number(),
  previewHash: v.string(),
});
export type LedgerPreview = v.InferOutput<typeof ledgerPreviewSchema>;

const creditFields = { ownershipId: v.optional(idField), amountCents: positiveCentsField };

export const ledgerEndpoints = defineEndpoints({
  getLedgerEntry: {
    method: 'GET',
    url: '/communities/:communityId/ledger-entries/:entryId',
    access: 'member',
    response: ledgerEntryDetailSchema,
  },
  /** Changes the entry's `accounting`. The owner's ledger stays as it is. */
  updateEntryAccounting: {
    method: 'PATCH',
    url: '/communities/:communityId/ledger-entries/:entryId',
    access: 'board',
    request: v.object({
      glAccountId: v.optional(idField),
      ...withdrawalFields,
      baseRevision: baseRevisionField,
    }),
    response: ledgerEntryDetailSchema,
  },
  createCredit: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/credits',
    access: 'board',
    request: v.object({ id: v.optional(idField), ...creditFields, reason: reasonField }),
    response: ledgerEntrySchema,
  },
  previewCredit: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/credits/preview',
    access: 'board',
    request: v.object(creditFields),
    response: ledgerPreviewSchema,
  },
});
