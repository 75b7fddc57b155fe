import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { baseRevisionField, calendarDateField, createTextField } from '../../../fields';
import { LIMITS } from '../../../rules/limits';

/** In the order in which the board is listed. An office can be any other text too. */
export const USUAL_OFFICES = ['President', 'Vice president', 'Secretary', 'Treasurer'];

/** Every member reads this, so it has no address or unit. */
const boardMemberSchema = v.object({
  /** That of the membership. */
  id: v.string(),
  name: v.string(),
  /** Empty for a board member without one. */
  office: v.string(),
  termEndsOn: v.nullable(v.string()),
  revision: v.number(),
});
export type BoardMember = v.InferOutput<typeof boardMemberSchema>;

const boardSchema = v.object({
  members: v.array(boardMemberSchema),
  /** The association's own, like `mailingAddress`. */
  contactEmail: v.nullable(v.string()),
  mailingAddress: v.string(),
});
export type Board = v.InferOutput<typeof boardSchema>;

export const boardEndpoints = defineEndpoints({
  getBoard: {
    method: 'GET',
    url: '/communities/:communityId/board',
    access: 'member',
    response: boardSchema,
  },
  /** Both values are cleared when the member leaves the board. The end of a term removes nobody. */
  updateBoardMember: {
    method: 'PUT',
    url: '/communities/:communityId/board/:membershipId',
    access: 'board',
    request: v.object({
      office: createTextField(LIMITS.officeLength),
      termEndsOn: v.nullable(calendarDateField),
      baseRevision: baseRevisionField,
    }),
  },
});
