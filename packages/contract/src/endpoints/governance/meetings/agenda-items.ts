import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { baseRevisionField, createRequiredTextField, createTextField, idField } from '../../../fields';
import { AGENDA_ITEM_KINDS } from '../../../rules/governance/meetings';
import { LIMITS } from '../../../rules/limits';

export const agendaItemFields = {
  summary: createRequiredTextField(LIMITS.titleLength, 'Say what the item is about.'),
  note: v.optional(createTextField(LIMITS.descriptionLength)),
  isConfidential: v.optional(v.boolean()),
};

export const agendaItemSchema = v.object({
  id: v.string(),
  kind: v.picklist(AGENDA_ITEM_KINDS),
  /** The id of the record that the item is about; for an overdue account, of its unit. Null for a custom item. */
  refId: v.nullable(v.string()),
  /** Set for an overdue account, which may be that of a former owner. */
  ownershipId: v.nullable(v.string()),
  summary: v.string(),
  /** The state of the record when the agenda was built, such as "Open 16 days". */
  detail: v.string(),
  note: v.string(),
  isConfidential: v.boolean(),
  isAlwaysConfidential: v.boolean(),
  revision: v.number(),
});
export type AgendaItem = v.InferOutput<typeof agendaItemSchema>;

export const agendaItemEndpoints = defineEndpoints({
  refreshAgenda: {
    method: 'POST',
    url: '/communities/:communityId/meetings/:meetingId/refresh-agenda',
    access: 'board',
  },
  createAgendaItem: {
    method: 'POST',
    url: '/communities/:communityId/meetings/:meetingId/agenda-items',
    access: 'board',
    request: v.object({ ...agendaItemFields, id: v.optional(idField) }),
    response: agendaItemSchema,
  },
  /** `summary` can change on a custom item only. */
  updateAgendaItem: {
    method: 'PATCH',
    url: '/communities/:communityId/meetings/:meetingId/agenda-items/:agendaItemId',
    access: 'board',
    request: v.partial(v.object({ ...agendaItemFields, baseRevision: baseRevisionField })),
  },
  deleteAgendaItem: {
    method: 'DELETE',
    url: '/communities/:communityId/meetings/:meetingId/agenda-items/:agendaItemId',
    access: 'board',
  },
});
