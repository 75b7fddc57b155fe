import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { completeDeadline, reopenDeadline } from './completion';
import { getDeadline, listDeadlines } from './queries';
import { createDeadline, deleteDeadline, updateDeadline } from './service';
import { createUsualDeadlines, listUsualDeadlines } from './usual-deadlines';

export const deadlineRoutes: Route[] = [
  defineRoute(endpoints.listDeadlines, ({ database }, { member, input }) =>
    listDeadlines(database, member.communityId, input),
  ),
  defineRoute(endpoints.createDeadline, ({ database }, { member, input }) =>
    createDeadline(database, member, input),
  ),
  defineRoute(endpoints.getDeadline, ({ database }, { member, params }) =>
    getDeadline(database, member.communityId, params.deadlineId),
  ),
  defineRoute(endpoints.updateDeadline, ({ database }, { member, params, input }) =>
    updateDeadline(database, member, params.deadlineId, input),
  ),
  defineRoute(endpoints.deleteDeadline, ({ database }, { member, params }) =>
    deleteDeadline(database, member, params.deadlineId),
  ),
  defineRoute(endpoints.completeDeadline, ({ database }, { member, params }) =>
    completeDeadline(database, member, params.deadlineId),
  ),
  defineRoute(endpoints.reopenDeadline, ({ database }, { member, params }) =>
    reopenDeadline(database, member, params.deadlineId),
  ),
  defineRoute(endpoints.listUsualDeadlines, async ({ database }, { member }) => ({
    items: await listUsualDeadlines(database, member),
  })),
  defineRoute(endpoints.createUsualDeadlines, ({ database }, { member, input }) =>
    createUsualDeadlines(database, member, input.kinds),
  ),
];
