import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { payPages } from './pay-page';
import { getPayLink, resetLinks } from './service';

export const payLinkRoutes: Route[] = [
  defineRoute(endpoints.getPayLink, (context, { member, params, input }) =>
    getPayLink(context, member, { ...params, ...input }),
  ),
  defineRoute(endpoints.resetLinks, (context, { member, params, input }) =>
    resetLinks(context, member, { ...params, ...input }),
  ),
  ...payPages,
];
