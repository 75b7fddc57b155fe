import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { openAttachment } from '../../platform/attachments';
import { getReconciliation } from './details';
import { getReconciliationProposal } from './proposal';
import { getReconciliationSummary, listReconciliations, listReconciliationStatuses } from './queries';
import { createReconciliation, undoReconciliation, updateReconciliation } from './service';

export const reconciliationRoutes: Route[] = [
  defineRoute(endpoints.getReconciliationStatuses, async ({ database }, { member }) => ({
    statuses: await listReconciliationStatuses(database, member.communityId),
  })),
  defineRoute(endpoints.getReconciliationProposal, ({ database }, { member, params, input }) =>
    getReconciliationProposal(database, member, params.bankAccountId, input.statementDate),
  ),
  defineRoute(endpoints.listReconciliations, ({ database }, { params, input }) =>
    listReconciliations(database, params, input),
  ),
  defineRoute(endpoints.createReconciliation, ({ database }, { member, params, input }) =>
    createReconciliation(database, member, params.bankAccountId, input),
  ),
  defineRoute(endpoints.getReconciliation, ({ database }, { member, params }) =>
    getReconciliation(database, member.communityId, params.reconciliationId),
  ),
  defineRoute(endpoints.updateReconciliation, ({ database }, { member, params, input }) =>
    updateReconciliation(database, member, params.reconciliationId, input),
  ),
  defineRoute(endpoints.undoReconciliation, ({ database }, { member, params }) =>
    undoReconciliation(database, member, params.reconciliationId),
  ),
  defineRoute(endpoints.downloadReconciliationAttachment, async (context, { member, params }) => {
    const { id } = await getReconciliationSummary(
      context.database,
      member.communityId,
      params.reconciliationId,
    );
    return openAttachment(context, { column: 'reconciliationId', id }, params.attachmentId);
  }),
];
