import type { Route } from '../../http/route';

export const memberRemovalRoutes: Route[] = [];
