import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { signIn, signUp } from './passwords';
import { refreshSession, revokeSession } from './sessions';

export const authRoutes: Route[] = [
  defineRoute(endpoints.signUp, (context, { input, ipAddress }) => signUp(context, input, ipAddress)),
  defineRoute(endpoints.signIn, (context, { input, ipAddress }) => signIn(context, input, ipAddress)),
  defineRoute(endpoints.refreshSession, (context, { input }) => refreshSession(context, input.refreshToken)),
  defineRoute(endpoints.signOut, (context, { input }) => revokeSession(context.database, input.refreshToken)),
];
