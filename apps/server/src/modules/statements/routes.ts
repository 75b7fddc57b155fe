import type { Route } from '../../http/route';

export const statementRoutes: Route[] = [];
