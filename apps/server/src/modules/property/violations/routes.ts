import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { getViolation, getViolationProgress } from './detail';
import { createViolation, updateViolation } from './editing';
import { addViolationFine, previewFine } from './fines';
import { downloadFixPhoto, rejectFixReport, reportFix } from './fix-reports';
import { hearingRoutes } from './hearings/routes';
import { listViolations } from './lists';
import { noticeRoutes } from './notices/routes';
import { setViolationStatus } from './outcomes';
import { deleteViolationPhoto, downloadViolationPhoto, uploadViolationPhoto } from './photos';
import {
  createSavedRule,
  deleteSavedRule,
  getSavedRule,
  listSavedRules,
  updateSavedRule,
} from './saved-rules';

export const violationRoutes: Route[] = [
  defineRoute(endpoints.listViolations, ({ database }, { member, input }) =>
    listViolations(database, member, input),
  ),
  defineRoute(endpoints.createViolation, ({ database }, { member, input }) =>
    createViolation(database, member, input),
  ),
  defineRoute(endpoints.getViolation, ({ database }, { member, params }) =>
    getViolation(database, member, params.violationId),
  ),
  defineRoute(endpoints.updateViolation, ({ database }, { member, params, input }) =>
    updateViolation(database, member, params.violationId, input),
  ),
  defineRoute(endpoints.setViolationStatus, (context, { member, params, input }) =>
    setViolationStatus(context, member, params.violationId, input),
  ),
  defineRoute(endpoints.addViolationFine, (context, { member, params, input }) =>
    addViolationFine(context, member, params.violationId, input),
  ),
  defineRoute(endpoints.previewFine, (context, { member, params, input }) =>
    previewFine(context, member, params.violationId, input.amountCents),
  ),
  defineRoute(endpoints.getViolationProgress, ({ database }, { member, params }) =>
    getViolationProgress(database, member, params.letterId),
  ),
  defineRoute(endpoints.reportFix, (context, { member, params, input }) =>
    reportFix(context, member, params.letterId, input),
  ),
  defineRoute(endpoints.downloadFixPhoto, (context, { member, params, input }) =>
    downloadFixPhoto(context, member, params, input.size),
  ),
  defineRoute(endpoints.rejectFixReport, (context, { member, params, input }) =>
    rejectFixReport(context, member, params.fixReportId, input.reason),
  ),
  defineRoute(endpoints.uploadViolationPhoto, (context, { member, params, input, file }) =>
    uploadViolationPhoto(context, member, params.violationId, { ...input, file }),
  ),
  defineRoute(endpoints.downloadViolationPhoto, (context, { member, params, input }) =>
    downloadViolationPhoto(context, member, params, input),
  ),
  defineRoute(endpoints.deleteViolationPhoto, ({ database }, { member, params }) =>
    deleteViolationPhoto(database, member, params.violationId, params.photoId),
  ),
  defineRoute(endpoints.listSavedRules, ({ database }, { member, input }) =>
    listSavedRules(database, member.communityId, input),
  ),
  defineRoute(endpoints.getSavedRule, ({ database }, { member, params }) =>
    getSavedRule(database, member.communityId, params.ruleId),
  ),
  defineRoute(endpoints.createSavedRule, ({ database }, { member, input }) =>
    createSavedRule(database, member, input),
  ),
  defineRoute(endpoints.updateSavedRule, ({ database }, { member, params, input }) =>
    updateSavedRule(database, member, params.ruleId, input),
  ),
  defineRoute(endpoints.deleteSavedRule, ({ database }, { member, params }) =>
    deleteSavedRule(database, member, params.ruleId),
  ),
  ...noticeRoutes,
  ...hearingRoutes,
];
