import {
  addCalendarDays,
  describeCheckPayment,
  formatBillingPeriod,
  formatCents,
  formatDate,
  formatDuesTitle,
  formatNames,
  formatUnitName,
  isPlanInstallment,
  sumOutstandingCents,
  type AmountDue,
  type CalendarDate,
  type Community,
  type LetterSection,
  type LetterTable,
  type ScheduledDues,
} from '@hoa/contract';
import { compact, sumBy } from 'es-toolkit';
import type { Detail } from '../../../pdf';
import type { LetterDraft } from '../../platform/letters';
import { buildPayLink } from '../../platform/links';
import type { Debit } from '../autopay';

export interface Bill extends ScheduledDues {
  ownershipId: string;
  unitId: string;
  unitLabel: string;
  lateFeeDate: CalendarDate;
  /** A payment that the bank has not cleared yet. */
  processingCents: number;
}

interface BillFacts {
  bill: Bill;
  amountDue: AmountDue;
  community: Community;
  /** What autopay is going to take; empty without it. */
  debits: Debit[];
  isOnPlan: boolean;
}

function getTotalCents({ amountDue, bill }: BillFacts): number {
  return Math.max(0, amountDue.amountCents - bill.processingCents);
}

function getEarlierCents({ bill, amountDue }: BillFacts): number {
  const installmentCents = sumOutstandingCents(amountDue.items.filter(isPlanInstallment));
  return amountDue.amountCents - bill.amountCents - installmentCents;
}

function listLines(facts: BillFacts): Detail[] {
  const { bill, amountDue } = facts;
  const earlierCents = getEarlierCents(facts);
  const installmentLines = amountDue.items
    .filter(isPlanInstallment)
    .map(({ title, dueDate, outstandingCents }) => ({
      label: dueDate === bill.dueDate ? title : `${title}, due ${formatDate(dueDate, 'short')}`,
      value: formatCents(outstandingCents),
    }));
  return compact([
    { label: formatDuesTitle(bill), value: formatCents(bill.amountCents) },
    ...installmentLines,
    { label: earlierCents < 0 ? 'Your credit' : 'Earlier balance', value: formatCents(earlierCents) },
    bill.processingCents > 0 && { label: 'Payment on its way', value: formatCents(-bill.processingCents) },
  ]);
}

function listDates({ bill, community, isOnPlan }: BillFacts): Detail[] {
  const lastDateWithoutFee = formatDate(addCalendarDays(bill.lateFeeDate, -1), 'long');
  return compact([
    { label: 'Due', value: formatDate(bill.dueDate, 'long') },
    community.lateFeeCents > 0 && !isOnPlan && { label: 'No late fee through', value: lastDateWithoutFee },
  ]);
}

function listBilledDebits({ bill, debits }: BillFacts): Debit[] {
  return debits.filter((debit) => debit.dueDate <= bill.dueDate);
}

/** The part of the total that autopay leaves to the owner. */
function getRemainingCents(facts: BillFacts): number {
  return getTotalCents(facts) - sumBy(listBilledDebits(facts), (debit) => debit.amountCents);
}

function describeAutopay(facts: BillFacts): string | null {
  const debits = listBilledDebits(facts);
  if (debits.length === 0) {
    return null;
  }
  const schedule = debits.map(
    ({ amountCents, date }) => `${formatCents(amountCents)} on ${formatDate(date, 'long')}`,
  );
  const remainingCents = getRemainingCents(facts);
  const nextStep =
    remainingCents > 0
      ? `It won't take the other ${formatCents(remainingCents)}, so please pay that yourself.`
      : 'There is nothing for you to do.';
  return `Autopay will take ${formatNames(schedule)}. ${nextStep}`;
}

function listNotes(facts: BillFacts): string[] {
  const { bill, amountDue } = facts;
  const hasEarlierDebt = amountDue.dueDate < bill.dueDate && getEarlierCents(facts) > bill.processingCents;
  return compact([
    describeAutopay(facts),
    hasEarlierDebt && `The earlier balance keeps its own due date, ${formatDate(amountDue.dueDate, 'long')}.`,
  ]);
}

function buildEmail(facts: BillFacts): LetterDraft['email'] {
  const { bill, community } = facts;
  const payLink = buildPayLink(bill.ownershipId);
  const unitName = formatUnitName(bill.unitLabel);
  return {
    subject: `${formatDuesTitle(bill)} for ${unitName}, due ${formatDate(bill.dueDate, 'short')}`,
    heading: `Your ${formatBillingPeriod(bill)} bill`,
    highlight: formatCents(getTotalCents(facts)),
    paragraphs: listNotes(facts),
    details: [{ label: 'Home', value: unitName }, ...listLines(facts), ...listDates(facts)],
    link: getRemainingCents(facts) > 0 ? payLink : { ...payLink, label: 'View your bill' },
    closingParagraphs: [`To pay by check: ${describeCheckPayment(community, bill.unitLabel)}`],
  };
}

function listSections(facts: BillFacts): LetterSection[] {
  const table: LetterTable = {
    columns: [{ label: 'Description' }, { label: 'Amount', width: 100, align: 'right' }],
    rows: listLines(facts).map(({ label, value }) => [label, value]),
    totalRow: ['Amount due', formatCents(getTotalCents(facts))],
  };
  const checkText = describeCheckPayment(facts.community, facts.bill.unitLabel);
  return [
    { heading: '', text: '', table },
    ...listNotes(facts).map((text) => ({ heading: '', text })),
    { heading: 'To pay by check', text: checkText, isBesidePayLink: true },
  ];
}

/** Its matter is the ownership, so each bill replaces the one before, whose balance it includes. */
export function buildBillLetter(facts: BillFacts): LetterDraft {
  const { bill } = facts;
  const unitName = formatUnitName(bill.unitLabel);
  const [debit] = listBilledDebits(facts);
  const pushText = debit
    ? `autopay on ${formatDate(debit.date, 'short')}`
    : `due ${formatDate(bill.dueDate, 'short')}`;
  return {
    kind: 'bill',
    ownershipId: bill.ownershipId,
    matterId: bill.ownershipId,
    title: `${formatBillingPeriod(bill)} bill`,
    subject: `Dues for ${formatBillingPeriod(bill)}`,
    details: [{ label: 'Amount due', value: formatCents(getTotalCents(facts)) }, ...listDates(facts)],
    sections: listSections(facts),
    email: buildEmail(facts),
    notification: {
      refId: bill.unitId,
      push: { title: `Your ${formatBillingPeriod(bill)} bill is ready`, body: `${unitName}: ${pushText}.` },
    },
  };
}
