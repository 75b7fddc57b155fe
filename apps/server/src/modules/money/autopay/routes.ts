import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { getAutopay } from './overview';
import { createAutopaySetup, disableAutopay, enableAutopay } from './service';

export const autopayRoutes: Route[] = [
  defineRoute(endpoints.getAutopay, (context, { member, params }) =>
    getAutopay(context, member, params.unitId),
  ),
  defineRoute(endpoints.createAutopaySetup, (context, { member, params }) =>
    createAutopaySetup(context, member, params.unitId),
  ),
  defineRoute(endpoints.enableAutopay, async (context, { member, params, input }) => {
    await enableAutopay(context, member, params.unitId, input.setupRef);
    return getAutopay(context, member, params.unitId);
  }),
  defineRoute(endpoints.disableAutopay, (context, { member, params }) =>
    disableAutopay(context, member, params.unitId),
  ),
];
