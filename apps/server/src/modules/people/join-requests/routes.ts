import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { approveJoinRequest, cancelJoinRequest, declineJoinRequest } from './decisions';
import { sendInvitations } from './invitations';
import { getInvite } from './invite-codes';
import { joinCommunity } from './joining';
import { listJoinRequests } from './queries';

export const joinRequestRoutes: Route[] = [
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
  defineRoute(endpoints.sendInvitations, (context, { member, input }) =>
    sendInvitations(context, member, input),
  ),
];
