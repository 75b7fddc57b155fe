import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { importRoster, previewRosterImport, readRoster } from './service';

export const rosterImportRoutes: Route[] = [
  defineRoute(endpoints.previewRosterImport, async (context, { member, file, input }) =>
    previewRosterImport(context.database, member, await readRoster(context, member, file, input)),
  ),
  defineRoute(endpoints.importRoster, async (context, { member, file, input }) =>
    importRoster(context, member, await readRoster(context, member, file, input), input),
  ),
];
