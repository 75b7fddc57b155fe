import type { Route } from '../../http/route';

export const autopayRoutes: Route[] = [];
