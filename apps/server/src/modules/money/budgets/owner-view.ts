import {
  buildHttpRequest,
  canViewBoardRecords,
  canViewOwnerRecords,
  endpoints,
  getBudgetTitle,
  getPeriodDuesCents,
  type DuesBreakdown,
  type OwnerBudgets,
} from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { ForbiddenError, NotFoundError } from '../../../errors';
import type { FileResponse } from '../../../http/file-transfer';
import { getCommunity } from '../../people/communities';
import { getDuesChangeRecord } from '../dues';
import { createReportPdf, readSnapshot, type ReportScope } from '../financial-reports';
import { findAccountingPeriod } from '../journal';
import { getBudget } from './detail';
import { buildBudgetBlocks, listSpendingParts } from './plan-documents';
import { isAdopted, listBudgets, selectDuesUnits, type AdoptedBudget } from './queries';
import { compareWithActuals } from './report';

async function getClosedSpending(
  scope: ReportScope,
  budget: AdoptedBudget,
): Promise<DuesBreakdown['spending']> {
  const { closedThrough } = scope;
  if (closedThrough === null || closedThrough < budget.startDate) {
    return null;
  }
  const endDate = closedThrough < budget.endDate ? closedThrough : budget.endDate;
  const { expenses, hasMissingMonths } = await compareWithActuals(scope, budget, endDate);
  return hasMissingMonths ? null : { endDate, ...expenses };
}

/** Returns the dues of the units that `member` owns, as they are once the budget's own change has started. */
async function getOwnDues(
  scope: ReportScope,
  member: Member,
  { adoption: { duesChangeId } }: AdoptedBudget,
): Promise<Pick<DuesBreakdown, 'duesCents' | 'unitCount' | 'billingPeriodMonths' | 'effectiveDate'>> {
  const community = await getCommunity(scope.database, scope.communityId);
  const units = await selectDuesUnits(scope).where(isAnyOf('ownerships.id', member.ownershipIds)).execute();
  const change =
    duesChangeId === null ? null : await getDuesChangeRecord(scope.database, community, duesChangeId);
  const date = change?.status === 'scheduled' ? change.effectiveDate : member.today;
  const duesCents = sumBy(units, (unit) => getPeriodDuesCents(unit, date));
  const isUpcoming = date > member.today && duesCents !== sumBy(units, (unit) => unit.duesCents);
  return {
    duesCents,
    unitCount: units.length,
    billingPeriodMonths: community.billingPeriodMonths,
    effectiveDate: isUpcoming ? date : null,
  };
}

async function getDuesBreakdown(
  scope: ReportScope,
  member: Member,
  budget: AdoptedBudget,
): Promise<DuesBreakdown> {
  return {
    fiscalYear: budget.fiscalYear,
    parts: listSpendingParts(budget),
    ...(await getOwnDues(scope, member, budget)),
    spending: await getClosedSpending(scope, budget),
  };
}

function assertOwnerAccess(member: Member): void {
  if (!canViewOwnerRecords(member)) {
    throw new ForbiddenError();
  }
}

export async function getOwnerBudgets(database: Database, member: Member): Promise<OwnerBudgets> {
  const { communityId, today } = member;
  assertOwnerAccess(member);
  if ((await findAccountingPeriod(database, communityId)) === undefined) {
    return { breakdown: null, adoptedBudgets: [] };
  }
  return readSnapshot(database, member, async (scope) => {
    const budgets = (await listBudgets(scope)).filter(isAdopted);
    const currentBudget = budgets.find(({ startDate }) => startDate <= today) ?? budgets.at(-1);
    return {
      breakdown: currentBudget === undefined ? null : await getDuesBreakdown(scope, member, currentBudget),
      adoptedBudgets: budgets.map(({ fiscalYear, adoption }) => ({
        fiscalYear,
        adoptedOn: adoption.adoptedOn,
        pdfUrl: buildHttpRequest(endpoints.downloadBudget, { communityId, fiscalYear }).path,
      })),
    };
  });
}

export async function createBudgetFile(
  context: Context,
  member: Member,
  fiscalYear: number,
): Promise<FileResponse> {
  assertOwnerAccess(member);
  const budget = await readSnapshot(context.database, member, (scope) =>
    getBudget(scope, fiscalYear, member.today),
  );
  if (budget.status === 'new' || (budget.status === 'draft' && !canViewBoardRecords(member))) {
    throw new NotFoundError();
  }
  return createReportPdf(context, member, getBudgetTitle(fiscalYear), buildBudgetBlocks(budget));
}
