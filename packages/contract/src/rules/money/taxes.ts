import { sumCents } from '../amounts';
import type { TaxClass } from './accounting';
import { BASIS_POINTS_PER_WHOLE } from './billing';

// The federal rules behind the year-end worksheet: Form 1120-H and Form 1099-NEC.

export const FORM_1120H = {
  minExemptIncomeBasisPoints: 6000,
  minPropertySpendingBasisPoints: 9000,
  specificDeductionCents: 10_000,
  taxRateBasisPoints: 3000,
};

/** The threshold rose in `raisedYear`. In later years it follows inflation, so `raisedCents` is provisional. */
const FORM_1099_THRESHOLD = { earlierCents: 60_000, raisedCents: 200_000, raisedYear: 2026 };

export interface TaxTest {
  partCents: number;
  totalCents: number;
  /** Rounded down, so that a test that is missed never shows its required percentage. Null without a total. */
  basisPoints: number | null;
  isMet: boolean;
}

export interface TaxWorksheet {
  /** Exempt function income, as a part of gross income. */
  incomeTest: TaxTest;
  /** Spending on the association's property, as a part of all spending. */
  spendingTest: TaxTest;
  otherIncomeCents: number;
  connectedExpenseCents: number;
  taxableIncomeCents: number;
  taxCents: number;
}

function runTaxTest(partCents: number, totalCents: number, minBasisPoints: number): TaxTest {
  const basisPoints = totalCents > 0 ? Math.floor((partCents * BASIS_POINTS_PER_WHOLE) / totalCents) : null;
  return { partCents, totalCents, basisPoints, isMet: basisPoints === null || basisPoints >= minBasisPoints };
}

export function sumTaxClass(
  categories: { taxClass: TaxClass; amountCents: number }[],
  taxClass: TaxClass,
): number {
  return sumCents(categories.map((category) => (category.taxClass === taxClass ? category.amountCents : 0)));
}

/** `categories` has the year's totals of both funds. A transfer between funds is in no category. */
export function getTaxWorksheet(categories: { taxClass: TaxClass; amountCents: number }[]): TaxWorksheet {
  const exemptIncomeCents = sumTaxClass(categories, 'exempt_income');
  const otherIncomeCents = sumTaxClass(categories, 'taxable_income');
  const propertyExpenseCents = sumTaxClass(categories, 'property_expense');
  const connectedExpenseCents = sumTaxClass(categories, 'connected_expense');
  const expenseCents =
    propertyExpenseCents + connectedExpenseCents + sumTaxClass(categories, 'other_expense');
  const taxableIncomeCents = Math.max(
    otherIncomeCents - connectedExpenseCents - FORM_1120H.specificDeductionCents,
    0,
  );
  return {
    incomeTest: runTaxTest(
      exemptIncomeCents,
      exemptIncomeCents + otherIncomeCents,
      FORM_1120H.minExemptIncomeBasisPoints,
    ),
    spendingTest: runTaxTest(propertyExpenseCents, expenseCents, FORM_1120H.minPropertySpendingBasisPoints),
    otherIncomeCents,
    connectedExpenseCents,
    taxableIncomeCents,
    taxCents: Math.round((taxableIncomeCents * FORM_1120H.taxRateBasisPoints) / BASIS_POINTS_PER_WHOLE),
  };
}

/** A vendor who was paid at least `thresholdCents` for services in `calendarYear` gets a 1099-NEC. */
export function get1099Threshold(calendarYear: number): { thresholdCents: number; isProvisional: boolean } {
  const { earlierCents, raisedCents, raisedYear } = FORM_1099_THRESHOLD;
  return {
    thresholdCents: calendarYear < raisedYear ? earlierCents : raisedCents,
    isProvisional: calendarYear > raisedYear,
  };
}

/** Also the name of the report's file, without the extension. */
export function getYearEndTitle(fiscalYear: number): string {
  return `${fiscalYear} year-end report`;
}
