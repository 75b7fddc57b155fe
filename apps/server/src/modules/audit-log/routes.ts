import type { Route } from '../../http/route';

export const auditLogRoutes: Route[] = [];
