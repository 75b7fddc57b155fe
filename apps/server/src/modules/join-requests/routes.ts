import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { verifySignInLink } from '../auth';
import { approveJoinRequest, cancelJoinRequest, declineJoinRequest } from './decisions';
import { sendInvitations } from './invitations';
import { getInvite } from './invite-codes';
import { completeEligibleJoinRequests, joinCommunity } from './joining';
import { listJoinRequests } from './queries';
import { getMemberSummary } from './summary';

export const joinRequestRoutes: Route[] = [
  // Registered here because verifying an address can complete a join, and `auth` is in a lower layer.
  defineRoute(endpoints.verifySignInLink, async (context, { input, ipAddress, accessToken }) => {
    const session = await verifySignInLink(context, input, { ipAddress, accessToken });
    await completeEligibleJoinRequests(context, session.user.id);
    return session;
  }),
  defineRoute(endpoints.getInvite, (context, { user, params, ipAddress }) =>
    getInvite(context, { inviteCode: params.inviteCode, userId: user.userId, ipAddress }),
  ),
  defineRoute(endpoints.joinCommunity, (context, { user, params, input, ipAddress }) =>
    joinCommunity(context, { inviteCode: params.inviteCode, userId: user.userId, ipAddress }, input.unitId),
  ),
  defineRoute(endpoints.cancelJoinRequest, ({ database }, { user, params }) =>
    cancelJoinRequest(database, user.userId, params.joinRequestId),
  ),
  defineRoute(endpoints.listJoinRequests, ({ database }, { member, input }) =>
    listJoinRequests(database, member.communityId, input),
  ),
  defineRoute(endpoints.approveJoinRequest, (context, { member, params, input }) =>
    approveJoinRequest(context, member, params.joinRequestId, input),
  ),
  defineRoute(endpoints.declineJoinRequest, ({ database, jobQueue }, { member, params }) =>
    database
      .transaction()
      .execute((transaction) => declineJoinRequest(transaction, jobQueue, member, params.joinRequestId)),
  ),
  defineRoute(endpoints.getMemberSummary, ({ database }, { member }) =>
    getMemberSummary(database, member.communityId),
  ),
  defineRoute(endpoints.sendInvitations, async (context, { member, input }) => ({
    sentCount: await sendInvitations(context, member, input),
  })),
];
