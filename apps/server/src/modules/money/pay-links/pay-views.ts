import {
  formatCents,
  formatRecentDate,
  getAmountDue,
  getAppLinkPath,
  getCheckInstructions,
  getMaxPaymentCents,
  isBelowOnlineMinimum,
  joinDetails,
  listDueItems,
  MIN_ONLINE_PAYMENT_CENTS,
  OTHER_PAYER_CODE,
  sumOutstandingCents,
  type AmountDue,
  type CalendarDate,
  type CheckInstructions,
  type PayableLedger,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { Context } from '../../../context';
import { HttpError } from '../../../errors';
import { compileTemplate, type PageView } from '../../../pages/templates';
import { acceptsOnlinePayments } from '../../people/communities';
import type { Link } from '../../platform/links';
import { getPayableLedger } from '../billed-dues';
import { selectProcessingPaymentCents, type HostedPaymentResult } from '../payments';

// Anyone may hold a pay link, so its pages show no name, history or kind of charge.

/** Why the form's payment was not started. */
interface Refusal {
  error: HttpError;
  typedAmount: string;
}

interface Summary {
  heading: string;
  amount: string;
  notes: string[];
}

interface PayForm {
  /** The value that the main button posts. */
  proposedAmount: string;
  typedAmount: string;
  amountError?: string;
  hasOtherPayer: boolean;
}

interface PayPage extends Summary {
  title: string;
  alert?: string;
  /** The name of a Lucide icon, for the outcome of a payment. */
  resultIcon?: string;
  /** Absent when nothing can be paid online. */
  form?: PayForm;
  /** Absent when nothing is owed. */
  check?: CheckInstructions;
  appPath: string;
  acceptsOnlinePayments: boolean;
}

const RESULT_CONTENTS: Record<
  HostedPaymentResult['status'],
  Pick<PayPage, 'resultIcon' | 'heading' | 'notes'>
> = {
  succeeded: {
    resultIcon: 'check',
    heading: 'Payment received',
    notes: ['Thank you. The receipt goes to the e-mail address on file.'],
  },
  processing: {
    resultIcon: 'landmark',
    heading: 'Payment on its way',
    notes: ['A bank payment takes up to 4 business days. No late fee is added while you wait.'],
  },
  unknown: {
    resultIcon: 'clock',
    heading: 'Checking your payment',
    notes: ["We can't confirm it just yet. Open this page again in a few minutes before you pay again."],
  },
};

/** By error code. Any other refusal shows its own message. */
const ALERTS: Record<string, string> = {
  [OTHER_PAYER_CODE]:
    "Someone is paying for this home in the app right now. If you pay anyway, their payment is canceled, so you aren't both charged.",
  payment_pending: "A payment for this home was just made, so we didn't start another.",
  charges_changed: 'The amount due has changed, so no payment was started.',
};

const MINIMUM_NOTE = `Online payments start at ${formatCents(MIN_ONLINE_PAYMENT_CENTS)}. The extra goes toward your next bill.`;

const renderTemplate = compileTemplate<PayPage>(new URL('pay.eta', import.meta.url));

function describeDueDate(amountDue: AmountDue, today: CalendarDate): string {
  const { amountCents, overdueCents, dueDate, lastOnTimeDate } = amountDue;
  const dateText = dueDate === today ? 'today' : formatRecentDate(dueDate, today);
  if (overdueCents > 0) {
    return overdueCents < amountCents
      ? `Includes ${formatCents(overdueCents)} due since ${dateText}`
      : `Due since ${dateText}`;
  }
  return joinDetails([
    `Due ${dateText}`,
    lastOnTimeDate > dueDate && `On time through ${formatRecentDate(lastOnTimeDate, today)}`,
  ]);
}

function summarizeAmountDue(ledger: PayableLedger, amountDue: AmountDue, today: CalendarDate): Summary {
  const laterCents =
    sumOutstandingCents(listDueItems(ledger, today)) - ledger.creditCents - amountDue.amountCents;
  return {
    heading: 'Amount due',
    amount: formatCents(amountDue.amountCents),
    notes: compact([
      describeDueDate(amountDue, today),
      laterCents > 0 && `${formatCents(laterCents)} more is due later.`,
    ]),
  };
}

function buildForm({ amountCents }: AmountDue, refusal: Refusal | undefined): PayForm {
  const proposedAmount = formatCents(getMaxPaymentCents(amountCents));
  const amountError = refusal?.error.fieldErrors?.amountCents;
  const isAmountTyped =
    refusal !== undefined && (amountError !== undefined || refusal.typedAmount !== proposedAmount);
  return {
    proposedAmount,
    amountError,
    typedAmount: isAmountTyped ? refusal.typedAmount : '',
    hasOtherPayer: refusal?.error.code === OTHER_PAYER_CODE,
  };
}

function renderPage(link: Link, page: Summary & Partial<PayPage>): PageView {
  const { communityId } = link.actor;
  return renderTemplate({
    title: page.heading,
    appPath: getAppLinkPath({ type: 'record', communityId, kind: 'dues', refId: link.unitId }),
    acceptsOnlinePayments: true,
    ...page,
  });
}

export function renderResultPage(link: Link, { status, amountCents }: HostedPaymentResult): PageView {
  return renderPage(link, { ...RESULT_CONTENTS[status], amount: formatCents(amountCents) });
}

export async function renderPayPage(context: Context, link: Link, refusal?: Refusal): Promise<PageView> {
  const { actor, ownershipId, unitLabel } = link;
  const { processingCents, ...community } = await context.database
    .selectFrom('ownerships')
    .innerJoin('communities', 'communities.id', 'ownerships.communityId')
    .select(['name', 'checkInstructions', 'mailingAddress'])
    .select(selectProcessingPaymentCents('ownerships.id').as('processingCents'))
    .where('ownerships.id', '=', ownershipId)
    .executeTakeFirstOrThrow();
  if (processingCents > 0) {
    return renderResultPage(link, { status: 'processing', amountCents: processingCents });
  }

  const ledger = await getPayableLedger(context.database, ownershipId);
  const amountDue = getAmountDue(ledger, actor.today);
  const sharedFields = {
    alert: refusal && (ALERTS[refusal.error.code] ?? refusal.error.message),
    acceptsOnlinePayments: await acceptsOnlinePayments(context, actor.communityId),
  };
  if (amountDue === null) {
    const isPaidUp = sumOutstandingCents(ledger.charges) <= ledger.creditCents;
    const notes = [isPaidUp ? "You're all paid up. Thank you." : 'Nothing is due right now.'];
    return renderPage(link, { ...sharedFields, heading: 'Amount due', amount: formatCents(0), notes });
  }
  const summary = summarizeAmountDue(ledger, amountDue, actor.today);
  const page = { ...sharedFields, ...summary, check: getCheckInstructions(community, unitLabel) };
  if (!page.acceptsOnlinePayments) {
    return renderPage(link, page);
  }
  const notes = isBelowOnlineMinimum(amountDue.amountCents)
    ? [...summary.notes, MINIMUM_NOTE]
    : summary.notes;
  return renderPage(link, { ...page, notes, form: buildForm(amountDue, refusal) });
}
