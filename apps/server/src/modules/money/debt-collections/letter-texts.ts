// The wording of the past-due letter, the final notice and the agreement.

import {
  addCalendarDays,
  DAYS_TO_PAY,
  formatCents,
  formatCheckInstructions,
  formatDate,
  formatPlanPaymentTitle,
  formatUnitName,
  getCheckInstructions,
  LETTER_POLICIES,
  listPlanInstallments,
  PLAN_DELINQUENCY_DAYS,
  PLAN_LIMITS,
  sumOutstandingCents,
  type CollectionLetterKind,
  type Community,
  type DebtCollection,
  type LetterSection,
  type LetterTable,
  type OpenCharge,
  type PlanSchedule,
} from '@hoa/contract';
import { compact, lowerFirst } from 'es-toolkit';
import type { LetterDraft } from '../../platform/letters';

interface DebtFacts {
  community: Community;
  collection: DebtCollection;
  /** The overdue charges. */
  charges: OpenCharge[];
}

/** The memo of an automatic fee is "For March dues". */
function describeCharge({ title, type, memo, amountCents, outstandingCents }: OpenCharge): string {
  const name = type === 'late_fee' && memo.startsWith('For ') ? `${title} ${lowerFirst(memo)}` : title;
  return outstandingCents < amountCents ? `${name} (left of ${formatCents(amountCents)})` : name;
}

function buildTable(firstLabel: string, rows: string[][], totalCents: number): LetterTable {
  return {
    columns: [
      { label: firstLabel },
      { label: 'Due', width: 110 },
      { label: 'Amount', width: 100, align: 'right' },
    ],
    rows,
    totalRow: ['Total', '', formatCents(totalCents)],
  };
}

export function buildChargeTable(charges: OpenCharge[]): LetterTable {
  const rows = charges.map((charge) => [
    describeCharge(charge),
    formatDate(charge.dueDate, 'medium'),
    formatCents(charge.outstandingCents),
  ]);
  return buildTable('Charge', rows, sumOutstandingCents(charges));
}

function buildPaymentSection({ community, collection }: DebtFacts): LetterSection {
  const lines = [
    formatCheckInstructions(getCheckInstructions(community, collection.unitLabel)),
    !collection.isFormerOwner && 'The app, and the link or QR code on any bill, show the other ways to pay.',
  ];
  return { heading: 'How to pay', text: compact(lines).join('\n') };
}

function formatOneLine(address: string): string {
  return address.replace(/\s*\n\s*/g, ', ');
}

function describeBoardContact({ community }: DebtFacts): string {
  const addresses = compact([community.contactEmail, formatOneLine(community.mailingAddress)]);
  return addresses.length > 0
    ? `write to the board at ${addresses.join(' or ')}`
    : 'speak to any board member';
}

function buildPlanOffer(facts: DebtFacts): LetterSection {
  return {
    heading: "If you can't pay it all at once",
    text:
      `You can ask for a payment plan of up to ${PLAN_LIMITS.maxInstallmentCount} monthly payments, ` +
      `with no late fees while it lasts. To ask, respond to this letter or ${describeBoardContact(facts)}.`,
  };
}

function describeConsequences(kind: CollectionLetterKind, { isFormerOwner }: DebtCollection): string {
  const condition = 'If you have neither paid nor agreed on a plan by that date,';
  if (kind === 'past_due_letter') {
    return `${condition} the board may send a final notice. Nothing goes to an attorney before that.`;
  }
  const remedy = isFormerOwner ? 'a lawsuit' : 'a lien on your home';
  return (
    `${condition} the board may vote to refer your account to an attorney. ` +
    `That can lead to ${remedy}, and you may have to pay the legal costs too.`
  );
}

export function buildCollectionLetter(kind: CollectionLetterKind, facts: DebtFacts): LetterDraft {
  const { collection, community, charges } = facts;
  const { ownershipId, today } = collection;
  const unitName = formatUnitName(collection.unitLabel);
  const amount = formatCents(sumOutstandingCents(charges));
  const deadline = { label: 'Pay by', date: addCalendarDays(today, DAYS_TO_PAY[kind]) };
  const payByDate = formatDate(deadline.date, 'long');
  const isFinal = kind === 'final_notice';
  const subject = isFinal ? 'Your account is still past due' : 'Your account is past due';
  const opening = isFinal
    ? `The board wrote to you before, and these charges for ${unitName} are still unpaid.`
    : `Our records show that these charges for ${unitName} have not been paid.`;
  return {
    kind,
    ownershipId,
    matterId: ownershipId,
    title: LETTER_POLICIES[kind].label,
    subject,
    details: [{ label: 'Past due', value: amount }],
    deadline,
    sections: [
      {
        heading: 'What you owe',
        text: `${opening} Please pay ${amount} within ${DAYS_TO_PAY[kind]} days, by ${payByDate}.`,
        table: buildChargeTable(charges),
      },
      { heading: 'What may follow', text: describeConsequences(kind, collection) },
      buildPaymentSection(facts),
      buildPlanOffer(facts),
      {
        heading: 'If this looks wrong',
        text: "If you've already paid or you disagree with a charge, tell the board, and it will check its records.",
      },
    ],
    email: {
      subject: `${isFinal ? 'A final notice' : 'A past-due letter'} from ${community.name}`,
      heading: subject,
      highlight: amount,
      highlightTone: 'warning',
      paragraphs: [
        'The attached letter lists each unpaid charge, and says how to pay and what may follow. A copy comes by mail.',
        "If you can't pay it all at once, you can ask for a payment plan.",
      ],
      details: [
        { label: 'Home', value: unitName },
        { label: deadline.label, value: payByDate },
      ],
    },
  };
}

function describePlanTerms({ isFormerOwner }: DebtCollection): string {
  const lines = [
    !isFormerOwner &&
      'Keep paying your regular dues too. An automatic payment covers only dues, so make each plan payment yourself.',
    'No late fee is added while the plan lasts, and it costs nothing. You can pay it off early.',
    `If you fall ${PLAN_DELINQUENCY_DAYS} days behind, the board may end the plan, and all that is left is then due.`,
    "If you can't make a payment, please tell the board before it is due.",
  ];
  return compact(lines).join('\n');
}

export function buildAgreement(schedule: PlanSchedule, facts: DebtFacts): LetterDraft {
  const { collection, community, charges } = facts;
  const { totalCents, installmentCount, firstDueDate } = schedule;
  const unitName = formatUnitName(collection.unitLabel);
  const summary = `The board has agreed to spread the ${formatCents(totalCents)} that is past due for ${unitName} over ${installmentCount} monthly payments.`;
  const details = [
    { label: 'Total', value: formatCents(totalCents) },
    { label: 'Monthly payments', value: String(installmentCount) },
    { label: 'First payment', value: formatDate(firstDueDate, 'long') },
  ];
  const rows = listPlanInstallments(schedule).map(({ number, dueDate, amountCents }) => [
    formatPlanPaymentTitle(number),
    formatDate(dueDate, 'medium'),
    formatCents(amountCents),
  ]);
  return {
    kind: 'payment_plan',
    ownershipId: collection.ownershipId,
    matterId: collection.ownershipId,
    title: LETTER_POLICIES.payment_plan.label,
    subject: 'Your payment plan',
    details,
    sections: [
      { heading: 'Your payments', text: summary, table: buildTable('Payment', rows, totalCents) },
      { heading: 'How the plan works', text: describePlanTerms(collection) },
      buildPaymentSection(facts),
      { heading: 'What the plan covers', text: '', table: buildChargeTable(charges) },
    ],
    email: {
      subject: `Your payment plan with ${community.name}`,
      heading: 'Your payment plan',
      paragraphs: [
        summary,
        'The attached agreement has every date and amount. No late fee is added while the plan lasts.',
      ],
      details: [{ label: 'Home', value: unitName }, ...details],
    },
  };
}
