import type { Route } from '../../http/route';

export const meetingRoutes: Route[] = [];
