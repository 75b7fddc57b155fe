import {
  getFirstOpenMonth,
  getMonthRange,
  hasMonthEnded,
  type CalendarDate,
  type ClosingStep,
  type DateRange,
  type OpenMonth,
  type ReconciliationStatus,
} from '@hoa/contract';
import { addPreviewHash } from '../../../previews';
import { listBankAccountKeys } from '../bank-accounts';
import type { ReportScope } from '../financial-reports';
import { selectUnreviewedTransactions } from '../processor-transactions';
import { listReconciliationStatuses } from '../reconciliations';
import { getMonthFigures } from '../treasurer-reports';

function getStep(
  { reconciledThrough, importedThrough, unmatchedCount }: ReconciliationStatus,
  range: DateRange,
): ClosingStep['step'] {
  if (reconciledThrough !== null && reconciledThrough >= range.endDate) {
    return 'done';
  }
  if (importedThrough === null || importedThrough < range.startDate) {
    return 'import';
  }
  return unmatchedCount > 0 ? 'review' : 'reconcile';
}

export async function getOpenMonth(scope: ReportScope, today: CalendarDate): Promise<OpenMonth> {
  const { database, communityId } = scope;
  const month = getFirstOpenMonth(scope);
  const range = getMonthRange(month);
  const bankAccounts = await listBankAccountKeys(database, communityId);
  const statuses = await listReconciliationStatuses(database, communityId);
  const { processorReviewCount } = await selectUnreviewedTransactions(database, communityId)
    .select(({ fn }) => fn.countAll<number>().as('processorReviewCount'))
    .where('occurredOn', '<=', range.endDate)
    .executeTakeFirstOrThrow();
  const steps = bankAccounts.flatMap((bankAccount) =>
    statuses
      .filter(({ bankAccountId }) => bankAccountId === bankAccount.id && bankAccount.closedOn === null)
      .map((status) => ({ ...bankAccount, ...status, step: getStep(status, range) })),
  );
  return {
    ...addPreviewHash({ month, figures: await getMonthFigures(scope, range) }),
    hasEnded: hasMonthEnded(month, today),
    steps,
    processorReviewCount,
  };
}
