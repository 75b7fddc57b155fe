import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { assignRequest, listAssigneeNames } from './assignees';
import { createRequestComment } from './comments';
import { getRequestDetail } from './detail';
import { listRequests } from './lists';
import { downloadRequestPhoto, uploadRequestPhoto } from './photos';
import { changeRequestStatus } from './status';
import { createRequest } from './submission';

export const requestRoutes: Route[] = [
  defineRoute(endpoints.listRequests, ({ database }, { member, input }) =>
    listRequests(database, member, input),
  ),
  defineRoute(endpoints.createRequest, (context, { member, input }) => createRequest(context, member, input)),
  defineRoute(endpoints.getRequest, ({ database }, { member, params }) =>
    getRequestDetail(database, member, params.requestId),
  ),
  defineRoute(endpoints.changeRequestStatus, (context, { member, params, input }) =>
    changeRequestStatus(context, member, params.requestId, input),
  ),
  defineRoute(endpoints.assignRequest, (context, { member, params, input }) =>
    assignRequest(context, member, params.requestId, input),
  ),
  defineRoute(endpoints.listRequestAssignees, async ({ database }, { member }) => ({
    names: await listAssigneeNames(database, member.communityId),
  })),
  defineRoute(endpoints.createRequestComment, (context, { member, params, input }) =>
    createRequestComment(context, member, params.requestId, input),
  ),
  defineRoute(endpoints.uploadRequestPhoto, (context, { member, params, input, file }) =>
    uploadRequestPhoto(context, member, params.requestId, { ...input, file }),
  ),
  defineRoute(endpoints.downloadRequestPhoto, (context, { member, params, input }) =>
    downloadRequestPhoto(context, member, params, input.size),
  ),
];
