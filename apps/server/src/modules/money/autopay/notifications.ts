import {
  formatCents,
  formatDate,
  formatDueDay,
  formatDuesSchedule,
  formatDuesTitle,
  formatUnitName,
  type AutopayDebit,
  type CalendarDate,
} from '@hoa/contract';
import type { EmailDetail } from '../../../email/email-content';
import { buildPayLink } from '../../platform/links';
import type { Notification, NotificationEmail } from '../../platform/notifications';
import type { Announcement } from './announcements';
import type { Debit, Excess } from './debit-plan';

interface Payer {
  communityId: string;
  unitId: string;
  unitLabel: string;
  userId: string | null;
}

type OwingPayer = Payer & { ownershipId: string };

function buildNotification(payer: Payer, content: Omit<NotificationEmail, 'subject'>): Notification {
  const unitName = formatUnitName(payer.unitLabel);
  return {
    communityId: payer.communityId,
    kind: 'autopay',
    refId: payer.unitId,
    audience: { type: 'users', userIds: payer.userId === null ? [] : [payer.userId] },
    push: { title: content.heading, body: `See autopay for ${unitName}.` },
    email: {
      ...content,
      subject: `${content.heading} for ${unitName}`,
      details: [{ label: 'Home', value: unitName }, ...(content.details ?? [])],
    },
  };
}

function listNextDebitDetails(debit: AutopayDebit | null | undefined): EmailDetail[] {
  return debit
    ? [
        {
          label: 'Next autopay',
          value: `${formatCents(debit.amountCents)} on ${formatDate(debit.date, 'long')}`,
        },
      ]
    : [];
}

export function buildEnabledNotification(
  payer: Payer,
  consent: { paymentDetail: string; consentText: string; nextDebit: AutopayDebit | null },
): Notification {
  return buildNotification(payer, {
    heading: 'Autopay is on',
    paragraphs: [
      "You're all set. Keep this e-mail as a copy of what you agreed to:",
      `“${consent.consentText}”`,
    ],
    details: [{ label: 'Method', value: consent.paymentDetail }, ...listNextDebitDetails(consent.nextDebit)],
  });
}

export function buildDisabledNotification(payer: Payer): Notification {
  return buildNotification(payer, {
    heading: 'Your autopay is off',
    paragraphs: ["Your card or bank account won't be charged for future dues. You can pay them in the app."],
  });
}

export function buildUnusableMethodNotification(payer: OwingPayer, paymentDetail: string): Notification {
  return buildNotification(payer, {
    heading: 'Your autopay is off',
    paragraphs: [
      `${paymentDetail} can no longer be charged, so autopay has stopped.`,
      'Pay any open dues online or by check. You can turn autopay on again with another card or bank account.',
    ],
    link: buildPayLink(payer.ownershipId),
  });
}

export function buildChangeNotification(
  payer: Payer,
  announcement: Announcement,
  nextDebit: Debit | undefined,
): Notification {
  return buildNotification(payer, {
    heading: 'Your dues are changing',
    highlight: formatDuesSchedule(announcement),
    paragraphs: ['Autopay will follow this change. You can turn it off in the app at any time.'],
    details: [
      { label: 'Due on', value: `The ${formatDueDay(announcement.dueDay)}` },
      { label: 'Starting', value: formatDate(announcement.firstMonth, 'monthYear') },
      ...listNextDebitDetails(nextDebit),
    ],
  });
}

export function buildExcessNotification(
  payer: OwingPayer,
  excess: Excess,
  payByDate: CalendarDate,
): Notification {
  return buildNotification(payer, {
    heading: "Autopay won't cover all the dues",
    highlight: formatCents(excess.amountCents),
    highlightTone: 'warning',
    paragraphs: [
      `This much of your ${formatDuesTitle(excess)} is beyond what you agreed to, so autopay won't take it.`,
      'Please pay it online or by check, or ask your board if it looks wrong.',
    ],
    link: buildPayLink(payer.ownershipId),
    details: [{ label: 'Pay by', value: formatDate(payByDate, 'long') }],
  });
}

export function buildDelayNotification(payer: Payer, debits: Debit[]): Notification {
  return buildNotification(payer, {
    heading: 'Autopay is delayed',
    paragraphs: [
      "Autopay will take these dues later than usual. You don't need to do anything, and the delay adds no late fee.",
      'If you have already paid them, tell your board before then.',
    ],
    items: debits.map((debit) => ({
      title: formatDuesTitle(debit),
      detail: `${formatCents(debit.amountCents)} on ${formatDate(debit.date, 'long')}, or soon after`,
    })),
  });
}
