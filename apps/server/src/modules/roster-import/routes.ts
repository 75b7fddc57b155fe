import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { importRoster, previewRosterImport } from './service';

export const rosterImportRoutes: Route[] = [
  defineRoute(endpoints.previewRosterImport, ({ database }, { member, file, input }) =>
    previewRosterImport(database, member, file, input),
  ),
  defineRoute(endpoints.importRoster, (context, { member, file, input }) =>
    importRoster(context, member, file, input),
  ),
];
