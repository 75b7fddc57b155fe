import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { createUnitNote, deleteUnitNote, getUnitNote, listUnitNotes, updateUnitNote } from './service';
export const unitNoteRoutes: Route[] = [
  defineRoute(endpoints.listUnitNotes, ({ database }, { member, params, input }) =>
    listUnitNotes(database, member, params.unitId, input),
  ),
  defineRoute(endpoints.createUnitNote, ({ database }, { member, params, input }) =>
    createUnitNote(database, member, params.unitId, input),
  ),
  defineRoute(endpoints.getUnitNote, ({ database }, { member, params }) =>
    getUnitNote(database, member.communityId, params.noteId),
  ),
  defineRoute(endpoints.updateUnitNote, ({ database }, { member, params, input }) =>
    updateUnitNote(database, member, params.noteId, input),
  ),
  defineRoute(endpoints.deleteUnitNote, ({ database }, { member, params }) =>
    deleteUnitNote(database, member, params.noteId),
  ),
];
