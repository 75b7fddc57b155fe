import type { Route } from '../../http/route';

export const violationRoutes: Route[] = [];
