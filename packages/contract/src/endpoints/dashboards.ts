import * as v from 'valibot';
import { defineEndpoints } from '../endpoint';
import { idField } from '../fields';
import { monthlyCollectionSchema, overdueAccountSchema } from './ledger';

const balanceCardSchema = v.object({
  unitId: v.string(),
  unitLabel: v.string(),
  balanceCents: v.number(),
  /** The earliest due date among the open charges. */
  earliestDueDate: v.nullable(v.string()),
  /** The first dues that are not posted yet; null for a unit without dues. */
  nextDues: v.nullable(v.object({ dueDate: v.string(), amountCents: v.number() })),
});
export type UnitBalanceCard = v.InferOutput<typeof balanceCardSchema>;

const residentDashboardSchema = v.object({ today: v.string(), balance: v.nullable(balanceCardSchema) });
export type ResidentDashboard = v.InferOutput<typeof residentDashboardSchema>;

const boardDashboardSchema = v.object({
  today: v.string(),
  inviteCode: v.string(),
  overdue: v.object({
    accountCount: v.number(),
    overdueCents: v.number(),
    accounts: v.array(overdueAccountSchema),
  }),
  collections: v.array(monthlyCollectionSchema),
});
export type BoardDashboard = v.InferOutput<typeof boardDashboardSchema>;

export const dashboardEndpoints = defineEndpoints({
  getResidentDashboard: {
    method: 'GET',
    url: '/communities/:communityId/dashboards/resident',
    access: 'member',
    request: v.object({ unitId: v.optional(idField) }),
    response: residentDashboardSchema,
  },
  getBoardDashboard: {
    method: 'GET',
    url: '/communities/:communityId/dashboards/board',
    access: 'board',
    response: boardDashboardSchema,
  },
});
