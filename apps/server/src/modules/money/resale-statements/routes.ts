import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import {
  createResaleStatement,
  downloadResaleStatement,
  listResaleStatements,
  previewResaleStatement,
} from './service';

export const resaleStatementRoutes: Route[] = [
  defineRoute(endpoints.listResaleStatements, ({ database }, { member, params, input }) =>
    listResaleStatements(database, member, params.unitId, input),
  ),
  defineRoute(endpoints.previewResaleStatement, (context, { member, params, input }) =>
    previewResaleStatement(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.createResaleStatement, (context, { member, params, input }) =>
    createResaleStatement(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.downloadResaleStatement, (context, { member, params }) =>
    downloadResaleStatement(context, member.communityId, params.resaleStatementId),
  ),
];
