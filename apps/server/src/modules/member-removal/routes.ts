import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { deleteAccount } from './account-deletion';
import { archiveCommunity, getArchivePreview } from './archiving';
import { deletionPages } from './deletion-pages';
import { removeMember, unlinkUnit } from './removal';
import { changeRole, updateResidentAndAccess } from './roles';

export const memberRemovalRoutes: Route[] = [
  defineRoute(endpoints.updateMember, (context, { member, params, input }) =>
    changeRole(context, member, params.membershipId, input.role),
  ),
  defineRoute(endpoints.updateResident, (context, { member, params, input }) =>
    updateResidentAndAccess(context, member, params.residentId, input),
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
];
