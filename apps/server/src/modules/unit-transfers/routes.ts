import type { Route } from '../../http/route';

export const unitTransferRoutes: Route[] = [];
