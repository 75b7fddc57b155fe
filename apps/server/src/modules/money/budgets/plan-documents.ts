import {
  applyCategorySign,
  formatCents,
  formatDate,
  formatDateRange,
  getBudgetTitle,
  getBudgetTotals,
  joinDetails,
  MONTHS_PER_YEAR,
  type Budget,
  type CategoryType,
  type DuesBreakdown,
  type LetterSection,
} from '@hoa/contract';
import { compact, orderBy, sumBy } from 'es-toolkit';
import type { Block, TableRow } from '../../../pdf';
import { formatTableAmount } from '../financial-reports';
import type { BudgetPlan } from './queries';

// The budget itself, without actual figures: in the owners' letter, and as a PDF.

export const RESERVE_TRANSFER_LABEL = 'Transfer to reserves';

const AMOUNT_COLUMN = { width: 100, align: 'right' } as const;

type BudgetPart = DuesBreakdown['parts'][number];

function sortParts(parts: BudgetPart[]): BudgetPart[] {
  return orderBy(
    parts.filter((part) => part.annualCents !== 0),
    ['annualCents'],
    ['desc'],
  );
}

/** Leaves out dues. */
function listCategoryParts({ lines }: BudgetPlan, type: CategoryType): BudgetPart[] {
  const typeLines = lines.filter((line) => line.type === type && line.role !== 'dues');
  return sortParts(typeLines.map((line) => ({ label: line.name, annualCents: applyCategorySign(line) })));
}

function listIncomeParts(plan: BudgetPlan): BudgetPart[] {
  return [
    { label: 'Dues', annualCents: getBudgetTotals(plan).duesCents },
    ...listCategoryParts(plan, 'income'),
  ];
}

/** Returns what the budget pays for: reserves, and then the largest expense first. */
export function listSpendingParts(plan: BudgetPlan): BudgetPart[] {
  const reserves = { label: 'Reserves', annualCents: plan.reserveContributionCents };
  return [reserves, ...listCategoryParts(plan, 'expense')].filter((part) => part.annualCents > 0);
}

function sumParts(label: string, parts: BudgetPart[]): BudgetPart {
  return { label, annualCents: sumBy(parts, (part) => part.annualCents) };
}

function describeIncome(plan: BudgetPlan): string {
  const { duesCents, otherIncomeCents, leftOverCents } = getBudgetTotals(plan);
  return compact([
    `The budget is for ${formatDateRange(plan)}. It counts on ${formatCents(duesCents)} of dues from all homes together.`,
    otherIncomeCents > 0 && `Other income adds ${formatCents(otherIncomeCents)}.`,
    otherIncomeCents < 0 &&
      `Waivers and write-offs, less other income, take away ${formatCents(-otherIncomeCents)}.`,
    leftOverCents > 0 && `After the amounts below, ${formatCents(leftOverCents)} is left over.`,
    leftOverCents < 0 && `That is ${formatCents(-leftOverCents)} less than the amounts below.`,
  ]).join(' ');
}

export function buildBudgetLetterSections(plan: BudgetPlan): LetterSection[] {
  const parts = listSpendingParts(plan);
  const toCells = ({ label, annualCents }: BudgetPart): string[] => [label, formatCents(annualCents)];
  const table = {
    columns: [{ label: 'For' }, { label: 'A year', ...AMOUNT_COLUMN }],
    rows: parts.map(toCells),
    totalRow: toCells(sumParts('Total', parts)),
  };
  return [{ heading: 'Where dues go', text: describeIncome(plan), table }];
}

function listPlanRows(plan: BudgetPlan): TableRow[] {
  const toCells = ({ label, annualCents }: BudgetPart): string[] => [
    label,
    formatTableAmount(Math.round(annualCents / MONTHS_PER_YEAR)),
    formatTableAmount(annualCents),
  ];
  const listSectionRows = (title: string, parts: BudgetPart[], total: BudgetPart): TableRow[] => [
    { style: 'heading', cells: [title] },
    ...parts.map(toCells),
    { style: 'total', cells: toCells(total) },
  ];
  const incomeParts = listIncomeParts(plan);
  const expenseParts = listCategoryParts(plan, 'expense');
  return [
    ...listSectionRows('Income', incomeParts, sumParts('Total income', incomeParts)),
    ...listSectionRows(
      'Operating expenses',
      expenseParts,
      sumParts('Total operating expenses', expenseParts),
    ),
    ...listSectionRows(
      'Set aside',
      [{ label: RESERVE_TRANSFER_LABEL, annualCents: plan.reserveContributionCents }],
      {
        label: 'Left over',
        annualCents: getBudgetTotals(plan).leftOverCents,
      },
    ),
  ];
}

export function buildBudgetBlocks(budget: Budget): Block[] {
  const { duesCents, expenseCents, reserveContributionCents } = getBudgetTotals(budget);
  const status = budget.adoption
    ? `Adopted ${formatDate(budget.adoption.adoptedOn, 'long')}`
    : 'Draft, not adopted';
  return [
    {
      type: 'title',
      text: getBudgetTitle(budget.fiscalYear),
      subtitle: joinDetails([formatDateRange(budget), status]),
    },
    {
      type: 'highlight',
      details: [
        { label: 'Dues from all homes', value: formatCents(duesCents) },
        { label: 'Operating expenses', value: formatCents(expenseCents) },
        { label: RESERVE_TRANSFER_LABEL, value: formatCents(reserveContributionCents) },
      ],
    },
    {
      type: 'table',
      columns: [
        { label: '' },
        { label: 'Average month', ...AMOUNT_COLUMN },
        { label: 'Full year', ...AMOUNT_COLUMN },
      ],
      rows: listPlanRows(budget),
      isCompact: true,
    },
    {
      type: 'paragraph',
      style: 'caption',
      text: 'Reserves are savings for big repairs and replacements. What they earn and what they pay for is outside this budget.',
    },
  ];
}
