import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { getBillingSettings, updateBillingSettings } from './billing-settings';
import { getBulkCharge, listBulkCharges } from './bulk-charge-records';
import { createBulkCharge, previewBulkCharge } from './bulk-charges';
import { createBulkDuesChange, previewBulkDuesChange } from './bulk-dues';
import { previewBulkVoid, voidBulkCharge } from './bulk-voiding';
import { getDuesChange, listDuesChanges } from './changes/queries';
import { cancelDuesChange } from './changes/scheduling';
import { createCharge, getDuesProposal, previewCharge } from './charges';
import { previewVoid, voidEntry } from './voiding';

export const duesRoutes: Route[] = [
  defineRoute(endpoints.createCharge, (context, { member, params, input }) =>
    createCharge(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.previewCharge, ({ database }, { member, params, input }) =>
    previewCharge(database, member, params.unitId, input),
  ),
  defineRoute(endpoints.voidLedgerEntry, (context, { member, params, input }) =>
    voidEntry(context, member, params.entryId, input),
  ),
  defineRoute(endpoints.previewVoid, (context, { member, params, input }) =>
    previewVoid(context, member, params.entryId, input),
  ),
  defineRoute(endpoints.createBulkCharge, (context, { member, input }) =>
    createBulkCharge(context, member, input),
  ),
  defineRoute(endpoints.previewBulkCharge, ({ database }, { member, input }) =>
    previewBulkCharge(database, member, input),
  ),
  defineRoute(endpoints.listBulkCharges, ({ database }, { member, input }) =>
    listBulkCharges(database, member.communityId, input),
  ),
  defineRoute(endpoints.getBulkCharge, ({ database }, { member, params }) =>
    getBulkCharge(database, member.communityId, params.bulkChargeId),
  ),
  defineRoute(endpoints.voidBulkCharge, (context, { member, params, input }) =>
    voidBulkCharge(context, member, params.bulkChargeId, input),
  ),
  defineRoute(endpoints.previewBulkVoid, (context, { member, params, input }) =>
    previewBulkVoid(context, member, params.bulkChargeId, input),
  ),
  defineRoute(endpoints.getDuesProposal, ({ database }, { member, params }) =>
    getDuesProposal(database, member, params.unitId),
  ),
  defineRoute(endpoints.getBillingSettings, ({ database }, { member }) =>
    getBillingSettings(database, member),
  ),
  defineRoute(endpoints.updateBillingSettings, (context, { member, input }) =>
    updateBillingSettings(context, member, input),
  ),
  defineRoute(endpoints.previewBulkDuesChange, (context, { member, input }) =>
    previewBulkDuesChange(context, member, input),
  ),
  defineRoute(endpoints.createBulkDuesChange, (context, { member, input }) =>
    createBulkDuesChange(context, member, input),
  ),
  defineRoute(endpoints.listDuesChanges, ({ database }, { member, input }) =>
    listDuesChanges(database, member.communityId, input),
  ),
  defineRoute(endpoints.getDuesChange, ({ database }, { member, params, input }) =>
    getDuesChange(database, member.communityId, params.duesChangeId, input),
  ),
  defineRoute(endpoints.cancelDuesChange, ({ database, jobQueue }, { member, params, input }) =>
    database
      .transaction()
      .execute((transaction) =>
        cancelDuesChange(transaction, jobQueue, member, { ...input, id: params.duesChangeId }),
      ),
  ),
];
