import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { listAuditEvents } from './queries';

export const auditLogRoutes: Route[] = [
  defineRoute(endpoints.listAuditEvents, ({ database }, { member, input }) =>
    listAuditEvents(database, member.communityId, input),
  ),
];
