import {
  formatCents,
  formatCount,
  formatDate,
  formatNumber,
  formatShare,
  formatShareTotal,
  formatUnitName,
  getInstallmentPostingDate,
  INSTALLMENT_LEAD_DAYS,
  isShareTotalWhole,
  type AssessmentCancellationPreview,
  type CalendarDate,
  type LetterTable,
  type PlannedAssessmentPart,
  type ShareSummary,
  type SpecialAssessment,
  type UpcomingInstallment,
} from '@hoa/contract';
import { compact, sumBy, uniqBy, zip } from 'es-toolkit';
import type { Actor } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { JobQueue } from '../../../jobs/job-queue';
import { listOpenOwnerships, type Ownership } from '../../people/communities';
import { enqueueLetters, type LetterDraft } from '../../platform/letters';
import { buildPayLink } from '../../platform/links';
import { listScheduledInstallments } from './queries';

export type LetterOwner = Pick<Ownership, 'ownershipId' | 'unitId' | 'unitLabel'>;
export type OwnerCancellation = LetterOwner &
  Pick<AssessmentCancellationPreview, 'scheduledCents' | 'voidedCents' | 'paidCents'>;

type AssessmentName = Pick<SpecialAssessment, 'id' | 'memo'>;
type Payment = Pick<UpcomingInstallment, 'dueDate' | 'amountCents'>;

interface NewAssessment extends AssessmentName, Pick<SpecialAssessment, 'totalCents' | 'dueDates'> {
  note: string;
  /** Of the units that it is split among. */
  shares: ShareSummary;
}

interface LetterText extends Pick<LetterDraft, 'title' | 'details'> {
  paragraphs: string[];
  /** Shown as a table when there are several. */
  payments?: Payment[];
  hasPayLink?: boolean;
}

const AMOUNT_COLUMN_WIDTH = 100;

const PAYMENT_ADVICE = `Each payment is added to your account ${INSTALLMENT_LEAD_DAYS} days before it is due, or now if it is due sooner. Pay it the way you pay your dues. An automatic payment of dues won't cover it.`;

function buildPaymentTable(payments: Payment[]): LetterTable {
  return {
    columns: [{ label: 'Due' }, { label: 'Amount', width: AMOUNT_COLUMN_WIDTH, align: 'right' }],
    rows: payments.map(({ dueDate, amountCents }) => [formatDate(dueDate, 'long'), formatCents(amountCents)]),
    totalRow: ['Total', formatCents(sumBy(payments, (payment) => payment.amountCents))],
  };
}

function buildLetter({ id, memo }: AssessmentName, owner: LetterOwner, text: LetterText): LetterDraft {
  const { title, details, paragraphs, payments = [], hasPayLink } = text;
  const unitName = formatUnitName(owner.unitLabel);
  const table = payments.length > 1 ? buildPaymentTable(payments) : undefined;
  const paymentDetails = table?.rows.map(([dueDate, value = '']) => ({ label: `Due ${dueDate}`, value }));
  const email = {
    subject: `${title} for ${unitName}: ${memo}`,
    heading: title,
    paragraphs,
    details: paymentDetails ? [...details.slice(0, 1), ...paymentDetails] : details,
  };
  return {
    kind: 'special_assessment',
    ownershipId: owner.ownershipId,
    matterId: id,
    title,
    subject: memo,
    details,
    sections: [
      ...paragraphs.map((paragraph) => ({ heading: '', text: paragraph })),
      { heading: 'Your payments', text: '', table },
    ],
    hasPayLink,
    email: hasPayLink ? { ...email, link: buildPayLink(owner.ownershipId) } : email,
    // The memo may name an amount, which a push must not show.
    notification: { refId: owner.unitId, push: { title, body: `See what it means for ${unitName}.` } },
  };
}

function listPaymentDetails(totalLabel: string, payments: Payment[]): LetterDraft['details'] {
  const hasSeveral = payments.length > 1;
  return compact([
    { label: totalLabel, value: formatCents(sumBy(payments, (payment) => payment.amountCents)) },
    hasSeveral && { label: 'Payments', value: formatNumber(payments.length) },
    payments[0] && {
      label: hasSeveral ? 'First due' : 'Due',
      value: formatDate(payments[0].dueDate, 'medium'),
    },
  ]);
}

function describeSplit(shares: ShareSummary, assessmentShare: string | null): string {
  const homes = formatCount(shares.unitCount, 'home');
  if (assessmentShare === null) {
    return `It is split equally among ${homes}.`;
  }
  const total = isShareTotalWhole(shares) ? '' : `, out of ${formatShareTotal(shares)} in all`;
  return `It is split among ${homes} by their shares. Yours is ${formatShare(assessmentShare)}${total}.`;
}

export function buildAssessmentLetter(
  assessment: NewAssessment,
  part: PlannedAssessmentPart & { ownership: LetterOwner },
  today: CalendarDate,
): LetterDraft {
  const payments = zip(assessment.dueDates, part.installmentsCents)
    .map(([dueDate, amountCents]) => ({ dueDate, amountCents }))
    .filter(({ amountCents }) => amountCents > 0);
  const introduction = `The board is collecting a special assessment of ${formatCents(assessment.totalCents)}: “${assessment.memo}”.`;
  return buildLetter(assessment, part.ownership, {
    title: 'Special assessment',
    details: listPaymentDetails('Your part', payments),
    paragraphs: compact([
      `${introduction} ${describeSplit(assessment.shares, part.assessmentShare)}`,
      assessment.note,
      PAYMENT_ADVICE,
    ]),
    payments,
    hasPayLink: payments[0] && getInstallmentPostingDate(payments[0].dueDate) <= today,
  });
}

/** With `isPartial`, the installments that are already posted stay. */
export function buildCancellationLetter(
  assessment: AssessmentName,
  owner: OwnerCancellation,
  { reason, isPartial }: { reason: string; isPartial: boolean },
): LetterDraft {
  const name = `the special assessment “${assessment.memo}”`;
  return buildLetter(assessment, owner, {
    title: isPartial ? 'Later payments canceled' : 'Special assessment canceled',
    details: [{ label: 'Canceled', value: formatCents(owner.scheduledCents + owner.voidedCents) }],
    paragraphs: compact([
      isPartial
        ? `The board has canceled the later payments of ${name}. Those that are already on your account stay.`
        : `The board has canceled ${name}, so you owe none of it.`,
      owner.paidCents > 0 &&
        `The ${formatCents(owner.paidCents)} that you already paid stays on your account, and counts toward whatever is due.`,
      `The board's reason: ${reason}`,
    ]),
  });
}

/** Sends the new owner of `unitId` a letter for each assessment that has installments still to be posted. */
export async function sendInstallmentsToNewOwner(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  unitId: string,
): Promise<void> {
  const owners = await listOpenOwnerships(transaction, actor.communityId, [unitId]);
  const installments = await listScheduledInstallments(transaction, unitId);
  const assessments = uniqBy(installments, (installment) => installment.specialAssessmentId);
  const drafts = assessments.flatMap(({ specialAssessmentId: id, memo, note }) => {
    const payments = installments.filter((installment) => installment.specialAssessmentId === id);
    const introduction = `Your home still has payments to make toward a special assessment: “${memo}”.`;
    const text = {
      title: 'Special assessment',
      details: listPaymentDetails('Still to come', payments),
      paragraphs: compact([introduction, note, PAYMENT_ADVICE]),
      payments,
    };
    return owners.map((owner) => buildLetter({ id, memo }, owner, text));
  });
  await enqueueLetters(transaction, jobQueue, actor, drafts);
}
