import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { getViolation } from './detail';
import { createViolation, updateViolation } from './editing';
import { listViolations } from './lists';
import { noticeRoutes } from './notices/routes';
import { addViolationFine, setViolationStatus } from './outcomes';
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
    addViolationFine(context, member, params.violationId, input.amountCents),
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
];
