import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { exportCommunity } from './service';

export const exportRoutes: Route[] = [
  defineRoute(endpoints.exportCommunity, (context, { member }) => exportCommunity(context, member)),
];
