import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { getVendor, listVendors } from './queries';
import { createVendor, updateVendor } from './service';

export const vendorRoutes: Route[] = [
  defineRoute(endpoints.listVendors, ({ database }, { member, input }) =>
    listVendors(database, member, input),
  ),
  defineRoute(endpoints.getVendor, ({ database }, { member, params }) =>
    getVendor(database, member, params.vendorId),
  ),
  defineRoute(endpoints.createVendor, ({ database }, { member, input }) =>
    createVendor(database, member, input),
  ),
  defineRoute(endpoints.updateVendor, ({ database }, { member, params, input }) =>
    updateVendor(database, member, params.vendorId, input),
  ),
];
