import {
  get1099Threshold,
  getFiscalYear,
  getFiscalYearRange,
  getOpeningDate,
  getTaxWorksheet,
  getYearStart,
  JANUARY,
  type CalendarDate,
  type DateRange,
  type Form1099Summary,
  type TaxCategory,
  type YearEndReport,
} from '@hoa/contract';
import { orderBy, rangeRight } from 'es-toolkit';
import { sql } from 'kysely';
import { ValidationError } from '../../../errors';
import { getFigureSign, getFirstCoveredDate, sumByFund, type ReportScope } from '../financial-reports';
import { listCategories } from '../gl-accounts';
import { listAccountTotals } from '../journal';
import { priorVendorCents } from '../vendors';

async function listTaxCategories(
  { database, communityId }: ReportScope,
  range: DateRange,
): Promise<TaxCategory[]> {
  const totals = await listAccountTotals(database, communityId, range);
  const categories = (await listCategories(database, communityId)).map((category) => {
    const categoryTotals = totals.filter(({ glAccountId }) => glAccountId === category.id);
    return { ...category, amountCents: sumByFund(categoryTotals, getFigureSign([category.type])).totalCents };
  });
  return orderBy(
    categories.filter(({ amountCents }) => amountCents !== 0),
    ['amountCents'],
    ['desc'],
  );
}

/** It goes by the day of payment, even when a closed month moved the expense to a later day in the journal. */
async function getForm1099Summary(scope: ReportScope, calendarYear: number): Promise<Form1099Summary> {
  const { startDate, endDate } = getFiscalYearRange(calendarYear, JANUARY);
  const hasPriorTotals = getYearStart(getOpeningDate(scope.startDate)) === startDate;
  const paidCents = sql<number>`((
    select coalesce(sum(amount_cents), 0) from expenses
    where vendor_id = vendors.id and paid_on between ${startDate} and ${endDate}
      and purpose = 'services' and payment_method <> 'card' and voided_at is null and not is_outstanding_check
  ) + ${hasPriorTotals ? priorVendorCents : sql`0`})::bigint`;
  const rows = await scope.database
    .selectFrom('vendors')
    .select(['id', 'name', 'mailingAddress', 'businessType', 'hasW9', paidCents.as('paidCents')])
    .where('communityId', '=', scope.communityId)
    .where('businessType', '!=', 'corporation')
    .orderBy('paidCents', 'desc')
    .orderBy('name')
    .execute();
  const threshold = get1099Threshold(calendarYear);
  const vendors = rows
    .map((row) => ({ ...row, needs1099: row.paidCents >= threshold.thresholdCents }))
    .filter((vendor) => vendor.needs1099 || (vendor.paidCents > 0 && !vendor.hasW9));
  return { calendarYear, ...threshold, vendors };
}

function getYearStatus(
  { closedThrough }: ReportScope,
  yearEnd: CalendarDate,
  today: CalendarDate,
): YearEndReport['status'] {
  if (yearEnd >= today) {
    return 'in_progress';
  }
  return closedThrough !== null && closedThrough >= yearEnd ? 'closed' : 'open';
}

export async function getYearEndReport(
  scope: ReportScope,
  requestedYear: number | undefined,
  today: CalendarDate,
): Promise<YearEndReport> {
  const firstCoveredDate = await getFirstCoveredDate(scope);
  const firstYear = getFiscalYear(firstCoveredDate, scope.fiscalYearStartMonth);
  const currentYear = getFiscalYear(today, scope.fiscalYearStartMonth);
  const fiscalYear = requestedYear ?? Math.max(currentYear - 1, firstYear);
  if (fiscalYear > currentYear) {
    throw new ValidationError({ fiscalYear: "That year hasn't started yet." });
  }
  const year = getFiscalYearRange(fiscalYear, scope.fiscalYearStartMonth);
  const status = getYearStatus(scope, year.endDate, today);
  const dates = status === 'in_progress' ? { ...year, endDate: today } : year;
  const categories = await listTaxCategories(scope, dates);
  return {
    fiscalYear,
    ...dates,
    status,
    hasMissingMonths: year.startDate < firstCoveredDate,
    categories,
    form1120H: getTaxWorksheet(categories),
    // Every fiscal year contains December 31 of the year that it is named for.
    form1099: await getForm1099Summary(scope, fiscalYear),
    fiscalYears: rangeRight(firstYear, currentYear + 1),
  };
}
