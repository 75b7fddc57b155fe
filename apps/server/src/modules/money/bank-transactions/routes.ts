import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { findLatestImport } from '../bank-imports';
import { createBankMatch, setBankTransactionStatus } from './matches';
import { getBankReview, getBankTransaction, getMatchCandidates, listBankTransactions } from './queries';
import { acceptBankSuggestions, resolveBankTransaction } from './resolutions';
import { undoBankMatch } from './undo';

export const bankTransactionRoutes: Route[] = [
  defineRoute(endpoints.listBankTransactions, ({ database }, { params, input }) =>
    listBankTransactions(database, params, input),
  ),
  defineRoute(endpoints.getBankReview, async ({ database }, { params }) => ({
    ...(await getBankReview(database, params)),
    latestImport: (await findLatestImport(database, params)) ?? null,
  })),
  defineRoute(endpoints.getBankTransaction, ({ database }, { member, params }) =>
    getBankTransaction(database, member.communityId, params.bankTransactionId),
  ),
  defineRoute(endpoints.getMatchCandidates, ({ database }, { member, params }) =>
    getMatchCandidates(database, member.communityId, params.bankTransactionId),
  ),
  defineRoute(endpoints.acceptBankSuggestions, (context, { member, params, input }) =>
    acceptBankSuggestions(context, member, params.bankAccountId, input),
  ),
  defineRoute(endpoints.resolveBankTransaction, (context, { member, params, input }) =>
    resolveBankTransaction(context, member, params.bankTransactionId, input),
  ),
  defineRoute(endpoints.excludeBankTransaction, ({ database }, { member, params }) =>
    setBankTransactionStatus(database, member, params.bankTransactionId, 'excluded'),
  ),
  defineRoute(endpoints.restoreBankTransaction, ({ database }, { member, params }) =>
    setBankTransactionStatus(database, member, params.bankTransactionId, 'unmatched'),
  ),
  defineRoute(endpoints.createBankMatch, ({ database }, { member, params, input }) =>
    createBankMatch(database, member, params.bankAccountId, input),
  ),
  defineRoute(endpoints.undoBankMatch, (context, { member, params, input }) =>
    undoBankMatch(context, member, params.bankMatchId, input),
  ),
];
