import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { deleteAccount } from './account-deletion';
import { removeMember } from './removal';

export const memberRemovalRoutes: Route[] = [
  defineRoute(endpoints.removeMember, ({ database }, { member, params }) =>
    removeMember(database, member, params.membershipId),
  ),
  defineRoute(endpoints.deleteAccount, (context, { user }) => deleteAccount(context, user.userId)),
];
