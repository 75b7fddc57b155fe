import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { createResident, deleteResident, linkMyUnit } from './residents';
import { createUnitNote, deleteUnitNote, getUnitNote, listUnitNotes, updateUnitNote } from './unit-notes';
import { createUnits } from './units';

export const unitRoutes: Route[] = [
  defineRoute(endpoints.createUnits, ({ database }, { member, input }) =>
    createUnits(database, member, input.units),
  ),
  defineRoute(endpoints.createResident, ({ database }, { member, params, input }) =>
    createResident(database, member, params.unitId, input),
  ),
  defineRoute(endpoints.deleteResident, ({ database }, { member, params }) =>
    deleteResident(database, member, params.residentId),
  ),
  defineRoute(endpoints.linkMyUnit, ({ database }, { member, params, input }) =>
    linkMyUnit(database, member, params.unitId, input),
  ),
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
