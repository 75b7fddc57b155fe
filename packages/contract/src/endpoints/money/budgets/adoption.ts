import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { calendarDateField, idField, previewHashField } from '../../../fields';
import { letterPreviewSchema } from '../../platform/letters/letters';
import { ownerNoteField } from '../dues/bulk-billing';
import { reasonField } from '../ledger';

const adoptionFields = {
  /** The day of the board's vote. Defaults to today. */
  adoptedOn: v.optional(calendarDateField),
  /**
   * Changes every unit's dues from the first unbilled due date on or after this date, and sends each owner a letter.
   * Without it, the dues stay as they are and no letter is sent.
   */
  effectiveDate: v.optional(calendarDateField),
  note: ownerNoteField,
};

const duesProposalSchema = v.object({
  /** The first due date with the new amounts. */
  effectiveDate: v.string(),
  groups: v.array(
    v.object({ unitLabels: v.array(v.string()), duesCents: v.number(), newDuesCents: v.number() }),
  ),
  /** True when some unit already has new dues scheduled from `effectiveDate`, which adopting replaces. */
  replacesScheduledDues: v.boolean(),
  /** True when some unit has new dues scheduled from a later date, which stay. */
  hasLaterScheduledDues: v.boolean(),
  letter: letterPreviewSchema,
});
export type DuesProposal = v.InferOutput<typeof duesProposalSchema>;

export const budgetAdoptionEndpoints = defineEndpoints({
  previewBudgetAdoption: {
    method: 'POST',
    url: '/communities/:communityId/budgets/:fiscalYear/adoptions/preview',
    access: 'board',
    request: v.object(adoptionFields),
    response: v.object({
      totals: v.object({
        duesCents: v.number(),
        otherIncomeCents: v.number(),
        expenseCents: v.number(),
        reserveContributionCents: v.number(),
        leftOverCents: v.number(),
      }),
      /** Null without `effectiveDate`. */
      dues: v.nullable(duesProposalSchema),
      previewHash: v.string(),
    }),
  },
  adoptBudget: {
    method: 'POST',
    url: '/communities/:communityId/budgets/:fiscalYear/adoptions',
    access: 'board',
    request: v.object({ ...adoptionFields, id: v.optional(idField), previewHash: previewHashField }),
    response: v.object({ id: v.string() }),
  },
  /** Makes the budget a draft again. */
  undoBudgetAdoption: {
    method: 'POST',
    url: '/communities/:communityId/budget-adoptions/:budgetAdoptionId/undo',
    access: 'board',
    request: v.object({
      reason: reasonField,
      /** Also cancels the adoption's new dues and tells their owners. Answers 409 once those dues have started. */
      shouldCancelDues: v.optional(v.boolean(), false),
    }),
  },
});
