import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { confirmEmailChange, requestEmailChange } from './service';

export const emailChangeRoutes: Route[] = [
  defineRoute(endpoints.requestEmailChange, (context, { user, input, ipAddress }) =>
    requestEmailChange(context, user, input, ipAddress),
  ),
  defineRoute(endpoints.confirmEmailChange, (context, { user, input }) =>
    confirmEmailChange(context, user, input),
  ),
];
