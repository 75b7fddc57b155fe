import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { cancelSpecialAssessment, previewAssessmentCancellation } from './cancellation';
import { createSpecialAssessment, previewSpecialAssessment } from './creation';
import { getSpecialAssessmentDetail } from './detail';
import { listSpecialAssessments } from './queries';
import { updateSpecialAssessment } from './reserves';

export const specialAssessmentRoutes: Route[] = [
  defineRoute(endpoints.previewSpecialAssessment, (context, { member, input }) =>
    previewSpecialAssessment(context, member, input),
  ),
  defineRoute(endpoints.createSpecialAssessment, (context, { member, input }) =>
    createSpecialAssessment(context, member, input),
  ),
  defineRoute(endpoints.listSpecialAssessments, ({ database }, { member, input }) =>
    listSpecialAssessments(database, member, input),
  ),
  defineRoute(endpoints.getSpecialAssessment, ({ database }, { member, params, input }) =>
    getSpecialAssessmentDetail(database, member.communityId, params.specialAssessmentId, input),
  ),
  defineRoute(endpoints.updateSpecialAssessment, ({ database }, { member, params, input }) =>
    updateSpecialAssessment(database, member, params.specialAssessmentId, input),
  ),
  defineRoute(endpoints.previewAssessmentCancellation, ({ database }, { member, params, input }) =>
    previewAssessmentCancellation(database, member, params.specialAssessmentId, input),
  ),
  defineRoute(endpoints.cancelSpecialAssessment, (context, { member, params, input }) =>
    cancelSpecialAssessment(context, member, params.specialAssessmentId, input),
  ),
];
