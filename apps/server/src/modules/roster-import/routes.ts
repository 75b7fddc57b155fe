import type { Route } from '../../http/route';

export const rosterImportRoutes: Route[] = [];
