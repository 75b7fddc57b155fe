import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { decideApplication, previewApplicationDecision } from './decisions';
import { downloadApplicationAttachment, getApplication } from './detail';
import { createApplication, deleteApplication, updateApplication } from './editing';
import { listApplications } from './lists';
import { createApplicationComment, takeApplicationStep } from './steps';

export const applicationRoutes: Route[] = [
  defineRoute(endpoints.listApplications, ({ database }, { member, input }) =>
    listApplications(database, member, input),
  ),
  defineRoute(endpoints.createApplication, (context, { member, input }) =>
    createApplication(context, member, input),
  ),
  defineRoute(endpoints.getApplication, ({ database }, { member, params }) =>
    getApplication(database, member, params.applicationId),
  ),
  defineRoute(endpoints.updateApplication, (context, { member, params, input }) =>
    updateApplication(context, member, params.applicationId, input),
  ),
  defineRoute(endpoints.deleteApplication, (context, { member, params }) =>
    deleteApplication(context, member, params.applicationId),
  ),
  defineRoute(endpoints.downloadApplicationAttachment, (context, { member, params }) =>
    downloadApplicationAttachment(context, member, params),
  ),
  defineRoute(endpoints.createApplicationComment, (context, { member, params, input }) =>
    createApplicationComment(context, member, params.applicationId, input),
  ),
  defineRoute(endpoints.takeApplicationStep, (context, { member, params, input }) =>
    takeApplicationStep(context, member, params.applicationId, input),
  ),
  defineRoute(endpoints.previewApplicationDecision, (context, { member, params, input }) =>
    previewApplicationDecision(context, member, params.applicationId, input),
  ),
  defineRoute(endpoints.decideApplication, (context, { member, params, input }) =>
    decideApplication(context, member, params.applicationId, input),
  ),
];
