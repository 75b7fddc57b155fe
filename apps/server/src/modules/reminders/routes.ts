import type { Route } from '../../http/route';

export const reminderRoutes: Route[] = [];
