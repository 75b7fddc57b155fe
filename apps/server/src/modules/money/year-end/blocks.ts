import {
  FORM_1120H,
  formatCents,
  formatCentsCompact,
  formatDateRange,
  formatNumber,
  formatPercentage,
  getYearEndTitle,
  sumTaxClass,
  TAX_CLASSES,
  type BusinessType,
  type Form1099Summary,
  type Form1099Vendor,
  type TaxClass,
  type TaxTest,
  type TaxWorksheet,
  type YearEndReport,
} from '@hoa/contract';
import { compact, partition } from 'es-toolkit';
import type { Block, TableColumn, TableRow } from '../../../pdf';
import { buildBudgetReportBlocks, findAdoptedBudgetReport } from '../budgets';
import {
  buildBalanceSheetBlocks,
  buildIncomeStatementBlocks,
  getBalanceSheet,
  getIncomeStatement,
  type ReportScope,
} from '../financial-reports';

const AMOUNT_COLUMN: TableColumn = { label: 'Amount', width: 110, align: 'right' };

/** The preparer's terms. Screens have plainer ones. */
const TAX_CLASS_TITLES: Record<TaxClass, string> = {
  exempt_income: 'Exempt function income',
  taxable_income: 'Other income',
  property_expense: "Spending on the association's property",
  connected_expense: 'Expenses connected with other income',
  other_expense: 'Other spending',
};

const STATUS_NOTES: Record<YearEndReport['status'], string | null> = {
  in_progress: 'The year has not ended, so these figures are not final.',
  open: 'Not every month of this year is closed, so these figures can still change.',
  closed: null,
};

const BUSINESS_TYPE_LABELS: Record<BusinessType, string> = {
  unknown: 'Not known',
  unincorporated: 'Unincorporated',
  corporation: 'Corporation',
  law_firm: 'Law firm',
};

const VENDOR_COLUMNS: TableColumn[] = [
  { label: 'Vendor' },
  { label: 'Address' },
  { label: 'Business', width: 84 },
  { label: 'W-9', width: 50 },
  { ...AMOUNT_COLUMN, label: 'Paid', width: 86 },
];

function describeTest({ basisPoints, isMet }: TaxTest): string {
  return basisPoints === null
    ? 'Nothing to test'
    : `${isMet ? 'Met' : 'Not met'}, ${formatPercentage(basisPoints)}`;
}

function listWorksheetRows({ incomeTest, spendingTest, ...tax }: TaxWorksheet): TableRow[] {
  const { minExemptIncomeBasisPoints, minPropertySpendingBasisPoints } = FORM_1120H;
  return [
    { style: 'heading', cells: ['Income test'] },
    [TAX_CLASS_TITLES.exempt_income, formatCents(incomeTest.partCents)],
    ['Gross income', formatCents(incomeTest.totalCents)],
    {
      style: 'total',
      cells: [`At least ${formatPercentage(minExemptIncomeBasisPoints)} is exempt`, describeTest(incomeTest)],
    },
    { style: 'heading', cells: ['Spending test'] },
    [TAX_CLASS_TITLES.property_expense, formatCents(spendingTest.partCents)],
    ['All spending, without transfers to reserves', formatCents(spendingTest.totalCents)],
    {
      style: 'total',
      cells: [
        `At least ${formatPercentage(minPropertySpendingBasisPoints)} is on the property`,
        describeTest(spendingTest),
      ],
    },
    { style: 'heading', cells: ['Tax'] },
    ['Other income, such as interest', formatCents(tax.otherIncomeCents)],
    ['Less the expenses connected with it', formatCents(-tax.connectedExpenseCents)],
    ['Less the specific deduction', formatCents(-FORM_1120H.specificDeductionCents)],
    ['Taxable income, not below zero', formatCents(tax.taxableIncomeCents)],
    {
      style: 'total',
      cells: [`Tax at ${formatPercentage(FORM_1120H.taxRateBasisPoints)}`, formatCents(tax.taxCents)],
    },
  ];
}

function buildWorksheetBlocks(report: YearEndReport): Block[] {
  const { form1120H, form1099 } = report;
  const areTestsMet = form1120H.incomeTest.isMet && form1120H.spendingTest.isMet;
  const warnings = compact([
    !areTestsMet && 'A test is not met, so Form 1120-H may not apply. Ask your preparer about Form 1120.',
    STATUS_NOTES[report.status],
    report.hasMissingMonths && 'The books do not cover the whole year.',
  ]);
  return [
    { type: 'title', text: getYearEndTitle(report.fiscalYear), subtitle: formatDateRange(report) },
    {
      type: 'highlight',
      details: [
        { label: 'Form 1120-H tests', value: areTestsMet ? 'Both met' : 'Not met' },
        { label: 'Estimated tax', value: formatCents(form1120H.taxCents) },
        {
          label: '1099s to send',
          value: formatNumber(form1099.vendors.filter((vendor) => vendor.needs1099).length),
        },
        {
          label: 'W-9s missing',
          value: formatNumber(form1099.vendors.filter((vendor) => !vendor.hasW9).length),
        },
      ],
    },
    ...warnings.map((text): Block => ({ type: 'paragraph', style: 'strong', text })),
    {
      type: 'table',
      columns: [{ label: 'Form 1120-H worksheet' }, AMOUNT_COLUMN],
      rows: listWorksheetRows(form1120H),
    },
    {
      type: 'paragraph',
      style: 'caption',
      text: "A worksheet for your tax preparer, not a return. It covers both funds, and counts owners' charges when they were due. Your state may ask for a return too.",
    },
  ];
}

function buildCategoryBlocks(report: YearEndReport): Block[] {
  const rows = TAX_CLASSES.flatMap((taxClass): TableRow[] => [
    { style: 'heading', cells: [TAX_CLASS_TITLES[taxClass]] },
    ...report.categories
      .filter((category) => category.taxClass === taxClass)
      .map(({ name, amountCents }) => [name, formatCents(amountCents)]),
    { style: 'total', cells: ['Total', formatCents(sumTaxClass(report.categories, taxClass))] },
  ]);
  return [
    { type: 'title', text: 'Categories by tax class', subtitle: formatDateRange(report) },
    { type: 'table', columns: [{ label: '' }, AMOUNT_COLUMN], rows, isCompact: true },
    {
      type: 'paragraph',
      style: 'caption',
      text: "The board chooses each category's class. The spending test leaves connected expenses out of the spending on property.",
    },
  ];
}

function buildVendorList(title: string, vendors: Form1099Vendor[]): Block[] {
  const rows = vendors.map(({ name, mailingAddress, businessType, hasW9, paidCents }) => [
    name,
    mailingAddress ?? 'Missing',
    BUSINESS_TYPE_LABELS[businessType],
    hasW9 ? 'On file' : 'Missing',
    formatCents(paidCents),
  ]);
  return [
    { type: 'heading', text: title },
    rows.length === 0
      ? { type: 'paragraph', text: 'None.' }
      : { type: 'table', columns: VENDOR_COLUMNS, rows, isCompact: true },
  ];
}

function buildVendorBlocks({
  calendarYear,
  thresholdCents,
  isProvisional,
  vendors,
}: Form1099Summary): Block[] {
  const [reportedVendors, otherVendors] = partition(vendors, (vendor) => vendor.needs1099);
  const threshold = formatCentsCompact(thresholdCents);
  const notes = compact([
    isProvisional &&
      `The ${threshold} threshold is provisional: it follows inflation, so confirm the figure for ${calendarYear}.`,
    'Amounts are payments for services. Goods, reimbursements and payments by card are left out, and so are corporations other than law firms.',
    "Each taxpayer number is on the vendor's W-9.",
  ]);
  return [
    { type: 'title', text: 'Form 1099-NEC', subtitle: `Calendar year ${calendarYear}` },
    ...buildVendorList(`Need a 1099: paid ${threshold} or more`, reportedVendors),
    ...buildVendorList('Paid less, and have no W-9', otherVendors),
    { type: 'paragraph', style: 'caption', text: notes.join(' ') },
  ];
}

export async function buildYearEndBlocks(scope: ReportScope, report: YearEndReport): Promise<Block[]> {
  const { startDate, endDate } = report;
  const budgetReport =
    report.status === 'in_progress' ? undefined : await findAdoptedBudgetReport(scope, endDate);
  const laterParts = compact([
    buildCategoryBlocks(report),
    buildVendorBlocks(report.form1099),
    buildBalanceSheetBlocks(await getBalanceSheet(scope, endDate)),
    buildIncomeStatementBlocks(await getIncomeStatement(scope, { startDate, endDate })),
    budgetReport && buildBudgetReportBlocks(budgetReport),
  ]);
  return [
    ...buildWorksheetBlocks(report),
    ...laterParts.flatMap((part): Block[] => [{ type: 'pageBreak' }, ...part]),
  ];
}
