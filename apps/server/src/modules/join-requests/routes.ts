import type { Route } from '../../http/route';

export const joinRequestRoutes: Route[] = [];
