import {
  describeCheckPayment,
  formatBalance,
  formatCents,
  formatDate,
  formatDuesSchedule,
  formatNames,
  formatUnitName,
  joinDetails,
  RESALE_STATEMENT_TITLE,
  type Community,
  type ResaleCharge,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { Block, Detail, Letter, TableColumn, TableRow } from '../../../pdf';
import type { AttachedFile } from '../../platform/attachments';
import type { LetterDraft } from '../../platform/letters';
import type { ResaleFigures } from './figures';

const CHARGE_COLUMNS: TableColumn[] = [
  { label: 'Date', width: 84 },
  { label: 'Description' },
  { label: 'Amount', width: 110, align: 'right' },
];

const DISCLAIMER =
  "This is an account statement from the association's records. It is not a state's statutory " +
  'resale certificate, estoppel certificate or disclosure packet.';

function toChargeRow({ dueDate, title, amountCents }: ResaleCharge): string[] {
  return [formatDate(dueDate, 'medium'), title, formatCents(amountCents)];
}

function listKeyFigures({ closingDate, payoffCents, transferFeeCents }: ResaleFigures): Detail[] {
  return [
    { label: 'Closing date', value: formatDate(closingDate, 'medium') },
    {
      label: payoffCents < 0 ? "Seller's credit" : 'Payoff amount',
      value: formatCents(Math.abs(payoffCents)),
    },
    { label: 'Transfer fee', value: transferFeeCents > 0 ? formatCents(transferFeeCents) : 'None' },
  ];
}

function buildPayoffBlocks(figures: ResaleFigures): Block[] {
  const { issuedOn, closingDate, processingPaymentCents } = figures;
  const rows: TableRow[] = [
    [formatDate(issuedOn, 'medium'), 'Balance', formatBalance(figures.balanceCents)],
    ...figures.upcomingCharges.map(toChargeRow),
    ...figures.buyerCharges.map(({ dueDate, title, amountCents }) =>
      toChargeRow({
        dueDate,
        title: `${title}: in the balance, but the buyer's to pay`,
        amountCents: -amountCents,
      }),
    ),
  ];
  const totalRow = [formatDate(closingDate, 'medium'), 'Payoff amount', formatBalance(figures.payoffCents)];
  const notes = compact([
    'The payoff assumes that nothing more is paid or charged before closing.',
    processingPaymentCents > 0 &&
      `A bank payment of ${formatCents(processingPaymentCents)} has not cleared, and is not counted.`,
    figures.isAutopayEnrolled && 'The seller has autopay, which may pay some of these dues first.',
    'Please confirm the amount with the board on the day, and ask for a new statement if the date moves.',
  ]);
  return [
    { type: 'heading', text: 'What the seller owes' },
    { type: 'table', columns: CHARGE_COLUMNS, rows, totalRow },
    { type: 'paragraph', style: 'caption', text: notes.join(' ') },
  ];
}

function buildPaymentBlocks(
  { payoffCents, transferFeeCents, unitLabel }: ResaleFigures,
  community: Community,
): Block[] {
  const totalCents = Math.max(payoffCents, 0) + transferFeeCents;
  if (totalCents === 0) {
    return [{ type: 'paragraph', style: 'strong', text: 'Nothing is owed to the association at closing.' }];
  }
  const parts = formatNames(
    compact([payoffCents > 0 && 'the payoff', transferFeeCents > 0 && 'the transfer fee']),
  );
  return [
    { type: 'heading', text: `To collect at closing: ${formatCents(totalCents)}` },
    {
      type: 'paragraph',
      text: `This is ${parts}, payable by check. ${describeCheckPayment(community, unitLabel)}`,
    },
  ];
}

function buildBuyerBlocks({
  dues,
  laterInstallments,
  reserveBalanceCents,
  issuedOn,
}: ResaleFigures): Block[] {
  const details = [
    {
      label: 'Regular dues',
      value: `${formatDuesSchedule(dues)}, next due ${formatDate(dues.nextDueDate, 'long')}`,
    },
    ...dues.changes.map(({ effectiveDate, duesCents }) => ({
      label: 'Dues change',
      value: `${formatDuesSchedule({ ...dues, duesCents })} from ${formatDate(effectiveDate, 'long')}`,
    })),
    {
      label: 'Reserve balance',
      value:
        reserveBalanceCents === null
          ? 'Not stated. Ask the board.'
          : `${formatCents(reserveBalanceCents)} on ${formatDate(issuedOn, 'long')}`,
    },
  ];
  return [
    { type: 'heading', text: 'Dues and reserves' },
    { type: 'details', details },
    { type: 'heading', text: 'Assessments due after closing' },
    laterInstallments.length === 0
      ? { type: 'paragraph', text: 'None has been levied.' }
      : { type: 'table', columns: CHARGE_COLUMNS, rows: laterInstallments.map(toChargeRow) },
  ];
}

function buildListBlocks(heading: string, items: { text: string; note: string }[]): Block[] {
  return [
    { type: 'heading', text: heading },
    items.length === 0 ? { type: 'paragraph', text: 'None on record.' } : { type: 'list', items },
  ];
}

export function buildResalePdf(figures: ResaleFigures, community: Community): Letter {
  const unitName = formatUnitName(figures.unitLabel);
  const violations = figures.violations.map(({ category, bylawRef, observedOn }) => ({
    text: category,
    note: joinDetails([`Observed ${formatDate(observedOn, 'long')}`, bylawRef]),
  }));
  const changes = figures.approvedChanges.map(({ title, approvedOn, conditions }) => ({
    text: title,
    note: joinDetails([
      `Approved ${formatDate(approvedOn, 'long')}`,
      conditions && `Conditions: ${conditions}`,
    ]),
  }));
  return {
    sender: { name: community.name, address: community.mailingAddress },
    footer: joinDetails([RESALE_STATEMENT_TITLE, unitName]),
    blocks: [
      {
        type: 'title',
        text: RESALE_STATEMENT_TITLE,
        subtitle: `Prepared ${formatDate(figures.issuedOn, 'long')}`,
      },
      {
        type: 'details',
        details: [
          { label: 'Home', value: joinDetails([unitName, figures.streetAddress]) },
          { label: 'Seller', value: formatNames(figures.ownerNames) || 'Not on record' },
        ],
      },
      { type: 'highlight', details: listKeyFigures(figures) },
      {
        type: 'paragraph',
        style: 'caption',
        text: `${DISCLAIMER} It replaces any earlier statement for this sale.`,
      },
      ...buildPayoffBlocks(figures),
      ...buildPaymentBlocks(figures, community),
      ...buildBuyerBlocks(figures),
      ...buildListBlocks('Open violations', violations),
      ...buildListBlocks('Approved changes to the home', changes),
      { type: 'heading', text: `For the board of ${community.name}` },
      { type: 'blanks', labels: ['Signature', 'Name and title', 'Date'] },
    ],
  };
}

/** The letter that gives the sellers their copy of `pdf`. */
export function buildSellerLetter(
  figures: ResaleFigures,
  ownershipId: string,
  pdf: AttachedFile,
): LetterDraft {
  const unitName = formatUnitName(figures.unitLabel);
  const title = 'Your copy of a resale statement';
  const details = listKeyFigures(figures);
  const paragraphs = [
    `The board has prepared a statement for the sale of ${unitName}, and your copy is enclosed. The title company uses it to settle your account at closing.`,
    'It assumes that you pay nothing more before then. Paying your dues on time as usual avoids late fees and lowers the payoff. If anything in it looks wrong, please tell the board before closing.',
  ];
  return {
    kind: 'resale_statement',
    ownershipId,
    matterId: ownershipId,
    title,
    subject: `Sale of ${unitName}`,
    details,
    sections: paragraphs.map((text) => ({ heading: '', text })),
    attachments: [pdf],
    email: { subject: `A resale statement for ${unitName}`, heading: title, paragraphs, details },
  };
}
