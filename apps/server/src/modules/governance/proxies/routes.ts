import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { proxyPages } from './proxy-page';
import { listOwnProxies } from './queries';
import { createProxy, recordPaperProxy, removeProxy, revokeProxy } from './service';

export const proxyRoutes: Route[] = [
  defineRoute(endpoints.listOwnProxies, ({ database }, { member }) => listOwnProxies(database, member)),
  defineRoute(endpoints.createProxy, (context, { member, params, input }) =>
    createProxy(context, member, params.meetingId, input),
  ),
  defineRoute(endpoints.revokeProxy, (context, { member, params }) => revokeProxy(context, member, params)),
  defineRoute(endpoints.recordPaperProxy, (context, { member, params, input }) =>
    recordPaperProxy(context, member, params.meetingId, input),
  ),
  defineRoute(endpoints.removeProxy, (context, { member, params }) => removeProxy(context, member, params)),
  ...proxyPages,
];
