import {
  addCalendarDays,
  formatBillingPeriod,
  formatCents,
  formatCount,
  formatDate,
  formatUnitName,
  type BillingPeriod,
  type CalendarDate,
  type OverdueOwnership,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { Context } from '../../../context';
import type { EmailContent } from '../../../email/email-content';
import { getCommunity } from '../../people/communities';
import { buildPayLink } from '../../platform/links';
import type { Notification } from '../../platform/notifications';
import { acceptsOnlinePayments } from '../payments';

type Reminder = Notification & { email: EmailContent };

export interface Payee {
  communityId: string;
  canPayOnline: boolean;
  checkInstructions: string;
}

export interface OverdueReminder extends Omit<OverdueOwnership, 'ownerNames'> {
  /** Chosen before the job is queued, so that a retry delivers nothing twice. */
  notificationId: string;
  isOnPaper?: boolean;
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

const ALREADY_PAID_TEXT = "If you've already paid, thank you. There is nothing more to do.";

export async function getPayee(context: Context, communityId: string): Promise<Payee> {
  const { name, checkInstructions, mailingAddress } = await getCommunity(context.database, communityId);
  const mailingInstructions =
    mailingAddress && `Make it payable to ${name} and mail it to:\n${mailingAddress}`;
  return {
    communityId,
    canPayOnline: await acceptsOnlinePayments(context, communityId),
    checkInstructions: checkInstructions || mailingInstructions,
  };
}

function listPaymentInstructions({ canPayOnline, checkInstructions }: Payee): string[] {
  return compact([
    canPayOnline && 'You can pay online with the link below, and need no account.',
    checkInstructions !== '' && `To pay by check:\n${checkInstructions}`,
  ]);
}

export function buildOverdueReminder(payee: Payee, reminder: OverdueReminder): Reminder {
  const unitName = formatUnitName(reminder.unitLabel);
  return {
    id: reminder.notificationId,
    communityId: payee.communityId,
    kind: 'reminder',
    refId: reminder.unitId,
    audience: { type: 'ownership', ownershipId: reminder.ownershipId },
    push: { title: 'A reminder from your board', body: `Please check your dues for ${unitName}.` },
    email: {
      subject: `A payment reminder for ${unitName}`,
      heading: 'A payment is overdue',
      link: buildPayLink(reminder.ownershipId),
      highlight: formatCents(reminder.overdueCents),
      highlightTone: 'warning',
      paragraphs: [
        'Our records show this amount as past due. Please pay it soon, or talk to the board if it looks wrong.',
        ...listPaymentInstructions(payee),
        ALREADY_PAID_TEXT,
      ],
      details: [
        { label: 'Home', value: unitName },
        { label: 'Oldest charge', value: `${formatCount(reminder.daysOverdue, 'day')} late` },
      ],
    },
  };
}

export function buildLateFeeReminder(payee: Payee, dues: UnpaidDues): Reminder {
  const unitName = formatUnitName(dues.unitLabel);
  const duesName = `${formatBillingPeriod(dues)} dues`;
  const lastOnTimeDate = addCalendarDays(dues.lateFeeDate, -1);
  const deadlineText = `by ${formatDate(lastOnTimeDate, 'short')} to avoid a late fee`;
  return {
    communityId: payee.communityId,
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
      paragraphs: [
        `This is what's left to pay on your ${duesName}.`,
        ...listPaymentInstructions(payee),
        ALREADY_PAID_TEXT,
      ],
      details: [
        { label: 'Home', value: unitName },
        { label: 'Pay by', value: formatDate(lastOnTimeDate, 'long') },
        { label: 'Late fee', value: formatCents(dues.lateFeeCents) },
      ],
    },
  };
}
