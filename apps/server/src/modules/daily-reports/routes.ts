import type { Route } from '../../http/route';

export const dailyReportRoutes: Route[] = [];
