import {
  addCalendarDays,
  describeCheckPayment,
  formatCents,
  formatCount,
  formatDate,
  formatDuesTitle,
  formatUnitName,
  type AmountDue,
  type BillingPeriod,
  type CalendarDate,
  type Community,
  type OverdueOwnership,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { Context } from '../../../context';
import type { EmailContent } from '../../../email/email-content';
import { acceptsOnlinePayments, getCommunity } from '../../people/communities';
import { buildPayLink } from '../../platform/links';
import type { Notification } from '../../platform/notifications';

type Reminder = Notification & { email: EmailContent };

export interface Payee {
  community: Community;
  canPayOnline: boolean;
}

export interface OverdueReminder extends Omit<OverdueOwnership, 'ownerNames'> {
  /** Chosen before the job is queued, so that a retry delivers nothing twice. */
  notificationId: string;
  isOnPaper?: boolean;
  /** The worker adds these two. */
  amountDue?: AmountDue | null;
  isOnPlan?: boolean;
}

export interface UnpaidDues extends BillingPeriod {
  id: string;
  unitId: string;
  unitLabel: string;
  ownershipId: string;
  outstandingCents: number;
  lateFeeCents: number;
  lateFeeDate: CalendarDate;
}

/** An automatic reminder goes out this many days before a late fee or an installment. */
export const REMINDER_LEAD_DAYS = 5;

const ALREADY_PAID_TEXT = "If you've already paid, thank you. There is nothing more to do.";

export async function getPayee(context: Context, communityId: string): Promise<Payee> {
  return {
    community: await getCommunity(context.database, communityId),
    canPayOnline: await acceptsOnlinePayments(context, communityId),
  };
}

function listPaymentInstructions({ community, canPayOnline }: Payee, unitLabel: string): string[] {
  return compact([
    canPayOnline && 'You need no account to pay online.',
    `To pay by check: ${describeCheckPayment(community, unitLabel)}`,
  ]);
}

/** Asks for the dues and the installment, and not for the rest of the debt. */
export function buildPlanReminder(
  payee: Payee,
  { unitId, unitLabel, ownershipId }: Pick<OverdueOwnership, 'unitId' | 'unitLabel' | 'ownershipId'>,
  { amountCents, overdueCents, items }: AmountDue,
): Reminder {
  const unitName = formatUnitName(unitLabel);
  const heading = overdueCents > 0 ? 'Your payment plan is behind' : 'Your next payment';
  return {
    communityId: payee.community.id,
    kind: 'reminder',
    refId: unitId,
    audience: { type: 'ownership', ownershipId },
    push: { title: 'A reminder from your board', body: `Please check your dues for ${unitName}.` },
    email: {
      subject: `A payment reminder for ${unitName}`,
      heading,
      link: buildPayLink(ownershipId),
      highlight: formatCents(amountCents),
      paragraphs: ['This amount keeps your payment plan on track.', ALREADY_PAID_TEXT],
      closingParagraphs: listPaymentInstructions(payee, unitLabel),
      details: [{ label: 'Home', value: unitName }],
      items: items.map((item) => ({
        title: item.title,
        detail: `${formatCents(item.outstandingCents)}, due ${formatDate(item.dueDate, 'long')}`,
      })),
    },
  };
}

export function buildOverdueReminder(payee: Payee, reminder: OverdueReminder): Reminder {
  const { overdueCents, amountDue, isOnPlan } = reminder;
  if (isOnPlan && amountDue) {
    return { ...buildPlanReminder(payee, reminder, amountDue), id: reminder.notificationId };
  }
  const unitName = formatUnitName(reminder.unitLabel);
  const amountCents = amountDue?.amountCents ?? overdueCents;
  const overduePart = overdueCents < amountCents ? `${formatCents(overdueCents)} of this` : 'this';
  return {
    id: reminder.notificationId,
    communityId: payee.community.id,
    kind: 'reminder',
    refId: reminder.unitId,
    audience: { type: 'ownership', ownershipId: reminder.ownershipId },
    push: { title: 'A reminder from your board', body: `Please check your dues for ${unitName}.` },
    email: {
      subject: `A payment reminder for ${unitName}`,
      heading: 'A payment is overdue',
      link: buildPayLink(reminder.ownershipId),
      highlight: formatCents(amountCents),
      highlightTone: 'warning',
      paragraphs: [
        `Our records show ${overduePart} amount as past due. Please pay it soon, or talk to the board if it looks wrong.`,
        ALREADY_PAID_TEXT,
      ],
      closingParagraphs: listPaymentInstructions(payee, reminder.unitLabel),
      details: [
        { label: 'Home', value: unitName },
        { label: 'Oldest charge', value: `${formatCount(reminder.daysOverdue, 'day')} late` },
      ],
    },
  };
}

export function buildLateFeeReminder(payee: Payee, dues: UnpaidDues): Reminder {
  const unitName = formatUnitName(dues.unitLabel);
  const duesName = formatDuesTitle(dues);
  const lastOnTimeDate = addCalendarDays(dues.lateFeeDate, -1);
  const deadlineText = `by ${formatDate(lastOnTimeDate, 'short')} to avoid a late fee`;
  return {
    communityId: payee.community.id,
    kind: 'reminder',
    refId: dues.unitId,
    audience: { type: 'ownership', ownershipId: dues.ownershipId },
    push: { title: `${duesName} for ${unitName}`, body: `Pay ${deadlineText}.` },
    email: {
      subject: `Reminder: ${duesName} for ${unitName}`,
      heading: `Pay ${deadlineText}`,
      link: buildPayLink(dues.ownershipId),
      highlight: formatCents(dues.outstandingCents),
      highlightTone: 'warning',
      paragraphs: [`This is what's left to pay on your ${duesName}.`, ALREADY_PAID_TEXT],
      closingParagraphs: listPaymentInstructions(payee, dues.unitLabel),
      details: [
        { label: 'Home', value: unitName },
        { label: 'Pay by', value: formatDate(lastOnTimeDate, 'long') },
        { label: 'Late fee', value: formatCents(dues.lateFeeCents) },
      ],
    },
  };
}
