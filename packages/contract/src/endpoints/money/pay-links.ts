import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { idField } from '../../fields';

const ownershipRequestSchema = v.object({ ownershipId: v.optional(idField) });

const payLinkSchema = v.object({
  /** A whole URL that needs no sign-in. */
  payUrl: v.string(),
  lastValidDate: v.string(),
  unitLabel: v.string(),
  acceptsOnlinePayments: v.boolean(),
});
export type PayLink = v.InferOutput<typeof payLinkSchema>;

export const payLinkEndpoints = defineEndpoints({
  getPayLink: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/pay-link',
    access: 'board',
    request: ownershipRequestSchema,
    response: payLinkSchema,
  },
  /** Ends every link of the ownership, whatever its purpose. */
  resetLinks: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/pay-link/reset',
    access: 'board',
    request: ownershipRequestSchema,
    response: payLinkSchema,
  },
});
