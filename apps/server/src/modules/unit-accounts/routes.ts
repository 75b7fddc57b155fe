import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { getLedger, getOfflinePaymentProposal } from './accounts';
import { getBillingSettings, updateBillingSettings } from './billing-settings';
import { createBulkDuesChange, previewBulkDuesChange } from './bulk-dues';
import { createUnit, editUnit, getUnitDetail, listUnitsWithSummary } from './service';

export const unitAccountRoutes: Route[] = [
  defineRoute(endpoints.listUnits, ({ database }, { member, input }) =>
    listUnitsWithSummary(database, member, input),
  ),
  defineRoute(endpoints.getUnit, ({ database }, { member, params }) =>
    getUnitDetail(database, member, params.unitId),
  ),
  defineRoute(endpoints.createUnit, ({ database }, { member, input }) => createUnit(database, member, input)),
  defineRoute(endpoints.updateUnit, (context, { member, params, input }) =>
    editUnit(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.getLedger, ({ database }, { member, params, input }) =>
    getLedger(database, member, params.unitId, input),
  ),
  defineRoute(endpoints.getOfflinePaymentProposal, ({ database }, { member, params, input }) =>
    getOfflinePaymentProposal(database, member, params.unitId, input.ownershipId),
  ),
  defineRoute(endpoints.getBillingSettings, ({ database }, { member }) =>
    getBillingSettings(database, member),
  ),
  defineRoute(endpoints.updateBillingSettings, (context, { member, input }) =>
    updateBillingSettings(context, member, input),
  ),
  defineRoute(endpoints.previewBulkDuesChange, ({ database }, { member, input }) =>
    previewBulkDuesChange(database, member, input),
  ),
  defineRoute(endpoints.createBulkDuesChange, (context, { member, input }) =>
    createBulkDuesChange(context, member, input),
  ),
];
