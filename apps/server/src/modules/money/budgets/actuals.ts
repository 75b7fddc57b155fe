import type { BudgetReport, BudgetRow, DateRange } from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import { getFigureSign, sumByFund, sumFilteredLines, sumGroup, type ReportScope } from '../financial-reports';
import { listCategories } from '../gl-accounts';
import { listAccountTotals, type AccountTotal } from '../journal';
import { listReserveAssessmentTotals } from '../special-assessments';

export type CategoryActual = Omit<BudgetRow, 'budgetCents' | 'annualBudgetCents'>;

interface BudgetActuals extends Pick<BudgetReport, 'reserveAssessments' | 'reserveWithdrawalCents'> {
  /** Every category, with its amount in the operating fund. */
  categories: CategoryActual[];
  reserveContributionCents: number;
  /** All accounts of both funds. */
  totals: AccountTotal[];
}

/** Returns what a budget for `range` is compared with, and the money of reserves that is kept apart from it. */
export async function getBudgetActuals(scope: ReportScope, range: DateRange): Promise<BudgetActuals> {
  const { database, communityId } = scope;
  const totals = await listAccountTotals(database, communityId, range);
  const reserveAssessments = await listReserveAssessmentTotals(database, communityId, range);
  const reserveWithdrawalCents = await sumFilteredLines(scope, {
    ...range,
    group: 'transfers',
    fund: 'reserve',
    isReserveWithdrawal: true,
  });

  const assessmentLines = reserveAssessments.flatMap((assessment) => assessment.incomeLines);
  const categories = (await listCategories(database, communityId)).map(
    ({ id: glAccountId, name, type, role }) => {
      const isInCategory = (line: { glAccountId: string }): boolean => line.glAccountId === glAccountId;
      const { operatingCents } = sumByFund(totals.filter(isInCategory), getFigureSign([type]));
      const reserveAssessmentCents = sumBy(assessmentLines.filter(isInCategory), (line) => line.amountCents);
      return {
        glAccountId,
        name,
        type,
        role,
        actualCents: operatingCents - reserveAssessmentCents,
        reserveAssessmentCents,
      };
    },
  );

  const movedToReservesCents = sumGroup(totals, 'transfers').reserveCents + reserveWithdrawalCents;
  const reserveContributionCents =
    movedToReservesCents - sumBy(reserveAssessments, ({ movedCents }) => movedCents);
  return { categories, reserveContributionCents, reserveAssessments, reserveWithdrawalCents, totals };
}
