import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { createBankTransfer, getBankTransfer, updateBankTransfer, voidBankTransfer } from './service';

export const bankTransferRoutes: Route[] = [
  defineRoute(endpoints.getBankTransfer, ({ database }, { member, params }) =>
    getBankTransfer(database, member.communityId, params.bankTransferId),
  ),
  defineRoute(endpoints.createBankTransfer, ({ database }, { member, input }) =>
    createBankTransfer(database, member, input),
  ),
  defineRoute(endpoints.updateBankTransfer, ({ database }, { member, params, input }) =>
    updateBankTransfer(database, member, params.bankTransferId, input),
  ),
  defineRoute(endpoints.voidBankTransfer, ({ database }, { member, params, input }) =>
    voidBankTransfer(database, member, params.bankTransferId, input.reason),
  ),
];
