import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { baseRevisionField, createRequiredTextField, idField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { LIMITS } from '../../rules/limits';

const noteTextField = createRequiredTextField(LIMITS.descriptionLength, 'Write the note.');

/** With `ownershipId`, a note is about that ownership's debt, and stays with it after a sale. */
const noteScopeFields = { ownershipId: v.optional(idField) };

const unitNoteSchema = v.object({
  id: v.string(),
  text: v.string(),
  authorName: v.string(),
  createdAt: v.string(),
  revision: v.number(),
});
export type UnitNote = v.InferOutput<typeof unitNoteSchema>;

export const unitNoteEndpoints = defineEndpoints({
  listUnitNotes: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/notes',
    access: 'board',
    request: v.object({ ...pageFields, ...noteScopeFields }),
    response: v.object({ ...createPageEntries(unitNoteSchema) }),
  },
  createUnitNote: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/notes',
    access: 'board',
    request: v.object({ id: v.optional(idField), ...noteScopeFields, text: noteTextField }),
    response: unitNoteSchema,
  },
  getUnitNote: {
    method: 'GET',
    url: '/communities/:communityId/unit-notes/:noteId',
    access: 'board',
    response: unitNoteSchema,
  },
  updateUnitNote: {
    method: 'PATCH',
    url: '/communities/:communityId/unit-notes/:noteId',
    access: 'board',
    request: v.object({ text: noteTextField, baseRevision: baseRevisionField }),
    response: unitNoteSchema,
  },
  deleteUnitNote: { method: 'DELETE', url: '/communities/:communityId/unit-notes/:noteId', access: 'board' },
});
