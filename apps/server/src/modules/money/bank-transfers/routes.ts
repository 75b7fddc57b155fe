import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { createBankRecord, updateBankRecord, voidBankRecord } from '../bank-records';
import { BANK_TRANSFER_KIND, getBankTransfer } from './service';

export const bankTransferRoutes: Route[] = [
  defineRoute(endpoints.getBankTransfer, ({ database }, { member, params }) =>
    getBankTransfer(database, member.communityId, params.bankTransferId),
  ),
  defineRoute(endpoints.createBankTransfer, ({ database }, { member, input }) =>
    createBankRecord(database, member, BANK_TRANSFER_KIND, input),
  ),
  defineRoute(endpoints.updateBankTransfer, ({ database }, { member, params, input }) =>
    updateBankRecord(database, member, BANK_TRANSFER_KIND, params.bankTransferId, input),
  ),
  defineRoute(endpoints.voidBankTransfer, ({ database }, { member, params, input }) =>
    voidBankRecord(database, member, BANK_TRANSFER_KIND, params.bankTransferId, input.reason),
  ),
];
