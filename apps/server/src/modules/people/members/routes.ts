import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { listMembers } from '../communities';
import { deleteAccount } from './account-deletion';
import { archiveCommunity, getArchivePreview } from './archiving';
import { getBoard, updateBoardMember } from './board';
import { deletionPages } from './deletion-pages';
import { getMemberSummary, getPerson, listPeople } from './people';
import { removeMember, unlinkUnit } from './removal';
import { updateMemberRole } from './roles';

export const memberRoutes: Route[] = [
  defineRoute(endpoints.updateMember, (context, { member, params, input }) =>
    updateMemberRole(context, member, params.membershipId, input.role),
  ),
  defineRoute(endpoints.unlinkUnit, (context, { member, params }) => unlinkUnit(context, member, params)),
  defineRoute(endpoints.removeMember, (context, { member, params }) =>
    removeMember(context, member, params.membershipId),
  ),
  defineRoute(endpoints.deleteAccount, (context, { user }) => deleteAccount(context, user.userId)),
  defineRoute(endpoints.getArchivePreview, ({ database }, { member }) => getArchivePreview(database, member)),
  defineRoute(endpoints.archiveCommunity, (context, { member, input }) =>
    archiveCommunity(context, member, input.previewHash),
  ),
  ...deletionPages,
  defineRoute(endpoints.listMembers, ({ database }, { member, input }) =>
    listMembers(database, member.communityId, input),
  ),
  defineRoute(endpoints.listPeople, ({ database }, { member, input }) =>
    listPeople(database, member.communityId, input),
  ),
  defineRoute(endpoints.getPerson, ({ database }, { member, params }) =>
    getPerson(database, member.communityId, params.personId),
  ),
  defineRoute(endpoints.getBoard, ({ database }, { member }) => getBoard(database, member.communityId)),
  defineRoute(endpoints.updateBoardMember, ({ database }, { member, params, input }) =>
    updateBoardMember(database, member, params.membershipId, input),
  ),
  defineRoute(endpoints.getMemberSummary, ({ database }, { member }) =>
    getMemberSummary(database, member.communityId),
  ),
];
