import {
  getCalendarDate,
  getFirstOpenMonth,
  getMonthRange,
  hasMonthEnded,
  type ClosingStep,
  type DateRange,
  type OpenMonth,
} from '@hoa/contract';
import type { Member } from '../../../context';
import { addPreviewHash } from '../../../previews';
import { listBankAccountKeys } from '../bank-accounts';
import type { ReportScope } from '../financial-reports';
import { selectUnreviewedTransactions } from '../processor-transactions';
import { listReconciliationStatuses, type ImportStatus } from '../reconciliations';
import { getMonthFigures } from '../treasurer-reports';

/** A file that was imported before the month ended, as when the previous one was closed, lacks its last days. */
function getStep(
  { reconciledThrough, importedThrough, importedAt, unmatchedCount }: ImportStatus,
  range: DateRange,
  timeZone: string,
): ClosingStep['step'] {
  if (reconciledThrough !== null && reconciledThrough >= range.endDate) {
    return 'done';
  }
  const hasLines = importedThrough !== null && importedThrough >= range.startDate;
  const isImportedAfterEnd = importedAt !== null && getCalendarDate(importedAt, timeZone) > range.endDate;
  if (!hasLines || !isImportedAfterEnd) {
    return 'import';
  }
  return unmatchedCount > 0 ? 'review' : 'reconcile';
}

export async function getOpenMonth(scope: ReportScope, { today, timeZone }: Member): Promise<OpenMonth> {
  const { database, communityId } = scope;
  const month = getFirstOpenMonth(scope);
  const range = getMonthRange(month);
  const bankAccounts = await listBankAccountKeys(database, communityId);
  const statuses = await listReconciliationStatuses(database, communityId, range.endDate);
  const { processorReviewCount } = await selectUnreviewedTransactions(database, communityId)
    .select(({ fn }) => fn.countAll<number>().as('processorReviewCount'))
    .where('occurredOn', '<=', range.endDate)
    .executeTakeFirstOrThrow();
  const steps = bankAccounts.flatMap((bankAccount) =>
    statuses
      .filter(({ bankAccountId }) => bankAccountId === bankAccount.id && bankAccount.closedOn === null)
      .map((status) => ({ ...bankAccount, ...status, step: getStep(status, range, timeZone) })),
  );
  return {
    ...addPreviewHash({ month, figures: await getMonthFigures(scope, range) }),
    hasEnded: hasMonthEnded(month, today),
    steps,
    processorReviewCount,
  };
}
