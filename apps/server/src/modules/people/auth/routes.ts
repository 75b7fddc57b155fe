import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { releaseEmailsOfBoardMember } from '../../platform/notifications';
import { completeEligibleJoinRequests } from '../join-requests';
import { verifySignInLink } from './email-verification';
import { setPassword } from './password-changes';
import { signIn, signUp } from './passwords';
import { refreshSession, revokeSession } from './sessions';
import { previewSignInLink, sendSignInLink } from './sign-in-links';
import { updateUserName } from './users';

export const authRoutes: Route[] = [
  defineRoute(endpoints.signUp, (context, { input, ipAddress }) => signUp(context, input, ipAddress)),
  defineRoute(endpoints.signIn, (context, { input, ipAddress }) => signIn(context, input, ipAddress)),
  defineRoute(endpoints.requestSignInLink, (context, { input, ipAddress }) =>
    sendSignInLink(context, input.email, ipAddress),
  ),
  defineRoute(endpoints.previewSignInLink, (context, { user, input }) =>
    previewSignInLink(context, user.userId, input.token),
  ),
  defineRoute(endpoints.refreshSession, (context, { input }) => refreshSession(context, input.refreshToken)),
  defineRoute(endpoints.signOut, (context, { input }) => revokeSession(context.database, input.refreshToken)),
  defineRoute(endpoints.updateMe, ({ database }, { user, input }) =>
    updateUserName(database, user.userId, input.name),
  ),
  defineRoute(endpoints.setPassword, (context, { user, input }) => setPassword(context, user, input)),
  defineRoute(endpoints.verifySignInLink, async (context, { input, ipAddress, accessToken }) => {
    const session = await verifySignInLink(context, input, { ipAddress, accessToken });
    await completeEligibleJoinRequests(context, session.user.id);
    await releaseEmailsOfBoardMember(context, session.user.id);
    return session;
  }),
];
