import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { getReminderPage } from './overdue-ownerships';
import { remindAllUnits, remindUnit } from './service';

export const reminderRoutes: Route[] = [
  defineRoute(endpoints.listReminderAccounts, ({ database }, { member, input }) =>
    getReminderPage(database, member, input),
  ),
  defineRoute(endpoints.remindAllUnits, async (context, { member }) => ({
    remindedCount: await remindAllUnits(context, member),
  })),
  defineRoute(endpoints.remindUnit, (context, { member, params, input }) =>
    remindUnit(context, member, { unitId: params.unitId, ownershipId: input.ownershipId }),
  ),
];
